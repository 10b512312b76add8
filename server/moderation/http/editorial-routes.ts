import { idParams, listOf, pageQuery } from '@/contract/schemas/common';
import { created, noticeDraft } from '@/contract/schemas/moderation';
import { poll, pollDraft } from '@/contract/schemas/polls';
import { wonRateDraft } from '@/contract/schemas/won';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { findPolls } from '@/server/polls/queries';
import { perform } from '../action-log';
import { postNotice, removeNotice } from '../notices';
import { closePoll, removePoll, writePoll } from '../polls';
import { setWonRate } from '../won';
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
    ({ query }) => findPolls(context, undefined, query.cursor),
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
    '/polls/:id/close',
    { schema: { summary: 'Closes an open poll now', params: idParams } },
    ({ params }, reply) => act(context, reply, closePoll(params.id)),
  );

  api.put(
    '/won-rates',
    { schema: { summary: "Sets a currency's rate in won", body: wonRateDraft } },
    ({ body }, reply) => act(context, reply, setWonRate(body)),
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
