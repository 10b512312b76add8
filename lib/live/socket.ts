import {
  SOCKET_LIMITS,
  topicOf,
  type ClientMessage,
  type ServerMessage,
  type Subject,
} from '@/contract/live';
import { createSignal, type Signal } from '@/lib/signal';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const OPENING_MS = 10_000;
const SILENCE_MS = (SOCKET_LIMITS.heartbeatSeconds * 2 + 5) * 1000;

/** `connecting` is the first attempt only; retries stay `down` until one succeeds. */
export type LiveStatus = 'connecting' | 'open' | 'down';

export interface LiveSocket {
  status: Signal<LiveStatus>;
  /** Connects now, unless connected, and keeps reconnecting until `stop`. */
  start: () => void;
  stop: () => void;
  setToken: (token: string | null) => void;
  /** False when the socket is not open. Nothing is queued. */
  send: (message: ClientMessage) => boolean;
  /** Lasts across reconnects, until the returned function is called. */
  subscribe: (subject: Subject) => () => void;
  listen: (listener: (message: ServerMessage) => void) => () => void;
}

/** Doubles up to a cap. Half is random, so that a restarted server is not met by everyone at once. */
function retryDelay(failures: number): number {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return (ceiling * (1 + Math.random())) / 2;
}

function parseFrame(data: unknown): ServerMessage | null {
  try {
    return JSON.parse(String(data)) as ServerMessage | null;
  } catch {
    return null;
  }
}

export function createLiveSocket(url: string, onDrop: () => void): LiveSocket {
  const status = createSignal<LiveStatus>('connecting');
  const listeners = new Set<(message: ServerMessage) => void>();
  const topics = new Map<string, { subject: Subject; holders: number }>();
  let socket: WebSocket | undefined;
  let token: string | null = null;
  let failures = 0;
  /** The watchdog while there is a socket, and the next attempt while there is none. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(action: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function send(message: ClientMessage): boolean {
    if (!socket || socket.readyState !== WebSocket.OPEN) return false;
    socket.send(JSON.stringify(message));
    return true;
  }

  function stop(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
    status.set('down');
  }

  function drop(): void {
    stop();
    schedule(start, retryDelay(failures++));
    onDrop();
  }

  function start(): void {
    if (socket) return;
    socket = new WebSocket(url);
    schedule(drop, OPENING_MS);
    socket.onclose = drop;
    socket.onopen = () => {
      schedule(drop, SILENCE_MS);
      if (token) send({ type: 'auth', token });
      for (const { subject } of topics.values()) send({ type: 'subscribe', ...subject });
      status.set('open');
    };
    socket.onmessage = ({ data }) => {
      schedule(drop, SILENCE_MS);
      const message = parseFrame(data);
      if (!message) return;
      // A server that accepts and then hangs up must still be backed away from.
      if (message.type === 'heartbeat') failures = 0;
      for (const listener of [...listeners]) listener(message);
    };
  }

  return {
    status,
    start,
    stop,
    send,
    setToken(next) {
      if (next === token) return;
      token = next;
      send({ type: 'auth', token });
    },
    subscribe(subject) {
      const topic = topicOf(subject);
      const held = topics.get(topic) ?? { subject, holders: 0 };
      topics.set(topic, held);
      if (++held.holders === 1) send({ type: 'subscribe', ...subject });
      return () => {
        if (--held.holders > 0) return;
        topics.delete(topic);
        send({ type: 'unsubscribe', ...subject });
      };
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
