import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import type { Provider } from '@/contract/kinds';
import type { OfferedProvider, SocialProof } from '@/contract/schemas/accounts';
import { serverUrl } from '@/lib/api/address';

/** OAuth's and Apple's codes for a person who backed out. */
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

export function worksHere({ inBrowsers }: OfferedProvider): boolean {
  return inBrowsers;
}

/** Runs the provider's sign-in in a popup, so that the page keeps its place. Null if it was closed. */
export async function obtainProof(provider: Provider): Promise<SocialProof | null> {
  const state = crypto.getRandomValues(new Uint32Array(4)).join('-');
  const redirectUri = `${location.origin}/app/signed-in`;
  // The server adds the nonce: a browser blocks a popup that opens after a wait.
  const start = serverUrl(`/auth/${provider}/start?${new URLSearchParams({ state, redirectUri })}`);
  const result = await openAuthSessionAsync(start, redirectUri);
  if (result.type !== 'success') return null;

  const { search, hash } = new URL(result.url);
  const answer = new URLSearchParams(`${search}&${hash.slice(1)}`);
  if (CANCELLED.includes(answer.get('error') ?? '')) return null;
  const token = answer.get(provider === 'kakao' ? 'code' : 'id_token');
  if (!token || answer.get('state') !== state) throw new Error('The sign-in came back incomplete');
  const authorizationCode = provider === 'apple' ? answer.get('code') : null;
  return { provider, token, redirectUri, authorizationCode };
}

/** A browser holds no grant. */
export async function revokeOnDevice(_provider: Provider): Promise<void> {}

/** In the popup, hands the provider's answer to the page that opened it. False anywhere else. */
export function finishInPopup(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
