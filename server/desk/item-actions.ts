import { and, desc, inArray } from 'drizzle-orm';
import type { ModerationAction } from '@/contract/kinds';
import type { Context } from '../context';
import { among } from '../db/database';
import { newsItems } from '../db/schema/news';
import { found, Refusal } from '../http/refusal';
import { type Change, changeNews } from '../ingest/publish/change';
import { readStored, type Story } from '../ingest/publish/draft';
import { pairStories } from '../ingest/publish/pair-stories';
import { leaveToDesk, place } from '../ingest/publish/place';
import { dequeue, enqueue, WAITING_FOR_MODEL } from '../ingest/publish/queue';
import {
  closeReports,
  hasKorean,
  isHiddenByModerator,
  lockItem,
  lockItems,
  saveItem,
  type StoredItem,
} from '../ingest/publish/stored-items';
import type { Action, Deed } from '../moderation/action-log';

const RETRY_BATCH = 50;
const STUCK = ['pending', 'failed'] as const;

/** Takes the pipeline's own locks, regroups the item's story and tells the readers. */
export function onItem(
  id: string,
  work: (change: Change, stored: StoredItem) => Promise<ModerationAction>,
): Action {
  return async (context) => {
    let deed: Deed | undefined;
    await changeNews(context, async (change) => {
      const stored = found(await lockItem(change, id));
      const { titleKo, originalTitle, originalUrl } = stored.item;
      const detail = titleKo || originalTitle || originalUrl;
      deed = { action: await work(change, stored), subjectId: id, detail };
    });
    return deed!;
  };
}

export function storyOf({ reader }: Change, { item, post }: StoredItem): Story | undefined {
  return pairStories([item], readStored(reader, post).stories).get(item.id);
}

export function refuseUnless(isAllowed: boolean): void {
  if (!isAllowed) throw new Refusal('conflict');
}

export function isUnwritten({ item: { status } }: StoredItem): boolean {
  return status === 'pending' || status === 'failed' || status === 'held';
}

/** The pipeline's own hiding follows the source, so a moderator does not undo it. */
export function mayBeRestored({ item, post }: StoredItem): boolean {
  return isHiddenByModerator(item) && !post.withdrawn;
}

/** Publishes the Korean that the item has, or else hands it to the writer and the model. */
async function letThrough(change: Change, stored: StoredItem): Promise<void> {
  if (hasKorean(stored.item)) {
    await saveItem(change, stored, { status: 'published', statusReason: null });
    return;
  }
  const waiting = await saveItem(change, stored, { status: 'pending' });
  const story = storyOf(change, waiting);
  await (story ? place(change, waiting, story, { anyAge: true }) : leaveToDesk(change, waiting));
}

export const hideItem = (id: string): Action =>
  onItem(id, async (change, stored) => {
    refuseUnless(stored.item.status === 'published');
    await saveItem(change, stored, { status: 'hidden', statusReason: null });
    return 'item_hidden';
  });

export const dismissItem = (id: string): Action =>
  onItem(id, async (change, stored) => {
    refuseUnless(isUnwritten(stored));
    await saveItem(change, stored, { status: 'hidden', statusReason: null });
    await dequeue(change, id);
    return 'item_dismissed';
  });

export const restoreItem = (id: string): Action =>
  onItem(id, async (change, stored) => {
    refuseUnless(mayBeRestored(stored));
    await letThrough(change, stored);
    return 'item_restored';
  });

export const releaseItem = (id: string): Action =>
  onItem(id, async (change, stored) => {
    refuseUnless(stored.item.status === 'held');
    await letThrough(change, await saveItem(change, stored, { released: true }));
    return 'item_released';
  });

export const keepTranslation = (id: string): Action =>
  onItem(id, async (change) => {
    refuseUnless((await closeReports(change, id)) > 0);
    return 'translation_kept';
  });

async function giveNewAttempts(
  change: Change,
  items: StoredItem[],
  { isUrgent }: { isUrgent: boolean },
): Promise<void> {
  const again = { status: 'pending', statusReason: WAITING_FOR_MODEL, attempts: 0 } as const;
  for (const stored of items) await saveItem(change, stored, again);
  await enqueue(
    change,
    items.map(({ item }) => ({ item, lengthen: false, anyAge: true, isUrgent })),
  );
}

export const retryItem = (id: string): Action =>
  onItem(id, async (change, stored) => {
    refuseUnless(STUCK.some((status) => status === stored.item.status));
    await giveNewAttempts(change, [stored], { isUrgent: true });
    return 'item_retried';
  });

/** Commits a few at a time, since there may be thousands. Returns how many. */
export async function retryAllItems(context: Context): Promise<number> {
  const isStuck = inArray(newsItems.status, STUCK);
  const stuck = await context.db
    .select({ id: newsItems.id })
    .from(newsItems)
    .where(isStuck)
    .orderBy(desc(newsItems.sortAt));
  for (let from = 0; from < stuck.length; from += RETRY_BATCH) {
    const ids = stuck.slice(from, from + RETRY_BATCH).map(({ id }) => id);
    await changeNews(context, async (change) => {
      const items = await lockItems(change, and(isStuck, among(newsItems.id, ids)));
      await giveNewAttempts(change, items, { isUrgent: false });
    });
  }
  return stuck.length;
}
