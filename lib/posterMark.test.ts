import { POSTER_COLORS } from '@/constants/posterColors';
import { contrastRatio, WHITE } from '@/contract/colors';
import { markOf } from './posterMark';

test('the posters that are read most have colours of their own', () => {
  const names = [
    '파브리지오 로마노',
    '데이비드 온스테인',
    '디 애슬레틱',
    '스카이 스포츠',
    '가디언',
  ];
  const marks = [...names, 'BBC', 'ESPN', '텔레그래프', '데일리 메일'].map(markOf);
  expect(marks.map(({ letters }) => letters).join(' ')).toBe('파 데 애 스 가 BBC ESPN 텔 데');
  expect(new Set(marks.map(({ color }) => color)).size).toBe(marks.length);
});

test('a co-author changes nothing, and any name has a mark that can be read', () => {
  expect(markOf('마라 퀼 외 1명')).toEqual(markOf('마라 퀼'));
  expect(['@quill', 'The Post', '⚽️ News', ''].map((name) => markOf(name).letters)).toEqual([
    'Q',
    'P',
    '⚽',
    '',
  ]);
  for (const color of POSTER_COLORS) expect(contrastRatio(color, WHITE)).toBeGreaterThan(4.5);
});
