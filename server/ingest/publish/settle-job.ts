import { inArray } from 'drizzle-orm';
import { MAX_WRITE_ATTEMPTS } from '@/contract/limits';
import { newsItems, type NewsRow } from '@/server/db/schema/news';
import { type ModelJob, modelJobs } from '@/server/db/schema/queue';
import type { Understanding } from '../understand/understanding';
import type { Translation } from '../write/translator';
import type { Change } from './change';
import { publishCopy } from './place';
import { dequeue, enqueue, isTooOld, stillHeld, TOO_OLD, WAITING_FOR_MODEL } from './queue';
import {
  hasKorean,
  lockItem,
  lockItems,
  readsAlike,
  saveItem,
  type StoredItem,
} from './stored-items';

const mayBeTranslated = (item: NewsRow): boolean =>
  item.engine !== 'moderator' &&
  item.status !== 'held' &&
  (item.status !== 'hidden' || hasKorean(item));

/** A moderator has written, corrected or dismissed the item since the job was queued. */
export function isOverruled({ shown }: ModelJob, item: NewsRow): boolean {
  return !mayBeTranslated(item) || !readsAlike(item, shown);
}

/** Ends a job's lease, and gives its item unless an edit, a moderator or another worker has taken it. */
export async function releaseJob(
  change: Change,
  job: ModelJob,
  { parked }: { parked: boolean },
): Promise<StoredItem | undefined> {
  const held = await change.tx
    .update(modelJobs)
    .set({ lease: null, leaseUntil: null, parked })
    .where(stillHeld(job))
    .returning({ itemId: modelJobs.itemId });
  const stored = held.length > 0 ? await lockItem(change, job.itemId) : undefined;
  if (!stored || !isOverruled(job, stored.item)) return stored;
  await dequeue(change, job.itemId);
  return undefined;
}

/** Records what the model made of a job. */
export async function settleJob(
  change: Change,
  job: ModelJob,
  understanding: Understanding,
  result: Translation,
): Promise<void> {
  const stored = await releaseJob(change, job, { parked: result.outcome === 'unavailable' });
  if (!stored) return;
  const { item } = stored;

  if (result.outcome === 'written') {
    const { detailKo, originalSentences } = result.copy;
    if (!job.lengthen) await publishCopy(change, stored, understanding, result.copy, 'model');
    else if (detailKo !== item.detailKo) {
      await saveItem(change, stored, { detailKo, originalSentences, detailEngine: 'model' });
    }
    return dequeue(change, item.id);
  }

  const isLeft = result.outcome === 'unavailable' && isTooOld(job, change.now);
  const attempts = item.attempts + (result.outcome === 'refused' ? 1 : 0);
  const isSpent = attempts >= MAX_WRITE_ATTEMPTS;
  // An item that is already shown keeps the Korean that it has.
  const state = item.status === 'pending' && {
    status: isSpent ? ('failed' as const) : item.status,
    statusReason: isLeft ? TOO_OLD : result.reason,
  };
  await saveItem(change, stored, { attempts, ...state });
  if (isSpent || isLeft) await dequeue(change, item.id);
}

/** Gives back an attempt for each time that an item is named: the fault was the model's. */
export async function excuseAttempts(change: Change, itemIds: string[]): Promise<void> {
  for (const stored of await lockItems(change, inArray(newsItems.id, itemIds))) {
    const { id, status, engine, attempts: spent } = stored.item;
    const attempts = Math.max(0, spent - itemIds.filter((each) => each === id).length);
    const state = status === 'failed' && {
      status: 'pending' as const,
      statusReason: WAITING_FOR_MODEL,
    };
    const { item } = await saveItem(change, stored, { attempts, ...state });
    if (spent < MAX_WRITE_ATTEMPTS || !mayBeTranslated(item)) continue;
    await enqueue(change, [
      { item, lengthen: hasKorean(item) && engine === 'writer', anyAge: true },
    ]);
  }
}
