import type { Claim, Deal, NewsEvent, Sum } from './event';
import { isNegative, reaches } from './kinds';
import type { Facts } from './parser/facts';
import { anyOf, type Token } from './parser/tokens';

/** A story with one more clause; undefined where that adds nothing, and null where it contradicts the story. */
export type Grown<C extends Claim> = NewsEvent<C> | null | undefined;

export type Group = (keyof Facts)[];

export const holds = (facts: Facts, group: Group): boolean =>
  group.some((field) => facts[field] !== undefined);

export const take = <C extends Facts>(main: C, other: Facts, group: Group): C => ({
  ...main,
  ...Object.fromEntries(group.map((field) => [field, other[field]])),
});

/** Takes each group that `main` lacks, or that `other` repeats with more in it. */
export function fill<C extends Facts>(main: C, other: Facts, groups: Group[]): C {
  const extendsMain = (group: Group): boolean =>
    holds(other, group) &&
    group.every((field) => main[field] === undefined || main[field] === other[field]);
  return groups.filter(extendsMain).reduce((claim, group) => take(claim, other, group), main);
}

/** Facts that only make sense together. A group is taken whole from one clause. */
const PRICE: Group = ['fee', 'addOns', 'hasAddOns', 'ceiling', 'price', 'feeReported'];
const ANY_STEP: Group[] = [['basis'], ['job'], ['predecessor'], ['timing', 'timingYear']];
const PRICED_STEP: Group[] = [
  ['buyClause', 'buyFee'],
  ['hasSellOn', 'sellOnPercent'],
  ['years', 'months'],
  ['untilYear', 'until', 'untilPart'],
  ...(
    [
      'term',
      'clubRecord',
      'loanFee',
      'releaseClause',
      'weeklyWage',
      'extraYear',
      'condition',
    ] as const
  ).map((field) => [field]),
];

/** At these steps a sum is the price of the deal, and not a bid or a valuation. */
const isPriced = ({ step }: Facts): boolean =>
  !step || step === 'wonRace' || reaches(step, 'bidAccepted');

/** Adds the terms that another clause gives for the same deal. Where they disagree, the first one stands. */
export function withTerms(main: Deal, other: Facts): Deal {
  if (isNegative(other) !== isNegative(main)) return main;
  const sameStep = main.step === other.step;
  const placed = fill(main, other, ANY_STEP);
  if (!sameStep && !(isPriced(main) && isPriced(other))) return placed;
  const merged = fill(
    placed,
    other,
    sameStep ? [...PRICED_STEP, ['qualifier'], ['agreement']] : PRICED_STEP,
  );
  // A headline rounds the fee and adds the add-ons in, so the body's breakdown replaces it.
  const fuller =
    other.fee && (other.hasAddOns ?? other.ceiling ?? other.fee.bound !== 'exact') && !main.addOns;
  return !holds(main, PRICE) || fuller ? take(merged, other, PRICE) : merged;
}

/** Two fees in one currency that rounding and add-ons cannot reconcile. */
export function feesDisagree({ fee }: Deal, other: Facts): boolean {
  const [first, second] = [fee?.amount, other.fee?.amount];
  if (!first || first.currency !== second?.currency || (other.hasAddOns ?? other.ceiling))
    return false;
  const flat = fee?.bound === 'exact' && other.fee?.bound === 'exact';
  return flat && Math.abs(Math.log(first.value / second.value)) > Math.log(1.25);
}

const isAddOnWord = anyOf('ons|bonuses|variables');
const isInclusion = anyOf('with|including|included|includes|inclusive');
const ADD_ONS_WITHIN = 9;
/** A smaller fee has lost its "m". */
const SMALLEST_FEE = 1000;

const sumsIn = (tokens: Token[]): Sum[] =>
  tokens.flatMap((token) =>
    token.type === 'MONEY' || token.type === 'CEILING' ? token.value : [],
  );

/** Never lets a fee read as flatter, or as more complete, than any sentence makes it. Null where it is no fee at all. */
export function withTrueFee(main: Deal, sentences: Token[][]): Deal | null {
  // Beside a buy clause with no price of its own, a sum may be that price.
  if (!main.fee || (main.buyClause && !main.buyFee)) return { ...main, fee: undefined };
  const { value, currency } = main.fee.amount;
  if (value < SMALLEST_FEE) return null;
  const isFee = (sum: Sum): boolean =>
    sum.amount.value === value && sum.amount.currency === currency;
  const tokens = sentences.flat();
  const fee =
    [main.fee, ...sumsIn(tokens)].find((sum) => isFee(sum) && sum.bound !== 'exact') ?? main.fee;
  const plusAddOns = tokens.some((token, at) => {
    const next = sumsIn([token]).some(isFee) ? tokens.slice(at + 1, at + ADD_ONS_WITHIN) : [];
    return next.some(({ key }) => key === 'plus' || key === '+') && next.some(isAddOnWord);
  });
  if (plusAddOns) return { ...main, fee, hasAddOns: true };
  const withAddOns = sentences.some((words) => {
    const values = sumsIn(words).map(({ amount }) => amount.value);
    const inParts = values.some((part, at) => part + (values[at + 1] ?? NaN) === value);
    return (
      words.some(isAddOnWord) && (inParts || (values.includes(value) && words.some(isInclusion)))
    );
  });
  const capped = withAddOns && fee.bound === 'exact' && !main.hasAddOns;
  return { ...main, fee: capped ? { ...fee, bound: 'upTo' } : fee };
}
