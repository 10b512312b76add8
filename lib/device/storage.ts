import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

const QUIET_MS = 500;

/**
 * JSON kept on the device. All of it can be fetched or chosen again, so a value that cannot be
 * read counts as absent, and a full or forbidden disk does not stop the app.
 */
export const deviceStorage = {
  async read(key: string): Promise<unknown> {
    try {
      return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
    } catch {
      return null;
    }
  },
  write: (key: string, value: unknown): Promise<void> =>
    AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key).catch(() => undefined),
};

/** A `write` for one key, which waits until the changes pause or the app leaves the front. */
export function createLazyWriter(): (key: string, value: unknown) => void {
  let waiting: [key: string, value: unknown] | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    if (waiting) void deviceStorage.write(...waiting);
    waiting = undefined;
  }

  AppState.addEventListener('change', flush);
  return (key, value) => {
    waiting = [key, value];
    clearTimeout(timer);
    timer = setTimeout(flush, QUIET_MS);
  };
}
