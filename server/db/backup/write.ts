import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { type Database, rowsOf } from '../database';
import { type Header, migrationsApplied, PRODUCT, tablesInOrder } from './format';

const BATCH_ROWS = 1000;

async function* backupLines(tx: Database): AsyncGenerator<string> {
  const header: Header = { backupOf: PRODUCT, migrations: await migrationsApplied(tx) };
  yield `${JSON.stringify(header)}\n`;
  for (const { name } of await tablesInOrder(tx)) {
    await tx.execute(
      sql`declare backup cursor for select to_jsonb(t)::text as json from ${sql.identifier(name)} t`,
    );
    for (;;) {
      const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from backup`));
      if (rows.length === 0) break;
      yield `{"table":${JSON.stringify(name)},"rows":[${rows.map(({ json }) => json).join()}]}\n`;
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes one moment of the database. An earlier file is replaced only by a whole backup. */
export async function writeBackup(db: Database, file: string): Promise<void> {
  const unfinished = `${file}.unfinished`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          backupLines(tx),
          createGzip(),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
