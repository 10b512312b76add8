import { AppState } from 'react-native';
import { createLazyWriter, deviceStorage } from './storage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of changes is written once it pauses, as its last value', async () => {
  const write = createLazyWriter();
  write('burst', 1);
  write('burst', 2);
  expect(await deviceStorage.read('burst')).toBeNull();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await deviceStorage.read('burst')).toBe(2);
});

test('a waiting change is written when the app leaves the front', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  createLazyWriter()('leaving', 1);
  listening.mock.lastCall![1]('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(await deviceStorage.read('leaving')).toBe(1);
});
