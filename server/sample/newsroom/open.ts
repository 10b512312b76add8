import { and, inArray, like, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Config } from '@/server/config';
import type { Context } from '@/server/context';
import { sourcePosts } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import type { Source } from '@/server/ingest/collect/source-list';
import { rememberAll } from '@/server/ingest/publish/sentence-memory';
import { announceChanges } from '@/server/live/changes';
import { localSite, readersSite } from './addresses';
import { NEWSROOM_PATH, newsroomTable, readPosters } from './newsroom';

const POLL_EVERY_MS = 3000;
const SOURCE_PREFIX = 'newsroom:';

const sentenceRow = z.object({ original: z.string(), korean: z.string() });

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
  return { context: { ...context, config: withoutDownload(config) }, sources };
}
