import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

/** A keychain that cannot be used costs only a new sign-in at the next start. */
export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (token: string | null): Promise<void> =>
    (token === null
      ? SecureStore.deleteItemAsync(KEY)
      : SecureStore.setItemAsync(KEY, token)
    ).catch(() => undefined),
};
