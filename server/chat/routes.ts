import { chatMessage } from '@/contract/schemas/chat';
import { idParams, listOf, pageQuery } from '@/contract/schemas/common';
import { optionalViewer } from '../accounts/guards';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { chatHistory } from './history';

export function chatRoutes(api: Api, context: Context): void {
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
}
