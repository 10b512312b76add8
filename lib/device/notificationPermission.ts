import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Linking } from 'react-native';
import type { PushPermission } from '@/lib/push/service';

// Android 13 and later reports "denied" before it has ever asked, so `status` cannot be used.
function stateOf({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function notificationPermission(): Promise<PushPermission> {
  return stateOf(await getPermissionsAsync());
}

export async function askToNotify(): Promise<PushPermission> {
  return (await requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Null where the app cannot open them. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
