import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { exportPKCS8, generateKeyPair } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { httpClient } from '@/server/testing/client';
import { scratchFolder } from '@/server/testing/database';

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
    endpoints: { jwks: '/auth/keys', token: '/auth/token', revoke: '/auth/revoke' },
  },
  google: {
    iss: 'https://accounts.google.com',
    aud: 'google-web-client',
    endpoints: { jwks: '/oauth2/v3/certs' },
  },
};

export const KAKAO_ADMIN_KEY = 'kakao-admin-key';
/** Whom the mock issuer signs in when it exchanges a code. */
export const CODE_SUBJECT = 'johndoe';

async function startIssuer({ iss, endpoints }) {
  const server = new OAuth2Server(undefined, undefined, { endpoints });
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = iss;
  return server;
}

/** Kakao's unlink call is not OAuth, so the mock issuer has none. */
async function startKakaoApi() {
  const calls = [];
  const replies: { status: number; body: object }[] = [];
  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    calls.push({ path: request.url, authorization: request.headers.authorization, ...form });
    const { status, body } = replies.shift() ?? { status: 200, body: { id: 1 } };
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, calls, replies };
}

const addressOf = (server) => `http://127.0.0.1:${server.address().port}`;

/** The three providers on loopback, with the settings that point a server at them alone. */
export async function startProviders() {
  const [kakao, apple, google] = await Promise.all(Object.values(ISSUERS).map(startIssuer));
  const issuers = { kakao, apple, google };
  const kakaoApi = await startKakaoApi();
  const folder = scratchFolder();
  const appleKey = await generateKeyPair('ES256', { extractable: true });
  writeFileSync(join(folder, 'apple.p8'), await exportPKCS8(appleKey.privateKey));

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
    applePublicKey: appleKey.publicKey,
    sign,
    settings: {
      KAKAO_AUTH_URL: addressOf(kakao),
      KAKAO_API_URL: addressOf(kakaoApi.server),
      KAKAO_AUDIENCES: ISSUERS.kakao.aud,
      KAKAO_REST_KEY: 'kakao-rest-key',
      KAKAO_CLIENT_SECRET: 'kakao-secret',
      KAKAO_ADMIN_KEY,
      APPLE_AUTH_URL: addressOf(apple),
      APPLE_AUDIENCES: ISSUERS.apple.aud,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_KEY_FILE: join(folder, 'apple.p8'),
      GOOGLE_AUTH_URL: addressOf(google),
      GOOGLE_API_URL: addressOf(google),
      GOOGLE_AUDIENCES: ISSUERS.google.aud,
    },

    /** Signs in as a phone does, and gives the reply with a client that calls as the member. */
    async signIn(server, provider, sub, more = {}) {
      const { nonce } = (await server.guest.post('/auth/nonce')).body;
      const token = await sign(provider, { sub, nonce });
      const { body } = await server.guest.post('/auth/social', { provider, token, ...more });
      return { ...body, ...httpClient(server.url, { authorization: `Bearer ${body.token}` }) };
    },

    async stop() {
      kakaoApi.server.close();
      await Promise.all(Object.values(issuers).map((issuer) => issuer.stop()));
      rmSync(folder, { recursive: true });
    },
  };
}
