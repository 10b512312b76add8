import { idParams, listOf } from '@/contract/schemas/common';
import {
  correction,
  itemRecord,
  itemsQuery,
  nameDraft,
  sourceState,
  unknownName,
} from '@/contract/schemas/moderation';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { wholeList } from '@/server/http/paging';
import { namesToAdd } from '@/server/ingest/oversight';
import { correctItem, findItems, hideItem, restoreItem, retryAllItems, retryItem } from '../items';
import { addName } from '../names';
import { pollSource, sourceStates } from '../sources';
import { act } from './guard';

const ITEM_ACTIONS = [
  ['hide', hideItem, 'Hides a published item'],
  ['restore', restoreItem, 'Publishes an item that a moderator hid'],
  ['retry', retryItem, 'Gives a pending or failed item new attempts'],
] as const;

export function pipelineRoutes(api: Api, context: Context): void {
  api.get(
    '/sources',
    {
      schema: {
        summary: "Each source's health, the failing ones first",
        response: { 200: listOf(sourceState) },
      },
    },
    async () => wholeList(await sourceStates(context)),
  );

  api.post(
    '/sources/poll',
    { schema: { summary: 'Makes a source due at once', body: sourceState.pick({ id: true }) } },
    ({ body }, reply) => act(context, reply, pollSource(body.id)),
  );

  api.get(
    '/items',
    {
      schema: {
        summary: 'The news items of one status, newest first, with their originals',
        querystring: itemsQuery,
        response: { 200: listOf(itemRecord) },
      },
    },
    ({ query }) => findItems(context, query),
  );

  api.post(
    '/items/retry',
    { schema: { summary: 'Gives every pending and failed item new attempts' } },
    (_request, reply) => act(context, reply, retryAllItems),
  );

  api.put(
    '/items/:id',
    { schema: { summary: "Corrects an item's Korean", params: idParams, body: correction } },
    ({ params, body }, reply) => act(context, reply, correctItem(params.id, body)),
  );

  for (const [verb, action, summary] of ITEM_ACTIONS) {
    api.post(`/items/:id/${verb}`, { schema: { summary, params: idParams } }, ({ params }, reply) =>
      act(context, reply, action(params.id)),
    );
  }

  api.get(
    '/names/unknown',
    {
      schema: {
        summary: 'The latest subjects of the news that the glossary lacks',
        response: { 200: listOf(unknownName) },
      },
    },
    async () => {
      const names = await namesToAdd(context);
      return wholeList(names.map((name) => ({ ...name, seenAt: name.seenAt.toISOString() })));
    },
  );

  api.post(
    '/names',
    { schema: { summary: 'Adds a person to the glossary', body: nameDraft } },
    ({ body }, reply) => act(context, reply, addName(body)),
  );
}
