import {
  clubPage,
  namedParams,
  personPage,
  posterPage,
  searchQuery,
  searchResults,
} from '@/contract/schemas/lookup';
import { clubPageOf } from '../clubs/page';
import type { Context } from '../context';
import type { Api } from '../http/api';
import type { ReplyCache } from '../http/reply-cache';
import { personPageOf } from '../people/page';
import { posterPageOf } from '../posters/page';
import { search } from './search';

const PAGES = [
  {
    path: '/people/:id',
    summary: 'A person, and their threads with each standing',
    shape: personPage,
    load: personPageOf,
  },
  {
    path: '/clubs/:id',
    summary: "A club's window and absences, from collected reports",
    shape: clubPage,
    load: clubPageOf,
  },
  {
    path: '/posters/:id',
    summary: 'A poster, with their record',
    shape: posterPage,
    load: posterPageOf,
  },
];

export function lookupRoutes(api: Api, context: Context, cache: ReplyCache): void {
  api.get(
    '/search',
    {
      schema: {
        summary: 'People, clubs, posters and items, from the first keystrokes of a query',
        querystring: searchQuery,
        response: { 200: searchResults },
      },
    },
    (request, reply) => cache.answer(request, reply, () => search(context, request.query.q)),
  );

  for (const { path, summary, shape, load } of PAGES) {
    api.get(
      path,
      { schema: { summary, params: namedParams, response: { 200: shape } } },
      (request, reply) =>
        cache.answer(request, reply, () => load(context, request.params.id), [
          'news',
          'waiting',
          'matches',
        ]),
    );
  }
}
