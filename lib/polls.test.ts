import { percentages } from './polls';

const of = (...votes) => percentages({ options: votes.map((count) => ({ votes: count })) });

test.each([
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [1, 2],
    [33, 67],
  ],
  [
    [0, 5],
    [0, 100],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])('votes %j are %j per cent', (votes, expected) => {
  expect(of(...votes)).toEqual(expected);
});

test('shares always add up to 100, each within a point of its true size', () => {
  const counts = [0, 1, 2, 3, 7, 33, 1000];
  const tallies = counts.flatMap((a) => counts.flatMap((b) => counts.map((c) => [a, b, c, 1])));
  for (const votes of tallies) {
    const total = votes.reduce((sum, count) => sum + count);
    const shares = of(...votes);
    expect(shares.reduce((sum, share) => sum + share)).toBe(100);
    const errors = shares.map((share, index) => Math.abs(share - (votes[index] * 100) / total));
    expect(Math.max(...errors)).toBeLessThan(1);
  }
});
