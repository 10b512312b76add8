import { timingSafeEqual } from 'node:crypto';
import type { Config } from '@/server/config';
import { hashToken } from '../sessions';
import { postForm, ProviderError } from './post-form';

const NOT_LINKED = -101;

const adminHeader = ({ settings }: Config): string => `KakaoAK ${settings.KAKAO_ADMIN_KEY}`;

/** A browser gets only a code, and the exchange needs the client secret. */
export async function exchangeKakaoCode(
  { settings }: Config,
  code: string,
  redirectUri: string,
): Promise<string> {
  if (!settings.KAKAO_REST_KEY) throw new Error('KAKAO_REST_KEY is not set');
  const { id_token: idToken } = await postForm(`${settings.KAKAO_AUTH_URL}/oauth/token`, {
    grant_type: 'authorization_code',
    client_id: settings.KAKAO_REST_KEY,
    client_secret: settings.KAKAO_CLIENT_SECRET,
    redirect_uri: redirectUri,
    code,
  });
  if (typeof idToken === 'string') return idToken;
  throw new Error("No ID token came back: turn on OpenID Connect in Kakao's console");
}

export async function unlinkKakao(config: Config, subject: string): Promise<void> {
  try {
    await postForm(
      `${config.settings.KAKAO_API_URL}/v1/user/unlink`,
      { target_id_type: 'user_id', target_id: subject },
      { authorization: adminHeader(config) },
    );
  } catch (error) {
    if (!(error instanceof ProviderError && error.reason === NOT_LINKED)) throw error;
  }
}

/** Kakao's webhook proves itself with our own admin key. */
export function isFromKakao(config: Config, authorization: string = ''): boolean {
  const digest = (text: string): Buffer => Buffer.from(hashToken(text));
  return (
    config.settings.KAKAO_ADMIN_KEY !== undefined &&
    timingSafeEqual(digest(authorization), digest(adminHeader(config)))
  );
}
