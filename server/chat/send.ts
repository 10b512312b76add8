import { CHAT_INTERVAL_SECONDS, CHAT_MAX_LENGTH } from '@/contract/limits';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { ActiveMember } from '../accounts/guards';
import { postableText } from '../comments/text-check';
import type { Context } from '../context';
import { chatMessages } from '../db/schema/chat';
import { type RateLimit, spend } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { newId } from '../ids';
import { requireMatch } from '../matches/queries';
import { isLive } from '../matches/rules';

const CHAT_RATE: RateLimit = {
  action: 'chat',
  most: 1,
  perSeconds: CHAT_INTERVAL_SECONDS,
  refusal: 'chat_rate',
};
/** Holds 200 family emoji, and keeps the event within what reaches other processes. */
const MOST_BYTES = 6000;

export async function sendChat(
  { db, events, clock }: Context,
  { userId: authorId, nickname, teamId }: ActiveMember,
  { matchId, body: typed }: { matchId: string; body: string },
): Promise<ChatMessage> {
  const sentAt = clock();
  const body = postableText(typed.replace(/\s+/g, ' '), CHAT_MAX_LENGTH);
  if (Buffer.byteLength(body) > MOST_BYTES) throw new Refusal('body_too_long');
  if (!isLive(await requireMatch(db, matchId), sentAt)) throw new Refusal('chat_closed');
  // Last, so that a message refused for another reason costs no wait.
  await spend(db, CHAT_RATE, authorId, sentAt);

  const row = { id: newId(), matchId, authorId, body, sentAt };
  await db.insert(chatMessages).values(row);
  const message = { ...row, nickname, teamId, sentAt: sentAt.toISOString() };
  events.emit('chat.message', message);
  return message;
}
