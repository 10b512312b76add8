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

// Each library is loaded on first use: one whose native half is missing throws as it loads.
async function fromKakao(): Promise<Tokens> {
  const { initializeKakaoSDK } = await import('@react-native-kakao/core');
  const { login } = await import('@react-native-kakao/user');
  await initializeKakaoSDK(builtWith().kakaoAppKey!);
  const { idToken } = await login({ nonce: await requestNonce() });
  return { token: idToken ?? '' };
}

async function fromApple(): Promise<Tokens> {
  const { signInAsync } = await import('expo-apple-authentication');
  const { identityToken, authorizationCode } = await signInAsync({ nonce: await requestNonce() });
  return { token: identityToken ?? '', authorizationCode };
}

async function loadGoogle(): Promise<typeof import('@react-native-google-signin/google-signin')> {
  const library = await import('@react-native-google-signin/google-signin');
  library.GoogleSignin.configure(builtWith().google);
  return library;
}

async function fromGoogle(): Promise<Tokens | null> {
  const { GoogleSignin } = await loadGoogle();
  await GoogleSignin.hasPlayServices();
  // Otherwise Android reuses the last account without asking.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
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
    if (CANCELLED.includes(String((error as { code?: unknown }).code))) return null;
    throw error;
  }
}

/** After a deletion. The server unlinks Kakao and Apple; Google's grant is the device's to return. */
export async function revokeOnDevice(provider: Provider): Promise<void> {
  if (provider !== 'google' || !builtWith().google) return;
  await loadGoogle()
    .then(({ GoogleSignin }) => GoogleSignin.revokeAccess())
    .catch(() => undefined);
}

/** Only a browser's sign-in comes back through a page. */
export function finishInPopup(): boolean {
  return false;
}
