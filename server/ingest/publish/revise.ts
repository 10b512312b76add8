import { eq } from 'drizzle-orm';
import { sourcePosts, type SourcePostRow } from '@/server/db/schema/ingest';
import { newsItems, type NewsRow } from '@/server/db/schema/news';
import type { Understanding } from '../understand/understanding';
import type { KoreanCopy } from '../write/copy';
import type { Change } from './change';
import { type Draft, toStored } from './draft';
import { itemFacts } from './item-facts';
import { dequeue, enqueue, WAITING_FOR_MODEL } from './queue';

export interface StoredItem {
  item: NewsRow;
  post: SourcePostRow;
}

/** Locks the item, so that a moderator's change comes wholly before this one or after it. */
export async function lockItem({ tx }: Change, id: string): Promise<StoredItem> {
  const [item] = await tx.select().from(newsItems).where(eq(newsItems.id, id)).for('no key update');
  const [post] = await tx.select().from(sourcePosts).where(eq(sourcePosts.id, id));
  return { item: item!, post: post! };
}

export async function updateItem({ tx }: Change, id: string, set: Partial<NewsRow>): Promise<void> {
  await tx.update(newsItems).set(set).where(eq(newsItems.id, id));
}

/** An edit never moves an item up the feed, so the first posting time stays. */
function factsOf(understanding: Understanding, { postedAt, postedDateOnly }: NewsRow) {
  return { ...itemFacts(understanding), postedAt, postedDateOnly };
}

/** Shows a stored item with this Korean. */
export async function publishCopy(
  change: Change,
  { item, post }: StoredItem,
  understanding: Understanding,
  copy: KoreanCopy,
  engine: NewsRow['engine'],
): Promise<void> {
  const facts = factsOf(understanding, item);
  await updateItem(change, item.id, {
    ...{ ...facts, ...copy, engine, detailEngine: engine },
    ...{ status: 'published', statusReason: null, publishedAt: item.publishedAt ?? change.now },
  });
  change.touch(item.id);
  if (item.publishedAt === null) change.debut({ ...item, ...facts }, post.backlog);
}

/** Hides an item whose post is gone, or is no longer league news. */
export async function withdraw(change: Change, id: string, reason: string): Promise<void> {
  await change.tx.update(sourcePosts).set({ withdrawn: true }).where(eq(sourcePosts.id, id));
  await updateItem(change, id, { status: 'hidden', statusReason: reason });
  await dequeue(change, id);
  change.touch(id);
}

async function leaveToModel(
  change: Change,
  item: NewsRow,
  { understanding }: Draft,
): Promise<void> {
  const said = new Set(understanding.reading.sentences.map(({ text }) => text));
  const isSupported =
    item.status === 'published' && item.originalSentences.every((text) => said.has(text));
  if (!isSupported) {
    await updateItem(change, item.id, {
      ...factsOf(understanding, item),
      ...{ status: 'pending', statusReason: WAITING_FOR_MODEL },
    });
  }
  await enqueue(change, [{ ...item, lengthen: false }]);
}

/** Brings an item up to date with its post. Its id, comments and reactions stay. */
export async function revise(
  change: Change,
  id: string,
  draft: Draft,
  feedChangedWords: boolean,
): Promise<void> {
  const stored = await lockItem(change, id);
  const { item, post } = stored;
  const { understanding, copy, canGrow } = draft;
  const { title, originalText, originalUrl, authors, guid, imageUrl } = toStored(draft.post);
  const isReworded =
    feedChangedWords && (title !== post.title || originalText !== post.originalText);
  const isBack = item.status === 'hidden' && post.withdrawn;
  const rewrites = isBack || (isReworded && item.status !== 'hidden');

  await change.tx
    .update(sourcePosts)
    .set({
      ...{ originalUrl, authors, guid, imageUrl, withdrawn: false },
      ...(isReworded && { title, originalText }),
    })
    .where(eq(sourcePosts.id, id));
  const { authorHandle, byline, posterIds, paywalled } = itemFacts(understanding);
  await updateItem(change, id, {
    ...{ originalUrl, authorHandle, byline, posterIds, paywalled, hasImage: imageUrl !== null },
    ...(rewrites && { attempts: 0 }),
  });
  change.isVisible = true;
  if (!rewrites) return;

  change.touch(id);
  if (understanding.skipReason !== null) {
    const reason = `No longer league news after an edit: ${understanding.skipReason}`;
    return withdraw(change, id, reason);
  }
  if (!copy) return leaveToModel(change, item, draft);
  await publishCopy(change, stored, understanding, copy, 'writer');
  await (canGrow ? enqueue(change, [{ ...item, ...copy, lengthen: true }]) : dequeue(change, id));
}
