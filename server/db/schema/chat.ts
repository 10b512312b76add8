import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { COMMENT_STATUSES } from '@/contract/kinds';
import { instant, primaryId } from '../columns';
import { users } from './accounts';
import { matches } from './matches';

/** The nickname and team are read from the author's row, so none outlives the account. */
export const chatMessages = pgTable(
  'chat_messages',
  {
    id: primaryId(),
    matchId: text()
      .notNull()
      .references(() => matches.id),
    authorId: text().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    status: text({ enum: COMMENT_STATUSES }).notNull().default('visible'),
    /** The sender's name for it, by which a second sending is known. */
    draftId: text(),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.matchId, table.sentAt, table.id),
    uniqueIndex('chat_by_author').on(table.authorId, table.draftId),
    index('chat_hidden')
      .on(table.matchId)
      .where(sql`status = 'hidden_by_mod'`),
  ],
);
