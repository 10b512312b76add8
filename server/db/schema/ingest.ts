import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';

export const sourcePosts = pgTable('source_posts', {
  id: primaryId(),
  sourceName: text().notNull(),
  originalUrl: text().notNull(),
  originalText: text().notNull(),
  language: text().notNull(),
  postedAt: instant(),
  postedDateOnly: boolean().notNull().default(false),
  fetchedAt: instant().notNull(),
});

/** Names that moderators added to the glossary. */
export const addedNames = pgTable('added_names', {
  name: text().primaryKey(),
  nameKo: text().notNull(),
  shortKo: text().notNull(),
});
