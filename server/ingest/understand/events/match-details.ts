import type { Claim, Facts, Figure } from './event';
import { findPhrases, type Found } from './find-phrases';
import { datesBack } from './match-genre';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';
import { differ } from './settle';

const voidsGoal = anyOf(
  'disallowed|ruled|chalked|offside|saved|saves|save|missed|misses|miss|denied|blocked|post|bar|crossbar|wide|parried|rebound|cleared',
);
/** Straight after a goal's words, these make them something else: "X's free kick was headed in". */
const changesGoal = anyOf('own|drought|tally|record|run|heroics|headed|turned|nodded|led');
/** Around one of these, a goal may be the other side's. */
const turnsTables = anyOf(
  'but|before|after|despite|though|although|who|cancelled|cancel|cancels|vain|consolation|sandwiching|whom|not|lose|loses|beaten|reply|replied|pulled|until',
);
const givesCause = anyOf(':|to|of');
const isShortOf = anyOf(
  'hopes|hope|closer|close|towards|verge|brink|foot|step|chance|miss|missed|fail|failed|not|could|can|will|would|deny|denied|off|who',
);

/** "Into the final minute" is no round, and "top of the scoring charts" no table. */
const isOtherScale = anyOf(
  'minute|minutes|seconds|third|stages|day|whistle|NUMBER|scoring|scorers|goalscoring|all|assist|assists',
);

const isGoal = ({ before, after }: Found): boolean =>
  ![...before.slice(-3), ...after.slice(0, 4)].some(voidsGoal) &&
  !after.slice(0, 2).some(changesGoal) &&
  !datesBack(after.slice(0, 4));

const isThirdClub = (token: Token, { club, opponent }: Claim): boolean =>
  token.type === 'CLUB' && differ(token.value, club) && differ(token.value, opponent);

/** Whether the sentence runs straight from the goal to the score, or from the score to the goal. */
function leadsToWin({ before, after }: Found): boolean {
  if (before.some(turnsTables)) return false;
  const score = after.findIndex(({ type }) => type === 'PAIR');
  if (score >= 0) return !after.slice(0, score).some(turnsTables);
  const followsScore =
    before.some(({ type }) => type === 'PAIR') && before.slice(-1).some(givesCause);
  return followsScore && !after.some(turnsTables);
}

/** Whether the goal is the winner's, or in a draw either side's. The squad list is only a witness. */
function counts(figure: Figure, found: Found, claim: Claim): boolean {
  const { before, after, facts } = found;
  const drew = claim.outcome === 'drew';
  const listed = figure.club?.entry?.id ?? figure.listedClubId;
  if (listed && listed === claim.opponent?.entry?.id) return drew;
  if (listed && listed === claim.club?.entry?.id) return true;
  if ([...before, ...after].some((token) => isThirdClub(token, claim))) return false;
  if (drew || claim.score?.[1] === 0) return true;
  return facts.winningGoal !== undefined || leadsToWin(found);
}

/** Adds who scored. A shoot-out's kicks read like goals, so none is taken from one. */
export function withGoals(claim: Claim, sentences: ParsedSentence[]): Claim {
  const drew = claim.outcome === 'drew';
  const goals = drew ? 2 * (claim.score?.[0] ?? Infinity) : (claim.score?.[0] ?? Infinity);
  const most = claim.onPenalties ? 0 : goals;
  const found = sentences.flatMap(({ tokens }) => findPhrases('toldGoal', tokens)).filter(isGoal);
  const pick = (field: 'scorers' | 'twoGoals' | 'hatTrick' | 'winningGoal'): Figure[] =>
    found.flatMap((one) =>
      [one.facts[field] ?? []]
        .flat()
        .filter((figure) => !figure.jobKo && counts(figure, one, claim)),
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
    .filter(({ before, after }) => {
      const last = before.findLast(({ type }) => type === 'CLUB');
      const stranger = last && isThirdClub(last, claim);
      const previous = before.at(-1);
      const losers = previous?.type === 'CLUB' && differ(previous.value, claim.club);
      if (after.slice(0, 1).some(isOtherScale) || previous?.type === 'PERSON') return false;
      return !stranger && !losers && !before.slice(-5).some(isShortOf);
    });
  const told: Facts = Object.assign({}, ...found.map(({ facts }) => facts).reverse());
  const { placeKo, lastOf } = told;
  const reachedKo = lastOf ? `${lastOf}강` : told.reachedKo;
  const extraTime = claim.extraTime ?? told.extraTime;
  // "Into the quarter-finals" is not the round that was played.
  const roundKo = claim.roundKo === reachedKo ? undefined : claim.roundKo;
  const competition = claim.competition ?? (reachedKo ? told.competition : undefined);
  return { ...claim, reachedKo, placeKo, extraTime, roundKo, competition };
}
