import { Platform } from 'react-native';
import { NOTIFICATIONS } from '@/constants/strings/device';
import type { PushMessage } from '@/contract/schemas/push';
import { api } from '@/lib/api/client';
import { askToNotify } from '@/lib/device/notificationPermission';
import { deviceStorage } from '@/lib/device/storage';
import { live } from '@/lib/live';
import type { PushService } from './service';

const TOKEN_KEY = 'pushToken';

const listeners = new Set<(message: PushMessage) => void>();
let token: Promise<string> | undefined;

async function keptToken(): Promise<string> {
  const saved = await deviceStorage.read(TOKEN_KEY);
  if (typeof saved === 'string' && saved.startsWith('local-')) return saved;
  const made = `local-${Date.now().toString(36)}${Math.random().toString(36).slice(2)}`;
  await deviceStorage.write(TOKEN_KEY, made);
  return made;
}

/** Push with no vendor: a made-up token, and messages that come over our own socket. */
export const localPush: PushService = {
  requestPermission: askToNotify,
  getToken: () => (token ??= keptToken()),
  onMessage(listener) {
    listeners.add(listener);
    const stopHearing = live.listen((message) => {
      if (message.type === 'push') listener(message);
    });
    return () => {
      listeners.delete(listener);
      stopHearing();
    };
  },
  async setOptIn(optIn) {
    await api.put('/devices', { token: await localPush.getToken(), platform: Platform.OS, optIn });
  },
};

/** Arrives as a real message of that kind would. */
export function fireTestMessage(kind: PushMessage['kind']): void {
  const { testTitle: title, testBody: body } = NOTIFICATIONS;
  for (const listener of listeners) {
    listener({ id: 'test', kind, title, body, path: '/settings/notifications' });
  }
}
