import { liveMatch } from '@/components/testing/matches';
import { formationRows, groupMatches, lastKnownAt, stateLabel, withScore } from './matches';

test('a badge tells the minute, the break, a missing result and a lost socket apart', () => {
  expect(stateLabel(liveMatch({ minute: 90, addedMinute: 4 }), false)).toBe("LIVE 90+4'");
  expect(stateLabel(liveMatch({ minute: null }), false)).toBe('LIVE');
  expect(stateLabel(liveMatch({ pause: 'half_time' }), false)).toBe('하프타임');
  expect(stateLabel(liveMatch(), true)).toBe('오프라인');
  expect(stateLabel(liveMatch({ status: 'finished' }), true)).toBe('종료');
  expect(stateLabel(liveMatch({ status: 'scheduled', resultPending: true }), false)).toBe(
    '결과 대기',
  );
});

test('days turn at midnight in Korea, and a match in play is on top whenever it began', () => {
  const matches = [
    liveMatch({ id: 'friday', status: 'finished', kickoffAt: '2027-01-08T12:00:00Z' }),
    liveMatch({ id: 'saturday', status: 'finished', kickoffAt: '2027-01-09T12:30:00Z' }),
    liveMatch({ id: 'playing', kickoffAt: '2027-01-09T14:59:00Z' }),
    liveMatch({ id: 'sunday', status: 'scheduled', kickoffAt: '2027-01-09T17:30:00Z' }),
  ];
  const outline = (view) =>
    groupMatches(matches, view, Date.parse('2027-01-09T15:00:00Z')).map((group) => [
      group.title,
      ...group.matches.map(({ id }) => id),
    ]);
  expect(outline('current')).toEqual([
    ['지금 경기 중', 'playing'],
    ['오늘 · 1월 10일 일요일', 'sunday'],
  ]);
  expect(outline('past')).toEqual([
    ['1월 9일 토요일', 'saturday'],
    ['1월 8일 금요일', 'friday'],
  ]);
});

test('a score for another match, or older than the one shown, changes nothing', () => {
  const match = liveMatch();
  const score = { matchId: 'm1', homeScore: 2, updatedAt: '2027-01-09T15:31:00.000Z' };
  expect(withScore(match, score).homeScore).toBe(2);
  expect(withScore(match, { ...score, matchId: 'm2' })).toBe(match);
  expect(withScore(match, { ...score, updatedAt: '2027-01-09T15:29:00.000Z' })).toBe(match);
});

test('the time of old data is that of the match in play', () => {
  const later = liveMatch({ status: 'scheduled', updatedAt: '2027-01-09T16:00:00.000Z' });
  expect(lastKnownAt([liveMatch(), later], false)).toBeNull();
  expect(lastKnownAt([liveMatch(), later], true)).toBe('2027-01-09T15:30:00.000Z');
});

test('a formation follows the grid, not the order of the list', () => {
  const at = (name, row, column) => ({ name, grid: { row, column } });
  const players = [at('right', 2, 2), at('striker', 3, 1), at('keeper', 1, 1), at('left', 2, 1)];
  expect(formationRows(players).map((row) => row.map(({ name }) => name))).toEqual([
    ['keeper'],
    ['left', 'right'],
    ['striker'],
  ]);
  expect(formationRows([...players, { name: 'unplaced', grid: null }])).toEqual([]);
});
