import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isTeamId, TEAM_IDS } from '@/contract/teams';
import type { Context } from '../context';
import { keptValue } from '../db/constants';
import type { Glossary } from '../ingest/glossary/entries';
import { apiFootball } from '../matches/sources/api-football';
import { type FixtureSource, seasonAt } from '../matches/sources/source';
import { type SampleFixture, scriptedMatch } from './match-script';

const FOLLOW_EVERY_MS = 10_000;
const CLUBS = 20;
const PER_ROUND = CLUBS / 2;
const ROUNDS_EACH_WAY = CLUBS - 1;
const PER_SEASON = 2 * ROUNDS_EACH_WAY * PER_ROUND;
/** A round fills a Korean day, so that no club plays twice on one date. */
const KICKOFF_EVERY_MINUTES = minutesInDay / PER_ROUND;
const KOREA_OFFSET_MINUTES = 9 * 60;
/** Match minutes to a real one: slow enough that each match lasts until the next has begun. */
const PACE = 0.72;
const FIRST_KICKOFF_MINUTES_AGO = 40;
const ROUNDS_AHEAD = 2;

const toTenMinutes = (time: Date): Date => new Date(time.getTime() - (time.getTime() % 600_000));

/** The newest season's clubs, placed so that the first live match is between two of the six. */
function leagueOf({ clubs, clubsById }: Glossary): string[] {
  const latest = Math.max(...clubs.flatMap((club) => club.leagueSeasons));
  const others = clubs.filter((club) => club.leagueSeasons.includes(latest) && !isTeamId(club.id));
  const [pivot, ...six] = TEAM_IDS.flatMap((id) => clubsById.get(id) ?? []);
  return [...six, ...others, pivot!].map((club) => club.name);
}

/** The circle method: the last club stays put, the rest turn, and each pair meets home and away. */
function pairing(slot: number, headliner: number): [number, number] {
  const round = Math.floor(slot / PER_ROUND) % (2 * ROUNDS_EACH_WAY);
  const game = (slot + PER_ROUND - headliner) % PER_ROUND;
  const first = game === 0 ? CLUBS - 1 : (round + game) % ROUNDS_EACH_WAY;
  const second = (round - game + ROUNDS_EACH_WAY) % ROUNDS_EACH_WAY;
  // The number of rounds each way is odd, so a return match has the other parity.
  return round % 2 === 1 ? [first, second] : [second, first];
}

/** An endless league, dated from the database's first start and read by the API-Football reader. */
export async function sampleFixtures({ db, clock, glossary }: Context): Promise<FixtureSource> {
  const proposed = toTenMinutes(addMinutes(clock(), -FIRST_KICKOFF_MINUTES_AGO));
  const firstLiveAt = new Date(await keptValue(db, 'sample-kickoff', proposed.toISOString()));
  const league = leagueOf(glossary());
  const minuteOfDay = (differenceInMinutes(firstLiveAt, 0) + KOREA_OFFSET_MINUTES) % minutesInDay;
  const placeInDay = Math.floor(minuteOfDay / KICKOFF_EVERY_MINUTES);
  // In the second round, so that every club has a result.
  const firstLive = PER_ROUND + placeInDay;

  function fixtureAt(slot: number): SampleFixture {
    const [home, away] = pairing(slot, placeInDay);
    const due = addMinutes(firstLiveAt, (slot - firstLive) * KICKOFF_EVERY_MINUTES);
    return {
      id: slot,
      season: seasonAt(firstLiveAt) + Math.floor(slot / PER_SEASON),
      homeName: league[home]!,
      awayName: league[away]!,
      kickoffAt: toTenMinutes(due),
    };
  }

  function seasonSlots(): number[] {
    const current = firstLive + differenceInMinutes(clock(), firstLiveAt) / KICKOFF_EVERY_MINUTES;
    const end = (Math.floor(current / PER_ROUND) + 1 + ROUNDS_AHEAD) * PER_ROUND;
    const length = Math.min(end, PER_SEASON);
    return Array.from({ length }, (_, index) => end - length + index);
  }

  return apiFootball(async (query) => {
    const asked = query.get('ids')?.split('-').map(Number);
    const response = (asked ?? seasonSlots()).map(fixtureAt).map((fixture) => {
      const played = Math.floor((differenceInSeconds(clock(), fixture.kickoffAt) / 60) * PACE);
      return scriptedMatch(fixture, played, asked !== undefined);
    });
    return { errors: [], response };
  }, FOLLOW_EVERY_MS);
}
