import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ReactionCounts } from '@/contract/schemas/news';
import type { Reaction, ReactionWish } from '@/contract/schemas/reactions';
import { holdAccounts } from '../accounts/profiles';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { among, type Database, inTransaction, rowsOf } from '../db/database';
import { newsItems } from '../db/schema/news';
import { reactions } from '../db/schema/reactions';
import type { EventPayloads } from '../events';
import { type RateLimit, spendEach } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { changeCountsOf, type Counts } from '../news/counts';
import { hasPage, reactionCountsOf } from '../news/present';

export const REACTION_RATE: RateLimit = {
  action: 'react',
  most: 120,
  perSeconds: 60,
  refusal: 'rate_limited',
};

type Wish = ReactionWish & { userId: string };
type Moved = EventPayloads['reaction.counts'];

async function countsOf(tx: Database, ids: string[]): Promise<Map<string, ReactionCounts>> {
  const { id, likeCount, fireCount, doubtCount } = newsItems;
  const rows = await tx
    .select({ id, likeCount, fireCount, doubtCount })
    .from(newsItems)
    .where(and(hasPage, among(id, ids)));
  return new Map(rows.map((row) => [row.id, reactionCountsOf(row)]));
}

/** The rows that came or went. The primary key lets only one of two racing requests do so. */
function store(tx: Database, wishes: Wish[], now: Date): Promise<(Reaction & { by: number })[]> {
  return rowsOf(
    tx,
    sql`with wishes as (
        select * from jsonb_to_recordset(${JSON.stringify(wishes)}::text::jsonb)
          as wish("userId" text, "newsItemId" text, kind text, active boolean)),
      given as (
        insert into reactions (user_id, news_item_id, kind, created_at)
        select "userId", "newsItemId", kind, ${now.toISOString()} from wishes where active
        on conflict do nothing returning news_item_id, kind),
      taken as (
        delete from reactions using wishes
        where not active and (user_id, news_item_id, reactions.kind) = ("userId", "newsItemId", wishes.kind)
        returning news_item_id, reactions.kind)
      select news_item_id as "newsItemId", kind, 1 as by from given
      union all select news_item_id, kind, -1 from taken`,
  );
}

function movesOf(counts: Map<string, Counts>): Moved[] {
  return [...counts].map(([newsItemId, { like, fire, doubt }]) => ({
    newsItemId,
    reactionCounts: { like, fire, doubt },
  }));
}

async function grantWishes(
  { db, events, clock }: Context,
  wishes: Wish[],
): Promise<(ReactionCounts | Refusal)[]> {
  const { moved, results } = await inTransaction(db, async (tx) => {
    const held = await holdAccounts(
      tx,
      wishes.map(({ userId }) => userId),
    );
    const allowed = await spendEach(tx, REACTION_RATE, held, clock());
    const counts = await countsOf(
      tx,
      wishes.map(({ newsItemId }) => newsItemId),
    );
    const granted = wishes.filter(
      (wish) => allowed.has(wish.userId) && counts.has(wish.newsItemId),
    );
    const stored = await store(tx, granted, clock());
    const moved = movesOf(
      await changeCountsOf(
        tx,
        stored.map(({ newsItemId, kind, by }) => [newsItemId, { [kind]: by }]),
      ),
    );
    for (const { newsItemId, reactionCounts } of moved) counts.set(newsItemId, reactionCounts);
    const results = wishes.map(({ userId, newsItemId }) => {
      if (!held.includes(userId)) return new Refusal('sign_in_required');
      if (!allowed.has(userId)) return new Refusal(REACTION_RATE.refusal);
      return counts.get(newsItemId) ?? new Refusal('not_found');
    });
    return { moved, results };
  });
  for (const move of moved) events.emit('reaction.counts', move);
  return results;
}

export const setReaction = batched<Wish, ReactionCounts>(grantWishes, {
  keyOf: ({ userId }) => userId,
});

export function ownReactions(db: Database, userId: string, ids: string[]): Promise<Reaction[]> {
  return db
    .select({ newsItemId: reactions.newsItemId, kind: reactions.kind })
    .from(reactions)
    .where(and(eq(reactions.userId, userId), inArray(reactions.newsItemId, ids)));
}

/**
 * Removes a member's reactions, or those to up to `most` items. Emit each result as
 * `reaction.counts` after commit.
 */
export async function removeMemberReactions(
  tx: Database,
  userId: string,
  most?: number,
): Promise<Moved[]> {
  const isOwn = eq(reactions.userId, userId);
  const some =
    most && tx.select({ id: reactions.newsItemId }).from(reactions).where(isOwn).limit(most);
  const removed = await tx
    .delete(reactions)
    .where(and(isOwn, some ? inArray(reactions.newsItemId, some) : undefined))
    .returning({ newsItemId: reactions.newsItemId, kind: reactions.kind });
  return movesOf(
    await changeCountsOf(
      tx,
      removed.map(({ newsItemId, kind }) => [newsItemId, { [kind]: -1 }]),
    ),
  );
}
