import type { Claim } from './event';
import type { ParsedSentence } from './parser/clauses';
import { anyOf, type Token } from './parser/tokens';
import { isAboutOthers, isStranger } from './people';
import { wordsOf } from './phrases/vocabulary';

export const isLoanWord = anyOf('loan|loaned|borrow|temporary');
const isPastWord = anyOf('spent|spell|spells|last|previously|had|was|shone|impressed|played');
const isPastTime = anyOf('last|ended');
const AFTER_LOAN = new Set(wordsOf('move|deal|with|until|confirmed'));
const castsDoubt =
  anyOf(`no|not|never|could|may|might|would|if|or|possible|potential|plan|stay|remain|
  back|instead|than|want|wants|prefer|prefers|rejected|then|initially|following|who`);

/** "He spent a year on loan", or "on loan at Hull last season". */
function isHistory(tokens: Token[]): boolean {
  const at = tokens.findIndex(isLoanWord);
  return tokens.slice(0, at).some(isPastWord) || tokens.slice(at + 1, at + 6).some(isPastTime);
}

/** "A permanent move and not a loan" rules the loan out, and "after a loan spell" it is over. */
function isSetAside(tokens: Token[]): boolean {
  return tokens.every((token, at) => {
    const [before, after] = [tokens[at - 1]?.key, tokens[at + 1]?.key];
    const over = before === 'after' && after === 'spell';
    return !isLoanWord(token) || before === 'no' || before === 'not' || over;
  });
}

/** The sentences that speak of a loan that may be this move. */
export function loanSentences(main: Claim, sentences: ParsedSentence[]): Token[][] {
  return sentences
    .map(({ tokens }) => tokens)
    .filter((words) => !isSetAside(words) && !isHistory(words) && !isAboutOthers(words, main));
}

export function namesOwnLoan(tokens: Token[], { person }: Claim): boolean {
  return tokens.some(
    (token, at) =>
      token.type === 'PERSON' &&
      token.value.name === person?.name &&
      tokens[at + 1]?.key === 'loan',
  );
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

/** The claim as a loan where the post makes it one. Without a `basis`, a loan may still be lost. */
export function withLoan(main: Claim, sentences: ParsedSentence[]): Claim {
  const stated =
    main.kind === 'move' && loanSentences(main, sentences).some((words) => statesLoan(words, main));
  return !main.basis && (main.buyClause ?? main.loanFee ?? stated)
    ? { ...main, basis: 'loan' }
    : main;
}

const isObligation = anyOf('obligation|mandatory');
const isCondition = anyOf('without|conditional|conditions|become|becomes|option|based|depending');

/** A loan that must become a sale is another kind of news, wherever in the post that is said. */
export function withObligation(main: Claim, sentences: ParsedSentence[]): Claim {
  const obliged = loanSentences(main, sentences).some(
    (tokens) =>
      tokens.some(isObligation) && !tokens.some((token) => castsDoubt(token) || isCondition(token)),
  );
  return main.basis === 'loan' && !main.buyClause && obliged
    ? { ...main, buyClause: 'obligation' }
    : main;
}
