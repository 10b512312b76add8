import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { CommentTarget } from '@/contract/kinds';
import { COMMENT_MAX_LENGTH, COMMENTS_PER_MINUTE, PAGE_SIZE } from '@/contract/limits';
import type { Comment, NewComment, Thread } from '@/contract/schemas/comments';
import type { List } from '@/contract/schemas/common';
import { holdAccount } from '../accounts/profiles';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import { type UserRow, users } from '../db/schema/accounts';
import { type CommentRow, comments } from '../db/schema/comments';
import { matches } from '../db/schema/matches';
import { newsItems } from '../db/schema/news';
import { polls } from '../db/schema/polls';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { type RateLimit, spend } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { hasOpened } from '../polls/queries';
import { notBlockedBy } from './blocks';
import { changeCommentCount } from './status';
import { postableText } from './text-check';

const COMMENTING: RateLimit = {
  action: 'comment',
  most: COMMENTS_PER_MINUTE,
  perSeconds: 60,
  refusal: 'comment_rate',
};

const TARGETS = {
  news: { table: newsItems, shown: () => eq(newsItems.status, 'published') },
  poll: { table: polls, shown: hasOpened },
  match: { table: matches, shown: () => undefined },
} satisfies Record<CommentTarget, { table: unknown; shown: (now: Date) => SQL | undefined }>;

async function requireTarget(db: Database, thread: Thread, now: Date): Promise<void> {
  const { table, shown } = TARGETS[thread.targetType];
  const count = await db.$count(table, and(eq(table.id, thread.targetId), shown(now)));
  if (count === 0) throw new Refusal('not_found');
}

function presentComment(row: CommentRow, author: Pick<UserRow, 'nickname' | 'teamId'>): Comment {
  const { nickname, teamId } = author;
  return { ...row, nickname: nickname!, teamId, createdAt: row.createdAt.toISOString() };
}

type Page = Thread & { cursor?: string };
type Authored = { row: CommentRow } & Pick<UserRow, 'nickname' | 'teamId'>;

/** Newest first, without the authors that the reader has blocked. */
export function threadPageQuery(
  db: Database,
  { cursor, ...thread }: Page,
  readerId: string | undefined,
): Promise<Authored[]> & SQLWrapper {
  return db
    .select({ row: comments, nickname: users.nickname, teamId: users.teamId })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.targetType, thread.targetType),
        eq(comments.targetId, thread.targetId),
        // A literal, so that any plan can use the partial index.
        sql`${comments.status} = 'visible'`,
        beyondCursor([comments.createdAt, comments.id], 'older', cursor),
        notBlockedBy(readerId, comments.authorId),
      ),
    )
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(PAGE_SIZE + 1);
}

export async function readThread(
  { db, clock }: Context,
  page: Page,
  readerId: string | undefined,
): Promise<List<Comment>> {
  await requireTarget(db, page, clock());
  const rows = await threadPageQuery(db, page, readerId);
  const { items, nextCursor } = pageOf(rows, ({ row }) => cursorAt(row.createdAt, row.id));
  return { items: items.map(({ row, ...author }) => presentComment(row, author)), nextCursor };
}

export async function postComment(
  { db, clock }: Context,
  authorId: string,
  { body: typed, ...thread }: NewComment,
): Promise<Comment> {
  const body = postableText(typed, COMMENT_MAX_LENGTH);
  return inTransaction(db, async (tx) => {
    const createdAt = clock();
    const author = await holdAccount(tx, authorId);
    await requireTarget(tx, thread, createdAt);
    await spend(tx, COMMENTING, authorId, createdAt);
    const [row] = await tx
      .insert(comments)
      .values({ ...thread, authorId, body, createdAt })
      .returning();
    await changeCommentCount(tx, thread, 1);
    return presentComment(row!, author);
  });
}
