import type { Amount } from './reading';

/** A club as a post names it. `id` is null for one that the glossary lacks. */
export interface Party {
  id: string | null;
  name: string;
}

/**
 * The furthest step that a report states as fact: "close to signing" is `talks`, and a signing that
 * is only reported is `agreed`. A `stance` is an asking price, a wish, a doubt or a "no bid yet".
 */
export type DealProgress =
  | 'stance'
  | 'interest'
  | 'talks'
  | 'bid'
  | 'bidRejected'
  | 'bidAccepted'
  | 'agreed'
  | 'personalTerms'
  | 'medical'
  | 'done'
  | 'off'
  | 'denied'
  | 'staying'
  | 'leaving'
  | 'left'
  | 'sacked';

export interface DealHappening {
  /** A player's move or departure, anyone's renewal, or a manager's or official's post. */
  matter: 'move' | 'contract' | 'job';
  /** An English full name, as in `Understanding.people`. */
  person: string;
  step: DealProgress;
  /** The club that he would join, or renews with. */
  to: Party | null;
  from: Party | null;
  fee: {
    amount: number;
    currency: Amount['currency'];
    bound: 'exact' | 'upTo' | 'about' | 'over' | 'initial';
  } | null;
  /** For a bid or its answer: which bid it is, where the post counts them, and whether it is a new one. */
  attempt: number | null;
  improved: boolean;
  loan: boolean;
  hereWeGo: boolean;
  announced: boolean;
  /** Passed on as a report or a rumour. */
  hedged: boolean;
}

export interface FitnessHappening {
  matter: 'fitness';
  person: string;
  club: Party | null;
  step: 'doubtful' | 'injured' | 'out' | 'surgery' | 'returning' | 'fit';
  /** The part of the body, in English. */
  injury: string | null;
  /** The time out in days, by the lower figure of a range. */
  length: number | 'season' | null;
}

export interface DisciplineHappening {
  matter: 'discipline';
  /** Null where the club itself is accused. */
  person: string | null;
  club: Party | null;
  step:
    | 'atRisk'
    | 'sentOff'
    | 'charged'
    | 'banned'
    | 'fined'
    | 'deducted'
    | 'appealed'
    | 'upheld'
    | 'cleared';
}

export interface MatchHappening {
  matter: 'match';
  step: 'result' | 'cupDraw';
  /** The figures of `score` and `shootOut` are in this order. */
  clubs: [Party, Party];
  score: [number, number] | null;
  /** `winner` is a place in `clubs`. */
  shootOut: { winner: 0 | 1; score: [number, number] | null } | null;
}

/** What threads need of an event, as plain JSON. */
export type Happening = DealHappening | FitnessHappening | DisciplineHappening | MatchHappening;
