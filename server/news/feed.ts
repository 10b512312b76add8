import { and, arrayContains, count, eq, type SQL, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { NewsFilter, NewsItem } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { clusters, newsItems } from '../db/schema/news';
import { beyondCursor, pageOf } from '../http/paging';
import { findNews, isPublished, NEWEST_FIRST } from './present';

const MOST_NEWER = 100;

function matching({ team, category, poster }: NewsFilter): SQL | undefined {
  return and(
    team && arrayContains(newsItems.teamIds, [team]),
    category && eq(newsItems.category, category),
    poster === undefined ? undefined : arrayContains(newsItems.posterIds, [poster]),
  );
}

function beyond(side: 'older' | 'newer', cursor: string | undefined): SQL | undefined {
  return beyondCursor([newsItems.sortAt, newsItems.id], side, cursor);
}

async function page(
  context: Context,
  condition: SQL | undefined,
  cursor: string | undefined,
): Promise<List<NewsItem>> {
  const items = await findNews(context, and(condition, beyond('older', cursor)), PAGE_SIZE + 1);
  return pageOf(items, (item) => item.position);
}

export function feedPage(
  context: Context,
  { cursor, ...filter }: NewsFilter & { cursor?: string },
): Promise<List<NewsItem>> {
  return page(context, matching(filter), cursor);
}

/** Each story once, as its newest item. A story is a team's when any of its items is. */
export function reelsPage(
  context: Context,
  { team, cursor }: { team?: TeamId; cursor?: string },
): Promise<List<NewsItem>> {
  const leadsItsStory = and(
    eq(clusters.latestItemId, newsItems.id),
    team && arrayContains(clusters.teamIds, [team]),
  );
  // An item with no story falls through to its own teams. Written with OR, the planner expects
  // few matches and sorts the whole archive instead of walking the feed's index.
  return page(context, sql`coalesce(${leadsItsStory}, ${matching({ team }) ?? sql`true`})`, cursor);
}

export async function countNewer(
  { db }: Context,
  { above, ...filter }: NewsFilter & { above?: string },
): Promise<number> {
  const newer = db
    .select({ id: newsItems.id })
    .from(newsItems)
    .where(and(isPublished, matching(filter), beyond('newer', above)))
    .orderBy(...NEWEST_FIRST)
    .limit(MOST_NEWER)
    .as('newer');
  const [row] = await db.select({ count: count() }).from(newer);
  return row!.count;
}
