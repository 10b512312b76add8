import { z } from 'zod';
import { CATEGORIES, ENGINES, ITEM_STATUSES, TRANSFER_STAGES } from '../kinds';
import { ALL_ISSUES, HOME_ISSUES } from '../limits';
import { clubRef, cursor, id, instant, teamId } from './common';
import { highlight } from './highlight';

/** A journalist, an outlet or a club's account. `GET /news?poster=<id>` lists its items. */
export const poster = z
  .object({ id: z.string(), name: z.string(), nameKo: z.string().nullable() })
  .meta({ id: 'Poster' });
export type Poster = z.infer<typeof poster>;

export const byline = z
  .object({
    authors: z.array(poster),
    outlet: poster.nullable(),
    cited: poster.nullable().describe('The reporter or outlet whose report the post relays'),
  })
  .meta({ id: 'Byline' });
export type Byline = z.infer<typeof byline>;

export const reactionCounts = z.object({ like: z.int(), fire: z.int(), doubt: z.int() });
export type ReactionCounts = z.infer<typeof reactionCounts>;

export const newsItem = z
  .object({
    id,
    sourcePostId: id,
    titleKo: z.string(),
    summaryKo: z.string(),
    detailKo: z.string(),
    engine: z.enum(ENGINES).describe('What wrote the title and summary'),
    detailEngine: z.enum(ENGINES).describe('`model` when any of the detail is machine-translated'),
    category: z.enum(CATEGORIES),
    transferStage: z.enum(TRANSFER_STAGES),
    announced: z.boolean().describe('A club or the league announced it, not only a reporter'),
    hereWeGo: z.boolean(),
    teamIds: z.array(teamId),
    clubIds: z.array(z.string()),
    clubs: z.array(clubRef).describe('The clubs of `clubIds`, the main one first'),
    highlight: highlight.nullable(),
    imageUrl: z.string().nullable().describe('A path on this server'),
    sourceName: z.string(),
    authorHandle: z.string().nullable(),
    byline,
    postedAt: instant.nullable().describe('Null when the source gave no time'),
    postedDateOnly: z.boolean().describe('Only the UTC date of `postedAt` is known'),
    originalUrl: z.url(),
    paywalled: z.boolean(),
    clusterId: id.nullable(),
    sourceCount: z.int().describe('Distinct sources in the cluster'),
    itemCount: z.int().describe('Items in the cluster'),
    position: cursor.describe('The place in the feed; a higher item compares greater as text'),
    publishedAt: instant,
    reactionCounts,
    commentCount: z.int(),
    status: z.enum(ITEM_STATUSES),
  })
  .meta({ id: 'NewsItem' });
export type NewsItem = z.infer<typeof newsItem>;

export const storyStep = newsItem
  .pick({
    id: true,
    titleKo: true,
    transferStage: true,
    announced: true,
    hereWeGo: true,
    sourceName: true,
    byline: true,
    postedAt: true,
    postedDateOnly: true,
    originalUrl: true,
    paywalled: true,
  })
  .extend({ first: z.boolean().describe('The earliest report whose time is known') })
  .meta({ id: 'StoryStep' });
export type StoryStep = z.infer<typeof storyStep>;

export const newsDetail = newsItem
  .extend({
    originalSentences: z.array(z.string()).describe('The sentences that the Korean came from'),
    story: z.array(storyStep).describe('The reports of the cluster, newest first'),
  })
  .meta({ id: 'NewsDetail' });
export type NewsDetail = z.infer<typeof newsDetail>;

export const newsFilter = z.object({
  team: teamId.optional(),
  category: z.enum(CATEGORIES).optional(),
  poster: z.string().max(200).optional(),
});
export type NewsFilter = z.infer<typeof newsFilter>;

export const newsQuery = newsFilter.extend({ cursor: cursor.optional() });
export const newerQuery = newsFilter.extend({
  above: cursor.optional().describe('The `position` of the top item'),
});
export const newerCount = z.object({ count: z.int().describe('At most 100') });
export type NewerCount = z.infer<typeof newerCount>;

export const reelsQuery = z.object({ team: teamId.optional(), cursor: cursor.optional() });

export const issueCluster = z
  .object({
    id,
    titleKo: z.string(),
    itemIds: z.array(id),
    sourceCount: z.int(),
    latestAt: instant.nullable().describe('Null when no item has a known time'),
    score: z.number(),
    teamIds: z.array(teamId),
    latest: newsItem.describe('The newest item'),
  })
  .meta({ id: 'IssueCluster' });
export type IssueCluster = z.infer<typeof issueCluster>;

export const clusterDetail = issueCluster
  .extend({ summaryKo: z.string(), items: z.array(newsItem).describe('Newest first') })
  .meta({ id: 'ClusterDetail' });
export type ClusterDetail = z.infer<typeof clusterDetail>;

export const clustersQuery = z.object({
  limit: z.coerce.number().int().min(1).max(ALL_ISSUES).default(HOME_ISSUES),
  team: teamId.optional(),
});
