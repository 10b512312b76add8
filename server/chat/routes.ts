import { chatMessage } from '@/contract/schemas/chat';
import { id, idParams, listOf, pageQuery } from '@/contract/schemas/common';
import { optionalViewer } from '../accounts/guards';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { wholeList } from '../http/paging';
import type { ReplyCache } from '../http/reply-cache';
import { chatHistory, hiddenChatIds } from './history';

export function chatRoutes(api: Api, context: Context, cache: ReplyCache): void {
  api.get(
    '/matches/:id/chat',
    {
      schema: {
        summary: "A match's chat, newest first, without those whom the caller has blocked",
        description: 'A message is sent on the socket, as `chat.send`.',
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(chatMessage) },
      },
    },
    async (request) => {
      const reader = await optionalViewer(context, request);
      return chatHistory(context, request.params.id, reader?.userId, request.query.cursor);
    },
  );

  api.get(
    '/matches/:id/chat/hidden',
    {
      schema: {
        summary: "The ids of a match's hidden messages, to take off a screen that shows them",
        params: idParams,
        response: { 200: listOf(id) },
      },
    },
    (request, reply) => {
      const matchId = request.params.id;
      const load = () => hiddenChatIds(context, matchId).then(wholeList);
      return cache.answer(request, reply, load, [`chat:${matchId}`]);
    },
  );
}
