import { and, count, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { CommentCase, CommentsQuery } from '@/contract/schemas/moderation';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { comments, reports } from '../db/schema/comments';
import { pageOf } from '../http/paging';
import { beforeId } from './id-paging';
import { presentMember } from './members';

const isOpen = eq(reports.state, 'open');
const FIRST_NOTES = sql<
  string[]
>`(array_remove(array_agg(${reports.note} order by ${reports.id}), null))[1:5]`;

async function findCases(
  { db, clock }: Context,
  condition: SQL | undefined,
  cursor: string | undefined,
): Promise<List<CommentCase>> {
  const rows = await db
    .select({ comment: comments, author: users })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(condition, beforeId(comments.id, cursor)))
    .orderBy(desc(comments.id))
    .limit(PAGE_SIZE + 1);
  const ids = rows.map(({ comment }) => comment.id);
  const { commentId, reason } = reports;
  const tallies = await db
    .select({ commentId, reason, count: count(), notes: FIRST_NOTES })
    .from(reports)
    .where(and(isOpen, inArray(commentId, ids)))
    .groupBy(commentId, reason)
    .orderBy(desc(count()), reason);
  const cases = rows.map(({ comment, author }) => ({
    ...comment,
    createdAt: comment.createdAt.toISOString(),
    author: presentMember(author, clock()),
    openReports: tallies.filter((tally) => tally.commentId === comment.id),
  }));
  return pageOf(cases, ({ id }) => id);
}

export function reportedComments(context: Context, cursor?: string): Promise<List<CommentCase>> {
  const reported = context.db.select({ id: reports.commentId }).from(reports).where(isOpen);
  return findCases(context, inArray(comments.id, reported), cursor);
}

export function findComments(
  context: Context,
  { status, authorId, cursor }: CommentsQuery,
): Promise<List<CommentCase>> {
  const condition = and(
    status ? eq(comments.status, status) : ne(comments.status, 'deleted'),
    authorId ? eq(comments.authorId, authorId) : undefined,
  );
  return findCases(context, condition, cursor);
}
