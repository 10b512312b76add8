import type * as Google from '@react-native-google-signin/google-signin';
import type * as KakaoCore from '@react-native-kakao/core';
import type * as KakaoUser from '@react-native-kakao/user';
import type * as Apple from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Provider } from '@/contract/kinds';
import type { OfferedProvider, SocialProof } from '@/contract/schemas/accounts';
import { requestNonce } from '@/lib/api/accounts';

/** What `config/sign-in.ts` recorded when the app was built. */
interface BuiltWith {
  kakaoAppKey?: string;
  google?: { webClientId: string; iosClientId?: string };
  apple?: boolean;
}

type Tokens = Omit<SocialProof, 'provider'>;

const builtWith = (): BuiltWith => Constants.expoConfig?.extra?.signIn ?? {};

/** Apple's and Kakao's codes for a person who backed out. */
const CANCELLED = ['ERR_REQUEST_CANCELED', 'Cancelled', 'AccessDenied'];

/* eslint-disable @typescript-eslint/no-require-imports -- a library without its native half throws as it loads, so each waits for its first use */
const loadKakaoCore = (): typeof KakaoCore => require('@react-native-kakao/core');
const loadKakaoUser = (): typeof KakaoUser => require('@react-native-kakao/user');
const loadApple = (): typeof Apple => require('expo-apple-authentication');
const loadGoogle = (): typeof Google => require('@react-native-google-signin/google-signin');
/* eslint-enable @typescript-eslint/no-require-imports */

const isCancellation = (error: unknown): boolean =>
  CANCELLED.includes(String((error as { code?: unknown }).code));

async function fromKakao(): Promise<Tokens> {
  await loadKakaoCore().initializeKakaoSDK(builtWith().kakaoAppKey!);
  const { login, isKakaoTalkLoginAvailable } = loadKakaoUser();
  const nonce = await requestNonce();
  // The library tries KakaoTalk whenever it is installed, and gives up if nobody is signed in there.
  const { idToken } = await login({ nonce }).catch(async (error: unknown) => {
    if (isCancellation(error) || !(await isKakaoTalkLoginAvailable())) throw error;
    return login({ nonce, useKakaoAccountLogin: true });
  });
  return { token: idToken ?? '' };
}

async function fromApple(): Promise<Tokens> {
  const { identityToken, authorizationCode } = await loadApple().signInAsync({
    nonce: await requestNonce(),
  });
  return { token: identityToken ?? '', authorizationCode };
}

function configuredGoogle(): typeof Google.GoogleSignin {
  const { GoogleSignin } = loadGoogle();
  GoogleSignin.configure(builtWith().google);
  return GoogleSignin;
}

async function fromGoogle(): Promise<Tokens | null> {
  const google = configuredGoogle();
  await google.hasPlayServices();
  // Otherwise Android reuses the last account without asking.
  await google.signOut();
  const { data } = await google.signIn();
  return data && { token: data.idToken ?? '' };
}

const SOURCES = { kakao: fromKakao, apple: fromApple, google: fromGoogle };

export function worksHere({ provider, onPhones }: OfferedProvider): boolean {
  const { kakaoAppKey, google, apple } = builtWith();
  const ios = Platform.OS === 'ios';
  const built = {
    kakao: kakaoAppKey,
    apple: ios && apple,
    google: ios ? google?.iosClientId : google,
  };
  return onPhones && Boolean(built[provider]);
}

/** Runs the provider's own sign-in. Null if the person backed out. */
export async function obtainProof(provider: Provider): Promise<SocialProof | null> {
  try {
    const tokens = await SOURCES[provider]();
    return tokens && { provider, ...tokens };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

/** After a deletion. The server unlinks Kakao and Apple; Google's grant is the device's to return. */
export async function revokeOnDevice(provider: Provider): Promise<void> {
  if (provider !== 'google' || !builtWith().google) return;
  await configuredGoogle()
    .revokeAccess()
    .catch(() => undefined);
}

/** Only a browser's sign-in comes back through a page. */
export function finishInPopup(): boolean {
  return false;
}
