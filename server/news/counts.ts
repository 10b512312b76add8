import { sql } from 'drizzle-orm';
import type { ReactionCounts } from '@/contract/schemas/news';
import { type Database, rowsOf } from '../db/database';

export type CountChange = Partial<ReactionCounts & { comments: number }>;
export type Counts = ReactionCounts & { comments: number };

/**
 * Moves items' counts, and their stories' with them, in one statement. Call it last in the
 * transaction that earns them, since it locks rows that a crowd may want. An item may come twice.
 */
export async function changeCountsOf(
  tx: Database,
  changes: [newsItemId: string, change: CountChange][],
): Promise<Map<string, Counts>> {
  if (changes.length === 0) return new Map();
  const moves = JSON.stringify(changes.map(([id, change]) => ({ id, ...change })));
  const rows = await rowsOf<Counts & { id: string }>(
    tx,
    sql`with moves as (
        select id, coalesce(sum("like"), 0) as "like", coalesce(sum(fire), 0) as fire,
          coalesce(sum(doubt), 0) as doubt, coalesce(sum(comments), 0) as comments
        from jsonb_to_recordset(${moves}::text::jsonb)
          as move(id text, "like" int, fire int, doubt int, comments int)
        group by id),
      locked as (
        select id from news_items where id = any(array(select id from moves))
        order by id for no key update),
      items as (
        update news_items item
        set like_count = like_count + moves."like", fire_count = fire_count + moves.fire,
          doubt_count = doubt_count + moves.doubt, comment_count = comment_count + moves.comments
        from moves where item.id = moves.id and item.id = any(array(select id from locked))
        returning item.id, cluster_id, like_count, fire_count, doubt_count, comment_count,
          moves."like" + moves.fire + moves.doubt as reactions, moves.comments),
      stories as (
        update clusters
        set reaction_count = reaction_count + moved.reactions,
          comment_count = comment_count + moved.comments
        from (select cluster_id, sum(reactions) as reactions, sum(comments) as comments
          from items group by cluster_id) moved
        where clusters.id = moved.cluster_id)
      select id, like_count as "like", fire_count as fire, doubt_count as doubt,
        comment_count as comments
      from items`,
  );
  return new Map(rows.map(({ id, ...counts }) => [id, counts]));
}

export async function changeCounts(
  tx: Database,
  newsItemId: string,
  change: CountChange,
): Promise<Counts | undefined> {
  return (await changeCountsOf(tx, [[newsItemId, change]])).get(newsItemId);
}
