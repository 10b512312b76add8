import { listOf } from '@/contract/schemas/common';
import {
  ownReactionsQuery,
  reaction,
  reactionReply,
  reactionWish,
} from '@/contract/schemas/reactions';
import { requireActiveMember, requireViewer } from '../accounts/guards';
import type { Context } from '../context';
import { type Api, MEMBERS_ONLY } from '../http/api';
import { ownReactions, setReaction } from './reactions';

export function reactionRoutes(api: Api, context: Context): void {
  api.post(
    '/reactions',
    {
      schema: {
        summary: 'Give or take back a reaction',
        security: MEMBERS_ONLY,
        body: reactionWish,
        response: { 200: reactionReply },
      },
    },
    async (request) => {
      const { userId } = await requireActiveMember(context, request);
      return { reactionCounts: await setReaction(context, { ...request.body, userId }) };
    },
  );

  api.get(
    '/reactions',
    {
      schema: {
        summary: "The member's own reactions to these items",
        security: MEMBERS_ONLY,
        querystring: ownReactionsQuery,
        response: { 200: listOf(reaction) },
      },
    },
    async (request) => {
      const { userId } = await requireViewer(context, request);
      const items = await ownReactions(context.db, userId, request.query.newsItemIds);
      return { items, nextCursor: null };
    },
  );
}
