import cookie from '@fastify/cookie';
import type { Context } from '../context';
import { deskRoutes } from '../desk/routes';
import type { Api } from '../http/api';
import { Refusal, replyWithError } from '../http/refusal';
import { consoleStatusRoute } from '../status/routes';
import { FieldFault } from './fields';
import { changeSocket } from './http/change-socket';
import { communityRoutes } from './http/community-routes';
import { editorialRoutes } from './http/editorial-routes';
import { admitOnlyModerators } from './http/guard';
import { pageRoutes } from './http/page-routes';
import { sessionRoutes, signInRoute } from './http/session-routes';
import { sourceRoutes } from './sources/routes';

const CONTENT_POLICY = [
  "default-src 'none'",
  ...['script', 'style', 'font', 'img', 'connect'].map((kind) => `${kind}-src 'self'`),
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "require-trusted-types-for 'script'",
].join('; ');

const HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
};

async function consoleApi(api: Api, context: Context): Promise<void> {
  await api.register(cookie);
  api.addHook('onRequest', async ({ headers }, reply) => {
    void reply.header('cache-control', 'no-store');
    // SameSite lets a sibling subdomain, or another port, send the cookie.
    if (headers['sec-fetch-site']?.endsWith('-site')) {
      throw new Refusal('forbidden', 'Only the console itself may make this call');
    }
  });
  api.setErrorHandler((error, request, reply) => {
    if (error instanceof FieldFault) void reply.status(400).send(error.body);
    else replyWithError(error, request, reply);
  });

  signInRoute(api, context);
  await api.register(async (guarded: Api) => {
    admitOnlyModerators(guarded, context);
    changeSocket(guarded, context);
    consoleStatusRoute(guarded, context);
    for (const addRoutes of [
      sessionRoutes,
      communityRoutes,
      editorialRoutes,
      deskRoutes,
      sourceRoutes,
    ]) {
      addRoutes(guarded, context);
    }
  });
}

export async function moderationRoutes(api: Api, context: Context): Promise<void> {
  await api.register(async (scope: Api) => {
    scope.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
    await scope.register((inner: Api) => consoleApi(inner, context), { prefix: '/moderator/api' });
    await pageRoutes(scope);
  });
}
