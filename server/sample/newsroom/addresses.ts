import { networkInterfaces } from 'node:os';
import type { Config } from '@/server/config';
import { NEWSROOM_PATH } from './newsroom';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

function lanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
}

function newsroomAt(host: string, port: number): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}${NEWSROOM_PATH}`;
}

/** Where this machine reaches the newsroom. */
export function localSite({ settings: { HOST } }: Config, port: number): string {
  return newsroomAt(EVERY_INTERFACE.includes(HOST) ? '127.0.0.1' : HOST, port);
}

/** Where a reader reaches it, who may be on a phone in the same network. */
export function readersSite(config: Config, port: number): string {
  const { HOST, PUBLIC_URL } = config.settings;
  if (PUBLIC_URL) return PUBLIC_URL + NEWSROOM_PATH;
  const lan = EVERY_INTERFACE.includes(HOST) && lanAddress();
  return lan ? newsroomAt(lan, port) : localSite(config, port);
}
