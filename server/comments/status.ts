import { and, eq } from 'drizzle-orm';
import type { CommentStatus } from '@/contract/kinds';
import type { Thread } from '@/contract/schemas/comments';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import { type CommentRow, comments, reports } from '../db/schema/comments';
import { found, Refusal } from '../http/refusal';
import { changeCounts } from '../news/counts';

/** Only news items keep a count. It counts the visible comments. */
export async function changeCommentCount(tx: Database, thread: Thread, by: number): Promise<void> {
  if (thread.targetType !== 'news' || by === 0) return;
  await changeCounts(tx, thread.targetId, { comments: by });
}

export async function lockComment(tx: Database, commentId: string): Promise<CommentRow> {
  const [row] = await tx.select().from(comments).where(eq(comments.id, commentId)).for('update');
  return found(row);
}

export function countOpenReports(tx: Database, commentId: string): Promise<number> {
  return tx.$count(reports, and(eq(reports.commentId, commentId), eq(reports.state, 'open')));
}

/**
 * Hides, restores or deletes a comment, and keeps the counts right. Call it in a transaction.
 * What its author deleted stays deleted. Returns the comment as it now is.
 */
export async function setCommentStatus(
  tx: Database,
  commentId: string,
  status: CommentStatus,
): Promise<CommentRow> {
  const before = await lockComment(tx, commentId);
  if (before.status === 'deleted' || before.status === status) return before;
  await tx.update(comments).set({ status }).where(eq(comments.id, commentId));
  const by = Number(status === 'visible') - Number(before.status === 'visible');
  await changeCommentCount(tx, before, by);
  return { ...before, status };
}

export function deleteOwnComment({ db }: Context, userId: string, id: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    if ((await lockComment(tx, id)).authorId !== userId) throw new Refusal('forbidden');
    await setCommentStatus(tx, id, 'deleted');
    // Moderators still need the words of a comment that was reported.
    if ((await countOpenReports(tx, id)) > 0) return;
    await tx.update(comments).set({ body: '' }).where(eq(comments.id, id));
  });
}

/** Removes every comment of a member, with the reports about them, and lowers the counts. */
export async function removeComments(tx: Database, authorId: string): Promise<void> {
  const { targetType, targetId, status } = comments;
  const removed = await tx
    .delete(comments)
    .where(eq(comments.authorId, authorId))
    .returning({ targetType, targetId, status });
  const counted = new Map<string, number>();
  for (const row of removed) {
    if (row.targetType !== 'news' || row.status !== 'visible') continue;
    counted.set(row.targetId, (counted.get(row.targetId) ?? 0) + 1);
  }
  // In one order, so that two deletions do not each hold an item that the other needs.
  for (const itemId of [...counted.keys()].sort()) {
    await changeCounts(tx, itemId, { comments: -counted.get(itemId)! });
  }
}
