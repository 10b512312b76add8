import { SAVED_FEED_ITEMS } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { NewsFilter, NewsItem } from '@/contract/schemas/news';

type Tagged = Pick<NewsItem, 'teamIds' | 'category'>;

export function matchesTags(item: Tagged, { team, category }: NewsFilter): boolean {
  return (!team || item.teamIds.includes(team)) && (!category || item.category === category);
}

/** The server's filter, for the saved copy. Only the server knows what a record counts. */
export function matchesFilter(item: NewsItem, filter: NewsFilter): boolean {
  const { poster, person, record } = filter;
  const { authors, outlet } = item.byline;
  return (
    !record &&
    matchesTags(item, filter) &&
    (!poster || [...authors, outlet].some((one) => one?.id === poster)) &&
    (!person || item.people.some(({ id }) => id === person))
  );
}

/** An item whose time was corrected between two pages comes twice, and is kept once. */
export function itemsOfPages<Item extends { id: string }>(pages: List<Item>[]): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}

/**
 * The saved feed after the top of the real one was fetched. Saved items within the fetched span
 * that did not come again were withdrawn; those below it stay, up to the limit.
 */
export function renewSavedFeed(saved: NewsItem[], top: List<NewsItem>[]): NewsItem[] {
  const fresh = itemsOfPages(top);
  const floor = top.at(-1)?.nextCursor ? fresh.at(-1)?.position : undefined;
  const ids = new Set(fresh.map((item) => item.id));
  const older = floor ? saved.filter((item) => item.position < floor && !ids.has(item.id)) : [];
  return [...fresh, ...older].slice(0, SAVED_FEED_ITEMS);
}

export interface FeedRow {
  key: string;
  item: NewsItem;
  repeats: NewsItem[];
}

/** A row for each development, where its newest report stands, so that a later page moves none. */
export function foldRepeats(items: NewsItem[]): FeedRow[] {
  const rows = new Map<string, FeedRow>();
  for (const item of items) {
    const key = item.developmentId;
    const row = rows.get(key);
    if (row) row.repeats.push(item);
    else rows.set(key, { key, item, repeats: [] });
  }
  return [...rows.values()];
}
