import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';

export const notices = pgTable('notices', {
  id: primaryId(),
  title: text().notNull(),
  body: text().notNull(),
  postedAt: instant().notNull(),
});
