import type { Club, Glossary, Person } from './entries';
import { foldName } from './fold-name';
import { indexBy, perGlossary } from './per-glossary';

const CLUB_SUFFIXES = /\b(?:a?fc|cf|football club)\b/g;

const clubKey = (name: string): string =>
  foldName(foldName(name).replace('&', ' and ').replace(CLUB_SUFFIXES, ''));

const indexesOf = perGlossary(({ clubs, people }) => ({
  clubs: indexBy(clubs, (club) => [club.id, club.name, ...club.aliases].map(clubKey)),
  fullNames: indexBy(people, (person) => [person.name, ...person.aliases].map(foldName)),
  surnames: indexBy(people, (person) => {
    const words = foldName(person.name).split(' ');
    return [foldName(person.shortName), ...words.map((_, start) => words.slice(start).join(' '))];
  }),
}));

function only<Entry>(entries: Entry[] = []): Entry | null {
  return entries.length === 1 ? (entries[0] ?? null) : null;
}

/** The club that a fixture list calls "Arsenal FC" or "Wolves". A weak alias finds nothing. */
export function findClub(glossary: Glossary, nameOrAlias: string): Club | null {
  return only(indexesOf(glossary).clubs.get(clubKey(nameOrAlias)));
}

/** The person that a line-up calls "Erling Haaland" or "E. Haaland", or null when in doubt. */
export function findPerson(glossary: Glossary, name: string, clubId?: string): Person | null {
  const { fullNames, surnames } = indexesOf(glossary);
  const key = foldName(name);
  const [, initial = '', surname = key] = /^(\p{L}) (?:\p{L} )*(.+)$/u.exec(key) ?? [];
  const isWhole = !initial && key.includes(' ');
  const bySurname = (surnames.get(surname) ?? []).filter((person) =>
    [person.name, ...person.aliases].some((known) => foldName(known).startsWith(initial)),
  );
  const atClub = bySurname.filter((person) => person.clubId === clubId);
  const byFullName = only(fullNames.get(key));
  return isWhole
    ? (byFullName ?? only(atClub) ?? only(bySurname))
    : (only(atClub) ?? byFullName ?? only(bySurname));
}
