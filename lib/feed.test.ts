import { aNewsItem } from '@/components/testing/news';
import { matchesFilter, renewSavedFeed } from './feed';

const at = (place) => aNewsItem({ id: `n${place}`, position: String(place).padStart(4, '0') });
const page = (places, nextCursor: string | null = 'more') => ({
  items: places.map(at),
  nextCursor,
});
const ids = (items) => items.map((item) => item.id);

test('a fresh top drops what was withdrawn within it and keeps what lies below', () => {
  const saved = [8, 7, 6, 5].map(at);
  expect(ids(renewSavedFeed(saved, [page([9, 8, 6])]))).toEqual(['n9', 'n8', 'n6', 'n5']);
});

test('when the whole feed was fetched, nothing else is kept', () => {
  expect(ids(renewSavedFeed([8, 5].map(at), [page([9, 8], null)]))).toEqual(['n9', 'n8']);
});

test('only the newest hundred are kept', () => {
  const saved = Array.from({ length: 100 }, (_, index) => at(100 - index));
  const renewed = ids(renewSavedFeed(saved, [page([102, 101])]));
  expect([renewed.length, renewed[0], renewed.at(-1)]).toEqual([100, 'n102', 'n3']);
});

test.each([
  [{ team: 'chelsea', category: 'transfer' }, true],
  [{ team: 'arsenal' }, false],
  [{ category: 'league' }, false],
  [{ poster: 'mara-quill' }, true],
  [{ poster: 'touchline-post' }, true],
  [{ poster: 'someone-else' }, false],
  [{ poster: 'mara-quill', record: 'firsts' }, false],
  [{ person: 'gildong-hong' }, false],
])('the saved copy is filtered as the server would: %j', (filter, matches) => {
  expect(matchesFilter(aNewsItem(), filter)).toBe(matches);
});
