import type { ClubRef } from '@/contract/schemas/common';
import type { Match } from '@/contract/schemas/matches';
import type { TeamId } from '@/contract/teams';
import type { Reel } from './reel';

/** With no fixture to tell of, fewer stories than this need no card to announce them. */
const LEAST_TO_ANNOUNCE = 5;

export interface Fixtures {
  /** In play, or else the last to have ended. */
  last: Match | undefined;
  next: Match | undefined;
}

export function fixturesOf(team: TeamId | null, matches: Match[]): Fixtures {
  const own = matches
    .filter(({ home, away }) => home.id === team || away.id === team)
    .sort((a, b) => a.kickoffAt.localeCompare(b.kickoffAt));
  return {
    last: own.filter(({ status }) => status === 'finished' || status === 'live').at(-1),
    next: own.find(({ status, resultPending }) => status === 'scheduled' && !resultPending),
  };
}

export function needsOpening(stories: number, { last, next }: Fixtures): boolean {
  return stories >= (last || next ? 1 : LEAST_TO_ANNOUNCE);
}

/** The clubs that the cards are about, the most talked of first. */
export function tallyClubs(reels: Reel[]): { club: ClubRef; count: number }[] {
  const tallies = new Map<string, { club: ClubRef; count: number }>();
  for (const club of reels.flatMap(({ item }) => item.clubs)) {
    tallies.set(club.id, { club, count: (tallies.get(club.id)?.count ?? 0) + 1 });
  }
  return [...tallies.values()].sort((a, b) => b.count - a.count);
}
