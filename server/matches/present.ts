import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ClubRef } from '@/contract/schemas/common';
import type { LineupPlayer, Match, MatchProgress, Side } from '@/contract/schemas/matches';
import type { MatchRow, StoredPlayer } from '../db/schema/matches';
import { clubRef, findPerson } from '../ingest/glossary';
import type { Glossary } from '../ingest/glossary/entries';
import { surnameOf } from '../ingest/glossary/people';
import { isLive } from './rules';

const LIVE_DATA_STALE_MS = 3 * millisecondsInMinute;
/** Kick-offs run late, and a source is later still. */
const LATE_START_MS = 20 * millisecondsInMinute;
const REST_OF_DAY_MS = 12 * millisecondsInHour;
const UNKNOWN_CLUB_COLOR = '#55645B';

export type ProgressRow = Omit<MatchRow, 'lineups' | 'stats' | 'events'>;

export function progressOf(row: ProgressRow, now: Date, sourceFailing: boolean): MatchProgress {
  const live = isLive(row, now);
  // A match that its source never ended keeps its last score, and waits for a result.
  const status = row.status === 'live' && !live ? 'scheduled' : row.status;
  const overdueMs = status === 'scheduled' ? now.getTime() - row.kickoffAt.getTime() : -1;
  const resultPending = overdueMs > (row.kickoffDateOnly ? REST_OF_DAY_MS : LATE_START_MS);
  const unheardOf = now.getTime() - row.updatedAt.getTime() > LIVE_DATA_STALE_MS;
  return {
    status,
    minute: live ? row.minute : null,
    addedMinute: live ? row.addedMinute : null,
    pause: live ? row.pause : null,
    homeScore: row.homeScore,
    awayScore: row.awayScore,
    startingSoon: overdueMs >= 0 && !resultPending && !row.kickoffDateOnly,
    resultPending,
    updatedAt: row.updatedAt.toISOString(),
    stale: status !== 'finished' && (sourceFailing || (row.status === 'live' && unheardOf)),
  };
}

export function clubsOf(row: MatchRow, glossary: Glossary): Record<Side, ClubRef> {
  const club = (id: string, name: string): ClubRef => {
    const known = glossary.clubsById.get(id);
    if (known) return clubRef(known);
    return { id, nameKo: name, shortKo: name, color: UNKNOWN_CLUB_COLOR, badgeUrl: '' };
  };
  return { home: club(row.homeId, row.homeName), away: club(row.awayId, row.awayName) };
}

export function toMatch(row: MatchRow, progress: MatchProgress, glossary: Glossary): Match {
  const clubs = clubsOf(row, glossary);
  const namesOf = (name: string, side: Side): Pick<LineupPlayer, 'name' | 'shortName'> => {
    const person = findPerson(glossary, name, clubs[side].id);
    return { name: person?.nameKo ?? name, shortName: person?.shortKo ?? surnameOf(name) };
  };
  const named = (players: StoredPlayer[], side: Side): LineupPlayer[] =>
    players.map((player) => ({ ...player, ...namesOf(player.name, side) }));

  return {
    ...progress,
    ...clubs,
    id: row.id,
    externalId: row.externalId ?? row.id,
    homeTeam: clubs.home.nameKo,
    awayTeam: clubs.away.nameKo,
    kickoffAt: row.kickoffAt.toISOString(),
    kickoffDateOnly: row.kickoffDateOnly,
    stats: row.stats,
    lineups: row.lineups.map(({ side, formation, players, substitutes }) => ({
      team: clubs[side].nameKo,
      side,
      formation,
      players: named(players, side),
      substitutes: named(substitutes, side),
    })),
    events: row.events.map((event) => ({
      ...event,
      team: clubs[event.side].nameKo,
      player: namesOf(event.player, event.side).name,
      secondPlayer: event.secondPlayer && namesOf(event.secondPlayer, event.side).name,
    })),
  };
}
