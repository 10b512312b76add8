import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eq } from 'drizzle-orm';
import { inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { clusters } from '../db/schema/news';
import { findItem } from '../news/detail';
import { startTestServer, type TestServer } from '../testing/server';
import { REACTION_RATE, removeMemberReactions } from './reactions';

let server: TestServer;
before(async () => (server = await startTestServer({ frozenAt: '2027-01-06T06:00:00Z' })));
after(() => server.stop());

const react = (client, newsItemId, kind = 'like', active = true) =>
  client.post('/reactions', { newsItemId, kind, active });
const countsOf = async (id) => (await findItem(server.context, id)).reactionCounts;

test('a member has one reaction of each kind, and a retry changes nothing', async () => {
  const [fan, { id }] = [await server.member(), await server.storeItem()];
  await react(fan, id);
  await react(fan, id, 'fire');
  assert.deepEqual((await react(fan, id)).body, { reactionCounts: { like: 1, fire: 1, doubt: 0 } });
  await react(fan, id, 'like', false);
  await react(fan, id, 'like', false);
  await react(fan, id, 'doubt', false);
  assert.deepEqual(await countsOf(id), { like: 0, fire: 1, doubt: 0 });
});

test('racing requests leave the count equal to the reactions that stand', async () => {
  const { id } = await server.storeItem();
  const fans = [await server.member(), await server.member(), await server.member()];
  const wishes = [true, true, false, true, false, true, true];
  const replies = await Promise.all(
    fans.flatMap((fan) => wishes.map((active) => react(fan, id, 'fire', active))),
  );
  assert.ok(replies.every(({ status }) => status === 200));
  const own = await Promise.all(fans.map((fan) => fan.get(`/reactions?newsItemIds=${id}`)));
  assert.equal((await countsOf(id)).fire, own.flatMap(({ body }) => body.items).length);
});

test('a member reads back only their own reactions, on the items asked for', async () => {
  const [fan, other] = [await server.member(), await server.member()];
  const [asked, bare, unasked] = await Promise.all([1, 2, 3].map(() => server.storeItem()));
  await react(fan, asked.id, 'doubt');
  await react(fan, unasked.id);
  await react(other, bare.id);
  const { body } = await fan.get(`/reactions?newsItemIds=${asked.id},${bare.id}`);
  assert.deepEqual(body.items, [{ newsItemId: asked.id, kind: 'doubt' }]);
  const tooMany = Array.from({ length: 101 }, (_, index) => index).join();
  assert.equal((await fan.get(`/reactions?newsItemIds=${tooMany}`)).status, 400);
});

test('guests, suspended members, unknown kinds and unpublished items are refused', async () => {
  const [fan, { id }] = [await server.member(), await server.storeItem()];
  const hidden = await server.storeItem({ status: 'hidden' });
  assert.equal((await react(server.guest, id)).status, 401);
  assert.equal((await server.guest.get(`/reactions?newsItemIds=${id}`)).status, 401);
  assert.equal((await react(fan, id, 'love')).status, 400);
  assert.equal((await react(fan, hidden.id)).status, 404);
  assert.equal((await react(fan, 'no-such-item')).status, 404);
  const suspendedUntil = new Date('2027-02-01');
  await server.context.db.update(users).set({ suspendedUntil }).where(eq(users.id, fan.userId));
  assert.equal((await react(fan, id)).body.code, 'suspended');
  assert.deepEqual(await countsOf(id), { like: 0, fire: 0, doubt: 0 });
});

test('subscribers hear each change once', async (t) => {
  const [fan, { id }] = [await server.member(), await server.storeItem()];
  const socket = await server.socket();
  t.after(socket.close);
  await socket.subscribe({ newsItemId: id });
  await react(fan, id);
  assert.equal((await socket.next('reaction.counts')).reactionCounts.like, 1);
  await react(fan, id);
  await react(fan, id, 'fire');
  const { reactionCounts } = await socket.next('reaction.counts');
  assert.deepEqual(reactionCounts, { like: 1, fire: 1, doubt: 0 });
});

test('the rate limit is per member and lifts after its window', async () => {
  const [fan, other, { id }] = [
    await server.member(),
    await server.member(),
    await server.storeItem(),
  ];
  const burst = Array.from({ length: REACTION_RATE.most + 2 }, () => react(fan, id));
  assert.equal((await Promise.all(burst)).filter(({ status }) => status === 429).length, 2);
  assert.equal((await react(other, id)).status, 200);
  server.advance(REACTION_RATE.perSeconds * 1000 + 1);
  assert.equal((await react(fan, id)).status, 200);
});

test("removing a member's reactions lowers the item's and the story's counts", async () => {
  const [leaver, stayer] = [await server.member(), await server.member()];
  const story = { people: ['Tom Sample'], clubIds: ['chelsea'] };
  await server.storeItem(story);
  const { id } = await server.storeItem({ ...story, sourceName: 'Other Post' });
  await react(leaver, id);
  await react(leaver, id, 'fire');
  await react(stayer, id, 'fire');

  const { db } = server.context;
  const lowered = await inTransaction(db, (tx) => removeMemberReactions(tx, leaver.userId));
  assert.deepEqual(lowered, [{ newsItemId: id, reactionCounts: { like: 0, fire: 1, doubt: 0 } }]);
  const { clusterId } = await findItem(server.context, id);
  const [cluster] = await db.select().from(clusters).where(eq(clusters.id, clusterId));
  assert.equal(cluster.reactionCount, 1);
});
