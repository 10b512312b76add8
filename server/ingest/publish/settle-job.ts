import type { NewsRow } from '@/server/db/schema/news';
import { type ModelJob, modelJobs } from '@/server/db/schema/queue';
import type { Understanding } from '../understand/understanding';
import type { Translation } from '../write/translator';
import type { Change } from './change';
import { MAX_ATTEMPTS } from './item-facts';
import { dequeue, stillHeld } from './queue';
import { lockItem, publishCopy, updateItem } from './revise';

/** A moderator has hidden or corrected the item since the job was queued. */
export function isOverruled({ shown }: ModelJob, item: NewsRow): boolean {
  const fields = ['titleKo', 'summaryKo', 'detailKo'] as const;
  return item.status === 'hidden' || fields.some((field) => item[field] !== shown[field]);
}

/** Records what the model made of a job, unless an edit or another worker has taken the job. */
export async function settleJob(
  change: Change,
  job: ModelJob,
  understanding: Understanding,
  result: Translation,
): Promise<void> {
  const { itemId } = job;
  const held = await change.tx
    .update(modelJobs)
    .set({ lease: null, leaseUntil: null, parked: result.outcome === 'unavailable' })
    .where(stillHeld(job))
    .returning({ itemId: modelJobs.itemId });
  if (held.length === 0) return;
  const stored = await lockItem(change, itemId);
  const { item } = stored;
  if (isOverruled(job, item)) return dequeue(change, itemId);

  if (result.outcome === 'written') {
    const { detailKo, originalSentences } = result.copy;
    if (!job.lengthen) await publishCopy(change, stored, understanding, result.copy, 'model');
    else if (detailKo !== item.detailKo) {
      await updateItem(change, itemId, { detailKo, originalSentences, detailEngine: 'model' });
      change.isVisible = true;
    }
    return dequeue(change, itemId);
  }

  const attempts = item.attempts + (result.outcome === 'refused' ? 1 : 0);
  const isSpent = attempts >= MAX_ATTEMPTS;
  // An item that is already shown keeps the Korean that it has.
  const status = isSpent ? ('failed' as const) : item.status;
  const state = item.status === 'pending' && { status, statusReason: result.reason };
  await updateItem(change, itemId, { attempts, ...state });
  if (isSpent) await dequeue(change, itemId);
}
