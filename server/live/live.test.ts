import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { SOCKET_LIMITS } from '@/contract/live';
import { eventually } from '../testing/client';
import { startTestServer, type TestServer } from '../testing/server';
import { parseClientMessage } from './client-message';

let server: TestServer;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const chat = (matchId, body) => ({
  id: 'c',
  matchId,
  authorId: null,
  nickname: '팬',
  teamId: null,
  body,
  sentAt: '',
});

test('every socket hears of new items', async () => {
  const socket = await server.socket();
  const { id } = await server.storeItem({ clubIds: ['chelsea'] });
  const { count, items } = await socket.next('new.items');
  assert.deepEqual([count, items[0].id, items[0].teamIds], [1, id, ['chelsea']]);
});

test('a batch keeps every chat message in order and only the newest score', async () => {
  const [socket, other] = [await server.socket(), await server.socket()];
  await socket.subscribe({ matchId: 'm1' });
  await other.subscribe({ matchId: 'm2' });
  for (const minute of [1, 2, 3]) {
    server.context.events.emit('score', { matchId: 'm1', minute } as never);
    server.context.events.emit('chat.message', chat('m1', `${minute}분`));
  }
  await eventually(() => socket.heard.length === 4);
  assert.deepEqual(
    socket.heard.map((message) => message.body ?? message.minute),
    ['1분', '2분', 3, '3분'],
  );
  assert.deepEqual(other.heard, []);
});

test("a push reaches its member's sockets alone", async () => {
  const [fan, rival] = [await server.member(), await server.member()];
  const sockets = [await server.socket(fan.token), await server.socket(rival.token)];
  for (const socket of sockets) await socket.subscribe({ pollId: 'p' });
  const message = { id: 'n', title: '제목', body: '내용', path: '/' };
  server.context.events.emit('push', { userIds: [fan.userId], message });
  assert.equal((await sockets[0].next('push')).title, '제목');
  assert.deepEqual(sockets[1].heard, []);
});

test('a guest cannot chat, and an ended token is said to be so', async () => {
  const socket = await server.socket();
  socket.send({ type: 'chat.send', matchId: 'm1', body: '안녕', ref: 'r1' });
  const { code, ref } = await socket.next('error');
  assert.deepEqual([code, ref], ['sign_in_required', 'r1']);
  socket.send({ type: 'auth', token: 'ended' });
  assert.equal((await socket.next('error')).code, 'sign_in_required');
});

const MISBEHAVIOUR = {
  malformed: (socket) => socket.webSocket.send('{"type":'),
  oversized: (socket) => socket.webSocket.send('x'.repeat(SOCKET_LIMITS.frameBytes + 1)),
  flooding: (socket) => {
    for (let sent = 0; sent < 2000; sent += 1) socket.send({ type: 'unsubscribe', pollId: 'p' });
  },
};

for (const [name, misbehave] of Object.entries(MISBEHAVIOUR)) {
  test(`a client that is ${name} is dropped, and the others carry on`, async () => {
    const [bystander, socket] = [await server.socket(), await server.socket()];
    misbehave(socket);
    await eventually(() => socket.webSocket.readyState === socket.webSocket.CLOSED);
    assert.equal((await bystander.subscribe({ pollId: 'p' })).pollId, 'p');
  });
}

test('a socket is refused more subscriptions than the limit', async () => {
  const socket = await server.socket();
  for (let n = 0; n <= SOCKET_LIMITS.subscriptions; n += 1)
    socket.send({ type: 'subscribe', pollId: `p${n}` });
  assert.equal((await socket.next('error')).code, 'too_large');
  assert.equal(socket.heard.length, SOCKET_LIMITS.subscriptions);
});

test('a client that stops reading is dropped instead of being buffered for', async () => {
  const [slow, quick] = [await server.socket(), await server.socket()];
  for (const socket of [slow, quick]) await socket.subscribe({ matchId: 'busy' });
  slow.webSocket.pause();
  // 24 MB, which is more than the kernel's buffers at both ends take.
  for (let round = 0; round < 12; round += 1) {
    server.context.events.emit('chat.message', chat('busy', 'x'.repeat(2_000_000)));
    await quick.next('chat.message');
  }
  slow.webSocket.resume();
  await once(slow.webSocket, 'close');
  assert.ok(slow.heard.length < 12);
});

test('no frame makes the parser throw, and only known fields get through', () => {
  const message = fc.record({
    type: fc.constantFrom('auth', 'subscribe', 'unsubscribe', 'chat.send', 'score'),
    ...Object.fromEntries(
      ['token', 'matchId', 'pollId', 'body', 'extra'].map((key) => [
        key,
        fc.oneof(fc.stringMatching(/^\w+$/), fc.jsonValue()),
      ]),
    ),
  });
  const frames = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    message.map((value) => JSON.stringify(value)),
  );
  fc.assert(
    fc.property(frames, (frame) => {
      const parsed = parseClientMessage(frame);
      if (parsed === null) return;
      assert.ok(parsed.type !== 'score' && !('extra' in parsed));
      assert.ok(
        Object.values(parsed).every((value) => value === null || typeof value === 'string'),
      );
    }),
    { seed: 11, numRuns: 1000 },
  );
});
