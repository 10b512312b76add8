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
  const { items, nextCursor } = (await server.guest.get('/news?team=liverpool')).body;
  assert.deepEqual([items, nextCursor], [[], null]);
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

test('what was announced since the list was loaded is counted, wherever it is placed', async () => {
  const { mark, items } = (await server.guest.get('/news')).body;
  const newer = async (query) => (await server.guest.get(`/news/newer?since=${mark}${query}`)).body;
  assert.deepEqual(await newer(''), { count: 0, items: [] });
  const postedAt = new Date(Date.parse(items[0].postedAt) - 20_000);
  const below = await server.storeItem({ clubIds: ['tottenham'], postedAt });
  const above = await server.storeItem({ clubIds: ['man-city'] });
  await server.storeItem({ clubIds: ['man-city'], status: 'pending' });
  assert.deepEqual(ids({ body: await newer('') }), [above.id, below.id]);
  assert.deepEqual(
    [(await newer('&team=tottenham')).count, (await newer('&team=chelsea')).count],
    [1, 0],
  );
  await server.changeItem(above.id, { status: 'hidden' });
  assert.equal((await newer('')).count, 1);
  const reloaded = (await server.guest.get('/news')).body.mark;
  assert.equal((await server.guest.get(`/news/newer?since=${reloaded}`)).body.count, 0);
  assert.match((await server.guest.get('/news/newer?since=now')).body.message, /mark/);
});

test('changed items are read by id, once for a crowd, and one that is gone is left out', async (t) => {
  const via = { platform: 'telegram', channel: 'wire', url: 'https://t.example/wire/1' } as const;
  const kept = await server.storeItem({
    via,
    gossip: true,
    people: ['Martin Ødegaard', 'Ade Marsh'],
  });
  const hidden = await server.storeItem();
  await server.changeItem(kept.id, { titleKo: '고친 제목', correctedAt: minutesAgo(0) });
  await server.changeItem(hidden.id, { status: 'hidden' });

  const reads = t.mock.method(server.context.db, 'select');
  const address = `/news/copies?ids=${kept.id},${hidden.id}`;
  const replies = await Promise.all(Array.from({ length: 20 }, () => server.guest.get(address)));
  assert.ok(reads.mock.callCount() < 5);
  const [copy, ...others] = replies[0].body.items;
  assert.deepEqual(
    [copy.titleKo, copy.correctedAt, copy.via, copy.gossip, others],
    ['고친 제목', minutesAgo(0).toISOString(), via, true, []],
  );
  assert.deepEqual(copy.people, [
    { id: 'martin-odegaard', name: 'Martin Ødegaard', nameKo: '마르틴 외데고르' },
    { id: 'ade-marsh', name: 'Ade Marsh', nameKo: null },
  ]);
  const tooMany = await server.guest.get(`/news/copies?ids=${'a,'.repeat(50)}a`);
  assert.deepEqual([tooMany.status, /1 to 50/.test(tooMany.body.message)], [400, true]);
});

test('an unknown time stays unknown, and the item is placed by its fetch time', async () => {
  server.advance(60_000);
  const { id } = await server.storeItem({ postedAt: null });
  const [top] = (await server.guest.get('/news')).body.items;
  assert.deepEqual([top.id, top.postedAt], [id, null]);
});

test('an item that was never published, or is hidden, has no page and is in no feed', async () => {
  for (const status of ['pending', 'failed', 'held', 'hidden'] as const) {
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
