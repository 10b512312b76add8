import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { COMMENT_STATUSES, COMMENT_TARGETS, REPORT_REASONS, REPORT_STATES } from '@/contract/kinds';
import { instant, primaryId } from '../columns';
import { memberId } from './accounts';

export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    targetType: text({ enum: COMMENT_TARGETS }).notNull(),
    targetId: text().notNull(),
    authorId: memberId(),
    body: text().notNull(),
    status: text({ enum: COMMENT_STATUSES }).notNull().default('visible'),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('comments_thread')
      .on(table.targetType, table.targetId, table.createdAt, table.id)
      .where(sql`status = 'visible'`),
    index('comments_by_author').on(table.authorId),
  ],
);

export type CommentRow = typeof comments.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    commentId: text()
      .notNull()
      .references(() => comments.id, { onDelete: 'cascade' }),
    reporterId: memberId(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    state: text({ enum: REPORT_STATES }).notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.commentId, table.reporterId),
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
