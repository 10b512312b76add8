import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { splitSentences } from './sentences';

const WHOLE = [
  'Vinicius Jr. wants an answer.',
  'J. Araujo starts at St. James’ Park.',
  'The fee is £62.5m.',
  'He takes the No. 9 shirt.',
  'Will he stay?',
  'The coach said: “We lost. It hurts; we go again”.',
  '"It is done. I am happy," he said.',
  'He signs for Man Utd.',
  'Talks resume at 9 a.m. on Monday.',
];

test('semicolons and bars part the points of a lead', () => {
  assert.deepEqual(splitSentences('Fulham sign a winger; the fee is £9m | He is 21'), [
    'Fulham sign a winger',
    'the fee is £9m',
    'He is 21',
  ]);
});

test('a quotation mark that never closes holds nothing together', () => {
  assert.deepEqual(splitSentences('He said "no. Talks ended.'), ['He said "no.', 'Talks ended.']);
});

test('any run of sentences is split back into those sentences', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...WHOLE), { maxLength: 8 }), (sentences) => {
      assert.deepEqual(splitSentences(sentences.join(' ')), sentences);
    }),
    { seed: 3 },
  );
});

test('no word is lost, added or moved', () => {
  const piece = fc.constantFrom(
    'Jr',
    'A',
    'bid',
    'No',
    '9',
    '.',
    '?',
    '"',
    '“',
    '”',
    ';',
    '|',
    ' ',
    ' ',
  );
  const kept = (text) => text.replace(/[ ;|]/g, '');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      const line = pieces.join('');
      assert.equal(kept(splitSentences(line).join('')), kept(line));
    }),
    { seed: 4, numRuns: 500 },
  );
});
