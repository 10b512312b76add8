import { and, arrayContains, type SQL } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { WaitingPage, WaitingReport } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { newsItems } from '../db/schema/news';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { sizesOf } from '../stories/lists';
import { clubRefsOf, isWaiting, itemColumns, NEWEST_FIRST, ORIGIN } from './present';

const WAITING = {
  ...ORIGIN,
  ...itemColumns('originalTitle', 'authorHandle', 'category', 'teamIds', 'clubIds'),
  ...itemColumns('clusterId', 'sortAt'),
};

/** Reports that have no Korean yet and meet `condition`, newest first. */
export async function findWaiting(
  { db, glossary }: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<WaitingReport[]> {
  const rows = await db
    .select(WAITING)
    .from(newsItems)
    .where(and(isWaiting, condition))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map(({ sortAt, clubIds, ...row }) => ({
    ...row,
    clubs: clubRefsOf(clubIds, glossary()),
    postedAt: row.postedAt?.toISOString() ?? null,
    position: cursorAt(sortAt, row.id),
  }));
}

export async function waitingPageOf(
  context: Context,
  { team, cursor }: { team?: TeamId; cursor?: string },
): Promise<WaitingPage> {
  const condition = and(
    team && arrayContains(newsItems.teamIds, [team]),
    beyondCursor([newsItems.sortAt, newsItems.id], 'older', cursor),
  );
  const reports = await findWaiting(context, condition, PAGE_SIZE + 1);
  const list = team ? (`waiting:${team}` as const) : 'waiting';
  const sizes = await sizesOf(context.db, [list]);
  return { ...pageOf(reports, (report) => report.position), total: sizes(list) };
}
