import { idParams, listOf } from '@/contract/schemas/common';
import {
  clubChoice,
  correction,
  deskState,
  itemCounts,
  itemFilters,
  itemRecord,
  itemsQuery,
  nameDraft,
  postDraft,
  unknownName,
} from '@/contract/schemas/desk';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { wholeList } from '../http/paging';
import { readDeskState } from '../ingest/publish/model-state';
import { perform } from '../moderation/action-log';
import { act, moderatorOf } from '../moderation/http/guard';
import { addPost } from './add-post';
import { correctItem } from './correct-item';
import { countItems, findItem, findItems } from './find-items';
import {
  dismissItem,
  hideItem,
  keepTranslation,
  releaseItem,
  restoreItem,
  retryAllItems,
  retryItem,
} from './item-actions';
import { addName, clubChoices, namesToAdd } from './names';

const ITEM_ACTIONS = [
  ['hide', hideItem, 'Hides a published item'],
  ['dismiss', dismissItem, 'Hides a pending, failed or held item'],
  ['restore', restoreItem, 'Undoes a hiding or a dismissal'],
  ['release', releaseItem, 'Lets a held item through as league news'],
  ['retry', retryItem, 'Gives a pending or failed item new attempts, whatever its age'],
  ['keep', keepTranslation, "Closes readers' reports of an item, and leaves its Korean as it is"],
] as const;

function listRoutes(api: Api, context: Context): void {
  api.get(
    '/desk',
    {
      schema: {
        summary: "The model's state, and how much waits for it and for the desk",
        response: { 200: deskState },
      },
    },
    () => readDeskState(context),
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

  api.get(
    '/items/counts',
    {
      schema: {
        summary: 'How many items each source and engine has, under the same filters',
        querystring: itemFilters,
        response: { 200: itemCounts },
      },
    },
    ({ query }) => countItems(context, query),
  );

  api.get(
    '/items/:id',
    { schema: { summary: 'One item', params: idParams, response: { 200: itemRecord } } },
    ({ params }) => findItem(context, params.id),
  );
}

function itemRoutes(api: Api, context: Context): void {
  api.post(
    '/items',
    {
      schema: {
        summary: 'Adds a post that no source brought, and gives its first item',
        body: postDraft,
        response: { 200: itemRecord },
      },
    },
    async (request) => {
      const { subjectId } = await perform(context, moderatorOf(request), addPost(request.body));
      return findItem(context, subjectId!);
    },
  );

  api.post(
    '/items/retry',
    { schema: { summary: 'Gives every pending and failed item new attempts' } },
    async (_request, reply) => {
      const detail = String(await retryAllItems(context));
      return act(context, reply, async () => ({ action: 'items_retried', detail }));
    },
  );

  api.put(
    '/items/:id',
    {
      schema: {
        summary: 'Corrects an item, or writes and publishes one that is pending, failed or held',
        params: idParams,
        body: correction,
      },
    },
    ({ params, body }, reply) => act(context, reply, correctItem(params.id, body)),
  );

  for (const [verb, action, summary] of ITEM_ACTIONS) {
    api.post(`/items/:id/${verb}`, { schema: { summary, params: idParams } }, ({ params }, reply) =>
      act(context, reply, action(params.id)),
    );
  }
}

function nameRoutes(api: Api, context: Context): void {
  api.get(
    '/names/clubs',
    { schema: { summary: "The glossary's clubs", response: { 200: listOf(clubChoice) } } },
    async () => wholeList(clubChoices(context)),
  );

  api.get(
    '/names/unknown',
    {
      schema: {
        summary: 'The latest subjects of the news that the glossary lacks',
        response: { 200: listOf(unknownName) },
      },
    },
    async () => wholeList(await namesToAdd(context)),
  );

  api.post(
    '/names',
    { schema: { summary: 'Adds a person to the glossary', body: nameDraft } },
    ({ body }, reply) => act(context, reply, addName(body)),
  );
}

export function deskRoutes(api: Api, context: Context): void {
  for (const addRoutes of [listRoutes, itemRoutes, nameRoutes]) addRoutes(api, context);
}
