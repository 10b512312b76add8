import { z } from 'zod';
import { listOf } from '@/contract/schemas/common';
import {
  sourceChoice,
  sourceDraft,
  sourcePause,
  sourceState,
  sourceTrial,
} from '@/contract/schemas/sources';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { wholeList } from '@/server/http/paging';
import { type RateLimit, spend } from '@/server/http/rate-limit';
import { settingsOf } from '@/server/ingest/collect/source-table';
import { perform } from '../action-log';
import { act, moderatorOf } from '../http/guard';
import {
  addTypedSource,
  findSource,
  pauseSource,
  pollSource,
  removeSource,
  sourceStates,
  typedSource,
} from './actions';
import { trySource } from './trial';

const TRIALS: RateLimit = {
  action: 'source_trial',
  most: 20,
  perSeconds: 60,
  refusal: 'rate_limited',
};

/** An id is often an address, so it goes in the body and not in the path. */
export function sourceRoutes(api: Api, context: Context): void {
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
    '/sources',
    { schema: { summary: 'Adds a source, which is polled at once', body: sourceDraft } },
    ({ body }, reply) => act(context, reply, addTypedSource(body)),
  );

  api.post(
    '/sources/try',
    {
      schema: {
        summary: 'Shows what a source, listed or not, would publish. Stores nothing',
        body: z.union([sourceChoice, sourceDraft]),
        response: { 200: sourceTrial },
      },
    },
    async (request) => {
      const { body } = request;
      const source =
        'id' in body ? await findSource(context, body.id) : settingsOf(typedSource(body));
      const moderator = moderatorOf(request);
      await spend(context.db, TRIALS, moderator, context.clock());
      await perform(context, moderator, async () => ({
        action: 'source_tried',
        detail: source.name,
      }));
      return trySource(context, source);
    },
  );

  api.post(
    '/sources/poll',
    { schema: { summary: 'Makes a source due at once', body: sourceChoice } },
    ({ body }, reply) => act(context, reply, pollSource(body.id)),
  );

  api.post(
    '/sources/pause',
    { schema: { summary: 'Pauses or resumes the polling of a source', body: sourcePause } },
    ({ body }, reply) => act(context, reply, pauseSource(body.id, body.paused)),
  );

  api.post(
    '/sources/remove',
    { schema: { summary: 'Removes a source that was added here', body: sourceChoice } },
    ({ body }, reply) => act(context, reply, removeSource(body.id)),
  );
}
