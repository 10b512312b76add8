import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Listing } from '@/server/ingest/collect/parse/read-posts';
import type { Via } from '@/server/ingest/post';
import { counter, instant, primaryId } from '../columns';

/** The operator's listed sources and the console's added ones, with the state of their polling. */
export const sources = pgTable('sources', {
  id: text().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  imagesAllowed: boolean().notNull(),
  privateAllowed: boolean().notNull(),
  listing: jsonb().$type<Omit<Listing, 'name'>>().notNull().default({}),
  intervalMs: integer().notNull().default(120_000),
  /** A moderator added it. The operator's list has no say over it. */
  added: boolean().notNull().default(false),
  paused: boolean().notNull().default(false),
  /** Where a permanent redirect led. */
  movedTo: text(),
  etag: text(),
  lastModified: text(),
  /** When a whole document last came, with those two validators. */
  readAt: instant(),
  /** Null once the source has answered 410 Gone. */
  nextPollAt: instant(),
  leaseUntil: instant(),
  /** What the clock read when those two were set. If that lies ahead, the clock was wrong. */
  plannedAt: instant(),
  polledAt: instant(),
  succeededAt: instant(),
  /** In a row. */
  failures: counter(),
  error: text(),
  /** In the last document that was read. */
  postCount: integer(),
});

export type SourceRow = typeof sources.$inferSelect;

/** The opening of each post that became one or more items. */
export const sourcePosts = pgTable(
  'source_posts',
  {
    id: primaryId(),
    sourceId: text(),
    sourceName: text().notNull(),
    sourceKind: text({ enum: ['outlet', 'account'] })
      .notNull()
      .default('outlet'),
    authors: text().array().notNull().default([]),
    guid: text(),
    originalUrl: text().notNull(),
    title: text(),
    originalText: text().notNull(),
    /** Its sentences that give a figure which an edit has corrected elsewhere in it. */
    superseded: text().array().notNull().default([]),
    language: text().notNull(),
    imageUrl: text(),
    via: jsonb().$type<Via>(),
    postedAt: instant(),
    postedDateOnly: boolean().notNull().default(false),
    fetchedAt: instant().notNull(),
    /** It came with its source's first fetch, so without a date it may be of any age. */
    backlog: boolean().notNull().default(false),
    /** It was deleted, or is no longer league news. Its items are hidden until it is back. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [index('posts_by_source').on(table.sourceId, table.postedAt)],
);

export type SourcePostRow = typeof sourcePosts.$inferSelect;

/** The version of a post that a feed last showed. It tells new, edited and unchanged apart. */
export const sightings = pgTable(
  'sightings',
  {
    /** A digest of the link's key, since an index cannot hold the longest links. */
    link: text().notNull(),
    sourceId: text().notNull(),
    guid: text(),
    /** Digests of the words, and of all else. */
    words: text().notNull(),
    details: text().notNull(),
    /** Null for a post that is not league news. */
    postId: text(),
    /** As this feed last dated it. */
    postedAt: instant(),
    /** Brought forward daily for as long as the feed lists the post. */
    seenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.link, table.sourceId] }),
    index('sightings_by_guid').on(table.guid),
    index('sightings_by_time').on(table.sourceId, table.postedAt),
    index('sightings_by_post').on(table.postId, table.seenAt),
  ],
);

/** The model's own words for a sentence, once they passed the checks, by a digest of the original. */
export const sentences = pgTable(
  'sentences',
  {
    digest: text().primaryKey(),
    korean: text().notNull(),
    /** Null on a row of 1.0.0, which holds our rewording and not the model's. It is never recalled. */
    rememberedAt: instant(),
  },
  (table) => [index('sentences_by_age').on(table.rememberedAt)],
);

/** Subjects of the news that the glossary lacked. */
export const unknownNames = pgTable('unknown_names', {
  name: text().primaryKey(),
  postCount: counter(),
  latestItemId: text().notNull(),
  seenAt: instant().notNull(),
});

/** Names that moderators added to the glossary. */
export const addedNames = pgTable('added_names', {
  name: text().primaryKey(),
  nameKo: text().notNull(),
  shortKo: text().notNull(),
});
