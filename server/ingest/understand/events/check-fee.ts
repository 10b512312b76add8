import type { Claim, Sum } from './event';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';

const isAddOnWord = anyOf('ons|bonuses|variables');
const isInclusion = anyOf('with|including|included|includes|inclusive');
const ADD_ONS_WITHIN = 9;

/** A headline's flat "£100m" is "up to" or "more than £100m" if the post says so anywhere. */
function withBound(sum: Sum | undefined, tokens: Token[]): Sum | undefined {
  if (sum?.bound !== 'exact') return sum;
  const bounded = tokens.find(
    (token) =>
      (token.type === 'MONEY' || token.type === 'CEILING') &&
      token.value.bound !== 'exact' &&
      token.value.amount.value === sum.amount.value &&
      token.value.amount.currency === sum.amount.currency,
  );
  return (bounded?.value as Sum | undefined) ?? sum;
}

function isFollowedByAddOns(fee: Sum | undefined, tokens: Token[]): boolean {
  return tokens.some((token, at) => {
    if (token.type !== 'MONEY' || token.value.amount.value !== fee?.amount.value) return false;
    const next = tokens.slice(at + 1, at + ADD_ONS_WITHIN);
    return next.some(({ key }) => key === 'plus' || key === '+') && next.some(isAddOnWord);
  });
}

/** Whether a sentence that no rule read splits the fee into a fixed sum and add-ons. */
function includesAddOns(fee: Sum, main: Claim, sentences: ParsedSentence[]): boolean {
  if (fee.bound !== 'exact' || main.hasAddOns) return false;
  return sentences.some(({ tokens }) => {
    const values = tokens.flatMap((token) =>
      token.type === 'MONEY' ? token.value.amount.value : [],
    );
    const parts = values.some((value, at) => value + (values[at + 1] ?? NaN) === fee.amount.value);
    const included = values.includes(fee.amount.value) && tokens.some(isInclusion);
    return tokens.some(isAddOnWord) && (parts || included);
  });
}

/** Never lets a fee read as flatter, or as more complete, than the post makes it. */
export function checkFee(main: Claim, sentences: ParsedSentence[]): Claim {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  // Beside a buy clause with no price of its own, a sum may be that price.
  const fee = main.buyClause && !main.buyFee ? undefined : withBound(main.fee, tokens);
  if (isFollowedByAddOns(fee, tokens)) return { ...main, fee, hasAddOns: true };
  return {
    ...main,
    fee: fee && includesAddOns(fee, main, sentences) ? { ...fee, bound: 'upTo' } : fee,
  };
}
