import { and, desc, eq } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { MemberAlert } from '@/contract/schemas/accounts';
import { about, isAbout, POST_BODY, type PostRef } from '../comments/posts';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { chatMessages } from '../db/schema/chat';
import { comments } from '../db/schema/comments';
import { memberAlerts } from '../db/schema/moderation';
import { announceChanges } from '../live/changes';
import { holdAccounts } from './profiles';

/**
 * Leaves a member the latest word on a post or, without one, on their suspension. A null cause takes
 * back what they have not read yet. Announce `member:<id>` after commit.
 */
export async function replaceAlert(
  tx: Database,
  userId: string,
  post: PostRef | null,
  cause: MemberAlert['cause'] | null,
): Promise<void> {
  const sameMatter = post ? isAbout(memberAlerts, post) : eq(memberAlerts.cause, 'suspended');
  await tx.delete(memberAlerts).where(and(eq(memberAlerts.userId, userId), sameMatter));
  if (!cause || (await holdAccounts(tx, [userId])).length === 0) return;
  await tx.insert(memberAlerts).values({ userId, cause, ...(post && about(post)) });
}

/** The newest page. Older ones follow as these are read. */
export async function unreadAlerts(db: Database, userId: string): Promise<MemberAlert[]> {
  const { id, cause, commentId, chatMessageId } = memberAlerts;
  const rows = await db
    .select({ id, cause, commentId, body: POST_BODY })
    .from(memberAlerts)
    .leftJoin(comments, eq(comments.id, commentId))
    .leftJoin(chatMessages, eq(chatMessages.id, chatMessageId))
    .where(eq(memberAlerts.userId, userId))
    .orderBy(desc(id))
    .limit(PAGE_SIZE);
  return rows.map(({ commentId, body, ...alert }) => ({
    ...alert,
    post: body === null ? null : { kind: commentId ? 'comment' : 'chat', body },
  }));
}

export async function dismissAlert(
  { db, events }: Context,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .delete(memberAlerts)
    .where(and(eq(memberAlerts.id, id), eq(memberAlerts.userId, userId)));
  announceChanges(events, `member:${userId}`);
}
