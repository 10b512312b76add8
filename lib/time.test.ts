import { koreanDateTime, koreanDay, koreanDayKey, postedAgo, postedExactly, timeAgo } from './time';

const NOW = '2027-01-05T21:54:00Z';
const exact = (postedAt) => ({ postedAt, postedDateOnly: false });

test.each([
  ['2027-01-05T21:53:30Z', '방금 전'],
  ['2027-01-05T21:59:00Z', '방금 전'],
  ['2027-01-05T21:42:00Z', '12분 전'],
  ['2027-01-05T20:54:00Z', '1시간 전'],
  ['2027-01-04T21:54:01Z', '23시간 전'],
  ['2027-01-03T20:00:00Z', '2일 전'],
  ['2026-12-20T16:00:00Z', '2026년 12월 21일'],
])('%s reads as %s', (moment, expected) => {
  expect(timeAgo(moment, NOW)).toBe(expected);
});

test('days and clocks are those of Korea', () => {
  expect(koreanDay(NOW)).toBe('1월 6일 수요일');
  expect(koreanDayKey(NOW)).toBe('2027-01-06');
  expect(koreanDateTime('2026-12-31T15:00:00Z', NOW)).toBe('1월 1일 (금) 00:00');
  expect(postedExactly(exact('2027-01-05T21:42:00Z'), NOW)).toBe(
    '1월 6일 (수) 06:42 게시 (한국 시간) · 12분 전',
  );
});

test('an old post gives its date once', () => {
  expect(postedExactly(exact('2026-07-14T17:30:00Z'), NOW)).toBe(
    '2026년 7월 15일 (수) 02:30 게시 (한국 시간)',
  );
});

test('a bare date stays the date that the source gave, with no time of day', () => {
  const posted = { postedAt: '2027-01-04T23:00:00Z', postedDateOnly: true };
  expect(postedAgo(posted, NOW)).toBe('1월 4일');
  expect(postedExactly(posted, NOW)).toBe('1월 4일 게시 · 시각 미상');
});

test('a missing time is said to be unknown', () => {
  expect(postedAgo(exact(null), NOW)).toBe('게시 시각 미상');
  expect(postedExactly(exact(null), NOW)).toBe('게시 시각 미상');
});
