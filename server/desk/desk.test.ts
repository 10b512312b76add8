import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { newsItems } from '../db/schema/news';
import { modelJobs } from '../db/schema/queue';
import { itemsAt, pushPosts } from '../ingest/testing/push-posts';
import { announceChanges } from '../live/changes';
import { newModerator } from '../moderation/testing/moderator';
import { startTestServer } from '../testing/server';

const server = await startTestServer({ frozenAt: '2026-10-01T12:00:00Z' });
const { context, guest } = server;
const moderator = await newModerator(server);
after(() => server.stop());
/** Each test starts with empty lists, but for the hidden one. */
beforeEach(async () => {
  await context.db.update(newsItems).set({ status: 'hidden' });
  announceChanges(context.events, 'news');
});

const BID = 'Chelsea make £60m bid for Crystal Palace midfielder Adam Wharton';
const FEATURE = 'Why Arsenal supporters are worried about ticket prices';
const DOUBTFUL = 'Fulham sign defender Ashley Brandtner';
const KOREAN = { titleKo: '고친 제목', summaryKo: '고친 요약이다.', moreKo: '' };
const FAILED = { status: 'failed', statusReason: 'A number was lost', attempts: 3, titleKo: '' };

/** A moment apart, since a feed's post with the time and words of its last is that post, moved. */
async function push(title, more = {}) {
  server.advance(1);
  return (await pushPosts(context, [{ title, ...more }]))[0];
}
const listed = async (query) => (await moderator.get(`/items?${query}`)).body.items;
const record = async ({ id }) => (await moderator.get(`/items/${id}`)).body;
const page = async ({ id }) => (await guest.get(`/news/${id}`)).body;
const act = async ({ id }, verb) => (await moderator.post(`/items/${id}/${verb}`)).status;
const correct = async (item, changes) =>
  moderator.put(`/items/${item.id}`, { ...(await record(item)), ...changes });
const jobsOf = ({ id }) => context.db.$count(modelJobs, eq(modelJobs.itemId, id));
const idsAt = async (path) => (await guest.get(path)).body.items.map(({ id }) => id);

test('a pending, failed or held item is written by hand, published and announced', async (t) => {
  const arrived = [];
  t.after(context.events.on('news.arrived', ({ id }) => arrived.push(id)));
  const items = [await push(FEATURE), await push(FEATURE), await push(DOUBTFUL)];
  await context.db.update(newsItems).set(FAILED).where(eq(newsItems.id, items[1].id));
  for (const item of items) {
    assert.equal((await correct(item, { ...KOREAN, moreKo: '덧붙인다.' })).status, 204);
    const { detailKo, engine, correctedAt, originalSentences } = await page(item);
    assert.deepEqual(
      [detailKo, engine, correctedAt, originalSentences, await jobsOf(item)],
      ['고친 요약이다. 덧붙인다.', 'moderator', null, [item.originalTitle], 0],
    );
  }
  const ids = items.map(({ id }) => id);
  assert.deepEqual([arrived, await idsAt('/news/waiting')], [ids, []]);
  assert.equal((await moderator.get('/log')).body.items[0].action, 'item_written');
});

test('a correction is marked, and keeps the picture until it changes a fact of it', async () => {
  const item = await push(BID);
  await correct(item, {});
  assert.deepEqual([(await page(item)).correctedAt, (await page(item)).engine], [null, 'writer']);
  await correct(item, { titleKo: `${item.titleKo} (1차)` });
  const reworded = await page(item);
  assert.deepEqual([reworded.highlight, reworded.engine], [item.highlight, 'moderator']);
  assert.ok(item.highlight && reworded.correctedAt);

  const raised = (text) => text.replace('6,000', '6,500');
  await correct(item, { titleKo: raised(item.titleKo), summaryKo: raised(item.summaryKo) });
  const { highlight, fee, development } = await page(item);
  assert.deepEqual([highlight, fee, development.step], [null, null, 'bid']);

  const other = await push(BID);
  await correct(other, { removePicture: true });
  assert.equal((await page(other)).highlight, null);
});

test("a correction of clubs, category and stage moves the item, and leaves its Korean's label", async () => {
  const item = await push(BID);
  await correct(item, { clubIds: ['arsenal', 'ajax', 'arsenal'], transferStage: 'medical' });
  const moved = await page(item);
  assert.deepEqual(
    [moved.clubIds, moved.transferStage, moved.engine, moved.highlight, moved.development.step],
    [['arsenal', 'ajax'], 'medical', 'writer', null, null],
  );
  assert.deepEqual(await idsAt('/news?team=chelsea'), []);
  await correct(item, { category: 'player' });
  assert.deepEqual(await idsAt('/news?team=arsenal&category=player'), [item.id]);
  assert.equal((await page(item)).transferStage, 'none');
  assert.equal((await correct(item, { clubIds: ['atlantis'] })).body.code, 'unknown_club');
});

test("a correction keeps to the summary's limits", async () => {
  const item = await push(BID);
  const codeFor = async (summaryKo) => (await correct(item, { summaryKo })).body.code;
  assert.equal(await codeFor('가'.repeat(121)), 'field_too_long');
  assert.equal(await codeFor('하나다. 둘이다. 셋이다.'), 'too_many_sentences');
  assert.equal(await codeFor(''), 'field_empty');
  assert.equal(await codeFor('가'.repeat(120)), undefined);
  assert.equal(await codeFor('1.5배다.\n\n 둘이다.'), undefined);
});

test('of two moderators who correct one item, the second is refused; so is one whom an edit overtook', async () => {
  const originalUrl = 'https://touchline.example/contested';
  const item = await push(BID, { originalUrl });
  const seen = await record(item);
  const other = await newModerator(server, 'junho');
  const replies = await Promise.all(
    [moderator, other].map((who) => who.put(`/items/${item.id}`, { ...seen, titleKo: who.name })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 409]);
  assert.equal((await page(item)).titleKo, replies[0].status === 204 ? 'minji' : 'junho');

  const latest = await record(item);
  await push(BID, { originalUrl, text: 'Fans are pleased.' });
  assert.equal((await moderator.put(`/items/${item.id}`, latest)).body.code, 'conflict');
});

test('a hidden item leaves the feed and its story, and a restored one rejoins them', async () => {
  const title = 'Liverpool make £40m bid for Bournemouth midfielder Alex Scott';
  const item = await push(title);
  await push(title, { sourceName: 'Other Paper' });
  const seen = async () => [
    (await idsAt('/news')).length,
    (await guest.get(`/clusters/${item.clusterId}`)).body.sourceCount,
  ];
  assert.deepEqual([await act(item, 'hide'), await seen()], [204, [1, 1]]);
  assert.deepEqual([await act(item, 'restore'), await seen()], [204, [2, 2]]);
  for (const verb of ['restore', 'dismiss', 'release', 'retry', 'keep']) {
    assert.equal(await act(item, verb), 409, verb);
    assert.equal(await act({ id: 'nothing' }, verb), 404, verb);
  }
});

test('a dismissed item leaves the waiting list and the queue, until it is restored', async () => {
  const item = await push(FEATURE);
  const state = async () => [await idsAt('/news/waiting'), await jobsOf(item)];
  assert.deepEqual([await act(item, 'hide'), await state()], [409, [[item.id], 1]]);
  assert.deepEqual([await act(item, 'dismiss'), await state()], [204, [[], 0]]);
  assert.equal((await correct(item, KOREAN)).status, 409);
  assert.deepEqual([await act(item, 'restore'), await state()], [204, [[item.id], 1]]);
});

test('a held item is shown nowhere until it is released, and a later edit does not hold it again', async () => {
  const originalUrl = 'https://touchline.example/doubtful';
  const item = await push(DOUBTFUL, { originalUrl });
  await moderator.post('/items/retry');
  assert.match((await listed('status=held'))[0].statusReason, /women/);
  assert.deepEqual(
    [
      (await page(item)).code,
      await idsAt('/news'),
      await idsAt('/news/waiting'),
      await jobsOf(item),
    ],
    ['not_found', [], [], 0],
  );
  assert.equal((await push(`${DOUBTFUL} from Ajax`, { originalUrl })).status, 'held');
  for (const verb of ['dismiss', 'restore']) await act(item, verb);
  assert.equal((await record(item)).status, 'held');
  assert.deepEqual([await act(item, 'release'), await idsAt('/news')], [204, [item.id]]);
  assert.equal((await push(`${DOUBTFUL} from Lille`, { originalUrl })).status, 'published');
});

test('failed items show their reasons, and are retried one by one or all together', async () => {
  const [one, other] = [await server.storeItem(FAILED), await server.storeItem(FAILED)];
  assert.equal((await listed('status=failed'))[0].statusReason, FAILED.statusReason);
  await act(one, 'retry');
  const [pending, ...others] = await listed('status=pending');
  assert.deepEqual([pending.id, pending.attempts, others], [one.id, 0, []]);
  await moderator.post('/items/retry');
  assert.deepEqual([await listed('status=failed'), await jobsOf(other)], [[], 1]);
  assert.equal((await moderator.get('/log')).body.items[0].detail, '2');
});

test('items are filtered by source, engine and title, and each count is the length of its list', async () => {
  for (let number = 1; number <= 21; number += 1) {
    const [sourceName, engine] = [number % 3 ? 'Alpha' : 'Beta', number % 2 ? 'writer' : 'model'];
    await server.storeItem({ titleKo: `${number}번`, sourceName, engine });
  }
  const { items, nextCursor } = (await moderator.get('/items?status=published')).body;
  const [last] = await listed(`status=published&cursor=${nextCursor}`);
  assert.deepEqual([items.length, last.titleKo], [20, '1번']);

  const query = 'status=published&source=beta&engine=model';
  assert.deepEqual((await moderator.get(`/items/counts?${query}`)).body, {
    total: (await listed(query)).length,
    sources: [
      { key: 'alpha', name: 'Alpha', count: 7 },
      { key: 'beta', name: 'Beta', count: 3 },
    ],
    engines: { writer: 4, model: 3, moderator: 0 },
  });
  await push(BID);
  await push(FEATURE);
  for (const [q, count] of [
    ['WHARTON', 1],
    ['21번', 1],
    ['%25', 0],
  ]) {
    assert.equal((await listed(`status=published&q=${q}`)).length, count, q);
  }
  assert.deepEqual(await listed('status=pending&engine=writer'), []);
});

const ADDED = {
  poster: 'Fabrizio Romano',
  posterKind: 'account',
  postedAt: '2026-10-01T20:00:00+09:00',
};

test('an added post keeps its poster, time and link, and a feed that lists it makes no second item', async () => {
  const url = 'https://x.com/FabrizioRomano/status/1';
  const add = (more) => moderator.post('/items', { ...ADDED, text: `${BID}.`, ...more });
  const { body } = await add({ url: `${url}?utm_source=share` });
  const { byline, postedAt, originalUrl, titleKo } = await page(body);
  assert.deepEqual(
    [byline.authors[0].name, postedAt, originalUrl],
    [ADDED.poster, '2026-10-01T11:00:00.000Z', url],
  );
  assert.match(titleKo, /첼시.*제안/);
  assert.equal((await add({ url })).body.code, 'link_taken');
  await push(BID, { originalUrl: url });
  assert.equal((await itemsAt(context, url)).length, 1);
  const relayed = await add({ url: 'https://x.com/other/status/2', poster: 'Other' });
  assert.notEqual(relayed.body.id, body.id);
});

test("an added post is news on the moderator's word, and bad fields are named", async () => {
  const post = { ...ADDED, url: 'https://paper.example/2', text: 'The board will meet on Friday.' };
  for (const [field, value, code] of [
    ['url', 'javascript:alert(1)', 'not_a_link'],
    ['url', 'paper.example', 'not_a_link'],
    ['poster', ' ', 'field_empty'],
    ['postedAt', '2026-10-01T13:00:00Z', 'not_past'],
    ['postedAt', '1926-10-01T11:00:00Z', 'not_past'],
    ['text', 'a'.repeat(2001), 'field_too_long'],
  ]) {
    const { body } = await moderator.post('/items', { ...post, [field]: value });
    assert.deepEqual([body.field, body.code], [field, code]);
  }
  const { body } = await moderator.post('/items', post);
  assert.deepEqual([body.status, await jobsOf(body)], ['pending', 1]);
});

test("readers' reports reach the desk, count once each, and go with a member's account", async () => {
  const [item, other] = [await push(BID), await push(BID)];
  const [fan, leaver] = [await server.member(), await server.member()];
  const report = (who, { id }, body = {}) => who.post(`/news/${id}/translation-reports`, body);
  await report(fan, item, { note: '<b>제안</b>이 아니에요' });
  assert.equal((await report(fan, item)).status, 204);
  await report(leaver, item, { reason: 'name' });
  await report(leaver, other);
  assert.equal((await report(fan, await push(FEATURE))).status, 404);
  assert.equal((await report(fan, item, { note: '가'.repeat(201) })).body.code, 'body_too_long');
  assert.equal((await moderator.get('/desk')).body.reported, 2);

  await leaver.delete('/me');
  const [reported, ...others] = await listed('status=published&reported=true');
  assert.deepEqual(
    [reported.reports, others],
    [[{ reason: 'meaning', count: 1, notes: ['<b>제안</b>이 아니에요'] }], []],
  );
  for (const answer of [
    () => act(item, 'keep'),
    () => correct(item, { moreKo: '덧붙인다.' }),
    () => act(item, 'hide'),
  ]) {
    await report(fan, item);
    await answer();
    assert.equal((await moderator.get('/desk')).body.reported, 0, String(answer));
  }
});

test('a member may send ten reports a minute', async () => {
  const [{ id }, fan] = [await push(BID), await server.member()];
  const replies = await Promise.all(
    Array.from({ length: 11 }, () => fan.post(`/news/${id}/translation-reports`, {})),
  );
  assert.equal(replies.filter(({ status }) => status === 429).length, 1);
});
