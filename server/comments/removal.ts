import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { ChangeName } from '@/contract/changes';
import { changeOfThread } from '@/contract/threads';
import { replaceAlert } from '../accounts/alerts';
import { holdAccount } from '../accounts/profiles';
import type { Context } from '../context';
import { among, type Database, inTransaction } from '../db/database';
import { comments, reports } from '../db/schema/comments';
import { Refusal } from '../http/refusal';
import { announceChanges } from '../live/changes';
import { countComments, lockPost, setPostStatus } from './posts';
import { countOpenReports, eraseIfDeleted, isOpen } from './review';

export async function deleteOwnComment(
  context: Context,
  userId: string,
  id: string,
): Promise<void> {
  const changes = await inTransaction(context.db, async (tx): Promise<ChangeName[]> => {
    await holdAccount(tx, userId);
    const comment = await lockPost(tx, { kind: 'comment', id });
    if (comment.authorId !== userId) throw new Refusal('forbidden');
    await replaceAlert(tx, userId, comment, null);
    const isReported = (await countOpenReports(tx, comment)) > 0;
    const changes = await setPostStatus(tx, comment, 'deleted');
    if (isReported) return [...changes, 'console:reports'];
    await eraseIfDeleted(tx, id);
    return changes;
  });
  announceChanges(context.events, ...changes);
}

/** Removes up to `most` of a member's comments, with the reports about them, and lowers the counts. */
export async function removeComments(
  tx: Database,
  authorId: string,
  most?: number,
): Promise<ChangeName[]> {
  const { id, targetType, targetId, status } = comments;
  const own = tx.select({ id }).from(comments).where(eq(comments.authorId, authorId));
  const removed = await tx
    .delete(comments)
    .where(inArray(id, most ? own.limit(most) : own))
    .returning({ targetType, targetId, status });
  const shown = removed.filter((row) => row.status === 'visible');
  await countComments(tx, shown, -1);
  return removed.map(changeOfThread);
}

/** Removes a member's reports, and the words of deleted comments that only they had kept. */
export async function removeReports(tx: Database, reporterId: string): Promise<void> {
  const removed = await tx
    .delete(reports)
    .where(eq(reports.reporterId, reporterId))
    .returning({ commentId: reports.commentId });
  const ids = removed.flatMap(({ commentId }) => commentId ?? []);
  const stillReported = sql`exists (
    select from ${reports} where ${reports.commentId} = ${comments.id} and ${isOpen})`;
  await tx
    .update(comments)
    .set({ body: '' })
    .where(and(among(comments.id, ids), eq(comments.status, 'deleted'), not(stillReported)));
}
