import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadAbuseCheck } from './abuse';
import { postableText } from './text-check';

const SEEDED = { seed: 10, numRuns: 1000 };
const isAbusive = loadAbuseCheck();
const stored = (typed, most = 500) => postableText(typed, most, isAbusive);

function verdict(typed, most = 500) {
  try {
    stored(typed, most);
    return 'ok';
  } catch (error) {
    if (!error.code) throw error;
    return error.code;
  }
}

const pad = (number) => String(number).padStart(2, '0');
const between = (min, max) => fc.integer({ min, max });

test('phone-like numbers are refused', () => {
  const numbers = [
    ...['010-2345-6789', '연락 주세요 01023456789로', '010.2345.6789', '010 2345 6789'],
    ...['(010) 2345-6789', '011-234-5678', '010/2345/6789', '010 - 2345 - 6789'],
    ...['+82 10 2345 6789', '+82-10-2345-6789', '821023456789', '+44 7700 900123'],
    ...['02-345-6789', '031)234-5678', '0234567890', '070-2345-6789', '07700 900123'],
    ...['０１０－２３４５－６７８９', '⓪①⓪②③④⑤⑥⑦⑧⑨', '0️⃣1️⃣0️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣9️⃣', '٠١٠٢٣٤٥٦٧٨٩'],
    ...['공일공 이삼사오 육칠팔구', '공1공-이3사5-6칠8구요', '영일영에 이삼사오에 육칠팔구'],
    ...['공하나공 둘셋넷다섯 여섯일곱여덟아홉', 'O1O-2345-6789', 'ㅇ1ㅇㅡ2345ㅡ6789'],
    ...['010\u200B2345\u200B6789', '010\n2345\n6789', '010⚽2345⚽6789', '01023456789이에요'],
    ...['2-1 승리 010-2345-6789', '010 23 45 67 89', '010-23-45-67-89', '010,2345,6789'],
    ...['1588-2345', '2345-6789로 문자', '212-555-0123', '900101-1234567'],
    ...['010 2012-2015', '010-1999-2000', '공일공 2012-2015', '(010) 1516-1617', '02 2012-2015'],
    ...['031 1250-1350', '010 12-34 56-78', '010 1250-1350억', '+82 10 2012-2015'],
  ];
  for (const text of numbers) assert.equal(verdict(text), 'personal_data', text);
});

test('what fans write about football passes', () => {
  const talk = [
    ...['이적료 £100,000,000', '1억 2000만 파운드', '100000000유로', '1,020,500,000,000원'],
    ...['이적료 3000-4000만', '5500-6500만 파운드', '주급 350000, 연봉 18200000', '+100000000000'],
    ...[
      '이적료 1250-1350억',
      '1500-1650만',
      '£1255-1349',
      '2345~2678분',
      '1516-1617 시즌',
      '9899-0001',
    ],
    ...['07 08 09 10 11 12 시즌', '0506 1011 1213', '02, 12, 13, 14, 15년', '1,010,250,300'],
    ...['4-2-3-1 4-3-3 3-4-2-1', '4231 433 352', '4-6-0 2-3-5 4-4-2 5-4-1'],
    ...[
      '2025-26 2026-27',
      '2026-2027 시즌',
      '01/02 03/04 05/06 07/08',
      '1899-1900',
      '2003 2004 2005',
    ],
    ...[
      '2027-01-06 04:30',
      '2027. 01. 02. 03:45',
      '01.01.2027 19:30',
      '20270106',
      '02/03/2027 20:00',
    ],
    ...['0-1 0-2 1-3 2-2 1-0 3-1', '0:1, 0:2, 1:1, 2:0, 3:1', '0 - 1 0 - 2 1 - 1 2 - 0 3 - 1'],
    ...['xG 0.10 1.23 4.56 7.8', '90+4분 골, 45+2', '등번호 7 10 11 17 23 29 41', '010'],
    ...[
      '이 사이 오일 구일 이 공이 영 이상',
      '오오오오오오오오오오오오',
      'gooooooooooal lololololololol',
    ],
    ...['ㅇㅇㅇㅇㅇㅇㅇㅇㅇㅇㅇ', 'https://example.com/status/1876543210987654321'],
  ];
  for (const text of talk) assert.equal(verdict(text), 'ok', text);
});

test('a mobile number is found in any mix of spelling, width and spacing', () => {
  const scripts = ['0123456789', '０１２３４５６７８９', '공일이삼사오육칠팔구'];
  const spelling = fc.array(fc.tuple(fc.constantFrom(...scripts), fc.constantFrom('', ' ', '  ')), {
    minLength: 11,
    maxLength: 11,
  });
  const joint = fc.constantFrom('', ' ', '\u3000', '_', '~', ' / ', '\u200B');
  fc.assert(
    fc.property(between(0, 99_999_999), spelling, joint, (rest, spelled, between) => {
      const digits = [...`010${String(rest).padStart(8, '0')}`];
      const written = digits.map((digit, place) => {
        const [script, gap] = spelled[place];
        return script[digit] + (place === 2 || place === 6 ? between : gap);
      });
      assert.equal(verdict(`표 팝니다 ${written.join('')} 연락`), 'personal_data');
    }),
    SEEDED,
  );
});

test('a mobile number is found whatever figure its digits resemble', () => {
  const half = fc.oneof(
    between(1992, 2030),
    between(100, 999).map((tens) => tens * 10),
    between(10, 98).map((year) => year * 101 + 1),
  );
  fc.assert(
    fc.property(
      half,
      half,
      fc.constantFrom(' ', '-', '.'),
      fc.constantFrom(' ', '-', '/', '~'),
      (first, second, gap, joint) =>
        assert.equal(verdict(`010${gap}${first}${joint}${second}`), 'personal_data'),
    ),
    SEEDED,
  );
});

test('any list of scores, seasons, dates, formations and fees passes', () => {
  const figure = fc.oneof(
    fc.tuple(between(0, 9), fc.constantFrom('-', ':'), between(0, 9)).map((all) => all.join('')),
    between(1992, 2030).map((year) => `${year}-${pad((year + 1) % 100)}`),
    between(1992, 2030).map((year) => `${year}-${year + 1}`),
    between(0, 30).map((year) => `${pad(year)}/${pad(year + 1)}`),
    fc
      .tuple(between(2000, 2030), between(1, 12), between(1, 28), fc.constantFrom('-', '.', '/'))
      .map(([year, month, day, joint]) => [year, pad(month), pad(day)].join(joint)),
    between(0, 30).map((year) => `${pad(year)}${pad(year + 1)}-${pad(year + 1)}${pad(year + 2)}`),
    between(0, 25).map((year) => `${[0, 1, 2, 3, 4, 5].map((n) => pad(year + n)).join(' ')} 시즌`),
    fc.tuple(between(1000, 8999), between(1, 999)).map(([low, more]) => `${low}-${low + more}억`),
    fc.tuple(between(0, 23), between(0, 59)).map((time) => time.map(pad).join(':')),
    fc.constantFrom('4-4-2', '4-2-3-1', '3-4-2-1', '4-1-2-1-2', '4-6-0'),
    between(1, 3000).map((lakhs) => `£${(lakhs * 100_000).toLocaleString('en')}`),
  );
  fc.assert(
    fc.property(
      fc.array(figure, { minLength: 1 }),
      fc.constantFrom(' ', ', ', '\n'),
      (all, joint) => assert.equal(verdict(all.join(joint)), 'ok'),
    ),
    SEEDED,
  );
});

test('length is counted as a reader counts it', () => {
  for (const character of ['민', '민'.normalize('NFD'), '👨‍👩‍👧‍👦', '🏴󠁧󠁢󠁥󠁮󠁧󠁿']) {
    assert.equal(verdict(character.repeat(500)), 'ok');
    assert.equal(verdict(character.repeat(501)), 'body_too_long');
  }
});

test('a character may not be piled up, though any language can be written', () => {
  for (const pile of ['\u0301'.repeat(7800), '\u0316\u0317'.repeat(3), '\u200D'.repeat(30)]) {
    assert.equal(verdict(`골 a${pile}`), 'stacked_marks');
  }
  assert.equal(verdict('\u1100'.repeat(300)), 'stacked_marks');
  assert.equal(verdict('Nguyễn Ødegaard น้ำ संस्कृति 1️⃣ 👩🏽‍❤️‍💋‍👨🏿'.normalize('NFD')), 'ok');
});

test('lines past the twelfth run on, whatever breaks them, and no word is lost', () => {
  for (const gap of ['\n\n', '\n', '\r\n \r\n', '\u2028', '\u2029\u2029']) {
    const text = stored(`ㅋ${gap}`.repeat(gap.length > 2 ? 100 : 160));
    assert.ok(text.split('\n').length <= 12 && !/[\u2028\u2029]/.test(text));
    assert.equal(text.match(/ㅋ/g).length, gap.length > 2 ? 100 : 160);
  }
  const lineUp = ['선발', ...Array.from({ length: 11 }, (_, n) => `선수${n}`)].join('\n');
  assert.equal(stored(lineUp), lineUp);
});

test('text that shows nothing is empty', () => {
  for (const text of ['', ' \n\t', '\u200B\u200D', '\u3164', '\u2800', '\0']) {
    assert.equal(verdict(text), 'body_empty');
  }
});

test('markup stays as typed, and only what cannot be shown is dropped', () => {
  assert.equal(stored(' <b>골</b> &amp; \n'), '<b>골</b> &amp;');
  assert.equal(stored('위\r\n\r\n\r\n\r\n아래\u202E\0\uD83D'), '위\n\n아래');
});

test('whatever is accepted can be stored, and would be accepted again unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      fc.pre(verdict(typed) === 'ok');
      const text = stored(typed);
      assert.ok(text.isWellFormed() && !text.includes('\0'));
      assert.equal(stored(text), text);
    }),
    SEEDED,
  );
});
