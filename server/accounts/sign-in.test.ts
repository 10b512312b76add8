import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { PROVIDERS } from '@/contract/kinds';
import { readConfig } from '../config';
import { sessions, signInNonces } from '../db/schema/accounts';
import { httpClient } from '../testing/client';
import { startTestServer } from '../testing/server';
import { readAppleKey } from './providers/apple';
import { offeredProviders } from './providers/catalogue';
import { forgetExpired } from './start';
import { startProviders } from './testing/providers';

const MINUTE_MS = 60_000;
const outcome = ({ status, body }) => (status === 200 ? 'in' : `${status} ${body.code}`);
const REFUSED = '401 sign_in_failed';

describe('a live server', () => {
  let providers, server;
  before(async () => {
    providers = await startProviders();
    server = await startTestServer({ mode: 'live', settings: providers.settings });
  });
  after(() => Promise.all([server.stop(), providers.stop()]));

  const newNonce = async () => (await server.guest.post('/auth/nonce')).body.nonce;
  const offer = async (provider, token, more = {}) =>
    outcome(await server.guest.post('/auth/social', { provider, token, ...more }));
  const offerClaims = async (provider, claims) =>
    offer(
      provider,
      await providers.sign(provider, { sub: '7', nonce: await newNonce(), ...claims }),
    );

  test('a first sign-in needs onboarding, and the next finds the same member', async () => {
    const userIds = new Set();
    for (const provider of PROVIDERS) {
      const first = await providers.signIn(server, provider, '1001');
      assert.equal(first.needsOnboarding, true);
      await first.put('/me', { nickname: `${provider}팬`, teamId: 'chelsea' });
      const again = await providers.signIn(server, provider, '1001');
      assert.equal(again.needsOnboarding, false);
      assert.equal(again.profile.userId, first.profile.userId);
      userIds.add(again.profile.userId);
    }
    assert.equal(userIds.size, 3, 'one id at three providers is three people');
  });

  test('a token with a wrong claim is a 401', async () => {
    const past = Math.floor(Date.now() / 1000) - 300;
    const faults = [
      { iss: 'https://issuer.example' },
      { aud: 'another-app' },
      { aud: undefined },
      { exp: past },
      { exp: undefined },
      { sub: undefined },
      { sub: '' },
    ];
    for (const provider of PROVIDERS) {
      assert.equal(await offerClaims(provider, {}), 'in');
      for (const fault of faults) {
        assert.equal(await offerClaims(provider, fault), REFUSED, Object.keys(fault)[0]);
      }
    }
  });

  test("the providers' other spellings of their issuer are accepted", async () => {
    assert.equal(await offerClaims('google', { iss: 'accounts.google.com' }), 'in');
    assert.equal(await offerClaims('apple', { iss: 'https://account.apple.com' }), 'in');
  });

  test('a token that its provider did not sign with RS256 is a 401', async () => {
    const genuine = await providers.sign('google', { sub: '7' });
    const claims = decodeJwt(genuine);
    const { kid } = providers.google.issuer.keys.toJSON()[0];
    const { privateKey } = await generateKeyPair('RS256');
    const forged = [
      await new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid }).sign(new Uint8Array(32)),
      new UnsecuredJWT(claims).encode(),
      await providers.sign('kakao', claims),
      'not a token',
      '',
    ];
    for (const token of forged) assert.equal(await offer('google', token), REFUSED);
    assert.equal(await offer('google', genuine), 'in');
  });

  test('a sample token is a 401', async () => {
    for (const provider of PROVIDERS) assert.equal(await offer(provider, 'sample:민수'), REFUSED);
  });

  test('Kakao and Apple need a nonce of ours, and it works once even in a race', async () => {
    for (const provider of ['kakao', 'apple']) {
      assert.equal(await offerClaims(provider, { nonce: undefined }), REFUSED);
      assert.equal(await offerClaims(provider, { nonce: 'made-up' }), REFUSED);
      const token = await providers.sign(provider, { sub: '7', nonce: await newNonce() });
      const outcomes = await Promise.all([1, 2, 3].map(() => offer(provider, token)));
      assert.deepEqual(outcomes.sort(), [REFUSED, REFUSED, 'in']);
    }
  });

  test("Google's phone tokens pass without our nonce, and its browser tokens pass once", async () => {
    assert.equal(await offerClaims('google', { nonce: undefined }), 'in');
    assert.equal(await offerClaims('google', { nonce: 'from-the-ios-library' }), 'in');
    const token = await providers.sign('google', { sub: '7', nonce: await newNonce() });
    assert.deepEqual([await offer('google', token), await offer('google', token)], ['in', REFUSED]);
  });

  test('a session is stored hashed, is never logged, and ends alone at sign-out', async () => {
    const phone = await providers.signIn(server, 'kakao', '2002');
    const tablet = await providers.signIn(server, 'kakao', '2002');
    const stored = JSON.stringify(await server.context.db.select().from(sessions));
    assert.ok(!(stored + server.logLines.join()).includes(phone.token));

    assert.equal((await phone.delete('/auth/session')).status, 204);
    assert.equal((await phone.get('/me')).body.code, 'sign_in_required');
    assert.equal((await tablet.get('/me')).status, 200);
  });

  test('nonces and sessions lapse, and are then forgotten', async () => {
    const member = await providers.signIn(server, 'kakao', '3003');
    const nonce = await newNonce();
    server.advance(31 * MINUTE_MS);
    assert.equal(await offerClaims('kakao', { nonce }), REFUSED);
    assert.equal(await offerClaims('kakao', {}), 'in');

    server.advance(181 * 24 * 60 * MINUTE_MS);
    assert.equal((await member.get('/me')).status, 401);
    await forgetExpired(server.context);
    const { db } = server.context;
    assert.deepEqual([await db.$count(sessions), await db.$count(signInNonces)], [0, 0]);
  });
});

describe('a sample server', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.stop());
  const offer = (provider, token) => server.guest.post('/auth/social', { provider, token });

  test('any name signs in with each provider, and racing first sign-ins make one member', async () => {
    for (const provider of PROVIDERS) {
      const replies = await Promise.all([1, 2, 3].map(() => offer(provider, 'sample:김 민수')));
      assert.equal(new Set(replies.map(({ body }) => body.profile.userId)).size, 1);
    }
  });

  test('any other token is a 401', async () => {
    for (const token of ['민수', 'sample:', 'sample:a\0', `sample:${'a'.repeat(5000)}`, 'a.b.c']) {
      assert.equal(outcome(await offer('kakao', token)), REFUSED);
    }
    assert.equal((await offer('naver', 'sample:민수')).status, 400);
  });

  test("nobody can pass for Kakao's webhook while no admin key is set", async () => {
    const caller = httpClient(server.url, { authorization: 'KakaoAK undefined' });
    assert.equal((await caller.get('/auth/kakao/withdrawal?user_id=1')).status, 401);
  });
});

test('a provider that is not set up is not offered', () => {
  const offered = (mode, settings) => offeredProviders(readConfig(mode, 'all', settings));
  assert.deepEqual(offered('live', {}), []);
  assert.deepEqual(offered('live', { KAKAO_AUDIENCES: 'a, b', GOOGLE_WEB_CLIENT_ID: 'c' }), [
    { provider: 'kakao', onPhones: true, inBrowsers: false, sample: false },
    { provider: 'google', onPhones: false, inBrowsers: true, sample: false },
  ]);
  assert.equal(offered('sample', {}).length, 3);
});

test("an incomplete or unreadable Apple key is refused by the setting's name", async () => {
  const read = (settings) => readAppleKey(readConfig('live', 'all', settings));
  await assert.rejects(read({ APPLE_KEY_ID: 'K' }), /APPLE_KEY_FILE together/);
  await assert.rejects(
    read({ APPLE_KEY_ID: 'K', APPLE_TEAM_ID: 'T', APPLE_KEY_FILE: 'package.json' }),
    /APPLE_KEY_FILE is not a \.p8 key/,
  );
});
