import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { startChatServer } from '@/server/ingest/write/model/testing/chat-server';
import { eventually, openSocket } from '@/server/testing/client';
import { createTestDatabase } from '@/server/testing/database';
import { runCommand, signUp, startProcess } from '@/server/testing/process';
import { startPostgres } from '../postgres-server';
import { openLedger, readAll } from './ledger';
import { startNewswire } from './newswire';

const FOR_THE_MODEL = 'Arsenal supporters will get a larger fan zone outside the stadium';
const LEASE_SECONDS = 30;

let postgres, database, wire, model, ledger, apis;
let modelAnswers = false;
const running = [];

async function start(role, settings = database.settings) {
  const server = await startProcess(['--role', role], {
    ...settings,
    ...{ SOURCES: wire.SOURCES, TRANSLATOR_URL: model.url, TRANSLATOR_MODEL: 'stand-in' },
  });
  running.push(server);
  return server;
}

before(async () => {
  postgres = await startPostgres();
  database = await createTestDatabase(postgres.url);
  wire = await startNewswire(database.settings.DATA_DIR);
  wire.listNewFeeds(1);
  model = await startChatServer(() =>
    modelAnswers ? '아스날 팬들은 경기장 밖에 더 큰 팬 존을 갖게 된다.' : { hang: true },
  );
});

after(async () => {
  await Promise.all([
    ...running.map((server) => server.kill('SIGKILL')),
    wire.close(),
    model.close(),
  ]);
  await database.remove();
  postgres.remove();
});

test('an embedded database moves to PostgreSQL by backup and restore', async () => {
  const embedded = await createTestDatabase(null);
  const first = await startProcess([], embedded.settings);
  running.push(first);
  ledger = await openLedger(first, 4);
  await ledger.post(ledger.fans[0], first.url);
  const ids = (await readAll(first.guest, '/news')).map(({ id }) => id);
  await first.kill();

  const file = join(database.settings.DATA_DIR, 'move.gz');
  assert.equal(await runCommand(['backup', file], embedded.settings).exited, 0);
  assert.equal(await runCommand(['restore', file], database.settings).exited, 0);
  await embedded.remove();

  apis = await Promise.all([start('api'), start('api')]);
  const moved = new Set((await readAll(apis[0].guest, '/news')).map(({ id }) => id));
  assert.deepEqual(
    ids.filter((id) => !moved.has(id)),
    [],
  );
  await ledger.assertKept(apis[1]);
});

test('two workers publish each post once, and every API process announces it', async () => {
  const sockets = await Promise.all(apis.map(({ url }) => openSocket(url)));
  for (let posts = 0; posts < 60; posts += 1) wire.post();
  wire.listNewFeeds(6);
  const workers = await Promise.all([start('worker'), start('worker')]);

  await eventually(async () => (await wire.published(apis[0])).length >= 60);
  assert.deepEqual(await wire.published(apis[1]), wire.links());
  const ids = (await readAll(apis[0].guest, '/news?poster=wire')).map(({ id }) => id).sort();
  for (const { heard, close } of sockets) {
    const announced = () =>
      heard.flatMap(({ items = [] }) => items.map(({ id }) => id)).filter((id) => ids.includes(id));
    await eventually(() => announced().length >= ids.length);
    assert.deepEqual(announced().sort(), ids);
    close();
  }
  assert.deepEqual(await Promise.all(workers.map((worker) => worker.kill())), [0, 0]);
});

test('the comment limit holds across processes', async () => {
  const fan = await signUp(apis[0].url, '수다쟁이');
  const comment = { targetType: 'news', targetId: ledger.newsItemId, body: '한마디' };
  const replies = await Promise.all(
    Array.from({ length: 24 }, (_, index) =>
      fan.at(apis[index % 2].url).post('/comments', comment),
    ),
  );
  const refused = replies.filter(({ status }) => status === 429);
  assert.deepEqual([replies.filter(({ body }) => body.id).length, refused.length], [10, 14]);
});

test("a killed worker's item is taken over", async () => {
  wire.post(FOR_THE_MODEL);
  wire.listNewFeeds(1);
  const doomed = await start('worker');
  await eventually(() =>
    model.requests.some((request) => JSON.stringify(request).includes(FOR_THE_MODEL)),
  );
  await start('worker');
  await doomed.kill('SIGKILL');
  modelAnswers = true;

  const allOut = async () => (await wire.published(apis[0])).length >= wire.links().length;
  await eventually(allOut, 'the takeover', LEASE_SECONDS * 3000);
  assert.deepEqual(await wire.published(apis[0]), wire.links());
});

test('after a PostgreSQL crash nothing is lost, and events cross between processes again', async () => {
  const [, before, during, later] = ledger.fans;
  await ledger.post(before, apis[0].url);
  const stale = await openSocket(apis[1].url);

  postgres.crash();
  assert.deepEqual(await ledger.post(during, apis[0].url), [503, 503]);
  assert.equal((await apis[1].guest.get('/health')).status, 503);
  postgres.start();

  // A socket that may have missed events is closed, so that its app reconnects and catches up.
  await eventually(() => stale.webSocket.readyState === stale.webSocket.CLOSED);
  const socket = await openSocket(apis[1].url);
  await socket.subscribe({ newsItemId: ledger.newsItemId });
  let active = false;
  await eventually(async () => {
    active = !active;
    await later
      .at(apis[0].url)
      .post('/reactions', { newsItemId: ledger.newsItemId, kind: 'fire', active });
    return socket.heard.some(({ type }) => type === 'reaction.counts');
  });
  socket.close();
  await ledger.assertKept(apis[1]);
  assert.equal(running.at(-1).child.exitCode, null);
  for (const { token } of ledger.fans)
    assert.ok(running.every((server) => !server.output().includes(token)));
});
