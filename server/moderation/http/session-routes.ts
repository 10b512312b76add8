import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { credentials, moderator } from '@/contract/schemas/moderation';
import type { Context } from '@/server/context';
import type { Api } from '@/server/http/api';
import { SESSION_SECONDS, signInModerator, signOutModerator } from '../sessions';
import { COOKIE, moderatorOf } from './guard';

function cookieOptions({ config }: Context, { protocol }: FastifyRequest): CookieSerializeOptions {
  const secure = protocol === 'https' || config.settings.PUBLIC_URL?.startsWith('https:');
  return { path: '/moderator', httpOnly: true, sameSite: 'strict', secure };
}

export function signInRoute(api: Api, context: Context): void {
  api.post(
    '/session',
    {
      schema: {
        summary: 'Signs a moderator in, and sets the cookie',
        body: credentials,
        response: { 200: moderator },
      },
    },
    async (request, reply) => {
      const { name, token } = await signInModerator(context, request.body, request.ip);
      const options = { ...cookieOptions(context, request), maxAge: SESSION_SECONDS };
      return reply.setCookie(COOKIE, token, options).send({ name });
    },
  );
}

export function sessionRoutes(api: Api, context: Context): void {
  api.get(
    '/session',
    { schema: { summary: 'The moderator who is signed in', response: { 200: moderator } } },
    (request) => ({ name: moderatorOf(request) }),
  );

  api.delete(
    '/session',
    { schema: { summary: 'Signs a moderator out' } },
    async (request, reply) => {
      await signOutModerator(context, request.cookies[COOKIE]!);
      return reply.clearCookie(COOKIE, cookieOptions(context, request)).status(204).send();
    },
  );
}
