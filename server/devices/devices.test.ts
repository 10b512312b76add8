import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { sessions } from '../db/schema/accounts';
import { deviceTokens } from '../db/schema/devices';
import { storeMatch } from '../matches/testing/matches';
import { deal, PERSON } from '../stories/testing/happenings';
import { startTestServer } from '../testing/server';
import { announceKickoffs, announceNews } from './announce';
import { startPush } from './start';

async function start(t, workers = []) {
  const server = await startTestServer({ frozenAt: '2027-01-09T15:00:00Z', workers });
  t.after(() => server.stop());
  const pushed = [];
  server.context.events.on('push', ({ userIds, message }) => pushed.push([message.id, userIds]));
  async function fan(teamId, optIn = { myTeamNews: true, matchStart: true }) {
    const member = await server.member(undefined, teamId);
    await member.put('/devices', { token: `device-${member.userId}`, platform: 'ios', optIn });
    return member;
  }
  return { server, context: server.context, pushed, fan };
}

test('a device belongs to whoever registered it last, until they sign out', async (t) => {
  const { server, context } = await start(t);
  const optIn = { myTeamNews: true, matchStart: false };
  const device = { token: 'local-device', platform: 'android', optIn };
  assert.equal((await server.guest.put('/devices', device)).status, 401);
  const [first, second] = [await server.member(), await server.member()];
  assert.equal((await first.put('/devices', { ...device, optIn: {} })).status, 400);
  assert.deepEqual((await first.put('/devices', device)).body, { ...device, userId: first.userId });
  await second.put('/devices', { ...device, token: 'earlier-token' });
  await second.put('/devices', device);
  const owners = async () => (await context.db.select().from(deviceTokens)).map((d) => d.userId);
  assert.deepEqual(await owners(), [second.userId]);
  await context.db.delete(sessions).where(eq(sessions.userId, second.userId));
  assert.deepEqual(await owners(), []);
});

test("my team's news reaches the member's open socket", async (t) => {
  const { server, fan } = await start(t, [startPush]);
  const socket = await server.socket((await fan('arsenal')).token);
  await socket.subscribe({ pollId: 'any' });
  const item = await server.storeItem();
  const { title, body, path, kind } = await socket.next('push');
  assert.deepEqual([title, path, kind], [item.titleKo, `/news/${item.id}`, 'myTeamNews']);
  assert.equal(body, `[Touchline Post] ${item.summaryKo}`);
});

test('a development is told once, to each team, whichever worker hears of it', async (t) => {
  const { server, context, pushed, fan } = await start(t);
  const [arsenal, chelsea] = [await fan('arsenal'), await fan('chelsea')];
  await fan('arsenal', { myTeamNews: false, matchStart: true });
  await fan('liverpool');
  async function report(step, clubIds = ['arsenal']) {
    server.advance(60_000);
    const fields = { people: [PERSON], happening: deal(step), clubIds };
    const { id } = await server.storeItem(fields);
    await Promise.all([announceNews(context, id), announceNews(context, id)]);
    return id;
  }
  const offer = await report('bid');
  await report('bid');
  const rival = await report('bid', ['arsenal', 'chelsea']);
  const medical = await report('medical');
  assert.deepEqual(pushed, [
    [offer, [arsenal.userId]],
    [rival, [chelsea.userId]],
    [medical, [arsenal.userId]],
  ]);
});

test('a kick-off is told once, on time, and not when it is long past', async (t) => {
  const { server, context, pushed, fan } = await start(t);
  const chelsea = await fan('chelsea');
  await fan('chelsea', { myTeamNews: true, matchStart: false });
  await fan('liverpool');
  await storeMatch(context, { home: 'Liverpool', away: 'Everton', played: 30 });
  const match = await storeMatch(context, { home: 'Fulham', away: 'Chelsea', played: -1 });
  await announceKickoffs(context);
  assert.deepEqual(pushed, []);
  server.advance(60_000);
  await Promise.all([announceKickoffs(context), announceKickoffs(context)]);
  assert.deepEqual(pushed, [[match.id, [chelsea.userId]]]);
});
