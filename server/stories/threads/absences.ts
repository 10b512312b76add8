import type { EventStep } from '@/contract/steps';
import type { DisciplineHappening, FitnessHappening } from '@/server/ingest/understand/happening';
import {
  DAY,
  firstSaid,
  latestNews,
  openedAt,
  type Report,
  type Rules,
  silenceBefore,
  timeOf,
  type Turn,
  WEIGHT,
} from './turn';

const THREAD_SILENCE = 365 * DAY;
/** The next match brings the next round of team news. */
const ONE_ROUND = 4 * DAY;
const ONE_CASE = 10 * DAY;
const LONG_INJURY_DAYS = 28;
export const SEASON_DAYS = 180;
/** "Six weeks" and "up to two months" are one forecast. */
const SAME_FORECAST = 1.5;

const hasGoneQuiet = (report: Report, turns: Turn[]): boolean =>
  silenceBefore(report, turns) > THREAD_SILENCE;

export const daysOut = ({ length }: FitnessHappening): number | null =>
  length === 'season' ? SEASON_DAYS : length;

export const isHurt = (step: EventStep): boolean => ['injured', 'out', 'surgery'].includes(step);

function fitnessWeight(happening: FitnessHappening): number {
  if (happening.step === 'doubtful') return WEIGHT.talks;
  const isLong = happening.step === 'surgery' || (daysOut(happening) ?? 0) >= LONG_INJURY_DAYS;
  return isHurt(happening.step) && isLong ? WEIGHT.completed : WEIGHT.bid;
}

/** The report names another injury, or a time out that the turn did not give. */
function tellsMore(report: Report<FitnessHappening>, turn: Turn<FitnessHappening>): boolean {
  const { happening } = report;
  // On the day, one outlet's toe is another's foot.
  const isLater = timeOf(report) - openedAt(turn) > DAY;
  const injury = firstSaid(turn, (said) => said.injury);
  if (isLater && injury && happening.injury && injury !== happening.injury) return true;
  const [days, known] = [daysOut(happening), firstSaid(turn, daysOut)];
  if (days === null || known === null) return days !== null;
  return Math.max(days, known) > Math.min(days, known) * SAME_FORECAST;
}

export const FITNESS_RULES: Rules<FitnessHappening> = {
  startsAnotherThread: hasGoneQuiet,

  place(report, turns) {
    const { step } = report.happening;
    const opening = { step, weight: fitnessWeight(report.happening), lane: '' };
    const last = latestNews(turns);
    if (!last || tellsMore(report, last)) return opening;
    const age = timeOf(report) - openedAt(last);
    const forecast = isHurt(last.step) ? (firstSaid(last, daysOut) ?? 0) * DAY : 0;
    if (age > Math.max(ONE_ROUND, forecast)) return opening;
    if (step === last.step || (step === 'injured' && isHurt(last.step))) return last;
    if (step === 'out' && (last.step === 'surgery' || forecast > 0)) return last;
    const isOvertaken =
      (step === 'doubtful' && last.step !== 'injured' && isHurt(last.step) && age <= DAY) ||
      (step === 'returning' && last.step === 'fit');
    if (!isOvertaken) return opening;
    const told = turns.findLast((turn) => turn.step === step);
    return told && silenceBefore(report, [told]) <= ONE_ROUND ? told : { ...opening, late: true };
  },
};

/** Each step, with its place in a case: a lower one that comes after a higher is a slow outlet's. */
const SANCTIONS: Record<DisciplineHappening['step'], [EventStep, weight: number, order: number]> = {
  sentOff: ['sent_off', WEIGHT.bid, 0],
  atRisk: ['at_risk', WEIGHT.talks, 1],
  charged: ['charged', WEIGHT.bid, 2],
  fined: ['fined', WEIGHT.bid, 3],
  banned: ['banned', WEIGHT.agreed, 3],
  deducted: ['deducted', WEIGHT.completed, 3],
  appealed: ['appealed', WEIGHT.bid, 3],
  upheld: ['upheld', WEIGHT.agreed, 4],
  cleared: ['cleared', WEIGHT.completed, 4],
};

export const DISCIPLINE_RULES: Rules<DisciplineHappening> = {
  startsAnotherThread: hasGoneQuiet,

  place(report, turns) {
    const [step, weight, order] = SANCTIONS[report.happening.step];
    const isWithin = (turn: Turn, span: number): boolean => timeOf(report) - openedAt(turn) <= span;
    const told = turns.findLast((turn) => turn.step === step);
    if (told && isWithin(told, ONE_CASE)) return told;
    const last = latestNews(turns);
    const late =
      last && isWithin(last, DAY) && SANCTIONS[last.reports[0].happening.step][2] > order;
    return { step, weight, lane: '', late };
  },
};
