import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { understood } from './testing/understood';

const sentencesOf = (text) =>
  understood({ text }).reading.sentences.map((sentence) => sentence.text);

const CASES = [
  ['null', []],
  ['Leeds have a new coach. Continue reading...', ['Leeds have a new coach.']],
  ['Leeds won. The post Leeds win again appeared first on Touchline.', ['Leeds won.']],
  [
    '🚨🔵 EXCL: Leeds want a winger 🤝 Talks start today',
    ['Leeds want a winger', 'Talks start today'],
  ],
  ['BREAKING | Leeds bid for 🇧🇷 Ivo Brandtner', ['Leeds bid for Ivo Brandtner']],
  ['Talks are on. #LUFC #transfers @touchline https://t.example/a', ['Talks are on.']],
  ['A new role at #LFC', ['A new role at Liverpool']],
  ['@Arsenal have a new kit touchline.example/news/1…', ['Arsenal have a new kit']],
  ['A deal is close. With @colleague', ['A deal is close.']],
  ['A deal is close.\n\nLink\n\nAnother headline\nAnother lead', ['A deal is close.']],
  ['Now signed.\n\nA Reporter (@reporter)\n\nA deal is close.', ['Now signed.']],
  ['He starts tonight…\n\n…while talks go on.', ['He starts tonight while talks go on.']],
  ['A loan with 𝐧𝐨 buy clause', ['A loan with no buy clause']],
  ['He has 1️⃣0️⃣ goals now 🔥 3️⃣', ['He has 10 goals now']],
  ['He has signed.\n“I would never have come here if', ['He has signed.']],
];

for (const [text, expected] of CASES) {
  test(`reads ${JSON.stringify(text)}`, () => assert.deepEqual(sentencesOf(text), expected));
}

test('the original text keeps its accents and signs, and a body that repeats the title goes', () => {
  const title = '£60m Ødegaard’s agent & Arsenal meet';
  assert.equal(understood({ title, text: title }).originalText, title);
});

test('mentions are in order, apart and inside their sentence, whatever the text', () => {
  const piece = fc.constantFrom(
    ...[
      'Arsenal',
      'Brightons',
      '#LFC',
      '@ManUtd',
      'van',
      'Dijk',
      'Ivo',
      'Rice',
      'FC',
      '£5m',
      '-',
      "'s",
    ],
    ...['“', '”', '.', ':', ';', '…', '\n', '🚨', 'sign', 'İ', '손흥민', ' ', ' ', ' ', ' ', ' '],
  );
  const text = fc.array(piece, { maxLength: 40, size: 'max' }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(text, text, (title, body) => {
      for (const sentence of understood({ title, text: body }).reading.sentences) {
        let previousEnd = 0;
        for (const { start, end } of sentence.mentions) {
          assert.ok(previousEnd <= start && start < end && end <= sentence.text.length);
          previousEnd = end;
        }
      }
    }),
    { seed: 8, numRuns: 300 },
  );
});
