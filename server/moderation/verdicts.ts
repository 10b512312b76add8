import { and, desc, eq, ne } from 'drizzle-orm';
import type { ModerationAction } from '@/contract/kinds';
import { lockComment, setCommentStatus } from '../comments/status';
import type { Database } from '../db/database';
import { type CommentRow, comments, reports } from '../db/schema/comments';
import { moderationLog } from '../db/schema/moderation';
import { Refusal } from '../http/refusal';
import type { Action } from './action-log';

function onComment(
  commentId: string,
  action: ModerationAction,
  work: (tx: Database, comment: CommentRow) => Promise<unknown>,
): Action {
  return async ({ db }) => {
    const comment = await lockComment(db, commentId);
    await work(db, comment);
    return { action, commentId, memberId: comment.authorId };
  };
}

/** Returns whether any report was open. */
async function closeReports(
  tx: Database,
  comment: CommentRow,
  state: 'upheld' | 'dismissed',
): Promise<boolean> {
  const closed = await tx
    .update(reports)
    .set({ state })
    .where(and(eq(reports.commentId, comment.id), eq(reports.state, 'open')))
    .returning({ id: reports.id });
  // The words of a comment that its author deleted were kept only for this review.
  if (comment.status === 'deleted') {
    await tx.update(comments).set({ body: '' }).where(eq(comments.id, comment.id));
  }
  return closed.length > 0;
}

/** Five reports and a moderator give a comment the same status, so the log tells which it was. */
async function isHiddenByDecision(tx: Database, commentId: string): Promise<boolean> {
  const { action, id } = moderationLog;
  const [latest] = await tx
    .select({ action })
    .from(moderationLog)
    .where(and(eq(moderationLog.commentId, commentId), ne(action, 'reports_dismissed')))
    .orderBy(desc(id))
    .limit(1);
  return latest !== undefined && latest.action !== 'comment_restored';
}

export function upholdReports(commentId: string): Action {
  return onComment(commentId, 'reports_upheld', async (tx, comment) => {
    if (!(await closeReports(tx, comment, 'upheld'))) throw new Refusal('conflict');
    await setCommentStatus(tx, commentId, 'hidden_by_mod');
  });
}

export function dismissReports(commentId: string): Action {
  return onComment(commentId, 'reports_dismissed', async (tx, comment) => {
    if (!(await closeReports(tx, comment, 'dismissed'))) throw new Refusal('conflict');
    if (await isHiddenByDecision(tx, commentId)) return;
    await setCommentStatus(tx, commentId, 'visible');
  });
}

export function hideComment(commentId: string): Action {
  return onComment(commentId, 'comment_hidden', async (tx, comment) => {
    if (comment.status === 'deleted') throw new Refusal('conflict');
    await setCommentStatus(tx, commentId, 'hidden_by_mod');
  });
}

/** Its open reports are dismissed, or one more would hide it again. */
export function restoreComment(commentId: string): Action {
  return onComment(commentId, 'comment_restored', async (tx, comment) => {
    if (comment.status !== 'hidden_by_mod') throw new Refusal('conflict');
    await closeReports(tx, comment, 'dismissed');
    await setCommentStatus(tx, commentId, 'visible');
  });
}
