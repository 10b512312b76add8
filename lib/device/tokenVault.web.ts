import { deviceStorage } from './storage';

const KEY = 'session-token';

/** A browser has no keychain, so the token sits in the origin's own storage. */
export const tokenVault = {
  async read(): Promise<string | null> {
    const saved = await deviceStorage.read(KEY);
    return typeof saved === 'string' ? saved : null;
  },
  write: (token: string | null): Promise<void> =>
    token === null ? deviceStorage.remove(KEY) : deviceStorage.write(KEY, token),
};
