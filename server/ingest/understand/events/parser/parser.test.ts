import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileGrammar } from './grammar';
import { Parser } from './parser';
import { each, rules, type Phrases } from './rules';
import { plainTokens } from './tokens';

function wholeReadings(phrases: Phrases, text: string) {
  const tokens = plainTokens(text);
  return new Parser(compileGrammar([phrases]), tokens)
    .phrase('clause', 0)
    .filter(({ end }) => end === tokens.length)
    .map(({ facts }) => facts);
}

test('a pattern keeps typed tokens as facts, through other phrases', () => {
  const phrases = rules`
  # A comment, and a rule that goes on.
  clause: (deal|contract) <length>?
        agreed?
  length:
    of NUMBER:years years
    ${{ term: 'long' }} for life
    ${each('until', ['june', 'july'])}
`;
  assert.deepEqual(wholeReadings(phrases, 'deal for life'), [{ term: 'long' }]);
  assert.deepEqual(wholeReadings(phrases, 'deal july'), [{ until: 'july' }]);
  assert.deepEqual(wholeReadings(phrases, 'contract of five years'), [{ years: 5 }]);
  assert.deepEqual(wholeReadings(phrases, 'deal agreed'), [{}]);
  assert.deepEqual(wholeReadings(phrases, 'deal of years'), []);
});

test('a reading whose facts disagree is dropped', () => {
  const phrases = rules`  clause: NUMBER:years*`;
  assert.deepEqual(wholeReadings(phrases, '3 3'), [{ years: 3 }]);
  assert.deepEqual(wholeReadings(phrases, '3 4'), []);
});

test('a verb matches its forms and tells its tense, but is never passive', () => {
  const phrases = rules`  clause: are? (sell~|agree~|snap~)`;
  assert.deepEqual(wholeReadings(phrases, 'agrees'), [{}]);
  assert.deepEqual(wholeReadings(phrases, 'sold'), [{ past: true }]);
  assert.deepEqual(wholeReadings(phrases, 'are snapping'), [{ ongoing: true }]);
  assert.deepEqual(wholeReadings(phrases, 'are sold'), []);
});

test('a faulty rule is named when the grammar is built', () => {
  assert.throws(() => compileGrammar([rules`  clause: sign <persn>`]), /<persn>/);
  assert.throws(() => compileGrammar([rules`  clause: (sign|buy`]), /not closed in "\(sign\|buy"/);
  assert.throws(() => compileGrammar([rules`  clause: sign) buy`]), /not opened/);
});
