import { z } from 'zod';
import { MATTERS, SEARCH_MAX_LENGTH } from '../steps';
import { clubRef, id, instant } from './common';
import { match } from './matches';
import {
  development,
  developmentSummary,
  newsItem,
  party,
  personRef,
  poster,
  waitingReport,
} from './news';

/** A person's or a poster's id is made from their name, which may be in any script. */
export const namedParams = z.object({ id: z.string().max(200) });

export const thread = z
  .object({
    id,
    matter: z.enum(MATTERS),
    standing: z.object({
      deciding: developmentSummary,
      suitors: z
        .array(developmentSummary)
        .describe("Each suitor's latest step and fee, heaviest first. Empty but for a move or job"),
    }),
    developments: z.array(development).describe('Newest first'),
  })
  .meta({ id: 'Thread' });
export type Thread = z.infer<typeof thread>;

export const personPage = personRef
  .extend({
    threads: z.array(thread).describe('The one that moved last comes first'),
    waiting: z.array(waitingReport).describe('Newest first'),
  })
  .meta({ id: 'PersonPage' });
export type PersonPage = z.infer<typeof personPage>;

export const clubRow = personRef
  .extend({
    threadId: id,
    direction: z.enum(['in', 'out']).nullable().describe('Null for an absence'),
    otherClub: party.nullable().describe('The club on the other side of the move'),
    development: developmentSummary.describe('Where it stands. `lead.id` opens its reports'),
  })
  .meta({ id: 'ClubRow' });
export type ClubRow = z.infer<typeof clubRow>;

export const clubPage = clubRef
  .extend({
    name: z.string(),
    since: instant.describe('When the previous transfer window closed'),
    in: z.array(clubRow),
    out: z.array(clubRow),
    ongoing: z.array(clubRow),
    absent: z.array(clubRow),
    lastMatch: match.nullable(),
    nextMatch: match.nullable(),
  })
  .meta({ id: 'ClubPage' });
export type ClubPage = z.infer<typeof clubPage>;

export const posterPage = poster
  .extend({
    outlet: poster.nullable().describe('Whom a reporter writes for'),
    note: z.string().nullable().describe("The operator's line, from the glossary"),
    record: z
      .object({
        since: instant.nullable().describe('The day that the archive starts'),
        reports: z.int(),
        firsts: z.int(),
        confirmed: z.int(),
        contradicted: z.int(),
        open: z.int(),
      })
      .describe('`GET /news?poster=<id>&record=<count>` lists the items behind each count'),
  })
  .meta({ id: 'PosterPage' });
export type PosterPage = z.infer<typeof posterPage>;

export const searchQuery = z.object({
  q: z
    .string()
    .max(SEARCH_MAX_LENGTH, `a search has at most ${SEARCH_MAX_LENGTH} characters`)
    .default(''),
});

export const searchResults = z
  .object({
    people: z.array(
      personRef.extend({ club: clubRef.nullable().describe('Tells namesakes apart') }),
    ),
    clubs: z.array(clubRef.extend({ name: z.string() })),
    posters: z.array(poster),
    items: z.array(newsItem).describe('The newest 20'),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.infer<typeof searchResults>;
