import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshFixtures } from '../matches/refresh';
import { startMatches } from '../matches/start';
import { startTestServer } from '../testing/server';
import { sampleFixtures } from './matches';

const MINUTE = 60_000;

async function expectFullLeague(server) {
  const { items } = (await server.guest.get('/matches')).body;
  const having = (status) => items.filter((match) => match.status === status);
  for (const status of ['finished', 'scheduled']) {
    const clubs = new Set(having(status).flatMap(({ home, away }) => [home.id, away.id]));
    assert.equal(clubs.size, 20, status);
  }
  assert.ok(items.every((match) => !match.stale && !match.resultPending && match.home.badgeUrl));
  const outings = items.flatMap(({ home, away, kickoffAt }) => {
    const day = new Date(kickoffAt).toLocaleDateString('en', { timeZone: 'Asia/Seoul' });
    return [home.id + day, away.id + day];
  });
  assert.equal(new Set(outings).size, outings.length, 'a club plays twice on one date');

  const live = (await server.guest.get(`/matches/${having('live')[0].id}`)).body;
  const goals = live.events.filter(({ type }) => type === 'goal');
  assert.equal(goals.length, live.homeScore + live.awayScore);
  assert.equal(new Set(live.lineups.flatMap((side) => side.players.map((p) => p.name))).size, 22);
  assert.equal(live.stats[0].home + live.stats[0].away, 100);
}

test('the first start has a live match, and results and fixtures for all 20 clubs', async (t) => {
  const server = await startTestServer({ workers: [startMatches] });
  t.after(() => server.stop());
  await expectFullLeague(server);
});

test('so does every later start, past the end of the sample season too', async (t) => {
  const server = await startTestServer({ frozenAt: '2027-01-06T06:33:00Z' });
  t.after(() => server.stop());
  for (const minutes of [0, 96, 10, 4, 300, 1440, 22 * 1440, 400 * 1440]) {
    server.advance(minutes * MINUTE);
    const source = await sampleFixtures(server.context);
    await refreshFixtures(server.context, source, new AbortController().signal);
    await expectFullLeague(server);
  }
});
