import { roundedWon } from './won';

test.each([
  [60e6 * 1850.5, '1,110억'],
  [50_000 * 1850, '9,250만'],
  [99_999_000, '1억'],
  [1e12, '1조'],
  [999.96e9, '1조'],
  [1.2345e12, '1조 2,345억'],
])('%d won is %s', (won, words) => {
  expect(roundedWon(won)).toBe(words);
});
