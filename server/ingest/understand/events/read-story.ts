import { isDeal, type Absence, type Deal, type Figure, type NewsEvent, type Notice } from './event';
import { growDeal } from './grow-deal';
import { checkAbsence, checkNotice, growAbsence, growNotice } from './grow-season';
import { isHalted, phaseOf } from './kinds';
import type { ParsedPost } from './parse-post';
import type { Passage } from './parser/passages';
import { anyOf, type Token } from './parser/tokens';
import { canBe, isParty, scopeOf } from './people';
import { setOf } from './phrases/vocabulary';
import { readAdjuncts } from './read-adjuncts';
import { withTrueFee, type Grown } from './terms';
import { harmlessIn, isInDoubt, withUnreadLoan } from './unread';

type Told = Deal | Absence | Notice;

const isDealWord = anyOf(
  'deal|move|transfer|sign|signs|signed|signing|join|joining|fee|loan|contract|agreement|agreed|MONEY',
);

/** Null where the words of a move are used of something else. */
function checkDeal(main: Deal, tokens: Token[]): Deal | null {
  const { kind, step, mood, lead, to } = main;
  const text = ` ${tokens.map(({ key }) => key).join(' ')} `;
  const has = (words: string): boolean => text.includes(` ${words} `);
  const tellsOfDeal = tokens.some(isDealWord) || has('from CLUB');
  // Medical tests may be for an injury, and "X joins Y on 100 goals" names no club.
  if (phaseOf(step) === 'medical' && !tellsOfDeal && (!to || (lead === 'buyer' && has('injury'))))
    return null;
  if (kind === 'move' && lead === 'person' && step === 'done') {
    const isNowhere =
      !to && (!mood || (mood === 'set' && !main.country && !main.competition && !main.basis));
    if (isNowhere || (!tellsOfDeal && (to?.entry === null || has('becomes ROLE')))) return null;
  }
  if (kind === 'recall' && !main.partner && !has('loan')) return null;
  return kind === 'retirement' && has('international') ? null : main;
}

function grow(event: NewsEvent<Told>, passage: Passage, post: ParsedPost): Grown<Told> {
  const { main } = event;
  const { person, otherPeople } = passage.facts ?? {};
  if (person && main.person && !canBe(person, main.person)) return undefined;
  // What is said of one of several is not true of them all.
  const names = (people: Figure[] = []): string => people.map(({ name }) => name).join();
  if (
    names(otherPeople) !== names(main.otherPeople) &&
    (main.otherPeople ?? person?.name !== main.person?.name)
  )
    return undefined;
  if (main.kind === 'absence') return growAbsence(event as NewsEvent<Absence>, passage);
  if (main.kind === 'notice') return growNotice(event as NewsEvent<Notice>, passage);
  const earlier = post.passages.slice(0, post.passages.indexOf(passage));
  const isLead = !!post.headline && passage === post.lead?.passages[0];
  return growDeal(event as NewsEvent<Deal>, passage, earlier, isLead);
}

const MATTERS = setOf('contract|absence|notice|result');

/** A clause that is read, and is about another matter or an earlier step, has accounted for its own cues. */
function isApart({ facts }: Passage, main: Told): boolean {
  const { kind = main.kind, past, perfect, step, basis, lead, club } = facts ?? {};
  if (lead === 'buyer' && club && isHalted({ ...facts }) && !isParty(club, main))
    return isDeal(main) && !!main.to;
  const isEarlierBid =
    !!past && !perfect && step === 'bidRejected' && main.step === 'done' && !main.mood;
  return !basis && (isEarlierBid || (kind !== main.kind && MATTERS.has(kind)));
}

/** Reads the rest of the post into a main claim. Null where anything in it leaves the claim in doubt. */
export function readStory(post: ParsedPost, claim: Told, source: Passage): NewsEvent | null {
  const { sure, possible } = scopeOf(post, claim, source);
  const used = [source];
  const apart: Passage[] = [];
  let event: NewsEvent<Told> = { main: claim, further: [], adjuncts: [], sentences: [] };
  for (const passage of sure.filter((one) => one !== source && one.facts)) {
    const grown = grow(event, passage, post);
    if (grown === null) return null;
    if (grown) used.push(passage);
    else if (isApart(passage, event.main)) apart.push(passage);
    event = grown ?? event;
  }

  const found = readAdjuncts(post, event.main, sure, used);
  const spent = new Set([
    ...found.flatMap(({ words }) => words),
    ...post.sentences.flatMap(({ tokens }) => harmlessIn(tokens, event.main)),
  ]);
  const unread = possible
    .filter((passage) => !used.includes(passage) && !apart.includes(passage))
    .map((passage) => ({
      ...passage,
      isAside:
        passage.link !== '' &&
        passage.start > 0 &&
        !used.some(({ sentence }) => sentence === passage.sentence),
      tokens: passage.tokens.filter((token) => !spent.has(token)),
    }));
  const sureWords = new Set(sure.flatMap(({ tokens }) => tokens));
  const words = post.sentences.map(({ passages }) =>
    passages.filter((one) => possible.includes(one)).flatMap(({ tokens }) => tokens),
  );
  const labelled = post.isColumn ? words.flat() : post.sentences.flatMap(({ tokens }) => tokens);

  let main: Told | null = event.main;
  if (isDeal(main)) {
    main = withUnreadLoan(
      main,
      unread,
      unread.filter(({ tokens }) => tokens.some((token) => sureWords.has(token))),
    );
    main &&= withTrueFee(main, words);
    main &&= checkDeal(main, labelled);
  } else
    main = main.kind === 'absence' ? checkAbsence(main, labelled) : checkNotice(main, labelled);
  // What he has announced of himself stands as firmly as a club's word.
  const isOwnWord = used.some(
    ({ facts }) =>
      facts?.speaker && facts.speaker.name === claim.person?.name && facts.kind === 'exit',
  );
  if (
    !main ||
    isInDoubt(isOwnWord && main.mood === 'set' ? { ...main, official: true } : main, unread)
  )
    return null;

  const sources = [...used, ...found.map(({ passage }) => passage)].map(({ sentence }) => sentence);
  return {
    main,
    further: event.further,
    adjuncts: [...event.adjuncts, ...found.map(({ adjunct }) => adjunct)],
    sentences: post.reading.sentences.filter((sentence) => sources.includes(sentence)),
  };
}
