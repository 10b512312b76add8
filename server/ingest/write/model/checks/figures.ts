import { findKoreanNames } from '@/server/ingest/write/korean/names';
import {
  findKoreanNumbers,
  findNativeNumbers,
  type KoreanNumber,
} from '@/server/ingest/write/korean/numbers';
import { without, type Source } from '../source';
import { figuresAllowedBy, findEnglishNumbers, findTimes } from './english-numbers';

/** A smaller number may become a word such as 이틀, or go unsaid. */
const SMALLEST_KEPT = 5;
/** Korean counts what English only lists or leaves open: 두 구단, 한 선수, 세 명. */
const COUNTS_A_LIST = /(?:팀|구단|명|개|곳|가지|번)$/;
const LONGEST_LIST = 4;
const HALVES_KO = { am: /(?:오후|저녁) ?(\d+)/g, pm: /(?:오전|새벽|아침) ?(\d+)/g };

function lostNumber(text: string, kept: KoreanNumber[]): string | undefined {
  const values = new Set(kept.flatMap(({ value, upTo }) => [value, upTo]));
  const isPlain = (written: string, start: number): boolean =>
    /^\d[\d,]*$/.test(written) &&
    !/[\w.:,]/.test(text.charAt(start - 1)) &&
    !/^(?:\w|[.:,]\d)/.test(text.slice(start + written.length)) &&
    // An aside such as "(31 miles)" says nothing new.
    !/\([^)]*$/.test(text.slice(0, start));
  const times = findTimes(text);
  return findEnglishNumbers(text).find(
    ({ written, start, value, forms }) =>
      value >= SMALLEST_KEPT &&
      isPlain(written, start) &&
      !times.some((time) => time.start === start) &&
      ![value, ...forms].some((form) => values.has(form)),
  )?.written;
}

function turnedTime(text: string, korean: string): string | undefined {
  const times = findTimes(text);
  return times.find(
    ({ half, value }) =>
      half &&
      !times.some((other) => other.value === value && other.half !== half) &&
      [...korean.matchAll(HALVES_KO[half])].some(([, hour]) => Number(hour) === value),
  )?.written;
}

/** No number is added or changed, and a sentence keeps those that matter. */
export function figureFault(source: Source, korean: string): string | null {
  const { text, mentions, glossary, terms } = source;
  const plain = without(korean, findKoreanNames(korean, glossary));
  const [digits, spelt] = [findKoreanNumbers(plain), findNativeNumbers(plain)];
  const numbers = [...digits, ...spelt];
  const written = ({ start, end }: KoreanNumber): string => korean.slice(start, end);

  const amounts = mentions.filter(({ kind }) => kind === 'amount');
  const english = without(text, amounts);
  const allowed = figuresAllowedBy(`${english} ${terms.map(({ term }) => term.korean).join(' ')}`);
  // Korean says 1년 for "a year" and 1위 for "top", but a 1 must not stand in for another figure.
  const keepsAll = findEnglishNumbers(english).every(
    (number) =>
      !/\d/.test(number.written) ||
      numbers.some(({ value }) => value === number.value || number.forms.includes(value)),
  );
  if (keepsAll) allowed.add(1);
  const counts = spelt.filter(
    (count) => count.value > (COUNTS_A_LIST.test(written(count)) ? LONGEST_LIST : 1),
  );
  const added = [...digits, ...counts].find(
    ({ currency, value }) => !currency && !allowed.has(value),
  );
  if (added) return `the number ${written(added)} is not in the original`;

  const time = turnedTime(english, korean);
  if (time) return `${time} is put in the other half of the day`;
  // A headline may be condensed.
  const lost = source.role === 'body' && lostNumber(without(text, mentions), numbers);
  return lost ? `the number ${lost} was lost` : null;
}
