import type { Match } from '../event';
import { cuesIn, type ParsedSentence } from '../parser/passages';
import { anyOf, type Token } from '../parser/tokens';

const isTieBreak = anyOf('shootout|shoot|pens');
/** The score of the day does not say who went through. */
const isUnfinished = anyOf('aggregate|agg|abandoned|suspended');
/** A score beside one of these is old, still in play, or a guess. */
const isNotTodaysResult = anyOf(
  'YEAR|ht|halftime|live|minutes|mins|prediction|predictions|predicted',
);
const LONGEST_DENIAL = 3;
const isFinal = anyOf('final|wembley');

/** "On penalties", but not "three penalties". */
const wentToPenalties = (tokens: Token[]): boolean =>
  tokens.some(({ key }, at) => key === 'penalties' && tokens[at - 1]?.type !== 'NUMBER');

/** A second leg, or a win "on the night", may still have lost the tie. */
const isHalfOfTie = (tokens: Token[]): boolean =>
  tokens.some(({ key }, at) => {
    const pair = `${key} ${tokens[at + 1]?.key}`;
    return pair === 'second leg' || (pair === 'on night' && tokens[at + 2]?.key !== 'of');
  });

const isFriendly = (tokens: Token[]): boolean =>
  tokens.some(
    ({ key }, at) => key === 'friendly' || (key === 'pre' && tokens[at + 1]?.key === 'season'),
  );

export const hasLeagueClub = ({ club, opponent }: Match): boolean =>
  [club, opponent].some((side) => side?.entry?.leagueSeasons.length);

/** A result must have settled the match, and is at home or away only if it can be. */
export function checkResult(main: Match, sentences: ParsedSentence[]): Match | null {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const top = sentences.slice(0, 2).flatMap((sentence) => sentence.tokens);
  // A report is full of "not" and "failed". Only a bare "not true" is about the result.
  const isDenied = sentences.some(({ passages }) =>
    passages.some(
      ({ tokens: words }) => words.length <= LONGEST_DENIAL && cuesIn(words).has('negation'),
    ),
  );
  if (!hasLeagueClub(main) || isDenied) return null;
  if (isHalfOfTie(top) || top.some(isUnfinished) || tokens.some(({ key }) => key === 'aggregate'))
    return null;
  if (!main.onPenalties && (tokens.some(isTieBreak) || wentToPenalties(tokens))) return null;
  if (sentences[0]?.tokens.some(isNotTodaysResult)) return null;
  if (isFriendly(top))
    return { ...main, venue: undefined, competition: undefined, round: 'friendly' };
  const oneOff = tokens.some(
    (token) => token.type === 'COMPETITION' && /Shield|Super Cup|World Cup/.test(token.value.name),
  );
  const neutral = oneOff || tokens.some(isFinal) || isFriendly(tokens);
  return neutral ? { ...main, venue: undefined } : main;
}
