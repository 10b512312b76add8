import type { Claim } from './event';

const OPPOSITE = { won: 'lost', lost: 'won', drew: 'drew' } as const;

/** The same match, told for the other side. */
export function turned(claim: Claim): Claim {
  const { club, opponent, score, venue, outcome } = claim;
  return {
    ...claim,
    club: opponent,
    opponent: club,
    score: score && [score[1], score[0]],
    venue: venue && (venue === 'home' ? 'away' : 'home'),
    outcome: outcome && OPPOSITE[outcome],
  };
}
