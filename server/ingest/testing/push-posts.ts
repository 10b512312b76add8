import { eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { newsItems } from '@/server/db/schema/news';
import { newId } from '@/server/ids';
import type { CollectedPost } from '../post';
import { takeIn } from '../publish/take-in';

/**
 * Takes posts through the real pipeline, as one fetch of a feed. It needs no worker: what the
 * writer can write is published on return. Gives each post's item, or undefined if it has none.
 */
export async function pushPosts(
  context: Context,
  posts: Partial<CollectedPost>[],
  sourceId = 'pushed',
) {
  const whole = posts.map((post): CollectedPost => ({
    ...{ sourceName: 'Touchline Post', sourceKind: post.title ? 'outlet' : 'account', authors: [] },
    ...{ guid: null, originalUrl: `https://touchline.example/${newId()}`, imageUrl: null },
    ...{ postedAt: context.clock(), postedDateOnly: false, title: null, text: '', language: 'en' },
    ...post,
  }));
  await takeIn(context, { sourceId, backlog: false }, whole);
  const itemAt = async ({ originalUrl }) =>
    (await context.db.select().from(newsItems).where(eq(newsItems.originalUrl, originalUrl)))[0];
  return Promise.all(whole.map(itemAt));
}
