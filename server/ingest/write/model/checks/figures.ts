import { amountInKorean } from '@/server/ingest/write/korean';
import { findKoreanNames } from '@/server/ingest/write/korean/names';
import { findKoreanNumbers, type KoreanNumber } from '@/server/ingest/write/korean/numbers';
import { without, type Source } from '../source';

/** The words that Korean may write as each number. */
const NUMBER_WORDS: Record<number, string> = {
  0: 'zero nil goalless',
  1: 'one first january jan',
  2: 'two second twice double brace pair duo both couple fortnight back-to-back runners-up february feb',
  3: 'three third treble triple trio hat-trick march',
  4: 'four fourth quadruple quartet semi semis april',
  5: 'five fifth may',
  6: 'six sixth june',
  7: 'seven seventh july',
  8: 'eight eighth quarter august aug',
  9: 'nine ninth september sept',
  10: 'ten tenth decade teenage teenager teen october oct',
  11: 'eleven xi november nov',
  12: 'twelve dozen december dec',
  13: 'thirteen',
  14: 'fourteen',
  15: 'fifteen',
  16: 'sixteen',
  17: 'seventeen',
  18: 'eighteen',
  19: 'nineteen',
  20: 'twenty',
  30: 'thirty',
  40: 'forty',
  50: 'fifty',
  100: 'hundred century',
};
const WORD_PATTERNS = Object.entries(NUMBER_WORDS).map(
  ([value, words]) =>
    [Number(value), new RegExp(`\\b(?:${words.replaceAll(' ', '|')})\\b`, 'i')] as const,
);
const SCALES: Record<string, number> = { k: 1e3, m: 1e6, b: 1e9 };
/** Not a time or a scaled number, which Korean writes in other ways. */
const PLAIN_NUMBER = /(?<![\w.:,])\d+(?:,\d{3})*(?![\w]|[.:,]\d| (?:[ap]m|million|billion|hours))/g;
const CEILING_BEFORE = /\b(?:up to|as much as|(?:could|may|can) (?:reach|rise to)|rising to) $/i;
const CEILING_KO = /최대|최고|까지|달할|이를|오를|늘어|상승/;

function digitsIn(text: string): number[] {
  const numbers = text.matchAll(/(\d+(?:,\d{3})*(?:\.\d+)?)(?: ?(k|m|million|bn|billion)\b)?/gi);
  return [...numbers].flatMap(([, digits = '', scale = '']) => {
    const value = Number(digits.replaceAll(',', ''));
    const scaled = SCALES[scale.charAt(0).toLowerCase()];
    return scaled ? [value, Math.round(value * scaled)] : [value];
  });
}

function amountFault(
  { text, mentions }: Source,
  korean: string,
  sums: KoreanNumber[],
): string | null {
  const amounts = mentions.filter((mention) => mention.kind === 'amount');
  const ends = (sum: Pick<KoreanNumber, 'value' | 'upTo' | 'currency'>): string[] =>
    [sum.value, ...(sum.upTo === null ? [] : [sum.upTo])].map((end) => `${end} ${sum.currency}`);
  const original = new Set(amounts.flatMap(({ amount }) => ends(amount)));
  const changed = sums.find((sum) => !ends(sum).every((end) => original.has(end)));
  if (changed)
    return `the amount ${korean.slice(changed.start, changed.end)} is not in the original`;

  const translated = new Set(sums.flatMap(ends));
  for (const [index, { amount, start }] of amounts.entries()) {
    // "€70m (£60m)" is one fee in two currencies.
    const previous = amounts[index - 1];
    if (previous?.end === start - 2 && previous.amount.currency !== amount.currency) continue;
    if (!ends(amount).every((end) => translated.has(end))) {
      return `the amount ${amountInKorean(amount)} was lost`;
    }
    if (CEILING_BEFORE.test(text.slice(0, start)) && !CEILING_KO.test(korean)) {
      return `${amountInKorean(amount)} is a ceiling, and reads as a flat fee`;
    }
  }
  return null;
}

function lostNumber(text: string, numbers: KoreanNumber[]): string | undefined {
  const values = new Set(numbers.map(({ value }) => value));
  return text.match(PLAIN_NUMBER)?.find((written) => {
    const value = Number(written.replaceAll(',', ''));
    return value >= 5 && ![value, value + 2000, value - 2000].some((form) => values.has(form));
  });
}

/** No amount is changed or lost, and no number is added. */
export function figureFault(source: Source, korean: string): string | null {
  const { text, mentions, glossary, terms } = source;
  const numbers = findKoreanNumbers(without(korean, findKoreanNames(korean, glossary)));
  const sums = numbers.filter(({ currency }) => currency);
  const fault = amountFault(source, korean, sums);
  if (fault) return fault;

  const amounts = mentions.filter(({ kind }) => kind === 'amount');
  const digits = digitsIn(without(text, amounts));
  const allowed = new Set([
    ...digits,
    // A season's "2026-27" may be written out, and "2027" cut short.
    ...digits.map((value) => (value < 100 ? value + 2000 : value - 2000)),
    ...digitsIn(terms.map(({ term }) => term.korean).join(' ')),
    ...WORD_PATTERNS.flatMap(([value, words]) => (words.test(text) ? [value] : [])),
  ]);
  // Korean says 1년 for "a year" and 1위 for "top", but a 1 must not stand in for another figure.
  if (digits.every((digit) => numbers.some(({ value }) => value === digit))) allowed.add(1);
  const added = numbers.find(({ currency, value }) => !currency && !allowed.has(value));
  if (added) return `the number ${korean.slice(added.start, added.end)} is not in the original`;
  // A headline may be condensed, and a number below five may become a word such as 두.
  const lost = source.role === 'body' && lostNumber(without(text, mentions), numbers);
  return lost ? `the number ${lost} was lost` : null;
}
