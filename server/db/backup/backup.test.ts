import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createLog } from '@/server/log';
import { createTestDatabase } from '@/server/testing/database';
import { everyRow } from '@/server/testing/rows';
import { storePoll } from '@/server/testing/polls';
import { startTestServer, type TestServer } from '@/server/testing/server';
import { connect } from '../connect';
import { loadBackup } from './load';
import { writeBackup } from './write';

let server: TestServer;
let file;
let target;
let empty;

before(async () => {
  server = await startTestServer();
  const fan = await server.member();
  const item = await server.storeItem({
    people: ['Ade Marsh'],
    titleKo: `따옴표 ' " \\ 줄\u2028바꿈\n£60m`,
  });
  await fan.post('/reactions', { newsItemId: item.id, kind: 'fire', active: true });
  await storePoll(server.context);
  file = join(server.environment.DATA_DIR, 'backup.gz');
  await writeBackup(server.context.db, file);

  target = await createTestDatabase();
  const { DATA_DIR: dataDir, DATABASE_URL: databaseUrl = null } = target.settings;
  empty = await connect({ dataDir, databaseUrl }, createLog('silent'));
});
after(async () => {
  await Promise.all([server.stop(), empty.close()]);
  await target.remove();
});

test('a cut, foreign, missing or newer file is refused and loads nothing', async () => {
  const whole = readFileSync(file);
  const bad = `${file}.bad`;
  await assert.rejects(loadBackup(empty.db, bad), /ENOENT/);
  for (const [bytes, cause] of [
    [whole.subarray(0, whole.length - 12), /unexpected end/],
    [Buffer.from('plain text'), /header/],
    [gzipSync('{"rows":[]}\n'), /not a backup/],
    [gzipSync('{"backupOf":"football-news","migrations":999}\n'), /another schema/],
  ]) {
    writeFileSync(bad, bytes);
    await assert.rejects(loadBackup(empty.db, bad), cause);
  }
  assert.deepEqual(Object.values(await everyRow(empty.db)).flat(), []);
});

test('a restored database equals the original, and is never restored over', async () => {
  await loadBackup(empty.db, file);
  assert.deepEqual(await everyRow(empty.db), await everyRow(server.context.db));
  await assert.rejects(loadBackup(empty.db, file), /already in use/);
});
