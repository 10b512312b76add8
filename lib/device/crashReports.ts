import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

/** Null in a build without the Firebase files, where importing the library would throw. */
function startCrashlytics(): ((error: Error) => void) | null {
  if (Constants.expoConfig?.extra?.crashReports !== true) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded only when it is linked
  const library = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  // Making the instance also installs its handler for uncaught errors.
  const crashlytics = library.getCrashlytics();
  return (error) => library.recordError(crashlytics, error);
}

const record = startCrashlytics();

/** For an error that the app caught, which Crashlytics would otherwise not see. */
export function reportCrash(error: Error): void {
  record?.(error);
}
