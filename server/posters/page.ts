import { min } from 'drizzle-orm';
import type { PosterPage } from '@/contract/schemas/lookup';
import type { Poster } from '@/contract/schemas/news';
import { RECORD_COUNTS, type RecordCount } from '@/contract/steps';
import type { Context } from '../context';
import { newsItems } from '../db/schema/news';
import { Refusal } from '../http/refusal';
import type { Glossary } from '../ingest/glossary/entries';
import { perGlossary } from '../ingest/glossary/per-glossary';
import { isPublished } from '../news/present';
import { archivedName } from '../search/names';
import { slugOf } from '../slug';
import { sizesOf } from '../stories/lists';

const listedPosters = perGlossary(
  ({ reporters }) => new Map(reporters.map((reporter) => [slugOf(reporter.name), reporter])),
);

function posterNamed(name: string, glossary: Glossary): Poster {
  const id = slugOf(name);
  return { id, name, nameKo: listedPosters(glossary).get(id)?.nameKo ?? null };
}

export async function posterPageOf({ db, glossary }: Context, id: string): Promise<PosterPage> {
  const listed = listedPosters(glossary()).get(id);
  const poster = listed
    ? posterNamed(listed.name, glossary())
    : await archivedName(db, 'poster', id);
  if (!poster) throw new Refusal('not_found', 'No poster has this id');
  const sizes = await sizesOf(
    db,
    RECORD_COUNTS.map((count) => `${count}:${id}` as const),
  );
  const counts = Object.fromEntries(RECORD_COUNTS.map((count) => [count, sizes(`${count}:${id}`)]));
  const [archive] = await db
    .select({ since: min(newsItems.sortAt) })
    .from(newsItems)
    .where(isPublished);
  return {
    ...poster,
    outlet: listed?.outlet ? posterNamed(listed.outlet, glossary()) : null,
    note: listed?.note ?? null,
    record: {
      ...(counts as Record<RecordCount, number>),
      since: archive?.since?.toISOString() ?? null,
    },
  };
}
