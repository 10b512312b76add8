import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Connection } from './database';
import { MIGRATIONS } from './migration-files';

/** A full disk, a failed read or write, or a server that only reads. */
const CANNOT_WRITE = ['53100', '58030', '25006'];
/** Small writes may still succeed on a full disk, so a failure counts for this long. */
const TROUBLE_LASTS_MS = 60_000;

async function migrateOneAtATime(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), MIGRATIONS);
    await client.query("select pg_advisory_unlock(hashtext('migrations'))");
  } finally {
    client.release();
  }
}

/** Connects to either engine, and brings its schema up to date. */
export async function openPool(
  options: pg.PoolConfig,
  onError: (error: Error & { severity?: string }) => unknown,
): Promise<Omit<Connection, 'relay'>> {
  const pool = new pg.Pool(options);
  let trouble = { cause: '', at: -Infinity };
  pool.on('error', onError);
  pool.on('connect', (client) => {
    // Unheard, the error of a connection that breaks between queries would end the process.
    client.on('error', () => undefined);
    (client as pg.Client).connection.on('errorMessage', (error: pg.DatabaseError) => {
      if (error.severity === 'PANIC') onError(error);
      if (!CANNOT_WRITE.includes(error.code ?? '')) return;
      trouble = {
        cause: `The database cannot write (SQLSTATE ${error.code})`,
        at: performance.now(),
      };
    });
  });
  try {
    await migrateOneAtATime(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    writeTrouble: () => (performance.now() - trouble.at < TROUBLE_LASTS_MS ? trouble.cause : null),
    close: () => pool.end(),
  };
}
