import type { Glossary, Named } from '@/server/ingest/glossary/entries';
import type { Mention, Sentence } from '@/server/ingest/understand/reading';
import { ANY_AMOUNT, termsIn, type UsedTerm, wordsOf } from './terms';

/** An original sentence, with what the prompt, the house style and the checks need to know of it. */
export interface Source extends Sentence {
  glossary: Glossary;
  /** The glossary's terms that it uses, each with the phrase that matched. */
  terms: UsedTerm[];
  /** Its post is about a move that is not yet complete. */
  moveIsOpen: boolean;
  /** Whether it may name the entry, even by a surname or nickname that was left unresolved. */
  mayName: (entry: Named) => boolean;
}

export function entryOf(mention: Mention): Named | null {
  switch (mention.kind) {
    case 'club':
      return mention.club;
    case 'person':
      return mention.entry;
    case 'reporter':
      return mention.reporter;
    case 'country':
      return mention.country;
    case 'competition':
      return mention.competition;
    case 'amount':
      return null;
  }
}

/** The text with these mentions blanked out, so that offsets still hold. */
export function without(text: string, spans: readonly { start: number; end: number }[]): string {
  return spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );
}

const spaced = (text: string): string => ` ${wordsOf(text)} `;

function looseNamesOf(entry: Named): string[] {
  const names = [entry.name, ...entry.aliases];
  if ('weakAliases' in entry) return [...names, ...(entry.weakAliases as string[])];
  if (!('shortName' in entry)) return names;
  const goesByGivenName = entry.nameKo.startsWith(`${entry.shortKo} `);
  return [
    ...names,
    entry.shortName as string,
    ...(goesByGivenName ? entry.name.split(' ', 1) : []),
  ];
}

/** The text with a mark in the place of each name and amount, which are no part of any term. */
function withMarks({ text, mentions }: Sentence): string {
  return mentions.reduceRight(
    (rest, { kind, start, end }) =>
      `${rest.slice(0, start)} ${kind === 'amount' ? ANY_AMOUNT : 'name'} ${rest.slice(end)}`,
    text,
  );
}

export function sourceOf(sentence: Sentence, glossary: Glossary, moveIsOpen = false): Source {
  const { text, mentions } = sentence;
  const entries = new Set(mentions.map(entryOf));
  const unresolved = spaced(without(text, mentions.filter(entryOf)));
  return {
    ...sentence,
    glossary,
    moveIsOpen,
    terms: termsIn(withMarks(sentence), glossary),
    mayName: (entry) =>
      entries.has(entry) || looseNamesOf(entry).some((name) => unresolved.includes(spaced(name))),
  };
}
