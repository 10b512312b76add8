import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '@/server/testing/client';
import { createTestDatabase } from '@/server/testing/database';
import { startProcess } from '@/server/testing/process';
import { openLedger } from './ledger';
import { startNewswire } from './newswire';

const KILLS = 20;
const FANS_PER_ROUND = 3;

test('20 kills during ingest, comments and votes lose nothing and publish nothing twice', async (t) => {
  const database = await createTestDatabase(null);
  const wire = await startNewswire(database.settings.DATA_DIR);
  const start = () => {
    wire.listNewFeeds(2);
    return startProcess([], { ...database.settings, SOURCES: wire.SOURCES });
  };
  let server = await start();
  t.after(() => server.kill().then(wire.close).then(database.remove));
  const ledger = await openLedger(server, KILLS * FANS_PER_ROUND);
  const idsByLink = new Map();

  for (let round = 0; round < KILLS; round += 1) {
    const { url } = server;
    const acknowledged = ledger.acknowledged();
    const posting = ledger.fans
      .slice(round * FANS_PER_ROUND, (round + 1) * FANS_PER_ROUND)
      .map(async (fan) => {
        while ((await ledger.post(fan, url))[0] !== 0);
      });
    for (const { id, originalUrl } of (await server.guest.get('/news?poster=wire')).body.items) {
      assert.equal(idsByLink.get(originalUrl) ?? id, id);
      idsByLink.set(originalUrl, id);
    }
    await eventually(() => ledger.acknowledged() > acknowledged + 1);
    // The moment differs from round to round, so that kills land in different work.
    await sleep((round * 97) % 500);
    await server.kill('SIGKILL');
    await Promise.all(posting);
    for (let posts = 0; posts < 10; posts += 1) wire.post();
    server = await start();
  }

  await eventually(async () => (await wire.published(server)).length >= wire.links().length);
  assert.deepEqual(await wire.published(server), wire.links());
  assert.ok(ledger.acknowledged() > KILLS);
  await ledger.assertKept(server);
});
