import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Linking } from 'react-native';
import type { PushPermission } from '@/lib/push/service';

// Android 13 and later says "denied" before it has ever asked. It also says so beside `granted`, when
// the app's notifications are switched off.
function stateOf({ status, granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function notificationPermission(): Promise<PushPermission> {
  return stateOf(await getPermissionsAsync());
}

export async function askToNotify(): Promise<PushPermission> {
  return stateOf(await requestPermissionsAsync());
}

/** Null where the app cannot open them. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
