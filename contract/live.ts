import type { ChangeName } from './changes';
import type { ErrorBody } from './errors';
import type { Category } from './kinds';
import type { ChatMessage } from './schemas/chat';
import type { MatchScore } from './schemas/matches';
import type { ReactionCounts } from './schemas/news';
import type { PollTally } from './schemas/polls';
import type { PushMessage } from './schemas/push';
import type { TeamId } from './teams';

export const SOCKET_LIMITS = {
  frameBytes: 8192,
  messagesPerSecond: 40,
  subscriptions: 100,
  /** Unsent bytes after which a slow reader is dropped. */
  backlogBytes: 256 * 1024,
  heartbeatSeconds: 25,
} as const;

export type Subject = { matchId: string } | { pollId: string } | { newsItemId: string };

/** Each frame on `/live` is one of these, as JSON. */
export type ClientMessage =
  | { type: 'auth'; token: string | null }
  | ({ type: 'subscribe' | 'unsubscribe' } & Subject)
  /** `ref` comes back in the answer. The same `draftId` again stores no second message. */
  | { type: 'chat.send'; matchId: string; body: string; ref?: string; draftId?: string };

export interface Arrival {
  id: string;
  position: string;
  category: Category;
  teamIds: TeamId[];
}

export type ServerMessage =
  /** To every socket. */
  | { type: 'new.items'; count: number; items: Arrival[] }
  /** To every socket. One that hears nothing for two beats should reconnect. */
  | { type: 'heartbeat' }
  | { type: 'changed'; names: ChangeName[] }
  /** To every socket: the items whose comments changed, each with its count, by id. */
  | { type: 'comment.counts'; counts: Record<string, number> }
  | { type: 'reaction.counts'; newsItemId: string; reactionCounts: ReactionCounts }
  | ({ type: 'poll.tally' } & PollTally)
  | ({ type: 'score' } & MatchScore)
  | ({ type: 'chat.message' } & ChatMessage)
  /** From here on nothing about the subject is missed; fetch what came before. */
  | ({ type: 'subscribed' } & Subject)
  /** To the sender of the `chat.send` with this `ref`. */
  | { type: 'chat.sent'; ref?: string; id: string }
  | ({ type: 'push' } & PushMessage)
  | ({ type: 'error'; ref?: string } & ErrorBody);

export function topicOf(subject: Subject): string {
  if ('matchId' in subject) return `match:${subject.matchId}`;
  if ('pollId' in subject) return `poll:${subject.pollId}`;
  return `news:${subject.newsItemId}`;
}
