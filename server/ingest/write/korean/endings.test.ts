import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withPlainEndings } from './endings';

const pairsOf = (lines: string): string[][] =>
  lines
    .trim()
    .split(/\s*[\n;]\s*/)
    .map((pair) => pair.split(' → '));

const PAIRS = {
  verbs: pairsOf(`
    예상됩니다 → 예상된다; 바뀝니다 → 바뀐다; 뜁니다 → 뛴다; 부릅니다 → 부른다; 만듭니다 → 만든다
    압니다 → 안다; 돕습니다 → 돕는다; 이어집니다 → 이어진다; 움직입니다 → 움직인다; 이깁니다 → 이긴다
    좋아 보입니다 → 좋아 보인다; 재확인합니다 → 재확인한다; 비싸집니다 → 비싸진다
    골문을 블로킹합니다 → 골문을 블로킹한다; 기대를 겁니다 → 기대를 건다; 이름을 적습니다 → 이름을 적는다`),
  adjectives: pairsOf(`
    강합니다 → 강하다; 그렇습니다 → 그렇다; 실망스럽습니다 → 실망스럽다; 빠릅니다 → 빠르다
    힘듭니다 → 힘들다; 가능성이 큽니다 → 가능성이 크다; 거리가 멉니다 → 거리가 멀다; 낫습니다 → 낫다
    아닙니다 → 아니다; 없습니다 → 없다; 이겼습니다 → 이겼다; 필요 합니다 → 필요 하다`),
  copula: pairsOf(`
    중요한 경기입니다 → 중요한 경기다; 강팀입니다 → 강팀이다; 우승 후보입니다 → 우승 후보다
    Holt입니다 → Holt이다; A조입니다 → A조다; 어린 선수들입니다 → 어린 선수들이다; 이길 겁니다 → 이길 것이다`),
  auxiliaries: pairsOf(`
    가지 않습니다 → 가지 않는다; 쉽지는 않습니다 → 쉽지는 않다; 원치 않습니다 → 원치 않는다
    좋지 못합니다 → 좋지 못하다; 뛰지 못합니다 → 뛰지 못한다; 효과적이지 않습니다 → 효과적이지 않다
    보고 있지 않습니다 → 보고 있지 않다; 빠르기도 합니다 → 빠르기도 하다; 가야합니다 → 가야한다`),
  questions: pairsOf(`
    누구입니까? → 누구인가?; 왜 뜁니까? → 왜 뛰는가?; 이겼습니까? → 이겼는가?; 이길까요? → 이길까?`),
};

for (const [kind, pairs] of Object.entries(PAIRS)) {
  test(`plain endings of ${kind}`, () => {
    assert.deepEqual(
      pairs.map(([polite]) => withPlainEndings(polite!)),
      pairs.map(([, plain]) => plain),
    );
  });
}

test('an ending that could be either of two words stays polite', () => {
  for (const unsure of ['그는 터프합니다.', '2점 차입니다.', '아직 이릅니다.', '말을 겁니다.']) {
    assert.equal(withPlainEndings(unsure), unsure);
  }
});

test('quoted words and a speaker who says 저는 are left alone', () => {
  for (const [open, close] of ['""', '“”', "''", '‘’']) {
    const quoted = `O'Dowd는 ${open}기쁩니다. 우리는 강합니다${close}라고`;
    assert.equal(withPlainEndings(`${quoted} 말했습니다.`), `${quoted} 말했다.`);
  }
  assert.equal(withPlainEndings('사카: 저는 행복합니다.'), '사카: 저는 행복합니다.');
});

test('only the last two syllables before 니다 ever change, and a second pass changes nothing', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  const word = fc.string({ unit: syllable, maxLength: 4 });
  const ending = fc.constantFrom(
    '습니다',
    '입니다',
    '합니다',
    '됩니다',
    '니다',
    '지 않습니다',
    '니까?',
  );
  fc.assert(
    fc.property(word, word, ending, (first, second, end) => {
      const plain = withPlainEndings(`${first} ${second}${end}`);
      assert.ok(plain.startsWith(`${first} ${second.slice(0, -2)}`));
      assert.equal(withPlainEndings(plain), plain);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
