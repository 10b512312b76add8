import { sql } from 'drizzle-orm';
import { sourcePosts, type SourcePostRow, unknownNames } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import { newId } from '@/server/ids';
import type { Change } from './change';
import { type Draft, isFromDesk, type Story, toStored } from './draft';
import { itemFacts } from './item-facts';
import { enqueue, WAITING_FOR_MODEL } from './queue';
import { NO_COPY } from './stored-items';

export interface Origin {
  sourceId: string;
  /** This is the source's first fetch. */
  backlog: boolean;
}

export type NewItem = Draft & { id: string; fetchedAt: Date };

interface NewStories {
  post: Pick<
    SourcePostRow,
    'id' | 'sourceId' | 'postedAt' | 'postedDateOnly' | 'fetchedAt' | 'imageUrl' | 'backlog'
  >;
  stories: Story[];
  /** The first story takes the post's id. */
  isNewPost?: boolean;
}

async function noteUnknownNames(
  { tx, now, changed }: Change,
  items: { id: string; story: Story }[],
): Promise<void> {
  const rows = new Map<string, typeof unknownNames.$inferSelect>();
  for (const { id, story } of items.toReversed()) {
    for (const name of story.understanding.unknownNames) {
      const postCount = (rows.get(name)?.postCount ?? 0) + 1;
      rows.set(name, { name, postCount, latestItemId: id, seenAt: now });
    }
  }
  if (rows.size === 0) return;
  changed.add('console:names');
  await tx
    .insert(unknownNames)
    .values([...rows.values()])
    .onConflictDoUpdate({
      target: unknownNames.name,
      set: {
        postCount: sql`${unknownNames.postCount} + excluded.post_count`,
        latestItemId: sql`excluded.latest_item_id`,
        seenAt: now,
      },
    });
}

function firstState({ understanding: { holdReason }, copy }: Story, now: Date) {
  if (holdReason !== null) return { ...NO_COPY, status: 'held' as const, statusReason: holdReason };
  if (copy) return { ...copy, status: 'published' as const, publishedAt: now };
  return { ...NO_COPY, status: 'pending' as const, statusReason: WAITING_FOR_MODEL };
}

/** Makes an item of each story. What the writer wrote is published; the rest waits. */
export async function addStories(change: Change, posts: NewStories[]): Promise<void> {
  const items = posts.flatMap(({ post, stories, isNewPost }) =>
    stories.map((story, at) => {
      const id = isNewPost && at === 0 ? post.id : newId();
      const { postedAt, postedDateOnly } = post;
      const row = {
        ...{ ...itemFacts(story.understanding), ...firstState(story, change.now) },
        ...{ id, sourcePostId: post.id, hasImage: post.imageUrl !== null },
        ...{ postedAt, postedDateOnly, sortAt: postedAt ?? post.fetchedAt },
      };
      return { id, story, post, row };
    }),
  );
  if (items.length === 0) return;
  await change.tx.insert(newsItems).values(items.map(({ row }) => row));

  for (const { row, post } of items) {
    change.touch(row.id, row.status);
    if (row.status === 'published') change.debut(row, post.backlog);
  }
  const unheld = items.filter(({ row }) => row.status !== 'held');
  await enqueue(
    change,
    unheld.flatMap(({ row, post, story: { copy, canGrow } }) => {
      const isAskedFor = isFromDesk(post.sourceId);
      const job = { item: row, lengthen: canGrow, anyAge: isAskedFor, isUrgent: isAskedFor };
      return copy && !canGrow ? [] : job;
    }),
  );
  await noteUnknownNames(change, unheld);
}

/** Stores new posts, and their items. */
export async function addItems(change: Change, origin: Origin, items: NewItem[]): Promise<void> {
  if (items.length === 0) return;
  const posts = items.map(({ id, post, fetchedAt, stories }) => ({
    post: { id, fetchedAt, ...origin, ...toStored(post) },
    stories,
    isNewPost: true,
  }));
  await change.tx.insert(sourcePosts).values(posts.map(({ post }) => post));
  await addStories(change, posts);
}
