import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadGlossary, withPeople } from '@/server/ingest/glossary';
import { amountInKorean, amountParts, trimToSummary, withParticle } from '.';
import { applyHouseSpelling, applyHouseTerms } from './house-spelling';
import { findKoreanNames } from './names';
import { findKoreanNumbers } from './numbers';

const glossary = loadGlossary();
const respell = (korean: string, names = glossary) => applyHouseSpelling(korean, names, () => true);
const pounds = (value: number, upTo: number | null = null) => ({
  value,
  upTo,
  currency: 'GBP' as const,
});

test('a particle follows the sound of Hangul, digits, letters and what precedes a bracket', () => {
  const subjects = [
    '홀란이',
    '첼시가',
    '2-0이',
    '2-1이',
    '3-2가',
    '1,000이',
    'PSG가',
    'VAR이',
    'Wilson이',
    'Ball이',
    'Smith가',
    '첼시(런던)가',
    '“우승”이',
  ];
  for (const expected of subjects)
    assert.equal(withParticle(expected.slice(0, -1), '이/가'), expected);
  assert.deepEqual(
    ['리버풀', '토트넘', '2-1', '3-0', '4-2', '3-3'].map((word) => withParticle(word, '으로/로')),
    ['리버풀로', '토트넘으로', '2-1로', '3-0으로', '4-2로', '3-3으로'],
  );
  assert.deepEqual(
    ['첼시', '아스날'].map((word) => withParticle(word, '와/과')),
    ['첼시와', '아스날과'],
  );
});

test('amounts are written in myriads', () => {
  assert.deepEqual(
    [105e6, 60e6, 8.5e6, 1.2e9, 300_000, 12_500, 40].map((value) => amountInKorean(pounds(value))),
    [
      '1억 500만 파운드',
      '6,000만 파운드',
      '850만 파운드',
      '12억 파운드',
      '30만 파운드',
      '1만 2,500파운드',
      '40파운드',
    ],
  );
  assert.equal(amountInKorean(pounds(50e6, 60e6)), '5,000만~6,000만 파운드');
  assert.deepEqual(amountParts(pounds(105e6)), { figure: '1억 500', unit: '만 파운드' });
});

test('any amount reads back as itself', () => {
  const value = fc
    .tuple(fc.integer({ min: 1, max: 99_999 }), fc.nat(6))
    .map(([n, zeros]) => n * 10 ** zeros);
  fc.assert(
    fc.property(value, fc.constantFrom('GBP', 'EUR', 'USD'), (sum, currency) => {
      const found = findKoreanNumbers(
        `이적료 ${amountInKorean({ value: sum, upTo: null, currency })}에`,
      );
      assert.deepEqual(
        found.map((n) => [n.value, n.currency]),
        [[sum, currency]],
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('other ways of writing a number are read', () => {
  const read = (korean: string) =>
    findKoreanNumbers(korean).map((n) => [n.value, n.upTo, n.currency]);
  assert.deepEqual(read('6천5백만 유로'), [[65e6, null, 'EUR']]);
  assert.deepEqual(read('5000~6000만 파운드'), [[50e6, 60e6, 'GBP']]);
  assert.deepEqual(read('약 1,100억 원'), [[110e9, null, 'other']]);
  assert.deepEqual(read('3일 만에 2-1 원정 승리'), [
    [3, null, null],
    [2, null, null],
    [1, null, null],
  ]);
});

test('a summary is whole sentences, at most two and 120 characters', () => {
  const long = `${'가나다라 '.repeat(23)}않았다.`;
  assert.equal(trimToSummary(['이겼다. 또 이겼다.', '졌다.']), '이겼다. 또 이겼다.');
  assert.equal(trimToSummary(['첼시가 이겼다.', long]), '첼시가 이겼다.');
  assert.equal(trimToSummary([`첼시는 ${long}`]), null);
  const quoted = '그는 "좋다. 정말 좋다. 최고다."라고 말했다.';
  assert.equal(trimToSummary([quoted, '이겼다.']), `${quoted} 이겼다.`);
});

test('a rival spelling becomes the house spelling, and its particle follows', () => {
  for (const [rival, house] of [
    ['홀란드가 아스널전에서 득점했다', '홀란이 아스날전에서 득점했다'],
    ['홀란드와의 계약은 홀란드로 끝났다', '홀란과의 계약은 홀란으로 끝났다'],
    ['주인공은 홀란드였다', '주인공은 홀란이었다'],
    ['울브스는 판데이크를 원한다', '울버햄튼은 반 다이크를 원한다'],
    ['바이언 뮌헨과 코벤트리 시티', '바이에른 뮌헨과 코번트리 시티'],
    ['리버풀으로 간다', '리버풀로 간다'],
  ] as const) {
    assert.equal(respell(rival), house);
  }
});

test('a rival spelling that the original does not name is left alone', () => {
  assert.equal(
    applyHouseSpelling('게이 팬 모임', glossary, () => false),
    '게이 팬 모임',
  );
});

test('a name inside another word is not a name', () => {
  const found = (korean: string) =>
    findKoreanNames(korean, glossary).map(({ start, end }) => korean.slice(start, end));
  assert.deepEqual(found('시리즈 인터뷰에서 포르투갈 출신'), ['포르투갈']);
  assert.deepEqual(found('로마노: 로마가 로메로를 문의'), ['로마노', '로마', '로메로']);
  assert.deepEqual(found('오사카의 캐릭터와 릴스'), []);
});

test('a rule for 라일리 leaves 오라일리 alone, after any number of passes', () => {
  const names = withPeople(glossary, [
    { name: 'Sam Riley', nameKo: '샘 라일레이', rivalsKo: ['라일리'] },
  ]);
  const once = respell('오라일리와 라일리가 뛰었다', names);
  assert.equal(once, '오라일리와 라일레이가 뛰었다');
  assert.equal(respell(once, names), once);
});

test('applying the house spelling twice changes nothing', () => {
  const spellings = [...glossary.clubs, ...glossary.people]
    .filter(({ rivalsKo }) => rivalsKo.length > 0)
    .flatMap(({ nameKo, shortKo, rivalsKo }) => [nameKo, shortKo, ...rivalsKo]);
  const word = fc.tuple(
    fc.constantFrom(...spellings),
    fc.constantFrom('', '이', '는', '를', '으로', '와의', '전', '라고'),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 6 }), (words) => {
      const once = respell(words.map((parts) => parts.join('')).join(' '));
      assert.equal(respell(once), once);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("football's word replaces the dictionary's", () => {
  assert.equal(
    applyHouseTerms('매니저가 해고됐고 대출을 떠났다', glossary.terms),
    '감독이 경질됐고 임대를 떠났다',
  );
});

test('a silent or an accented last letter decides the particle of a Latin name', () => {
  const names = ['Koné', 'Sallé', 'Browne', 'Osborne', 'Scott', 'Webb', 'Cook'];
  assert.deepEqual(
    names.map((name) => withParticle(name, '이/가').at(-1)),
    ['가', '가', '이', '이', '이', '이', '이'],
  );
});
