import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../testing/server';
import { storeMatch } from './testing/matches';

const HOUR = 3_600_000;
const server = await startTestServer({ frozenAt: '2027-01-09T15:00:00Z' });
after(() => server.stop());

test('related news is about either club, within 48 hours of the kick-off', async () => {
  const { id } = await storeMatch(server.context, { home: 'Arsenal', away: 'Fulham', played: 0 });
  const kickoff = server.context.clock().getTime();
  for (const [titleKo, club, offset] of [
    ['이틀 전', 'fulham', -48 * HOUR],
    ['이틀 뒤', 'arsenal', 48 * HOUR],
    ['너무 이른', 'arsenal', -48 * HOUR - 1],
    ['너무 늦은', 'fulham', 48 * HOUR + 1],
    ['다른 팀', 'chelsea', 0],
  ]) {
    await server.storeItem({ titleKo, clubIds: [club], postedAt: new Date(kickoff + offset) });
  }
  const { body } = await server.guest.get(`/matches/${id}/news`);
  assert.deepEqual(
    body.items.map((item) => item.titleKo),
    ['이틀 뒤', '이틀 전'],
  );
});

test('players take their Korean names, and an unknown club keeps its own', async () => {
  const match = await storeMatch(server.context, { away: 'Harbour Rovers FC' });
  const goal = { time: { elapsed: 9 }, team: { id: 1 }, type: 'Goal', player: { name: 'B. Saka' } };
  await match.playTo(31, { events: [goal] });
  const { body } = await server.guest.get(`/matches/${match.id}`);
  assert.deepEqual([body.events[0].player, body.events[0].team], ['부카요 사카', '아스날']);
  assert.deepEqual([body.awayTeam, body.away.badgeUrl], ['Harbour Rovers FC', '']);
});

test('a match that does not exist is a 404', async () => {
  for (const path of ['', '/news', '/chat']) {
    assert.equal((await server.guest.get(`/matches/none${path}`)).status, 404);
  }
});

test('a match whose kick-off has passed is about to start, and only later lacks a result', async () => {
  const { id } = await storeMatch(server.context, { home: 'Everton', played: -1 });
  const states = [];
  for (const minutes of [0, 2, 20]) {
    server.advance(minutes * 60_000);
    const { startingSoon, resultPending } = (await server.guest.get(`/matches/${id}`)).body;
    states.push([startingSoon, resultPending]);
  }
  assert.deepEqual(states, [
    [false, false],
    [true, false],
    [false, true],
  ]);
});
