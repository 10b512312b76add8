import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { Api } from '@/server/http/api';
import { Refusal } from '@/server/http/refusal';
import { packagePath } from '@/server/paths';

const BUILD = packagePath('dist', 'moderator');

/** The console's built files. */
export async function pageRoutes(api: Api): Promise<void> {
  const hidden = { schema: { hide: true } };
  await api.register(fastifyStatic, { root: BUILD, serve: false, preCompressed: true });

  api.get('/moderator', hidden, (_request, reply) => reply.redirect('/moderator/'));

  api.get<{ Params: { '*': string } }>('/moderator/*', hidden, (request, reply) => {
    if (!existsSync(BUILD)) {
      throw new Refusal('unavailable', 'The console has not been built: run npm run build');
    }
    return reply.sendFile(request.params['*'] || 'index.html');
  });
}
