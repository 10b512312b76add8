import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { CATEGORIES, ENGINES, ITEM_STATUSES, TRANSFER_STAGES } from '@/contract/kinds';
import type { Highlight } from '@/contract/schemas/highlight';
import type { Byline } from '@/contract/schemas/news';
import { TEAM_IDS } from '@/contract/teams';
import type { Via } from '@/server/ingest/post';
import type { Happening } from '@/server/ingest/understand/happening';
import { counter, instant, primaryId } from '../columns';
import { sourcePosts } from './ingest';

export const ITEM_FORMAT = 1;

/** A row holds all that a card shows, so that a feed page reads one table in index order. */
export const newsItems = pgTable(
  'news_items',
  {
    id: primaryId(),
    /** A post has an item for each of its stories. The first that was stored has the post's id. */
    sourcePostId: text()
      .notNull()
      .references(() => sourcePosts.id),
    /** Tells a post's stories apart, across its edits. */
    storyKey: text().notNull().default(''),
    /** Null on a row of 1.0.0, until the start-up pass has read its post again. */
    format: integer().$defaultFn(() => ITEM_FORMAT),
    status: text({ enum: ITEM_STATUSES }).notNull().default('pending'),
    /** Why the pipeline does not show the item. Null on one that a moderator hid. */
    statusReason: text(),
    /** A moderator has said that it is league news, so no doubt holds it again. */
    released: boolean().notNull().default(false),
    attempts: counter(),
    /** The posting time, or the fetch time where that is unknown. It is never shown. */
    sortAt: instant().notNull(),
    /** The first time. A pending item that has one is waiting to be rewritten. */
    publishedAt: instant(),
    /** When an edit of the post, or a moderator, last changed what readers had been told. */
    correctedAt: instant(),

    titleKo: text().notNull().default(''),
    summaryKo: text().notNull().default(''),
    detailKo: text().notNull().default(''),
    /** The post's headline, or else its opening: what readers see while the item is pending. */
    originalTitle: text().notNull().default(''),
    originalSentences: text().array().notNull().default([]),
    engine: text({ enum: ENGINES }).notNull().default('writer'),
    detailEngine: text({ enum: ENGINES }).notNull().default('writer'),
    highlight: jsonb().$type<Highlight>(),
    hasImage: boolean().notNull().default(false),

    sourceName: text().notNull(),
    sourceKey: text().notNull(),
    authorHandle: text(),
    byline: jsonb().$type<Byline>().notNull(),
    /** The ids of the byline's authors and outlet. */
    posterIds: text().array().notNull(),
    postedAt: instant(),
    postedDateOnly: boolean().notNull().default(false),
    originalUrl: text().notNull(),
    via: jsonb().$type<Via>(),
    paywalled: boolean().notNull().default(false),

    category: text({ enum: CATEGORIES }).notNull(),
    transferStage: text({ enum: TRANSFER_STAGES }).notNull(),
    announced: boolean().notNull().default(false),
    hereWeGo: boolean().notNull().default(false),
    teamIds: text({ enum: TEAM_IDS }).array().notNull(),
    clubIds: text().array().notNull(),
    people: text().array().notNull(),
    roundUp: boolean().notNull().default(false),
    gossip: boolean().notNull().default(false),
    happening: jsonb().$type<Happening>(),
    /** A moderator set the clubs, category or stage, so a new reading of the same post does not. */
    retagged: boolean().notNull().default(false),
    clusterId: text().references(() => clusters.id),
    /** Null until it is first published. It outlives a hiding, so a restored item is not new. */
    developmentId: text(),

    likeCount: counter(),
    fireCount: counter(),
    doubtCount: counter(),
    commentCount: counter(),
  },
  (table) => [
    index('news_feed').on(table.status, table.sortAt, table.id),
    index('news_by_category').on(table.category, table.status, table.sortAt, table.id),
    index('news_by_poster').using('gin', table.posterIds),
    index('news_by_cluster').on(table.clusterId),
    index('news_by_development').on(table.developmentId),
    index('news_by_post').on(table.sourcePostId),
    index('news_being_rewritten')
      .on(table.id)
      .where(sql`status = 'pending' and published_at is not null`),
    index('news_to_bring_forward')
      .on(table.sortAt)
      .where(sql`format is null`),
  ],
);

export type NewsRow = typeof newsItems.$inferSelect;

/** Totals over a story's published items. Its waiting reports add to `sourceCount`. */
export const clusters = pgTable(
  'clusters',
  {
    id: primaryId(),
    latestItemId: text().notNull(),
    latestAt: instant().notNull(),
    teamIds: text({ enum: TEAM_IDS }).array().notNull().default([]),
    sourceCount: counter(),
    /** With none published, the cluster holds only waiting reports and is not shown. */
    itemCount: counter(),
    waitingCount: counter(),
    newerWaiting: boolean().notNull().default(false),
    commentCount: counter(),
    reactionCount: counter(),
    /**
     * log2 of the hot-issue score, had it been taken in 1970. Every score halves at the same rate,
     * so this ranks clusters at any moment and an index can hold it.
     */
    heat: doublePrecision()
      .notNull()
      .generatedAlwaysAs(
        sql`ln(greatest(source_count * 2 + comment_count * 0.1 + reaction_count * 0.05, 1)::float8) / ln(2::float8) + date_part('epoch', latest_at at time zone 'UTC') / 43200`,
      ),
  },
  (table) => [index('clusters_by_heat').on(table.heat)],
);
