import { idParams, listOf, pageQuery } from '@/contract/schemas/common';
import {
  commentCase,
  commentsQuery,
  logEntry,
  memberRecord,
  membersQuery,
  suspension,
} from '@/contract/schemas/moderation';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { readLog } from '../action-log';
import { findMembers, reinstate, suspend } from '../members';
import { findPosts, postsInReview } from '../post-cases';
import { dismissReports, hidePost, restorePost, upholdReports } from '../verdicts';
import { act } from './guard';

const VERDICTS = [
  ['uphold', upholdReports, 'Upholds its open reports, and hides it'],
  ['dismiss', dismissReports, 'Dismisses its open reports, and shows it if they hid it'],
  ['hide', hidePost, 'Hides it'],
  ['restore', restorePost, 'Shows it again, and dismisses its open reports'],
] as const;
const PLACES = [
  ['comments', 'comment', 'A comment'],
  ['chat', 'chat', 'A chat message'],
] as const;

export function communityRoutes(api: Api, context: Context): void {
  api.get(
    '/reports',
    {
      schema: {
        summary: 'Comments and chat messages that wait for a verdict, newest first',
        querystring: pageQuery,
        response: { 200: listOf(commentCase) },
      },
    },
    ({ query }) => postsInReview(context, query.cursor),
  );

  api.get(
    '/comments',
    {
      schema: {
        summary: 'Visible and hidden comments and chat messages, newest first',
        querystring: commentsQuery,
        response: { 200: listOf(commentCase) },
      },
    },
    ({ query }) => findPosts(context, query),
  );

  for (const [path, kind, what] of PLACES) {
    for (const [verb, verdict, does] of VERDICTS) {
      api.post(
        `/${path}/:id/${verb}`,
        { schema: { summary: `${what}. ${does}`, params: idParams } },
        ({ params }, reply) => act(context, reply, verdict({ kind, id: params.id })),
      );
    }
  }

  api.get(
    '/members',
    {
      schema: {
        summary: 'Members, newest first',
        querystring: membersQuery,
        response: { 200: listOf(memberRecord) },
      },
    },
    ({ query }) => findMembers(context, query),
  );

  api.put(
    '/members/:id/suspension',
    { schema: { summary: 'Suspends a member from now', params: idParams, body: suspension } },
    ({ params, body }, reply) => act(context, reply, suspend(params.id, body.days)),
  );

  api.delete(
    '/members/:id/suspension',
    { schema: { summary: 'Reinstates a member', params: idParams } },
    ({ params }, reply) => act(context, reply, reinstate(params.id)),
  );

  api.get(
    '/log',
    {
      schema: {
        summary: "Every moderator's actions, newest first",
        querystring: pageQuery,
        response: { 200: listOf(logEntry) },
      },
    },
    ({ query }) => readLog(context, query.cursor),
  );
}
