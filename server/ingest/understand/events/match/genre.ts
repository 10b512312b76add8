import { findPhrases, type Found } from '../parser/find-phrases';
import type { ParsedPost } from '../parse-post';
import { cuesIn, type ParsedSentence } from '../parser/passages';
import { anyOf, type Token } from '../parser/tokens';
import { FEATURE_WORDS, SPEECH_WORDS } from '../phrases/surroundings';

/** A `report` is one by its outlet's own filing. Any other post has to show it by its words. */
export type Genre = 'report' | 'plain' | 'account' | 'interview';

const REPORT_ADDRESS = /\/report\/|[-/]match-report/;

const REPORT_LABEL = /^(Match r|R)eport (as|and)\b|as it happened$/;

const isCommentary = anyOf(
  `writes|asks|ask|declares|feels|thinks|told|tells|speaks|discusses|reflects|questions|fumes|
  apologises|accuses|calls|ratings|rated|verdict|column|pundit|pundits|learned|talking|review|must|
  classic|classics|memories|throwback|remember|relive|rewind|greatest|otd|anniversary|should|prediction|predictions|predicted|odds|lessons|takeaways|highlights|watch|reacts|react|overshadow|overshadows|overshadowed`,
);
const isOfJob = anyOf('sack|sacks|sacked|sacking|resigns|quits|dismiss');
const isOtherSide = anyOf('women|wsl|u|youth|academy|legends');
const isOtherContest = anyOf('MONEY|sign|signing|signature|race|deal|transfer|appeal|case|bid');
const isMatchWord = anyOf(
  `PAIR|win|wins|victory|beat|beats|beaten|lose|loses|defeat|defeats|draw|draws|held|hold|holds|sink|sinks|
  stun|stuns|down|downs|rescue|rescues|salvage|salvages|winner|double|brace|trick|comeback|knock|knocks|
  fire|fires|inspire|inspires|seal|seals|earn|earns|cruise|ease|edge|edges|thrash|rout|routs|hammer|
  crush|past|see|sees|deny|denies|stroll|thump|shock|snatch|snatches|score|scores|strikes|reach`,
);
/** What follows one of these is the setting of other news. */
const opensSetting = anyOf('after|following|despite|amid|since|during|in|before|ahead');
const unsettles = anyOf(
  `after|following|despite|since|during|having|from|if|when|will|would|can|need|needs|
  looked|seemed|hope|hopes|aim|seek|ago|YEAR|who|avenge|repeat`,
);
const unsettled = (tokens: Token[]): boolean => tokens.some(unsettles) || cuesIn(tokens).size > 0;
const isRecollection = anyOf('after|following|from|since|despite');
const isOutcome = anyOf('PAIR|win|victory|draw|defeat|loss|beat');
const isAnotherResult = anyOf('avenge|avenged|repeat|ago|previous|reverse');
const takesWinAway = anyOf('deny|denied|denies|looked|seemed|heading|course|cost|costs|robbed');
const isPeriod = anyOf(
  'week|weekend|month|season|year|time|term|monday|tuesday|wednesday|thursday|friday|saturday|sunday',
);
const NEAR = 4;

/** "Last week", but not "the last ten minutes". */
export const datesBack = (tokens: Token[]): boolean =>
  tokens.some((token, at) => isPeriod(token) && tokens[at - 1]?.key === 'last');

function speaks({ tokens, sentence }: ParsedSentence): boolean {
  return (
    tokens[0]?.key === "'" ||
    /^(when|on this day)\b/i.test(sentence.text) ||
    tokens.some(
      (token) =>
        token.key === '"' ||
        token.quoted ||
        isCommentary(token) ||
        SPEECH_WORDS.has(token.key) ||
        FEATURE_WORDS.has(token.key),
    )
  );
}

/** "…| A Columnist", or "… - A Manager". */
const isSigned = (tokens: Token[]): boolean =>
  tokens.at(-3)?.key === '-' && ['PERSON', 'OUTLET'].includes(tokens.at(-2)?.key ?? '');

function tellsOfMatch(tokens: Token[]): boolean {
  const setting = tokens.findIndex(opensSetting);
  if (setting < 0) return tokens.some(isMatchWord);
  const [told, rest] = [tokens.slice(0, setting), tokens.slice(setting)];
  // "X earns more time after draw" has the result as its setting.
  const isPast = rest.slice(0, 1).some(isRecollection) && rest.slice(1, 3).some(isOutcome);
  return told.some(isPast ? isOutcome : isMatchWord);
}

/** What kind of post about a match this may be, or null where a result cannot be its main point. */
export function genreOf({ headline, lead }: ParsedPost, url: string): Genre | null {
  const top = [headline, lead].flatMap((sentence) => sentence ?? []);
  if (top.some(({ tokens }) => tokens.some(isOtherSide))) return null;
  if (headline?.tokens.some(isOfJob)) return null;
  const labelled = headline && top.some(({ sentence }) => REPORT_LABEL.test(sentence.text));
  if (REPORT_ADDRESS.test(url) || labelled) return 'report';
  if (headline && /post.match/i.test(headline.sentence.text)) return 'interview';
  if (top.some(speaks) || top.some(({ tokens }) => tokens.some(({ type }) => type === 'YEAR')))
    return null;
  if (!headline) return 'account';
  return tellsOfMatch(headline.tokens) && !isSigned(headline.tokens) ? 'plain' : null;
}

/** Whether the words around a result leave it as the news, and not a memory, a hope or a setting. */
export function isToldAsNews(
  { facts, start, before, after }: Found,
  sentence: ParsedSentence | undefined,
  genre: Genre,
): boolean {
  const near = [...before.slice(-NEAR - 1), ...after.slice(0, 3)];
  if (near.some(isAnotherResult) || datesBack(near)) return false;
  if (facts.outcome !== 'drew' && before.slice(-NEAR).some(takesWinAway)) return false;
  const opener = before.at(-1)?.type === 'PERSON' ? [] : before.slice(-2);
  if (opener.some(isRecollection)) return false;
  if (genre === 'report' && facts.score) return true;
  if (genre === 'report') return !unsettled(before.slice(-NEAR));
  const [first] = sentence?.passages ?? [];
  const opens = first?.facts?.kind === 'result' && start < first.start + first.tokens.length;
  if (!facts.score)
    return opens && ![...after, ...before].some(isOtherContest) && after[0]?.key !== ':';
  // Only a headline can vouch that a sentence which opens otherwise is about the match.
  if (opens || genre === 'account' || sentence?.sentence.role === 'headline') return opens;
  return !unsettled(before) && !datesBack(before) && !before.slice(-2).some(opensSetting);
}

const isFullTime = anyOf('ft|full|report|result');

/** A score line also heads a column about one player, and an account posts one at every goal. */
export function vouchesForLine(line: Found, top: ParsedSentence[], genre: Genre): boolean {
  if (genre === 'account') return line.before.some(isFullTime);
  if (genre !== 'plain' || top.length === 1 || line.after.length <= 1) return true;
  return top.some(
    ({ tokens }) =>
      findPhrases('toldGoal', tokens).length > 0 ||
      findPhrases('toldResult', tokens).some(({ before }) => !before.some(opensSetting)),
  );
}
