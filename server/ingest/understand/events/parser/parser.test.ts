import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileGrammar } from './grammar';
import { Parser } from './parser';
import type { Phrases } from './pattern';
import { plainTokens } from './tokens';

function wholeReadings(phrases: Phrases, text: string) {
  const tokens = plainTokens(text);
  return new Parser(compileGrammar([phrases]), tokens)
    .phrase('clause', 0)
    .filter(({ end }) => end === tokens.length)
    .map(({ facts }) => facts);
}

test('a pattern keeps typed tokens as facts, through other phrases', () => {
  const phrases = {
    clause: ['(deal|contract) <length>? agreed?'],
    length: ['of NUMBER:years years'],
  };
  assert.deepEqual(wholeReadings(phrases, 'contract of five years'), [{ years: 5 }]);
  assert.deepEqual(wholeReadings(phrases, 'deal agreed'), [{}]);
  assert.deepEqual(wholeReadings(phrases, 'deal of years'), []);
});

test('a reading whose facts disagree is dropped', () => {
  const phrases = { clause: ['NUMBER:years*'] };
  assert.deepEqual(wholeReadings(phrases, '3 3'), [{ years: 3 }]);
  assert.deepEqual(wholeReadings(phrases, '3 4'), []);
});

test('a verb matches its forms and tells its tense, but is never passive', () => {
  const phrases = { clause: ['are? (sell~|agree~|snap~)'] };
  assert.deepEqual(wholeReadings(phrases, 'agrees'), [{}]);
  assert.deepEqual(wholeReadings(phrases, 'sold'), [{ past: true }]);
  assert.deepEqual(wholeReadings(phrases, 'are snapping'), [{ ongoing: true }]);
  assert.deepEqual(wholeReadings(phrases, 'are sold'), []);
});

test('a faulty rule is named when the grammar is built', () => {
  assert.throws(() => compileGrammar([{ clause: ['sign <persn>'] }]), /<persn>/);
  assert.throws(() => compileGrammar([{ clause: ['(sign|buy'] }]), /not closed in "\(sign\|buy"/);
  assert.throws(() => compileGrammar([{ clause: ['sign) buy'] }]), /not opened/);
});
