import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.footballnews';

const config: ExpoConfig = {
  name: '풋볼 브리핑',
  slug: 'football-news',
  scheme: 'footballnews',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleDevelopmentRegion: 'ko' } },
  android: { package: APP_ID },
  web: { output: 'single', lang: 'ko' },
  plugins: [['expo-router', { sitemap: false }], 'expo-font', 'expo-image', 'expo-web-browser'],
  experiments: { typedRoutes: true, baseUrl: '/app' },
};

export default config;
