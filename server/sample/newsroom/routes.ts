import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { found } from '@/server/http/refusal';
import { digestOf } from '@/server/ingest/digest';
import { localSite, readersSite } from './addresses';
import { articlePage } from './article-page';
import { RENDERERS } from './feeds';
import { NEWSROOM_PATH, readPosters, type SamplePost, schedule } from './newsroom';
import { drawPicture, type Scene, SCENES } from './pictures';

const keyed = { schema: { hide: true, params: z.object({ key: z.string() }) } };

/** The sample's publishers: their feeds, their articles and their pictures. */
export function newsroomRoutes(api: Api, context: Context): void {
  const { config, clock } = context;
  if (config.mode !== 'sample') return;
  const posters = readPosters();
  const pictures = new Map<Scene, Buffer>();
  let scheduled: SamplePost[] | undefined;
  const postedSoFar = async (): Promise<SamplePost[]> =>
    (scheduled ??= await schedule(context)).filter(({ at }) => at <= clock());

  api.get(`${NEWSROOM_PATH}/feeds/:key`, keyed, async (request, reply) => {
    const poster = found(posters.find(({ id }) => id === request.params.key));
    const posts = (await postedSoFar()).filter(({ source }) => source === poster.id);
    const { port } = api.server.address() as AddressInfo;
    const sites = { pages: readersSite(config, port), pictures: localSite(config, port) };
    const { type, body } = RENDERERS[found(poster.format)](poster, posts, sites);
    const etag = `"${digestOf(body, sites)}"`;
    if (request.headers['if-none-match'] === etag) return reply.status(304).send();
    return reply.type(`${type}; charset=utf-8`).header('etag', etag).send(body);
  });

  for (const path of ['articles/:key', 'profile/:handle/post/:key']) {
    api.get(`${NEWSROOM_PATH}/${path}`, keyed, async (request, reply) => {
      const post = found((await postedSoFar()).find(({ key }) => key === request.params.key));
      return reply.type('text/html; charset=utf-8').send(articlePage(post));
    });
  }

  api.get(`${NEWSROOM_PATH}/pictures/:key`, keyed, async (request, reply) => {
    const scene = found(SCENES.find((name) => name === request.params.key));
    if (!pictures.has(scene)) pictures.set(scene, await drawPicture(scene));
    return reply.type('image/png').send(pictures.get(scene));
  });
}
