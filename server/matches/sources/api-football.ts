import { z } from 'zod';
import type { MatchStatus } from '@/contract/kinds';
import { LONGEST_MATCH_MS } from '../rules';
import { readDetails } from './api-football-details';
import { type FixtureSource, type MatchReport, seasonAt, SourceRefusal } from './source';

const PREMIER_LEAGUE = 39;
/** The rate that the service advises. With the season list it makes at most 1,444 calls a day. */
const FOLLOW_EVERY_MS = 60_000;
const MOST_IDS = 20;
/** Errors that the next minute will not mend. */
const LASTING_ERRORS = ['token', 'plan', 'access', 'requests'];

const STATUS_CODES: Record<MatchStatus, string[]> = {
  scheduled: ['TBD', 'NS'],
  live: ['1H', 'HT', '2H', 'ET', 'BT', 'P', 'INT', 'LIVE', 'SUSP'],
  finished: ['FT', 'AET', 'PEN', 'AWD', 'WO'],
  postponed: ['PST', 'CANC', 'ABD'],
};
const STATUS_OF = new Map(
  Object.entries(STATUS_CODES).flatMap(([status, codes]) =>
    codes.map((code) => [code, status as MatchStatus]),
  ),
);
const PAUSE_OF: Record<string, MatchReport['pause']> = {
  HT: 'half_time',
  BT: 'stopped',
  INT: 'stopped',
  SUSP: 'stopped',
};

const envelope = z.object({
  errors: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]).default([]),
  response: z.array(z.unknown()).default([]),
});

const smallCount = z.int().min(0).max(999).nullish();
const team = z.object({ id: z.int(), name: z.string().min(1) });
const fixture = z.object({
  fixture: z.object({
    id: z.int(),
    date: z.iso.datetime({ offset: true }),
    status: z.object({ short: z.string(), elapsed: smallCount, extra: smallCount }),
  }),
  league: z.object({ id: z.literal(PREMIER_LEAGUE), season: z.int() }),
  teams: z.object({ home: team, away: team }),
  goals: z.object({ home: smallCount, away: smallCount }),
});

function readFixture(entry: unknown, now: Date): MatchReport | null {
  const read = fixture.safeParse(entry).data;
  if (!read) return null;
  const { league, teams, goals } = read;
  const { short, elapsed = null, extra } = read.fixture.status;
  const kickoffAt = new Date(read.fixture.date);
  const givenUp = short === 'SUSP' && now.getTime() > kickoffAt.getTime() + LONGEST_MATCH_MS;
  const status = givenUp ? 'postponed' : STATUS_OF.get(short);
  if (!status) return null;

  const inPlay = status === 'live';
  const scored = inPlay || status === 'finished';
  if (scored && (goals.home == null || goals.away == null)) return null;
  return {
    season: league.season,
    externalId: String(read.fixture.id),
    homeName: teams.home.name,
    awayName: teams.away.name,
    kickoffAt,
    kickoffDateOnly: short === 'TBD',
    status,
    minute: inPlay ? elapsed : null,
    addedMinute: (inPlay && extra) || null,
    pause: (inPlay && PAUSE_OF[short]) || null,
    homeScore: scored ? goals.home! : null,
    awayScore: scored ? goals.away! : null,
    details: readDetails(entry, { home: teams.home.id, away: teams.away.id }),
  };
}

/** The service reports its errors inside a 200, beside an empty list of matches. */
export function readApiFootball(reply: unknown, now: Date): MatchReport[] {
  const body = envelope.safeParse(reply).data;
  if (!body) throw new Error("The reply is not in API-Football's format");
  const errors = Object.keys(body.errors);
  if (errors.length > 0) {
    const Failure = errors.some((name) => LASTING_ERRORS.includes(name)) ? SourceRefusal : Error;
    throw new Failure(`API-Football refused the call: ${JSON.stringify(body.errors)}`);
  }
  return body.response.flatMap((entry) => readFixture(entry, now) ?? []);
}

/** Answers `GET /fixtures` with a query. */
export type FixturesCall = (query: URLSearchParams, signal: AbortSignal) => Promise<unknown>;

export function apiFootball(call: FixturesCall, everyMs: number = FOLLOW_EVERY_MS): FixtureSource {
  const ask = async (query: Record<string, string>, now: Date, signal: AbortSignal) =>
    readApiFootball(await call(new URLSearchParams(query), signal), now);
  return {
    name: 'api-football',
    season: (now, signal) =>
      ask({ league: String(PREMIER_LEAGUE), season: String(seasonAt(now)) }, now, signal),
    live: {
      everyMs,
      mostPerCall: MOST_IDS,
      // By id, because the `live` list has no line-ups and drops a match at the final whistle.
      follow: (ids, now, signal) => ask({ ids: ids.join('-') }, now, signal),
    },
  };
}
