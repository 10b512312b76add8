import { z } from 'zod';
import { block, comment, newComment, newReport, report, thread } from '@/contract/schemas/comments';
import { cursor, id, idParams, listOf } from '@/contract/schemas/common';
import { optionalViewer, requireActiveMember, requireViewer } from '../accounts/guards';
import type { Context } from '../context';
import { type Api, MEMBERS_ONLY } from '../http/api';
import { wholeList } from '../http/paging';
import { addBlock, listBlocks, removeBlock } from './blocks';
import { fileReport } from './reports';
import { deleteOwnComment } from './status';
import { postComment, readThread } from './threads';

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

export function commentRoutes(api: Api, context: Context): void {
  api.get(
    '/comments',
    {
      schema: {
        summary: "A thread's visible comments, newest first, without the caller's blocked authors",
        querystring: thread.extend({ cursor: cursor.optional() }),
        response: { 200: listOf(comment) },
      },
    },
    async (request) => {
      const reader = await optionalViewer(context, request);
      return readThread(context, request.query, reader?.userId);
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
      const { userId } = await requireActiveMember(context, request);
      return postComment(context, userId, request.body);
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
        summary: 'Reports a comment, once. The fifth open report hides it',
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
