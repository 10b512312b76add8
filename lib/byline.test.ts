import { aNewsItem } from '@/components/testing/news';
import { creditOf, kindLabel } from './byline';

const poster = (name, nameKo = null) => ({ id: name, name, nameKo });
const [mara, owen, outlet] = [
  poster('Mara Quill', '마라 퀼'),
  poster('Owen Pike'),
  poster('Harbour'),
];

test.each([
  [
    { authors: [mara], outlet },
    { name: '마라 퀼', outlet: 'Harbour', cited: null },
  ],
  [{ authors: [owen, mara] }, { name: 'Owen Pike 외 1명', outlet: null, poster: owen }],
  [
    { outlet, cited: mara },
    { name: 'Harbour', outlet: null, cited: '마라 퀼 인용', poster: outlet },
  ],
  [{}, { name: 'The Source', poster: null }],
])('the poster leads, never the reporter whom a post cites: case %#', (given, credit) => {
  const byline = { authors: [], outlet: null, cited: null, ...given };
  expect(creditOf({ byline, sourceName: 'The Source' })).toMatchObject(credit);
});

test.each([
  [{ transferStage: 'offer' }, '이적 · 제안'],
  [{ transferStage: 'offer', hereWeGo: true }, '이적'],
  [{ transferStage: 'official', announced: true }, '이적 · 오피셜'],
  [{ transferStage: 'official', announced: false }, '이적 완료'],
  [
    { transferStage: 'offer', development: { step: 'agreed', label: '구단 합의' } },
    '이적 · 구단 합의',
  ],
  [{ hereWeGo: true, development: { step: 'here_we_go', label: 'HERE WE GO' } }, '이적'],
  [{ transferStage: 'none', category: 'player' }, '선수'],
])('%j is tagged %s', (changes, label) => {
  expect(kindLabel(aNewsItem(changes))).toBe(label);
});
