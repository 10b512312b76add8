import { createRemoteJWKSet, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Provider } from '@/contract/kinds';
import type { Context } from '@/server/context';
import { describeProvider } from './catalogue';

const CLOCK_SKEW_SECONDS = 60;
/** Kakao may block frequent fetches. An unknown key id still brings a fetch forward. */
const KEYS_KEPT_MS = 60 * 60_000;

/** Checks the signature, issuer, audience and expiry of what a provider signed, or throws. */
export type TokenVerifier = (
  provider: Provider,
  token: string,
  requiredClaims: string[],
) => Promise<JWTPayload & { clientId: string }>;

export function createTokenVerifier({ config, clock }: Context): TokenVerifier {
  const keySets: Partial<Record<Provider, JWTVerifyGetKey>> = {};

  return async (provider, token, requiredClaims) => {
    const { issuers, keysUrl, phoneAudiences, browserClientId } = describeProvider(
      config,
      provider,
    );
    const audiences = phoneAudiences.concat(browserClientId ?? []);
    if (audiences.length === 0) throw new Error('The provider is not set up');
    const keys = (keySets[provider] ??= createRemoteJWKSet(new URL(keysUrl), {
      cacheMaxAge: KEYS_KEPT_MS,
    }));
    const { payload } = await jwtVerify(token, keys, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      requiredClaims,
      currentDate: clock(),
      clockTolerance: CLOCK_SKEW_SECONDS,
    });
    const clientId = audiences.find((audience) => [payload.aud].flat().includes(audience))!;
    return { ...payload, clientId };
  };
}
