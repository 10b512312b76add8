import { createLiveSocket } from './socket';

let sockets;

class FakeSocket {
  static OPEN = 1;
  readyState = 0;
  sent = [];
  constructor() {
    sockets.push(this);
  }
  send(frame) {
    this.sent.push(JSON.parse(frame));
  }
  close() {
    this.readyState = 3;
  }
  accept() {
    this.readyState = FakeSocket.OPEN;
    this.onopen();
    return this;
  }
  deliver(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

function started() {
  const live = createLiveSocket('ws://server.test/live', jest.fn());
  live.start();
  return live;
}

function millisecondsToNextAttempt() {
  const before = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - before;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeSocket;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a subject is subscribed once, until its last holder lets go', () => {
  const live = started();
  const socket = sockets[0].accept();
  const [first, second] = [live.subscribe({ pollId: 'p' }), live.subscribe({ pollId: 'p' })];
  first();
  expect(socket.sent).toEqual([{ type: 'subscribe', pollId: 'p' }]);
  second();
  expect(socket.sent.at(-1)).toEqual({ type: 'unsubscribe', pollId: 'p' });
});

test('a reconnect signs in first, then renews what is still held', () => {
  const live = started();
  live.setToken('secret');
  live.subscribe({ matchId: 'm' });
  live.subscribe({ pollId: 'p' })();
  sockets[0].accept();
  millisecondsToNextAttempt();
  expect(live.status.get()).toBe('down');
  expect(live.send({ type: 'chat.send', matchId: 'm', body: '골' })).toBe(false);
  expect(sockets[1].accept().sent).toEqual([
    { type: 'auth', token: 'secret' },
    { type: 'subscribe', matchId: 'm' },
  ]);
  expect(live.status.get()).toBe('open');
});

test('retries back off to half a minute, and start over after a heartbeat', () => {
  started();
  for (const ceiling of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const waited = millisecondsToNextAttempt();
    expect(waited).toBeGreaterThanOrEqual(ceiling / 2);
    expect(waited).toBeLessThanOrEqual(ceiling);
  }
  sockets.at(-1).accept().deliver({ type: 'heartbeat' });
  expect(millisecondsToNextAttempt()).toBeLessThanOrEqual(1000);
});

test('a socket that misses two heartbeats is replaced', () => {
  started();
  const socket = sockets[0].accept();
  jest.advanceTimersByTime(50_000);
  socket.deliver({ type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(6000);
  expect(sockets).toHaveLength(2);
});

test('a frame that is not JSON is passed over', () => {
  const listener = jest.fn();
  started().listen(listener);
  sockets[0].accept().onmessage({ data: '<html>' });
  sockets[0].deliver({ type: 'heartbeat' });
  expect(listener.mock.calls).toEqual([[{ type: 'heartbeat' }]]);
});

test('a stopped socket stays closed', () => {
  started().stop();
  jest.advanceTimersByTime(120_000);
  expect(sockets).toHaveLength(1);
});
