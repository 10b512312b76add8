import { idParams, listOf } from '@/contract/schemas/common';
import {
  newerCount,
  newerQuery,
  newsDetail,
  newsItem,
  newsQuery,
  reelsQuery,
} from '@/contract/schemas/news';
import type { Context } from '../context';
import type { Api } from '../http/api';
import type { ReplyCache } from '../http/reply-cache';
import { newsDetailOf } from './detail';
import { countNewer, feedPage, reelsPage } from './feed';

export function newsRoutes(api: Api, context: Context, cache: ReplyCache): void {
  const page = { 200: listOf(newsItem) };

  api.get(
    '/news',
    { schema: { summary: 'The feed, newest first', querystring: newsQuery, response: page } },
    (request, reply) => cache.answer(request, reply, () => feedPage(context, request.query)),
  );

  api.get(
    '/news/newer',
    {
      schema: {
        summary: 'How many items would appear above a place in the feed',
        querystring: newerQuery,
        response: { 200: newerCount },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, async () => ({
        count: await countNewer(context, request.query),
      })),
  );

  api.get(
    '/news/:id',
    {
      schema: {
        summary: 'An item, with its original sentences and its story so far',
        params: idParams,
        response: { 200: newsDetail },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, () => newsDetailOf(context, request.params.id)),
  );

  api.get(
    '/reels',
    { schema: { summary: "Each story's newest item", querystring: reelsQuery, response: page } },
    (request, reply) => cache.answer(request, reply, () => reelsPage(context, request.query)),
  );
}
