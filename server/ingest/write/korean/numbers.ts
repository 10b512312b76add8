import type { Amount } from '@/server/ingest/understand/reading';
import { CURRENCIES_KO, MYRIADS } from './amounts';

export interface KoreanNumber {
  start: number;
  end: number;
  value: number;
  upTo: number | null;
  /** `other` is a currency that no original is read in, such as won. */
  currency: Amount['currency'] | 'other' | null;
}

const SMALL_UNITS: Record<string, number> = { 천: 1000, 백: 100, 십: 10 };
const LARGE_UNITS: Record<string, number> = MYRIADS;
const SIGNS = { '£': 'GBP', '€': 'EUR', $: 'USD' } as const;
const CURRENCY_BY_MARK = new Map<string, KoreanNumber['currency']>([
  ...Object.entries(SIGNS),
  ...Object.values(SIGNS).map((code) => [CURRENCIES_KO[code], code] as const),
]);

const DIGITS = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
/** 만, 천 and 조 also begin words, as in "10 만점" and "A조", so few of them may follow a space. */
const UNITS = String.raw`(?:[천백십](?: ?[만억])?|[만억조]| [천백십]?[만억](?![에점큼들원]))`;
/** What follows the last unit, as in 2만 5,000명, and not a new number, as in 5만 2026년. */
const REMAINDER = String.raw`${DIGITS}(?![\d,.])(?= ?(?:파운드|유로|달러|[명개장석건여]))`;
const NUMBER = String.raw`${DIGITS}(?:${UNITS}(?: ?${DIGITS}${UNITS})*(?: ?${REMAINDER})?)?`;
const CURRENCY = '파운드|유로(?!파)|달러|(?:원|엔|위안|프랑)(?![정진스크칙소자인])';
const NUMBERS = new RegExp(
  `(?<sign>[£€$])?(?<low>${NUMBER})(?: ?[~∼-] ?(?<high>${NUMBER})(?= ?(?:${CURRENCY})))?(?: ?(?<unit>${CURRENCY}))?`,
  'g',
);

function valueOf(written: string): number {
  let total = 0;
  let group = 0;
  let digits = 0;
  for (const [part] of written.replaceAll(',', '').matchAll(/[\d.]+|\S/g)) {
    const small = SMALL_UNITS[part];
    const large = LARGE_UNITS[part];
    if (small) [group, digits] = [group + digits * small, 0];
    else if (large) [total, group, digits] = [total + (group + digits) * large, 0, 0];
    else digits = Number(part);
  }
  return Math.round((total + group + digits) * 100) / 100;
}

/** The numbers and sums of money in a Korean text, such as 3, 6천만 파운드 and 1억 500만 유로. */
export function findKoreanNumbers(korean: string): KoreanNumber[] {
  return [...korean.matchAll(NUMBERS)].map(({ 0: written, index: start, groups = {} }) => {
    const { sign, low = '', high, unit } = groups;
    const mark = unit ?? sign;
    // In 5,000~6,000만 the one 만 serves both ends.
    const sharedUnit =
      high && !/[만억조]/.test(low) ? (/[천백만억조]*$/.exec(high)?.[0] ?? '') : '';
    return {
      start,
      end: start + written.length,
      value: valueOf(low + sharedUnit),
      upTo: high ? valueOf(high) : null,
      currency: mark ? (CURRENCY_BY_MARK.get(mark) ?? 'other') : null,
    };
  });
}

const NATIVE_TENS = ['열', '스[물무]', '서른', '마흔', '쉰', '예순', '일흔', '여든', '아흔'];
const NATIVE_ONES = ['한', '두', '[세석]', '[네넉]', '다섯', '여섯', '일곱', '여덟', '아홉'];
const COUNTERS = '골|명|경기|번|차례|개|달|시즌|주|살|장|팀|구단|건|시간|가지|자리|배|곳';
const NATIVE_NUMBER = new RegExp(
  `(?<![가-힣])(?=[가-힣])(?<tens>${NATIVE_TENS.join('|')})?(?<ones>${NATIVE_ONES.join('|')})? (?:${COUNTERS})`,
  'g',
);

/** The counts that a Korean text spells out, such as 세 골 and 열한 명, each with its counter. */
export function findNativeNumbers(korean: string): KoreanNumber[] {
  const placeOf = (word: string | undefined, words: string[]): number =>
    word ? words.findIndex((pattern) => new RegExp(pattern).test(word)) + 1 : 0;
  return [...korean.matchAll(NATIVE_NUMBER)].map(({ 0: written, index: start, groups = {} }) => ({
    start,
    end: start + written.length,
    value: 10 * placeOf(groups.tens, NATIVE_TENS) + placeOf(groups.ones, NATIVE_ONES),
    upTo: null,
    currency: null,
  }));
}
