import { and, arrayContains, eq, exists, gt, type SQL, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { NewerCount, NewsFilter, NewsPage } from '@/contract/schemas/news';
import type { Context } from '../context';
import { rowsOf } from '../db/database';
import { newsItems } from '../db/schema/news';
import { arrivals, listings } from '../db/schema/stories';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { Refusal } from '../http/refusal';
import { type ListName, newestOn } from '../stories/lists';
import { latestArrival } from './arrivals';
import { findNews, isPublished, NEWEST_FIRST } from './present';

const MOST_NEWER = 100;

function listsOf({ poster, record, person }: NewsFilter): ListName[] {
  if (record && !poster) throw new Refusal('bad_request', '`record` needs a `poster`');
  return [
    ...(person ? [`person:${person}` as const] : []),
    ...(record ? [`${record}:${poster}` as const] : []),
  ];
}

function matching({ db }: Context, filter: NewsFilter, lists: ListName[]): SQL | undefined {
  const { team, category, poster, record } = filter;
  const isOn = (list: ListName): SQL =>
    exists(
      db
        .select()
        .from(listings)
        .where(and(eq(listings.itemId, newsItems.id), eq(listings.list, list))),
    );
  return and(
    team && arrayContains(newsItems.teamIds, [team]),
    category && eq(newsItems.category, category),
    poster && !record ? arrayContains(newsItems.posterIds, [poster]) : undefined,
    ...lists.map(isOn),
  );
}

export async function feedPage(
  context: Context,
  { cursor, ...filter }: NewsFilter & { cursor?: string },
): Promise<NewsPage> {
  const { db } = context;
  const [list, ...otherLists] = listsOf(filter);
  const place = list
    ? ([listings.sortAt, listings.itemId] as const)
    : ([newsItems.sortAt, newsItems.id] as const);
  const condition = and(
    matching(context, filter, otherLists),
    beyondCursor([...place], 'older', cursor),
  );
  // Read first: an item that arrives in between is then counted once too often, and never missed.
  const [latest] = await rowsOf<{ mark: number }>(db, sql`select ${latestArrival} as mark`);
  const picked = list ? newestOn(db, list, PAGE_SIZE + 1, condition) : condition;
  const items = await findNews(context, picked, PAGE_SIZE + 1);
  return { ...pageOf(items, (item) => item.position), mark: String(latest!.mark) };
}

/** What has been announced since a page with this mark was read, wherever the feed places it. */
export async function announcedSince(
  context: Context,
  { since, ...filter }: NewsFilter & { since: string },
): Promise<NewerCount> {
  const { db } = context;
  const announced = db
    .select({ id: arrivals.itemId })
    .from(arrivals)
    .where(gt(arrivals.number, sql`${since}::bigint`));
  const rows = await db
    .select({ id: newsItems.id, sortAt: newsItems.sortAt })
    .from(newsItems)
    .where(
      and(
        sql`${newsItems.id} = any(array(${announced}))`,
        isPublished,
        matching(context, filter, listsOf(filter)),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(MOST_NEWER);
  return {
    count: rows.length,
    items: rows.map(({ id, sortAt }) => ({ id, position: cursorAt(sortAt, id) })),
  };
}
