import { eq } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { newsItems } from '@/server/db/schema/news';
import { newId } from '@/server/ids';
import type { CollectedPost } from '../post';
import { takeIn } from '../publish/take-in';

/**
 * Takes posts through the real pipeline, as one fetch of a feed. It needs no worker: what the
 * writer can write is published on return. Gives each post's first item, or undefined if it has none.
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
  return Promise.all(whole.map(async (post) => (await itemsAt(context, post.originalUrl))[0]));
}

/** A post's items, the first that was stored first. */
export function itemsAt({ db }: Context, link: string) {
  return db.select().from(newsItems).where(eq(newsItems.originalUrl, link)).orderBy(newsItems.id);
}
