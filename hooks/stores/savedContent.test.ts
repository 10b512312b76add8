import AsyncStorage from '@react-native-async-storage/async-storage';
import { anIssue, aNewsItem, ARSENAL } from '@/components/testing/news';
import { useSavedContent } from './savedContent';

async function restoredFrom(text) {
  useSavedContent.setState(useSavedContent.getInitialState());
  await AsyncStorage.setItem('content', text);
  await useSavedContent.persist.rehydrate();
  expect(useSavedContent.persist.hasHydrated()).toBe(true);
  return useSavedContent.getState();
}

const item = aNewsItem();
const savedAs = (version, state) => JSON.stringify({ version, state });

test('what was saved comes back', async () => {
  expect((await restoredFrom(savedAs(2, { items: [item] }))).items).toEqual([item]);
});

test.each([
  ['cut short', savedAs(2, { items: [item] }).slice(0, 200)],
  ['not an object', '7'],
  ['of another version', savedAs(0, { items: [item] })],
  ['missing a field', savedAs(2, { items: [{ ...item, byline: null }] })],
  ['holding an unreadable time', savedAs(2, { items: [{ ...item, postedAt: 'soon' }] })],
])('a copy that is %s is discarded', async (_, text) => {
  expect((await restoredFrom(text)).items).toEqual([]);
});

test('what version 1 saved opens whole, each item as a development of its own', async () => {
  const { gossip, people, via, developmentId, development, correctedAt, rewriting, ...old } = item;
  const { deciding, waitingCount, newerWaiting, ...oldIssue } = anIssue(old);
  const saved = { items: [old], teams: [ARSENAL], issues: [oldIssue], poll: null, mode: 'live' };
  const upgraded = { ...item, developmentId: item.id };
  expect(await restoredFrom(savedAs(1, saved))).toEqual({
    ...saved,
    items: [upgraded],
    issues: [anIssue(upgraded)],
    mark: null,
  });
  const corrupt = savedAs(1, { ...saved, items: [null], issues: [7] });
  expect(await restoredFrom(corrupt)).toMatchObject({ items: [], issues: [], teams: [ARSENAL] });
});

test('one corrupt field does not take the others with it', async () => {
  const state = await restoredFrom(savedAs(2, { items: 'lost', teams: [ARSENAL] }));
  expect(state).toMatchObject({ items: [], teams: [ARSENAL] });
});
