import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { addedNames, sourcePosts, sources } from '../db/schema/ingest';
import { modelJobs } from '../db/schema/queue';
import { findPerson } from '../ingest/glossary';
import { pushPosts } from '../ingest/testing/push-posts';
import { eventually } from '../testing/client';
import { startTestServer, type TestServer } from '../testing/server';
import { newModerator } from './testing/moderator';

const CORRECTION = { titleKo: '고친 제목', summaryKo: '고친 요약이다.', moreKo: '' };

let server: TestServer;
let moderator;
beforeEach(async () => {
  server = await startTestServer({ frozenAt: '2027-01-06T03:00:00Z' });
  moderator = await newModerator(server);
});
afterEach(() => server.stop());

const listed = async (path) => (await moderator.get(path)).body.items;
const signing = (player) => ({ title: `Arsenal sign ${player} from Everton for £20m` });

test('a correction reaches readers at once, without the highlight', async () => {
  const highlight = { kind: 'quote', text: '영입은 없다', speaker: '임꺽정', club: null };
  const { id } = await server.storeItem({
    ...{ summaryKo: '틀린 요약이다.', detailKo: '틀린 요약이다. 덧붙인 말이다.', highlight },
  });
  const [{ titleKo, summaryKo, moreKo }] = await listed('/items?status=published');
  await moderator.put(`/items/${id}`, { titleKo, summaryKo, moreKo });
  assert.deepEqual((await server.guest.get(`/news/${id}`)).body.highlight, highlight);

  await moderator.put(`/items/${id}`, { ...CORRECTION, moreKo });
  const { body } = await server.guest.get(`/news/${id}`);
  assert.deepEqual(
    [body.titleKo, body.summaryKo, body.detailKo, body.highlight],
    ['고친 제목', '고친 요약이다.', '고친 요약이다. 덧붙인 말이다.', null],
  );
});

test("a correction keeps to the summary's limits", async () => {
  const { id } = await server.storeItem();
  const correct = (summaryKo) => moderator.put(`/items/${id}`, { ...CORRECTION, summaryKo });
  assert.equal((await correct('가'.repeat(121))).body.code, 'field_too_long');
  assert.equal((await correct('하나다. 둘이다. 셋이다.')).body.code, 'too_many_sentences');
  assert.equal((await correct('')).body.code, 'field_empty');
  assert.equal((await correct('가'.repeat(120))).status, 204);
  assert.equal((await correct('1.5배다.\n\n 둘이다.')).status, 204);
});

test('a hidden item leaves the feed and its story, and a restored one rejoins them', async () => {
  const story = { people: ['Gildong Hong'] };
  const { id } = await server.storeItem(story);
  await server.storeItem({ ...story, sourceName: 'Other Paper' });
  const seen = async () => [
    (await server.guest.get('/news')).body.items.length,
    (await server.guest.get('/clusters')).body.items[0].sourceCount,
  ];
  assert.deepEqual(await seen(), [2, 2]);
  await moderator.post(`/items/${id}/hide`);
  assert.deepEqual(await seen(), [1, 1]);
  await moderator.post(`/items/${id}/restore`);
  assert.deepEqual(await seen(), [2, 2]);
});

test('an item that is unwritten or withdrawn cannot be published by hand', async () => {
  const failed = await server.storeItem({ status: 'failed', titleKo: '' });
  const withdrawn = await server.storeItem({ status: 'hidden' });
  const { db } = server.context;
  await db.update(sourcePosts).set({ withdrawn: true }).where(eq(sourcePosts.id, withdrawn.id));
  for (const { id } of [failed, withdrawn]) {
    assert.equal((await moderator.post(`/items/${id}/hide`)).status, 409);
    assert.equal((await moderator.post(`/items/${id}/restore`)).status, 409);
  }
  assert.equal((await moderator.put(`/items/${withdrawn.id}`, CORRECTION)).status, 409);
  assert.equal((await moderator.post('/items/nothing/hide')).status, 404);
});

test('failed items show their reasons, and are retried one by one or all together', async () => {
  const failure = { status: 'failed', statusReason: 'A number was lost', attempts: 3 };
  const { id } = await server.storeItem(failure);
  await server.storeItem(failure);
  const published = await server.storeItem();
  assert.equal((await listed('/items?status=failed'))[0].statusReason, 'A number was lost');
  assert.equal((await moderator.post(`/items/${published.id}/retry`)).status, 409);

  let wakings = 0;
  server.context.events.on('news.queued', () => (wakings += 1));
  await moderator.post(`/items/${id}/retry`);
  const [pending, ...others] = await listed('/items?status=pending');
  assert.deepEqual([pending.id, pending.attempts, others], [id, 0, []]);
  await moderator.post('/items/retry');
  assert.deepEqual(await listed('/items?status=failed'), []);
  assert.deepEqual([await server.context.db.$count(modelJobs), wakings], [2, 2]);
  assert.equal((await listed('/log'))[0].detail, '2');
});

test('items are found by either title, a page at a time', async () => {
  for (let number = 1; number <= 21; number += 1)
    await server.storeItem({ titleKo: `${number}번` });
  const { items, nextCursor } = (await moderator.get('/items?status=published')).body;
  const rest = await listed(`/items?status=published&cursor=${nextCursor}`);
  assert.deepEqual([items.length, ...rest.map(({ titleKo }) => titleKo)], [20, '1번']);

  await pushPosts(server.context, [signing('Tomas Vellacott')]);
  assert.equal((await listed('/items?status=published&q=VELLACOTT+from')).length, 1);
  assert.equal((await listed('/items?status=published&q=21번')).length, 1);
});

test("a source's failure is shown without its key, and it can be made due", async () => {
  await server.context.db.insert(sources).values({
    ...{ id: 'paper', name: 'Paper', address: 'https://me:pass@paper.example/rss?key=secret' },
    ...{ imagesAllowed: false, privateAllowed: false, failures: 4, error: 'HTTP 410' },
  });
  const [{ address, failures, error, nextPollAt }] = await listed('/sources');
  assert.deepEqual(
    [address, failures, error, nextPollAt],
    ['https://paper.example/rss', 4, 'HTTP 410', null],
  );
  await moderator.post('/sources/poll', { id: 'paper' });
  assert.equal((await listed('/sources'))[0].nextPollAt, '2027-01-06T03:00:00.000Z');
  assert.equal((await moderator.post('/sources/poll', { id: 'other' })).status, 404);
});

test('an unknown name is listed until it is added, and the next item uses it', async () => {
  const name = 'Tomas Vellacott';
  await pushPosts(server.context, [signing(name)]);
  assert.equal((await listed('/names/unknown'))[0].name, name);

  await moderator.post('/names', { name, nameKo: '토마스 벨라콧' });
  await eventually(() => findPerson(server.context.glossary(), name));
  assert.deepEqual(await listed('/names/unknown'), []);
  const [item] = await pushPosts(server.context, [{ title: `Chelsea make £30m bid for ${name}` }]);
  assert.match(item.titleKo, /벨라콧/);
});

test('a name is checked, and adding it again in any spelling replaces it', async () => {
  const add = (name, nameKo) => moderator.post('/names', { name, nameKo });
  assert.equal((await add('조제 퀸', '조제 퀸')).body.code, 'not_latin');
  assert.equal((await add('José Quin', 'Jose')).body.code, 'not_hangul');
  await add('José Quin', '호세 퀸');
  await add('Jose Quin', '조제 킨');
  assert.deepEqual(await server.context.db.select().from(addedNames), [
    { name: 'Jose Quin', nameKo: '조제 킨', shortKo: '킨' },
  ]);
});
