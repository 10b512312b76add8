/** A number of an English text, with each value that Korean may write for it. */
export interface EnglishNumber {
  written: string;
  start: number;
  value: number;
  /** Other figures that say the same: 17 and 30 for 5.30pm, or 1 and 6 for 18 months. */
  forms: number[];
}

const words = (list: string): string[] => list.split(' ');
const ONES = words(
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
);
const FIRSTS = words(
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth',
);
const TENS = words('twenty thirty forty fifty sixty seventy eighty ninety');
const SCALES = new Map(
  Object.entries({ hundred: 1e2, thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12 }),
);
const SHORT_SCALES = new Map(Object.entries({ k: 1e3, m: 1e6, bn: 1e9 }));
const SPELT = new Map<string, number>([
  ...[ONES, FIRSTS].flatMap((names) => names.map((name, value) => [name, value] as const)),
  ...TENS.flatMap((name, at) =>
    ['y', 'ieth', 'ies'].map((ending) => [name.slice(0, -1) + ending, 20 + 10 * at] as const),
  ),
]);
const MONTHS = words('jan feb mar apr may jun jul aug sep oct nov dec');
const MONTH =
  /\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\b/gi;

/** Words that are no numbers in English, and the figures that Korean has for them. */
const IMPLIED = Object.entries({
  'nil|goalless|scoreless|clean sheets?': [0],
  'twice|double[ds]?|brace|pairs?|duo|both|couple|twins?|back-to-back|runners?-up|championship|secondary|binary':
    [2],
  'thrice|treble|triple[ds]?|trio|hat-?tricks?|tertiary': [3],
  'quadruple|quartet|semis?|semi-?finals?': [4],
  'quarters?|quarter-?finals?': [3, 4, 8, 15, 25],
  'half|halves|halved': [2, 6, 30, 50],
  fortnight: [2, 14, 15],
  'decades?|teens?|teenage|teenagers?': [10],
  'centur(?:y|ies)|centenary|percent|per cent': [100],
  'millenni(?:um|a)': [1000],
  'dozens?|noon|midday|midnight': [12],
  'all day|around the clock': [24],
  XI: [11],
  'boxing day': [12, 26],
  'covid|coronavirus': [19],
}).map(([names, values]) => ({ pattern: new RegExp(`\\b(?:${names})\\b`, 'i'), values }));

const DIGITS = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const SMALL = `(?:${[...SPELT.keys()].join('|')})(?:e?s)?\\b`;
const SCALE = `(?:${[...SCALES.keys()].join('|')})(?:th)?\\b`;
const SPELT_GROUP = `(?:(?:${TENS.join('|')})[- ])?${SMALL}`;
const NUMBER = new RegExp(
  `(?:${DIGITS}(?:(?:k|m|bn)\\b)?|\\b${SPELT_GROUP}|\\b${SCALE})(?:[- ]${SCALE}(?: (?:and )?${SPELT_GROUP})?)*`,
  'gi',
);
const TIME =
  /\b(\d{1,2})(?:[.:](\d\d)|(\d\d)(?= (?:GMT|BST|UTC|CET|hours))|(?= ?(?:[ap]\.?m\b|o'clock)))(?: ?([ap])\.?m\b)?/gi;
const ROMAN = /\b(?=[IVX]{2}|(?<=[a-z] )[IVX]\b)(X{0,2})(IX|IV|V?I{0,3})\b/g;
const ROMAN_ONES = words(' I II III IV V VI VII VIII IX');
/** How many of a unit make the next: 18 months is 1년 6개월. */
const LARGER_UNITS = { months: 12, hours: 24, days: 7, minutes: 60 };

function valueOf(written: string): number {
  let [total, group] = [0, 0];
  for (const [part] of written.toLowerCase().matchAll(/[\d,.]+|[a-z]+/g)) {
    const scale = SCALES.get(part.replace(/th$/, '')) ?? SHORT_SCALES.get(part);
    if (scale === 100) group = (group || 1) * scale;
    else if (scale) [total, group] = [total + (group || 1) * scale, 0];
    else if (/\d/.test(part)) group += Number(part.replaceAll(',', ''));
    else
      group += SPELT.get(part) ?? SPELT.get(part.slice(0, -1)) ?? SPELT.get(part.slice(0, -2)) ?? 0;
  }
  return Math.round((total + group) * 1000) / 1000;
}

function formsOf(written: string, value: number, after: string): number[] {
  const forms: number[] = [];
  // 100m may be metres, 2026-27 is written out or cut short, and 4.5 years is 4년 반.
  if (/\d[km]$/i.test(written)) forms.push(parseFloat(written.replaceAll(',', '')));
  if (/^\d\d$/.test(written)) forms.push(value + 2000, value + 1900);
  if (/^(?:19|20)\d\d$/.test(written)) forms.push(value % 100);
  if (/^\d+\.\d+$/.test(written)) forms.push(...written.split('.').map(Number));
  if (/^[- ]and[- ]a[- ]half/.test(after)) forms.push(value + 0.5);
  const sharedScale = /^[-–][\d.]+ (\w+)/.exec(after)?.[1];
  if (sharedScale && SCALES.has(sharedScale)) forms.push(valueOf(`${written} ${sharedScale}`));
  if (/^[- ]decades/.test(after)) forms.push(value * 10);
  if (/^[- ]centuries/.test(after)) forms.push(value * 100);
  if (/^[- ]dozen/.test(after)) forms.push(value * 12);
  for (const [unit, size] of Object.entries(LARGER_UNITS)) {
    const isOfUnit = after.slice(1).startsWith(unit.slice(0, -1));
    if (isOfUnit && value >= size) forms.push(Math.floor(value / size), value % size);
  }
  return forms;
}

/** The times of day, each with the hour on either clock and the minutes among its forms. */
export function findTimes(text: string): (EnglishNumber & { half: 'am' | 'pm' | null })[] {
  return [...text.matchAll(TIME)].map(({ 0: written, index: start, ...parts }) => {
    const [hour, minutes] = [Number(parts[1]), Number(parts[2] ?? parts[3] ?? 0)];
    const marked = parts[4]?.toLowerCase();
    const half = marked ? (marked === 'a' ? 'am' : 'pm') : null;
    const otherClock = hour > 12 ? [hour - 12] : half === 'pm' ? [hour + 12] : [];
    return { written, start, value: hour, forms: [...otherClock, minutes], half };
  });
}

/** The numbers in digits or in words: 40,000, four million, twenty-fourth. */
export function findEnglishNumbers(text: string): EnglishNumber[] {
  return [...text.matchAll(NUMBER)].map(({ 0: written, index: start }) => {
    const value = valueOf(written);
    const after = text.slice(start + written.length, start + written.length + 16);
    return { written, start, value, forms: formsOf(written, value, after) };
  });
}

/** Every figure that a faithful translation of the text may hold. */
export function figuresAllowedBy(text: string): Set<number> {
  const numbers = [...findEnglishNumbers(text), ...findTimes(text)];
  return new Set([
    ...numbers.flatMap(({ value, forms }) => [value, ...forms]),
    ...[...text.matchAll(MONTH)].map(
      ([name]) => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1,
    ),
    ...[...text.matchAll(ROMAN)].map(
      ([, tens = '', ones = '']) => 10 * tens.length + ROMAN_ONES.indexOf(ones),
    ),
    ...IMPLIED.flatMap(({ pattern, values }) => (pattern.test(text) ? values : [])),
  ]);
}
