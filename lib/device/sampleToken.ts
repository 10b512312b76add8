import { deviceStorage } from './storage';

const KEY = 'sample-name';

/** Who this device is to a sample server, so that signing in again finds the same account. */
export async function sampleToken(): Promise<string> {
  const saved = await deviceStorage.read(KEY);
  const name = typeof saved === 'string' ? saved : Math.random().toString(36).slice(2);
  await deviceStorage.write(KEY, name);
  return `sample:${name}`;
}
