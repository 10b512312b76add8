import { lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { repeat, type Stop } from '../jobs';
import { rowsOf } from './database';
import { rateLimits } from './schema/system';

const EVERY_MS = 60_000;
/** Rows changed since the last look, past which a table is tidied: autovacuum's own defaults. */
const STALE_TABLES = sql`
  select relname as name from pg_stat_user_tables
  where schemaname = 'public' and n_mod_since_analyze > 50 + 0.1 * n_live_tup`;

export async function tidyDatabase({ db, config, clock }: Context): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expiresAt, clock()));
  if (config.databaseUrl) return;
  // The embedded database has no autovacuum and no checkpointer.
  for (const { name } of await rowsOf<{ name: string }>(db, STALE_TABLES))
    await db.execute(sql`vacuum analyze ${sql.identifier(name)}`);
  await db.execute(sql`checkpoint`);
}

export async function startDatabaseUpkeep(context: Context): Promise<Stop> {
  return repeat(context.log, 'Database upkeep', EVERY_MS, () => tidyDatabase(context));
}
