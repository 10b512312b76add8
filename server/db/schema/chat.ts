import { index, pgTable, text } from 'drizzle-orm/pg-core';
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
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.matchId, table.sentAt, table.id), index().on(table.authorId)],
);
