import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { MODERATION_ACTIONS } from '@/contract/kinds';
import { instant, primaryId } from '../columns';
import { users } from './accounts';
import { comments } from './comments';

export const moderators = pgTable('moderators', {
  name: text().primaryKey(),
  passwordHash: text().notNull(),
});

export const moderatorSessions = pgTable('moderator_sessions', {
  tokenHash: text().primaryKey(),
  moderator: text()
    .notNull()
    .references(() => moderators.name, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

/** A member and a comment are referred to and never copied, so that neither outlives its account. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: primaryId(),
    at: instant().notNull(),
    /** Null for the command line. It is no foreign key: the record outlives the moderator's account. */
    moderator: text(),
    action: text({ enum: MODERATION_ACTIONS }).notNull(),
    memberId: text().references(() => users.id, { onDelete: 'set null' }),
    commentId: text().references(() => comments.id, { onDelete: 'set null' }),
    /** The poll, notice, source or news item. */
    subjectId: text(),
    detail: text(),
  },
  (table) => [index().on(table.memberId), index().on(table.commentId)],
);
