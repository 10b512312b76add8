import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { NewsItem, ReactionCounts } from '@/contract/schemas/news';
import type { Context } from '../context';
import { clusters, newsItems, type NewsRow } from '../db/schema/news';
import { cursorAt } from '../http/paging';
import { clubRef } from '../ingest/glossary';
import type { Glossary } from '../ingest/glossary/entries';

// Every column costs the embedded database time, so a card leaves out those that it does not show.
const {
  statusReason,
  attempts,
  originalSentences,
  sourceKey,
  posterIds,
  people,
  roundUp,
  ...card
} = getTableColumns(newsItems);

type CardRow = Pick<NewsRow, keyof typeof card> & {
  sourceCount: number | null;
  itemCount: number | null;
};

export const isPublished = eq(newsItems.status, 'published');
export const NEWEST_FIRST = [desc(newsItems.sortAt), desc(newsItems.id)];

export function reactionCountsOf(
  row: Pick<NewsRow, 'likeCount' | 'fireCount' | 'doubtCount'>,
): ReactionCounts {
  return { like: row.likeCount, fire: row.fireCount, doubt: row.doubtCount };
}

function toNewsItem(row: CardRow, glossary: Glossary): NewsItem {
  const { sortAt, hasImage, likeCount, fireCount, doubtCount, ...shown } = row;
  return {
    ...shown,
    clubs: row.clubIds.flatMap((id) => glossary.clubsById.get(id) ?? []).map(clubRef),
    imageUrl: hasImage ? `/images/${row.id}` : null,
    postedAt: row.postedAt?.toISOString() ?? null,
    publishedAt: (row.publishedAt ?? sortAt).toISOString(),
    position: cursorAt(sortAt, row.id),
    sourceCount: row.sourceCount ?? 1,
    itemCount: row.itemCount ?? 1,
    reactionCounts: reactionCountsOf(row),
  };
}

/** Published items that meet `condition`, newest first. The condition may name their cluster. */
export async function findNews(
  { db, glossary }: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<NewsItem[]> {
  const rows = await db
    .select({ ...card, sourceCount: clusters.sourceCount, itemCount: clusters.itemCount })
    .from(newsItems)
    .leftJoin(clusters, eq(clusters.id, newsItems.clusterId))
    .where(and(isPublished, condition))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map((row) => toNewsItem(row, glossary()));
}
