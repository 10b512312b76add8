import { LRUCache } from 'lru-cache';
import { idParams, type ClubRef } from '@/contract/schemas/common';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { spend, type RateLimit } from '@/server/http/rate-limit';
import { found } from '@/server/http/refusal';
import { digestOf } from '@/server/ingest/digest';
import type { DrawnClub } from '@/server/teams/badge';
import { drawPreview, type Preview } from './draw';
import { findShared, previewOf } from './preview';

const CACHE_BYTES = 8 * 1024 * 1024;
/** For each address. Only a picture that has to be drawn counts. */
const DRAWINGS: RateLimit = {
  action: 'preview',
  most: 60,
  perSeconds: 60,
  refusal: 'rate_limited',
};

export function linkPreviewRoutes(api: Api, context: Context): void {
  /** A stored picture may name a club that has since left the glossary. */
  const clubOf = (club: ClubRef): DrawnClub =>
    context.glossary().clubsById.get(club.id) ?? { ...club, code: '' };
  const cache = new LRUCache<string, Buffer, Preview>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: preview }) => drawPreview(preview, clubOf),
  });

  api.get(
    '/previews/:id.png',
    {
      schema: {
        summary: "A published item's drawn picture, for a link's preview",
        params: idParams,
      },
    },
    async (request, reply) => {
      const preview = previewOf(found(await findShared(context, request.params.id)), context);
      const key = digestOf(preview);
      if (!cache.has(key)) await spend(context.db, DRAWINGS, request.ip, context.clock());
      const png = await cache.forceFetch(key, { context: preview });
      return reply.type('image/png').header('cache-control', 'public, max-age=300').send(png);
    },
  );
}
