import { COMMON } from '@/constants/strings/common';
import { MATCH_STATES, MATCHES } from '@/constants/strings/matches';
import type { LineupPlayer, Match, MatchScore } from '@/contract/schemas/matches';
import { dotted } from './byline';
import { koreanClock, koreanDay, koreanDayKey } from './time';

const FOLLOW_AHEAD_MS = 60 * 60_000;
const FOLLOW_PAST_MS = 4 * 60 * 60_000;

/** `90+4'` */
export function minuteLabel(minute: number, addedMinute: number | null): string {
  return addedMinute ? `${minute}+${addedMinute}'` : `${minute}'`;
}

/** What a match's badge says. A live score that no socket keeps current reads as offline. */
export function stateLabel(match: Match, offline: boolean): string {
  const { status, minute, addedMinute, pause } = match;
  if (match.startingSoon) return MATCH_STATES.startingSoon;
  if (match.resultPending) return MATCH_STATES.resultPending;
  if (status !== 'live') return MATCH_STATES[status];
  if (offline) return COMMON.offline;
  if (pause) return MATCH_STATES[pause];
  return minute ? `${MATCH_STATES.live} ${minuteLabel(minute, addedMinute)}` : MATCH_STATES.live;
}

/** `2 : 1`, or null when there is no score to show. */
export function scoreLabel({ status, homeScore, awayScore }: Match): string | null {
  return homeScore === null || status === 'postponed' ? null : `${homeScore} : ${awayScore}`;
}

export function kickoffClock({ kickoffAt, kickoffDateOnly }: Match): string {
  return kickoffDateOnly ? MATCHES.timeNotFixed : koreanClock(kickoffAt);
}

/** In play, or near enough to its kick-off that it may be at any moment. */
export function mayChangeSoon({ status, kickoffAt }: Match, now: number): boolean {
  const sinceKickoff = now - Date.parse(kickoffAt);
  const near = sinceKickoff > -FOLLOW_AHEAD_MS && sinceKickoff < FOLLOW_PAST_MS;
  return status === 'live' || (status === 'scheduled' && near);
}

/** A reply and a socket message can cross, so the older of the two gives way. */
export function withScore(match: Match, { matchId, ...progress }: MatchScore): Match {
  const applies = match.id === matchId && progress.updatedAt >= match.updatedAt;
  return applies ? { ...match, ...progress } : match;
}

/** The time of the data on show when it is not current, or null when it is. */
export function lastKnownAt(matches: Match[], fetchFailed: boolean): string | null {
  const behind = matches.filter((match) => fetchFailed || match.stale);
  const inPlay = behind.filter((match) => match.status === 'live');
  const times = (inPlay.length > 0 ? inPlay : behind).map((match) => match.updatedAt);
  return times.sort().at(-1) ?? null;
}

export type FixtureView = 'current' | 'past';

export interface MatchGroup {
  title: string;
  matches: Match[];
}

/** By Korean date: matches in play and then today onwards, or earlier days from the latest back. */
export function groupMatches(matches: Match[], view: FixtureView, now: number): MatchGroup[] {
  const today = koreanDayKey(now);
  const inPlay = matches.filter((match) => match.status === 'live');
  const days = new Map<string, Match[]>();
  for (const match of matches) {
    const day = koreanDayKey(match.kickoffAt);
    if (match.status === 'live' || day < today !== (view === 'past')) continue;
    days.set(day, [...(days.get(day) ?? []), match]);
  }
  const groups = [...days].map(([day, ofDay]) => ({
    title: dotted(day === today && MATCHES.today, koreanDay(ofDay[0]!.kickoffAt)),
    matches: ofDay,
  }));
  if (view === 'past') return groups.reverse();
  return inPlay.length > 0 ? [{ title: MATCHES.inPlay, matches: inPlay }, ...groups] : groups;
}

/** Rows from the keeper forwards, each from the team's left. None unless every player has a place. */
export function formationRows(players: LineupPlayer[]): LineupPlayer[][] {
  const rows: LineupPlayer[][] = [];
  for (const player of players) {
    if (!player.grid) return [];
    (rows[player.grid.row] ??= []).push(player);
  }
  return rows
    .filter(Boolean)
    .map((row) => row.sort((first, second) => first.grid!.column - second.grid!.column));
}
