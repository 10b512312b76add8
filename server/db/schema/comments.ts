import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, unique, uniqueIndex } from 'drizzle-orm/pg-core';
import { COMMENT_STATUSES, COMMENT_TARGETS, REPORT_REASONS, REPORT_STATES } from '@/contract/kinds';
import { instant, primaryId } from '../columns';
import { memberId } from './accounts';
import { chatMessages } from './chat';

export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    targetType: text({ enum: COMMENT_TARGETS }).notNull(),
    targetId: text().notNull(),
    authorId: memberId(),
    body: text().notNull(),
    status: text({ enum: COMMENT_STATUSES }).notNull().default('visible'),
    /** The sender's name for it, by which a second sending is known. */
    ref: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('comments_thread')
      .on(table.targetType, table.targetId, table.createdAt, table.id)
      .where(sql`status = 'visible'`),
    uniqueIndex('comments_by_author_and_ref').on(table.authorId, table.ref),
    index('comments_hidden')
      .on(table.id)
      .where(sql`status = 'hidden_by_mod'`),
  ],
);

export type CommentRow = typeof comments.$inferSelect;

/** The columns of a row that is about a comment or a chat message. At most one is set. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred, as in columns.ts
export const aboutPost = (onDelete: 'cascade' | 'set null') => ({
  commentId: text().references(() => comments.id, { onDelete }),
  chatMessageId: text().references(() => chatMessages.id, { onDelete }),
});

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    ...aboutPost('cascade'),
    reporterId: memberId(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    state: text({ enum: REPORT_STATES }).notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.commentId, table.reporterId),
    unique().on(table.chatMessageId, table.reporterId),
    index('reports_by_reporter').on(table.reporterId),
    index('reports_by_state').on(table.state, table.createdAt, table.id),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: memberId(), blockedId: memberId(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
