import { z } from 'zod';
import { CATEGORIES, CURRENCIES, ENGINES, ITEM_STATUSES, TRANSFER_STAGES } from '../kinds';
import { ALL_ISSUES, HOME_ISSUES } from '../limits';
import { ADVANCES, EVENT_STEPS, MATTERS, MOST_COPIES, RECORD_COUNTS } from '../steps';
import { clubRef, cursor, id, instant, listOf, teamId } from './common';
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

/** A player or a manager. `GET /people/<id>` gives their page. */
export const personRef = z
  .object({
    id: z.string(),
    name: z.string(),
    nameKo: z.string().nullable().describe('Null for a name that the glossary lacks'),
  })
  .meta({ id: 'Person' });
export type PersonRef = z.infer<typeof personRef>;

const via = z
  .object({ platform: z.literal('telegram'), channel: z.string(), url: z.url() })
  .describe('The channel that passed the post on. The poster and the link stay the original');

export const track = z
  .object({
    furthest: z.enum(ADVANCES),
    reached: z.array(z.enum(ADVANCES)).describe('Each step that was reported, in that order'),
    halted: z.boolean().describe('Rejected, denied or called off'),
  })
  .meta({ id: 'Track' });
export type Track = z.infer<typeof track>;

const stepOfThread = z.object({
  matter: z.enum(MATTERS).nullable().describe('Null with no event, as are `step` and `label`'),
  step: z.enum(EVENT_STEPS).nullable(),
  label: z.string().nullable().describe('The step in Korean, such as 제안 거절, 구단 합의 or 경질'),
  sourceCount: z.int().describe('Distinct sources that reported this development'),
});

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
    gossip: z.boolean().describe('From a gossip column'),
    people: z.array(personRef).describe('Whom it is about, the main one first'),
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
    via: via.nullable(),
    paywalled: z.boolean(),
    developmentId: id.describe('Shared by every item that reports the same thing'),
    development: stepOfThread.extend({
      leadItemId: id.describe('The first item that was published'),
      firstItemId: id.nullable().describe('첫 보도: the earliest of two or more sources'),
      track: track.nullable().describe('For a move, how far this suitor had come'),
    }),
    clusterId: id.nullable(),
    sourceCount: z.int().describe('Distinct sources in the cluster, waiting reports included'),
    itemCount: z.int().describe('Published items in the cluster'),
    position: cursor.describe('The place in the feed; a higher item compares greater as text'),
    publishedAt: instant,
    correctedAt: instant.nullable().describe('When what it said was last changed'),
    rewriting: z.boolean().describe('Its Korean is empty until it is written again. In no list'),
    reactionCounts,
    commentCount: z.int(),
    status: z.enum(ITEM_STATUSES),
  })
  .meta({ id: 'NewsItem' });
export type NewsItem = z.infer<typeof newsItem>;

const origin = newsItem.pick({
  id: true,
  sourceName: true,
  byline: true,
  postedAt: true,
  postedDateOnly: true,
  originalUrl: true,
  via: true,
  paywalled: true,
  gossip: true,
});

export const storyStep = origin
  .extend(
    newsItem.pick({ titleKo: true, transferStage: true, announced: true, hereWeGo: true }).shape,
  )
  .extend({ first: z.boolean().describe('첫 보도 of its development') })
  .meta({ id: 'StoryStep' });
/** One published report. */
export type StoryStep = z.infer<typeof storyStep>;

const originalTitle = z.string().describe("The post's headline, or else its opening");

export const waitingReport = origin
  .extend(
    newsItem.pick({
      authorHandle: true,
      category: true,
      teamIds: true,
      clubs: true,
      clusterId: true,
      position: true,
    }).shape,
  )
  .extend({ originalTitle })
  .meta({ id: 'WaitingReport' });
/** A report that has no Korean yet. */
export type WaitingReport = z.infer<typeof waitingReport>;

export const waitingPage = listOf(waitingReport).extend({
  total: z.int().describe('Under this filter, on all pages'),
});
export type WaitingPage = z.infer<typeof waitingPage>;
export const waitingQuery = z.object({ team: teamId.optional(), cursor: cursor.optional() });

export const party = z
  .object({
    name: z.string().describe('The short Korean name, or the English one of an unlisted club'),
    club: clubRef.nullable(),
  })
  .meta({ id: 'Party' });
export type PartyRef = z.infer<typeof party>;

export const developmentSummary = stepOfThread
  .extend({
    id,
    threadId: id.nullable(),
    suitor: party.nullable().describe('The club that he would join, or renews with'),
    fact: z.string().nullable().describe('The fee, the injury and its length, or the score'),
    at: instant.describe('When it became news. It orders developments, and is never shown'),
    lead: storyStep.describe('The first item that was published'),
  })
  .meta({ id: 'DevelopmentSummary' });
export type DevelopmentSummary = z.infer<typeof developmentSummary>;

export const development = developmentSummary
  .extend({
    deciding: z.boolean().describe('Where the story stands. True for one in each list'),
    late: z.boolean().describe('It tells of a step that had been overtaken when it was posted'),
    reports: z.array(storyStep).describe('Oldest first'),
  })
  .meta({ id: 'Development' });
export type Development = z.infer<typeof development>;

const storySoFar = {
  developments: z.array(development).describe("The issue's and its threads', newest first"),
  waiting: z.array(waitingReport).describe("The issue's waiting reports, newest first"),
};

export const newsDetail = newsItem
  .extend({
    originalTitle,
    originalSentences: z.array(z.string()).describe('The sentences that the Korean came from'),
    fee: z
      .object({
        amount: z.number(),
        currency: z.enum(CURRENCIES),
        bound: z.enum(['exact', 'upTo', 'about', 'over', 'initial']),
      })
      .nullable()
      .describe("A permanent move's"),
    ...storySoFar,
  })
  .meta({ id: 'NewsDetail' });
export type NewsDetail = z.infer<typeof newsDetail>;

export const newsFilter = z.object({
  team: teamId.optional(),
  category: z.enum(CATEGORIES).optional(),
  poster: z.string().max(200).optional(),
  record: z.enum(RECORD_COUNTS).optional().describe('With `poster`: the items behind that count'),
  person: z.string().max(200).optional(),
});
export type NewsFilter = z.infer<typeof newsFilter>;

export const newsQuery = newsFilter.extend({ cursor: cursor.optional() });
const mark = z.string().regex(/^\d{1,15}$/, 'pass the `mark` of GET /news unchanged');
export const newsPage = listOf(newsItem).extend({
  mark: mark.describe('What had been announced when the page was read, for `GET /news/newer`'),
});
export type NewsPage = z.infer<typeof newsPage>;

export const newerQuery = newsFilter.extend({ since: mark });
export const newerCount = z.object({
  count: z.int().describe('At most 100'),
  items: z.array(newsItem.pick({ id: true, position: true })).describe("In the feed's order"),
});
export type NewerCount = z.infer<typeof newerCount>;

export const copiesQuery = z.object({
  ids: z
    .string()
    .regex(
      new RegExp(`^[\\w-]{1,64}(,[\\w-]{1,64}){0,${MOST_COPIES - 1}}$`),
      `give 1 to ${MOST_COPIES} ids, with commas between them`,
    ),
});

export const issueCluster = z
  .object({
    id,
    titleKo: z.string().describe('That of `deciding.item`'),
    itemIds: z.array(id),
    sourceCount: z.int().describe('Distinct sources, waiting reports included'),
    latestAt: instant.nullable().describe('Null when no item has a known time'),
    score: z.number(),
    teamIds: z.array(teamId),
    deciding: z.object({
      item: newsItem.describe('The report of the development that says where the story stands'),
      sourceCount: z.int().describe('Distinct sources that reported that development'),
    }),
    latest: newsItem.describe('The newest item'),
    waitingCount: z.int(),
    newerWaiting: z.boolean().describe('A waiting report is newer than every published one'),
  })
  .meta({ id: 'IssueCluster' });
export type IssueCluster = z.infer<typeof issueCluster>;

export const clusterDetail = issueCluster
  .extend({
    summaryKo: z.string(),
    items: z.array(newsItem).describe('Newest first'),
    ...storySoFar,
  })
  .meta({ id: 'ClusterDetail' });
export type ClusterDetail = z.infer<typeof clusterDetail>;

export const clustersQuery = z.object({
  limit: z.coerce.number().int().min(1).max(ALL_ISSUES).default(HOME_ISSUES),
  team: teamId.optional(),
});
