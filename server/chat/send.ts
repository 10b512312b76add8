import { CHAT_INTERVAL_SECONDS, CHAT_MAX_LENGTH } from '@/contract/limits';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { ActiveMember } from '../accounts/guards';
import { holdAccount } from '../accounts/profiles';
import { postableText } from '../comments/text-check';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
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

/** Gives the message's id. A draft that was stored before is not stored or announced again. */
export async function sendChat(
  { db, events, clock, isAbusive }: Context,
  { userId: authorId, nickname, teamId }: ActiveMember,
  { matchId, body: typed, draftId }: { matchId: string; body: string; draftId?: string },
): Promise<Pick<ChatMessage, 'id'>> {
  const sentAt = clock();
  const body = postableText(typed.replace(/\s+/g, ' '), CHAT_MAX_LENGTH, isAbusive);
  if (Buffer.byteLength(body) > MOST_BYTES) throw new Refusal('body_too_long');
  if (!isLive(await requireMatch(db, matchId), sentAt)) throw new Refusal('chat_closed');

  const row = { id: newId(), matchId, authorId, body, sentAt };
  const stored = await inTransaction(db, async (tx) => {
    await holdAccount(tx, authorId);
    const [kept] = await tx
      .insert(chatMessages)
      .values({ ...row, draftId })
      .onConflictDoUpdate({
        target: [chatMessages.authorId, chatMessages.draftId],
        set: { authorId },
      })
      .returning({ id: chatMessages.id });
    // Last, so that a message refused for another reason costs no wait.
    if (kept!.id === row.id) await spend(tx, CHAT_RATE, authorId, sentAt);
    return kept!;
  });
  if (stored.id === row.id) {
    events.emit('chat.message', { ...row, nickname, teamId, sentAt: sentAt.toISOString() });
  }
  return stored;
}
