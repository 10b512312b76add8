import type { ExpoConfig } from 'expo/config';
import { withoutEntitlement } from './entitlements';

/** Kakao's Android SDK is not on Maven Central. */
export function signInRepositories(): string[] {
  return process.env.KAKAO_NATIVE_APP_KEY
    ? ['https://devrepo.kakao.com/nexus/content/groups/public/']
    : [];
}

/** Adds the plugins of the providers whose keys are set, and records them for the app to read. */
export function withSignIn(config: ExpoConfig): ExpoConfig {
  const kakaoAppKey = process.env.KAKAO_NATIVE_APP_KEY || undefined;
  const webClientId = process.env.GOOGLE_WEB_CLIENT_ID || undefined;
  const iosClientId = process.env.GOOGLE_IOS_CLIENT_ID || undefined;
  const apple = Boolean(process.env.APPLE_TEAM_ID);

  const plugins = [...(config.plugins ?? [])];
  if (kakaoAppKey) {
    plugins.push([
      '@react-native-kakao/core',
      {
        nativeAppKey: kakaoAppKey,
        android: { authCodeHandlerActivity: true },
        ios: { handleKakaoOpenUrl: true },
      },
    ]);
  }
  if (webClientId && iosClientId) {
    const iosUrlScheme = iosClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  if (apple) plugins.push('expo-apple-authentication');

  const google = webClientId && { webClientId, iosClientId };
  const configured = {
    ...config,
    plugins,
    ios: { ...config.ios, usesAppleSignIn: apple },
    extra: { ...config.extra, signIn: { kakaoAppKey, google, apple } },
  };
  return apple ? configured : withoutEntitlement(configured, 'com.apple.developer.applesignin');
}
