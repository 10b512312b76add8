import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CATEGORIES, TRANSFER_STAGES } from '@/contract/kinds';
import { TEAM_IDS } from '@/contract/teams';
import { readConfig } from '@/server/config';
import { newsItems } from '@/server/db/schema/news';
import { modelJobs } from '@/server/db/schema/queue';
import { startIngest } from '@/server/ingest/start';
import { createLog } from '@/server/log';
import { findNews, isPublished } from '@/server/news/present';
import { startServer } from '@/server/server';
import { eventually, httpClient, openSocket } from '@/server/testing/client';
import { createTestDatabase } from '@/server/testing/database';
import { schedule } from './newsroom';
import { openNewsroom } from './open';

const database = await createTestDatabase();
let aheadMs = 0;
const clock = () => new Date(Date.now() + aheadMs);
const start = (settings = {}) =>
  startServer(
    readConfig('sample', 'all', {
      PORT: '0',
      TRANSLATOR_MODEL: 'none',
      ...database.settings,
      ...settings,
    }),
    clock,
    createLog('error'),
    [startIngest],
  );
let server = await start();
after(() => server.stop().then(database.remove));

async function itemsOnceAllAreOut() {
  const { context } = server;
  await eventually(async () => {
    const due = (await schedule(context)).filter(({ at }) => at <= clock()).length;
    return (await context.db.$count(newsItems, isPublished)) === due;
  }, 'every sample post that is due to be published');
  return findNews(context, undefined, 500);
}

const valuesOf = (items, pick) => [...new Set(items.flatMap(pick))].sort();

test('the first start fills the feed with every club, category and stage', async () => {
  const items = await itemsOnceAllAreOut();
  assert.ok(items.length >= 60);
  assert.ok(valuesOf(items, (item) => item.sourceName).length >= 6);
  assert.deepEqual(
    valuesOf(items, (item) => item.teamIds),
    TEAM_IDS.toSorted(),
  );
  assert.deepEqual(
    valuesOf(items, (item) => item.category),
    CATEGORIES.toSorted(),
  );
  assert.deepEqual(
    valuesOf(items, (item) => item.transferStage),
    TRANSFER_STAGES.toSorted(),
  );
  assert.ok(valuesOf(items, (item) => (item.sourceCount >= 3 ? item.clusterId : [])).length >= 4);
  for (const shows of [
    (item) => item.hereWeGo,
    (item) => item.postedDateOnly,
    (item) => item.byline.cited,
    (item) => item.byline.authors.length > 1,
    (item) => item.highlight?.kind === 'quote',
  ]) {
    assert.ok(items.some(shows), String(shows));
  }
});

test('weeks of history give a saga, a window and a record to look up', async () => {
  await itemsOnceAllAreOut();
  const read = async (path) => (await httpClient(server.url).get(path)).body;
  const [found] = (await read(`/search?q=${encodeURIComponent('두노바르')}`)).people;
  const [saga] = (await read(`/people/${found.id}`)).threads;
  assert.deepEqual(
    saga.standing.suitors.map(({ suitor, step }) => [suitor.club.id, step]),
    [
      ['chelsea', 'done'],
      ['arsenal', 'agreed'],
    ],
  );
  const city = await read('/clubs/man-city');
  assert.ok([city.out, city.ongoing, city.absent].every((rows) => rows.length > 0));
  const { note, record } = await read('/posters/marco-fittizio');
  assert.ok(note && record.firsts > 0 && record.confirmed > 0);
  assert.equal((await read('/posters/tall-tale-times')).record.contradicted, 2);
});

test('new posts arrive, and all are written in Korean with no model', async (t) => {
  const socket = await openSocket(server.url);
  t.after(socket.close);
  aheadMs += 60_000;
  await socket.next('new.items');
  aheadMs += 3_600_000;
  const items = await itemsOnceAllAreOut();
  assert.ok(items.filter(({ engine }) => engine === 'writer').length >= (items.length * 2) / 3);
  for (const { titleKo } of items) assert.doesNotMatch(titleKo, /[a-z]/);
  await eventually(async () => (await server.context.db.$count(modelJobs)) === 0);
});

test('a restart on another port keeps the items, and their articles and pictures open', async () => {
  const before = await itemsOnceAllAreOut();
  await server.stop();
  server = await start();
  const items = await itemsOnceAllAreOut();
  assert.deepEqual(
    items.map(({ id }) => id),
    before.map(({ id }) => id),
  );
  for (const { originalUrl } of items) {
    assert.ok(originalUrl.startsWith(server.url));
    assert.match(await (await fetch(originalUrl)).text(), /샘플 기사입니다/);
  }
  for (const imageUrl of valuesOf(items, (item) => item.imageUrl ?? [])) {
    await eventually(async () => (await fetch(server.url + imageUrl)).ok);
  }
});

test('PUBLIC_URL is where the articles are', async () => {
  await server.stop();
  server = await start({ PUBLIC_URL: 'https://fans.example' });
  const items = await itemsOnceAllAreOut();
  assert.deepEqual(
    valuesOf(items, (item) => new URL(item.originalUrl).origin),
    ['https://fans.example'],
  );
});

test('the sample alone never asks for the default model', async () => {
  const translator = { kind: 'in-process', model: null, modelsDir: 'unused' };
  const config = { ...server.context.config, translator };
  const { context } = await openNewsroom({ ...server.context, config }, server.url);
  assert.deepEqual(context.config.translator, { kind: 'none' });
});
