import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, gte, like, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '@/server/context';
import { sightings, type SourceRow, sourcePosts } from '@/server/db/schema/ingest';
import { messageOf } from '@/server/operator-error';
import type { CollectedPost } from '../post';
import { changeNews } from '../publish/change';
import { withdrawPost } from '../publish/place';
import type { Fetched } from './fetcher';

const WATCH_FOR_MS = 3 * millisecondsInDay;
/** getPosts takes no more. */
const MOST_URIS = 25;
const AUTHOR_FEED_PATH = '/xrpc/app.bsky.feed.getAuthorFeed';

const postsReply = z.object({ posts: z.array(z.object({ uri: z.string() })) });

type Get = (address: string) => Promise<Fetched>;

/** getPosts leaves out the posts that no longer exist. */
async function goneAmong(uris: string[], source: SourceRow, get: Get): Promise<string[]> {
  const address = new URL(source.address);
  if (uris.length === 0 || address.pathname !== AUTHOR_FEED_PATH) return [];
  const query = new URLSearchParams(uris.map((uri): [string, string] => ['uris', uri]));
  const { status, body } = await get(`${address.origin}/xrpc/app.bsky.feed.getPosts?${query}`);
  if (status !== 200) throw new Error(`status ${status}`);
  const { posts } = postsReply.parse(JSON.parse(body.toString()));
  return uris.filter((uri) => !posts.some((post) => post.uri === uri));
}

/**
 * Hides the items of Bluesky posts that were deleted. A post that is missing from between others
 * on the page is gone; one that is older than the whole page is asked after.
 */
export async function withdrawDeleted(
  context: Context,
  source: SourceRow,
  page: CollectedPost[],
  get: Get,
): Promise<void> {
  if (!page.every(({ guid }) => guid?.startsWith('at://'))) return;
  const pageStart = Math.min(...page.map(({ postedAt }) => postedAt?.getTime() ?? Infinity));
  const since = Math.min(pageStart, context.clock().getTime() - WATCH_FOR_MS);
  const stored = await context.db
    .select({ id: sourcePosts.id, uri: sourcePosts.guid, postedAt: sourcePosts.postedAt })
    .from(sourcePosts)
    .where(
      and(
        eq(sourcePosts.sourceId, source.id),
        gte(sourcePosts.postedAt, new Date(since)),
        like(sourcePosts.guid, 'at://%'),
        not(sourcePosts.withdrawn),
      ),
    )
    .orderBy(desc(sourcePosts.postedAt));
  const onPage = new Set(page.map(({ guid }) => guid));
  const missing = stored.filter(({ uri }) => !onPage.has(uri));
  const older = missing.filter(({ postedAt }) => postedAt!.getTime() <= pageStart);
  const asked = older.slice(0, MOST_URIS).map(({ uri }) => uri!);
  const gone = await goneAmong(asked, source, get).catch((error: unknown): string[] => {
    context.log.warn(`Cannot check ${source.name} for deleted posts: ${messageOf(error)}`);
    return [];
  });
  const deleted = missing.filter((post) => !older.includes(post) || gone.includes(post.uri!));
  if (deleted.length === 0) return;

  await changeNews(context, async (change) => {
    for (const { id } of deleted) {
      await withdrawPost(change, id, 'The original post was deleted');
      // Should the post show up again, it then counts as changed, and its item returns.
      await change.tx.update(sightings).set({ details: '' }).where(eq(sightings.postId, id));
    }
  });
}
