import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { pendingUnlinks } from '../db/schema/accounts';
import { httpClient } from '../testing/client';
import { everyRow } from '../testing/rows';
import { startTestServer } from '../testing/server';
import { createTokenVerifier } from './providers/signed-tokens';
import { signIn } from './sign-in';
import { CODE_SUBJECT, startProviders } from './testing/providers';
import { sendDueUnlinks } from './unlinks';

const MINUTE_MS = 60_000;
const providers = await startProviders();
const { kakao, kakaoApi, apple, google, kakaoLinks, appleGrants } = providers;
const server = await startTestServer({ mode: 'live', settings: providers.settings });
const { context } = server;
const redirectUri = `${server.url}/app/signed-in`;
after(() => Promise.all([server.stop(), providers.stop()]));
beforeEach(async () => {
  for (const host of [kakao, kakaoApi, apple, google])
    Object.assign(host, { outage: null, paths: [] });
  appleGrants.clear();
  await context.db.delete(pendingUnlinks);
});

const withSettings = (wrong) => ({
  ...context,
  config: { ...context.config, settings: { ...context.config.settings, ...wrong } },
});
const lastLogged = () => JSON.parse(server.logLines.at(-1)).msg;
const waitingUnlinks = () => context.db.$count(pendingUnlinks);
const joinWithApple = (authorizationCode) =>
  providers.signIn(server, 'apple', CODE_SUBJECT, { authorizationCode });

/** Signs in as a process would that has not fetched any provider's keys yet. */
const attempt = (proof, on = context) =>
  signIn(on, createTokenVerifier(on), proof).then(
    () => 'in',
    ({ code }) => code,
  );

async function kakaoCode() {
  const query = new URLSearchParams({ state: 'abc', redirectUri });
  const start = await server.guest.get(`/auth/kakao/start?${query}`);
  const atKakao = await httpClient('').get(start.headers.get('location'));
  const answer = new URL(atKakao.headers.get('location')).searchParams;
  assert.equal(answer.get('state'), 'abc');
  return { provider: 'kakao', token: answer.get('code'), redirectUri };
}

async function phoneProof(provider) {
  const { nonce } = (await server.guest.post('/auth/nonce')).body;
  return { provider, token: await providers.sign(provider, { sub: '7', nonce }) };
}

test("a browser's Kakao code is exchanged once, and each refusal is logged by its code alone", async () => {
  const proof = await kakaoCode();
  assert.equal((await server.guest.post('/auth/social', proof)).status, 200);

  const refusals = [
    ['KOE320', proof],
    ['KOE303', { ...(await kakaoCode()), redirectUri: `${server.url}/elsewhere` }],
    ['KOE010', await kakaoCode(), { KAKAO_CLIENT_SECRET: 'stale' }],
    ['KOE101', await kakaoCode(), { KAKAO_REST_KEY: 'mistyped' }],
  ];
  for (const [code, offered, wrong] of refusals) {
    assert.equal(await attempt(offered, withSettings(wrong)), 'sign_in_failed');
    assert.ok(lastLogged().includes(code) && !lastLogged().includes(offered.token), lastLogged());
  }

  kakao.service.once('beforeResponse', ({ body }) => delete body.id_token);
  assert.equal(await attempt(await kakaoCode()), 'sign_in_failed');
  assert.match(lastLogged(), /turn on OpenID Connect/);
  const start = `/auth/apple/start?${new URLSearchParams({ state: 'abc', redirectUri })}`;
  assert.equal((await server.guest.get(start)).status, 404, 'Apple is not set up for browsers');
});

test("a provider's keys are fetched once, and an outage lasts no longer than the provider's", async () => {
  for (const provider of ['kakao', 'apple', 'google']) {
    const verify = createTokenVerifier(context);
    const offer = async () => signIn(context, verify, await phoneProof(provider));
    providers[provider].outage = 503;
    await assert.rejects(offer(), { code: 'sign_in_failed' });
    providers[provider].outage = null;
    await offer();
    providers[provider].outage = 503;
    await offer();
    assert.equal(providers[provider].paths.length, 2);
  }
});

test("Apple's refresh token is kept from sign-in, and revoked after a deletion", async () => {
  await joinWithApple('first-code');
  const [refreshToken] = appleGrants.keys();
  const laterWithoutCode = await joinWithApple(undefined);
  assert.deepEqual((await laterWithoutCode.delete('/me')).body, { unlinkByHand: false });

  await sendDueUnlinks(withSettings({ APPLE_KEY_ID: 'REVOKEDKEY' }));
  assert.match(lastLogged(), /400 \(invalid_client\)/);
  assert.equal(appleGrants.size, 1);
  server.advance(MINUTE_MS + 1000);
  await sendDueUnlinks(context);
  assert.equal(appleGrants.size, 0);
  assert.ok(!JSON.stringify(await everyRow(context.db)).includes(refreshToken));

  const withSpentCode = await joinWithApple('first-code');
  assert.match(lastLogged(), /went ahead without its refresh token.*invalid_grant/);
  assert.deepEqual((await withSpentCode.delete('/me')).body, { unlinkByHand: true });
});

test("Kakao's unlink is retried after a refusal or an outage, by one worker at a time", async () => {
  const twoWorkers = (on = context) => Promise.all([1, 2].map(() => sendDueUnlinks(on)));
  const state = async () => [kakaoApi.paths.length, await waitingUnlinks(), kakaoLinks.has('6001')];
  await (await providers.signIn(server, 'kakao', '6001')).delete('/me');

  await twoWorkers(withSettings({ KAKAO_ADMIN_KEY: 'rotated' }));
  assert.match(lastLogged(), /401 \(-401\)/);
  await twoWorkers();
  assert.deepEqual(await state(), [1, 1, true]);

  server.advance(MINUTE_MS + 1000);
  kakaoApi.outage = 502;
  await twoWorkers();
  assert.deepEqual(await state(), [2, 1, true]);

  server.advance(2 * MINUTE_MS + 1000);
  kakaoApi.outage = null;
  await twoWorkers();
  assert.deepEqual(await state(), [3, 0, false]);
});

test('an unlink is over when its member has left on their own, or has signed in again', async () => {
  for (const subject of ['6002', '6003'])
    await (await providers.signIn(server, 'kakao', subject)).delete('/me');
  kakaoLinks.delete('6002');
  assert.equal((await providers.signIn(server, 'kakao', '6003')).needsOnboarding, true);
  await sendDueUnlinks(context);
  assert.deepEqual(
    [kakaoApi.paths.length, await waitingUnlinks(), kakaoLinks.has('6003')],
    [1, 0, true],
  );
});

test('every call to a provider that has gone silent is given up, and none is lost', async () => {
  await (await joinWithApple('second-code')).delete('/me');
  await (await providers.signIn(server, 'kakao', '6004')).delete('/me');
  const proofs = [
    await kakaoCode(),
    ...(await Promise.all(['kakao', 'apple', 'google'].map(phoneProof))),
  ];

  for (const host of [kakao, kakaoApi, apple, google]) host.outage = 'silent';
  const [outcomes, withKnownKeys] = await Promise.all([
    Promise.all(proofs.map((proof) => attempt(proof))),
    providers.signIn(server, 'apple', '8002', { authorizationCode: 'third-code' }),
    sendDueUnlinks(context),
    sendDueUnlinks(context),
  ]);
  assert.deepEqual(outcomes, Array(4).fill('sign_in_failed'));
  assert.equal(withKnownKeys.needsOnboarding, true);
  assert.equal(await waitingUnlinks(), 2);

  kakaoApi.outage = apple.outage = null;
  server.advance(MINUTE_MS + 1000);
  await sendDueUnlinks(context);
  assert.deepEqual(
    [await waitingUnlinks(), appleGrants.size, kakaoLinks.has('6004')],
    [0, 0, false],
  );
});
