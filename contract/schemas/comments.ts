import { z } from 'zod';
import { COMMENT_STATUSES, COMMENT_TARGETS, REPORT_REASONS, REPORT_STATES } from '../kinds';
import { id, instant, teamId } from './common';

export const thread = z.object({ targetType: z.enum(COMMENT_TARGETS), targetId: id });
export type Thread = z.infer<typeof thread>;

export const newComment = thread.extend({ body: z.string() });
export type NewComment = z.infer<typeof newComment>;

export const comment = newComment
  .extend({
    id,
    authorId: id,
    nickname: z.string(),
    teamId: teamId.nullable(),
    createdAt: instant,
    status: z.enum(COMMENT_STATUSES),
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof comment>;

export const newReport = z.object({
  commentId: id,
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullish(),
});
export type NewReport = z.infer<typeof newReport>;

export const report = newReport
  .extend({
    id,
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
