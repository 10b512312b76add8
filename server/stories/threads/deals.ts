import { type Advance, ADVANCES, type EventStep } from '@/contract/steps';
import type { DealHappening, DealProgress } from '@/server/ingest/understand/happening';
import { retoldBid } from './bids';
import {
  DAY,
  HOUR,
  latestNews,
  openedAt,
  type Opening,
  partyKey,
  type Report,
  type Rules,
  silenceBefore,
  timeOf,
  type Turn,
  WEIGHT,
} from './turn';

type DealTurn = Turn<DealHappening>;
type DealReport = Report<DealHappening>;

/** The lane of what a player or his own club does, and that of a suitor whom no report names. */
export const OWN_LANE = '(own)';
export const UNNAMED_LANE = '(unnamed)';

const THREAD_SILENCE = 60 * DAY;
const LANE_SILENCE = 30 * DAY;
/** For this long after a deal is completed, talk of it or of other suitors is its echo. */
const ECHO_OF_COMPLETION = 30 * DAY;
/** How far behind a slow outlet runs, and how long gossip goes on after a "no". */
const SLOW_OUTLET = 6 * HOUR;
const SLOW_GOSSIP = 3 * DAY;

const STEPS: Record<Exclude<DealProgress, 'stance'>, [EventStep, weight: number]> = {
  interest: ['interest', WEIGHT.talks],
  talks: ['talks', WEIGHT.talks],
  denied: ['denied', WEIGHT.talks],
  bid: ['bid', WEIGHT.bid],
  bidRejected: ['bid_rejected', WEIGHT.bid],
  bidAccepted: ['bid_accepted', WEIGHT.bid],
  staying: ['staying', WEIGHT.bid],
  agreed: ['agreed', WEIGHT.agreed],
  personalTerms: ['personal_terms', WEIGHT.agreed],
  medical: ['medical', WEIGHT.agreed],
  leaving: ['leaving', WEIGHT.agreed],
  done: ['done', WEIGHT.completed],
  off: ['off', WEIGHT.completed],
  left: ['left', WEIGHT.completed],
  sacked: ['sacked', WEIGHT.completed],
};

export const isClosing = (step: EventStep): boolean => ['off', 'denied', 'staying'].includes(step);
const isParting = (step: EventStep): boolean => step === 'left' || step === 'sacked';
const isBidding = (step: EventStep): step is 'bid' | 'bid_rejected' =>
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

/** "The move is off" names no club, and means the one that was about to sign him. */
function impliedLane(turns: DealTurn[]): string {
  const serious = turns.filter(({ late, step }) => !late && reachOf(step) >= reachOf('talks'));
  const lanes = [...new Set(serious.map(({ lane }) => lane))];
  const leading = lanes.filter((lane) =>
    courseOf(turns, lane).some(({ step }) => reachOf(step) >= reachOf('bid')),
  );
  return [leading, lanes].find((found) => found.length === 1)?.[0] ?? UNNAMED_LANE;
}

function laneOf(report: DealReport, turns: DealTurn[]): string {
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

function openingOf(report: DealReport, lane: string, course: DealTurn[]): Opening {
  const { hereWeGo, hedged, step: progress } = report.happening;
  const [step, weight] = STEPS[progress as keyof typeof STEPS];
  // The words come with whatever else is booked, and are retold with each later step.
  const canGo = reachOf(step) >= reachOf('bid_accepted') && step !== 'done';
  const hasGone = course.some((turn) => turn.step === 'here_we_go');
  if (hereWeGo && canGo && !(hasGone && step === 'medical')) {
    return { step: 'here_we_go', weight: WEIGHT.agreed, lane };
  }
  if (step === 'leaving' && hedged) return { step, weight: WEIGHT.talks, lane };
  // A "no" weighs what it puts an end to.
  const wasMereInterest = course.length > 0 && course.every((turn) => turn.step === 'interest');
  if (step === 'off' && wasMereInterest) return { step, weight: WEIGHT.talks, lane };
  const atStake = step === 'denied' ? course.map((turn) => turn.weight) : [];
  return { step, weight: Math.max(weight, ...atStake), lane };
}

/** Joins the turn that told this step in its time, or opens one that is no news. */
function behind(opening: Opening, course: DealTurn[]): DealTurn | Opening {
  return course.findLast(({ step }) => step === opening.step) ?? { ...opening, late: true };
}

function completionOf(turns: DealTurn[]): DealTurn | undefined {
  const done = turns.findLast(({ step, late }) => step === 'done' && !late);
  return done && latestNews(courseOf(turns, done.lane)) === done ? done : undefined;
}

function afterCompletion(
  report: DealReport,
  opening: Opening,
  course: DealTurn[],
  done: DealTurn,
): DealTurn | Opening | undefined {
  const { step, lane, weight } = opening;
  if (step === 'left' && report.happening.matter === 'move') return done;
  if (lane === done.lane) {
    if (step === 'done') return done;
    return step === 'off' || step === 'denied' || isParting(step)
      ? opening
      : behind(opening, course);
  }
  // Another club's deal may be a loan onwards, or show that the first report was wrong.
  const isSoon = timeOf(report) - openedAt(done) <= DAY;
  const isRivalDeal = step === 'done' || (weight >= WEIGHT.agreed && reachOf(step) > 0 && !isSoon);
  return isRivalDeal ? undefined : behind(opening, course);
}

function afterClosing(
  report: DealReport,
  opening: Opening,
  course: DealTurn[],
  closing: DealTurn,
): DealTurn | Opening {
  const { step } = opening;
  const since = timeOf(report) - openedAt(closing);
  if (step === closing.step) return closing;
  if (isClosing(step)) return closing.step === 'off' && since <= SLOW_GOSSIP ? closing : opening;
  if (step === 'interest' && since <= SLOW_GOSSIP) return behind(opening, course);
  const isSlow =
    since <= SLOW_OUTLET &&
    opening.weight === WEIGHT.agreed &&
    course.some((turn) => turn.step === step) &&
    closing.reports.every(({ sourceKey }) => sourceKey !== report.sourceKey);
  return isSlow ? behind(opening, course) : { ...opening, restarts: true };
}

function advance(report: DealReport, opening: Opening, course: DealTurn[]): DealTurn | Opening {
  const { step } = opening;
  // A player often agrees his terms before the clubs so much as bid.
  const isBetweenClubs = reachOf(step) >= reachOf('bid') && reachOf(step) <= reachOf('agreed');
  const furthest = Math.max(
    ...course.map((turn) =>
      turn.step === 'personal_terms' && isBetweenClubs ? -1 : reachOf(turn.step),
    ),
  );
  const same = course.find((turn) => turn.step === step);
  const hereWeGo = course.find((turn) => turn.step === 'here_we_go');
  if (step === 'agreed' && hereWeGo && !same) return hereWeGo;
  if (step !== 'here_we_go' && reachOf(step) < furthest) return behind(opening, course);
  if (!isBidding(step)) return same ?? opening;
  const retold = retoldBid(
    report,
    step,
    course.filter((turn) => isBidding(turn.step)),
  );
  return retold === 'overtaken' ? { ...opening, late: true } : (retold ?? opening);
}

export const DEAL_RULES: Rules<DealHappening> = {
  startsAnotherThread(report, turns) {
    const done = completionOf(turns);
    if (!done) return silenceBefore(report, turns) > THREAD_SILENCE;
    const { matter, from, to } = report.happening;
    const movesOn = matter === 'move' && from && to && partyKey(from) === done.lane;
    return Boolean(movesOn) || timeOf(report) - openedAt(done) > ECHO_OF_COMPLETION;
  },

  place(report, turns) {
    const lane = laneOf(report, turns);
    const known = courseOf(turns, lane);
    const course = silenceBefore(report, known) > LANE_SILENCE ? [] : known;
    const opening = { ...openingOf(report, lane, course), restarts: course.length === 0 };
    const done = completionOf(turns);
    const echo = done && afterCompletion(report, opening, course, done);
    if (echo) return echo;
    const isFarewell =
      opening.step === 'leaving' && lane === OWN_LANE && report.happening.matter === 'move';
    if (isFarewell && isClubsDeal(latestNews(turns) ?? opening)) return behind(opening, course);

    const last = latestNews(course);
    if (!last) return opening;
    if (isClosing(last.step)) return afterClosing(report, opening, course, last);
    if (isParting(last.step)) return isParting(opening.step) ? last : behind(opening, course);
    if (reachOf(opening.step) >= 0) return advance(report, opening, course);
    return last.step === opening.step && last.weight >= opening.weight ? last : opening;
  },
};
