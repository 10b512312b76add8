import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { RecordCount } from '@/contract/steps';
import { among, type Database } from '../db/database';
import { newsItems } from '../db/schema/news';
import { listings, listSizes } from '../db/schema/stories';

/** Mere interest is kept apart from what is `ongoing`, so that rumours never crowd out a bid. */
export type Shelf = 'in' | 'out' | 'ongoing' | 'linked' | 'absent';

export type ListName =
  /** Waiting reports: all, a team's, and a person's. */
  | 'waiting'
  | `waiting:${string}`
  | `awaited:${string}`
  /** A person's items, and the leads of the developments in their threads. */
  | `person:${string}`
  | `turns:${string}`
  /** The items behind a poster's count. */
  | `${RecordCount}:${string}`
  /** The leads of the rows on a club's page. */
  | `${Shelf}:${string}`;

export interface Listing {
  list: ListName;
  sortAt: Date;
  itemId: string;
}

/** An index cannot hold a byline of any length, and no address could ask for it. */
const MOST_NAME_LENGTH = 220;

const keyOf = ({ list, sortAt, itemId }: typeof listings.$inferSelect): string =>
  `${list}\n${sortAt.getTime()}\n${itemId}`;

function asRows(changed: (typeof listings.$inferSelect)[]): SQL {
  return sql`select list, "sortAt", "itemId"
    from jsonb_to_recordset(${JSON.stringify(changed)}::text::jsonb)
      as changed(list text, "sortAt" timestamptz, "itemId" text)`;
}

/** Makes `wanted` the only listings of these items, and keeps each list's size with them. */
export async function relist(tx: Database, itemIds: string[], wanted: Listing[]): Promise<void> {
  const added = new Map(
    wanted.filter(({ list }) => list.length <= MOST_NAME_LENGTH).map((each) => [keyOf(each), each]),
  );
  const stored = await tx.select().from(listings).where(among(listings.itemId, itemIds));
  const dropped = stored.filter((each) => !added.delete(keyOf(each)));
  if (added.size + dropped.length === 0) return;
  await tx.execute(sql`
    with dropped as (
      delete from listings
      where ${among(
        listings.itemId,
        dropped.map(({ itemId }) => itemId),
      )}
        and (list, sort_at, item_id) in (${asRows(dropped)})
      returning list, -1 as change),
    added as (
      insert into listings (list, sort_at, item_id) ${asRows([...added.values()])}
      returning list, 1 as change)
    insert into list_sizes (list, size)
    select list, sum(change) from (table dropped union all table added) changes group by list
    on conflict (list) do update set size = list_sizes.size + excluded.size`);
}

/** Gives a function that tells the size of each of these lists. */
export async function sizesOf(
  db: Database,
  lists: ListName[],
): Promise<(list: ListName) => number> {
  const rows =
    lists.length > 0 ? await db.select().from(listSizes).where(among(listSizes.list, lists)) : [];
  const sizes = new Map(rows.map(({ list, size }) => [list, size]));
  return (list) => sizes.get(list) ?? 0;
}

/** Picks the newest items of a list that meet `condition`, which may name the item or its listing. */
export function newestOn(db: Database, list: ListName, limit: number, condition?: SQL): SQL {
  const ids = db
    .select({ id: listings.itemId })
    .from(listings)
    .innerJoin(newsItems, eq(newsItems.id, listings.itemId))
    .where(and(eq(listings.list, list), condition))
    .orderBy(desc(listings.sortAt), desc(listings.itemId))
    .limit(limit);
  return sql`${newsItems.id} = any(array(${ids}))`;
}
