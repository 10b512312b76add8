import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { TRANSLATION_FAULTS } from '@/contract/kinds';
import { instant } from '../columns';
import { users } from './accounts';
import { newsItems } from './news';

/** A member's word that an item's Korean is wrong. It goes once the desk has answered it. */
export const translationReports = pgTable(
  'translation_reports',
  {
    itemId: text()
      .notNull()
      .references(() => newsItems.id, { onDelete: 'cascade' }),
    reporterId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text({ enum: TRANSLATION_FAULTS }).notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.reporterId] }),
    index().on(table.reporterId),
  ],
);
