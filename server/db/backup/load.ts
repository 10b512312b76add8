import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { type Database } from '../database';
import { constants } from '../schema/system';
import {
  type Batch,
  type Header,
  migrationsApplied,
  PRODUCT,
  type Table,
  tablesInOrder,
} from './format';

/** readline would lose a read error that comes while a batch is being inserted. */
async function* linesOf(file: string): AsyncGenerator<string> {
  // Iterating reports a broken stream, so the callback has nothing to add.
  const text = pipeline(createReadStream(file), createGunzip(), () => undefined).setEncoding(
    'utf8',
  );
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    yield* lines;
  }
}

async function checkHeader(tx: Database, header: Partial<Header>): Promise<void> {
  if (header.backupOf !== PRODUCT) throw new Error('it is not a backup');
  if (header.migrations !== (await migrationsApplied(tx))) {
    throw new Error(
      'it has another schema. Restore it with the release that made it, then upgrade',
    );
  }
}

async function insertBatch(tx: Database, { name, columns }: Table, rows: object[]): Promise<void> {
  const table = sql.identifier(name);
  const list = sql.join(
    columns.map((column) => sql.identifier(column)),
    sql`, `,
  );
  await tx.execute(sql`insert into ${table} (${list})
    select ${list} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::jsonb)`);
}

/** Loads all of a backup or none of it, and returns the number of rows. */
export async function loadBackup(db: Database, file: string): Promise<number> {
  const loaded = await db.transaction(async (tx) => {
    if ((await tx.$count(constants)) > 0) throw new Error('the database is already in use');
    const tables = await tablesInOrder(tx);
    let rowCount: number | null = null;
    for await (const line of linesOf(file)) {
      if (rowCount === null) {
        await checkHeader(tx, JSON.parse(line) as Header);
        rowCount = 0;
        continue;
      }
      const { table, rows } = JSON.parse(line) as Batch;
      await insertBatch(
        tx,
        tables.find(({ name }) => name === table)!,
        rows,
      );
      rowCount += rows.length;
    }
    if (rowCount === null) throw new Error('it is empty');
    return rowCount;
  });
  await db.execute(sql`analyze`);
  return loaded;
}
