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
/** 만 and 조 also begin words, as in "3일 만에" and "A조", so they must touch their digits. */
const UNITS = String.raw`(?:[천백십](?: ?[만억])?|[만억조])`;
const NUMBER = String.raw`${DIGITS}(?:${UNITS}(?: ?${DIGITS}${UNITS})*(?: ?${DIGITS}(?= ?(?:파운드|유로|달러)))?)?`;
const CURRENCY = '파운드|유로(?!파)|달러|(?:원|엔|위안|프랑)(?![정진스크])';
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
