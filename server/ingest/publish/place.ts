import { eq } from 'drizzle-orm';
import { sourcePosts } from '@/server/db/schema/ingest';
import { ITEM_FORMAT, newsItems, type NewsRow } from '@/server/db/schema/news';
import type { Understanding } from '../understand/understanding';
import type { KoreanCopy } from '../write/copy';
import type { Change } from './change';
import type { Story } from './draft';
import { itemFacts, postFacts } from './item-facts';
import { dequeue, enqueue, WAITING_FOR_MODEL } from './queue';
import {
  hasKorean,
  isHiddenByModerator,
  lockItems,
  NO_COPY,
  readsAlike,
  saveItem,
  type StoredItem,
} from './stored-items';

const WAITING_FOR_DESK = 'After an edit its story cannot be read, so a moderator must write it';

type Fields = Partial<NewsRow>;

/** Whatever the pipeline does to an item, what a moderator hid stays hidden. */
function withStatus(item: NewsRow, status: NewsRow['status'], statusReason: string | null): Fields {
  return isHiddenByModerator(item) ? {} : { status, statusReason };
}

/** An edit never moves an item up the feed, so the first posting time stays. */
function factsFor(item: NewsRow, understanding: Understanding): Fields {
  const { postedAt, postedDateOnly, retagged, engine } = item;
  const isModerators = retagged || engine === 'moderator';
  const facts = isModerators ? postFacts(understanding) : itemFacts(understanding);
  return { ...facts, postedAt, postedDateOnly, format: ITEM_FORMAT };
}

/** Gives a stored item this Korean, and publishes it. */
export function publishCopy(
  change: Change,
  stored: StoredItem,
  understanding: Understanding,
  copy: KoreanCopy,
  engine: 'writer' | 'model',
): Promise<StoredItem> {
  return saveItem(change, stored, {
    ...{ ...factsFor(stored.item, understanding), ...copy, engine, detailEngine: engine },
    ...withStatus(stored.item, 'published', null),
  });
}

/** Forgets Korean that an edit has made untrue, with what a moderator changed to suit it. */
export function takeDownKorean(
  change: Change,
  stored: StoredItem,
  replacement: KoreanCopy | null,
): Promise<StoredItem> {
  const { item } = stored;
  const readsTheSame =
    replacement !== null && readsAlike(item, { ...replacement, detailKo: item.detailKo });
  return saveItem(change, stored, {
    ...{ engine: 'writer', detailEngine: 'writer', retagged: false },
    ...(replacement ?? NO_COPY),
    ...(item.publishedAt && !readsTheSame && { correctedAt: change.now }),
  });
}

/**
 * Gives an item what its story calls for: a moderator's decision, the writer's Korean, or a turn
 * with the model. Any Korean that it has is true, and stays until it is replaced.
 */
export async function place(
  change: Change,
  stored: StoredItem,
  { understanding, copy, canGrow }: Story,
  { anyAge = false } = {},
): Promise<void> {
  const { item } = stored;
  const { holdReason } = understanding;
  const save = (fields: Fields): Promise<StoredItem> =>
    saveItem(change, stored, { ...factsFor(item, understanding), attempts: 0, ...fields });

  if (holdReason !== null && !item.released) {
    await save(withStatus(item, 'held', holdReason));
    return dequeue(change, item.id);
  }
  if (item.engine === 'moderator') {
    await save(withStatus(item, 'published', null));
    return dequeue(change, item.id);
  }
  if (copy) {
    const written = await publishCopy(change, await save({}), understanding, copy, 'writer');
    if (!canGrow) return dequeue(change, item.id);
    return enqueue(change, [{ item: written.item, lengthen: true, anyAge }]);
  }
  const isShown = hasKorean(item);
  const waiting = await save(
    isShown ? withStatus(item, 'published', null) : withStatus(item, 'pending', WAITING_FOR_MODEL),
  );
  if (!isShown && waiting.item.status === 'hidden') return dequeue(change, item.id);
  // Readers have seen this item, so it does not age out, and a page with no Korean is news of today.
  const wasSeen = item.publishedAt !== null;
  const isUrgent = wasSeen && !isShown;
  await enqueue(change, [
    { item: waiting.item, lengthen: false, anyAge: anyAge || wasSeen, isUrgent },
  ]);
}

/** For an item whose post still speaks of its subject, in words that give no story. */
export async function leaveToDesk(change: Change, stored: StoredItem): Promise<void> {
  const { item } = stored;
  if (item.status !== 'held') {
    await saveItem(
      change,
      stored,
      !hasKorean(item)
        ? { happening: null, ...withStatus(item, 'pending', WAITING_FOR_DESK) }
        : withStatus(item, 'published', null),
    );
  }
  await dequeue(change, item.id);
}

export async function withdrawItem(
  change: Change,
  stored: StoredItem,
  reason: string,
): Promise<void> {
  await saveItem(change, stored, withStatus(stored.item, 'hidden', reason));
  await dequeue(change, stored.item.id);
}

/** Hides the items of a post that is gone, or is no longer league news. */
export async function withdrawPost(change: Change, postId: string, reason: string): Promise<void> {
  await change.tx.update(sourcePosts).set({ withdrawn: true }).where(eq(sourcePosts.id, postId));
  change.changed.add('console:items');
  for (const stored of await lockItems(change, eq(newsItems.sourcePostId, postId))) {
    await withdrawItem(change, stored, reason);
  }
}
