import { getChoseong, getJongseong, getJungseong, combineCharacter } from 'es-hangul';
import type { Glossary } from '@/server/ingest/glossary/entries';
import { findAmounts } from '@/server/ingest/understand/mentions/amounts';
import { amountInKorean } from '../korean';
import { applyHouseSpelling, applyHouseTerms } from '../korean/house-spelling';
import { findKoreanNames } from '../korean/names';
import { findKoreanNumbers } from '../korean/numbers';
import { replaceWords } from '../korean/particles';
import type { Source } from './source';

/** Stems that take a bare 다, where a verb takes 는다 or ㄴ다. */
const ADJECTIVE =
  /(?:[없같많높낮적좋싶렵깝롭작깊짧넓쉽]|(?:필요|중요|가능|확실|분명|유력|명확|투명|충분|부족|심각|행복|훌륭|강력|다양|특별|완벽|불안|유리|불리|비슷|대단|미미|희박)하|아니|[크르쁘]|(?<![보움직쓰높줄붙들벌기울])이)$/;
const LOCAL_DAY = /\b(?:to(?:night|day|morrow)|yesterday|last night|[A-Z][a-z]{2,5}day)\b/i;
const QUOTATION_OR_DAY =
  /("[^"]*"|“[^”]*”)|(?:(?:지난|이번|다음|오는)(?: ?주)? )?(?:[월화수목금토일]요일|오늘(?!날)|내일|어제|어젯밤)/g;
const QUOTATION_MARKS = /["“”‘]|(?<!\p{L})'/u;
/** Nouns that end a headline without their 했다. */
const HEADLINE_ENDING =
  /(영입|합의|제안|거절|거부|부인|체결|이적|합류|복귀|결장|승리|패배|경질|선임|사임|발표|확정|완료|연장|임대|접촉|문의|비판|경고|주장|강조|인정|요구|요청|촉구|언급|공개|기록|은퇴|탈락|진출|무산|임박|사과|칭찬|일축|결정)(?:했다|됐다|되었다|하였다)$/;

function plainEnding(polite: string, before: string, last: string): string {
  if (last === '습') {
    const isPast = getJongseong(before.slice(-1)) === 'ㅆ';
    return isPast || ADJECTIVE.test(before) ? `${before}다` : `${before}는다`;
  }
  if (getJongseong(last) !== 'ㅂ') return polite;
  const withFinal = (final: string): string =>
    before + combineCharacter(getChoseong(last), getJungseong(last), final);
  return `${ADJECTIVE.test(withFinal('')) ? withFinal('') : withFinal('ㄴ')}다`;
}

const withPlainEndings = (korean: string): string =>
  korean.replace(/(?<![가-힣])([가-힣]*)([가-힣])니다/g, plainEnding);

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
  if (!LOCAL_DAY.test(original) || korean.includes('현지')) return korean;
  const day = [...korean.matchAll(QUOTATION_OR_DAY)].find(([, quotation]) => !quotation);
  return day ? `${korean.slice(0, day.index)}현지 시간 ${korean.slice(day.index)}` : korean;
}

/** Doing it twice changes nothing, so a remembered sentence can follow a glossary that changed. */
export function inHouseStyle(korean: string, source: Source): string {
  let text = korean.normalize('NFC').replace(/[^\S\n]+/g, ' ');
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

export function asSentence(korean: string): string {
  return /[.!?]["”’']?$/.test(korean) ? korean : `${korean}.`;
}

/** 토트넘 홋스퍼가 …을 영입했다. becomes 토트넘, … 영입. */
export function asTitle(korean: string, glossary: Glossary): string {
  const shortNames = findKoreanNames(korean, glossary).flatMap(({ start, end, spellings }) => {
    const full = spellings.find(({ written, entry }) => written === entry.nameKo);
    // "사카, 파머" is clear, but a lone syllable such as 텔 is not.
    return full && full.entry.shortKo.length > 1 ? [{ start, end, word: full.entry.shortKo }] : [];
  });
  let title = replaceWords(korean, shortNames).replace(/(?<!\.)\.$/, '');
  const [first] = findKoreanNames(title, glossary);
  if (first?.start === 0) {
    const rest = title.slice(first.end);
    // A subject of 이/가 may belong to an inner clause when the sentence has another.
    const isOnlySubject = !/[가-힣][이가은는] /.test(rest.slice(2)) || /^[은는] /.test(rest);
    if (isOnlySubject) title = title.slice(0, first.end) + rest.replace(/^[이가은는] /, ', ');
  }
  const noun = HEADLINE_ENDING.exec(title);
  if (!noun) return title;
  return title.slice(0, noun.index).replace(/(?<=[가-힣A-Za-z]{2})[을를] $/, ' ') + noun[1];
}
