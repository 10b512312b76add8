import { recordError } from '@react-native-firebase/crashlytics';
import { reportCrash } from './crashReports';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { crashReports: true } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'the instance',
  recordError: jest.fn(),
}));

test('a build with the Firebase files hands caught errors to Crashlytics', () => {
  const error = new Error('boom');
  reportCrash(error);
  expect(recordError).toHaveBeenCalledWith('the instance', error);
});
