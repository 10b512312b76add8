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

/** Whether a given name, folded, is this person's cut short (Dom) or misspelled (Victor for Vitor). */
export function isVariantOf(given: string, person: Person): boolean {
  const [listed = '', surname] = foldName(person.name).split(' ');
  if (surname === undefined) return false;
  if (given.length === 1 || given.length >= SHORTEST_PET_NAME) {
    if (listed.startsWith(given)) return true;
  }
  return (
    Math.min(given.length, listed.length) >= SHORTEST_MISSPELLING && oneLetterApart(given, listed)
  );
}
