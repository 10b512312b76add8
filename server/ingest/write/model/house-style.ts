import { decodeHTMLStrict } from 'entities';
import { findAmounts } from '@/server/ingest/understand/mentions/amounts';
import { amountInKorean } from '../korean';
import { withPlainEndings } from '../korean/endings';
import { applyHouseSpelling, applyHouseTerms } from '../korean/house-spelling';
import { findKoreanNumbers } from '../korean/numbers';
import { replaceWords } from '../korean/particles';
import { outsideQuotations } from '../korean/quotations';
import type { Source } from './source';

const LOCAL_DAY = /\b(?:to(?:night|day|morrow)|yesterday|last night|[A-Z][a-z]{2,5}day)\b/i;
const DAY =
  /(?:(?:지난|이번|다음|오는)(?: ?주)? )?(?:(?:\d+년 )?(?:\d+월 )?\d+일 )?(?:[월화수목금토일]요일|오늘(?![날의])|내일|어제|어젯밤)/;
const NAMES_ITS_ZONE = /현지|표준시|서머타임|[국부] 시[간각]|GMT|BST|UTC|CET/;
const QUOTATION_MARKS = /["“”‘]|(?<!\p{L})'/u;
/** As in 벨라스케스(Velasquez) or 한(漢), but not an acronym or an aside of the original's own. */
const GLOSS = /(?<=[가-힣]) ?\((?=[^()]*[a-z\p{Script=Han}])([^()\d가-힣]+)\)/gu;

/** A model may write HTML entities, give each half of a sentence a line, and space its stops oddly. */
const tidied = (reply: string): string =>
  decodeHTMLStrict(reply)
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/(?<=[.!?]["”’']?) ?\n\s*(?=.*(?:[다까요][.!?]["”’']?|["”]\.?)$)/gm, ' ')
    .replace(/(?<=[.!?]) \.$/, '');

const withoutGlosses = (korean: string, original: string): string =>
  korean.replace(GLOSS, (gloss, words: string) => (original.includes(`(${words})`) ? gloss : ''));

function withHouseAmounts(korean: string): string {
  // A particle touches its amount, as in £60m을, and would hide the m.
  const echoed = findAmounts(korean.replace(/[가-힣]/g, '_')).flatMap((mention) =>
    mention.kind === 'amount' && !/^ ?[천백만억조\d]/.test(korean.slice(mention.end))
      ? [{ ...mention, word: amountInKorean(mention.amount) }]
      : [],
  );
  const text = replaceWords(korean, echoed);
  const sums = findKoreanNumbers(text).flatMap(({ currency, ...sum }) =>
    currency && currency !== 'other'
      ? [{ ...sum, word: amountInKorean({ ...sum, currency }) }]
      : [],
  );
  return replaceWords(text, sums);
}

/** "Tonight" in England is tomorrow morning in Korea. */
function withLocalTime(korean: string, original: string): string {
  if (!LOCAL_DAY.test(original) || NAMES_ITS_ZONE.test(korean)) return korean;
  const day = DAY.exec(outsideQuotations(korean));
  return day ? `${korean.slice(0, day.index)}현지 시간 ${korean.slice(day.index)}` : korean;
}

/** The model's reply as we would publish it. Doing it twice changes nothing. */
export function inHouseStyle(korean: string, source: Source): string {
  let text = withoutGlosses(tidied(korean), source.text);
  // Before a Latin letter, the mark is an apostrophe, as in O'Neil.
  if (!QUOTATION_MARKS.test(source.text))
    text = text.replace(/["“”‘]|['’](?![A-Za-z])|(?<![A-Za-z])'/g, '');
  text = applyHouseSpelling(text.trim(), source.glossary, source.mayName);
  text = applyHouseTerms(
    text,
    source.terms.map(({ term }) => term),
  );
  return withLocalTime(withPlainEndings(withHouseAmounts(text)), source.text);
}

/** For a post that is not official, whatever word it used. */
export function withoutOfficialMark(korean: string): string {
  return korean.replace(/^[[(]?오피셜[\])]?[:,!]? /, '').replaceAll('오피셜', '공식');
}

/** Drops the columnist from the end of a headline, as in "… | 조너선 윌슨". */
export const withoutSignOff = (korean: string): string =>
  korean.replace(/(?<=^[^|]{15,}) \| [^|:,.?]{2,12}\.?$/, '');

export function asSentence(korean: string): string {
  const words = withoutSignOff(korean);
  return /[.!?…]["”’']?$/.test(words) ? words : `${words}.`;
}
