import { type Advance, ADVANCES, type EventStep } from '@/contract/steps';
import type { DealHappening } from '@/server/ingest/understand/happening';
import { type Opening, partyKey, type Report, type Turn } from './turn';

export type DealTurn = Turn<DealHappening>;
export type DealReport = Report<DealHappening>;

/** The lane of what a player or his own club does, and that of a suitor whom no report names. */
export const OWN_LANE = '(own)';
export const UNNAMED_LANE = '(unnamed)';

export const isClosing = (step: EventStep): boolean => ['off', 'denied', 'staying'].includes(step);
export const isParting = (step: EventStep): boolean => step === 'left' || step === 'sacked';
export const isBidding = (step: EventStep): step is 'bid' | 'bid_rejected' =>
  step === 'bid' || step === 'bid_rejected';

/** How far a step shows that a deal has come. -1 for one that is no advance. */
export function reachOf(step: EventStep): number {
  return ADVANCES.indexOf(step === 'bid_rejected' ? 'bid' : (step as Advance));
}

/** The clubs have agreed, whatever the player has. */
export const isClubsDeal = ({ step }: Opening): boolean =>
  reachOf(step) >= reachOf('agreed') && step !== 'personal_terms';

/** A lane's turns since it last started afresh. */
export function courseOf<Each extends Opening>(turns: Each[], lane: string): Each[] {
  const own = turns.filter((turn) => turn.lane === lane);
  return own.slice(
    Math.max(
      own.findLastIndex(({ restarts }) => restarts),
      0,
    ),
  );
}

/** Only gossip, or outlets that pass it on, have told of it. */
export const isRumour = ({ reports }: Turn): boolean =>
  reports.every(({ happening }) => 'hedged' in happening && happening.hedged);

/** "The move is off" names no club, and means the one that was about to sign him. */
function impliedLane(turns: DealTurn[]): string {
  const serious = turns.filter(({ late, step }) => !late && reachOf(step) >= reachOf('talks'));
  const lanes = [...new Set(serious.map(({ lane }) => lane))];
  const leading = lanes.filter((lane) =>
    courseOf(turns, lane).some(({ step }) => reachOf(step) >= reachOf('bid')),
  );
  return [leading, lanes].find((found) => found.length === 1)?.[0] ?? UNNAMED_LANE;
}

export function laneOf(report: DealReport, turns: DealTurn[]): string {
  const { matter, step, to, from } = report.happening;
  if (matter === 'contract') return OWN_LANE;
  const isOwnAct = ['leaving', 'left', 'sacked'].includes(step) || (step === 'staying' && !to);
  if (matter === 'job') {
    const club = isOwnAct ? (from ?? to) : to;
    return club ? partyKey(club) : (turns.at(-1)?.lane ?? UNNAMED_LANE);
  }
  if (isOwnAct) return OWN_LANE;
  if (to) return partyKey(to);
  return step === 'interest' || step === 'talks' ? UNNAMED_LANE : impliedLane(turns);
}
