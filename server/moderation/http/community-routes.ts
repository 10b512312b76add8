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
import { findComments, reportedComments } from '../comment-cases';
import { findMembers, reinstate, suspend } from '../members';
import { dismissReports, hideComment, restoreComment, upholdReports } from '../verdicts';
import { act } from './guard';

const VERDICTS = [
  ['uphold', upholdReports, "Upholds a comment's open reports, and hides it"],
  ['dismiss', dismissReports, "Dismisses a comment's open reports, and shows it if they hid it"],
  ['hide', hideComment, 'Hides a comment'],
  ['restore', restoreComment, 'Shows a hidden comment again, and dismisses its open reports'],
] as const;

export function communityRoutes(api: Api, context: Context): void {
  api.get(
    '/reports',
    {
      schema: {
        summary: 'Comments with open reports, newest first',
        querystring: pageQuery,
        response: { 200: listOf(commentCase) },
      },
    },
    ({ query }) => reportedComments(context, query.cursor),
  );

  api.get(
    '/comments',
    {
      schema: {
        summary: 'Visible and hidden comments, newest first',
        querystring: commentsQuery,
        response: { 200: listOf(commentCase) },
      },
    },
    ({ query }) => findComments(context, query),
  );

  for (const [verb, verdict, summary] of VERDICTS) {
    api.post(
      `/comments/:id/${verb}`,
      { schema: { summary, params: idParams } },
      ({ params }, reply) => act(context, reply, verdict(params.id)),
    );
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
