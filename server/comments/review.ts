import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { ChangeName } from '@/contract/changes';
import type { PostKind } from '@/contract/kinds';
import { replaceAlert } from '../accounts/alerts';
import type { Database } from '../db/database';
import { comments, reports } from '../db/schema/comments';
import { moderationLog } from '../db/schema/moderation';
import { isAbout, isHidden, type Post, type PostRef, POSTS, setPostStatus } from './posts';

export const isOpen = eq(reports.state, 'open');

export function countOpenReports(tx: Database, post: PostRef): Promise<number> {
  return tx.$count(reports, and(isAbout(reports, post), isOpen));
}

/** Reports and a moderator give a post the same status, so the log tells which it was. */
function isHiddenByReports(kind: PostKind): SQL {
  const { table, key } = POSTS[kind];
  const { id, action } = moderationLog;
  const lastWordHidIt = sql`(
    select ${action} in ('reports_upheld', 'comment_hidden', 'chat_hidden') from ${moderationLog}
    where ${moderationLog[key]} = ${table.id} and ${action} <> 'reports_dismissed'
    order by ${id} desc limit 1)`;
  return sql`(${isHidden(table)} and ${lastWordHidIt} is not true)`;
}

/** Reports leave with their members' accounts. What they hid still waits for a verdict. */
export function isInReview(kind: PostKind): SQL {
  const { table, key } = POSTS[kind];
  return sql`(${table.id} = any(array(
    select ${reports[key]} from ${reports} where ${isOpen} and ${reports[key]} is not null
    union select ${table.id} from ${table} where ${isHiddenByReports(kind)})))`;
}

export async function wasHiddenByReports(tx: Database, { kind, id }: PostRef): Promise<boolean> {
  const { table } = POSTS[kind];
  return (await tx.$count(table, and(eq(table.id, id), isHiddenByReports(kind)))) > 0;
}

/** Hides a locked post for a cause, or shows it with null, and tells its author. */
export async function ruleOn(
  tx: Database,
  post: Post,
  cause: 'reported' | 'hidden' | null,
): Promise<ChangeName[]> {
  const { authorId, status } = post;
  const told = authorId !== null && status !== 'deleted';
  if (told) await replaceAlert(tx, authorId, post, cause);
  const changes = await setPostStatus(tx, post, cause ? 'hidden_by_mod' : 'visible');
  return told ? [...changes, `member:${authorId}`] : changes;
}

/** The words of a comment that its author deleted are kept only for a review. */
export async function eraseIfDeleted(tx: Database, commentId: string): Promise<void> {
  await tx
    .update(comments)
    .set({ body: '' })
    .where(and(eq(comments.id, commentId), eq(comments.status, 'deleted')));
}
