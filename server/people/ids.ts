import type { PersonRef } from '@/contract/schemas/news';
import type { Glossary } from '../ingest/glossary/entries';
import { perGlossary } from '../ingest/glossary/per-glossary';
import { slugOf } from '../slug';

/** From the English full name, which no two entries of the glossary share. */
export const personIdOf = slugOf;

export const listedPeople = perGlossary(
  ({ people }) => new Map(people.map((person) => [personIdOf(person.name), person])),
);

export function personRefOf(name: string, glossary: Glossary): PersonRef {
  const id = personIdOf(name);
  const listed = listedPeople(glossary).get(id);
  return { id, name: listed?.name ?? name, nameKo: listed?.nameKo ?? null };
}
