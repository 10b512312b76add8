import { MATCH_NEWS_HOURS } from '@/contract/limits';
import { idParams, listOf, pageQuery } from '@/contract/schemas/common';
import { match } from '@/contract/schemas/matches';
import { newsItem } from '@/contract/schemas/news';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { wholeList } from '../http/paging';
import type { ReplyCache } from '../http/reply-cache';
import { findMatch, LISTED_EACH_WAY, listMatches, relatedNews } from './queries';

export function matchRoutes(api: Api, context: Context, cache: ReplyCache): void {
  api.get(
    '/matches',
    {
      schema: {
        summary: `The last ${LISTED_EACH_WAY} matches to kick off and the next ${LISTED_EACH_WAY}`,
        description: '`lineups`, `stats` and `events` are filled only by `GET /matches/{id}`.',
        response: { 200: listOf(match) },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, () => listMatches(context).then(wholeList), ['matches']),
  );

  api.get(
    '/matches/:id',
    {
      schema: {
        summary: 'A match, with its line-ups, statistics and events',
        params: idParams,
        response: { 200: match },
      },
    },
    (request, reply) => {
      const { id } = request.params;
      return cache.answer(request, reply, () => findMatch(context, id), ['matches', `match:${id}`]);
    },
  );

  api.get(
    '/matches/:id/news',
    {
      schema: {
        summary: `News of either club within ${MATCH_NEWS_HOURS} hours of the kick-off`,
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(newsItem) },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, () =>
        relatedNews(context, request.params.id, request.query.cursor),
      ),
  );
}
