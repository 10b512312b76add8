import { and, asc, eq, isNotNull } from 'drizzle-orm';
import type { NewsDetail, NewsItem, StoryStep } from '@/contract/schemas/news';
import { storyStep } from '@/contract/schemas/news';
import type { Context } from '../context';
import { newsItems } from '../db/schema/news';
import { found } from '../http/refusal';
import { findNews, isPublished } from './present';

export const MOST_STORY_ITEMS = 50;
const DAY_MS = 24 * 60 * 60 * 1000;

export async function findItem(context: Context, id: string): Promise<NewsItem | undefined> {
  const [item] = await findNews(context, eq(newsItems.id, id), 1);
  return item;
}

/** The earliest report, unless one with only a date makes the order uncertain. */
async function firstReportId({ db }: Context, clusterId: string): Promise<string | undefined> {
  const [first, second] = await db
    .select({ id: newsItems.id, at: newsItems.sortAt, dateOnly: newsItems.postedDateOnly })
    .from(newsItems)
    .where(and(isPublished, eq(newsItems.clusterId, clusterId), isNotNull(newsItems.postedAt)))
    .orderBy(asc(newsItems.sortAt), asc(newsItems.id))
    .limit(2);
  if (!first || !second) return undefined;
  const lead = second.at.getTime() - first.at.getTime();
  return lead >= (first.dateOnly ? DAY_MS : 1) ? first.id : undefined;
}

async function storySoFar(context: Context, item: NewsItem): Promise<StoryStep[]> {
  if (item.clusterId === null || item.itemCount === 1)
    return [storyStep.parse({ ...item, first: false })];
  const reports = await findNews(
    context,
    eq(newsItems.clusterId, item.clusterId),
    MOST_STORY_ITEMS,
  );
  const firstId = await firstReportId(context, item.clusterId);
  if (firstId && !reports.some(({ id }) => id === firstId)) {
    reports.push(...(await findNews(context, eq(newsItems.id, firstId), 1)));
  }
  return reports.map((report) => storyStep.parse({ ...report, first: report.id === firstId }));
}

export async function newsDetailOf(context: Context, id: string): Promise<NewsDetail> {
  const item = found(await findItem(context, id));
  const [original] = await context.db
    .select({ originalSentences: newsItems.originalSentences })
    .from(newsItems)
    .where(eq(newsItems.id, id));
  return { ...item, ...found(original), story: await storySoFar(context, item) };
}
