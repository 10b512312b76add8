import { idParams, listOf } from '@/contract/schemas/common';
import { poll, pollsQuery, voteRequest } from '@/contract/schemas/polls';
import { optionalViewer, requireActiveMember } from '../accounts/guards';
import type { Context } from '../context';
import { type Api, MEMBERS_ONLY } from '../http/api';
import { openedPoll, openedPolls } from './queries';
import { castVote } from './votes';

export function pollRoutes(api: Api, context: Context): void {
  api.get(
    '/polls',
    {
      schema: {
        summary: 'Open and closed polls, newest first',
        querystring: pollsQuery,
        response: { 200: listOf(poll) },
      },
    },
    async (request) => {
      const viewer = await optionalViewer(context, request);
      return openedPolls(context, request.query, viewer?.userId ?? null);
    },
  );

  api.get(
    '/polls/:id',
    { schema: { summary: 'A poll', params: idParams, response: { 200: poll } } },
    async (request) => {
      const viewer = await optionalViewer(context, request);
      return openedPoll(context, request.params.id, viewer?.userId ?? null);
    },
  );

  api.post(
    '/polls/:id/vote',
    {
      schema: {
        summary: 'Vote, once',
        security: MEMBERS_ONLY,
        params: idParams,
        body: voteRequest,
        response: { 200: poll },
      },
    },
    async (request) => {
      const { userId } = await requireActiveMember(context, request);
      return castVote(context, userId, request.params.id, request.body.optionId);
    },
  );
}
