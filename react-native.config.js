import { firebaseFiles } from './config/firebase-files.cjs';

// Firebase's build steps fail without its files, so its native code is then left out.
const linking = firebaseFiles() ? {} : { platforms: { android: null, ios: null } };

export default {
  dependencies: {
    '@react-native-firebase/app': linking,
    '@react-native-firebase/crashlytics': linking,
  },
};
