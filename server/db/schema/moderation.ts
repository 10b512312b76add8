import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { MODERATION_ACTIONS } from '@/contract/kinds';
import type { MemberAlert } from '@/contract/schemas/accounts';
import { instant, primaryId } from '../columns';
import { memberId, users } from './accounts';
import { aboutPost } from './comments';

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

/** A member and a post are referred to and never copied, so that neither outlives its account. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: primaryId(),
    at: instant().notNull(),
    /** Null for the command line. It is no foreign key: the record outlives the moderator's account. */
    moderator: text(),
    action: text({ enum: MODERATION_ACTIONS }).notNull(),
    memberId: text().references(() => users.id, { onDelete: 'set null' }),
    ...aboutPost('set null'),
    /** The poll, notice, source or news item. */
    subjectId: text(),
    detail: text(),
  },
  (table) => [
    index().on(table.memberId),
    index().on(table.commentId),
    index().on(table.chatMessageId),
  ],
);

/** What a member has yet to read about a hidden post or a suspension. */
export const memberAlerts = pgTable(
  'member_alerts',
  {
    id: primaryId(),
    userId: memberId(),
    cause: text().$type<MemberAlert['cause']>().notNull(),
    ...aboutPost('cascade'),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.commentId),
    index().on(table.chatMessageId),
  ],
);
