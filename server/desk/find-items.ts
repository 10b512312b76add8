import { and, asc, count, eq, inArray, max, type SQL, sql } from 'drizzle-orm';
import { type Engine, ENGINES } from '@/contract/kinds';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { ItemCounts, ItemFilters, ItemRecord, ItemsQuery } from '@/contract/schemas/desk';
import type { Context } from '../context';
import { among } from '../db/database';
import { translationReports } from '../db/schema/desk';
import { sourcePosts } from '../db/schema/ingest';
import { newsItems } from '../db/schema/news';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { found } from '../http/refusal';
import { digestOf } from '../ingest/digest';
import { hasKorean, isWithdrawn, type StoredItem } from '../ingest/publish/stored-items';
import { NEWEST_FIRST } from '../news/present';

/** Covers all that a moderator looks at while correcting an item. */
export function versionOf({ item, post }: StoredItem): string {
  const { titleKo, summaryKo, detailKo, clubIds, category, transferStage } = item;
  const korean = [titleKo, summaryKo, detailKo];
  return digestOf(korean, clubIds, category, transferStage, post.title, post.originalText);
}

async function present({ db }: Context, rows: StoredItem[]): Promise<ItemRecord[]> {
  const { itemId, reason, note, createdAt } = translationReports;
  const ids = rows.map(({ item }) => item.id);
  const notes = sql<string[]>`coalesce(
    (array_agg(${note} order by ${createdAt}) filter (where ${note} is not null))[1:5], '{}')`;
  const reports = await db
    .select({ itemId, reason, count: count(), notes })
    .from(translationReports)
    .where(among(itemId, ids))
    .groupBy(itemId, reason)
    .orderBy(asc(reason));
  return rows.map(({ item, post }) => {
    const { summaryKo, detailKo } = item;
    return {
      ...item,
      version: versionOf({ item, post }),
      moreKo: detailKo.startsWith(summaryKo) ? detailKo.slice(summaryKo.length).trim() : detailKo,
      engine: hasKorean(item) ? item.engine : null,
      hasPicture: item.highlight !== null,
      rewriting: item.status === 'pending' && item.publishedAt !== null,
      postedAt: item.postedAt?.toISOString() ?? null,
      withdrawn: post.withdrawn || isWithdrawn(item),
      originalTitle: post.title,
      originalText: post.originalText,
      reports: reports.filter((report) => report.itemId === item.id),
    };
  });
}

function selectStored(
  { db }: Context,
  which: SQL | undefined,
  most: number,
): Promise<StoredItem[]> {
  return db
    .select({ item: newsItems, post: sourcePosts })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .where(which)
    .orderBy(...NEWEST_FIRST)
    .limit(most);
}

const ENGINE = sql<Engine | null>`case when ${newsItems.titleKo} <> '' then ${newsItems.engine} end`;

function matching({ db }: Context, filters: ItemFilters): SQL | undefined {
  const { status, reported, source, engine, q = '' } = filters;
  const words = q.normalize('NFC').trim();
  const titles = sql`${newsItems.titleKo} || ' ' || ${newsItems.originalTitle}`;
  const reportedIds = db.select({ id: translationReports.itemId }).from(translationReports);
  return and(
    eq(newsItems.status, status),
    reported && inArray(newsItems.id, reportedIds),
    source === undefined ? undefined : eq(newsItems.sourceKey, source),
    engine && eq(ENGINE, engine),
    words ? sql`strpos(lower(${titles}), lower(${words})) > 0` : undefined,
  );
}

export async function findItems(context: Context, query: ItemsQuery): Promise<List<ItemRecord>> {
  const older = beyondCursor([newsItems.sortAt, newsItems.id], 'older', query.cursor);
  const rows = await selectStored(context, and(matching(context, query), older), PAGE_SIZE + 1);
  const { items, nextCursor } = pageOf(rows, ({ item }) => cursorAt(item.sortAt, item.id));
  return { items: await present(context, items), nextCursor };
}

export async function findItem(context: Context, id: string): Promise<ItemRecord> {
  const [record] = await present(context, await selectStored(context, eq(newsItems.id, id), 1));
  return found(record);
}

/** Each count is what its list would hold if that choice were made. */
export async function countItems(context: Context, filters: ItemFilters): Promise<ItemCounts> {
  const { source, engine, ...others } = filters;
  const groups = await context.db
    .select({
      key: newsItems.sourceKey,
      name: max(newsItems.sourceName),
      engine: ENGINE,
      count: count(),
    })
    .from(newsItems)
    .where(matching(context, others))
    .groupBy(newsItems.sourceKey, ENGINE);
  const total = (key: string | undefined, by: Engine | undefined): number =>
    groups
      .filter((group) => (!key || group.key === key) && (!by || group.engine === by))
      .reduce((sum, group) => sum + group.count, 0);
  const names = new Map(groups.map(({ key, name }) => [key, name!]));
  const engines = ENGINES.map((each) => [each, total(source, each)]);
  return {
    total: total(source, engine),
    sources: [...names]
      .map(([key, name]) => ({ key, name, count: total(key, engine) }))
      .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name)),
    engines: Object.fromEntries(engines) as ItemCounts['engines'],
  };
}
