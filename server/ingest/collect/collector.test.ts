import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eq, isNotNull } from 'drizzle-orm';
import { sources } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import { eventually } from '@/server/testing/client';
import { startTestServer } from '@/server/testing/server';
import { blueskyItem, rss, startPublisher, telegramPage } from '../testing/publisher';
import { startCollector } from './collector';
import {
  addSource,
  pollSourceNow,
  registerSources,
  sourceHealth,
  updateSource,
} from './source-table';

const MINUTE = 60_000;
const server = await startTestServer({ frozenAt: '2026-10-01T12:00:00Z' });
const site = await startPublisher();
const { context } = server;
after(() => Promise.all([server.stop(), site.close()]));

const BID = 'Arsenal make £30m bid for Lille midfielder Ivo Brandt';
const ago = (minutes) => new Date(context.clock().getTime() - minutes * MINUTE);
const bid = (key, minutes = 5) => ({
  ...{ title: BID, link: `https://touchline.example/${key}` },
  pubDate: ago(minutes).toUTCString(),
});
const answer =
  (status, headers = {}, body = '') =>
  (_request, response) =>
    response.writeHead(status, headers).end(body);
const asked = (path) => site.requests.filter(({ url }) => url.startsWith(path));
const itemsOf = (sourceName) =>
  context.db.select().from(newsItems).where(eq(newsItems.sourceName, sourceName));

/** The source's health once a poll has ended at the clock's present time. */
const polled = ({ id }) =>
  eventually(async () =>
    (await sourceHealth(context)).find((row) => row.id === id && row.polledAt >= context.clock()),
  );

async function collect(t, path, fields = {}) {
  const source = site.source(path, { name: path, ...fields });
  t.after(await startCollector(context, [source]));
  const first = await polled(source);
  const next = async () => {
    const [{ nextPollAt }] = await sourceHealth(context);
    server.advance(nextPollAt - context.clock());
    return polled(source);
  };
  return { source, first, next };
}

const waitOf = ({ nextPollAt, polledAt }) => nextPollAt - polledAt;

test('a feed is published with poster, time and link, and then asked conditionally', async (t) => {
  const validators = { etag: 'W/"7"', 'last-modified': 'Thu, 01 Oct 2026 11:00:00 GMT' };
  const old = Array.from({ length: 24 }, (_, n) => bid(`old-${n}`, 600 + n));
  const newest = { ...bid('newest'), 'dc:creator': 'Ana Reyes' };
  site.serve('/feed', answer(200, validators, rss([...old, newest])));
  const { first, next } = await collect(t, '/feed');
  const [top] = (await server.guest.get('/news')).body.items;
  assert.deepEqual(
    [top.sourceName, top.authorHandle, top.postedAt, top.originalUrl],
    ['/feed', 'Ana Reyes', ago(5).toISOString(), newest.link],
  );
  assert.ok(waitOf(first) > 100_000 && waitOf(first) <= 120_000);

  site.serve('/feed', answer(304));
  const { error, postCount } = await next();
  assert.deepEqual([error, postCount], [null, 25]);
  const { headers } = asked('/feed').at(-1);
  assert.deepEqual(
    [headers['if-none-match'], headers['if-modified-since']],
    Object.values(validators),
  );
});

test('validators that never change, or lie ahead, keep no post out', async (t) => {
  for (const [path, validators, polls] of [
    ['/ahead', { 'last-modified': 'Fri, 01 Jan 2038 00:00:00 GMT' }, 1],
    ['/stuck', { etag: '"1"' }, 9],
  ] as const) {
    await t.test(path, async (inner) => {
      const items = [bid(`${path}-1`)];
      site.serve(path, ({ headers }, response) => {
        const isAsked = headers['if-none-match'] ?? headers['if-modified-since'];
        response.writeHead(isAsked ? 304 : 200, validators).end(isAsked ? '' : rss(items));
      });
      const { next } = await collect(inner, path);
      items.push(bid(`${path}-2`));
      server.advance((polls - 1) * 2 * MINUTE);
      if (polls === 1) await next();
      await eventually(async () => (await itemsOf(path)).length === 2);
    });
  }
});

test('a clock that ran ahead for a moment stops no polling', async (t) => {
  const NINE_HOURS = 9 * 60 * MINUTE;
  site.serve('/clock', rss([bid('clock-1')]));
  const { source } = await collect(t, '/clock');
  server.advance(NINE_HOURS);
  await polled(source);
  site.serve('/clock', rss([bid('clock-2', 600)]));
  server.advance(5000 - NINE_HOURS);
  await eventually(async () => (await itemsOf('/clock')).length === 2);
});

test('a lease taken by a clock that ran ahead is not waited for', async (t) => {
  site.serve('/leased', rss([]));
  const { source } = await collect(t, '/leased');
  await context.db.update(sources).set({ plannedAt: ago(-540), leaseUntil: ago(-541) });
  server.advance(1000);
  assert.equal((await polled(source)).leaseUntil, null);
});

test("a bridge's notice is the source's error", async (t) => {
  const notice = { title: 'Not on our allow list', link: `${site.url}/notice` };
  site.serve('/notice', rss([notice]));
  const { first } = await collect(t, '/notice');
  assert.equal(first.error, 'it holds only a notice: Not on our allow list');
});

test("a channel's copy is published as its author's post, and says how it came", async (t) => {
  const text = `${BID}.<br/><a href="https://x.com/FabrizioRomano/status/7?s=46">x.com/Fab…</a>`;
  site.serve('/s/relay', telegramPage('relay', 'News', [{ text, at: ago(1) }]));
  const { next } = await collect(t, '/s/relay', { name: 'Fabrizio Romano' });
  const [item] = (await server.guest.get('/news?poster=fabrizio-romano')).body.items;
  assert.deepEqual(
    [item.sourceName, item.originalUrl, item.via],
    [
      'Fabrizio Romano',
      'https://x.com/FabrizioRomano/status/7',
      { platform: 'telegram', channel: 'relay', url: 'https://t.me/relay/1' },
    ],
  );
  site.serve('/s/relay', telegramPage('relay', 'News', [{ text: `${BID}.`, at: ago(1) }]));
  assert.equal((await next()).error, 'no entry has a link to a post on X by Fabrizio Romano');
});

test('a large feed is read in a thread, with the same posts and the same faults', async (t) => {
  const filler = Array.from({ length: 300 }, (_, n) => ({
    ...{ title: 'County cricket: rain stops play', description: 'No play. '.repeat(30) },
    link: `https://touchline.example/filler-${n}`,
  }));
  const feed = rss([...filler, bid('large')]);
  site.serve('/large', feed);
  const { first, next } = await collect(t, '/large');
  const [item] = await itemsOf('/large');
  assert.deepEqual([first.postCount, item.postedAt.toUTCString()], [301, bid('').pubDate]);
  site.serve('/large', feed.slice(0, -20));
  assert.equal((await next()).error, 'it is cut off before its closing tag');
});

test('a source is added and paused while the collector runs, and a restart keeps both', async (t) => {
  site.serve('/later', rss([bid('later')]));
  site.serve('/listed', rss([]));
  const { source: listed } = await collect(t, '/listed');
  const added = site.source('/later', { name: '/later' });
  t.after(() => context.db.delete(sources));
  await addSource(context, added);
  assert.equal((await polled(added)).postCount, 1);

  await updateSource(context, listed.id, { paused: true });
  await registerSources(context, [listed]);
  server.advance(10 * MINUTE);
  await polled(added);
  assert.equal(asked('/listed').length, 1);
});

test('many sources are polled a few at a time, and all of them', async (t) => {
  let most = 0;
  site.serve('/crowd', async (_request, response) => {
    most = Math.max(most, await context.db.$count(sources, isNotNull(sources.leaseUntil)));
    response.end(rss([]));
  });
  const crowd = Array.from({ length: 60 }, (_, n) => site.source(`/crowd?n=${n}`));
  t.after(await startCollector(context, crowd));
  await eventually(async () => (await sourceHealth(context)).every((row) => row.succeededAt));
  assert.ok(most < crowd.length, `${most} were under way at once`);
});

test('a broken source backs off, says why once, and loses nothing', async (t) => {
  site.serve('/flaky', rss([bid('flaky')]));
  const { next } = await collect(t, '/flaky');
  site.serve('/flaky', answer(200, { etag: '"bad"' }, '<html><body>Oops</body></html>'));
  const failures = [await next(), await next(), await next()];
  assert.deepEqual(failures.map(waitOf), [2 * MINUTE, 4 * MINUTE, 8 * MINUTE]);
  assert.equal(
    server.logLines.filter((line) => /read \/flaky: it is a web page/.test(line)).length,
    1,
  );
  assert.equal(asked('/flaky').at(-1).headers['if-none-match'], undefined);
  site.serve('/flaky', '');
  assert.equal((await next()).error, 'it is empty');

  site.serve('/flaky', rss([bid('flaky'), bid('flaky-2')]));
  assert.equal((await next()).failures, 0);
  assert.equal((await itemsOf('/flaky')).length, 2);
});

test('Retry-After is obeyed, in seconds or as a date', async (t) => {
  site.serve('/busy', answer(429, { 'retry-after': '900' }));
  const { first, next } = await collect(t, '/busy');
  assert.deepEqual(
    [waitOf(first), first.error],
    [15 * MINUTE, 'it answered 429 Too Many Requests'],
  );
  const until = new Date(ago(-120).toUTCString());
  site.serve('/busy', answer(503, { 'retry-after': until.toUTCString() }));
  assert.deepEqual((await next()).nextPollAt, until);
});

test('a permanent redirect is remembered, and 410 ends the polling until it is asked for', async (t) => {
  site.serve('/was', answer(308, { location: '/is' }));
  site.serve('/is', rss([]));
  const { source, next } = await collect(t, '/was');
  site.serve('/is', answer(410));
  assert.equal((await next()).nextPollAt, null);
  assert.equal(asked('/was').length, 1);

  site.serve('/is', rss([]));
  server.advance(1000);
  await pollSourceNow(context, source.id);
  assert.equal((await polled(source)).error, null);
});

test('a feed with too many posts is refused whole', async (t) => {
  site.serve('/vast', rss(Array.from({ length: 5001 }, (_, n) => bid(`vast-${n}`))));
  assert.equal((await collect(t, '/vast')).first.error, 'it holds more than 5000 posts');
});

test('a private address is polled only if it is listed as one', async (t) => {
  const { first } = await collect(t, '/inside', { privateAllowed: false });
  assert.match(first.error, /127\.0\.0\.1 is a private address/);
  assert.deepEqual(asked('/inside'), []);
});

test('a source that hangs holds up no other, even on its own host', async (t) => {
  site.serve('/a-hangs', () => undefined);
  site.serve('/b-works', rss([bid('works')]));
  const [hanging, working] = ['/a-hangs', '/b-works'].map((path) => site.source(path));
  t.after(await startCollector(context, [hanging, working]));
  assert.equal((await polled(working)).postCount, 1);
  assert.equal((await sourceHealth(context)).find(({ id }) => id === hanging.id).polledAt, null);
});

test("two workers poll a source once, and take over a dead worker's", async (t) => {
  site.serve('/shared', rss([bid('shared')]));
  const { source } = await collect(t, '/shared');
  await context.db.update(sources).set({ leaseUntil: ago(-10) });
  t.after(await startCollector(context, [source]));
  server.advance(10 * MINUTE);
  await polled(source);
  assert.equal(asked('/shared').length, 2);
  assert.equal((await itemsOf('/shared')).length, 1);
});

test('a deleted Bluesky post is withdrawn, and one that merely left the page is not', async (t) => {
  const path = '/xrpc/app.bsky.feed.getAuthorFeed';
  const posts = [1, 2, 3, 4, 5].map((n) => blueskyItem(`k${n}`, `${BID}.`, ago(n)));
  const show = (...feed) => site.serve(path, JSON.stringify({ feed }));
  const shown = async () =>
    (await itemsOf('Ana Reyes'))
      .flatMap(({ status, originalUrl }) => (status === 'published' ? originalUrl.slice(-2) : []))
      .sort();
  show(...posts);
  const { next } = await collect(t, path, { name: 'Ana Reyes' });

  show(posts[0], posts[2]);
  site.serve('/xrpc/app.bsky.feed.getPosts', JSON.stringify({ posts: [posts[3].post] }));
  await next();
  assert.deepEqual(await shown(), ['k1', 'k3', 'k4']);

  show(posts[0], posts[1], posts[2]);
  site.serve('/xrpc/app.bsky.feed.getPosts', answer(500));
  await next();
  assert.deepEqual(await shown(), ['k1', 'k2', 'k3', 'k4']);
});
