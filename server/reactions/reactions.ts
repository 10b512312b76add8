import { and, eq, inArray } from 'drizzle-orm';
import type { ReactionCounts } from '@/contract/schemas/news';
import type { Reaction, ReactionWish } from '@/contract/schemas/reactions';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { newsItems } from '../db/schema/news';
import { reactions } from '../db/schema/reactions';
import type { EventPayloads } from '../events';
import { type RateLimit, spend } from '../http/rate-limit';
import { found, Refusal } from '../http/refusal';
import { changeCounts, type CountChange } from '../news/counts';
import { isPublished, reactionCountsOf } from '../news/present';

export const REACTION_RATE: RateLimit = {
  action: 'react',
  most: 120,
  perSeconds: 60,
  refusal: 'rate_limited',
};

/** Holds off the account's deletion, which would take a new reaction away without its count. */
async function holdAccount(tx: Database, userId: string): Promise<void> {
  const held = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (held.length === 0) throw new Refusal('sign_in_required');
}

async function publishedCounts(tx: Database, newsItemId: string): Promise<ReactionCounts> {
  const { id, likeCount, fireCount, doubtCount } = newsItems;
  const [row] = await tx
    .select({ likeCount, fireCount, doubtCount })
    .from(newsItems)
    .where(and(isPublished, eq(id, newsItemId)));
  return reactionCountsOf(found(row));
}

/** Whether a row came or went. The primary key lets only one of two racing requests do so. */
async function store(
  tx: Database,
  row: typeof reactions.$inferInsert,
  active: boolean,
): Promise<boolean> {
  const same = and(
    eq(reactions.userId, row.userId),
    eq(reactions.newsItemId, row.newsItemId),
    eq(reactions.kind, row.kind),
  );
  const changed = active
    ? await tx.insert(reactions).values(row).onConflictDoNothing().returning()
    : await tx.delete(reactions).where(same).returning();
  return changed.length > 0;
}

export async function setReaction(
  { db, events, clock }: Context,
  userId: string,
  { newsItemId, kind, active }: ReactionWish,
): Promise<ReactionCounts> {
  await spend(db, REACTION_RATE, userId, clock());
  const moved = await inTransaction(db, async (tx) => {
    await holdAccount(tx, userId);
    await publishedCounts(tx, newsItemId);
    const changed = await store(tx, { userId, newsItemId, kind, createdAt: clock() }, active);
    return changed ? changeCounts(tx, newsItemId, { [kind]: active ? 1 : -1 }) : null;
  });
  if (!moved) return publishedCounts(db, newsItemId);
  events.emit('reaction.counts', { newsItemId, reactionCounts: moved });
  return moved;
}

export function ownReactions(db: Database, userId: string, ids: string[]): Promise<Reaction[]> {
  return db
    .select({ newsItemId: reactions.newsItemId, kind: reactions.kind })
    .from(reactions)
    .where(and(eq(reactions.userId, userId), inArray(reactions.newsItemId, ids)));
}

/**
 * For the transaction that deletes an account, once it has locked the member's row. Emit each
 * result as `reaction.counts` after commit.
 */
export async function removeMemberReactions(
  tx: Database,
  userId: string,
): Promise<EventPayloads['reaction.counts'][]> {
  const removed = await tx.delete(reactions).where(eq(reactions.userId, userId)).returning();
  const changes = new Map<string, CountChange>();
  for (const { newsItemId, kind } of removed) {
    changes.set(newsItemId, { ...changes.get(newsItemId), [kind]: -1 });
  }
  const lowered = [];
  // In one order for everyone, so that two deletions do not lock each other's items.
  for (const newsItemId of [...changes.keys()].sort()) {
    const reactionCounts = await changeCounts(tx, newsItemId, changes.get(newsItemId)!);
    lowered.push({ newsItemId, reactionCounts });
  }
  return lowered;
}
