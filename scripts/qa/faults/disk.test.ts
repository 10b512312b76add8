import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTestDatabase, scratchFolder } from '@/server/testing/database';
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

test('a full disk fails /health, and a start names it', async (t) => {
  const disk = scratchFolder();
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'none', disk]).status !== 0) {
    return t.skip('Mounting a small disk needs root');
  }
  t.after(() => execFileSync('umount', ['--lazy', disk]));
  const settings = { DATA_DIR: join(disk, 'data') };
  const server = await startProcess([], settings);
  t.after(() => server.kill());
  assert.equal((await server.guest.get('/health')).status, 200);

  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(join(disk, 'filler'), Buffer.alloc(bavail * bsize - 20 * 2 ** 20));
  const { status, body } = await server.guest.get('/health');
  assert.equal(status, 503);
  assert.match(body.message, /^The disk is full/);
  await server.kill();
  const again = runCommand(['start'], settings);
  assert.equal(await again.exited, 1);
  assert.match(again.output(), /^DATA_DIR .*: The disk is full: \d+ MB is free.*\n$/);
});

test('a backup that is made while members write holds all that was acknowledged before it', async (t) => {
  const [original, target] = [await createTestDatabase(null), await createTestDatabase(null)];
  let server = await startProcess([], original.settings);
  t.after(() => server.kill().then(original.remove).then(target.remove));
  const ledger = await openLedger(server, 4);
  for (const fan of ledger.fans) await ledger.post(fan, server.url);

  const file = join(target.settings.DATA_DIR, 'backup.gz');
  const backup = runCommand(['backup', file], original.settings);
  const writers = ledger.fans.map((fan) => fan.at(server.url));
  for (let turn = 0; backup.child.exitCode === null; turn += 1) {
    const wish = { newsItemId: ledger.newsItemId, kind: 'like', active: turn % 8 < 4 };
    assert.equal((await writers[turn % 4].post('/reactions', wish)).status, 200);
    await sleep(130);
  }
  assert.equal(await backup.exited, 0, backup.output());
  await server.kill();

  assert.equal(await runCommand(['restore', file], target.settings).exited, 0);
  server = await startProcess([], target.settings);
  await ledger.assertKept(server);
});
