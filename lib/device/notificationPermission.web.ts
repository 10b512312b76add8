import type { PushPermission } from '@/lib/push/service';

const STATES = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;
const supported = typeof Notification !== 'undefined';

export async function notificationPermission(): Promise<PushPermission> {
  return supported ? STATES[Notification.permission] : 'denied';
}

export async function askToNotify(): Promise<PushPermission> {
  return supported ? STATES[await Notification.requestPermission()] : 'denied';
}

export const openSystemSettings: (() => void) | null = null;
