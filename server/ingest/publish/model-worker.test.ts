import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { sentences } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import { modelJobs } from '@/server/db/schema/queue';
import { retryItem } from '@/server/desk/item-actions';
import { eventually } from '@/server/testing/client';
import { startTestServer } from '@/server/testing/server';
import { pushPosts } from '../testing/push-posts';
import { createTranslator } from '../write/model';
import { startChatServer } from '../write/model/testing/chat-server';
import { startModelWorker } from './model-worker';
import { readDeskState } from './model-state';
import { claimJob, LEASE_MS } from './queue';
import { storedMemory } from './sentence-memory';

const server = await startTestServer({
  frozenAt: '2026-10-01T12:00:00Z',
  // Only its kind counts: each test brings a translator of its own.
  settings: { TRANSLATOR_MODEL: 'unused', TRANSLATOR_URL: 'http://127.0.0.1:9/v1' },
});
const { context } = server;
const { db, log, clock } = context;
after(() => server.stop());
beforeEach(() => server.advance(1));

const BID = 'Arsenal make £30m bid for Lille midfielder Ivo Brandt';
const GROUND = 'Chelsea will spend £20m on their training ground';
const GROUND_KO = '첼시가 훈련장에 2,000만 파운드를 투자한다.';
const PRICES = 'Liverpool freeze season ticket prices';
const PRICES_KO = '리버풀이 시즌권 가격을 동결했다.';
const SCOUTS = 'Scouts watched him often last season.';
const SCOUTS_KO = '스카우트들은 지난 시즌 그를 자주 지켜봤다.';

const push = async (post) => (server.advance(1), await pushPosts(context, [post]))[0];
const itemOf = async ({ id }) => (await db.select().from(newsItems).where(eq(newsItems.id, id)))[0];
const reaches = (item, check) =>
  eventually(async () => [await itemOf(item)].find(check), String(check));
const isPublished = ({ status }) => status === 'published';
const ago = (hours) => new Date(clock() - hours * millisecondsInHour);
const queueEmpties = () => eventually(async () => (await db.$count(modelJobs)) === 0);

/** A worker on a stand-in model that gives `answer`'s replies. The test starts with no memory. */
async function work(t, answer, timeoutMs?) {
  const model = await startChatServer(answer);
  const settings = { kind: 'server', url: model.url, model: null };
  const memory = storedMemory(db);
  const stop = startModelWorker(
    context,
    createTranslator(settings, { memory, log, clock, timeoutMs }),
  );
  t.after(async () => {
    await stop();
    await model.close();
    await db.delete(modelJobs);
    await db.delete(sentences);
  });
  return model;
}

const AWAY = { outcome: 'unavailable', reason: 'The model is away' };
const COPY = { titleKo: '제목', summaryKo: GROUND_KO, detailKo: GROUND_KO };
const WRITTEN = { outcome: 'written', copy: { ...COPY, highlight: null, originalSentences: [] } };

/** A worker whose translator gives `outcome` for each job. */
function script(t, outcome) {
  const answer = async (job) => outcome(job);
  const stop = startModelWorker(context, { translate: answer, lengthen: answer, close() {} });
  t.after(() => stop().then(() => db.delete(modelJobs)));
  return stop;
}

const korean = (sentence) =>
  [
    [/training ground/, GROUND_KO],
    [/prices/, PRICES_KO],
    [/Scouts/, SCOUTS_KO],
  ].find(([english]) => english.test(sentence))?.[1] ?? '안녕';

test('right Korean publishes and is announced, and a sentence is translated once', async (t) => {
  const socket = await server.socket();
  t.after(socket.close);
  const item = await push({ title: GROUND });
  assert.equal((await server.guest.get(`/news/${item.id}`)).status, 404);
  const model = await work(t, korean);
  assert.equal((await socket.next('new.items')).items[0].id, item.id);
  const { engine, summaryKo } = (await server.guest.get(`/news/${item.id}`)).body;
  assert.deepEqual([engine, summaryKo], ['model', GROUND_KO]);
  const asked = model.requests.length;
  await reaches(await push({ title: GROUND }), isPublished);
  assert.equal(model.requests.length, asked);
});

test('a wrong fee fails after three attempts, and a retry gives three more', async (t) => {
  let reply = GROUND_KO.replace('2,000만', '3,000만');
  const model = await work(t, () => reply);
  const failed = await reaches(await push({ title: GROUND }), ({ status }) => status === 'failed');
  assert.deepEqual([failed.attempts, model.requests.length], [3, 3]);
  assert.match(failed.statusReason, /Check failed/);
  assert.equal((await server.guest.get(`/news/${failed.id}`)).status, 404);
  reply = GROUND_KO;
  await retryItem(failed.id)(context);
  await reaches(failed, isPublished);
});

test('a model that is down costs no attempt, is reported once, and is waited for', async (t) => {
  let isDown = true;
  await work(t, (sentence) => (isDown ? { status: 503 } : korean(sentence)));
  const items = await pushPosts(context, [{ title: GROUND }, { title: PRICES }]);
  for (const item of items)
    await reaches(item, ({ statusReason }) => /not answer/.test(statusReason));
  const reports = () =>
    server.logLines.filter((line) => /2 items wait for the model.*503/.test(line));
  await eventually(() => (server.advance(2000), reports().length > 0));
  assert.equal((await itemOf(items[0])).attempts, 0);
  isDown = false;
  await eventually(async () => (server.advance(2000), (await db.$count(modelJobs)) === 0));
  for (const item of items) assert.equal((await itemOf(item)).status, 'published');
  assert.equal(reports().length, 1);
  await eventually(async () => (await readDeskState(context)).model.state === 'working');
});

test("a model that hangs holds up none of the writer's items", async (t) => {
  const model = await work(t, () => ({ hang: true }));
  const waiting = await push({ title: GROUND });
  await eventually(() => model.requests.length > 0);
  assert.equal((await push({ title: BID })).status, 'published');
  assert.equal((await itemOf(waiting)).status, 'pending');
});

test("today's news comes first, then its details, then the backlog; older news is left", async (t) => {
  const posts = {
    older: { title: PRICES, postedAt: ago(2) },
    newest: { title: GROUND, postedAt: ago(1) },
    detail: { title: BID, text: SCOUTS, postedAt: ago(0) },
    backlog: { title: GROUND, postedAt: ago(30) },
    backlogDetail: { title: BID, text: SCOUTS, postedAt: ago(25) },
    stale: { title: GROUND, postedAt: ago(73) },
  };
  const ids = (await pushPosts(context, Object.values(posts))).map(({ id }) => id);
  const asked = [];
  script(t, ({ itemId, memoryOnly }) => {
    if (!memoryOnly) asked.push(Object.keys(posts)[ids.indexOf(itemId)]);
    return memoryOnly ? AWAY : WRITTEN;
  });
  await queueEmpties();
  assert.deepEqual(asked, ['newest', 'older', 'detail', 'backlog', 'backlogDetail']);
});

test('old news is written from memory, or on a retry, and otherwise stays pending', async (t) => {
  const model = await work(t, korean);
  await reaches(await push({ title: GROUND }), isPublished);
  const asked = model.requests.length;
  const [remembered, left] = await pushPosts(context, [
    { title: GROUND, postedAt: ago(100) },
    { title: PRICES, postedAt: ago(100) },
  ]);
  await queueEmpties();
  const { status, statusReason, attempts } = await itemOf(left);
  assert.deepEqual([status, attempts, model.requests.length], ['pending', 0, asked]);
  assert.match(statusReason, /3 days old/);
  assert.equal((await itemOf(remembered)).status, 'published');
  await retryItem(left.id)(context);
  await reaches(left, isPublished);
});

test("the model lengthens the writer's detail, and its own words are what is remembered", async (t) => {
  const polite = '스카우트들은 지난 시즌 그를 자주 지켜봤습니다.';
  const written = await push({ title: BID, text: SCOUTS });
  await work(t, () => polite);
  await queueEmpties();
  const { summaryKo, detailKo, engine, detailEngine } = await itemOf(written);
  assert.deepEqual(
    [summaryKo, detailKo, engine, detailEngine],
    [written.summaryKo, `${written.detailKo} ${SCOUTS_KO}`, 'writer', 'model'],
  );
  assert.equal(await storedMemory(db).recall(SCOUTS), polite);
});

test('attempts that junk cost are given back, and the items are tried in turn', async (t) => {
  const [spent, choking] = await pushPosts(context, [
    { title: GROUND },
    { title: PRICES, postedAt: ago(1) },
  ]);
  const junk = [];
  let isMended = false;
  script(t, ({ itemId }) => {
    if (isMended) return itemId === spent.id ? AWAY : WRITTEN;
    if (junk.length > 4) return AWAY;
    if (junk.push(itemId) < 5) return { outcome: 'refused', reason: 'Junk', malformed: true };
    return { outcome: 'unavailable', reason: 'Paused for junk', excused: junk.slice(0, 4) };
  });
  await reaches(spent, ({ statusReason }) => statusReason === AWAY.reason);
  for (const item of [spent, choking]) {
    const { status, attempts } = await itemOf(item);
    assert.deepEqual([status, attempts], ['pending', 0]);
  }
  const { model, queued } = await readDeskState(context);
  assert.deepEqual([model.state, queued], ['unavailable', 2]);

  // The newest now chokes the model, and must not keep the other waiting.
  isMended = true;
  await eventually(async () => (server.advance(10_000), isPublished(await itemOf(choking))));
});

test('a held item is never given to the model', async (t) => {
  const held = await push({ title: 'Why Fulham were right to want defender Ashley Brandtner' });
  const model = await work(t, korean);
  await reaches(await push({ title: GROUND }), isPublished);
  await queueEmpties();
  assert.equal((await itemOf(held)).status, 'held');
  assert.doesNotMatch(JSON.stringify(model.requests), /Brandtner/);
});

test('the model leaves alone what a moderator corrected or hid', async (t) => {
  const [corrected, hidden] = await pushPosts(context, [
    { title: BID, text: SCOUTS },
    { title: GROUND },
  ]);
  await db.update(newsItems).set({ detailKo: '고친 내용' }).where(eq(newsItems.id, corrected.id));
  await db.update(newsItems).set({ status: 'hidden' }).where(eq(newsItems.id, hidden.id));
  await work(t, korean);
  await queueEmpties();
  assert.equal((await itemOf(corrected)).detailKo, '고친 내용');
  assert.equal((await itemOf(hidden)).status, 'hidden');
});

test('an edited item stays published while its Korean is still true', async (t) => {
  const post = { title: GROUND, originalUrl: 'https://touchline.example/grows' };
  await work(t, (sentence) => (/prices/.test(sentence) ? { hang: true } : korean(sentence)));
  await reaches(await push(post), isPublished);
  const edited = await push({ ...post, text: 'Chelsea will also review their ticket prices.' });
  assert.deepEqual([edited.status, edited.summaryKo], ['published', GROUND_KO]);
});

test('the translation of a post that was edited meanwhile is thrown away', async (t) => {
  const post = { title: GROUND, originalUrl: 'https://touchline.example/overtaken' };
  let answer;
  const stop = script(t, () => new Promise((resolve) => (answer = resolve)));
  const item = await push(post);
  await eventually(() => answer);
  const rewritten = await push({ ...post, title: BID });
  answer(WRITTEN);
  await stop();
  assert.deepEqual(await itemOf(item), rewritten);
});

test("a killed worker's item is taken over by one of two others", async (t) => {
  const item = await push({ title: GROUND });
  assert.equal((await claimJob(context, 'any')).itemId, item.id);
  assert.equal(await claimJob(context, 'any'), null);
  const models = [await work(t, korean), await work(t, korean)];
  server.advance(LEASE_MS);
  await reaches(item, isPublished);
  assert.equal(models.filter(({ requests }) => requests.length > 0).length, 1);
});
