import type { OptIn, PushMessage } from '@/contract/schemas/push';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** What a push vendor's adapter would implement. */
export interface PushService {
  requestPermission: () => Promise<PushPermission>;
  getToken: () => Promise<string>;
  /** Returns a function that stops listening. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
  /** Registers this device for the signed-in member. Rejects with an `ApiError`. */
  setOptIn: (optIn: OptIn) => Promise<void>;
}
