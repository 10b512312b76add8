import assert from 'node:assert/strict';
import { test } from 'node:test';
import { understood } from './testing/written';
import { writeCopy } from './write-copy';

const column = (text: string) => ({ title: 'Football gossip: the morning papers', text });

function itemsOf(post: Parameters<typeof understood>[0]) {
  const first = understood(post);
  return [first, ...first.others].map((item) => ({ ...item, copy: writeCopy(item) }));
}

test('a column gives an item for each story, with the clubs and people of that story alone', () => {
  const items = itemsOf(
    column(
      'Chelsea eye Adam Wharton, Barcelona want England winger, Arsenal make bid for Marc Guehi and Harry Maguire could leave Manchester United, plus more.',
    ),
  );
  assert.deepEqual(
    items.map(({ storyKey, people, clubIds, copy }) => [
      storyKey,
      people.length,
      clubIds,
      copy?.titleKo,
    ]),
    [
      ['main', 1, ['chelsea'], '첼시, 워튼 영입 노린다'],
      [items[1]?.people[0], 1, ['arsenal'], '아스날, 게히 영입 제안설'],
      ['Harry Maguire', 1, ['man-utd'], '매과이어, 맨유 떠날 가능성'],
    ],
  );
  for (const { gossip, roundUp, transferStage, copy } of items) {
    assert.deepEqual([gossip, roundUp, transferStage], [true, false, 'none']);
    assert.match(copy?.summaryKo ?? '', /보도가 나왔다\.$/);
  }
});

test('a column starts at its first story that can be read and is league news', () => {
  const items = itemsOf(
    column(
      'Leeds dither over Ivo Brandtner, Lyon eye Teo Marshek, while Fulham want Jon Aldersen.',
    ),
  );
  assert.deepEqual(
    items.map(({ people }) => people),
    [['Jon Aldersen']],
  );
});

test('a column gives at most five items, and none that a condition or a refusal hangs over', () => {
  const names = [
    'Ivo Brandtner',
    'Teo Marshek',
    'Jon Aldersen',
    'Tom Quillfeather',
    'Max Orlanik',
    'Leo Varnhagen',
  ];
  assert.equal(
    itemsOf(column(`${names.map((name) => `Leeds eye ${name}`).join(', ')}.`)).length,
    5,
  );
  const [only, ...rest] = itemsOf(
    column(
      'Leeds will sign Ivo Brandtner if they stay up, Everton agree deal to sign Teo Marshek but it is off, Fulham eye Jon Aldersen.',
    ),
  );
  assert.deepEqual([only?.people, rest], [['Jon Aldersen'], []]);
});

test('a column with no story that can be read stays one round-up for the model', () => {
  const [item, ...rest] = itemsOf(
    column('Leeds dither over Ivo Brandtner, Fulham brood on Teo Marshek.'),
  );
  assert.deepEqual([item?.roundUp, item?.gossip, item?.copy, rest], [true, true, null, []]);
});

test('a double report gives two items, and each keeps its own terms', () => {
  const [first, second] = itemsOf({
    title: 'Everton sign Marc Guiu on loan as Chelsea agree £60m deal to sign Adam Wharton',
  });
  assert.deepEqual(
    [first?.copy?.titleKo, first?.clubIds, first?.transferStage, first?.gossip],
    ['에버튼, 기우 임대 영입', ['everton'], 'official', false],
  );
  assert.deepEqual(
    [second?.copy?.titleKo, second?.clubIds, second?.transferStage],
    ['첼시, 워튼 영입 합의… 6,000만 파운드', ['chelsea'], 'offer'],
  );
});

test('where the headline cannot be read, its first sentence is written', () => {
  const text = 'Bukayo Saka will miss two weeks with a calf injury.';
  assert.match(
    itemsOf({ title: 'Saka woe piles on the misery', text })[0]?.copy?.titleKo ?? '',
    /2주 결장/,
  );
  assert.equal(itemsOf({ title: 'Why Saka matters so much', text })[0]?.copy, null);
});

test('"him" in a column is never the player in its headline', () => {
  const items = itemsOf({
    title: 'Adam Wharton: nothing new to tell - Paper Talk',
    text: 'Plus: Fulham are ready to bid £9m for Marc Guiu, but Chelsea do not want to sell him',
  });
  assert.deepEqual(
    items.map(({ people }) => people),
    [['Marc Guiu']],
  );
  assert.match(items[0]?.copy?.detailKo ?? '', /매각을 원하지 않는다/);
});
