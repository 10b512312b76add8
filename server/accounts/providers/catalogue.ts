import { PROVIDERS, type Provider } from '@/contract/kinds';
import type { OfferedProvider } from '@/contract/schemas/accounts';
import type { Config } from '@/server/config';

interface ProviderFacts {
  issuers: string[];
  keysUrl: string;
  phoneAudiences: string[];
  browserClientId: string | undefined;
  /** Where a browser signs in, with what it asks for there. */
  authorize: { url: string; query: Record<string, string> };
  /** Google's free phone library cannot pass a nonce on. */
  requiresNonce: boolean;
}

export function describeProvider({ settings }: Config, provider: Provider): ProviderFacts {
  switch (provider) {
    case 'kakao':
      return {
        issuers: ['https://kauth.kakao.com'],
        keysUrl: `${settings.KAKAO_AUTH_URL}/.well-known/jwks.json`,
        phoneAudiences: settings.KAKAO_AUDIENCES,
        browserClientId: settings.KAKAO_REST_KEY,
        authorize: {
          url: `${settings.KAKAO_AUTH_URL}/oauth/authorize`,
          query: { response_type: 'code', scope: 'openid' },
        },
        requiresNonce: true,
      };
    case 'apple':
      return {
        issuers: ['https://appleid.apple.com', 'https://account.apple.com'],
        keysUrl: `${settings.APPLE_AUTH_URL}/auth/keys`,
        phoneAudiences: settings.APPLE_AUDIENCES,
        browserClientId: settings.APPLE_SERVICES_ID,
        authorize: {
          url: `${settings.APPLE_AUTH_URL}/auth/authorize`,
          query: { response_type: 'code id_token', response_mode: 'fragment' },
        },
        requiresNonce: true,
      };
    case 'google':
      return {
        issuers: ['https://accounts.google.com', 'accounts.google.com'],
        keysUrl: `${settings.GOOGLE_API_URL}/oauth2/v3/certs`,
        phoneAudiences: settings.GOOGLE_AUDIENCES,
        browserClientId: settings.GOOGLE_WEB_CLIENT_ID,
        authorize: {
          url: `${settings.GOOGLE_AUTH_URL}/o/oauth2/v2/auth`,
          query: { response_type: 'id_token', scope: 'openid profile', prompt: 'select_account' },
        },
        requiresNonce: false,
      };
  }
}

export function offeredProviders(config: Config): OfferedProvider[] {
  return PROVIDERS.map((provider) => {
    const { phoneAudiences, browserClientId } = describeProvider(config, provider);
    return {
      provider,
      onPhones: phoneAudiences.length > 0,
      inBrowsers: browserClientId !== undefined,
      sample: config.mode === 'sample',
    };
  }).filter(({ onPhones, inBrowsers, sample }) => onPhones || inBrowsers || sample);
}
