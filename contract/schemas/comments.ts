import { z } from 'zod';
import { COMMENT_STATUSES, COMMENT_TARGETS, REPORT_REASONS, REPORT_STATES } from '../kinds';
import { id, instant, listOf, teamId } from './common';

export const thread = z.object({ targetType: z.enum(COMMENT_TARGETS), targetId: id });
export type Thread = z.infer<typeof thread>;

export const newComment = thread.extend({
  body: z.string(),
  ref: z
    .string()
    .min(1)
    .max(100)
    .optional()
    .describe('Made up by the sender. The same `ref` again gives the same comment'),
});
export type NewComment = z.infer<typeof newComment>;

export const comment = thread
  .extend({
    id,
    body: z.string(),
    authorId: id,
    nickname: z.string(),
    teamId: teamId.nullable(),
    createdAt: instant,
    status: z.enum(COMMENT_STATUSES),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof comment>;

export const threadPage = listOf(comment).extend({
  commentCount: z.int().nullable().describe("A news item's, which counts blocked authors' too"),
});
export type ThreadPage = z.infer<typeof threadPage>;

export const newReport = z
  .object({
    commentId: id.nullish(),
    chatMessageId: id.nullish(),
    reason: z.enum(REPORT_REASONS),
    note: z.string().nullish(),
  })
  .refine(
    ({ commentId, chatMessageId }) => !commentId !== !chatMessageId,
    'Name either a commentId or a chatMessageId',
  );
export type NewReport = z.infer<typeof newReport>;

export const report = z
  .object({
    id,
    commentId: id.nullable(),
    chatMessageId: id.nullable(),
    reason: z.enum(REPORT_REASONS),
    reporterId: id,
    note: z.string().nullable(),
    createdAt: instant,
    state: z.enum(REPORT_STATES),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof report>;

export const block = z
  .object({
    blockerId: id,
    blockedId: id,
    nickname: z.string(),
    teamId: teamId.nullable(),
    createdAt: instant,
  })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof block>;
