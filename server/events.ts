import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { ChangeName } from '@/contract/changes';
import type { Arrival } from '@/contract/live';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { MatchScore } from '@/contract/schemas/matches';
import type { ReactionCounts } from '@/contract/schemas/news';
import type { PollTally } from '@/contract/schemas/polls';
import type { PushMessage } from '@/contract/schemas/push';
import type { Relay } from './db/database';

/** Emitted after commit. As JSON a payload must stay under NOTIFY's 8,000 bytes. */
export interface EventPayloads {
  /** Emitted through `announceChanges`. */
  changed: ChangeName[];
  /** A published item is recent enough to announce. */
  'news.arrived': Arrival;
  /** Items are waiting to be written. */
  'news.queued': null;
  'glossary.changed': null;
  'reaction.counts': { newsItemId: string; reactionCounts: ReactionCounts };
  'poll.tally': PollTally;
  score: MatchScore;
  'chat.message': ChatMessage;
  /** For the open sockets of up to 200 members. */
  push: { userIds: string[]; message: PushMessage };
  /** The link to the other processes was down, so their events may have been missed. */
  gap: null;
}

type EventName = keyof EventPayloads;

export interface Events {
  /** Reaches this process's listeners at once, and every other process's soon after. */
  emit<Name extends EventName>(name: Name, payload: EventPayloads[Name]): void;
  /** Returns a function that stops listening. */
  on<Name extends EventName>(
    name: Name,
    listener: (payload: EventPayloads[Name]) => unknown,
  ): () => void;
}

export async function openEvents(relay: Relay | null, log: Logger): Promise<Events> {
  const local = new EventEmitter().setMaxListeners(0);
  const origin = randomUUID();

  await relay?.listen(
    (text) => {
      const [from, name, payload] = JSON.parse(text) as [string, EventName, unknown];
      if (from !== origin) local.emit(name, payload);
    },
    () => local.emit('gap', null),
  );

  return {
    emit(name, payload) {
      local.emit(name, payload);
      relay?.send(JSON.stringify([origin, name, payload]));
    },
    on<Name extends EventName>(name: Name, listener: (payload: EventPayloads[Name]) => unknown) {
      // The emitter has committed already, so a listener's failure must not become its own.
      const guarded = async (payload: EventPayloads[Name]): Promise<void> => {
        try {
          await listener(payload);
        } catch (err) {
          log.error({ err }, `A listener for ${name} failed`);
        }
      };
      local.on(name, guarded);
      return () => local.off(name, guarded);
    },
  };
}
