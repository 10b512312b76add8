import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadGlossary } from '../glossary';
import { readPost } from '../understand/read-post';
import { isStillTrue, supersededBy } from './edits';

const glossary = loadGlossary();
const sentencesOf = (...lines: string[]) =>
  readPost(
    {
      ...{ sourceName: 'Touchline Post', sourceKind: 'outlet', authors: [], guid: null },
      ...{ originalUrl: 'https://touchline.example/1', postedAt: null, postedDateOnly: false },
      ...{ title: null, text: lines.join('\n'), language: 'en', imageUrl: null },
    },
    glossary,
  ).sentences;
const editOf = (before: string[], after: string[]) => ({
  before: sentencesOf(...before),
  after: sentencesOf(...after),
});

const DEAL = 'Chelsea have agreed a £60m deal for Adam Wharton.';
const HARMLESS = ['He came through at Blackburn.', 'Fans are pleased.', 'That £60m is a record.'];
const TELLING = [
  'The move has fallen through.',
  'He has not agreed to it.',
  'It is a loan.',
  'It could yet change.',
  'The fee is €70m.',
  'He signs for six years.',
];

test('Korean stays true among harmless sentences, and never beside a telling one', () => {
  const additions = fc.shuffledSubarray([...HARMLESS, ...TELLING], { maxLength: 3 });
  fc.assert(
    fc.property(additions, fc.nat(3), (added, at) => {
      const edit = editOf([DEAL], added.toSpliced(at, 0, DEAL));
      assert.equal(
        isStillTrue([DEAL], edit),
        added.every((text) => HARMLESS.includes(text)),
      );
    }),
    { seed: 19, numRuns: 150 },
  );
});

test('Korean from a lead clause falls with any change to its whole sentence', () => {
  const whole = DEAL.replace('.', ', who is in London.');
  assert.equal(isStillTrue([DEAL], editOf([whole], [whole, HARMLESS[0]])), true);
  assert.equal(isStillTrue([DEAL], editOf([whole], [DEAL.replace('.', "'s brother.")])), false);
});

test('a corrected fee, length, score or year supersedes the sentences that keep the old one', () => {
  for (const [stale, was, is] of [
    [DEAL, 'The fee is £60 million.', 'The fee is €70m.'],
    ['Saka is out for three weeks.', 'He will miss 3 weeks.', 'He will miss two months.'],
    ['Arsenal beat Fulham 2-1.', 'It ended 2-1.', 'It ended 3-1.'],
    ['Saka signs until 2030.', 'His deal runs to 2030.', 'His deal runs to 2031.'],
  ]) {
    assert.deepEqual(supersededBy(editOf([stale, was], [stale, is]), []), [stale]);
    assert.deepEqual(supersededBy(editOf([stale, is], [stale, is, 'So be it.']), [stale]), [stale]);
    assert.deepEqual(supersededBy(editOf([stale, is], [stale, was]), [stale]), []);
  }
});

test("an added figure, an age, and another player's equal fee supersede nothing", () => {
  const rival = 'Arsenal have bid £60m for Morgan Rogers.';
  for (const [before, after] of [
    ['The fee is £60m.', 'The fee is £60m plus £5m in add-ons.'],
    ['The fee is £60m.', 'He signs for five years.'],
    ['He is a 22-year-old.', 'He is a 23-year-old.'],
    [rival, rival.replace('60', '65')],
  ]) {
    assert.deepEqual(supersededBy(editOf([DEAL, before], [DEAL, after]), []), [], after);
  }
});
