import { resolve } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { TRACKING } from '../constants/strings/device';
import { withoutEntitlement } from './entitlements';
import { firebaseFiles } from './firebase-files.cjs';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** Notifee has no config plugin, and ships its Android library inside its package. */
const NOTIFEE_MAVEN = resolve('node_modules/@notifee/react-native/android/libs');

const FIREBASE_PLUGINS: Plugins = [
  // CocoaPods with static frameworks, since Swift packages would make every pod link dynamically.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/**
 * Adds notifications, the tracking prompt and, when the Firebase files exist, crash reports.
 * `expo-build-properties` can be listed only once, so other Maven repositories are passed in.
 */
export function withDeviceServices(config: ExpoConfig, mavenRepos: string[] = []): ExpoConfig {
  const firebase = firebaseFiles();
  const buildProperties = {
    android: { extraMavenRepos: [NOTIFEE_MAVEN, ...mavenRepos] },
    ios: firebase
      ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
      : {},
  };
  return {
    // Notifications are local. A push vendor would need this entitlement back.
    ...withoutEntitlement(config, 'aps-environment'),
    ios: { ...config.ios, googleServicesFile: firebase?.ios },
    android: { ...config.android, googleServicesFile: firebase?.android },
    extra: { ...config.extra, crashReports: firebase !== null },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-build-properties', buildProperties],
      ['expo-tracking-transparency', { userTrackingPermission: TRACKING.reason }],
      ...(firebase ? FIREBASE_PLUGINS : []),
    ],
  };
}
