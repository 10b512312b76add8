import type { Person } from '@/server/ingest/glossary/entries';
import { foldName } from '@/server/ingest/glossary/fold-name';

const SHORTEST_PET_NAME = 3;
/** In a shorter name, one letter makes another name: Jon and Jan. */
const SHORTEST_MISSPELLING = 5;

function oneLetterApart(a: string, b: string): boolean {
  const from = [...a].findIndex((letter, at) => letter !== b[at]);
  if (from < 0) return b.length - a.length <= 1;
  const [restA, restB] = [a.slice(from), b.slice(from)];
  return restA.slice(1) === restB.slice(1) || restA.slice(1) === restB || restA === restB.slice(1);
}

/**
 * The one person whom a given name, cut short (Dom) or misspelled (Victor for Vitor), can mean among
 * those with a surname. A common surname has bearers outside the glossary, so only an initial will do.
 */
export function personByVariant(given: string, namesakes: Person[]): Person | null {
  const matches = namesakes.filter((person) => {
    const [listed = '', surname] = foldName(person.name).split(' ');
    if (surname === undefined) return false;
    if (given.length === 1) return listed.startsWith(given);
    if (namesakes.length > 1) return false;
    if (given.length >= SHORTEST_PET_NAME && listed.startsWith(given)) return true;
    return (
      Math.min(given.length, listed.length) >= SHORTEST_MISSPELLING && oneLetterApart(given, listed)
    );
  });
  return matches.length === 1 ? (matches[0] ?? null) : null;
}
