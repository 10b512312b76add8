import type { Category, TransferStage } from '@/contract/kinds';
import type { Club } from '@/server/ingest/glossary/entries';
import type {
  DealHappening,
  DealProgress,
  DisciplineHappening,
  FitnessHappening,
  Happening,
  Party,
} from '../happening';
import {
  differ,
  isDeal,
  isMatch,
  type Absence,
  type Claim,
  type Deal,
  type Figure,
  type Match,
  type NewsEvent,
  type Side,
} from './event';
import { isDeparture, isNegative, phaseOf, rankOf, type Phase } from './kinds';
import { setOf } from './phrases/vocabulary';

/** Everything that tags, clusters and threads take from an event. */
export interface Tags {
  category: Category;
  stage: TransferStage;
  people: Figure[];
  /** The main one first. */
  clubs: Club[];
  announced: boolean;
  hereWeGo: boolean;
  happening: Happening | null;
}

const isFirm = ({ mood }: Claim): boolean => !mood || mood === 'set' || mood === 'decided';

/** A club has announced it, which alone makes it 오피셜. */
export const isAnnounced = (claim: Claim): boolean =>
  isDeal(claim) &&
  !!claim.official &&
  claim.step === 'done' &&
  isFirm(claim) &&
  !claim.hedged &&
  claim.kind !== 'unclearDeal';

/** How far one clause says that a deal has come, as a fact. */
export function phaseReached(deal: Deal): Phase {
  const { step, mood, hedged, hereWeGo, speaker } = deal;
  const phase = phaseOf(step);
  if (isNegative(deal) || phase === 'stance') return 'stance';
  const isBooked = step === 'medical' && (mood === 'set' || mood === 'preparing');
  if (mood && !isBooked && !isAnnounced(deal)) {
    if (phase === 'off') return 'stance';
    const isNear = (mood === 'close' || mood === 'set') && rankOf(phase) >= rankOf('agreed');
    if (hereWeGo ?? isNear) return hereWeGo ? 'agreed' : 'talks';
    return deal.lead === 'seller' ? 'stance' : 'interest';
  }
  // A signing that is only reported has been agreed, and not yet announced.
  return step === 'done' && (hereWeGo ?? hedged ?? speaker) ? 'agreed' : phase;
}

/** Whether he has gone already. A headline's "leaves" is also said weeks before a player does. */
export const hasLeft = ({ mood, perfect, timing, job, kind, undated }: Deal): boolean =>
  !mood && (!!perfect || timing === 'immediate' || (!!job && !undated) || kind !== 'exit');

function progressOf({ main, further }: NewsEvent<Deal>): DealProgress {
  if (main.mood === 'denied') return 'denied';
  if (main.kind === 'stay' || isDeparture(main.kind)) {
    if (main.step !== 'done' || !isFirm(main)) return 'stance';
    if (main.kind === 'stay') return 'staying';
    return hasLeft(main) ? (main.kind === 'sacking' ? 'sacked' : 'left') : 'leaving';
  }
  const steps = [main, ...further.filter(({ lead, to }) => !lead && !differ(to, main.to))].map(
    phaseReached,
  );
  return steps.reduce((furthest, phase) => (rankOf(phase) > rankOf(furthest) ? phase : furthest));
}

const partyOf = (side?: Side): Party | null =>
  side ? { id: side.entry?.id ?? null, name: side.name } : null;

function dealHappening(event: NewsEvent<Deal>): DealHappening {
  const { kind, person, job, fee, qualifier, club, to, from } = event.main;
  const isOwn = kind === 'contract' || kind === 'stay';
  const isJob = kind === 'appointment' || !!(job ?? person.job);
  return {
    matter: kind === 'contract' ? kind : isJob ? 'job' : 'move',
    person: person.name ?? '',
    step: progressOf(event),
    to: partyOf(kind === 'contract' ? club : to),
    from: partyOf(from ?? (isOwn && kind === 'stay' ? club : undefined)),
    fee: fee ? { amount: fee.amount.value, currency: fee.amount.currency, bound: fee.bound } : null,
    attempt: ['first', 'second', 'third'].indexOf(qualifier ?? '') + 1 || null,
    improved: qualifier === 'improved' || qualifier === 'new',
    loan: event.main.basis === 'loan',
    hereWeGo: !!event.main.hereWeGo,
    announced: isAnnounced(event.main),
    hedged: !!event.main.hedged,
  };
}

function matchHappening({ kind, club, opponent, score, onPenalties, shootOut }: Match): Happening {
  const kicks = shootOut
    ? ([Math.max(...shootOut), Math.min(...shootOut)] as [number, number])
    : null;
  const clubs = [partyOf(club), partyOf(opponent)] as [Party, Party];
  return {
    matter: 'match',
    step: kind,
    clubs,
    score: score ?? null,
    shootOut: onPenalties ? { winner: 0, score: kicks } : null,
  };
}

const DISCIPLINE = setOf('banned|sentOff|charged|fined|deducted');
const FITNESS: Partial<Record<Absence['step'], FitnessHappening['step']>> = {
  ...{ out: 'out', surgery: 'surgery', fit: 'fit', training: 'returning', back: 'returning' },
  ...{ doubtful: 'doubtful', scare: 'doubtful', missedTraining: 'doubtful' },
};
const DAYS = { day: 1, week: 7, month: 30, year: 365, season: 365, match: 7 };
const SPELL_DAYS = { weeks: 14, months: 60, long: 60, some: null, season: 'season' } as const;

function fitnessHappening(main: Absence): FitnessHappening {
  const { unit, count = main.range?.[0], spell } = main;
  const step = FITNESS[main.step] ?? 'injured';
  return {
    matter: 'fitness',
    person: main.person.name ?? '',
    club: partyOf(main.club),
    step: step === 'fit' && !isFirm(main) ? 'doubtful' : step,
    injury: main.part ?? null,
    length: unit && count ? count * DAYS[unit] : spell ? SPELL_DAYS[spell] : null,
  };
}

function happeningOf(event: NewsEvent): Happening | null {
  const { main } = event;
  if (isMatch(main)) return matchHappening(main);
  // A player who is recalled has neither left his club nor joined one.
  if (main.kind === 'recall') return null;
  if (isDeal(main)) return dealHappening(event as NewsEvent<Deal>);
  const step = (main.step === 'suspended' ? 'banned' : main.step) as DisciplineHappening['step'];
  const person = main.person?.name ?? null;
  if (DISCIPLINE.has(step))
    return {
      matter: 'discipline',
      person,
      club: partyOf(main.club),
      step: isFirm(main) ? step : 'atRisk',
    };
  return main.kind === 'absence' &&
    main.step !== 'leftOut' &&
    (main.step !== 'withdrawn' || main.harm)
    ? fitnessHappening(main)
    : null;
}

const STAGES: Partial<Record<string, TransferStage>> = {
  ...{ bid: 'offer', bidRejected: 'offer', bidAccepted: 'offer', agreed: 'offer' },
  ...{ personalTerms: 'personal_terms', medical: 'medical', done: 'official' },
};

function categoryOf(main: Claim): Category {
  if (
    !main.person ||
    main.person.job ||
    (isDeal(main) && (main.job ?? main.kind === 'appointment'))
  )
    return 'team';
  return isDeal(main) && main.kind !== 'contract' && main.kind !== 'retirement'
    ? 'transfer'
    : 'player';
}

const entriesOf = (sides: (Side | undefined)[]): Club[] => [
  ...new Set(sides.flatMap((side) => side?.entry ?? [])),
];

export function tagsOf(event: NewsEvent): Tags {
  const { main } = event;
  const happening = happeningOf(event);
  const deal = isDeal(main) ? main : undefined;
  const match = isMatch(main) ? main : undefined;
  const others = event.further.flatMap((claim) =>
    isDeal(claim) && claim.lead && !isNegative(claim) ? [claim.to] : [],
  );
  const sides = [
    ...[
      main.club,
      deal?.to,
      deal?.from,
      deal?.partner,
      match?.opponent,
      ...(main.otherClubs ?? []),
    ],
    ...[main.person?.club, main.home, ...others],
  ];
  const rivals = event.adjuncts.flatMap((adjunct) => adjunct.rivals ?? []);
  const own = entriesOf(sides);
  const star =
    match &&
    (match.hatTrick ??
      match.twoGoals ??
      match.winningGoal ??
      match.scorers?.[0] ??
      match.interviewee);
  return {
    category: categoryOf(main),
    // A gossip column's rumour is no step of a story.
    stage: (deal?.kind === 'move' && !main.gossip && STAGES[happening?.step ?? '']) || 'none',
    people: [main.person ?? star ?? [], main.otherPeople ?? []].flat(),
    // A rival is the story's club only where no other is the league's.
    clubs: own.some(({ leagueSeasons }) => leagueSeasons.length > 0)
      ? own
      : entriesOf([...sides, ...rivals]),
    announced: isAnnounced(main),
    hereWeGo: !!deal?.hereWeGo,
    happening,
  };
}
