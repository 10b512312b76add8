import { checkFee } from './check-fee';
import { isLoanWord, loanSentences, namesOwnLoan, withLoan, withObligation } from './check-loan';
import {
  checkFine,
  checkNotice,
  isFitnessNews,
  isInjuryWord,
  isSanctionNews,
  standsFirm,
} from './check-season';
import type { Claim, NewsEvent } from './event';
import { isNegative } from './kinds';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';
import { isAboutOthers, isStranger } from './people';

const isStandIn = anyOf('interim|caretaker');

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
  'priced',
  'courted',
  'offered',
  'notForSale',
]);

const isEarly = (claim: Claim): boolean => EARLY_STEPS.has(claim.step) || isNegative(claim);

/** A wish stands whatever is in its way. */
const WISHES = new Set<Claim['mood']>(['wanting', 'trying', 'considering']);

/** Whether a "but" that was not read could take the claim back. */
export const isReversible = (claim: Claim): boolean =>
  !isEarly(claim) && !WISHES.has(claim.mood) && claim.step !== 'talks' && !standsFirm(claim);

const isDealWord = anyOf('deal|move|transfer|sign|signing|join|joining|fee|loan|agreement|agreed');

/** Medical tests with no word of a deal may be for an injury. */
function isCheckUp({ step, to, lead }: Claim, sentences: ParsedSentence[]): boolean {
  if (!step?.startsWith('medical')) return false;
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const mayBeOwnPlayer = !to || (lead === 'buyer' && tokens.some(isInjuryWord));
  return mayBeOwnPlayer && !tokens.some(isDealWord);
}

const isTransferWord = anyOf('deal|move|transfer|sign|signs|signed|signing|contract|loan|MONEY');

const tellsOfTransfer = ({ tokens }: ParsedSentence): boolean =>
  tokens.some(
    (token, at) =>
      isTransferWord(token) || (token.key === 'from' && tokens[at + 1]?.type === 'CLUB'),
  );

/** "X joins Y on 100 goals": a name that the glossary lacks is a club only where the post tells of a deal. */
const joinsNoClub = ({ to }: Claim, sentences: ParsedSentence[]): boolean =>
  to?.entry === null && !sentences.some(tellsOfTransfer);

function checkMove(unchecked: Claim, sentences: ParsedSentence[]): Claim | null {
  const main = isNegative(unchecked) ? unchecked : withLoan(unchecked, sentences);
  // Further down, a loan is seldom what a club's mere interest is in, unless it is "the X loan".
  const near = sentences.filter(
    ({ tokens }, at) => at === 0 || !isEarly(main) || namesOwnLoan(tokens, main),
  );
  const losesLoan = !main.basis && !isNegative(main) && loanSentences(main, near).length > 0;
  const arrived =
    main.kind === 'move' && main.lead === 'person' && main.step === 'done' && !main.mood;
  const goesNowhere = (arrived && !main.to) || joinsNoClub(main, sentences);
  return losesLoan || goesNowhere || isCheckUp(main, sentences)
    ? null
    : checkFee(withObligation(main, sentences), sentences);
}

function checkMain(main: Claim, sentences: ParsedSentence[]): Claim | null {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  switch (main.kind) {
    case 'move':
    case 'unclearDeal':
    case 'exit':
      return checkMove(main, sentences);
    case 'stay':
    case 'contract':
      return loanSentences(main, sentences).length > 0 ? null : main;
    case 'appointment':
      return tokens.some(isStandIn) && main.jobKo !== '임시 감독' ? null : main;
    case 'injury':
      return isFitnessNews(main, sentences) ? main : null;
    case 'notice':
      return checkNotice(main, sentences);
    case 'fine':
      return isSanctionNews(main, sentences) ? checkFine(main, sentences) : null;
    case 'ban':
    case 'charge':
    case 'deduction':
    case 'redCard':
    case 'leftOut':
    case 'award':
      return isSanctionNews(main, sentences) ? main : null;
    case 'result':
      // A result that `readMatch` passed over is not the post's news.
      return null;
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

function untilBackground(tokens: Token[]): Token[] {
  const at = tokens.findIndex(({ key }) => key === 'after' || key === 'following');
  return at < 0 ? tokens : tokens.slice(0, at);
}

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

/** Checks the finished record against the words of the post that no rule read. */
export function safeguard(event: NewsEvent, sentences: ParsedSentence[]): NewsEvent | null {
  const main = isUndone(event, sentences) ? null : checkMain(event.main, sentences);
  return main && { ...event, main };
}
