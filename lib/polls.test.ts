import { percentages } from './polls';

const of = (...votes) => percentages({ options: votes.map((count) => ({ votes: count })) });

test.each([
  [
    [1, 1, 1],
    [33, 33, 33],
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

test('equal votes have equal shares, each within half a point of its true size', () => {
  const counts = [0, 1, 2, 3, 7, 33, 1000];
  for (const votes of counts.flatMap((a) => counts.map((b) => [a, b, a, 1]))) {
    const total = votes.reduce((sum, count) => sum + count);
    const shares = of(...votes);
    expect(shares[0]).toBe(shares[2]);
    const errors = shares.map((share, index) => Math.abs(share - (votes[index] * 100) / total));
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.5);
  }
});
