import { readFile } from 'node:fs/promises';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { LINK_PREVIEWS } from '../news/link-preview/preview';
import { linkPreviewRoutes } from '../news/link-preview/routes';
import { packagePath } from '../paths';
import type { Api } from './api';
import { Refusal } from './refusal';

const APP_BUILD = packagePath('dist', 'app');
/** The build's own folders and top-level files. A screen's path may hold a dot too. */
const BUILT_FILE = /^(_expo\/|assets\/|[^/]+\.\w+$)/;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

async function sendAppPage(reply: FastifyReply, headTags: string = ''): Promise<FastifyReply> {
  const page = await readFile(`${APP_BUILD}/index.html`, 'utf8').catch(() => {
    throw new Refusal('unavailable', 'The web app has not been built: run npm run build');
  });
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-cache', 'content-security-policy': "frame-ancestors 'none'" })
    .send(page.replace('</head>', () => `${headTags}</head>`));
}

/** The web build under /app/. Any path that names no file is one of the app's own screens. */
export async function webRoutes(api: Api, context: Context): Promise<void> {
  const hidden = { schema: { hide: true } };
  await api.register(fastifyStatic, {
    root: APP_BUILD,
    serve: false,
    preCompressed: true,
  });

  for (const path of ['/', '/app'])
    api.get(path, hidden, (_request, reply) => reply.redirect('/app/'));

  linkPreviewRoutes(api, context);
  for (const [path, tagsFor] of Object.entries(LINK_PREVIEWS)) {
    api.get<{ Params: { id: string } }>(path, hidden, async (request, reply) => {
      const origin = context.config.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
      return sendAppPage(reply, await tagsFor({ context, origin }, request.params.id));
    });
  }

  api.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    if (!BUILT_FILE.test(file)) return sendAppPage(reply);
    return reply.sendFile(file, HASHED_NAME.test(file) ? { maxAge: '1y', immutable: true } : {});
  });
}
