import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { newsDetail, newsItem } from '@/contract/schemas/news';
import { startTestServer, type TestServer } from '../testing/server';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const minutesAgo = (minutes) => new Date(NOW - minutes * 60_000);
const ids = ({ body }) => body.items.map((item) => item.id);

let server: TestServer;
const stored = [];

before(async () => {
  server = await startTestServer({ frozenAt: new Date(NOW).toISOString() });
  // Pairs share a posting time, so that pages must break ties.
  for (let index = 0; index < 45; index += 1) {
    const item = await server.storeItem({
      postedAt: minutesAgo(100 - Math.floor(index / 2)),
      clubIds: index % 3 === 0 ? ['chelsea', 'everton'] : ['arsenal'],
      category: index % 5 === 0 ? 'transfer' : 'team',
      sourceName: index % 9 === 0 ? 'Harbour Mail' : 'Touchline Post',
    });
    stored.unshift(item);
  }
});
after(() => server.stop());

test('pages of 20 run newest first, and give each item once', async () => {
  const pages = [await server.guest.get('/news')];
  while (pages.at(-1).body.nextCursor) {
    pages.push(await server.guest.get(`/news?cursor=${pages.at(-1).body.nextCursor}`));
  }
  assert.deepEqual(
    pages.map((page) => ids(page).length),
    [20, 20, 5],
  );
  assert.deepEqual(
    pages.flatMap(ids),
    stored.map((item) => item.id),
  );
});

test('replies hold the documented fields and no others', async () => {
  const [item] = (await server.guest.get('/news')).body.items;
  newsItem.strict().parse(item);
  newsDetail.strict().parse((await server.guest.get(`/news/${item.id}`)).body);
});

test('team, category and poster filters combine', async () => {
  const expected = (keep) => stored.filter(keep).map((item) => item.id);
  assert.deepEqual(
    ids(await server.guest.get('/news?team=chelsea&category=transfer')),
    expected((item) => item.teamIds.includes('chelsea') && item.category === 'transfer'),
  );
  assert.deepEqual(
    ids(await server.guest.get('/news?poster=harbour-mail')),
    expected((item) => item.sourceName === 'Harbour Mail'),
  );
  assert.deepEqual((await server.guest.get('/news?team=liverpool')).body, {
    items: [],
    nextCursor: null,
  });
});

test('an empty query value means no filter', async () => {
  assert.deepEqual(
    ids(await server.guest.get('/news?team=&category=&cursor=')),
    ids(await server.guest.get('/news')),
  );
});

test('a malformed cursor or an unknown team is refused, with the cause', async () => {
  const cursor = await server.guest.get('/news?cursor=yesterday');
  assert.deepEqual([cursor.status, cursor.body.code], [400, 'bad_cursor']);
  const team = await server.guest.get('/news?team=everton');
  assert.equal(team.status, 400);
  assert.match(team.body.message, /team/);
});

test('only what would appear above the top item counts as newer, under the filter', async () => {
  const [top] = (await server.guest.get('/news')).body.items;
  const newer = async (query) =>
    (await server.guest.get(`/news/newer?above=${top.position}${query}`)).body.count;
  assert.equal(await newer(''), 0);
  await server.storeItem({ clubIds: ['tottenham'] });
  await server.storeItem({ clubIds: ['tottenham'], postedAt: minutesAgo(8 * 30 * 24 * 60) });
  await server.storeItem({ clubIds: ['man-city'] });
  assert.deepEqual(
    [await newer(''), await newer('&team=tottenham'), await newer('&team=chelsea')],
    [2, 1, 0],
  );
});

test('an unknown time stays unknown, and the item is placed by its fetch time', async () => {
  server.advance(60_000);
  const { id } = await server.storeItem({ postedAt: null });
  const [top] = (await server.guest.get('/news')).body.items;
  assert.deepEqual([top.id, top.postedAt], [id, null]);
});

test('pending, failed and hidden items are never shown', async () => {
  for (const status of ['pending', 'failed', 'hidden'] as const) {
    const { id } = await server.storeItem({ status });
    assert.equal((await server.guest.get(`/news/${id}`)).status, 404);
    assert.ok(!ids(await server.guest.get('/news')).includes(id));
  }
});

test('an unchanged page answers 304, and a publish ends that at once', async () => {
  const etag = (await server.guest.get('/news')).headers.get('etag');
  const ask = async () =>
    (await fetch(`${server.url}/news`, { headers: { 'if-none-match': etag } })).status;
  assert.equal(await ask(), 304);
  await server.storeItem();
  assert.equal(await ask(), 200);
});

test('the six teams come with badges that the server draws', async () => {
  const { items } = (await server.guest.get('/teams')).body;
  assert.deepEqual(
    items.map((team) => team.id),
    ['liverpool', 'tottenham', 'arsenal', 'man-utd', 'chelsea', 'man-city'],
  );
  for (const { badgeUrl } of items) {
    const badge = await server.guest.get(badgeUrl);
    assert.equal(badge.headers.get('content-type'), 'image/svg+xml');
    assert.doesNotMatch(badge.body, /NaN/);
  }
});

test('the OpenAPI document describes the feed', async () => {
  const { paths, components } = (await server.guest.get('/openapi.json')).body;
  assert.ok(paths['/news'].get.parameters.some(({ name }) => name === 'cursor'));
  assert.ok(components.schemas.NewsItem.required.includes('originalUrl'));
});
