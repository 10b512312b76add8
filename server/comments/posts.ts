import { type Column, eq, type SQL, sql } from 'drizzle-orm';
import type { ChangeName } from '@/contract/changes';
import type { CommentStatus, CommentTarget, PostKind } from '@/contract/kinds';
import type { Thread } from '@/contract/schemas/comments';
import { changeOfThread } from '@/contract/threads';
import type { Database } from '../db/database';
import { chatMessages } from '../db/schema/chat';
import { comments } from '../db/schema/comments';
import { found } from '../http/refusal';
import { changeCountsOf } from '../news/counts';

/** Comments and chat messages are reported, hidden and restored alike. A post is either. */
export interface PostRef {
  kind: PostKind;
  id: string;
}

export interface Post extends PostRef, Thread {
  /** Null for chat whose author has left. */
  authorId: string | null;
  status: CommentStatus;
}

export const POSTS = {
  comment: {
    table: comments,
    /** The column by which a report, an alert or the log refers to one. */
    key: 'commentId',
    place: { targetType: comments.targetType, targetId: comments.targetId },
    createdAt: comments.createdAt,
  },
  chat: {
    table: chatMessages,
    key: 'chatMessageId',
    place: { targetType: sql<CommentTarget>`'match'`, targetId: chatMessages.matchId },
    createdAt: chatMessages.sentAt,
  },
} as const;

/** For a query that has joined both tables to a row about a post. */
export const POST_BODY = sql<string | null>`coalesce(${comments.body}, ${chatMessages.body})`;

type PostKey = (typeof POSTS)[PostKind]['key'];

/** The values that make a row be about a post. */
export function about({ kind, id }: PostRef): Partial<Record<PostKey, string>> {
  return { [POSTS[kind].key]: id };
}

export function isAbout(table: Record<PostKey, Column>, { kind, id }: PostRef): SQL {
  return eq(table[POSTS[kind].key], id);
}

/** A literal, so that any plan can use the partial index. */
export function isHidden({ status }: { status: Column }): SQL {
  return sql`${status} = 'hidden_by_mod'`;
}

export async function lockPost(tx: Database, { kind, id }: PostRef): Promise<Post> {
  const { table, place } = POSTS[kind];
  const [row] = await tx
    .select({ authorId: table.authorId, status: table.status, ...place })
    .from(table)
    .where(eq(table.id, id))
    .for('update');
  return { kind, id, ...found(row) };
}

/** Only news items keep a count. It counts the visible comments. */
export async function countComments(tx: Database, threads: Thread[], by: number): Promise<void> {
  const onNews = threads.filter(({ targetType }) => targetType === 'news');
  await changeCountsOf(
    tx,
    onNews.map(({ targetId }) => [targetId, { comments: by }]),
  );
}

/**
 * Hides, restores or deletes a post that the transaction has locked, and keeps the counts right.
 * What its author deleted stays deleted. Returns what to announce after commit.
 */
export async function setPostStatus(
  tx: Database,
  post: Post,
  status: CommentStatus,
): Promise<ChangeName[]> {
  if (post.status === 'deleted' || post.status === status) return [];
  const { table } = POSTS[post.kind];
  await tx.update(table).set({ status }).where(eq(table.id, post.id));
  if (post.kind === 'chat') return [`chat:${post.targetId}`];
  await countComments(tx, [post], Number(status === 'visible') - Number(post.status === 'visible'));
  return [changeOfThread(post)];
}
