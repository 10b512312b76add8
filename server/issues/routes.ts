import { idParams, listOf } from '@/contract/schemas/common';
import { clusterDetail, clustersQuery, issueCluster } from '@/contract/schemas/news';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { wholeList } from '../http/paging';
import type { ReplyCache } from '../http/reply-cache';
import { clusterDetailOf, hotIssues } from './hot-issues';

export function issueRoutes(api: Api, context: Context, cache: ReplyCache): void {
  api.get(
    '/clusters',
    {
      schema: {
        summary: 'Hot issues, by score',
        querystring: clustersQuery,
        response: { 200: listOf(issueCluster) },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, () => hotIssues(context, request.query).then(wholeList)),
  );

  api.get(
    '/clusters/:id',
    {
      schema: {
        summary: 'A story, with its merged summary and its items',
        params: idParams,
        response: { 200: clusterDetail },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, () => clusterDetailOf(context, request.params.id)),
  );
}
