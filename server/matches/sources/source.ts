import type { MatchRow } from '@/server/db/schema/matches';

export type MatchDetails = Pick<MatchRow, 'lineups' | 'stats' | 'events'>;

/** What one source says of one match. */
export interface MatchReport extends Pick<
  MatchRow,
  | 'externalId'
  | 'homeName'
  | 'awayName'
  | 'kickoffAt'
  | 'kickoffDateOnly'
  | 'status'
  | 'minute'
  | 'addedMinute'
  | 'pause'
  | 'homeScore'
  | 'awayScore'
> {
  /** The year in which the season starts. */
  season: number;
  /** Null when the reply was a plain fixture list. */
  details: MatchDetails | null;
}

/** A call that fails throws. A match that cannot be understood is left out of the reports. */
export interface FixtureSource {
  name: string;
  season(now: Date, signal: AbortSignal): Promise<MatchReport[]>;
  /** Only a source with live scores has this. */
  live?: {
    everyMs: number;
    mostPerCall: number;
    follow(externalIds: string[], now: Date, signal: AbortSignal): Promise<MatchReport[]>;
  };
}

export type FetchJson = (
  url: string,
  headers: Record<string, string>,
  signal: AbortSignal,
) => Promise<unknown>;

/** The source will refuse every call for a good while, as with a wrong key or a spent quota. */
export class SourceRefusal extends Error {}

const JULY = 6;

export function seasonAt(date: Date): number {
  return date.getUTCFullYear() - (date.getUTCMonth() < JULY ? 1 : 0);
}
