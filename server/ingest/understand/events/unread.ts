import { isDeal, type Claim, type Deal } from './event';
import { isDeparture, isHalted, isNegative, rankOf, reaches } from './kinds';
import { findPhrases } from './parser/find-phrases';
import { cuesIn, type Passage } from './parser/passages';
import { anyOf, type Token } from './parser/tokens';
import { clubsIn, isParty } from './people';
import { phaseReached } from './tags';
import { setOf } from './phrases/vocabulary';

/** What is done about the words of a story that no clause has accounted for. */

const isCurrent = anyOf('has|have|is|are|will|joins|arrives|moves|signs|goes|deal|move');
const isPastAct = anyOf('spent|previously|impressed|played|scored|shone|returned|returning|had');

/** "He spent last season on loan", "after a loan spell at Hull" and "not a loan" are not this move's loan. */
function isOtherLoan({ tokens, background }: Passage): boolean {
  const text = tokens.map(({ key }) => key).join(' ');
  if (/\b(spent|(no|not) loan)\b/.test(text)) return true;
  const dated =
    /\b(last (season|year|term)|in YEAR|loan (spell|spells|stint))\b/.test(text) &&
    (background || !/\bon loan spell/.test(text));
  return (dated || tokens.some(isPastAct)) && !tokens.some(isCurrent);
}

const castsDoubt = anyOf(
  'or|possible|potential|plan|stay|remain|back|instead|than|want|wants|prefer|prefers|then|who|option|conditional',
);
/** These hedge how soon a deal comes, and not what kind it is. */
const isNearing = anyOf('close|closing|set|poised');
const isStandIn = anyOf('interim|caretaker');
const isCondition = anyOf('if|should|conditions|conditional|become|becomes|based|depending');
const isObligation = anyOf('obligation|mandatory');

/** Whether unread words call this very move a loan, with nothing around that casts doubt on it. */
function statesLoan({ tokens }: Passage, main: Deal): boolean {
  const [found] = findPhrases('statedLoan', tokens);
  const strangers = clubsIn(tokens).filter((side) => !isParty(side, main)).length;
  const mayBeSeller =
    !main.from && !main.partner && !found?.after.slice(0, 2).some(({ key }) => key === 'to');
  const doubted =
    !found ||
    found.before.some(castsDoubt) ||
    found.after[0]?.key === 'at' ||
    cuesIn(tokens.filter((token) => !isNearing(token))).size > 1;
  return !doubted && strangers <= Number(mayBeSeller);
}

/** The deal as a loan where unread words make it one. Null where they leave that open. */
export function withUnreadLoan(main: Deal, unread: Passage[], sure: Passage[]): Deal | null {
  if (main.kind === 'appointment')
    return main.job !== 'interim' &&
      unread.some(({ tokens, background }) => !background && tokens.some(isStandIn))
      ? null
      : main;
  const loans = unread.filter(
    (passage) =>
      cuesIn(passage.tokens).has('loan') &&
      !isOtherLoan(passage) &&
      !(passage.background && main.kind === 'contract'),
  );
  const stated =
    main.kind === 'move' &&
    !isNegative(main) &&
    loans.some((passage) => sure.includes(passage) && statesLoan(passage, main));
  const basis = main.basis ?? ((main.buyClause ?? main.loanFee ?? stated) ? 'loan' : undefined);
  if (
    loans.length > 0 &&
    basis !== 'loan' &&
    main.kind !== 'recall' &&
    !main.job &&
    !(basis && main.step === 'done')
  )
    return null;
  // A loan that must become a sale is another kind of news.
  const obliged =
    basis === 'loan' &&
    main.buyClause !== 'obligation' &&
    main.buyClause !== 'conditional' &&
    unread.some(({ tokens }) => tokens.some(isObligation));
  if (!obliged) return { ...main, basis };
  const words = unread.flatMap(({ tokens }) => tokens);
  const conditional = !!main.buyClause || words.some(isCondition);
  // An obligation that is denied, or only possible, is left out.
  if (!conditional && (cuesIn(words).size > 1 || words.some(castsDoubt))) return { ...main, basis };
  return cuesIn(words).has('negation')
    ? null
    : { ...main, basis, buyClause: conditional ? 'conditional' : 'obligation' };
}

/** Words for the matter itself, and words that point back at it. */
const isOfDeal =
  anyOf(`sign|signing|signed|join|joining|deal|move|transfer|switch|agree|agreed|agreement|terms|complete|completed|
  leave|leaving|sell|sale|sack|sacked|appoint|appointed|announced|confirmed|official|medical|bid|offer|approach|talks|contact|
  negotiations|interest|interested|target|contract|happen|happening|happened|it|that|true|case|report|reports|claim|claims`);
const isOfFitness = anyOf(
  'injury|injured|miss|out|fit|play|available|serious|surgery|return|ban|confirmed|it|that|true|case|report|reports',
);
const isLaterStep = anyOf('agree|agreed|agreement|terms|medical|bid|offer|contract');
const isStaying = anyOf('stay|stays|staying|remain|remains|keep|extend|renew|new|talks|final|yet');
const isResolve = anyOf('will|decided|opted|plan|plans|planning|intend|intention');
const isAgreement = anyOf('agree|agreeing|agreement');
const SHORTEST_REMARK = 4;

const isSubject = anyOf(
  'deal|move|transfer|switch|talks|negotiations|agreement|that|those|these|such|report|reports|claim|claims|rumours',
);
const isProgress =
  anyOf(`MONEY|CEILING|YEAR|NUMBER|agreed|done|completed|confirmed|signed|sealed|place|ongoing|continue|underway|
  started|start|begin|began|begun|opened|took|includes|option|clause|final|advanced|comes|follows|makes|means|marks|represents|sees|fee|record|blow|boost|discussed`);
const RELATIVE = setOf('who|where|(');
const isDated = anyOf('YEAR|last|previously|had|earlier');
const isPresent = anyOf('has|have|is|are|will|then');
const SUBORDINATE = setOf('with|as|amid');
const TURNS = setOf('but|however|although|though');

/** `isAside` where it goes on from other unread words, so that its "but" answers those and not the news. */
export type Unread = Passage & { isAside: boolean };

/** Which of the `harmless` phrases agree with the claim: "will not play" with an injury, and not with a return. */
function familyOf(main: Claim): string | undefined {
  if (isNegative(main)) return undefined;
  if (main.kind === 'absence')
    return /fit|back|training|surgery/.test(main.step) ? undefined : main.kind;
  if (main.kind === 'move') return main.step === 'done' && !main.mood ? undefined : main.kind;
  return isDeparture(main.kind) ? 'exit' : main.kind === 'stay' ? 'contract' : main.kind;
}

/** The words of cues that take nothing back from the claim. */
export const harmlessIn = (tokens: Token[], main: Claim): Token[] =>
  findPhrases('harmless', tokens).flatMap(({ facts, words }) =>
    !facts.kind || facts.kind === familyOf(main) ? words : [],
  );

/** How exposed a claim is: a wish stands whatever is in its way, and a step short of the end can be taken back. */
function footingOf(main: Claim): 'loose' | 'pending' | 'finished' {
  if (!isDeal(main))
    return (main.mood && main.mood !== 'set') || ('step' in main && main.step === 'backed')
      ? 'pending'
      : 'finished';
  if (main.step === 'done' && (!main.mood || main.official)) return 'finished';
  const isNear =
    main.step === 'done' && ['set', 'close', 'expected', 'decided'].includes(main.mood ?? '');
  return !isHalted(main) && (isNear || rankOf(phaseReached(main)) >= rankOf('bid'))
    ? 'pending'
    : 'loose';
}

/** With both sides known, what a third club does or does not do is its own affair. */
function isThirdClubs(tokens: Token[], main: Claim): boolean {
  const [first] = tokens.filter(({ type }) => type !== 'word');
  return (
    isDeal(main) &&
    !!main.to &&
    !!main.from &&
    first?.type === 'CLUB' &&
    !isParty(first.value, main)
  );
}

/** "No bid yet" and "they do not want to sell" leave a club's interest standing. */
const outrunsInterest = (words: Token[], main: Claim): boolean =>
  isDeal(main) &&
  phaseReached(main) === 'interest' &&
  footingOf(main) === 'loose' &&
  (main.step === 'done' ? main.lead === 'buyer' : !reaches(main.step, 'talks')) &&
  words.some(isLaterStep) &&
  !words.some(isResolve) &&
  words.every((word) => isLaterStep(word) || !isOfDeal(word));

function castsDoubtOn(main: Claim, { tokens, background, link, isAside }: Unread): boolean {
  // What came before the news cannot take it back. A "who" or a "which" may tell what came after.
  const isRelative = RELATIVE.has(link) && tokens.some(isOfDeal) && !tokens.some(isDated);
  if (background && !isRelative && link !== 'which' && !tokens.some(isPresent)) return false;
  const footing = footingOf(main);
  const cues = cuesIn(tokens);
  const words = tokens.filter(({ key }) => /\w/.test(key) && key !== link && !TURNS.has(key));
  const isOfMatter =
    words.some(isDeal(main) ? isOfDeal : isOfFitness) || words.length < SHORTEST_REMARK;
  const isSettled = isHalted(main) || (footing === 'finished' && !!main.official);
  if (isThirdClubs(tokens, main) && footing !== 'pending') return false;
  if (cues.has('undoing') && !isHalted(main) && (isOfMatter || (isDeal(main) && !isSettled)))
    return true;
  if (
    cues.has('negation') &&
    (footing === 'pending' || isOfMatter) &&
    !outrunsInterest(words, main)
  )
    return true;
  if (
    tokens.some(({ key }) => key === '?') &&
    (words.length < SHORTEST_REMARK || words[0]?.key === 'or')
  )
    return true;
  if (isSettled) return false;
  // "Signs when he turns 18" has not signed.
  if (link === 'when' && isDeal(main) && footing === 'finished' && !main.perfect) return true;
  const isFlat = !main.mood && !main.hedged;
  if (
    cues.has('hedge') &&
    isFlat &&
    footing !== 'loose' &&
    (footing === 'finished' ? isOfMatter : words.some(isAgreement))
  )
    return true;
  const turns = TURNS.has(link) || TURNS.has(tokens[0]?.key ?? '');
  const isAgainst = isDeparture(main.kind) ? words.some(isStaying) : isOfMatter;
  const hasActor = tokens.some((token) =>
    token.type === 'CLUB'
      ? !isParty(token.value, main)
      : token.type === 'PERSON' || token.type === 'ROLE',
  );
  if (footing === 'pending' && turns && (!isAside || isAgainst || hasActor)) return true;
  if (SUBORDINATE.has(link)) return false;
  // "The move is…" in words that are no known kind of progress.
  return (
    isDeal(main) && words.slice(0, 1).some(isSubject) && words.length > 2 && !words.some(isProgress)
  );
}

/** Fails closed: true where unread words might undo, deny or hedge the claim. */
export const isInDoubt = (main: Claim, unread: Unread[]): boolean =>
  unread.some((passage) => castsDoubtOn(main, passage));
