import type { PersonRef } from '@/contract/schemas/news';
import type { Glossary } from '../ingest/glossary/entries';
import { foldName } from '../ingest/glossary/fold-name';
import { perGlossary } from '../ingest/glossary/per-glossary';

const MOST_ID_LENGTH = 100;

/** From the English full name, which no two entries of the glossary share. */
export function personIdOf(name: string): string {
  return foldName(name)
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .slice(0, MOST_ID_LENGTH);
}

export const listedPeople = perGlossary(
  ({ people }) => new Map(people.map((person) => [personIdOf(person.name), person])),
);

export function personRefOf(name: string, glossary: Glossary): PersonRef {
  const id = personIdOf(name);
  const listed = listedPeople(glossary).get(id);
  return { id, name: listed?.name ?? name, nameKo: listed?.nameKo ?? null };
}
