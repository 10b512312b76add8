import { defaultServerOrigin } from '@/lib/device/serverOrigin';

const origin = (process.env.EXPO_PUBLIC_API_URL || defaultServerOrigin()).replace(/\/+$/, '');

/** The full address of a path on our server, such as a badge's. */
export function serverUrl(path: string): string {
  return origin + path;
}
