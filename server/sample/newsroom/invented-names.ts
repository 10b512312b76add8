import { z } from 'zod';
import { findPerson, withPeople } from '@/server/ingest/glossary';
import type { Glossary, Reporter } from '@/server/ingest/glossary/entries';
import { newsroomTable, readPosters, type SamplePoster } from './newsroom';

const personRow = z.object({
  name: z.string(),
  korean: z.string(),
  role: z.enum(['player', 'manager']),
});

function reporterOf({ name, korean, format, outlet, note }: SamplePoster): Reporter {
  return {
    ...{ name, nameKo: korean, shortKo: korean, aliases: [], rivalsKo: [], handles: [] },
    ...{ outlet: outlet ?? null, sites: [], paywalled: false, note: note ?? null },
    kind: format && format !== 'bluesky' ? 'outlet' : 'person',
  };
}

/** The sample's people and posters join the glossary. */
export function withInventedNames(glossary: Glossary): Glossary {
  const people = newsroomTable('people', personRow)
    .filter(({ name }) => !findPerson(glossary, name))
    .map(({ name, korean, role }) => ({ name, nameKo: korean, role }));
  const reporters = [...glossary.reporters, ...readPosters().map(reporterOf)];
  return withPeople({ ...glossary, reporters }, people);
}
