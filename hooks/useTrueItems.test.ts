import { act, renderHook } from '@testing-library/react-native';
import { aNewsItem } from '@/components/testing/news';
import { answerApi } from '@/components/testing/render';
import { ApiError } from '@/lib/api/client';
import { doubtItems } from './rereadItems';
import { noteItems } from './stores/itemCopies';
import { useTrueItems } from './useTrueItems';

const itemsNamed = (...ids) => ids.map((id) => aNewsItem({ id, titleKo: 'as listed' }));
const corrected = (item) => ({ ...item, titleKo: 'corrected' });
const titles = ({ result }) => result.current.map((item) => item.titleKo);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function serveCopies(reply) {
  const copies = jest.fn(reply);
  answerApi({ 'GET /news/copies': ({ ids }) => ({ items: copies(ids) }) });
  return copies;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of changes is one call, for only what is shown, and redraws only what changed', async () => {
  const items = itemsNamed('a1', 'a2', 'a3');
  const copies = serveCopies(() => [corrected(items[0])]);
  const list = renderHook(() => useTrueItems(items));
  doubtItems(['a2', 'not-shown']);
  doubtItems(['a1']);
  await wait(1000);
  expect(copies.mock.calls).toEqual([['a1,a2']]);
  expect(titles(list)).toEqual(['corrected', 'as listed']);
  expect(list.result.current[1]).toBe(items[2]);
});

test('a list that was on its way during a change is put right, and cannot undo it', async () => {
  const items = itemsNamed('b1');
  serveCopies(() => items.map(corrected));
  doubtItems(['b1']);
  await wait(2000);
  const list = renderHook(() => useTrueItems(items));
  await wait(1000);
  act(() => noteItems(items));
  expect(titles(list)).toEqual(['corrected']);

  await wait(60_000);
  act(() => noteItems([{ ...items[0], titleKo: 'refreshed' }]));
  expect(titles(list)).toEqual(['refreshed']);
});

test('a failed call removes nothing, and is made again', async () => {
  const items = itemsNamed('c1');
  serveCopies(() => items.map(corrected)).mockImplementationOnce(() => {
    throw new ApiError('offline');
  });
  const list = renderHook(() => useTrueItems(items));
  doubtItems(['c1']);
  await wait(1000);
  expect(titles(list)).toEqual(['as listed']);
  await wait(7000);
  expect(titles(list)).toEqual(['corrected']);
});
