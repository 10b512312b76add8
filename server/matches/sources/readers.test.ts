import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fixtureReply, KICKOFF, withStatus } from '../testing/source';
import { readApiFootball } from './api-football';
import { readOpenfootball } from './openfootball';

const read = (changes, now = new Date(KICKOFF)) =>
  readApiFootball(fixtureReply(60, changes), now)[0];
const season = (...entries) =>
  readOpenfootball({
    matches: entries.map((entry) => ({ date: '2026-08-22', team1: 'A', team2: 'B', ...entry })),
  });
const [home, away] = [{ id: 1 }, { id: 2 }];

test("openfootball's times are read on England's clock, in summer and winter", () => {
  const reports = season({ time: '15:00' }, { date: '2027-01-09', time: '15:00' }, {});
  assert.deepEqual(
    reports.map((report) => [
      report.kickoffAt.toISOString(),
      report.kickoffDateOnly,
      report.season,
    ]),
    [
      ['2026-08-22T14:00:00.000Z', false, 2026],
      ['2027-01-09T15:00:00.000Z', false, 2026],
      ['2026-08-22T11:00:00.000Z', true, 2026],
    ],
  );
});

test('every form of an openfootball score is read, and a broken entry costs only itself', () => {
  const reports = season(
    { score: { ht: [1, 0], ft: [4, 2] } },
    { score: [0, 0] },
    { date: 'soon' },
    { score: {} },
    { score: {}, status: 'postponed' },
    { score: [9, 9], status: 'under review' },
  );
  assert.deepEqual(
    reports.map((report) => [report.status, report.homeScore, report.awayScore]),
    [
      ['finished', 4, 2],
      ['finished', 0, 0],
      ['scheduled', null, null],
      ['postponed', null, null],
    ],
  );
});

test("API-Football's statuses map to the four of the product", () => {
  const expected = {
    TBD: 'scheduled',
    HT: 'live',
    SUSP: 'live',
    AWD: 'finished',
    ABD: 'postponed',
  };
  for (const [code, status] of Object.entries(expected)) {
    assert.equal(read(withStatus(code)).status, status, code);
  }
  assert.equal(read(withStatus('HT')).pause, 'half_time');
  assert.equal(read(withStatus('SUSP'), new Date('2027-01-09T20:00Z')).status, 'postponed');
  assert.equal(read(withStatus('constructor')), undefined);
  assert.equal(read({ league: { id: 4, season: 2026 } }), undefined);
});

test('a missed penalty is no goal, and a player has one name throughout', () => {
  const event = (type, detail) => ({
    ...{ time: { elapsed: 90, extra: 4 }, team: away, type, detail },
    ...{ player: { id: 5, name: 'T. Marrow' }, assist: { id: null, name: null } },
  });
  const { events } = read({
    players: [{ players: [{ player: { id: 5, name: 'Theo Marrow' } }] }],
    events: [
      event('Goal', 'Missed Penalty'),
      event('goal', 'Penalty'),
      event('Goal', 'Own Goal'),
      'nonsense',
      event('Card', 'Second Yellow card'),
      event('Var', 'Goal cancelled'),
      event('Var', 'Penalty confirmed'),
    ],
  }).details;
  assert.deepEqual(
    events.map(({ type }) => type),
    ['missed_penalty', 'penalty_goal', 'own_goal', 'red_card', 'goal_disallowed'],
  );
  assert.deepEqual(events[1], {
    ...{ minute: 90, addedMinute: 4, type: 'penalty_goal', side: 'away' },
    ...{ player: 'Theo Marrow', secondPlayer: null },
  });
});

test('who goes off is read from the bench, in whichever order a substitution names the two', () => {
  const named = (...names) => names.map((name) => ({ player: { name } }));
  const lineups = [{ team: home, startXI: named('A', 'B'), substitutes: named('X', 'Y', 'Z') }];
  const changes = ['AX', 'YB', 'XZ'].map(([first, second]) => ({
    ...{ time: { elapsed: 60 }, team: home, type: 'subst' },
    ...{ player: { name: first }, assist: { name: second } },
  }));
  const { events } = read({ lineups, events: changes }).details;
  assert.deepEqual(
    events.map(({ player, secondPlayer }) => player + secondPlayer),
    ['AX', 'BY', 'XZ'],
  );
});

test('statistics are paired by team id, whatever their order and form', () => {
  const values = (team, possession, shots) => ({
    team,
    statistics: [
      { type: 'Ball Possession', value: possession },
      { type: 'Total Shots', value: shots },
      { type: 'Total passes', value: null },
    ],
  });
  const { stats } = read({
    statistics: [values(away, '32%', null), values(home, '68%', 3)],
  }).details;
  assert.deepEqual(stats, [
    { key: 'possession', home: 68, away: 32 },
    { key: 'shots', home: 3, away: 0 },
  ]);
});

test('no value in the place of a detail costs the score', () => {
  const key = fc.constantFrom('events', 'lineups', 'statistics', 'players');
  fc.assert(
    fc.property(key, fc.jsonValue(), (name, value) => {
      assert.equal(read({ goals: { home: 2, away: 1 }, [name]: value }).homeScore, 2);
    }),
    { seed: 1 },
  );
});
