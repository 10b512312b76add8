import { sql } from 'drizzle-orm';
import type { Problem } from '@/contract/kinds';
import { serverInfo } from '@/contract/schemas/common';
import { operatingStatus } from '@/contract/schemas/status';
import type { Context } from '../context';
import { sharedRead } from '../db/batched';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { readStatus } from './read';

/** Every app asks at its start, and the counts behind the problems grow with the archive. */
const PROBLEMS_KEPT_MS = 2000;

const askDatabase = sharedRead<void, unknown>(async ({ db }) => db.execute(sql`select 1`));

export function healthRoute(api: Api, context: Context): void {
  let latest = { problems: [] as Problem[], at: -Infinity };
  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the database answers and can write, and what needs the operator',
        response: { 200: serverInfo },
      },
    },
    async () => {
      if (performance.now() - latest.at < PROBLEMS_KEPT_MS) await askDatabase(context);
      else latest = { problems: (await readStatus(context)).problems, at: performance.now() };
      const trouble = context.writeTrouble();
      if (trouble) throw new Refusal('unavailable', trouble);
      return { status: 'ok' as const, mode: context.config.mode, problems: latest.problems };
    },
  );
}

export function consoleStatusRoute(api: Api, context: Context): void {
  api.get(
    '/status',
    { schema: { summary: 'The state of things', response: { 200: operatingStatus } } },
    () => readStatus(context),
  );
}
