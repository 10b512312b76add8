import { TRANSFER_STAGES, type Category, type TransferStage } from '@/contract/kinds';
import type { Club } from '@/server/ingest/glossary/entries';
import type { Claim, NewsEvent } from './event';
import { differ } from './settle';

/** What tags and clusters need from an event. */
export interface EventFacts {
  category: Category;
  transferStage: TransferStage;
  /** A club or the league has announced it, which alone makes it 오피셜. */
  announced: boolean;
  /** English full names. */
  people: string[];
  /** The main one first. */
  clubs: Club[];
}

function categoryOf({ kind, person, jobKo }: Claim): Category {
  if (!person || (jobKo ?? person.jobKo) || kind === 'appointment' || kind === 'sacking')
    return 'team';
  const transfers = [
    'move',
    'unclearDeal',
    'exit',
    'stay',
    'release',
    'termination',
    'recall',
    'loanEnd',
  ];
  return transfers.includes(kind) ? 'transfer' : 'player';
}

const STAGE_OF_STEP: Partial<Record<NonNullable<Claim['step']>, TransferStage>> = {
  bid: 'offer',
  bidReceived: 'offer',
  bidRejected: 'offer',
  bidAccepted: 'offer',
  clauseTriggered: 'offer',
  agreed: 'offer',
  papersSigned: 'offer',
  personalTerms: 'personal_terms',
  medical: 'medical',
  medicalUnderWay: 'medical',
  medicalTaken: 'medical',
  medicalPassed: 'medical',
  done: 'official',
};

function stageOf({ kind, step, mood, hereWeGo, hedged }: Claim): TransferStage {
  if (kind !== 'move' || !step) return 'none';
  const booked = step === 'medical' && (mood === 'set' || mood === 'preparing');
  if (mood && !booked) return hereWeGo ? 'offer' : 'none';
  // A signing that is only reported has been agreed, and not yet announced.
  return step === 'done' && (hereWeGo ?? hedged) ? 'offer' : (STAGE_OF_STEP[step] ?? 'none');
}

export const isAnnounced = ({ official, step, mood, kind, hedged }: Claim): boolean =>
  !!official && step === 'done' && !mood && !hedged && kind !== 'unclearDeal';

export function eventFacts({ main, further }: NewsEvent): EventFacts {
  const category = categoryOf(main);
  const steps = [main, ...further.filter(({ to }) => !differ(to, main.to))];
  const furthest = Math.max(...steps.map((claim) => TRANSFER_STAGES.indexOf(stageOf(claim))));
  // A gossip column's lead item is one rumour among several, and no step of a story.
  const halted = main.gossip ?? (main.step === 'collapsed' || main.step === 'withdrew');
  const opponent = main.person ? undefined : main.opponent;
  const sides = [main.club, main.to, main.from, main.partner, opponent, ...(main.otherClubs ?? [])];
  return {
    category,
    announced: isAnnounced(main),
    transferStage: (category === 'transfer' && !halted && TRANSFER_STAGES[furthest]) || 'none',
    people: [main.person, ...(main.otherPeople ?? [])].flatMap((person) => person?.name ?? []),
    clubs: [...new Set(sides.flatMap((side) => side?.entry ?? []))],
  };
}
