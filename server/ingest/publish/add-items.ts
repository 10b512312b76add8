import { sql } from 'drizzle-orm';
import { sourcePosts, unknownNames } from '@/server/db/schema/ingest';
import { newsItems } from '@/server/db/schema/news';
import type { Change } from './change';
import { type Draft, toStored } from './draft';
import { itemFacts } from './item-facts';
import { enqueue, NO_COPY, WAITING_FOR_MODEL } from './queue';

export interface Origin {
  sourceId: string;
  /** This is the source's first fetch. */
  backlog: boolean;
}

export type NewItem = Draft & { id: string; fetchedAt: Date };

async function noteUnknownNames({ tx, now }: Change, items: NewItem[]): Promise<void> {
  const rows = new Map<string, typeof unknownNames.$inferSelect>();
  for (const { id, understanding } of items.toReversed()) {
    for (const name of understanding.unknownNames) {
      const postCount = (rows.get(name)?.postCount ?? 0) + 1;
      rows.set(name, { name, postCount, latestItemId: id, seenAt: now });
    }
  }
  if (rows.size === 0) return;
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

/** Stores new posts. What the writer wrote is published; the rest waits for the model. */
export async function addItems(change: Change, origin: Origin, items: NewItem[]): Promise<void> {
  if (items.length === 0) return;
  const { tx, now } = change;
  await tx
    .insert(sourcePosts)
    .values(
      items.map(({ id, post, fetchedAt }) => ({ id, fetchedAt, ...origin, ...toStored(post) })),
    );

  const rows = items.map(({ id, post, understanding, copy, fetchedAt }) => ({
    id,
    sourcePostId: id,
    sortAt: post.postedAt ?? fetchedAt,
    hasImage: post.imageUrl !== null,
    ...itemFacts(understanding),
    ...(copy
      ? { ...copy, status: 'published' as const, publishedAt: now }
      : { ...NO_COPY, status: 'pending' as const, statusReason: WAITING_FOR_MODEL }),
  }));
  await tx.insert(newsItems).values(rows);

  for (const row of rows.filter(({ status }) => status === 'published')) {
    change.touch(row.id);
    change.debut(row, origin.backlog);
  }
  await enqueue(
    change,
    rows.flatMap((row, at) => {
      const { copy, canGrow } = items[at]!;
      return copy && !canGrow ? [] : { ...row, lengthen: canGrow };
    }),
  );
  await noteUnknownNames(change, items);
}
