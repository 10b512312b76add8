import { findCues } from '@/server/ingest/understand/cues';
import type { Mention } from '@/server/ingest/understand/reading';
import { amountInKorean } from '@/server/ingest/write/korean';
import { findKoreanNames } from '@/server/ingest/write/korean/names';
import { findKoreanNumbers, type KoreanNumber } from '@/server/ingest/write/korean/numbers';
import { without, type Source } from '../source';
import { findEnglishNumbers } from './english-numbers';

type Sum = Pick<KoreanNumber, 'value' | 'upTo' | 'currency'>;

/** For sums that the reader leaves alone, such as "four million pounds" and "AUD$45 million". */
const CURRENCY_WORDS: Record<NonNullable<Sum['currency']>, RegExp> = {
  GBP: /£|\b(?:pounds?|lbs?|quid)\b/i,
  EUR: /€|\beuros?\b/i,
  USD: /\$|\b(?:dollars?|[A-Z]{2}D)\b/,
  other: /[¥₩]|\b(?:yen|yuan|francs?|JPY|CNY|CHF|KRW|(?<=(?:\d|illion) )won)\b/i,
};
/** What Korean must say for a bound, by the bound's English words. The last fits any other. */
const BOUNDS = [
  {
    name: 'ceiling',
    english: /up.to|as.much|reach|ris/i,
    korean: /최대|최고|까지|달[하할]|이[르를]|오를|늘어|상승|무려/,
  },
  {
    name: 'floor',
    english: /least|more|excess|upwards|over|north/i,
    korean: /최소|적어도|이상|넘|초과|웃[도돌]|상회|보다/,
  },
  {
    name: 'bound',
    english: /./,
    korean:
      /약|가량|정도|안팎|내외|수준|규모|선[에의으이]|미만|이하|보다|못|안 |최대|가까|가깝|육박|거의|초기|기본|여/,
  },
];

const endsOf = ({ value, upTo, currency }: Sum): string[] =>
  [value, ...(upTo === null ? [] : [upTo])].map((end) => `${end} ${currency}`);

/** The sums of money in a Korean text, apart from any that a name seems to hold. */
const sumsIn = (korean: string, { glossary }: Source): KoreanNumber[] =>
  findKoreanNumbers(without(korean, findKoreanNames(korean, glossary))).filter(
    ({ currency }) => currency,
  );

function lostBound({ text }: Source, { start }: Mention, korean: string): string | undefined {
  const cue = findCues(text).find(
    ({ kind, index, words }) => kind === 'bound' && index + words.length + 1 === start,
  );
  const bound = cue && BOUNDS.find(({ english }) => english.test(cue.words));
  return bound && !bound.korean.test(korean) ? bound.name : undefined;
}

/** No sum of money is changed, added or lost, and none loses its "up to" or "at least". */
export function amountFault(source: Source, korean: string): string | null {
  const amounts = source.mentions.filter((mention) => mention.kind === 'amount');
  const sums = sumsIn(korean, source);
  const original = new Set(amounts.flatMap(({ amount }) => endsOf(amount)));
  const rest = without(source.text, amounts);
  const otherValues = findEnglishNumbers(rest).map(({ value }) => value);
  const isSpeltOut = ({ value, currency }: Sum): boolean =>
    otherValues.includes(value) && CURRENCY_WORDS[currency!].test(rest);
  const changed = sums.find(
    (sum) => !endsOf(sum).every((end) => original.has(end)) && !isSpeltOut(sum),
  );
  if (changed) {
    return `the amount ${korean.slice(changed.start, changed.end)} is not in the original`;
  }

  const translated = new Set(sums.flatMap(endsOf));
  for (const [index, mention] of amounts.entries()) {
    const { amount, start } = mention;
    // "€70m (£60m)" is one fee in two currencies.
    const previous = amounts[index - 1];
    if (previous?.end === start - 2 && previous.amount.currency !== amount.currency) continue;
    if (!endsOf(amount).every((end) => translated.has(end))) {
      return `the amount ${amountInKorean(amount)} was lost`;
    }
    const bound = lostBound(source, mention, korean);
    if (bound) return `${amountInKorean(amount)} is a ${bound}, and reads as a flat fee`;
  }
  return null;
}
