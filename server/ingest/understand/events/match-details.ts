import type { Claim, Facts, Figure } from './event';
import { findPhrases, type Found } from './find-phrases';
import type { ParsedSentence } from './parser/clauses';
import { anyOf } from './parser/tokens';
import { differ } from './settle';

const voidsGoal = anyOf(
  'disallowed|ruled|chalked|offside|saved|saves|save|missed|misses|miss|denied|blocked|post|bar|wide',
);
/** Around one of these, a goal may be the other side's. */
const turnsTables = anyOf(
  'but|before|after|despite|though|although|who|cancelled|cancel|cancels|vain|consolation|sandwiching',
);
const isShortOf = anyOf(
  'hopes|hope|closer|close|towards|verge|brink|foot|step|chance|miss|missed|fail|failed|not|could|can|will|would|deny|denied|off',
);

function isWinners(figure: Figure, { before, after }: Found, claim: Claim): boolean {
  const listed = figure.club?.entry?.id ?? figure.listedClubId;
  if (listed && listed === claim.opponent?.entry?.id) return false;
  if (listed === claim.club?.entry?.id || claim.score?.[1] === 0) return true;
  return !before.some(turnsTables) && !after.slice(0, 3).some(turnsTables) && !!claim.score;
}

/** Adds who scored: for a win the winner's scorers only, and for a draw either side's. */
export function withGoals(told: Claim, sentences: ParsedSentence[]): Claim {
  const claim = { ...told, scorers: [], twoGoals: undefined, hatTrick: undefined };
  const drew = claim.outcome === 'drew';
  const most = drew ? 2 * (claim.score?.[0] ?? 0) : (claim.score?.[0] ?? Infinity);
  const found = sentences
    .flatMap(({ tokens }) => findPhrases('toldGoal', tokens))
    .filter(({ before, after }) => ![...before.slice(-3), ...after.slice(0, 4)].some(voidsGoal));
  const pick = (field: 'scorers' | 'twoGoals' | 'hatTrick' | 'winningGoal'): Figure[] =>
    found.flatMap((one) =>
      [one.facts[field] ?? []]
        .flat()
        .filter((figure) => !figure.jobKo && (drew || isWinners(figure, one, claim))),
    );
  const scorers = [...new Map(pick('scorers').map((figure) => [figure.name, figure])).values()];
  return {
    ...claim,
    scorers: scorers.length <= most ? scorers : [],
    twoGoals: most >= 2 ? pick('twoGoals')[0] : undefined,
    hatTrick: most >= 3 ? pick('hatTrick')[0] : undefined,
    winningGoal: drew ? undefined : pick('winningGoal')[0],
  };
}

/** Adds where the win took the winner, while no third club is named who could be meant. */
export function withAftermath(claim: Claim, sentences: ParsedSentence[]): Claim {
  if (claim.outcome !== 'won' && !claim.onPenalties) return claim;
  const found = sentences
    .flatMap(({ tokens }) => findPhrases('aftermath', tokens))
    .filter(({ before }) => {
      const last = before.findLast(({ type }) => type === 'CLUB');
      const stranger =
        last?.type === 'CLUB' &&
        differ(last.value, claim.club) &&
        differ(last.value, claim.opponent);
      const previous = before.at(-1);
      const losers = previous?.type === 'CLUB' && differ(previous.value, claim.club);
      return !stranger && !losers && !before.slice(-5).some(isShortOf);
    });
  const told: Facts = Object.assign({}, ...found.map(({ facts }) => facts).reverse());
  const { reachedKo, placeKo, extraTime } = told;
  // "Into the quarter-finals" is not the round that was played.
  const roundKo = claim.roundKo === reachedKo ? undefined : claim.roundKo;
  const competition = claim.competition ?? (reachedKo ? told.competition : undefined);
  return { ...claim, reachedKo, placeKo, extraTime, roundKo, competition };
}
