import type { Amount, Mention } from '../reading';

const CURRENCIES: Record<string, Amount['currency']> = {
  '£': 'GBP',
  '€': 'EUR',
  $: 'USD',
  us$: 'USD',
  gbp: 'GBP',
  eur: 'EUR',
  usd: 'USD',
  pound: 'GBP',
  euro: 'EUR',
  dollar: 'USD',
};
const SCALES: Record<string, number> = { k: 1e3, t: 1e3, m: 1e6, b: 1e9 };

const NUMBER = String.raw`\d{1,3}(?:,\d{3}){1,3}(?!\d)|\d{1,12}(?:\.\d{1,3}|,\d{1,2})?(?!\d)`;
const SCALE = String.raw`(?:[ -]?(?:thousand|million|billion|mln|mil|bn)|[kb]| ?m)(?!\p{L})`;
const SIGN = String.raw`[£€]|(?:US)?\$|(?:GBP|EUR|USD) ?`;
const UNIT = String.raw` ?[£€](?!\d)| (?:pound|euro|dollar)s?\b| (?:GBP|EUR|USD)\b`;
const AMOUNT = new RegExp(
  String.raw`(?<![\p{L}\d.,])(?<sign>${SIGN})?(?<low>${NUMBER})(?<lowScale>${SCALE})?` +
    String.raw`(?<range>(?:[-–/]| to )\k<sign>?(?<high>${NUMBER})(?<highScale>${SCALE})?)?(?<unit>${UNIT})?`,
  'giu',
);
/** In "€45+5m" both sums are millions of euros. */
const ADD_ONS = new RegExp(String.raw`^\+(${NUMBER})(${SCALE})`, 'iu');
const LONGEST_ADD_ONS = 24;

function valueOf(digits: string, scale: string | undefined): number {
  // A comma before one or two digits is a continental decimal point: €7,5m.
  const number = Number(digits.replace(/,(?=\d{3})/g, '').replace(',', '.'));
  const initial = scale?.replace(/^[ -]/, '').charAt(0).toLowerCase() ?? '';
  return number * (SCALES[initial] ?? 1);
}

/** "€300.000" is a continental spelling of thousands, where "€1.250m" is a decimal. */
const withCommas = (digits: string, scale: string | undefined): string =>
  scale ? digits : digits.replace(/\.(?=\d{3})/, ',');

/** Sums of money. A rate such as "-a-week" is left outside the span. */
export function findAmounts(text: string): Mention[] {
  const mentions: Mention[] = [];
  for (const { 0: written, index: start, groups = {} } of text.matchAll(AMOUNT)) {
    const { sign, low = '', lowScale, range = '', high, highScale, unit } = groups;
    const currency = CURRENCIES[(sign ?? unit ?? '').trim().toLowerCase().replace(/s$/, '')];
    const isTournament = !sign && !lowScale && /Euro/.test(unit ?? '');
    if (!currency || isTournament) continue;
    const end = start + written.length;
    const extra = lowScale || range ? null : ADD_ONS.exec(text.slice(end, end + LONGEST_ADD_ONS));
    if (extra) {
      const [added, digits = '', scale] = extra;
      const sum = (of: string): Amount => ({
        value: Math.round(valueOf(of, scale)),
        upTo: null,
        currency,
      });
      mentions.push(
        { kind: 'amount', amount: sum(low), start, end },
        { kind: 'amount', amount: sum(digits), start: end + 1, end: end + added.length },
      );
      continue;
    }
    const read = (digits: string, scale: string | undefined): number =>
      Math.round(valueOf(withCommas(digits, scale), scale));
    const top = high === undefined ? 0 : read(high, highScale);
    const bottom = read(low, lowScale ?? highScale);
    // "rose from £40m to £50m" is two amounts, and "£50m to 2030" is one.
    const isRange = top > bottom && !(range.startsWith(' to') && (lowScale || !highScale));
    if (isRange || !range) {
      const amount = { value: bottom, upTo: isRange ? top : null, currency };
      mentions.push({ kind: 'amount', amount, start, end });
      continue;
    }
    const cut = end - range.length - (unit?.length ?? 0);
    const amount = { value: read(low, lowScale), upTo: null, currency };
    const rest = findAmounts(text.slice(cut, end));
    mentions.push(
      { kind: 'amount', amount, start, end: cut },
      ...rest.map((next) => ({ ...next, start: next.start + cut, end: next.end + cut })),
    );
  }
  return mentions;
}
