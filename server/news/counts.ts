import { eq, sql } from 'drizzle-orm';
import type { ReactionCounts } from '@/contract/schemas/news';
import type { Database } from '../db/database';
import { clusters, newsItems } from '../db/schema/news';
import { found } from '../http/refusal';
import { reactionCountsOf } from './present';

export type CountChange = Partial<ReactionCounts & { comments: number }>;

/** Moves an item's counts, and its story's with them. Call it in the transaction that earns them. */
export async function changeCounts(
  tx: Database,
  newsItemId: string,
  { like = 0, fire = 0, doubt = 0, comments = 0 }: CountChange,
): Promise<ReactionCounts> {
  const { likeCount, fireCount, doubtCount, commentCount, clusterId } = newsItems;
  const [row] = await tx
    .update(newsItems)
    .set({
      likeCount: sql`${likeCount} + ${like}`,
      fireCount: sql`${fireCount} + ${fire}`,
      doubtCount: sql`${doubtCount} + ${doubt}`,
      commentCount: sql`${commentCount} + ${comments}`,
    })
    .where(eq(newsItems.id, newsItemId))
    .returning({ likeCount, fireCount, doubtCount, clusterId });
  const item = found(row);
  if (item.clusterId !== null) {
    await tx
      .update(clusters)
      .set({
        reactionCount: sql`${clusters.reactionCount} + ${like + fire + doubt}`,
        commentCount: sql`${clusters.commentCount} + ${comments}`,
      })
      .where(eq(clusters.id, item.clusterId));
  }
  return reactionCountsOf(item);
}
