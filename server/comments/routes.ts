import { z } from 'zod';
import { changeOfThread } from '@/contract/threads';
import {
  block,
  comment,
  newComment,
  newReport,
  report,
  thread,
  threadPage,
} from '@/contract/schemas/comments';
import { cursor, id, idParams, listOf } from '@/contract/schemas/common';
import { optionalViewer, requireActiveMember, requireViewer } from '../accounts/guards';
import type { Context } from '../context';
import { type Api, MEMBERS_ONLY } from '../http/api';
import { wholeList } from '../http/paging';
import type { ReplyCache } from '../http/reply-cache';
import { addBlock, listBlocks, removeBlock } from './blocks';
import { postComment } from './posting';
import { deleteOwnComment } from './removal';
import { fileReport } from './reports';
import { readThread, readThreadAs } from './threads';

/** Blocking is not posting, so a suspended member may do it. */
function blockRoutes(api: Api, context: Context): void {
  const body = z.object({ blockedId: id });

  api.get(
    '/blocks',
    {
      schema: {
        summary: 'Everyone that the caller has blocked, newest first',
        security: MEMBERS_ONLY,
        response: { 200: listOf(block) },
      },
    },
    async (request) => {
      const { userId } = await requireViewer(context, request);
      return wholeList(await listBlocks(context.db, userId));
    },
  );

  api.put(
    '/blocks',
    {
      schema: {
        summary: 'Blocks a member',
        security: MEMBERS_ONLY,
        body,
        response: { 200: block },
      },
    },
    async (request) => {
      const { userId } = await requireViewer(context, request);
      return addBlock(context, userId, request.body.blockedId);
    },
  );

  api.delete(
    '/blocks',
    { schema: { summary: 'Unblocks a member', security: MEMBERS_ONLY, body } },
    async (request, reply) => {
      const { userId } = await requireViewer(context, request);
      await removeBlock(context.db, userId, request.body.blockedId);
      return reply.status(204).send();
    },
  );
}

export function commentRoutes(api: Api, context: Context, cache: ReplyCache): void {
  api.get(
    '/comments',
    {
      schema: {
        summary: "A thread's visible comments, newest first, without the caller's blocked authors",
        querystring: thread.extend({
          cursor: cursor.optional(),
          shared: z
            .literal('true')
            .optional()
            .describe('The cached page that all readers share, to which no blocks apply'),
        }),
        response: { 200: threadPage },
      },
    },
    async (request, reply) => {
      const { shared, ...page } = request.query;
      if (shared) {
        return cache.answer(request, reply, () => readThread(context, page), [
          changeOfThread(page),
        ]);
      }
      const reader = await optionalViewer(context, request);
      return reader ? readThreadAs(context, reader.userId, page) : readThread(context, page);
    },
  );

  api.post(
    '/comments',
    {
      schema: {
        summary: 'Comments on a news item, a poll or a match',
        security: MEMBERS_ONLY,
        body: newComment,
        response: { 200: comment },
      },
    },
    async (request) => {
      return postComment(context, await requireActiveMember(context, request), request.body);
    },
  );

  api.delete(
    '/comments/:id',
    {
      schema: {
        summary: "Deletes one of the caller's comments",
        security: MEMBERS_ONLY,
        params: idParams,
      },
    },
    async (request, reply) => {
      const { userId } = await requireViewer(context, request);
      await deleteOwnComment(context, userId, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/reports',
    {
      schema: {
        summary: 'Reports a comment or a chat message, once. The fifth open report hides it',
        security: MEMBERS_ONLY,
        body: newReport,
        response: { 200: report },
      },
    },
    async (request) => {
      const { userId } = await requireActiveMember(context, request);
      return fileReport(context, userId, request.body);
    },
  );

  blockRoutes(api, context);
}
