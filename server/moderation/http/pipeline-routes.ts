import { listOf } from '@/contract/schemas/common';
import { sourceState } from '@/contract/schemas/moderation';
import type { Context } from '@/server/context';
import { deskRoutes } from '@/server/desk/routes';
import type { Api } from '@/server/http/api';
import { wholeList } from '@/server/http/paging';
import { pollSource, sourceStates } from '../sources';
import { act } from './guard';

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

  deskRoutes(api, context);
}
