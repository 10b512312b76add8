import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { createTestDatabase } from '@/server/testing/database';
import { runCommand, startProcess } from '@/server/testing/process';
import { openLedger } from './ledger';

test('a failed write is never acknowledged, ends the server with its cause, and loses nothing', async (t) => {
  const { settings, remove } = await createTestDatabase(null);
  let server = await startProcess([], settings);
  t.after(() => server.kill().then(remove));
  const ledger = await openLedger(server, 2);
  await ledger.post(ledger.fans[0], server.url);

  const rival = runCommand(['start'], settings);
  assert.equal(await rival.exited, 1);
  assert.match(rival.output(), /^DATA_DIR .* is in use by another process.*\n$/);

  // With no bytes allowed in any file, every write fails as it would on a full disk.
  execFileSync('prlimit', ['--pid', String(server.child.pid), '--fsize=0']);
  await ledger.post(ledger.fans[1], server.url);
  assert.equal(await server.exited, 1);
  assert.match(server.output(), /database in DATA_DIR stopped: could not write/);

  server = await startProcess([], settings);
  assert.equal(ledger.acknowledged(), 2);
  await ledger.assertKept(server);
  assert.equal(await server.kill(), 0);
});
