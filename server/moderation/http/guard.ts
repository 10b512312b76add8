import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '@/server/context';
import { type Api, MODERATORS_ONLY } from '@/server/http/api';
import { type Action, perform } from '../action-log';
import { moderatorForToken } from '../sessions';

export const COOKIE = 'moderator';

/** Closes every route of `scope` to all but moderators, and says so in the OpenAPI document. */
export function admitOnlyModerators(scope: Api, context: Context): void {
  scope.decorateRequest('moderator', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: MODERATORS_ONLY };
  });
  scope.addHook('onRequest', async (request) => {
    const name = await moderatorForToken(context, request.cookies[COOKIE] ?? '');
    request.setDecorator('moderator', name);
  });
}

export function moderatorOf(request: FastifyRequest): string {
  return request.getDecorator<string>('moderator');
}

/** Performs an action in the caller's name, and answers 204. */
export async function act(
  context: Context,
  reply: FastifyReply,
  action: Action,
): Promise<FastifyReply> {
  await perform(context, moderatorOf(reply.request), action);
  return reply.status(204).send();
}
