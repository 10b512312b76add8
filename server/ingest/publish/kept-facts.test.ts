import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clubRef, loadGlossary } from '../glossary';
import { keptFacts } from './kept-facts';

const glossary = loadGlossary();
const club = (id) => clubRef(glossary.clubsById.get(id));
const party = (id) => ({ id, name: id });

const summaryKo = '첼시가 아스날과 6,000만 파운드에 부카요 사카 영입에 합의했다.';
const DEAL = {
  ...{ titleKo: '첼시, 사카 영입 합의', summaryKo, detailKo: summaryKo },
  ...{ clubIds: ['chelsea', 'arsenal'], category: 'transfer', transferStage: 'offer' },
  highlight: {
    ...{ kind: 'move', person: '부카요 사카', from: club('arsenal'), to: club('chelsea') },
    fee: { qualifier: null, figure: '6,000', unit: '만 파운드' },
    ...{ loan: false, state: '합의', halted: false },
  },
  happening: {
    ...{ matter: 'move', person: 'Bukayo Saka', step: 'agreed' },
    ...{ to: party('chelsea'), from: party('arsenal'), fee: { amount: 6e7, currency: 'GBP' } },
  },
};
const result = '아스날이 첼시를 2-1로 꺾었다.';
const MATCH = {
  ...{ titleKo: '아스날, 첼시에 2-1 승리', summaryKo: result, detailKo: result },
  ...{ clubIds: ['arsenal', 'chelsea'], category: 'team', transferStage: 'none' },
  highlight: {
    ...{ kind: 'result', first: club('arsenal'), second: club('chelsea') },
    ...{ firstScore: 2, secondScore: 1, note: null },
  },
  happening: { matter: 'match', clubs: [party('arsenal'), party('chelsea')], score: [2, 1] },
};

const reworded = (item, from, to) =>
  Object.fromEntries(
    ['titleKo', 'summaryKo', 'detailKo'].map((key) => [key, item[key].replace(from, to)]),
  );

const BOTH = 'picture event';
const CASES = [
  ['a new title', DEAL, { titleKo: '사카, 첼시행 눈앞… 구단 합의' }, BOTH],
  ['an added sentence', DEAL, { detailKo: `${summaryKo} 계약 기간은 5년이다.` }, BOTH],
  ['another club tag', DEAL, { clubIds: ['chelsea', 'arsenal', 'fulham'] }, BOTH],
  ['the fee', DEAL, reworded(DEAL, '6,000', '6,500'), 'event without its fee'],
  ['the currency', DEAL, reworded(DEAL, '파운드', '유로'), 'event without its fee'],
  [
    'a second fee',
    DEAL,
    { titleKo: '첼시, 사카 영입 합의… 7,000만 파운드' },
    'event without its fee',
  ],
  ['the given name', DEAL, reworded(DEAL, '부카요', '부카이오'), 'event'],
  ['the player', DEAL, reworded(DEAL, /(부카요 )?사카/, '라이스'), ''],
  ['the buyer', DEAL, reworded(DEAL, '첼시', '리버풀'), ''],
  ['the sides', DEAL, reworded(DEAL, '첼시가 아스날과', '아스날이 첼시와'), ''],
  ['a negation', DEAL, reworded(DEAL, '합의했다', '합의하지 않았다'), ''],
  ['a loan', DEAL, reworded(DEAL, '영입', '임대 영입'), ''],
  ['the step', DEAL, reworded(DEAL, '합의', '제안'), ''],
  ['the stage', DEAL, { transferStage: 'medical' }, ''],
  ['the category', DEAL, { category: 'player' }, ''],
  ["the seller's tag", DEAL, { clubIds: ['chelsea'] }, ''],
  ['a verb', MATCH, reworded(MATCH, '꺾었다', '이겼다'), BOTH],
  ['the score', MATCH, reworded(MATCH, '2-1', '3-1'), ''],
  ['the winner', MATCH, reworded(MATCH, '아스날이 첼시를', '첼시가 아스날을'), ''],
  ['a win to a loss', MATCH, reworded(MATCH, '를 2-1로 꺾었다', '에 2-1로 졌다'), ''],
];

test('a correction keeps the picture and the event only while their facts hold', () => {
  for (const [name, item, changes, expected] of CASES) {
    const { highlight, happening } = keptFacts(item, { ...item, ...changes }, glossary);
    const kept = [
      highlight && 'picture',
      happening && 'event',
      happening?.fee === null && 'without its fee',
    ];
    assert.equal(kept.filter(Boolean).join(' '), expected, name);
  }
});
