import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { type FetchJson, type FixtureSource, type MatchReport, seasonAt } from './source';

/** Noon in England is the same date in Korea, so a match with no time keeps its day. */
const UNFIXED_TIME = '12:00';
const CALLED_OFF = /^(postponed|cancell?ed|abandoned)$/i;

const goals = z.int().min(0).max(99);
const pair = z.tuple([goals, goals]);
const seasonFile = z.object({ matches: z.array(z.unknown()) });
const fixture = z.object({
  date: z.iso.date(),
  time: z
    .string()
    .regex(/^([01]?\d|2[0-3]):[0-5]\d$/)
    .nullish(),
  team1: z.string().min(1),
  team2: z.string().min(1),
  score: z.union([pair, z.object({ ft: pair.optional() }).transform(({ ft }) => ft)]).nullish(),
  status: z.string().nullish(),
});
type Fixture = z.infer<typeof fixture>;

/** The file's times carry no zone, and are the clock's in England. */
function kickoffOf({ date, time }: Fixture): Date {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = (time ?? UNFIXED_TIME).split(':').map(Number);
  return new Date(new TZDate(year!, month! - 1, day!, hour!, minute!, 'Europe/London').getTime());
}

export function readOpenfootball(reply: unknown): MatchReport[] {
  const file = seasonFile.safeParse(reply).data;
  if (!file) throw new Error('The reply is not an openfootball season: it has no "matches" list');
  const fixtures = file.matches.flatMap((entry) => fixture.safeParse(entry).data ?? []);
  const [openingDay] = fixtures.map(({ date }) => date).sort();

  return fixtures.flatMap((entry): MatchReport[] => {
    const calledOff = CALLED_OFF.test(entry.status ?? '');
    if (entry.status && !calledOff && entry.status !== 'awarded') return [];
    const score = calledOff ? null : entry.score;
    return [
      {
        season: seasonAt(new Date(openingDay!)),
        externalId: null,
        homeName: entry.team1,
        awayName: entry.team2,
        kickoffAt: kickoffOf(entry),
        kickoffDateOnly: !entry.time,
        status: calledOff ? 'postponed' : score ? 'finished' : 'scheduled',
        minute: null,
        addedMinute: null,
        pause: null,
        homeScore: score?.[0] ?? null,
        awayScore: score?.[1] ?? null,
        details: null,
      },
    ];
  });
}

/** `{season}` in the address stands for the current one, such as 2026-27. */
export function openfootball(address: string, fetchJson: FetchJson): FixtureSource {
  return {
    name: 'openfootball',
    async season(now, signal) {
      const year = seasonAt(now);
      const url = address.replace('{season}', `${year}-${String(year + 1).slice(2)}`);
      return readOpenfootball(await fetchJson(url, {}, signal));
    },
  };
}
