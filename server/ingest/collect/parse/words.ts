import { type Entry, plain } from './entry';
import { webLink } from './links';
import { lettersOf, oneLine, plainText } from './text';

const EXCERPT_END = /(?:…|\.{3})\]?(?:\n|$)/;
const SIGNED_TITLE = /^(.+) [-–—|] (.{2,60}?)$/;
/** A clause with one of these is about the article, and not about football. */
const POINTING =
  /\b(?:story|piece|column|article|read|newsletter|thread|details|analysis|interview|icymi|from me|(?:latest|more) (?:on|here|from))\b/i;
/** Whoever shares an article with such a remark is not reporting what it says. */
const DISPUTING =
  /n['’]t\b|\?|\b(?:not?|never|false|untrue|wrong|nonsense|rubbish|fake|lol|doubt\w*|den(?:y|ies|ied)|unlikely|inaccurate|wide of the mark)\b/i;
const NAME_OR_FIGURE = /\s(?:\p{Lu}\p{L}|\S?\d)/u;
const CLAUSE_WORDS = { fewest: 4, mostInTeaser: 15 };

/** What a post says. */
export interface Words {
  title: string;
  text: string;
}

function bodyOf({ bodies }: Entry, isAccount: boolean): string {
  const texts = bodies.map((body) => plainText(body, isAccount)).filter(Boolean);
  return texts.find((text) => !EXCERPT_END.test(text)) ?? texts.at(-1) ?? '';
}

/** A headline less the " - Touchline Post" that closes it. */
function unsigned(title: string, isPublisher: (signature: string) => boolean): string {
  const [, headline, signature] = SIGNED_TITLE.exec(title) ?? [];
  return headline && signature && isPublisher(signature) ? headline : title;
}

function reportsItself(clause: string): boolean {
  const { length } = clause.match(/\p{L}\S*/gu) ?? [];
  if (length > CLAUSE_WORDS.mostInTeaser) return true;
  return length >= CLAUSE_WORDS.fewest && NAME_OR_FIGURE.test(clause) && !POINTING.test(clause);
}

/** The card's words, where the post's own only point at it. */
function cardWords({ card }: Entry, own: string): Words | null {
  if (!card || DISPUTING.test(own)) return null;
  if (own.split(/(?<=[.!:])\s|\n/).some((clause) => reportsItself(clause.trim()))) return null;
  const host = lettersOf(webLink(card.link)?.hostname ?? '');
  const isSite = (signature: string): boolean =>
    host.includes(lettersOf(signature.replace(/^the /i, '').split(' ')[0]!));
  const title = unsigned(oneLine(plainText(plain(card.title))), isSite);
  return title ? { title, text: plainText(plain(card.description)) } : null;
}

/** An aggregator signs the headline with the publisher, and may give only those two as the text. */
function aggregatedWords({ title, text }: Words, origin: string): Words {
  const headline = unsigned(title, (signature) => lettersOf(signature) === lettersOf(origin));
  const repeats = lettersOf(text).startsWith(lettersOf(headline + origin));
  return { title: headline, text: repeats ? '' : text };
}

/** An entry's headline, which an account's own post lacks, and its text. */
export function wordsOf(entry: Entry, onTimeline: boolean): Words {
  const [title, text] = [oneLine(plainText(entry.title)), bodyOf(entry, onTimeline)];
  // A bridge makes a title out of the start of the post.
  if (onTimeline) return cardWords(entry, text) ?? { title: '', text: text || title };
  const origin = plainText(plain(entry.origin));
  return origin ? aggregatedWords({ title, text }, origin) : { title, text };
}
