import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { loadGlossary } from '../ingest/glossary';
import { scratchFolder } from '../testing/database';
import { loadAbuseCheck } from './abuse';

const isAbusive = loadAbuseCheck();
const folder = scratchFolder();
after(() => rmSync(folder, { recursive: true }));

function loadList(text) {
  const file = join(folder, 'words.csv');
  writeFileSync(file, text);
  return loadAbuseCheck(file);
}

test('the worst words are found, also in disguise', () => {
  const abuse = [
    ...[
      '씨발',
      '아 시발 진짜',
      'ㅋㅋ시발놈아',
      '심판개새끼야',
      '저 병신은 왜 쓰냐',
      '느금마',
      '좆같네',
    ],
    ...['씨 발', '씨.발놈', '시1발아', '개 새 끼', '병\u200B신', '병신'.normalize('NFD')],
    ...['ＦＵＣＫ', 'motherfucker', 'f.u.c.k', 'you cünt', '시발점이고 시발이고'],
  ];
  assert.deepEqual(
    abuse.filter((text) => !isAbusive(text)),
    [],
  );
});

test('innocent words and ordinary moaning pass', () => {
  const talk = [
    ...[
      '역전의 시발점',
      '첼시발 소식',
      '역시발롱도르',
      '다시 발로 차',
      '3시발표',
      '아저씨 발 빠르네',
    ],
    ...[
      '날씨발표',
      '슈팅 시 발 각도',
      '손흥민 씨 발목은 어때요',
      '경합 시 팔 사용',
      '새끼발가락 골절',
    ],
    ...['자살골', '질병 신고', '꿈을 좇아', '열 개 새로 샀다', '역시.발이 빨라', '오늘 짱 개 잘함'],
    ...[
      '미쳤다',
      '존나 못하네',
      '쓰레기 같은 경기',
      '심판 눈 어디 달았냐',
      '감독 꺼져',
      '죽겠다 진짜',
    ],
    ...[
      'Scunthorpe',
      'Arsenal',
      'Pakistan',
      'Nigeria',
      'a chink in the armour',
      'damn, shit defending',
    ],
  ];
  assert.deepEqual(talk.filter(isAbusive), []);
});

test('no name in the glossary is taken for abuse', () => {
  const { people, clubs } = loadGlossary();
  const names = [...people, ...clubs].flatMap(({ name, nameKo }) => [name, nameKo]);
  assert.ok(names.length > 2000);
  assert.deepEqual(names.filter(isAbusive), []);
});

test('a listed word is found between any words, with any marks between its letters', () => {
  const word = fc.constantFrom('씨발', '개새끼', '병신', '짱깨', 'cunt');
  const filler = fc.constantFrom('', '.', '1', '~~', '\u200B', '⚽', '-_-');
  const neighbour = fc.constantFrom('', '심판', 'VAR', 'ㅋㅋ', '2-1');
  fc.assert(
    fc.property(neighbour, word, filler, neighbour, (before, listed, between, following) =>
      isAbusive(`${before} ${[...listed].join(between)} ${following}`),
    ),
    { seed: 12, numRuns: 300 },
  );
});

test("an operator's list replaces ours, and says where each word counts", () => {
  const own = loadList('Word,Match,Except\r\n암표,,암표 금지\r\n토토,Whole,\r\n먹튀,anywhere,\r\n');
  const verdicts = (...texts) => texts.map(own);
  assert.deepEqual(verdicts('암표팔아요', '현장암표', '암표 금지입니다'), [true, false, false]);
  assert.deepEqual(verdicts('토토 추천', '토토로', '완전먹튀네', '씨발'), [
    true,
    false,
    true,
    false,
  ]);
  assert.equal(loadList('word\n')('씨발'), false);
});

test('a list that cannot be followed is refused by line and column', () => {
  assert.throws(
    () => loadList('word\n암표\n토토*\n'),
    /line 3, column word: "토토\*": must hold only/,
  );
  assert.throws(
    () => loadList('word,match\n암표,prefix\n'),
    /line 2, column match: .*start, whole or/,
  );
});
