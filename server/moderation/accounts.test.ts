import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { packagePath } from '../paths';
import { httpClient } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { runCommand, startProcess } from '../testing/process';
import { everyRow } from '../testing/rows';
import { startTestServer, type TestServer } from '../testing/server';
import { addModerator, consoleAdvice, removeModerator, resetModerator } from './accounts';
import { newModerator, signInModerator } from './testing/moderator';

const FROM_SOURCE = [process.execPath, '--import', 'tsx', packagePath('server', 'main.ts')];

let server: TestServer;
before(async () => {
  server = await startTestServer({ settings: { TRUSTED_PROXIES: '127.0.0.1' } });
});
beforeEach(() => server.advance(61_000));
after(() => server.stop());

const signIn = (name, password, headers = {}) =>
  httpClient(server.url, headers).post('/moderator/api/session', { name, password });

test('the cookie is HttpOnly and Strict, and Secure behind https', async () => {
  const password = await addModerator(server.context, 'Cookie');
  const plain = (await signIn(' COOKIE ', `${password} `)).headers.get('set-cookie');
  assert.match(plain, /^moderator=.*; Path=\/moderator; HttpOnly; SameSite=Strict$/);
  const proxied = await signIn('cookie', password, { 'x-forwarded-proto': 'https' });
  assert.match(proxied.headers.get('set-cookie'), /; Secure/);
});

test('neither a password nor a session token is stored or logged', async () => {
  const { password, cookie } = await newModerator(server, 'secret');
  const kept = JSON.stringify([await everyRow(server.context.db), server.logLines]);
  for (const secret of [password, cookie.split('=')[1]]) assert.ok(!kept.includes(secret));
});

test('a wrong password and an unknown name get the same refusal', async () => {
  await addModerator(server.context, 'known');
  const wrong = await signIn('known', 'guess');
  assert.deepEqual([wrong.status, wrong.body.code], [401, 'sign_in_failed']);
  for (const password of ['guess', '']) {
    assert.deepEqual((await signIn('unknown', password)).body, wrong.body);
  }
});

test('guessing is limited by address, and locks nobody else out', async () => {
  const password = await addModerator(server.context, 'target');
  const stranger = { 'x-forwarded-for': '203.0.113.9' };
  for (let tries = 0; tries < 10; tries += 1) {
    assert.equal((await signIn('target', 'guess', stranger)).status, 401);
  }
  assert.equal((await signIn('target', password, stranger)).status, 429);
  assert.equal((await signIn('target', password)).status, 200);
  server.advance(61_000);
  assert.equal((await signIn('target', password, stranger)).status, 200);
});

test('a session ends at sign-out, reset or removal, and after 12 hours', async () => {
  const endings = {
    leaver: (moderator) => moderator.delete('/session'),
    reset: () => resetModerator(server.context, 'reset'),
    removed: () => removeModerator(server.context, 'removed'),
    sleeper: () => server.advance(12 * 3_600_000),
  };
  for (const [name, end] of Object.entries(endings)) {
    const moderator = await newModerator(server, name);
    assert.deepEqual((await moderator.get('/session')).body, { name });
    await end(moderator);
    assert.equal((await moderator.get('/session')).status, 401, name);
  }
});

test("a member's token is no cookie, and a sibling site cannot use a moderator's", async () => {
  const { token } = await server.member();
  const asMember = httpClient(server.url, { cookie: `moderator=${token}` });
  assert.equal((await asMember.get('/moderator/api/log')).status, 401);

  const { cookie } = await newModerator(server, 'framed');
  const sibling = httpClient(server.url, { cookie, 'sec-fetch-site': 'same-site' });
  assert.equal((await sibling.post('/moderator/api/items/retry')).status, 403);
});

test("sample mode's password is new at each start", async () => {
  const start = async () => /password: (\S+)/.exec(await consoleAdvice(server.context))[1];
  const [first, second] = [await start(), await start()];
  assert.equal((await signIn('sample', first)).status, 401);
  assert.equal((await signIn('sample', second)).status, 200);
});

test('live mode makes no account, and says how to add one', async (t) => {
  const live = await startTestServer({ mode: 'live' });
  t.after(live.stop);
  assert.match(await consoleAdvice(live.context), /moderator add NAME --live/);
  assert.deepEqual((await everyRow(live.context.db)).moderators, []);
});

test('a bad, taken or unknown name is refused with the cause', async () => {
  const { context } = server;
  await addModerator(context, '민지');
  await assert.rejects(addModerator(context, '민지'), /is a moderator already/);
  await assert.rejects(addModerator(context, 'two words'), /2 to 32 letters/);
  await assert.rejects(resetModerator(context, 'nobody'), /no moderator named nobody/);
  await assert.rejects(removeModerator(context, 'nobody'), /no moderator named nobody/);
});

test('the passwords that the command line prints open the console', async (t) => {
  const { settings, remove } = await createTestDatabase();
  const adding = runCommand(['moderator', 'add', 'jisoo'], settings, FROM_SOURCE);
  assert.equal(await adding.exited, 0, adding.output());
  const running = await startProcess([], settings, FROM_SOURCE);
  t.after(() => running.kill().then(remove));

  const [, samplePassword] = /moderator\/ +name: sample +password: (\S+)/.exec(running.output());
  await signInModerator(running.url, 'sample', samplePassword);
  const jisoo = await signInModerator(running.url, 'jisoo', /now: (\S+)/.exec(adding.output())[1]);
  const [{ moderator, action, detail }] = (await jisoo.get('/log')).body.items;
  assert.deepEqual([moderator, action, detail], [null, 'moderator_added', 'jisoo']);
});
