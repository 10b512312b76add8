import type { Claim, NewsEvent, Sum } from './event';
import { isNegative } from './kinds';
import { checkResult } from './check-result';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';
import { peopleIn } from './people';
import { wordsOf } from './phrases/vocabulary';
import { sameSide } from './settle';

/** Checks of the finished record against the words of the post that no rule read. */

const isLoanWord = anyOf('loan|loaned|borrow');
const AFTER_LOAN = new Set(wordsOf('move|deal|with|until|confirmed'));
const castsDoubt =
  anyOf(`no|not|never|could|may|might|would|if|or|possible|potential|plan|stay|remain|
  back|instead|than|want|wants|prefer|prefers|rejected|then|initially|following|who`);
const isAddOnWord = anyOf('ons|bonuses|variables');
const ADD_ONS_WITHIN = 9;
const isInclusion = anyOf('with|including|included|includes|inclusive');
const isPastWord = anyOf('spent|spell|spells|last|previously|had|was|shone|impressed|played');
const isPastTime = anyOf('last|ended');
const isInjuryWord = anyOf('injury|injured|injuries|surgery|operation|strain|knock');
const isBanWord = anyOf('ban|banned|suspension|suspended');
const isStandIn = anyOf('interim|caretaker');

/** A headline's flat "£100m" is "up to £100m" if the post says so anywhere. */
function withBound(sum: Sum | undefined, tokens: Token[]): Sum | undefined {
  if (sum?.bound !== 'exact') return sum;
  const bounded = tokens.find(
    (token) =>
      (token.type === 'MONEY' || token.type === 'CEILING') &&
      (token.value.bound === 'upTo' || token.value.bound === 'initial') &&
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

function isAboutOthers(tokens: Token[], main: Claim): boolean {
  const players = peopleIn(tokens).filter(({ jobKo }) => !jobKo);
  return players.length > 0 && players.every(({ name }) => name !== main.person?.name);
}

const isStranger = (token: Token, { to, from, club, partner }: Claim): boolean =>
  token.type === 'CLUB' && ![to, from, club, partner].some((side) => sameSide(side, token.value));

function untilBackground(tokens: Token[]): Token[] {
  const at = tokens.findIndex(({ key }) => key === 'after' || key === 'following');
  return at < 0 ? tokens : tokens.slice(0, at);
}

/** "He spent a year on loan", or "on loan at Hull last season". */
function isHistory(tokens: Token[]): boolean {
  const at = tokens.findIndex(isLoanWord);
  return tokens.slice(0, at).some(isPastWord) || tokens.slice(at + 1, at + 6).some(isPastTime);
}

/** The sentences that speak of a loan that may be this move. */
function loanSentences(main: Claim, sentences: ParsedSentence[]): Token[][] {
  return sentences
    .map(({ tokens }) => tokens)
    .filter((words) => words.some(isLoanWord) && !isHistory(words) && !isAboutOthers(words, main));
}

/** Whether the sentence calls this very move a loan, with nothing around that casts doubt on it. */
function statesLoan(tokens: Token[], main: Claim): boolean {
  const at = tokens.findIndex(isLoanWord);
  const [before, , after = '', next] = [-1, 0, 1, 2].map((step) => tokens[at + step]?.key);
  const named =
    (before === 'on' && after !== 'at') || before === 'straight' || AFTER_LOAN.has(after);
  const strangers = tokens.filter((token) => isStranger(token, main)).length;
  const mayBeSeller = !main.from && !main.partner && after !== 'to' && next !== 'to';
  return named && strangers <= (mayBeSeller ? 1 : 0) && !tokens.slice(0, at).some(castsDoubt);
}

const ADVANCING_STEPS = new Set<Claim['step']>([
  'advancedTalks',
  'bid',
  'bidAccepted',
  'agreed',
  'personalTerms',
  'medical',
  'done',
]);

/** Steps that promise nothing about the kind of deal. */
const EARLY_STEPS = new Set<Claim['step']>([
  'linked',
  'monitoring',
  'interest',
  'shortlisted',
  'target',
  'topTarget',
  'joinedRace',
  'inRace',
  'leadingRace',
  'enquiry',
  'contact',
  'valued',
  'courted',
  'offered',
  'notForSale',
]);

const isEarly = (claim: Claim): boolean => EARLY_STEPS.has(claim.step) || isNegative(claim);

/** Whether a "but" that was not read could take the claim back. */
export const isReversible = (claim: Claim): boolean =>
  !isEarly(claim) && claim.step !== 'talks' && claim.kind !== 'result';

/** Steps that are about fitness whether or not the post names an injury. */
const SPEAKS_FOR_ITSELF = new Set<Claim['step']>([
  'training',
  'missedTraining',
  'forcedOff',
  'surgery',
]);

function checkMain(main: Claim, sentences: ParsedSentence[]): Claim | null {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  switch (main.kind) {
    case 'move':
    case 'unclearDeal':
    case 'exit': {
      const loans = isEarly(main) ? [] : loanSentences(main, sentences);
      const lent =
        main.buyClause ??
        main.loanFee ??
        (main.kind === 'move' && loans.some((words) => statesLoan(words, main)));
      const basis = main.basis ?? (lent ? 'loan' : undefined);
      const goesNowhere =
        main.kind === 'move' &&
        main.lead === 'person' &&
        main.step === 'done' &&
        !main.mood &&
        !main.to;
      if (goesNowhere || (!basis && loans.length > 0)) return null;
      const hasAddOns = main.hasAddOns ?? (isFollowedByAddOns(main.fee, tokens) || undefined);
      // Beside a buy clause with no price of its own, a sum may be that price.
      const fee = main.buyClause && !main.buyFee ? undefined : withBound(main.fee, tokens);
      return {
        ...main,
        basis,
        hasAddOns,
        fee: fee && includesAddOns(fee, main, sentences) ? { ...fee, bound: 'upTo' } : fee,
      };
    }
    case 'stay':
    case 'contract':
      return loanSentences(main, sentences).length > 0 ? null : main;
    case 'appointment':
      return tokens.some(isStandIn) && main.jobKo !== '임시 감독' ? null : main;
    case 'injury': {
      const hurt =
        main.harmKo !== undefined || (tokens.some(isInjuryWord) && !tokens.some(isBanWord));
      return hurt || SPEAKS_FOR_ITSELF.has(main.step) ? main : null;
    }
    case 'result':
      return checkResult(main, sentences);
    case 'recall':
      return (main.partner ?? tokens.some(isLoanWord)) ? main : null;
    case 'sacking':
      return main.jobKo ? main : null;
    case 'retirement':
      return tokens.some(({ key }) => key === 'international') ? null : main;
    default:
      return main;
  }
}

const isUndoing = anyOf('collapsed|collapses|untrue|false|cancelled|scrapped|denied|hijacked');
const isRefusal = anyOf('rejected|rebuffed|refused|turned');

/** Whether a sentence about the same deal undoes it in words that no rule read. */
function isUndone({ main, further }: NewsEvent, sentences: ParsedSentence[]): boolean {
  const steps = [main, ...further].map(({ step }) => step);
  if (!ADVANCING_STEPS.has(main.step) || isNegative(main)) return false;
  const unanswered = main.step === 'bid' && !main.mood && !steps.includes('bidRejected');
  return sentences.some(({ tokens }) => {
    const told = untilBackground(tokens);
    if (isAboutOthers(told, main) || (main.from && told.some((token) => isStranger(token, main))))
      return false;
    return told.some(isUndoing) || (unanswered && told.some(isRefusal));
  });
}

export function safeguard(event: NewsEvent, sentences: ParsedSentence[]): NewsEvent | null {
  const main = isUndone(event, sentences) ? null : checkMain(event.main, sentences);
  return main && { ...event, main };
}
