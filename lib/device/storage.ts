import AsyncStorage from '@react-native-async-storage/async-storage';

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
