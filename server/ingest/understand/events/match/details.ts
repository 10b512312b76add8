import { differ, type Figure, type Match } from '../event';
import type { Facts } from '../parser/facts';
import { findPhrases, type Found } from '../parser/find-phrases';
import { datesBack } from './genre';
import type { ParsedSentence } from '../parser/passages';
import { anyOf, type Token } from '../parser/tokens';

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

const isThirdClub = (token: Token, { club, opponent }: Match): boolean =>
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
function counts(figure: Figure, found: Found, claim: Match): boolean {
  const { before, after, facts } = found;
  const drew = claim.outcome === 'drew';
  const listed = figure.club?.entry?.id ?? figure.entry?.clubId;
  if (listed && listed === claim.opponent?.entry?.id) return drew;
  if (listed && listed === claim.club?.entry?.id) return true;
  if ([...before, ...after].some((token) => isThirdClub(token, claim))) return false;
  if (drew || claim.score?.[1] === 0) return true;
  return facts.winningGoal !== undefined || leadsToWin(found);
}

/** Adds who scored. A shoot-out's kicks read like goals, so none is taken from one. */
export function withGoals(claim: Match, sentences: ParsedSentence[]): Match {
  const drew = claim.outcome === 'drew';
  const goals = drew ? 2 * (claim.score?.[0] ?? Infinity) : (claim.score?.[0] ?? Infinity);
  const most = claim.onPenalties ? 0 : goals;
  const found = sentences.flatMap(({ tokens }) => findPhrases('toldGoal', tokens)).filter(isGoal);
  const pick = (field: 'scorers' | 'twoGoals' | 'hatTrick' | 'winningGoal'): Figure[] =>
    found.flatMap((one) =>
      [one.facts[field] ?? []].flat().filter((figure) => !figure.job && counts(figure, one, claim)),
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
export function withAftermath(claim: Match, sentences: ParsedSentence[]): Match {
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
  const { nth, round: reached } = told;
  // "Into the quarter-finals" is not the round that was played.
  const round = claim.round === reached ? undefined : claim.round;
  const competition = claim.competition ?? (reached ? told.competition : undefined);
  return {
    ...claim,
    reached,
    nth,
    extraTime: claim.extraTime ?? told.extraTime,
    round,
    competition,
  };
}

const looksElsewhere = anyOf(
  'reach|reaches|into|to|for|ahead|before|after|from|since|up|book|books|of|towards|last|pain',
);

/** Adds the competition and the round, where the top of the post names one as the match's own. */
export function withStage(claim: Match, sentences: ParsedSentence[]): Match {
  const ties = sentences
    .flatMap(({ tokens }) => findPhrases('occasionOfMatch', tokens))
    .filter(({ before, facts }) => facts.outcome ?? !before.slice(-3).some(looksElsewhere));
  const { competition, round, outcome } = ties[0]?.facts ?? {};
  const agreed = [...ties.map(({ facts }) => facts), claim].every(
    (told) => !told.competition || told.competition === competition,
  );
  // Winning a cup is winning its final. A league has none.
  const isFinal = (outcome && claim.outcome !== 'drew') || (outcome && claim.onPenalties);
  if (
    !competition ||
    !agreed ||
    (outcome && (!isFinal || /Premier|Championship/.test(competition.name)))
  )
    return claim;
  const played = claim.round ?? (outcome ? 'final' : claim.reached ? undefined : round);
  return {
    ...claim,
    competition,
    round: played,
    venue: played === 'final' ? undefined : claim.venue,
  };
}
