import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { after, before, mock, test } from 'node:test';
import { createTestDatabase } from '../testing/database';
import { keptValue } from './constants';
import { openEmbedded } from './embedded';

let database;
before(async () => (database = await createTestDatabase(null)));
after(() => database.remove());

test('a commit is synced to the disk before it is acknowledged', async () => {
  const { db, close } = await openEmbedded(database.settings.DATA_DIR);
  const fsync = mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await keptValue(db, 'kick-off', '15:00');
  assert.ok(fsync.mock.callCount() > 0);
  await close();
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
