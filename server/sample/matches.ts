import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { isTeamId, TEAM_IDS } from '@/contract/teams';
import type { Context } from '../context';
import { keptValue } from '../db/constants';
import type { Glossary } from '../ingest/glossary/entries';
import { apiFootball } from '../matches/sources/api-football';
import { type FixtureSource, seasonAt } from '../matches/sources/source';
import { type SampleFixture, scriptedMatch } from './match-script';

/** Shorter than a match, so that one is always in play. */
const KICKOFF_EVERY_MINUTES = 90;
const FOLLOW_EVERY_MS = 10_000;
const CLUBS = 20;
const PER_ROUND = CLUBS / 2;
const ROUNDS_EACH_WAY = CLUBS - 1;
const PER_SEASON = 2 * ROUNDS_EACH_WAY * PER_ROUND;
/** The match that is live at the first start opens the second round, so every club has a result. */
const FIRST_LIVE = PER_ROUND;
const FIRST_LIVE_MINUTE = 30;
const ROUNDS_AHEAD = 2;

/** The newest season's clubs, placed so that the first live match is between two of the six. */
function leagueOf({ clubs, clubsById }: Glossary): string[] {
  const latest = Math.max(...clubs.flatMap((club) => club.leagueSeasons));
  const others = clubs.filter((club) => club.leagueSeasons.includes(latest) && !isTeamId(club.id));
  const [pivot, ...six] = TEAM_IDS.flatMap((id) => clubsById.get(id) ?? []);
  return [...six, ...others, pivot!].map((club) => club.name);
}

/** The circle method: the last club stays put, the rest turn, and each pair meets home and away. */
function pairing(slot: number): [number, number] {
  const round = Math.floor(slot / PER_ROUND) % (2 * ROUNDS_EACH_WAY);
  const game = slot % PER_ROUND;
  const first = game === 0 ? CLUBS - 1 : (round + game) % ROUNDS_EACH_WAY;
  const second = (round - game + ROUNDS_EACH_WAY) % ROUNDS_EACH_WAY;
  // The number of rounds each way is odd, so a return match has the other parity.
  return round % 2 === 1 ? [first, second] : [second, first];
}

/** An endless league, dated from the database's first start and read by the API-Football reader. */
export async function sampleFixtures({ db, clock, glossary }: Context): Promise<FixtureSource> {
  const proposed = roundToNearestMinutes(addMinutes(clock(), -FIRST_LIVE_MINUTE), {
    nearestTo: 10,
  });
  const firstLiveAt = new Date(await keptValue(db, 'sample-kickoff', proposed.toISOString()));
  const league = leagueOf(glossary());

  function fixtureAt(slot: number): SampleFixture {
    const [home, away] = pairing(slot);
    return {
      id: slot,
      season: seasonAt(firstLiveAt) + Math.floor(slot / PER_SEASON),
      homeName: league[home]!,
      awayName: league[away]!,
      kickoffAt: addMinutes(firstLiveAt, (slot - FIRST_LIVE) * KICKOFF_EVERY_MINUTES),
    };
  }

  function seasonSlots(): number[] {
    const current = FIRST_LIVE + differenceInMinutes(clock(), firstLiveAt) / KICKOFF_EVERY_MINUTES;
    const end = (Math.floor(current / PER_ROUND) + 1 + ROUNDS_AHEAD) * PER_ROUND;
    const length = Math.min(end, PER_SEASON);
    return Array.from({ length }, (_, index) => end - length + index);
  }

  return apiFootball(async (query) => {
    const asked = query.get('ids')?.split('-').map(Number);
    const response = (asked ?? seasonSlots()).map(fixtureAt).map((fixture) => {
      const played = differenceInMinutes(clock(), fixture.kickoffAt, { roundingMethod: 'floor' });
      return scriptedMatch(fixture, played, asked !== undefined);
    });
    return { errors: [], response };
  }, FOLLOW_EVERY_MS);
}
