import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { sightings, sourcePosts } from '@/server/db/schema/ingest';
import { startTestServer } from '@/server/testing/server';
import { digestOf } from '../digest';
import type { CollectedPost } from '../post';
import { pushPosts } from '../testing/push-posts';

const server = await startTestServer({ frozenAt: '2026-10-01T12:00:00Z' });
const { context } = server;
const { db } = context;
after(() => server.stop());

const BID = 'Arsenal make £30m bid for Lille midfielder Ivo Brandt';
const REJECTED = 'Lille reject £30m bid from Arsenal for Ivo Brandt';
const OTHER = 'Chelsea make £20m bid for Ajax striker Teo Marsh';
const AT = new Date('2026-10-01T11:00:00Z');
let feeds = 0;

/** A feed on a host of its own. Each call of `show` is one reading of it. */
function newFeed(host = `paper-${(feeds += 1)}.example`) {
  const entry = (path: string, title = BID, more: Partial<CollectedPost> = {}) => {
    const originalUrl = new URL(path, `https://${host}`).href;
    return { originalUrl, guid: originalUrl, title, postedAt: AT, ...more };
  };
  const show = (...entries: Partial<CollectedPost>[]) => pushPosts(context, entries, host);
  return { host, entry, show, count: () => db.$count(sourcePosts, eq(sourcePosts.sourceId, host)) };
}

test("a live page's entries are an item each, together or one after the other", async () => {
  const { entry, show, count } = newFeed();
  const [first] = await show(entry('/live/123456#post-1'));
  const [second] = await show(entry('/live/123456#post-2', OTHER));
  const both = await show(entry('/live/123456#post-2', OTHER), entry('/live/123456#post-1'));
  assert.deepEqual([both, await count()], [[second, first], 2]);
  assert.match(first!.originalUrl, /#post-1$/);
});

test('an entry that takes the place of one with its time and number, path or words is that post', async () => {
  for (const [from, to, title] of [
    ['/123-bid-made', '/123-bid-rejected', REJECTED],
    ['/news/55/bid-made-9001', '/transfers/55/no-from-lille-9001', REJECTED],
    ['/news/arsenal-brandt-bid', '/transfers/2026/arsenal-brandt-bid', REJECTED],
    ['/a/b', 'https://new-name.example/a/b', REJECTED],
    ['/first', '/second', BID],
  ] as const) {
    const { entry, show, count } = newFeed();
    const [before] = await show(entry(from), entry('/stays', OTHER));
    const [now] = await show(entry(to, title), entry('/stays', OTHER));
    assert.deepEqual([now!.id, await count()], [before!.id, 2], to);
    assert.equal(now!.titleKo.includes('거절'), title === REJECTED);
  }
});

test('an entry is a new post where anything says that it is another', async () => {
  const later = { postedAt: new Date(AT.getTime() + 1000) };
  for (const [why, before, now] of [
    ['the first is still there', ['/123-a'], [['/123-a'], ['/123-b', REJECTED]]],
    ['its time differs', ['/123-a'], [['/123-b', REJECTED, later]]],
    ['only a date is shared', ['/2026/20261001/a'], [['/2026/20261001/b', OTHER]]],
    ['only a fee is shared', ['/a-100m-bid'], [['/b-100m-bid', OTHER]]],
    ['only a script is shared', ['/show_news.php?n=1'], [['/show_news.php?n=2', OTHER]]],
    [
      'two could be it',
      ['/500/a'],
      [
        ['/500/b', OTHER],
        ['/500/c', REJECTED],
      ],
    ],
  ] as const) {
    const { entry, show, count } = newFeed();
    await show(entry(before[0]));
    await show(...now.map(([path, title, more]) => entry(path, title, more)));
    assert.equal(await count(), new Set([before[0], ...now.map(([path]) => path)]).size, why);
  }
  const [one, other] = [newFeed(), newFeed()];
  await one.show(one.entry('/123-a'));
  await other.show(one.entry('/123-b', REJECTED));
  assert.equal(await other.count(), 1, 'it is in another feed');
});

test('a post that 1.0.0 stored is not new, though its link now has another key', async () => {
  for (const [host, path, storedKey] of [
    ['kept.example', '/news/1/', 'kept.example/news/1'],
    ['anchored.example', '/live#post-2', 'anchored.example/live'],
    ['www.chroniclelive.co.uk', '/sport/bid-31234567', 'chroniclelive.co.uk/sport/bid-31234567'],
    ['www.skysports.com', '/news/11661/13400001/live#post-9', 'skysports.com 13400001'],
  ] as const) {
    const { entry, show, count } = newFeed(host);
    const post = entry(path, BID, { guid: null });
    const [stored] = await show(post);
    await db
      .update(sightings)
      .set({ link: digestOf(storedKey), postedAt: null })
      .where(eq(sightings.sourceId, host));
    assert.deepEqual([await show(post), await count()], [[stored], 1], host);
  }
});

test('a sighting is kept fresh for as long as its feed lists the post', async () => {
  const { host, entry, show } = newFeed();
  await show(entry('/listed'), entry('/gone', OTHER));
  server.advance(25 * 3_600_000);
  await show(entry('/listed'));
  const rows = await db.select().from(sightings).where(eq(sightings.sourceId, host));
  assert.equal(rows.filter(({ seenAt }) => seenAt >= context.clock()).length, 1);
});

test('a post that the database refuses is left out, once, and the rest are published', async () => {
  const letters = Array.from(randomBytes(2800), (byte) =>
    String.fromCodePoint(0x430 + (byte % 32)),
  );
  await db.execute(sql`alter table source_posts add check (original_url not like '%/refused')`);
  const { entry, show } = newFeed();
  const feed = [
    entry('/1'),
    entry('/long', '', {
      title: null,
      text: `Arsenal bid £9m for winger Ivo B${letters.join('')}.`,
    }),
    entry('/refused', REJECTED),
    entry('/2', OTHER),
  ];
  await show(...feed);
  const items = await show(...feed);
  assert.deepEqual(
    items.map((item) => item?.status),
    ['published', undefined, undefined, 'published'],
  );
  assert.equal(server.logLines.filter((line) => /database refused a post/.test(line)).length, 2);
});
