import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withDeviceServices } from './config/device-services';
import { signInRepositories, withSignIn } from './config/sign-in';
import { withStoreSettings } from './config/store-settings';
import { APP_NAME } from './contract/app-name';

const APP_ID = process.env.APP_ID ?? 'com.example.footballnews';

// The light palette's `ground` and `action`. Expo reads this file without the app's aliases.
const GROUND = '#F5F6F2';
const GREEN = '#15803D';

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'football-news',
  scheme: 'footballnews',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  backgroundColor: GROUND,
  ios: {
    bundleIdentifier: APP_ID,
    // Expo calls a product with a Korean name "app", and the system's sign-in prompt would say so.
    infoPlist: { CFBundleDevelopmentRegion: 'ko', CFBundleName: APP_NAME },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: GREEN },
  },
  web: { output: 'single', lang: 'ko', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: GROUND },
    ],
    'expo-font',
    'expo-image',
    'expo-web-browser',
  ],
  // Only the web build sets a base: on iOS its folder of assets would collide with the executable.
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_PATH },
};

export default withDeviceServices(withSignIn(withStoreSettings(config)), signInRepositories());
