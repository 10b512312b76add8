import type { Socket } from 'node:net';
import * as ws from 'ws';
import { type ServerMessage, SOCKET_LIMITS } from '@/contract/live';

/** The pause after writing to a topic's sockets, left for other work. A quiet topic has no wait. */
const BATCH_MS = 50;

const { Sender } = ws as unknown as {
  Sender: { frame(data: Buffer, options: object): Buffer[] };
};

function frameOf(message: ServerMessage): Buffer[] {
  return Sender.frame(Buffer.from(JSON.stringify(message)), { fin: true, opcode: 1 });
}

export interface Listener {
  webSocket: ws.WebSocket;
  /** The connection under the WebSocket. */
  stream: Socket;
}

/** A reader who has fallen too far behind is dropped, so that nobody's backlog grows. */
function write({ webSocket, stream }: Listener, frames: Buffer): void {
  if (webSocket.readyState !== webSocket.OPEN) return;
  if (stream.writableLength > SOCKET_LIMITS.backlogBytes) webSocket.terminate();
  else stream.write(frames);
}

export function sendTo(listener: Listener, message: ServerMessage): void {
  write(listener, Buffer.concat(frameOf(message)));
}

interface Topic {
  listeners: Set<Listener>;
  waiting: ServerMessage[];
  flushedAt: number;
}

/**
 * Sends messages to a topic's sockets. The cost is in the system calls, so the messages of a batch
 * are framed once and reach each socket in one write, still as a frame each.
 */
export class Broadcaster {
  private readonly topics = new Map<string, Topic>();

  join(name: string, listener: Listener): void {
    const topic = this.topics.get(name) ?? {
      listeners: new Set(),
      waiting: [],
      flushedAt: -Infinity,
    };
    this.topics.set(name, topic);
    topic.listeners.add(listener);
  }

  leave(name: string, listener: Listener): void {
    const topic = this.topics.get(name);
    topic?.listeners.delete(listener);
    if (topic?.listeners.size === 0) this.topics.delete(name);
  }

  send(name: string, message: ServerMessage): void {
    const topic = this.topics.get(name);
    if (topic?.waiting.push(message) !== 1) return;
    const wait = Math.max(0, topic.flushedAt + BATCH_MS - performance.now());
    setTimeout(() => flush(topic), wait).unref();
  }
}

const SNAPSHOTS = new Set<ServerMessage['type']>(['score', 'poll.tally', 'reaction.counts']);

/** Only the newest snapshot matters, and arrivals and changes are announced together. */
function condense(messages: ServerMessage[]): ServerMessage[] {
  const newestOfType = new Map(messages.map((message) => [message.type, message]));
  return messages.flatMap((message): ServerMessage[] => {
    const newest = newestOfType.get(message.type) === message;
    if (message.type !== 'new.items' && message.type !== 'changed')
      return newest || !SNAPSHOTS.has(message.type) ? [message] : [];
    if (!newest) return [];
    if (message.type === 'changed') {
      const names = messages.flatMap((each) => (each.type === 'changed' ? each.names : []));
      return [{ ...message, names: [...new Set(names)] }];
    }
    const items = messages.flatMap((each) => (each.type === 'new.items' ? each.items : []));
    return [{ ...message, count: items.length, items }];
  });
}

function flush(topic: Topic): void {
  const frames = Buffer.concat(condense(topic.waiting.splice(0)).flatMap(frameOf));
  for (const listener of topic.listeners) write(listener, frames);
  topic.flushedAt = performance.now();
}
