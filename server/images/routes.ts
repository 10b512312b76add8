import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { idParams } from '@/contract/schemas/common';
import type { Context } from '../context';
import { sourcePosts, sources } from '../db/schema/ingest';
import { newsItems } from '../db/schema/news';
import type { Api } from '../http/api';
import { found } from '../http/refusal';
import { isPublished } from '../news/present';
import { messageOf } from '../operator-error';
import { fetchImage } from './fetch-image';

const CACHE_BYTES = 32 * 1024 * 1024;
/** A picture that could not be had is not asked for again by every reader. */
const RETRY_AFTER_MS = 5 * 60_000;
const ENTRY_BYTES = 1024;

interface Picture {
  url: string;
  trusted: string | null;
}

async function pictureOf({ db }: Context, itemId: string): Promise<Picture | null> {
  const [row] = await db
    .select({ url: sourcePosts.imageUrl, address: sources.address, open: sources.privateAllowed })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .innerJoin(sources, eq(sources.id, sourcePosts.sourceId))
    .where(and(eq(newsItems.id, itemId), isPublished, eq(sources.imagesAllowed, true)));
  return row?.url ? { url: row.url, trusted: row.open ? row.address : null } : null;
}

/** Pictures come through us, so that no reader's address reaches a publisher. */
export function imageRoutes(api: Api, context: Context): void {
  const cache = new LRUCache<string, { jpeg: Buffer | null }, Picture>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ jpeg }) => ENTRY_BYTES + (jpeg?.length ?? 0),
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { url, trusted }, options }) {
      try {
        return { jpeg: await fetchImage(url, trusted) };
      } catch (error) {
        context.log.warn({ url }, `Cannot use a picture: ${messageOf(error)}`);
        options.ttl = RETRY_AFTER_MS;
        return { jpeg: null };
      }
    },
  });

  api.get(
    '/images/:id',
    { schema: { summary: "A published item's picture, as JPEG", params: idParams } },
    async (request, reply) => {
      const picture = found(await pictureOf(context, request.params.id));
      const cached = await cache.fetch(`${picture.trusted} ${picture.url}`, { context: picture });
      const jpeg = found(cached?.jpeg);
      return reply.type('image/jpeg').header('cache-control', 'public, max-age=3600').send(jpeg);
    },
  );
}
