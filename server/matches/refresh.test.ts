import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config';
import { startTestServer } from '../testing/server';
import { refreshFixtures } from './refresh';
import { configuredSources } from './sources/configured';
import { fixtureReply, SILENCE, startSource, withStatus } from './testing/source';

const [MINUTE, HOUR] = [60_000, 3_600_000];
const ID = '2026_arsenal_wolves';
const TWO_ONE = { goals: { home: 2, away: 1 } };
const seasonFile = (entry = {}) => ({
  matches: [
    {
      ...{ date: '2027-01-09', time: '15:00', ...entry },
      ...{ team1: 'Arsenal FC', team2: 'Wolverhampton Wanderers FC' },
    },
  ],
});

/** Half an hour after the kick-off, with both sources on loopback. */
async function start(t) {
  const source = await startSource();
  const server = await startTestServer({
    mode: 'live',
    frozenAt: '2027-01-09T15:30:00Z',
    settings: {
      FIXTURES_URL: `${source.url}/{season}/en.1.json`,
      API_FOOTBALL_URL: source.url,
      API_FOOTBALL_KEY: 'made-up-key',
    },
  });
  t.after(() => Promise.all([server.stop(), source.stop()]));
  const [open, paid] = configuredSources(server.context.config.settings).map(
    (fixtures) =>
      (reply, waitMs = 0, status = 200) => {
        Object.assign(source, { reply, status });
        server.advance(waitMs);
        return refreshFixtures(server.context, fixtures, new AbortController().signal);
      },
  );
  const match = async () => (await server.guest.get(`/matches/${ID}`)).body;
  return { source, server, open, paid, match };
}

test('a match is one row whichever source tells of it, and the live source leads', async (t) => {
  const { source, server, open, paid, match } = await start(t);
  await open(seasonFile());
  assert.equal(source.requests[0].url, '/2026-27/en.1.json');
  const pending = await match();
  assert.deepEqual(
    [pending.homeTeam, pending.awayTeam, pending.status, pending.resultPending],
    ['아스날', '울버햄튼', 'scheduled', true],
  );

  const socket = await server.socket();
  await socket.subscribe({ matchId: ID });
  await paid(fixtureReply(30, TWO_ONE));
  const score = await socket.next('score');
  assert.deepEqual([score.status, score.minute, score.homeScore], ['live', 31, 2]);
  assert.deepEqual(
    source.requests.slice(1).map(({ url, headers }) => [url, headers['x-apisports-key']]),
    [
      ['/fixtures?league=39&season=2026', 'made-up-key'],
      ['/fixtures?ids=77', 'made-up-key'],
    ],
  );
  assert.equal((await server.guest.get('/matches')).body.items.length, 1);

  await open(seasonFile(), 6 * HOUR);
  const unended = await match();
  assert.deepEqual([unended.homeScore, unended.resultPending, unended.stale], [2, true, true]);

  await open(seasonFile({ score: { ft: [3, 1] } }), 6 * HOUR);
  const ended = await match();
  assert.deepEqual([ended.status, ended.homeScore, ended.externalId], ['finished', 3, '77']);
  assert.equal(ended.lineups[0].players.length, 11);
});

test('errors in a 200, empty replies and unknown statuses never change a score', async (t) => {
  const { paid, match } = await start(t);
  await paid(fixtureReply(30, TWO_ONE));
  const known = await match();
  assert.equal(known.stale, false);

  const nilNil = { goals: { home: 0, away: 0 } };
  for (const [reply, status] of [
    [{ ...fixtureReply(31, nilNil), errors: { rateLimit: 'Too many requests' } }],
    [{ errors: [], response: [] }],
    [fixtureReply(31, { ...nilNil, ...withStatus('XYZ') })],
    [fixtureReply(31, { goals: { home: null, away: null } })],
    ['<html>Bad gateway</html>'],
    ['', 204],
    [fixtureReply(31, nilNil), 500],
  ]) {
    await paid(reply, MINUTE, status);
    assert.deepEqual(await match(), { ...known, stale: true }, JSON.stringify(reply).slice(0, 80));
  }
  await paid(fixtureReply(-5), MINUTE);
  assert.equal((await match()).homeScore, 2);

  await paid(fixtureReply(40, { ...TWO_ONE, events: [], lineups: [], statistics: [] }), MINUTE);
  const { minute, stale, events, lineups, stats } = await match();
  assert.deepEqual([minute, stale], [41, false]);
  assert.deepEqual([events, lineups, stats], [known.events, known.lineups, known.stats]);
});

test('workers share the calls, rest after a refusal, and stop once a match is over', async (t) => {
  const { source, paid, match } = await start(t);
  const threeWorkers = (reply, waitMs) =>
    Promise.all([paid(reply, waitMs), paid(reply), paid(reply)]);
  await threeWorkers(fixtureReply(30), 0);
  await threeWorkers(fixtureReply(30), MINUTE - 1);
  assert.equal(source.requests.length, 2);
  await threeWorkers({ errors: { requests: 'The limit for the day is reached' } }, 1);
  await threeWorkers(fixtureReply(80), 59 * MINUTE);
  assert.equal(source.requests.length, 3);

  await threeWorkers(fixtureReply(111), MINUTE);
  await paid(fixtureReply(100), MINUTE);
  assert.equal((await match()).status, 'finished');
  await paid(fixtureReply(111), HOUR);
  const calls = source.requests.length;
  await paid(fixtureReply(111), HOUR);
  assert.equal(source.requests.length, calls);
});

test('an abandoned match starts afresh on its new date', async (t) => {
  const { paid, match } = await start(t);
  await paid(fixtureReply(30, TWO_ONE));
  await paid(fixtureReply(30, withStatus('ABD')), MINUTE);
  assert.equal((await match()).status, 'postponed');
  await paid(fixtureReply(-1, withStatus('NS', '2027-02-10T19:45:00Z'), false), 6 * HOUR);
  const { status, homeScore, events, lineups, kickoffAt } = await match();
  assert.deepEqual(
    [status, homeScore, events, lineups, kickoffAt],
    ['scheduled', null, [], [], '2027-02-10T19:45:00.000Z'],
  );
});

test('a key with no address names both settings', () => {
  const { settings } = readConfig('live', 'all', { API_FOOTBALL_KEY: 'made-up-key' });
  assert.throws(() => configuredSources(settings), /API_FOOTBALL_URL and API_FOOTBALL_KEY/);
});

test('fixtures come from openfootball unless FIXTURES_URL is none', () => {
  const names = (given) =>
    configuredSources(readConfig('live', 'all', given).settings).map(({ name }) => name);
  assert.deepEqual([names({}), names({ FIXTURES_URL: 'None' })], [['openfootball'], []]);
});

test('calls go on after a clock that ran nine hours ahead is set back', async (t) => {
  const { server, paid, match } = await start(t);
  await paid(fixtureReply(30));
  await paid(fixtureReply(30), 9 * HOUR);
  server.advance(-9 * HOUR);
  await paid(fixtureReply(31, { goals: { home: 8, away: 0 } }), MINUTE);
  assert.equal((await match()).homeScore, 8);
});

test('a refused key and a rate limit keep the last data, and each is tried again in its time', async (t) => {
  const { source, paid, match } = await start(t);
  await paid(fixtureReply(30));
  await paid({ message: 'Too many requests' }, MINUTE, 429);
  assert.equal((await match()).stale, true);
  await paid({ message: 'Forbidden' }, MINUTE, 403);
  const calls = source.requests.length;
  await paid(fixtureReply(60), 59 * MINUTE);
  assert.equal(source.requests.length, calls);
  await paid(fixtureReply(90), MINUTE);
  assert.equal((await match()).stale, false);
});

test('a source that never answers times out, and the last data stays', async (t) => {
  const { source, server, paid, match } = await start(t);
  await paid(fixtureReply(30, TWO_ONE));
  const [, impatient] = configuredSources(server.context.config.settings, 50);
  source.reply = SILENCE;
  server.advance(MINUTE);
  await refreshFixtures(server.context, impatient, new AbortController().signal);
  const { homeScore, stale } = await match();
  assert.deepEqual([homeScore, stale], [2, true]);
});
