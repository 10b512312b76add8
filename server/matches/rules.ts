import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { MatchRow } from '../db/schema/matches';
import type { MatchDetails, MatchReport } from './sources/source';

/** A match that no source has ended stops counting as live this long after its kick-off. */
export const LONGEST_MATCH_MS = 4 * millisecondsInHour;
/** Statistics and scorers are still corrected for a while after the whistle. */
const SETTLED_AFTER_MS = 2.5 * millisecondsInHour;

export function isLive(match: Pick<MatchRow, 'status' | 'liveUntil'>, now: Date): boolean {
  return match.status === 'live' && match.liveUntil !== null && match.liveUntil > now;
}

/** Whether a report may replace what is stored. Sources lag, and some serve an old copy. */
export function isNews(report: MatchReport, known: MatchRow, now: Date): boolean {
  const fromLesserSource = report.externalId === null && known.externalId !== null;
  if (fromLesserSource) {
    if (known.status === 'finished') return false;
    const liveSourceIsSilent = now.getTime() - known.updatedAt.getTime() > millisecondsInDay;
    const standsIn = liveSourceIsSilent || known.source === 'openfootball';
    if (report.status !== 'finished' && !standsIn) return false;
  }
  if (known.status === 'finished') return report.status === 'finished';
  if (known.status === 'live' && report.status === 'scheduled') {
    return report.kickoffAt.getTime() > known.kickoffAt.getTime() + LONGEST_MATCH_MS;
  }
  return true;
}

/** A list that comes back empty is a gap in the reply, unless a goal was taken back with it. */
function detailsAfter(report: MatchReport, known: MatchRow | undefined): MatchDetails {
  const { lineups = [], stats = [], events = [] } = report.details ?? {};
  const isReplay = report.status === 'scheduled' && known?.homeScore != null;
  if (!known || isReplay) return { lineups, stats, events };
  const goalsOf = (match: MatchReport | MatchRow): number =>
    (match.homeScore ?? 0) + (match.awayScore ?? 0);
  const goalTakenBack = report.status === 'live' && goalsOf(report) < goalsOf(known);
  return {
    lineups: lineups.length >= known.lineups.length ? lineups : known.lineups,
    stats: stats.length > 0 ? stats : known.stats,
    events: events.length > 0 || (report.details && goalTakenBack) ? events : known.events,
  };
}

function liveUntilAfter(report: MatchReport, known: MatchRow | undefined, now: Date): Date | null {
  if (report.status === 'live') return new Date(report.kickoffAt.getTime() + LONGEST_MATCH_MS);
  return known && isLive(known, now) ? now : (known?.liveUntil ?? null);
}

export function stateAfter(
  report: MatchReport,
  known: MatchRow | undefined,
  now: Date,
): Omit<MatchRow, 'id' | 'homeId' | 'awayId' | 'source'> {
  const { season, details, ...reported } = report;
  const settled = now.getTime() > report.kickoffAt.getTime() + SETTLED_AFTER_MS;
  const calledOff = report.status === 'postponed' && known;
  return {
    ...reported,
    ...(calledOff && { homeScore: known.homeScore, awayScore: known.awayScore }),
    ...detailsAfter(report, known),
    externalId: report.externalId ?? known?.externalId ?? null,
    liveUntil: liveUntilAfter(report, known, now),
    complete: known?.complete || (report.status === 'finished' && details !== null && settled),
    updatedAt: now,
  };
}
