import { and, count, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import { POST_KINDS, type PostKind } from '@/contract/kinds';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { CommentCase, CommentsQuery } from '@/contract/schemas/moderation';
import { POSTS } from '../comments/posts';
import { isInReview, isOpen } from '../comments/review';
import type { Context } from '../context';
import { among } from '../db/database';
import { users } from '../db/schema/accounts';
import { reports } from '../db/schema/comments';
import { pageOf } from '../http/paging';
import { beforeId } from './id-paging';
import { presentMember } from './members';

const FIRST_NOTES = sql<
  string[]
>`(array_remove(array_agg(${reports.note} order by ${reports.id}), null))[1:5]`;

async function casesOfKind(
  { db, clock }: Context,
  kind: PostKind,
  condition: SQL | undefined,
): Promise<CommentCase[]> {
  const { table, key, place, createdAt } = POSTS[kind];
  const { id, body, status } = table;
  const inReview = isInReview(kind).mapWith(Boolean);
  const rows = await db
    .select({ id, body, status, createdAt, ...place, inReview, author: users })
    .from(table)
    .leftJoin(users, eq(users.id, table.authorId))
    .where(condition)
    .orderBy(desc(id))
    .limit(PAGE_SIZE + 1);
  const ids = rows.map((row) => row.id);
  const { [key]: postId, reason } = reports;
  const tallies = await db
    .select({ postId, reason, count: count(), notes: FIRST_NOTES })
    .from(reports)
    .where(and(isOpen, among(postId, ids)))
    .groupBy(postId, reason)
    .orderBy(desc(count()), reason);
  return rows.map((row) => ({
    ...row,
    kind,
    createdAt: row.createdAt.toISOString(),
    author: row.author && presentMember(row.author, clock()),
    openReports: tallies.filter((tally) => tally.postId === row.id),
  }));
}

/** Ids rise with time whatever their table, so the kinds merge into one list by id. */
async function findCases(
  context: Context,
  kinds: readonly PostKind[],
  conditionOf: (kind: PostKind) => SQL | undefined,
  cursor: string | undefined,
): Promise<List<CommentCase>> {
  const cases: CommentCase[] = [];
  for (const kind of kinds) {
    const condition = and(conditionOf(kind), beforeId(POSTS[kind].table.id, cursor));
    cases.push(...(await casesOfKind(context, kind, condition)));
  }
  cases.sort((first, second) => (first.id < second.id ? 1 : -1));
  return pageOf(cases, ({ id }) => id);
}

export function postsInReview(context: Context, cursor?: string): Promise<List<CommentCase>> {
  return findCases(context, POST_KINDS, isInReview, cursor);
}

export function findPosts(
  context: Context,
  { kind, status, authorId, cursor }: CommentsQuery,
): Promise<List<CommentCase>> {
  function conditionOf(one: PostKind): SQL | undefined {
    const { table } = POSTS[one];
    return and(
      status ? eq(table.status, status) : ne(table.status, 'deleted'),
      authorId ? eq(table.authorId, authorId) : undefined,
    );
  }
  return findCases(context, kind ? [kind] : POST_KINDS, conditionOf, cursor);
}
