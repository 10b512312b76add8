import { existsSync } from 'node:fs';
import { firebaseFiles } from './config/firebase-files.cjs';

// Xcode and Gradle run this file without Expo, which would have read the settings.
if (existsSync('.env')) process.loadEnvFile('.env');

const linkedIf = (isSetUp) => (isSetUp ? {} : { platforms: { android: null, ios: null } });
// Firebase's build steps fail without its files, and Kakao's SDK comes from a repository of its own.
const firebase = linkedIf(firebaseFiles());
const kakao = linkedIf(process.env.KAKAO_NATIVE_APP_KEY);

export default {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    '@react-native-kakao/core': kakao,
    '@react-native-kakao/user': kakao,
  },
};
