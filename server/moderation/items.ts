import { and, eq, sql } from 'drizzle-orm';
import type { ModerationAction } from '@/contract/kinds';
import { CONSOLE_LENGTHS, PAGE_SIZE, SUMMARY_MAX_LENGTH } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { Correction, ItemRecord, ItemsQuery } from '@/contract/schemas/moderation';
import type { Context } from '../context';
import { sourcePosts } from '../db/schema/ingest';
import { newsItems, type NewsRow } from '../db/schema/news';
import { beyondCursor, cursorAt, pageOf } from '../http/paging';
import { found, Refusal } from '../http/refusal';
import { retryItems } from '../ingest/oversight';
import { changeNews } from '../ingest/publish/change';
import { lockItem, type StoredItem, updateItem } from '../ingest/publish/revise';
import { trimToSummary } from '../ingest/write/korean/sentences';
import { NEWEST_FIRST } from '../news/present';
import type { Action } from './action-log';
import { FieldFault, optionalLine, requiredLine } from './fields';

function presentItem({ item, post }: StoredItem): ItemRecord {
  const { summaryKo, detailKo } = item;
  return {
    ...item,
    moreKo: detailKo.startsWith(summaryKo) ? detailKo.slice(summaryKo.length).trim() : detailKo,
    postedAt: item.postedAt?.toISOString() ?? null,
    withdrawn: post.withdrawn,
    originalTitle: post.title,
    originalText: post.originalText,
  };
}

export async function findItems(
  { db }: Context,
  { status, q = '', cursor }: ItemsQuery,
): Promise<List<ItemRecord>> {
  const titles = sql`concat_ws(' ', ${newsItems.titleKo}, coalesce(${sourcePosts.title}, ${sourcePosts.originalText}))`;
  const rows = await db
    .select({ item: newsItems, post: sourcePosts })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .where(
      and(
        eq(newsItems.status, status),
        sql`strpos(lower(${titles}), lower(${q.normalize('NFC').trim()})) > 0`,
        beyondCursor([newsItems.sortAt, newsItems.id], 'older', cursor),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = pageOf(rows, ({ item }) => cursorAt(item.sortAt, item.id));
  return { items: items.map(presentItem), nextCursor };
}

async function titleOf({ db }: Context, id: string): Promise<string> {
  const [row] = await db
    .select({ korean: newsItems.titleKo, original: sourcePosts.title, url: newsItems.originalUrl })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .where(eq(newsItems.id, id));
  const { korean, original, url } = found(row);
  return korean || original || url;
}

/** Takes the pipeline's own locks, regroups the item's story and tells the readers. */
function onItem(
  id: string,
  action: ModerationAction,
  changesFor: (stored: StoredItem) => Partial<NewsRow>,
): Action {
  return async (context) => {
    const detail = await titleOf(context, id);
    await changeNews(context, async (change) => {
      await updateItem(change, id, changesFor(await lockItem(change, id)));
      change.touch(id);
    });
    return { action, subjectId: id, detail };
  };
}

/** The pipeline's own hiding follows the source, so a moderator does not undo it. */
const isHiddenByModerator = ({ item, post }: StoredItem): boolean =>
  item.status === 'hidden' && !post.withdrawn;

export function hideItem(id: string): Action {
  return onItem(id, 'item_hidden', ({ item }) => {
    if (item.status !== 'published') throw new Refusal('conflict');
    return { status: 'hidden', statusReason: null };
  });
}

export function restoreItem(id: string): Action {
  return onItem(id, 'item_restored', (stored) => {
    if (!isHiddenByModerator(stored)) throw new Refusal('conflict');
    return { status: 'published', statusReason: null };
  });
}

export function correctItem(id: string, typed: Correction): Action {
  return onItem(id, 'item_corrected', (stored) => {
    const { item } = stored;
    if (item.status !== 'published' && !isHiddenByModerator(stored)) throw new Refusal('conflict');
    const titleKo = requiredLine('titleKo', typed.titleKo, CONSOLE_LENGTHS.title);
    const summaryKo = requiredLine('summaryKo', typed.summaryKo, SUMMARY_MAX_LENGTH);
    if (trimToSummary([summaryKo]) !== summaryKo) {
      throw new FieldFault('too_many_sentences', 'summaryKo');
    }
    const moreKo = optionalLine('moreKo', typed.moreKo, CONSOLE_LENGTHS.detail);
    const detailKo = `${summaryKo} ${moreKo}`.trim();
    const isSame =
      titleKo === item.titleKo && summaryKo === item.summaryKo && detailKo === item.detailKo;
    // The highlight came from the same reading as the Korean that was wrong.
    return { titleKo, summaryKo, detailKo, highlight: isSame ? item.highlight : null };
  });
}

export function retryItem(id: string): Action {
  return async (context) => {
    const detail = await titleOf(context, id);
    if ((await retryItems(context, id)) === 0) throw new Refusal('conflict');
    return { action: 'item_retried', subjectId: id, detail };
  };
}

export const retryAllItems: Action = async (context) => ({
  action: 'items_retried',
  detail: String(await retryItems(context)),
});
