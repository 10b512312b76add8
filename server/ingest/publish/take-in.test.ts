import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eq, like } from 'drizzle-orm';
import { addedNames } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import { namesToAdd } from '@/server/desk/names';
import { eventually } from '@/server/testing/client';
import { startTestServer } from '@/server/testing/server';
import { findPerson } from '../glossary';
import { pushPosts } from '../testing/push-posts';

const HOUR = 3_600_000;
const server = await startTestServer({ frozenAt: '2026-10-01T12:00:00Z' });
const { context } = server;
after(() => server.stop());

const arrived = [];
context.events.on('news.arrived', ({ id }) => arrived.push(id));

const BID = 'Arsenal make £30m bid for Lille midfielder Ivo Brandt';
const REJECTED = 'Lille reject £30m bid from Arsenal for Ivo Brandt';
const FEATURE = 'Why Arsenal supporters are worried about ticket prices';
const ago = (hours) => new Date(context.clock().getTime() - hours * HOUR);
const at = (path) => `https://touchline.example/${path}`;
const push = async (post, feed?) => (await pushPosts(context, [post], feed))[0];
const count = (path) => context.db.$count(newsItems, like(newsItems.originalUrl, `%/${path}%`));
const moderate = (id, set) => context.db.update(newsItems).set(set).where(eq(newsItems.id, id));

test('reports from three sources publish at once, as one story', async () => {
  const title = 'Chelsea make £20m bid for Ajax striker Teo Marsh';
  for (const sourceName of ['One', 'Two', 'Three', 'Three'])
    await push({ title, sourceName }, sourceName);
  const [story, another] = (await server.guest.get('/clusters')).body.items;
  assert.deepEqual([story.sourceCount, another], [3, undefined]);
  assert.match(story.titleKo, /첼시.*2,000만 파운드/);
});

test('only a recent post is announced, and only once', async () => {
  const posts = [ago(1), ago(8 * 30 * 24)].map((postedAt, n) => ({
    ...{ title: BID, postedAt, originalUrl: at(`age-${n}`) },
  }));
  arrived.length = 0;
  const [recent, old] = await pushPosts(context, posts);
  await pushPosts(
    context,
    posts.map((post) => ({ ...post, title: REJECTED })),
  );
  assert.deepEqual([arrived, old.status], [[recent.id], 'published']);
});

test('a post with no time shows none, and later posts pass it', async () => {
  const { id } = await push({ title: BID, postedAt: null });
  server.advance(1000);
  const later = await push({ title: BID });
  assert.equal((await server.guest.get(`/news/${id}`)).body.postedAt, null);
  assert.equal((await server.guest.get('/news')).body.items[0].id, later.id);
});

test('one article in two feeds is one item, however each words it', async () => {
  const inLeague = { title: BID, originalUrl: at('twice') };
  const inClub = { title: REJECTED, originalUrl: 'http://www.touchline.example/twice/' };
  const first = await push(inLeague, 'league');
  for (const [post, feed] of [
    [inClub, 'club'],
    [inLeague, 'league'],
    [inClub, 'club'],
  ])
    await push(post, feed);
  assert.equal(await count('twice'), 1);
  assert.deepEqual(await push(inLeague, 'league'), first);
});

test('workers that meet one post at the same moment publish it once', async () => {
  const posts = Array.from({ length: 12 }, (_, n) => ({
    title: BID,
    originalUrl: at(`race-${n}`),
  }));
  arrived.length = 0;
  await Promise.all(['a', 'b', 'a', 'c'].map((feed) => pushPosts(context, posts, feed)));
  assert.deepEqual([await count('race'), arrived.length], [12, 12]);
});

test('an edit under the same guid rewrites the item, which keeps its time and comments', async () => {
  const before = await push({
    title: BID,
    guid: '123',
    originalUrl: at('123-bid-made'),
    postedAt: ago(3),
  });
  const fan = await server.member();
  await fan.post('/comments', { targetType: 'news', targetId: before.id, body: '가자' });
  const edited = await push({ title: REJECTED, guid: '123', originalUrl: at('123-bid-rejected') });
  assert.deepEqual(
    [edited.id, edited.status, edited.commentCount, edited.postedAt, await count('123-')],
    [before.id, 'published', 1, ago(3), 1],
  );
  assert.match(edited.titleKo, /거절/);
});

test('a guid that a feed hands on to its next post makes a new item', async () => {
  const first = { title: BID, guid: 'top', originalUrl: at('slot-1') };
  await push(first);
  await pushPosts(context, [
    { ...first, originalUrl: at('slot-2') },
    { ...first, guid: 'second' },
  ]);
  assert.equal(await count('slot-'), 2);
});

test('an edit that the writer cannot follow takes down only what is no longer said', async () => {
  const post = { title: BID, originalUrl: at('unsupported') };
  await push(post);
  assert.equal((await push({ ...post, title: FEATURE })).status, 'pending');
  assert.equal((await push(post)).status, 'published');
  assert.equal(
    (await push({ ...post, title: 'County cricket: rain stops play' })).status,
    'hidden',
  );
  assert.equal((await push(post)).status, 'published');
});

test("a moderator's correction survives a re-fetch, and a hiding survives even an edit", async () => {
  const post = { title: BID, originalUrl: at('moderated') };
  const { id } = await push(post);
  await moderate(id, { titleKo: '고친 제목' });
  assert.equal((await push(post)).titleKo, '고친 제목');
  const credited = await push({ ...post, authors: ['Ana Reyes'] });
  assert.deepEqual([credited.titleKo, credited.authorHandle], ['고친 제목', 'Ana Reyes']);
  await moderate(id, { status: 'hidden' });
  assert.equal((await push({ ...post, title: REJECTED })).status, 'hidden');
});

test('a post that was read before is not read again, whether kept or skipped', async () => {
  const posts = [BID, 'County cricket: rain stops play'].map((title, n) => ({
    ...{ title, originalUrl: at(`again-${n}`) },
  }));
  let readings = 0;
  const counting = { ...context, glossary: () => ((readings += 1), context.glossary()) };
  const [, skipped] = await pushPosts(counting, posts);
  await pushPosts(counting, posts);
  assert.deepEqual([readings, skipped], [2, undefined]);
});

test('a burst publishes its newest post first, and lets readers in meanwhile', async () => {
  const posts = Array.from({ length: 100 }, (_, n) => ({
    title: BID,
    postedAt: ago((100 - n) / 100),
  }));
  arrived.length = 0;
  const taking = pushPosts(context, posts);
  await server.guest.get('/health');
  assert.ok(arrived.length < 100);
  const items = await taking;
  assert.deepEqual(arrived, items.map(({ id }) => id).reverse());
});

test('the outlet is the poster, and a reporter whom it relays is cited', async () => {
  const { sourceName, byline } = await push({
    title: `${BID}, according to David Ornstein`,
    originalUrl: 'https://www.nytimes.com/athletic/1/bid',
  });
  assert.deepEqual([sourceName, byline.authors], ['The Athletic', []]);
  const relayed = await push({ title: `${BID}, according to David Ornstein` });
  assert.deepEqual(
    [relayed.sourceName, relayed.byline.cited.name],
    ['Touchline Post', 'David Ornstein'],
  );
});

test('an unknown name is listed until a moderator adds it, and is then spelt in Korean', async () => {
  const names = async () => (await namesToAdd(context)).map(({ name }) => name);
  assert.match((await push({ title: BID })).titleKo, /Brandt/);
  assert.ok((await names()).includes('Ivo Brandt'));
  await context.db
    .insert(addedNames)
    .values({ name: 'Ivo Brandt', nameKo: '이보 브란트', shortKo: '브란트' });
  context.events.emit('glossary.changed', null);
  await eventually(() => findPerson(context.glossary(), 'Ivo Brandt'));
  assert.match((await push({ title: BID })).titleKo, /브란트/);
  assert.ok(!(await names()).includes('Ivo Brandt'));
});

test("a signing is announced when a club says so, and not on a reporter's word", async () => {
  const items = await pushPosts(context, [
    { title: 'Arsenal confirm the signing of Ivo Brandt from Lille' },
    { sourceName: 'Arsenal', text: 'Ivo Brandt has joined us from Lille on a long-term contract.' },
    { title: 'Ivo Brandt joins Arsenal from Lille for £30m' },
  ]);
  assert.deepEqual(
    items.map(({ transferStage, announced }) => [transferStage, announced]),
    [
      ['official', true],
      ['official', true],
      ['official', false],
    ],
  );
});
