import { type ClientMessage, SOCKET_LIMITS, type Subject, topicOf } from '@/contract/live';
import { asActiveMember } from '../accounts/guards';
import { viewerForToken } from '../accounts/sessions';
import { sendChat } from '../chat/send';
import type { Context } from '../context';
import { Refusal, refusalFor } from '../http/refusal';
import { type Broadcaster, type Listener, sendTo } from './broadcaster';
import { EVERYONE } from './changes';
import { parseClientMessage } from './client-message';

export const memberTopic = (userId: string): string => `member:${userId}`;

const POLICY_VIOLATION = 1008;
/** Large enough for a reconnecting client to renew every subscription at once. */
const BURST: number = SOCKET_LIMITS.subscriptions + SOCKET_LIMITS.messagesPerSecond;

/** One socket's subscriptions, sign-in and message budget. */
export class LiveSession {
  private readonly subjects = new Set<string>();
  private token: string | null = null;
  private ownTopic: string | null = null;
  private budget = BURST;
  private budgetAt = performance.now();
  private handling: Promise<void> = Promise.resolve();
  private ended = false;

  constructor(
    private readonly context: Context,
    private readonly broadcaster: Broadcaster,
    private readonly listener: Listener,
  ) {
    broadcaster.join(EVERYONE, listener);
  }

  receive(frame: string): void {
    if (this.ended) return;
    if (!this.spendBudget()) return this.drop('Too many messages');
    const message = parseClientMessage(frame);
    if (message) this.enqueue(message);
    else this.drop('Malformed message');
  }

  answerPing(data: Buffer): void {
    const backedUp = this.listener.stream.writableLength > SOCKET_LIMITS.backlogBytes;
    if (backedUp || !this.spendBudget()) this.drop('Too many pings');
    else this.listener.webSocket.pong(data);
  }

  /** Messages are handled in order, so that one sent right after `auth` is a member's. */
  enqueue(message: ClientMessage): void {
    this.handling = this.handling
      .then(() => (this.ended && message.type !== 'chat.send' ? undefined : this.handle(message)))
      .catch((err: unknown) => {
        const refusal = refusalFor(err);
        if (!refusal) this.context.log.error({ err }, 'A socket message failed');
        const ref = message.type === 'chat.send' ? message.ref : undefined;
        sendTo(this.listener, {
          type: 'error',
          ref,
          ...(refusal ?? new Refusal('unavailable')).body,
        });
      });
  }

  end(): void {
    this.ended = true;
    this.setOwnTopic(null);
    for (const topic of [EVERYONE, ...this.subjects]) this.broadcaster.leave(topic, this.listener);
  }

  private drop(reason: string): void {
    this.end();
    this.listener.webSocket.close(POLICY_VIOLATION, reason);
    this.listener.stream.destroySoon();
  }

  private spendBudget(): boolean {
    const now = performance.now();
    const earned = ((now - this.budgetAt) / 1000) * SOCKET_LIMITS.messagesPerSecond;
    this.budget = Math.min(this.budget + earned, BURST) - 1;
    this.budgetAt = now;
    return this.budget >= 0;
  }

  private async handle(message: ClientMessage): Promise<void> {
    switch (message.type) {
      case 'auth':
        return this.signIn(message.token);
      case 'subscribe':
        return this.subscribe(message);
      case 'unsubscribe':
        this.subjects.delete(topicOf(message));
        return this.broadcaster.leave(topicOf(message), this.listener);
      case 'chat.send': {
        // Looked up each time, so that a suspension or a sign-out applies at once.
        const viewer = this.token === null ? null : await viewerForToken(this.context, this.token);
        const { id } = await sendChat(this.context, asActiveMember(viewer), message);
        return sendTo(this.listener, { type: 'chat.sent', ref: message.ref, id });
      }
    }
  }

  private subscribe(subject: Subject): void {
    const topic = topicOf(subject);
    if (!this.subjects.has(topic) && this.subjects.size >= SOCKET_LIMITS.subscriptions) {
      throw new Refusal(
        'too_large',
        `A socket has at most ${SOCKET_LIMITS.subscriptions} subscriptions`,
      );
    }
    this.subjects.add(topic);
    this.broadcaster.join(topic, this.listener);
    sendTo(this.listener, { ...subject, type: 'subscribed' });
  }

  private async signIn(token: string | null): Promise<void> {
    this.token = token;
    const viewer = token === null ? null : await viewerForToken(this.context, token);
    this.setOwnTopic(viewer && !this.ended ? memberTopic(viewer.userId) : null);
    if (token !== null && !viewer) throw new Refusal('sign_in_required');
  }

  private setOwnTopic(topic: string | null): void {
    if (this.ownTopic) this.broadcaster.leave(this.ownTopic, this.listener);
    if (topic) this.broadcaster.join(topic, this.listener);
    this.ownTopic = topic;
  }
}
