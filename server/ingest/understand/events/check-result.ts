import type { Competition } from '@/server/ingest/glossary/entries';
import type { Claim } from './event';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';
import { FRIENDLY } from './phrases/vocabulary';

const isTieBreak = anyOf('shootout|shoot|pens');
/** The score of the day does not say who went through. */
const isUnfinished = anyOf('aggregate|agg|abandoned|suspended');
/** A score beside one of these is old, still in play, or a guess. */
const isNotTodaysResult = anyOf(
  'YEAR|ht|halftime|live|minutes|mins|prediction|predictions|predicted',
);
const isFinal = anyOf('final|wembley');
const isMatchWord = anyOf(
  'win|victory|defeat|loss|draw|clash|tie|match|game|thriller|opener|derby',
);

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

/** "A Europa League win" names the match's competition, where "Europa League hopes" does not. */
function competitionOf(tokens: Token[]): Competition | undefined {
  const named = tokens.flatMap((token, at) => {
    const next = tokens[at + 1];
    const ofMatch = next && isMatchWord(next);
    return token.type === 'COMPETITION' && ofMatch ? token.value : [];
  });
  return new Set(named).size === 1 ? named[0] : undefined;
}

export const hasLeagueClub = ({ club, opponent }: Claim): boolean =>
  [club, opponent].some((side) => side?.entry?.leagueSeasons.length);

/** A result must have settled the match, and is at home or away only if it can be. */
export function checkResult(main: Claim, sentences: ParsedSentence[]): Claim | null {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const top = sentences.slice(0, 2).flatMap((sentence) => sentence.tokens);
  if (!hasLeagueClub(main)) return null;
  if (isHalfOfTie(top) || top.some(isUnfinished) || tokens.some(({ key }) => key === 'aggregate'))
    return null;
  if (!main.onPenalties && (tokens.some(isTieBreak) || wentToPenalties(tokens))) return null;
  if (sentences[0]?.tokens.some(isNotTodaysResult)) return null;
  if (isFriendly(top))
    return { ...main, venue: undefined, competition: undefined, roundKo: FRIENDLY };
  const oneOff = tokens.some(
    (token) => token.type === 'COMPETITION' && /Shield|Super Cup|World Cup/.test(token.value.name),
  );
  const neutral = oneOff || tokens.some(isFinal) || isFriendly(tokens);
  return {
    ...main,
    venue: neutral ? undefined : main.venue,
    competition: main.competition ?? competitionOf(top),
  };
}
