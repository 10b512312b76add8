import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { counter, instant, primaryId } from '../columns';
import { memberId } from './accounts';

export const polls = pgTable(
  'polls',
  {
    id: primaryId(),
    question: text().notNull(),
    opensAt: instant().notNull(),
    closesAt: instant().notNull(),
    /** The issue that it was started from, and an item by which to follow that through a merger. */
    clusterId: text(),
    newsItemId: text(),
  },
  (table) => [index().on(table.opensAt, table.id)],
);

export const pollOptions = pgTable(
  'poll_options',
  {
    id: primaryId(),
    pollId: text()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    label: text().notNull(),
    votes: counter(),
  },
  (table) => [index().on(table.pollId)],
);

export const votes = pgTable(
  'votes',
  {
    userId: memberId(),
    pollId: text()
      .notNull()
      .references(() => polls.id),
    optionId: text()
      .notNull()
      .references(() => pollOptions.id),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.pollId] })],
);
