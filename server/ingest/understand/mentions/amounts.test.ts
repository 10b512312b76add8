import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findAmounts } from './amounts';

const read = (text) =>
  findAmounts(text).map(({ amount, start, end }) => [
    text.slice(start, end),
    amount.currency,
    amount.value,
    amount.upTo,
  ]);

const CASES = [
  ['a £60m bid', [['£60m', 'GBP', 60e6, null]]],
  ['valued at €1.2bn.', [['€1.2bn', 'EUR', 1.2e9, null]]],
  ['a £300,000-a-week offer', [['£300,000', 'GBP', 300_000, null]]],
  ['about 60 million euros', [['60 million euros', 'EUR', 60e6, null]]],
  ['a $20 million fee', [['$20 million', 'USD', 20e6, null]]],
  ['€350k plus extras', [['€350k', 'EUR', 350_000, null]]],
  ['a fee of €7,5M', [['€7,5M', 'EUR', 7.5e6, null]]],
  ['a fee of 25M€', [['25M€', 'EUR', 25e6, null]]],
  ['wages of €300.000', [['€300.000', 'EUR', 300_000, null]]],
  ['worth £50-60m', [['£50-60m', 'GBP', 50e6, 60e6]]],
  ['worth £50m-£60m', [['£50m-£60m', 'GBP', 50e6, 60e6]]],
  ['worth €40/45m', [['€40/45m', 'EUR', 40e6, 45e6]]],
  ['£5 more for a ticket', [['£5', 'GBP', 5, null]]],
  ['£20m to 2030', [['£20m', 'GBP', 20e6, null]]],
  [
    'up from £40m to £50m',
    [
      ['£40m', 'GBP', 40e6, null],
      ['£50m', 'GBP', 50e6, null],
    ],
  ],
  [
    'a £15m+£2m fee',
    [
      ['£15m', 'GBP', 15e6, null],
      ['£2m', 'GBP', 2e6, null],
    ],
  ],
  [
    '€60m/£52m',
    [
      ['€60m', 'EUR', 60e6, null],
      ['£52m', 'GBP', 52e6, null],
    ],
  ],
  ['a 2-1 win in 2026, watched by 5m people', []],
  ['the 2024 Euros and the 2028 Euro hosts', []],
];

for (const [text, expected] of CASES) {
  test(`amounts: ${text}`, () => assert.deepEqual(read(text), expected));
}

test('an amount keeps its value and currency however it is spelled', () => {
  const currency = fc.constantFrom(
    ['£', 'pounds', 'GBP'],
    ['€', 'euros', 'EUR'],
    ['$', 'dollars', 'USD'],
  );
  const around = fc.constantFrom('', 'a fee of ', '(', 'in 2026, ');
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      currency,
      around,
      (hundredths, [sign, word, code], before) => {
        const millions = hundredths / 100;
        const value = hundredths * 10_000;
        for (const written of [
          `${sign}${millions}m`,
          `${sign}${millions} million`,
          `${millions} million ${word}`,
          `${sign}${value.toLocaleString('en-GB')}`,
        ]) {
          assert.deepEqual(read(`${before}${written} move.`), [[written, code, value, null]]);
        }
      },
    ),
    { seed: 1 },
  );
});

test('spans are ordered and apart, and values are whole, for any mix of digits and signs', () => {
  const piece = fc.constantFrom(
    '£',
    '€',
    '5',
    '60',
    '000',
    ',',
    '.',
    '-',
    '/',
    'm',
    'bn',
    ' to ',
    ' ',
    ' euros',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
      let previousEnd = 0;
      for (const { start, end, amount } of findAmounts(pieces.join(''))) {
        assert.ok(previousEnd <= start && start < end);
        assert.ok(Number.isInteger(amount.value));
        assert.ok(amount.upTo === null || amount.upTo > amount.value);
        previousEnd = end;
      }
    }),
    { seed: 2, numRuns: 2000 },
  );
});
