import type { EventStep } from '@/contract/steps';
import type { DealHappening, DealProgress } from '@/server/ingest/understand/happening';
import { retoldBid } from './bids';
import {
  courseOf,
  type DealReport,
  type DealTurn,
  isBidding,
  isClosing,
  isClubsDeal,
  isParting,
  isRumour,
  laneOf,
  OWN_LANE,
  reachOf,
} from './course';
import {
  DAY,
  HOUR,
  latestNews,
  openedAt,
  type Opening,
  partyKey,
  type Rules,
  silenceBefore,
  timeOf,
  WEIGHT,
} from './turn';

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
  // A denial, a rumoured collapse or the end of mere interest weighs only what it puts an end to.
  const wasMereInterest = course.length > 0 && course.every((turn) => turn.step === 'interest');
  const isSlightNo = step === 'denied' || (step === 'off' && (hedged || wasMereInterest));
  if (!isSlightNo) return { step, weight, lane };
  return { step, weight: Math.max(WEIGHT.talks, ...course.map((turn) => turn.weight)), lane };
}

/** Joins the turn that told this step in its time, or opens one that is no news. */
function behind(opening: Opening, course: DealTurn[]): DealTurn | Opening {
  return course.findLast(({ step }) => step === opening.step) ?? { ...opening, late: true };
}

function completionOf(turns: DealTurn[]): DealTurn | undefined {
  const done = turns.findLast(({ step, late }) => step === 'done' && !late);
  return done && latestNews(courseOf(turns, done.lane)) === done ? done : undefined;
}

/** The club's own word is news when a lone reporter ran more than a day ahead of it. */
function isAnnouncement(report: DealReport, done: DealTurn): boolean {
  const [{ sourceKey }] = done.reports;
  const wasAhead = done.reports.every(
    (each) => each.sourceKey === sourceKey && !each.happening.announced,
  );
  return report.happening.announced && wasAhead && timeOf(report) - openedAt(done) > DAY;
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
    if (step === 'done') return isAnnouncement(report, done) ? opening : done;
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
  const same = course.findLast((turn) => turn.step === step);
  const hereWeGo = course.find((turn) => turn.step === 'here_we_go');
  if (step === 'agreed' && hereWeGo && !same) return hereWeGo;
  if (step !== 'here_we_go' && reachOf(step) < furthest) {
    // No outlet is days slow with a rejection: the agreement was reported too soon.
    const isSetback =
      step === 'bid_rejected' && !same && silenceBefore(report, course.filter(isClubsDeal)) > DAY;
    return isSetback ? { ...opening, restarts: true } : behind(opening, course);
  }
  if (!isBidding(step)) return same ?? opening;
  const retold = retoldBid(
    report,
    step,
    course.filter((turn) => isBidding(turn.step)),
  );
  return retold === 'overtaken' ? { ...opening, late: true } : (retold ?? opening);
}

/** Yesterday's rumour of a deal makes neither the deal itself, nor a step short of it, old news. */
function heededBy(report: DealReport, turns: DealTurn[]): DealTurn[] {
  if (report.happening.hedged) return turns;
  const isFresh = (turn: DealTurn): boolean => timeOf(report) - openedAt(turn) <= SLOW_OUTLET;
  return turns.filter(
    (turn) => !isRumour(turn) || isFresh(turn) || (turn.weight <= WEIGHT.talks && !turn.late),
  );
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
    const restarts = silenceBefore(report, known) > LANE_SILENCE;
    const course = restarts ? [] : heededBy(report, known);
    const opening = { ...openingOf(report, lane, course), restarts };
    const done = completionOf(heededBy(report, turns));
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
