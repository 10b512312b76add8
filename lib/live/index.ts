import { serverUrl } from '@/lib/api/address';
import { fetchServerInfo } from '@/lib/api/news';
import { createLiveSocket } from './socket';

/** A lost socket may mean a lost server or only a strict proxy. A plain call tells them apart. */
export function probeServer(): void {
  fetchServerInfo().catch(() => undefined);
}

export const live = createLiveSocket(serverUrl('/live').replace(/^http/, 'ws'), probeServer);
