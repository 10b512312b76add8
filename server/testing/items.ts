import { eq } from 'drizzle-orm';
import { isTeamId } from '@/contract/teams';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { sourcePosts } from '../db/schema/ingest';
import { newsItems, type NewsRow } from '../db/schema/news';
import { cursorAt } from '../http/paging';
import { announceChanges } from '../live/changes';
import { newId } from '../ids';
import { regroupAround } from '../issues/regroup';
import { numberArrivals } from '../news/arrivals';

function announceItems(events: Context['events'], ids: string[]): void {
  announceChanges(events, 'waiting', ...ids.map((id) => `item:${id}` as const));
}

/** Stores and announces an item, published unless `fields` say otherwise, for tests of what comes after the pipeline. */
export async function storeItem({ db, events, clock }: Context, fields: Partial<NewsRow> = {}) {
  const id = newId();
  const { sourceName = 'Touchline Post', clubIds = ['arsenal'], postedAt = clock() } = fields;
  const outlet = {
    id: sourceName.toLowerCase().replaceAll(' ', '-'),
    name: sourceName,
    nameKo: null,
  };
  const byline = fields.byline ?? { authors: [], outlet, cited: null };
  const item = {
    id,
    sourcePostId: id,
    status: 'published' as const,
    sortAt: postedAt ?? clock(),
    publishedAt: (fields.status ?? 'published') === 'published' ? clock() : null,
    titleKo: '아스날, 새 훈련장 공사 시작',
    summaryKo: '아스날이 새 훈련장 공사를 시작했다.',
    detailKo: fields.summaryKo ?? '아스날이 새 훈련장 공사를 시작했다.',
    originalTitle: 'Arsenal begin work on a new training ground',
    originalSentences: ['Arsenal have begun work on a new training ground.'],
    sourceName,
    sourceKey: outlet.id,
    byline,
    posterIds: [...byline.authors, byline.outlet].flatMap((poster) => poster?.id ?? []),
    postedAt,
    originalUrl: `https://touchline.example/${id}`,
    category: 'team' as const,
    transferStage: 'none' as const,
    clubIds,
    teamIds: clubIds.filter(isTeamId),
    people: [],
    ...fields,
  };
  const others = await inTransaction(db, async (tx) => {
    const { originalUrl, originalSentences } = item;
    await tx.insert(sourcePosts).values({
      ...{ id, sourceName, originalUrl, postedAt },
      ...{ originalText: originalSentences.join(' '), language: 'en', fetchedAt: clock() },
    });
    await tx.insert(newsItems).values(item);
    if (item.status === 'published') await numberArrivals(tx, [item.id]);
    return regroupAround(tx, item.id);
  });
  announceItems(events, [item.id, ...others]);
  if (item.status === 'published') {
    const { category, teamIds } = item;
    events.emit('news.arrived', {
      id: item.id,
      position: cursorAt(item.sortAt, item.id),
      category,
      teamIds,
    });
  }
  return item;
}

/** Edits, hides or restores a stored item, as the pipeline would. */
export async function changeItem({ db, events }: Context, id: string, set: Partial<NewsRow>) {
  const others = await inTransaction(db, async (tx) => {
    await tx.update(newsItems).set(set).where(eq(newsItems.id, id));
    return regroupAround(tx, id);
  });
  announceItems(events, [id, ...others]);
}
