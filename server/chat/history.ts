import { subHours } from 'date-fns/subHours';
import { and, desc, eq, inArray, lte, not } from 'drizzle-orm';
import { CHAT_KEPT_HOURS } from '@/contract/limits';
import type { ChatMessage } from '@/contract/schemas/chat';
import type { List } from '@/contract/schemas/common';
import { notBlockedBy } from '../comments/blocks';
import { isHidden } from '../comments/posts';
import { isInReview } from '../comments/review';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { chatMessages } from '../db/schema/chat';
import { matches } from '../db/schema/matches';
import { beyondCursor, cursorAt, pageOf, wholeList } from '../http/paging';
import { requireMatch } from '../matches/queries';

const CHAT_PAGE_SIZE = 100;
const DELETED_USER = 'deleted user';

/** Newest first, without the messages of anyone whom the reader has blocked. */
export async function chatHistory(
  { db, clock }: Context,
  matchId: string,
  readerId: string | undefined,
  cursor: string | undefined,
): Promise<List<ChatMessage>> {
  const { liveUntil } = await requireMatch(db, matchId);
  if (!liveUntil || liveUntil <= subHours(clock(), CHAT_KEPT_HOURS)) return wholeList([]);

  const { id, sentAt, authorId, body } = chatMessages;
  const rows = await db
    .select({ id, sentAt, authorId, body, nickname: users.nickname, teamId: users.teamId })
    .from(chatMessages)
    .leftJoin(users, eq(users.id, authorId))
    .where(
      and(
        eq(chatMessages.matchId, matchId),
        eq(chatMessages.status, 'visible'),
        beyondCursor([sentAt, id], 'older', cursor),
        notBlockedBy(readerId, authorId),
      ),
    )
    .orderBy(desc(sentAt), desc(id))
    .limit(CHAT_PAGE_SIZE + 1);

  const page = pageOf(rows, (row) => cursorAt(row.sentAt, row.id), CHAT_PAGE_SIZE);
  const items = page.items.map((row) => ({
    ...row,
    matchId,
    nickname: row.nickname ?? DELETED_USER,
    sentAt: row.sentAt.toISOString(),
  }));
  return { ...page, items };
}

export async function hiddenChatIds({ db }: Context, matchId: string): Promise<string[]> {
  const rows = await db
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .where(and(eq(chatMessages.matchId, matchId), isHidden(chatMessages)));
  return rows.map(({ id }) => id);
}

/** A message that waits for a verdict stays for the moderators. */
export async function removeOldChat({ db, clock }: Context): Promise<void> {
  const longOver = db
    .select({ id: matches.id })
    .from(matches)
    .where(lte(matches.liveUntil, subHours(clock(), CHAT_KEPT_HOURS)));
  await db
    .delete(chatMessages)
    .where(and(inArray(chatMessages.matchId, longOver), not(isInReview('chat'))));
}
