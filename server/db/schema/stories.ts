import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { EVENT_STEPS } from '@/contract/steps';
import { TEAM_IDS } from '@/contract/teams';
import type { Facts } from '@/server/stories/threads/facts';
import { counter, instant } from '../columns';

/** Only the ids and the lead are remembered. The rest is computed from the items again and again. */
export const developments = pgTable(
  'developments',
  {
    id: text().primaryKey(),
    leadItemId: text().notNull(),
    /** The lead's cluster, or this id where it has none. One reel holds each development. */
    issueId: text().notNull(),
    /** Whose matter it is. Null with no event, as are the thread, the step and the facts. */
    subject: text(),
    threadId: text(),
    step: text({ enum: EVENT_STEPS }),
    facts: jsonb().$type<Facts>(),
    /** Its place in its thread. */
    turn: counter(),
    at: instant().notNull(),
    weight: counter(),
    /** The development that has overtaken it, or its own id. */
    standsAs: text().notNull(),
    late: boolean().notNull(),
    endsLane: boolean().notNull(),
    lapsesAt: instant(),
    sourceCount: counter(),
    firstItemId: text(),
    teamIds: text({ enum: TEAM_IDS }).array().notNull(),
  },
  (table) => [
    index('developments_by_subject')
      .on(table.subject)
      .where(sql`subject is not null`),
    index('developments_by_thread')
      .on(table.threadId, table.turn)
      .where(sql`thread_id is not null`),
    index('developments_by_issue').on(table.issueId, table.at, table.id),
    index('developments_by_lead').on(table.leadItemId),
    index('developments_by_time').on(table.at, table.id),
  ],
);

export type DevelopmentRow = typeof developments.$inferSelect;

/** The lists that an item is on, such as a person's news, each in the feed's order. */
export const listings = pgTable(
  'listings',
  { list: text().notNull(), sortAt: instant().notNull(), itemId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.list, table.sortAt, table.itemId] }),
    index('listings_by_item').on(table.itemId),
  ],
);

/** How many items each list holds, so that no count reads the archive. */
export const listSizes = pgTable('list_sizes', { list: text().primaryKey(), size: counter() });

/** The latest items that readers were told of, numbered in that order. */
export const arrivals = pgTable('arrivals', {
  number: integer().primaryKey(),
  itemId: text().notNull(),
});

const lexemes = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A published item's words, as `server/search/words.ts` spells them. */
export const searchEntries = pgTable(
  'search_entries',
  {
    itemId: text().primaryKey(),
    sortAt: instant().notNull(),
    words: text().notNull(),
    terms: lexemes().notNull(),
  },
  // A search probes the index many times, and each probe would read all of a pending list.
  (table) => [index('search_by_term').using('gin', table.terms).with({ fastupdate: 'off' })],
);

/** The people and posters of the archive, under each key that finds them. Many are in no glossary. */
export const archivedNames = pgTable(
  'archived_names',
  {
    kind: text({ enum: ['person', 'poster'] }).notNull(),
    id: text().notNull(),
    key: text().notNull(),
    name: text().notNull(),
    nameKo: text(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.id, table.key] }),
    index('names_by_key').on(table.key.op('text_pattern_ops')),
  ],
);
