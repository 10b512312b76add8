import { z } from 'zod';
import {
  COMMENT_STATUSES,
  COMMENT_TARGETS,
  MODERATION_ACTIONS,
  POST_KINDS,
  REPORT_REASONS,
} from '../kinds';
import { LONGEST_SUSPENSION_DAYS } from '../limits';
import { id, instant, pageQuery } from './common';

const searchText = z.string().max(200).optional();

export const credentials = z.object({ name: z.string().max(200), password: z.string().max(200) });
export type Credentials = z.infer<typeof credentials>;

export const moderator = z.object({ name: z.string() });
export type Moderator = z.infer<typeof moderator>;

export const memberRecord = z
  .object({
    userId: id,
    nickname: z.string().nullable(),
    createdAt: instant,
    suspendedUntil: instant.nullable().describe('Null unless a suspension is running'),
  })
  .meta({ id: 'MemberRecord' });
export type MemberRecord = z.infer<typeof memberRecord>;

export const membersQuery = pageQuery.extend({
  q: searchText.describe('Part of a nickname'),
  status: z.literal('suspended').optional(),
});
export type MembersQuery = z.infer<typeof membersQuery>;

export const suspension = z.object({ days: z.int().min(1).max(LONGEST_SUSPENSION_DAYS) });

export const commentCase = z
  .object({
    id,
    kind: z.enum(POST_KINDS),
    targetType: z.enum(COMMENT_TARGETS),
    targetId: id,
    body: z.string(),
    status: z.enum(COMMENT_STATUSES),
    createdAt: instant,
    author: memberRecord.nullable().describe('Null for chat whose author has left'),
    inReview: z
      .boolean()
      .describe('It has open reports, or is hidden by reports that left with their accounts'),
    openReports: z.array(
      z.object({
        reason: z.enum(REPORT_REASONS),
        count: z.int(),
        notes: z.array(z.string()).describe('The first five'),
      }),
    ),
  })
  .meta({ id: 'CommentCase' });
export type CommentCase = z.infer<typeof commentCase>;

export const commentsQuery = pageQuery.extend({
  kind: z.enum(POST_KINDS).optional(),
  status: z.enum(['visible', 'hidden_by_mod']).optional(),
  authorId: id.optional(),
});
export type CommentsQuery = z.infer<typeof commentsQuery>;

export const noticeDraft = z.object({ title: z.string(), body: z.string() });
export type NoticeDraft = z.infer<typeof noticeDraft>;

export const created = z.object({ id });

export const logEntry = z.object({
  id,
  at: instant,
  moderator: z.string().nullable().describe('Null for the command line'),
  action: z.enum(MODERATION_ACTIONS),
  detail: z.string().nullable().describe('A title, a name, or a number of days or items'),
  nickname: z.string().nullable().describe('Of the member concerned, while the account exists'),
  commentBody: z
    .string()
    .nullable()
    .describe('Of the comment or chat message concerned, while it exists'),
});
export type LogEntry = z.infer<typeof logEntry>;
