import { eq } from 'drizzle-orm';
import type { NewsDetail, NewsItem } from '@/contract/schemas/news';
import type { Context } from '../context';
import { newsItems } from '../db/schema/news';
import { found } from '../http/refusal';
import { storySoFar } from '../issues/story-so-far';
import { findNews, hasPage, itemColumns } from './present';

export async function findItem(context: Context, id: string): Promise<NewsItem | undefined> {
  const [item] = await findNews(context, eq(newsItems.id, id), 1);
  return item;
}

export async function newsDetailOf(context: Context, id: string): Promise<NewsDetail> {
  const item = found((await findNews(context, eq(newsItems.id, id), 1, hasPage))[0]);
  const [row] = await context.db
    .select(itemColumns('originalTitle', 'originalSentences', 'happening'))
    .from(newsItems)
    .where(eq(newsItems.id, id));
  const { happening, ...original } = found(row);
  const isSale = !item.rewriting && happening?.matter === 'move' && !happening.loan;
  return {
    ...item,
    ...original,
    fee: isSale ? happening.fee : null,
    ...(await storySoFar(context, item.clusterId, id)),
  };
}
