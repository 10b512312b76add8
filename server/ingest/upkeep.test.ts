import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { sentences, sightings, sourcePosts, sources } from '../db/schema/ingest';
import { newsItems } from '../db/schema/news';
import { startTestServer } from '../testing/server';
import { storedMemory } from './publish/sentence-memory';
import { pushPosts } from './testing/push-posts';
import { KEPT_DAYS, prune } from './upkeep';

const server = await startTestServer();
const { context } = server;
const { db, clock } = context;
after(() => server.stop());

const ago = (days) => new Date(clock() - days * millisecondsInDay);

test('an old failed item goes, unless readers once saw it, and its feed does not bring it back', async () => {
  const posts = ['old', 'seen', 'pending', 'recent'].map((name) => ({
    title: 'Why Arsenal supporters are worried about ticket prices',
    originalUrl: `https://touchline.example/${name}`,
  }));
  const [old, seen] = await pushPosts(context, posts.slice(0, 3));
  server.advance((KEPT_DAYS.failedItems + 1) * millisecondsInDay);
  const recent = (await pushPosts(context, posts))[3];
  for (const { id } of [old, seen, recent]) {
    const publishedAt = id === seen.id ? ago(1) : null;
    await db.update(newsItems).set({ status: 'failed', publishedAt }).where(eq(newsItems.id, id));
  }
  await prune(context);
  const left = await pushPosts(context, posts);
  assert.deepEqual(
    [left.map((item) => item?.status), await db.$count(sourcePosts)],
    [[undefined, 'failed', 'pending', 'failed'], 3],
  );
});

test('a sighting stays while its item exists, or its feed may list it', async () => {
  const readAt = { read: clock(), paused: ago(59) };
  await db.insert(sources).values(
    Object.entries(readAt).map(([id, at]) => ({
      ...{ id, name: id, address: `https://${id}.example`, readAt: at },
      ...{ imagesAllowed: false, privateAllowed: false },
    })),
  );
  const sighting = (link, sourceId, days, postId = null) => ({
    ...{ link, sourceId, postId, words: '', details: '', seenAt: ago(days) },
  });
  await db.delete(sightings);
  await db
    .insert(sightings)
    .values([
      sighting('has an item', 'read', 60, 'item'),
      sighting('listed lately', 'read', 29),
      sighting('its feed is not read', 'paused', 60),
      sighting('gone before the pause', 'paused', 70),
      sighting('its source was removed', 'removed', 60),
      ...Array.from({ length: 1100 }, (_, n) => sighting(`unlisted ${n}`, 'read', 31)),
    ]);
  await prune(context);
  assert.deepEqual((await db.select().from(sightings)).map(({ link }) => link).sort(), [
    'has an item',
    'its feed is not read',
    'listed lately',
  ]);
});

test('a sentence is forgotten after its time, and one of 1.0.0 is never recalled', async () => {
  const memory = storedMemory(db);
  for (const [korean, rememberedAt] of [
    ['예상닌다', null],
    ['낡은 말', ago(KEPT_DAYS.sentences + 1)],
    ['새 말', ago(KEPT_DAYS.sentences - 1)],
  ]) {
    await memory.remember(korean, korean);
    await db.update(sentences).set({ rememberedAt }).where(eq(sentences.korean, korean));
  }
  assert.equal(await memory.recall('예상닌다'), null);
  await prune(context);
  assert.deepEqual([await db.$count(sentences), await memory.recall('새 말')], [1, '새 말']);
});
