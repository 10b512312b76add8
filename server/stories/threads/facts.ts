import type { Track } from '@/contract/schemas/news';
import { type Advance, ADVANCES, type Matter } from '@/contract/steps';
import type {
  DealHappening,
  FitnessHappening,
  Happening,
  MatchHappening,
  Party,
} from '@/server/ingest/understand/happening';
import { daysOut, isHurt, SEASON_DAYS } from './absences';
import { courseOf, isClosing, isRumour, OWN_LANE, reachOf } from './course';
import { DAY, firstSaid, heardAt, openedAt, partyKey, type Turn, WEIGHT } from './turn';

/** With no further word, a pursuit or an absence is taken to be over after this many days. */
const LASTS_DAYS = {
  pursuit: 30,
  agreement: SEASON_DAYS,
  doubt: 7,
  injury: 21,
  surgery: 90,
  ban: 21,
};
const LATE_RETURN_DAYS = 14;

/** What a turn says, gathered from all of its reports and from the turns before it. */
export interface Facts extends Partial<Pick<DealHappening, 'to' | 'fee' | 'loan' | 'announced'>> {
  matter: Matter;
  person: string | null;
  /** The club that he is at, or leaves. */
  from: Party | null;
  rumoured?: boolean;
  track?: Track;
  match?: Pick<MatchHappening, 'clubs' | 'score' | 'shootOut'>;
}

const isAbout = <Kind extends Happening>(
  turns: Turn[],
  ...matters: Kind['matter'][]
): turns is Turn<Kind>[] => matters.includes(turns[0]!.reports[0].happening.matter);

/** What the newest turn that says so says. */
function lastSaid<Kind extends Happening, Value>(
  turns: Turn<Kind>[],
  read: (happening: Kind) => Value | null,
): Value | null {
  return turns.map((turn) => firstSaid(turn, read)).findLast((said) => said !== null) ?? null;
}

function trackOf(course: Turn[]): Track | undefined {
  const reaches = course.map(({ step }) => reachOf(step)).filter((reach) => reach >= 0);
  if (reaches.length === 0) return undefined;
  const { step } = course.findLast(({ late }) => !late) ?? course.at(-1)!;
  return {
    furthest: ADVANCES[Math.max(...reaches)]!,
    reached: [...new Set(reaches)].map((reach): Advance => ADVANCES[reach]!),
    halted: step === 'bid_rejected' || isClosing(step),
  };
}

function dealFacts(turns: Turn<DealHappening>[], at: number): Facts {
  const turn = turns[at]!;
  const { matter, person } = turn.reports[0].happening;
  const course = courseOf(turns.slice(0, at + 1), turn.lane).filter(
    (each) => each === turn || each.weight <= WEIGHT.talks || !isRumour(each),
  );
  // A fee outlives its turn, but not the rejection of it.
  const priced = course.slice(
    course.slice(0, -1).findLastIndex(({ step }) => step === 'bid_rejected') + 1,
  );
  // Clubs seldom agree on the last bid that was reported.
  const least = reachOf(reachOf(turn.step) > reachOf('bid_accepted') ? 'bid_accepted' : 'bid');
  const terms = priced.filter(
    (each) => each === turn || (!each.late && reachOf(each.step) >= least),
  );
  const isSuitor = ({ to }: DealHappening): Party | null =>
    to && (matter === 'contract' || partyKey(to) === turn.lane) ? to : null;
  const seller = ({ from }: DealHappening): Party | null =>
    from && (matter !== 'move' || partyKey(from) !== turn.lane) ? from : null;
  const isOwnAct =
    matter === 'move' ? turn.lane === OWN_LANE : ['leaving', 'left', 'sacked'].includes(turn.step);
  return {
    matter,
    person,
    to: isOwnAct ? null : lastSaid(course, isSuitor),
    from: firstSaid(turn, seller) ?? (matter === 'move' ? lastSaid(turns, seller) : null),
    fee: lastSaid(terms, ({ fee }) => fee),
    loan: turn.reports.some(({ happening }) => happening.loan),
    announced: turn.reports.some(({ happening }) => happening.announced),
    rumoured: isRumour(turn),
    track: matter === 'move' ? trackOf(course) : undefined,
  };
}

/** A post about an injury seldom says whose player he is, but is mostly about that club alone. */
function clubOf(turns: Turn[]): Party | null {
  const named = lastSaid(turns, (happening) => ('club' in happening ? happening.club : null));
  const sole = turns
    .flatMap(({ reports }) => reports)
    .findLast(({ clubIds }) => clubIds.length === 1);
  return named ?? (sole ? { id: sole.clubIds[0]!, name: sole.clubIds[0]! } : null);
}

export function factsOf(turns: Turn[], at: number): Facts {
  if (isAbout<DealHappening>(turns, 'move', 'contract', 'job')) return dealFacts(turns, at);
  const said = (turns as Turn[])[at]!.reports.map(({ happening }) => happening);
  const first = said[0]!;
  if (first.matter !== 'match') {
    return {
      matter: first.matter,
      person: first.person,
      from: clubOf((turns as Turn[]).slice(0, at + 1)),
    };
  }
  const all = said as MatchHappening[];
  const { clubs, score, shootOut } =
    all.find((each) => each.score && each.shootOut) ?? all.find((each) => each.score) ?? first;
  return { matter: 'match', person: null, from: null, match: { clubs, score, shootOut } };
}

/** Until when a club's page lists the turn as going on. Null for one that it never does. */
export function lapseOf(turn: Turn): Date | null {
  const { step, weight } = turn;
  const { matter } = turn.reports[0].happening;
  const after = (from: number, days: number): Date => new Date(from + days * DAY);
  if (matter === 'move' && (step === 'leaving' || (reachOf(step) >= 0 && step !== 'done'))) {
    const days = weight >= WEIGHT.agreed ? LASTS_DAYS.agreement : LASTS_DAYS.pursuit;
    return after(heardAt(turn), days);
  }
  if (step === 'banned' || step === 'upheld') return after(openedAt(turn), LASTS_DAYS.ban);
  if (step === 'doubtful') return after(heardAt(turn), LASTS_DAYS.doubt);
  if (!isHurt(step)) return null;
  const days = firstSaid(turn as Turn<FitnessHappening>, daysOut);
  if (days !== null) return after(openedAt(turn), days + LATE_RETURN_DAYS);
  return after(heardAt(turn), step === 'surgery' ? LASTS_DAYS.surgery : LASTS_DAYS.injury);
}
