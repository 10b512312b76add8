import { idParams, listOf } from '@/contract/schemas/common';
import {
  copiesQuery,
  newerCount,
  newerQuery,
  newsDetail,
  newsItem,
  newsPage,
  newsQuery,
  waitingPage,
  waitingQuery,
} from '@/contract/schemas/news';
import { reel, reelsQuery } from '@/contract/schemas/stories';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { wholeList } from '../http/paging';
import type { ReplyCache } from '../http/reply-cache';
import { reelsPage } from '../stories/reels';
import { newsDetailOf } from './detail';
import { announcedSince, feedPage } from './feed';
import { newsById } from './present';
import { waitingPageOf } from './waiting';

export function newsRoutes(api: Api, context: Context, cache: ReplyCache): void {
  api.get(
    '/news',
    {
      schema: {
        summary: 'The feed, newest first',
        querystring: newsQuery,
        response: { 200: newsPage },
      },
    },
    (request, reply) => cache.answer(request, reply, () => feedPage(context, request.query)),
  );

  api.get(
    '/news/newer',
    {
      schema: {
        summary: 'What has been announced since a page of the feed was read',
        querystring: newerQuery,
        response: { 200: newerCount },
      },
    },
    (request, reply) => cache.answer(request, reply, () => announcedSince(context, request.query)),
  );

  api.get(
    '/news/waiting',
    {
      schema: {
        summary: 'Reports that have no Korean yet, newest first',
        querystring: waitingQuery,
        response: { 200: waitingPage },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, () => waitingPageOf(context, request.query), [
        'news',
        'waiting',
      ]),
  );

  api.get(
    '/news/copies',
    {
      schema: {
        summary: 'Items by id, as they are now. One that is left out is in no list any more',
        querystring: copiesQuery,
        response: { 200: listOf(newsItem) },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, async () => {
        const items = await newsById(context, request.query.ids.split(','));
        return wholeList([...items.values()]);
      }),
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
    {
      schema: {
        summary: "Each issue as its deciding development's lead, the latest to move first",
        querystring: reelsQuery,
        response: { 200: listOf(reel) },
      },
    },
    (request, reply) => cache.answer(request, reply, () => reelsPage(context, request.query)),
  );
}
