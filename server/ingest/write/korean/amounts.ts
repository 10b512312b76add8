import type { Fee } from '@/contract/schemas/highlight';
import type { Amount } from '@/server/ingest/understand/reading';

export const CURRENCIES_KO = { GBP: '파운드', EUR: '유로', USD: '달러' } as const;
export const MYRIADS = { 조: 1e12, 억: 1e8, 만: 1e4 } as const;

const grouped = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });

function numberInKorean(value: number): string {
  const parts: string[] = [];
  let rest = Math.round(value * 100) / 100;
  for (const [myriad, size] of Object.entries(MYRIADS)) {
    if (rest >= size) parts.push(grouped.format(Math.floor(rest / size)) + myriad);
    rest %= size;
  }
  if (rest > 0 || parts.length === 0) parts.push(grouped.format(rest));
  return parts.join(' ');
}

/** £105m is 1억 500만 파운드, and £50-60m is 5,000만~6,000만 파운드. */
export function amountInKorean({ value, upTo, currency }: Amount): string {
  const ends = upTo === null ? [value] : [value, upTo];
  const number = ends.map(numberInKorean).join('~');
  // A unit touches a digit, as in 10파운드.
  return number + (/\d$/.test(number) ? '' : ' ') + CURRENCIES_KO[currency];
}

/** The amount split after its last digit, for a reel that draws the figure large. */
export function amountParts(amount: Amount): Pick<Fee, 'figure' | 'unit'> {
  const whole = amountInKorean(amount);
  const cut = whole.search(/\D*$/);
  return { figure: whole.slice(0, cut), unit: whole.slice(cut) };
}
