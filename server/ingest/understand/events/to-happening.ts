import type { DealProgress, FitnessHappening, Happening, Party } from '../happening';
import type { Claim, NewsEvent, Side } from './event';
import { eventFacts } from './event-facts';
import { isNegative } from './kinds';

const partyOf = (side?: Side): Party | null =>
  side ? { id: side.entry?.id ?? null, name: side.name } : null;

const PROGRESS: [RegExp, DealProgress][] = [
  [/^(collapsed|withdrew|missedOut|medicalFailed|refused|blocked)$/, 'off'],
  [/^medical/, 'medical'],
  [/^personalTerms$/, 'personalTerms'],
  [/^(agreed|papersSigned|clauseTriggered)$/, 'agreed'],
  [/^bidAccepted$/, 'bidAccepted'],
  [/^bidRejected$/, 'bidRejected'],
  [/^bid/, 'bid'],
  [/talks|contact|enquiry/i, 'talks'],
  [/linked|monitoring|interest|shortlisted|target|race|courted/i, 'interest'],
];

function progressOf(claim: Claim): DealProgress {
  const { kind, step = '', mood } = claim;
  if (isNegative(claim)) return mood === 'denied' ? 'denied' : 'stance';
  const firm = !mood || mood === 'set' || mood === 'decided';
  if (kind === 'stay') return step === 'done' && firm ? 'staying' : 'stance';
  if (!['move', 'unclearDeal', 'contract', 'appointment'].includes(kind)) {
    if (step !== 'done' || !firm) return 'stance';
    return mood ? 'leaving' : kind === 'sacking' ? 'sacked' : 'left';
  }
  if (mood && step !== 'medical') return mood === 'close' || firm ? 'talks' : 'interest';
  if (step === 'done') return (claim.hedged ?? claim.hereWeGo) ? 'agreed' : 'done';
  return PROGRESS.find(([steps]) => steps.test(step))?.[1] ?? 'stance';
}

const FITNESS: Record<string, FitnessHappening['step']> = {
  out: 'out',
  surgery: 'surgery',
  doubtful: 'doubtful',
  training: 'returning',
  back: 'returning',
  fit: 'fit',
  spared: 'fit',
};
const SANCTIONS = {
  ban: 'banned',
  charge: 'charged',
  fine: 'fined',
  deduction: 'deducted',
  redCard: 'sentOff',
} as const;
const DAYS: Record<string, number> = { 일: 1, 주: 7, 개월: 30, 년: 365 };

export function happeningOf(event: NewsEvent): Happening | null {
  const { main } = event;
  const { kind, fee, shootOut } = main;
  const [person, club, opponent] = [
    main.person?.name ?? null,
    partyOf(main.club),
    partyOf(main.opponent),
  ];
  if (kind === 'result' || kind === 'cupDraw') {
    const penalties = shootOut?.toSorted((a, b) => b - a) as [number, number] | undefined;
    return (
      club &&
      opponent && {
        matter: 'match',
        step: kind,
        clubs: [club, opponent],
        score: main.score ?? null,
        shootOut: main.onPenalties ? { winner: 0, score: penalties ?? null } : null,
      }
    );
  }
  if (kind in SANCTIONS) {
    const step = main.mood ? 'atRisk' : SANCTIONS[kind as keyof typeof SANCTIONS];
    return { matter: 'discipline', person, club, step };
  }
  if (!person || ['notice', 'award', 'death', 'leftOut'].includes(kind)) return null;
  if (kind === 'injury') {
    const days = (main.count ?? main.range?.[0] ?? 0) * (DAYS[main.unitKo ?? ''] ?? 0);
    const length = main.seasonOver ? 'season' : days || null;
    const step = FITNESS[main.step ?? ''] ?? 'injured';
    return { matter: 'fitness', person, club, step, injury: null, length };
  }
  const { category, announced } = eventFacts(event);
  return {
    matter: kind === 'contract' ? 'contract' : category === 'team' ? 'job' : 'move',
    person,
    step: progressOf(main),
    to: partyOf(kind === 'contract' ? main.club : main.to),
    from: partyOf(main.from),
    fee: fee ? { amount: fee.amount.value, currency: fee.amount.currency, bound: fee.bound } : null,
    attempt: ['첫', '두 번째', '세 번째'].indexOf(main.qualifierKo ?? '') + 1 || null,
    improved: ['상향', '추가'].includes(main.qualifierKo ?? ''),
    loan: main.basis === 'loan',
    hereWeGo: !!main.hereWeGo,
    announced,
    hedged: !!main.hedged,
  };
}
