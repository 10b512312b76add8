import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { httpClient } from '../testing/client';
import { startTestServer } from '../testing/server';
import { nicknameFault, nicknameKey, tidyNickname } from './nicknames';
import { setSuspension } from './sanctions';

const SEEDED = { seed: 11, numRuns: 500 };
const faultOf = (typed) => nicknameFault(tidyNickname(typed), server.context.isAbusive);
const letter = fc.constantFrom(...'손흥민값ㅋabzXYZéØßΣ7_', '⚽', '👨‍👩‍👧‍👦', '❤️');
const letters = (minLength, maxLength) => fc.array(letter, { minLength, maxLength });

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function newcomer(name) {
  const proof = { provider: 'google', token: `sample:${name}` };
  const { token } = (await server.guest.post('/auth/social', proof)).body;
  return httpClient(server.url, { authorization: `Bearer ${token}` });
}
const check = async (caller, q) =>
  (await caller.get(`/nickname/check?${new URLSearchParams({ q })}`)).body;

test('a nickname is valid exactly when it shows 2 to 12 characters, in either Unicode form', () => {
  fc.assert(
    fc.property(letters(0, 16), fc.constantFrom('NFC', 'NFD'), (parts, form) => {
      const fits = parts.length >= 2 && parts.length <= 12;
      assert.equal(
        faultOf(` ${parts.join('').normalize(form)} `),
        fits ? null : 'nickname_invalid',
      );
    }),
    SEEDED,
  );
});

test('an invisible character anywhere inside makes a nickname invalid', () => {
  const invisible = fc.constantFrom(
    ...'\u200B\u200D\u2060\u3164\uFFA0\u115F\u2800\u202E\u00AD\0\n',
  );
  fc.assert(
    fc.property(letters(1, 5), invisible, letters(1, 5), (start, hidden, end) => {
      assert.equal(faultOf(`${start.join('')}a${hidden}a${end.join('')}`), 'nickname_invalid');
    }),
    SEEDED,
  );
  assert.equal(faultOf(`ab${'\u0301'.repeat(30)}`), 'nickname_invalid');
});

test('case, Unicode form, width and spacing make no new nickname', () => {
  const widen = (text) =>
    text.replace(/[!-~]/g, (narrow) => String.fromCharCode(narrow.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(letters(2, 12), (parts) => {
      const name = parts.join('');
      const variants = [name.toUpperCase(), name.normalize('NFD'), widen(name), parts.join(' ')];
      for (const variant of variants) assert.equal(nicknameKey(variant), nicknameKey(name));
    }),
    SEEDED,
  );
  assert.notEqual(nicknameKey('손흥민'), nicknameKey('손흥만'));
});

test('no text at all makes the nickname rules throw', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      const nickname = tidyNickname(typed);
      if (faultOf(nickname) === null) assert.notEqual(nicknameKey(nickname), '');
    }),
    SEEDED,
  );
});

test('onboarding makes the profile, and until then nothing can be posted', async () => {
  const fan = await newcomer('first');
  const { id } = await server.storeItem();
  const comment = { targetType: 'news', targetId: id, body: '첫 댓글' };
  assert.equal((await fan.get('/me')).body.nickname, null);
  assert.equal((await fan.post('/comments', comment)).body.code, 'onboarding_required');
  assert.equal((await fan.put('/me', { teamId: 'arsenal' })).body.code, 'nickname_invalid');

  const { body } = await fan.put('/me', {
    nickname: ' 북런던 '.normalize('NFD'),
    teamId: 'arsenal',
  });
  assert.deepEqual([body.nickname, body.teamId, body.status], ['북런던', 'arsenal', 'active']);
  assert.deepEqual((await fan.get('/me')).body, body);
  assert.equal((await fan.post('/comments', comment)).status, 200);
});

test('an edit changes only what it names', async () => {
  const fan = await server.member('바꿀사람', 'arsenal');
  assert.equal((await fan.put('/me', { nickname: '바꾼사람' })).body.teamId, 'arsenal');
  const { body } = await fan.put('/me', { teamId: null });
  assert.deepEqual([body.nickname, body.teamId], ['바꾼사람', null]);
  assert.equal((await fan.put('/me', { teamId: 'everton' })).status, 400);
  assert.equal((await check(server.guest, '바꿀사람')).available, true);
});

test('a nickname that would be refused today does not stop a change of team', async () => {
  const fan = await server.member('운영자7');
  assert.equal((await fan.put('/me', { teamId: 'chelsea' })).body.teamId, 'chelsea');
  assert.equal((await fan.put('/me', { nickname: '운영자7', teamId: null })).body.teamId, null);
  assert.equal((await fan.put('/me', {})).status, 200);
});

test('the check and the save agree on each refusal', async () => {
  const owner = await server.member('Kop끝');
  const fan = await newcomer('second');
  const refusals = [
    ['', 400, 'nickname_invalid'],
    ['손', 400, 'nickname_invalid'],
    ['가'.repeat(13), 400, 'nickname_invalid'],
    ['\u3164\u3164', 400, 'nickname_invalid'],
    ['01023456789', 400, 'personal_data'],
    ['ＫＯＰ끝'.normalize('NFD'), 409, 'nickname_taken'],
    ['씨발놈', 400, 'abusive_text'],
    ...['운영 자', '운영자1', '[공식]운영팀', '관.리.자', 'ＡＤＭＩＮ_7'].map((name) => [
      name,
      409,
      'nickname_reserved',
    ]),
  ];
  for (const [nickname, status, code] of refusals) {
    assert.deepEqual(await check(fan, nickname), { available: false, code });
    const saved = await fan.put('/me', { nickname, teamId: null });
    assert.deepEqual([saved.status, saved.body.code], [status, code]);
  }
  assert.deepEqual(await check(owner, 'KOP끝'), { available: true, code: null });
  assert.equal((await check(fan, 'badminton')).available, true);
  assert.equal((await owner.put('/me', { nickname: 'KOP끝' })).body.nickname, 'KOP끝');
});

test('of several racing for a nickname, one gets it', async () => {
  const fans = await Promise.all(['a', 'b', 'c', 'd'].map(newcomer));
  const replies = await Promise.all(fans.map((fan) => fan.put('/me', { nickname: '선착순' })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409]);
});

test('a suspension shows in the profile, stops edits, and ends by itself or by reinstatement', async () => {
  const fan = await server.member();
  const { db, clock } = server.context;
  const suspend = () => setSuspension(db, fan.userId, new Date(clock().getTime() + 60_000));
  const status = async () => (await fan.get('/me')).body.status;

  await suspend();
  assert.equal(await status(), 'suspended');
  assert.equal((await fan.put('/me', { nickname: '새이름' })).status, 403);
  await setSuspension(db, fan.userId, null);
  assert.equal(await status(), 'active');
  await suspend();
  server.advance(61_000);
  assert.equal(await status(), 'active');
});
