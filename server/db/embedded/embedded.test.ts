import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { after, before, mock, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { createTestDatabase } from '@/server/testing/database';
import { keptValue } from '../constants';
import { inTransaction, rowsOf, sqlState } from '../database';
import { openEmbedded } from '.';
import { startEngine } from './engine';
import { databaseFolder } from './folder';

let database;
before(async () => (database = await createTestDatabase(null)));
after(() => database.remove());

test('a commit is synced to the disk before it is acknowledged', async () => {
  const engine = await startEngine(databaseFolder(database.settings.DATA_DIR));
  const fsync = mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await engine.exec("insert into constants values ('kick-off', '15:00')");
  assert.ok(fsync.mock.callCount() > 0);
  await engine.close();
});

test('a folder that is open is refused, and opens again with its data once closed', async () => {
  const { DATA_DIR } = database.settings;
  const first = await openEmbedded(DATA_DIR);
  await keptValue(first.db, 'half-time', '15:45');
  await assert.rejects(openEmbedded(DATA_DIR), /in use by another process/);
  await first.close();

  const second = await openEmbedded(DATA_DIR);
  assert.equal(await keptValue(second.db, 'half-time', 'other'), '15:45');
  await second.close();
});

test('each query gets its own answer, among failures in and out of transactions', async () => {
  const { db, close } = await openEmbedded(database.settings.DATA_DIR);
  const divide = async (on, by) =>
    (await rowsOf(on, sql`select 60 / ${by}::int as share`))[0].share;
  const divisors = Array.from({ length: 120 }, (_, at) => at % 5);
  const answers = await Promise.all(
    divisors.map((by, at) => {
      const asking = at % 3 ? divide(db, by) : inTransaction(db, (tx) => divide(tx, by));
      return asking.catch(sqlState);
    }),
  );
  assert.deepEqual(
    answers,
    divisors.map((by) => (by ? 60 / by : '22012')),
  );
  await close();
});

test("a slow query leaves the server's thread free", async () => {
  const { db, close } = await openEmbedded(database.settings.DATA_DIR);
  const slow = db
    .execute(sql`select count(*) from generate_series(1, 1000000)`)
    .then(() => 'query');
  const timer = new Promise((resolve) => setTimeout(resolve, 5, 'timer'));
  assert.equal(await Promise.race([slow, timer]), 'timer');
  await slow;
  await close();
});
