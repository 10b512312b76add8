import { isText } from '@/lib/shape';
import { createSavedStore } from './savedStore';

const useSampleIdentity = createSavedStore<{ name: string }>(
  { name: 'sampleIdentity', version: 1, fields: { name: isText } },
  () => ({ name: '' }),
);

/** Who this device is to a sample server, so that signing in again finds the same account. */
export function sampleToken(): string {
  const name = useSampleIdentity.getState().name || Math.random().toString(36).slice(2);
  useSampleIdentity.setState({ name });
  return `sample:${name}`;
}
