import { isDeepStrictEqual } from 'node:util';
import { asc, eq, type SQL } from 'drizzle-orm';
import { translationReports } from '@/server/db/schema/desk';
import { sourcePosts, type SourcePostRow } from '@/server/db/schema/ingest';
import { newsItems, type NewsRow } from '@/server/db/schema/news';
import type { KoreanCopy } from '../write/copy';
import type { Change } from './change';

export interface StoredItem {
  item: NewsRow;
  post: SourcePostRow;
}

export const NO_COPY: KoreanCopy = {
  titleKo: '',
  summaryKo: '',
  detailKo: '',
  highlight: null,
  originalSentences: [],
};

const UNSEEN_BY_READERS = new Set(['attempts', 'statusReason', 'released', 'format']);

export const hasKorean = ({ titleKo }: Pick<NewsRow, 'titleKo'>): boolean => titleKo !== '';

export function readsAlike(one: KoreanCopy, other: KoreanCopy): boolean {
  return (['titleKo', 'summaryKo', 'detailKo'] as const).every((key) => one[key] === other[key]);
}

/** The pipeline hid it, because its post or its story has gone. Only the source brings it back. */
export const isWithdrawn = ({ status, statusReason }: NewsRow): boolean =>
  status === 'hidden' && statusReason !== null;

export const isHiddenByModerator = (item: NewsRow): boolean =>
  item.status === 'hidden' && !isWithdrawn(item);

/** In id order, as every writer locks them, so that no two wait on each other. */
export function lockItems({ tx }: Change, which: SQL | undefined): Promise<StoredItem[]> {
  return tx
    .select({ item: newsItems, post: sourcePosts })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .where(which)
    .orderBy(asc(newsItems.id))
    .for('no key update', { of: newsItems });
}

export async function lockItem(change: Change, id: string): Promise<StoredItem | undefined> {
  return (await lockItems(change, eq(newsItems.id, id)))[0];
}

export async function closeReports({ tx, changed }: Change, itemId: string): Promise<number> {
  const closed = await tx
    .delete(translationReports)
    .where(eq(translationReports.itemId, itemId))
    .returning({ itemId: translationReports.itemId });
  if (closed.length > 0) changed.add('console:items');
  return closed.length;
}

/** Every change to a locked item goes through here, which decides who is told of it. */
export async function saveItem(
  change: Change,
  { item, post }: StoredItem,
  wanted: Partial<NewsRow>,
): Promise<StoredItem> {
  const isDebut = wanted.status === 'published' && item.publishedAt === null;
  const differences = Object.entries({
    ...wanted,
    ...(isDebut && { publishedAt: change.now }),
  }).filter(([key, value]) => !isDeepStrictEqual(value, item[key as keyof NewsRow]));
  if (differences.length === 0) return { item, post };
  const set: Partial<NewsRow> = Object.fromEntries(differences);
  const saved = { ...item, ...set };
  await change.tx.update(newsItems).set(set).where(eq(newsItems.id, item.id));

  const isSeen = differences.some(([key]) => !UNSEEN_BY_READERS.has(key));
  change.touch(item.id, ...(isSeen ? [item.status, saved.status] : []));
  if (isDebut) change.debut(saved, post.backlog);
  // A report is about the Korean that the reader saw.
  const isReplaced = saved.titleKo !== item.titleKo || saved.summaryKo !== item.summaryKo;
  if (item.status === 'published' && (isReplaced || saved.status !== 'published')) {
    await closeReports(change, item.id);
  }
  return { item: saved, post };
}
