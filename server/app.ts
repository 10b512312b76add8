import { createServer } from 'node:http';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { chatRoutes } from './chat/routes';
import { commentRoutes } from './comments/routes';
import type { Context } from './context';
import { translationReportRoutes } from './desk/translation-reports';
import { deviceRoutes } from './devices/routes';
import type { Api } from './http/api';
import { appLinkRoutes } from './http/app-links';
import { Refusal, replyWithError } from './http/refusal';
import { ReplyCache } from './http/reply-cache';
import { webRoutes } from './http/web';
import { imageRoutes } from './images/routes';
import { issueRoutes } from './issues/routes';
import { liveRoutes } from './live/routes';
import { matchRoutes } from './matches/routes';
import { moderationRoutes } from './moderation/routes';
import { newsRoutes } from './news/routes';
import { noticeRoutes } from './notices/routes';
import { pollRoutes } from './polls/routes';
import { reactionRoutes } from './reactions/routes';
import { newsroomRoutes } from './sample/newsroom/routes';
import { metricsRoutes } from './status/metrics';
import { healthRoute } from './status/routes';
import { lookupRoutes } from './search/routes';
import { teamRoutes } from './teams/routes';
import { wonRoutes } from './won/routes';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
/** Longer than the minute for which proxies commonly keep a connection. */
const KEEP_ALIVE_MS = 72_000;

const FEATURES: ((api: Api, context: Context, cache: ReplyCache) => void | Promise<void>)[] = [
  liveRoutes,
  metricsRoutes,
  healthRoute,
  appLinkRoutes,
  teamRoutes,
  newsRoutes,
  translationReportRoutes,
  imageRoutes,
  newsroomRoutes,
  issueRoutes,
  lookupRoutes,
  accountRoutes,
  commentRoutes,
  reactionRoutes,
  pollRoutes,
  matchRoutes,
  chatRoutes,
  deviceRoutes,
  noticeRoutes,
  wonRoutes,
  moderationRoutes,
  webRoutes,
];

/** `?team=&cursor=` asks for no filter and the first page. */
function parseQuery(query: string): Record<string, string> {
  return Object.fromEntries([...new URLSearchParams(query)].filter(([, value]) => value !== ''));
}

async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Football News Community',
        version: '1',
        description: 'A list is `{ items, nextCursor }`. An error is `{ code, message }`.',
      },
      components: {
        securitySchemes: {
          member: { type: 'http', scheme: 'bearer' },
          moderator: { type: 'apiKey', in: 'cookie', name: 'moderator' },
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}

export async function buildApi(context: Context): Promise<Api> {
  const { config, log } = context;
  const cache = new ReplyCache(context);
  const proxies = config.settings.TRUSTED_PROXIES;
  const api = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: proxies.length > 0 && proxies,
    frameworkErrors: replyWithError,
    routerOptions: { querystringParser: parseQuery },
    serverFactory: (route) =>
      createServer(
        { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_MS },
        (request, response) => cache.tryAnswer(request, response) || route(request, response),
      ),
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  await describeApi(api);

  for (const addRoutes of FEATURES) await addRoutes(api, context, cache);
  return api;
}
