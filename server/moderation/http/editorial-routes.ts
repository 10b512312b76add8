import { idParams, listOf, pageQuery } from '@/contract/schemas/common';
import { created, noticeDraft, pollDraft } from '@/contract/schemas/moderation';
import { poll } from '@/contract/schemas/polls';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { findPolls } from '@/server/polls/queries';
import { perform } from '../action-log';
import { postNotice, removeNotice } from '../notices';
import { removePoll, writePoll } from '../polls';
import { act, moderatorOf } from './guard';

export function editorialRoutes(api: Api, context: Context): void {
  api.get(
    '/polls',
    {
      schema: {
        summary: 'Every poll, the scheduled ones too',
        querystring: pageQuery,
        response: { 200: listOf(poll) },
      },
    },
    ({ query }) => findPolls(context, undefined, null, query.cursor),
  );

  api.post(
    '/polls',
    { schema: { summary: 'Writes a poll', body: pollDraft, response: { 200: created } } },
    async (request) => {
      const { subjectId } = await perform(context, moderatorOf(request), writePoll(request.body));
      return { id: subjectId! };
    },
  );

  api.delete(
    '/polls/:id',
    { schema: { summary: 'Removes a poll that has not opened', params: idParams } },
    ({ params }, reply) => act(context, reply, removePoll(params.id)),
  );

  api.post(
    '/notices',
    { schema: { summary: 'Posts a notice', body: noticeDraft, response: { 200: created } } },
    async (request) => {
      const { subjectId } = await perform(context, moderatorOf(request), postNotice(request.body));
      return { id: subjectId! };
    },
  );

  api.delete(
    '/notices/:id',
    { schema: { summary: 'Removes a notice', params: idParams } },
    ({ params }, reply) => act(context, reply, removeNotice(params.id)),
  );
}
