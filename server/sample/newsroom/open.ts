import { and, inArray, like, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Config } from '@/server/config';
import type { Context } from '@/server/context';
import { sourcePosts } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import type { Source } from '@/server/ingest/collect/source-list';
import { findPerson, withPeople } from '@/server/ingest/glossary';
import type { Glossary, Reporter } from '@/server/ingest/glossary/entries';
import { perGlossary } from '@/server/ingest/glossary/per-glossary';
import { rememberAll } from '@/server/ingest/publish/sentence-memory';
import { localSite, readersSite } from './addresses';
import { NEWSROOM_PATH, newsroomTable, readPosters, type SamplePoster } from './newsroom';
import { announceChanges } from '@/server/live/changes';

const POLL_EVERY_MS = 3000;
const SOURCE_PREFIX = 'newsroom:';

const personRow = z.object({
  name: z.string(),
  korean: z.string(),
  role: z.enum(['player', 'manager']),
});
const sentenceRow = z.object({ original: z.string(), korean: z.string() });

function reporterOf({ name, korean, format, outlet }: SamplePoster): Reporter {
  return {
    ...{ name, nameKo: korean, shortKo: korean, aliases: [], rivalsKo: [], handles: [] },
    ...{ outlet: outlet ?? null, sites: [], paywalled: false },
    kind: format && format !== 'bluesky' ? 'outlet' : 'person',
  };
}

/** The invented people and posters join the glossary. A moderator's spelling still wins. */
const withInventedNames = perGlossary((glossary): Glossary => {
  const people = newsroomTable('people', personRow)
    .filter(({ name }) => !findPerson(glossary, name))
    .map(({ name, korean, role }) => ({ name, nameKo: korean, role }));
  const reporters = [...glossary.reporters, ...readPosters().map(reporterOf)];
  return withPeople({ ...glossary, reporters }, people);
});

/** The sample needs no model, so the default one is fetched only for the operator's own sources. */
function withoutDownload(config: Config): Config {
  const { translator, settings } = config;
  const isDefault = translator.kind === 'in-process' && translator.model === null;
  return isDefault && !settings.SOURCES ? { ...config, translator: { kind: 'none' } } : config;
}

/** The server may have started on another port, and the stored links must open at once. */
async function relink({ db, events }: Context, site: string): Promise<void> {
  const { originalUrl, sourcePostId } = newsItems;
  const samplePosts = db
    .select({ id: sourcePosts.id })
    .from(sourcePosts)
    .where(like(sourcePosts.sourceId, `${SOURCE_PREFIX}%`));
  await db
    .update(newsItems)
    .set({
      originalUrl: sql`${site}::text || substring(${originalUrl} from ${`.*${NEWSROOM_PATH}(/.*)`}::text)`,
    })
    .where(and(inArray(sourcePostId, samplePosts), not(like(originalUrl, `${site}/%`))));
  announceChanges(events, 'news');
}

/** Readies the sample newsroom, and gives its feeds and the context in which to collect them. */
export async function openNewsroom(
  context: Context,
  ownUrl: string | null,
): Promise<{ context: Context; sources: Source[] }> {
  const { config, db } = context;
  const port = ownUrl ? Number(new URL(ownUrl).port || 80) : config.settings.PORT;
  const postSite = readersSite(config, port);
  // A worker that listens on no port collects from the API's process.
  const feedSite = ownUrl ? localSite(config, port) : postSite;
  await relink(context, postSite);
  const pairs = newsroomTable('korean', sentenceRow);
  await rememberAll(db, new Map(pairs.map(({ original, korean }) => [original, korean])));

  const sources = readPosters()
    .filter(({ format }) => format)
    .map(({ id, name }) => ({
      ...{ id: SOURCE_PREFIX + id, name, address: `${feedSite}/feeds/${id}`, postSite },
      ...{ imagesAllowed: true, privateAllowed: true, intervalMs: POLL_EVERY_MS },
    }));
  const glossary = (): Glossary => withInventedNames(context.glossary());
  return { context: { ...context, config: withoutDownload(config), glossary }, sources };
}
