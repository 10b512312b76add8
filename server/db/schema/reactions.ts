import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { REACTION_KINDS } from '@/contract/kinds';
import { instant } from '../columns';
import { memberId } from './accounts';
import { newsItems } from './news';

export const reactions = pgTable(
  'reactions',
  {
    userId: memberId(),
    newsItemId: text()
      .notNull()
      .references(() => newsItems.id),
    kind: text({ enum: REACTION_KINDS }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.newsItemId, table.kind] })],
);
