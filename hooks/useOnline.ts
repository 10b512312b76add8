import { useSyncExternalStore } from 'react';
import { online } from '@/lib/connection';

/** False with no network, and also when the network is up and our server is not. */
export function useOnline(): boolean {
  return useSyncExternalStore(online.subscribe, online.get);
}
