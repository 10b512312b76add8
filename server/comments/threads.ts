import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { CommentTarget } from '@/contract/kinds';
import { PAGE_SIZE } from '@/contract/limits';
import type { Comment, Thread, ThreadPage } from '@/contract/schemas/comments';
import type { Context } from '../context';
import { sharedRead } from '../db/batched';
import { among, type Database } from '../db/database';
import { type UserRow, users } from '../db/schema/accounts';
import { type CommentRow, comments } from '../db/schema/comments';
import { matches } from '../db/schema/matches';
import { newsItems } from '../db/schema/news';
import { polls } from '../db/schema/polls';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { found } from '../http/refusal';
import { hasPage } from '../news/present';
import { hasOpened } from '../polls/queries';
import { blockedAmong } from './blocks';

const UNCOUNTED = sql<null>`null`;
const TARGETS = {
  news: {
    table: newsItems,
    shown: (): SQL | undefined => hasPage,
    commentCount: newsItems.commentCount,
  },
  poll: { table: polls, shown: hasOpened, commentCount: UNCOUNTED },
  match: { table: matches, shown: () => undefined, commentCount: UNCOUNTED },
};

/** Those of the targets that readers can see, and so have a thread. */
export function shownTargets(
  db: Database,
  targetType: CommentTarget,
  ids: string[],
  now: Date,
): Promise<{ id: string; commentCount: number | null }[]> {
  const { table, shown, commentCount } = TARGETS[targetType];
  return db
    .select({ id: table.id, commentCount })
    .from(table)
    .where(and(among(table.id, ids), shown(now)));
}

type Author = Pick<UserRow, 'nickname' | 'teamId'>;

export function presentComment({ ref, ...row }: CommentRow, { nickname, teamId }: Author): Comment {
  return { ...row, nickname: nickname!, teamId, createdAt: row.createdAt.toISOString() };
}

type Page = Thread & { cursor?: string };

/** Newest first. */
export function threadPageQuery(
  db: Database,
  { cursor, ...thread }: Page,
): Promise<({ row: CommentRow } & Author)[]> & SQLWrapper {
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
      ),
    )
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(PAGE_SIZE + 1);
}

/** A page as a guest sees it. */
export const readThread = sharedRead<Page, ThreadPage>(async ({ db, clock }, page) => {
  const [target] = await shownTargets(db, page.targetType, [page.targetId], clock());
  const { commentCount } = found(target);
  const rows = await threadPageQuery(db, page);
  const { items, nextCursor } = pageOf(rows, ({ row }) => cursorAt(row.createdAt, row.id));
  const shown = items.map(({ row, ...author }) => presentComment(row, author));
  return { items: shown, nextCursor, commentCount };
});

/** The same page without the authors that the reader has blocked, so it may be short. */
export async function readThreadAs(
  context: Context,
  readerId: string,
  page: Page,
): Promise<ThreadPage> {
  const { items, ...rest } = await readThread(context, page);
  const authorIds = items.map(({ authorId }) => authorId);
  const blocked = await blockedAmong(context, { readerId, authorIds });
  return { ...rest, items: items.filter(({ authorId }) => !blocked.includes(authorId)) };
}
