import { z } from 'zod';
import {
  accountDeletion,
  memberAlert,
  nicknameVerdict,
  profile,
  profileChange,
} from '@/contract/schemas/accounts';
import { idParams, listOf } from '@/contract/schemas/common';
import type { Context } from '../context';
import { type Api, MEMBERS_ONLY } from '../http/api';
import { wholeList } from '../http/paging';
import { dismissAlert, unreadAlerts } from './alerts';
import { deleteAccount } from './deletion';
import { optionalViewer, requireViewer } from './guards';
import { changeProfile, judgeNickname, readProfile } from './profiles';

export function profileRoutes(api: Api, context: Context): void {
  api.get(
    '/me',
    {
      schema: {
        summary: "The caller's profile",
        security: MEMBERS_ONLY,
        response: { 200: profile },
      },
    },
    async (request) => readProfile(context, (await requireViewer(context, request)).userId),
  );

  api.put(
    '/me',
    {
      schema: {
        summary: 'Sets the nickname and the team',
        security: MEMBERS_ONLY,
        body: profileChange,
        response: { 200: profile },
      },
    },
    async (request) => changeProfile(context, await requireViewer(context, request), request.body),
  );

  api.delete(
    '/me',
    {
      schema: {
        summary: 'Deletes the account, with its comments, votes and other personal data',
        security: MEMBERS_ONLY,
        response: { 200: accountDeletion },
      },
    },
    async (request) => deleteAccount(context, (await requireViewer(context, request)).userId),
  );

  api.get(
    '/me/alerts',
    {
      schema: {
        summary: 'What the caller has yet to read about hidden posts and suspensions, newest first',
        security: MEMBERS_ONLY,
        response: { 200: listOf(memberAlert) },
      },
    },
    async (request) => {
      const { userId } = await requireViewer(context, request);
      return wholeList(await unreadAlerts(context.db, userId));
    },
  );

  api.delete(
    '/me/alerts/:id',
    { schema: { summary: 'Marks an alert as read', security: MEMBERS_ONLY, params: idParams } },
    async (request, reply) => {
      const { userId } = await requireViewer(context, request);
      await dismissAlert(context, userId, request.params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/nickname/check',
    {
      schema: {
        summary: 'Whether a nickname is valid and free',
        querystring: z.object({ q: z.string().default('') }),
        response: { 200: nicknameVerdict },
      },
    },
    async (request) =>
      judgeNickname(context, request.query.q, await optionalViewer(context, request)),
  );
}
