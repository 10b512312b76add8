import type {
  DealHappening,
  DisciplineHappening,
  FitnessHappening,
  MatchHappening,
  Party,
} from '@/server/ingest/understand/happening';

export const PERSON = 'Ade Marsh';

export const club = (id: string): Party => ({ id, name: id });

type Terms = Partial<Omit<DealHappening, 'to' | 'from' | 'fee'>> & {
  to?: string | null;
  from?: string | null;
  /** In millions of pounds. */
  fee?: number;
};

/** A step of a move from Fulham to Arsenal, unless `terms` say otherwise. */
export function deal(step: DealHappening['step'], terms: Terms = {}): DealHappening {
  const { to = 'arsenal', from = 'fulham', fee, ...rest } = terms;
  return {
    ...{ matter: 'move', person: PERSON, step, attempt: null, improved: false },
    ...{ loan: false, hereWeGo: false, announced: step === 'done', hedged: false },
    to: to === null ? null : club(to),
    from: from === null ? null : club(from),
    fee: fee ? { amount: fee * 1_000_000, currency: 'GBP', bound: 'exact' } : null,
    ...rest,
  };
}

export function fitness(
  step: FitnessHappening['step'],
  more: Partial<FitnessHappening> = {},
): FitnessHappening {
  return {
    matter: 'fitness',
    person: PERSON,
    club: club('arsenal'),
    step,
    injury: null,
    length: null,
    ...more,
  };
}

export function discipline(
  step: DisciplineHappening['step'],
  more: Partial<DisciplineHappening> = {},
): DisciplineHappening {
  return { matter: 'discipline', person: PERSON, club: club('arsenal'), step, ...more };
}

export function result(
  first: string,
  second: string,
  score: [number, number] | null,
): MatchHappening {
  return {
    matter: 'match',
    step: 'result',
    clubs: [club(first), club(second)],
    score,
    shootOut: null,
  };
}
