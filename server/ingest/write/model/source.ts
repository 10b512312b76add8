import { foldName } from '@/server/ingest/glossary';
import type { Glossary, Named, Term } from '@/server/ingest/glossary/entries';
import type { Mention, Sentence } from '@/server/ingest/understand/reading';

/** An original sentence, with what the prompt, the house style and the checks need to know of it. */
export interface Source extends Sentence {
  glossary: Glossary;
  /** The glossary's terms that it uses, each with the phrase that matched. */
  terms: { phrase: string; term: Term }[];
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

const wordsOf = (text: string): string =>
  ` ${foldName(text.replace(/['’]s\b/g, '')).replace(/[^\p{L}\d]+/gu, ' ')} `;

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

export function sourceOf(sentence: Sentence, glossary: Glossary): Source {
  const { text, mentions } = sentence;
  const entries = new Set(mentions.map(entryOf));
  const unresolved = wordsOf(without(text, mentions.filter(entryOf)));
  const plainWords = wordsOf(without(text, mentions));
  const matches = glossary.terms.flatMap((term) => {
    const phrase = term.english.find((english) => plainWords.includes(wordsOf(english)));
    return phrase ? [{ phrase, term }] : [];
  });
  const isInsideAnother = (phrase: string): boolean =>
    matches.some((other) => other.phrase !== phrase && other.phrase.includes(phrase));
  return {
    ...sentence,
    glossary,
    terms: matches.filter(({ phrase }) => !isInsideAnother(phrase)),
    mayName: (entry) =>
      entries.has(entry) || looseNamesOf(entry).some((name) => unresolved.includes(wordsOf(name))),
  };
}
