import type { ExpoConfig } from 'expo/config';
import { LINKED_PATHS } from '../contract/app-links';

/** Libraries declare these. The app keeps no shared files, and schedules no notification. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'FOREGROUND_SERVICE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

/** Adds what the stores ask about, and lets the app open the links that its server shares. */
export function withStoreSettings(config: ExpoConfig): ExpoConfig {
  const server = process.env.EXPO_PUBLIC_API_URL;
  const host = server?.startsWith('https://') ? new URL(server).hostname : null;
  const links = {
    ...{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'] },
    data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: host!, pathPrefix })),
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      supportsTablet: false,
      // The app uses only the system's https.
      config: { usesNonExemptEncryption: false },
      // A free Apple account cannot sign this entitlement.
      associatedDomains: host && process.env.APPLE_TEAM_ID ? [`applinks:${host}`] : undefined,
    },
    android: {
      ...config.android,
      predictiveBackGestureEnabled: false,
      blockedPermissions: UNUSED_PERMISSIONS,
      intentFilters: host ? [links] : [],
    },
  };
}
