import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { waitingPage } from '@/contract/schemas/news';
import { deal } from '../stories/testing/happenings';
import { report } from '../stories/testing/report';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
before(async () => (server = await startTestServer({ frozenAt: '2027-01-20T12:00:00Z' })));
after(() => server.stop());

const get = async (path) => (await server.guest.get(path)).body;
const issueOf = async (item) => get(`/clusters/${(await get(`/news/${item.id}`)).clusterId}`);

test('waiting reports are listed, counted, and shown on their story', async () => {
  const person = 'Quin Wait';
  function waiting(fields) {
    server.advance(60_000);
    return server.storeItem({
      people: [person],
      status: 'pending',
      clubIds: ['man-city'],
      ...fields,
    });
  }
  const older = await waiting({ sourceName: 'Harbour Mail' });
  assert.deepEqual((await get('/clusters?team=man-city')).items, []);
  const published = await report(server, deal('bid', { person, to: 'man-city' }));
  assert.equal((await issueOf(published)).newerWaiting, false);
  const newer = await waiting({
    sourceName: 'North Stand',
    originalTitle: 'City close in on Wait',
  });
  const alone = await waiting({ people: [] });
  for (const status of ['failed', 'held', 'hidden']) await waiting({ status, sourceName: status });

  const issue = await issueOf(published);
  assert.deepEqual(
    [issue.sourceCount, issue.waitingCount, issue.newerWaiting, issue.itemIds],
    [3, 2, true, [published.id]],
  );
  const page = await get(`/news/${published.id}`);
  assert.deepEqual([page.sourceCount, page.waiting.map(({ id }) => id)], [3, [newer.id, older.id]]);
  const list = waitingPage.strict().parse(await get('/news/waiting?team=man-city'));
  assert.deepEqual(
    [list.total, list.items.map(({ id }) => id)],
    [3, [alone.id, newer.id, older.id]],
  );
  const { originalTitle, sourceName, postedAt, originalUrl } = list.items[1];
  assert.deepEqual(
    [originalTitle, sourceName, postedAt, originalUrl],
    ['City close in on Wait', 'North Stand', newer.postedAt.toISOString(), newer.originalUrl],
  );

  await server.changeItem(newer.id, { status: 'failed' });
  const afterwards = await issueOf(published);
  assert.deepEqual([afterwards.sourceCount, afterwards.newerWaiting], [2, false]);
  assert.deepEqual(
    [(await get('/news/waiting')).total, (await get('/news/waiting?team=chelsea')).total],
    [2, 0],
  );
});

test('an item that waits to be rewritten keeps its page, and tells of no deal meanwhile', async () => {
  const person = 'Rex Again';
  const item = await report(server, deal('agreed', { person, fee: 40 }));
  const { developmentId, fee } = await get(`/news/${item.id}`);
  assert.deepEqual(fee, { amount: 40_000_000, currency: 'GBP', bound: 'exact' });
  await server.changeItem(item.id, { status: 'pending', titleKo: '' });
  const page = await get(`/news/${item.id}`);
  assert.deepEqual(
    [
      page.rewriting,
      page.originalTitle,
      page.development.step,
      page.fee,
      page.developments,
      page.waiting,
    ],
    [true, item.originalTitle, null, null, [], []],
  );
  assert.deepEqual(
    [(await get('/reels?team=arsenal')).items, (await get(`/news/copies?ids=${item.id}`)).items],
    [[], []],
  );
  await server.changeItem(item.id, { status: 'published' });
  assert.equal((await get(`/news/${item.id}`)).developmentId, developmentId);
});

test('every waiting report is reached, page by page', async () => {
  const ids = [];
  const pending = { status: 'pending' as const, clubIds: ['chelsea'] };
  for (let count = 0; count < 23; count += 1) ids.unshift((await server.storeItem(pending)).id);
  const first = await get('/news/waiting?team=chelsea');
  const second = await get(`/news/waiting?team=chelsea&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    ids,
  );
  assert.deepEqual([second.total, second.nextCursor], [23, null]);
});
