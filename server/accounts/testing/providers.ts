import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { exportPKCS8, generateKeyPair } from 'jose';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { httpClient } from '@/server/testing/client';
import { scratchFolder } from '@/server/testing/database';
import {
  answer,
  answerKakaoUnlink,
  APPLE,
  followAppleRules,
  followKakaoRules,
  formOf,
  isAppleClient,
  KAKAO,
} from './provider-rules';

const ISSUERS = {
  kakao: {
    iss: 'https://kauth.kakao.com',
    aud: 'kakao-native-key',
    endpoints: {
      jwks: '/.well-known/jwks.json',
      authorize: '/oauth/authorize',
      token: '/oauth/token',
    },
  },
  apple: {
    iss: 'https://appleid.apple.com',
    aud: 'com.example.footballnews',
    endpoints: { jwks: '/auth/keys', token: '/auth/token' },
  },
  google: {
    iss: 'https://accounts.google.com',
    aud: 'google-web-client',
    endpoints: { jwks: '/oauth2/v3/certs' },
  },
};

/** Whom the mock issuer signs in when it exchanges a code. */
export const CODE_SUBJECT = 'johndoe';

/** A host whose `outage` can be set to a status, or to `silent` for one that never answers. */
async function startHost(handle) {
  const host = { url: '', paths: [] as string[], outage: null as number | 'silent' | null, stop };
  const server = createServer((request, response) => {
    host.paths.push(request.url);
    if (host.outage === null) handle(request, response);
    else if (host.outage !== 'silent') response.writeHead(host.outage).end('<html>점검 중</html>');
  }).listen(0, '127.0.0.1');
  function stop() {
    server.close().closeAllConnections();
  }
  await once(server, 'listening');
  return Object.assign(host, { url: `http://127.0.0.1:${server.address().port}` });
}

async function startIssuer({ iss, endpoints }, ownPaths = {}) {
  const issuer = Object.assign(new OAuth2Issuer(), { url: iss });
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer, endpoints);
  const host = await startHost((request, response) =>
    (ownPaths[request.url] ?? service.requestHandler)(request, response),
  );
  return Object.assign(host, { issuer, service });
}

/** The three providers on loopback, with the settings that point a server at them alone. */
export async function startProviders() {
  const folder = scratchFolder();
  const appleKey = await generateKeyPair('ES256', { extractable: true });
  writeFileSync(join(folder, 'apple.p8'), await exportPKCS8(appleKey.privateKey));
  /** Who is connected to the app: Kakao's ids, and Apple's refresh tokens with their clients. */
  const [kakaoLinks, appleGrants] = [new Set<string>(), new Map<string, string>()];

  // Apple answers 200 for a token that it does not know, too.
  async function revoke(request, response) {
    const form = await formOf(request);
    if (!isAppleClient(form, appleKey.publicKey))
      return answer(response, 400, { error: 'invalid_client' });
    const isKnown =
      form.token_type_hint === 'refresh_token' && appleGrants.get(form.token) === form.client_id;
    if (isKnown) appleGrants.delete(form.token);
    answer(response, 200);
  }
  const [kakao, apple, google, kakaoApi] = await Promise.all([
    startIssuer(ISSUERS.kakao),
    startIssuer(ISSUERS.apple, { '/auth/revoke': revoke }),
    startIssuer(ISSUERS.google),
    startHost(async (request, response) => {
      if (request.url !== '/v1/user/unlink') return answer(response, 404);
      answer(response, ...answerKakaoUnlink(kakaoLinks, request, await formOf(request)));
    }),
  ]);
  const issuers = { kakao, apple, google };
  followKakaoRules(kakao.service);
  followAppleRules(apple.service, appleKey.publicKey, appleGrants);

  /** Signs `claims`, over the provider's own issuer and our audience. `undefined` removes one. */
  const sign = (provider, claims, kid?) =>
    issuers[provider].issuer.buildToken({
      kid,
      scopesOrTransform: (_header, payload) =>
        Object.assign(payload, { aud: ISSUERS[provider].aud }, claims),
    });

  return {
    ...issuers,
    kakaoApi,
    kakaoLinks,
    appleGrants,
    sign,
    settings: {
      KAKAO_AUTH_URL: kakao.url,
      KAKAO_API_URL: kakaoApi.url,
      KAKAO_AUDIENCES: ISSUERS.kakao.aud,
      KAKAO_REST_KEY: KAKAO.restKey,
      KAKAO_CLIENT_SECRET: KAKAO.secret,
      KAKAO_ADMIN_KEY: KAKAO.adminKey,
      APPLE_AUTH_URL: apple.url,
      APPLE_AUDIENCES: ISSUERS.apple.aud,
      APPLE_TEAM_ID: APPLE.teamId,
      APPLE_KEY_ID: APPLE.keyId,
      APPLE_KEY_FILE: join(folder, 'apple.p8'),
      GOOGLE_AUTH_URL: google.url,
      GOOGLE_API_URL: google.url,
      GOOGLE_AUDIENCES: ISSUERS.google.aud,
    },

    /** Signs in as a phone does, and gives the reply with a client that calls as the member. */
    async signIn(server, provider, sub, more = {}) {
      const { nonce } = (await server.guest.post('/auth/nonce')).body;
      const token = await sign(provider, { sub, nonce });
      if (provider === 'kakao') kakaoLinks.add(sub);
      const { body } = await server.guest.post('/auth/social', { provider, token, ...more });
      return { ...body, ...httpClient(server.url, { authorization: `Bearer ${body.token}` }) };
    },

    stop() {
      for (const host of [kakao, apple, google, kakaoApi]) host.stop();
      rmSync(folder, { recursive: true });
    },
  };
}
