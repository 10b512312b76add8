import { and, type Column, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Block } from '@/contract/schemas/comments';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { among, type Database, inTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { blocks } from '../db/schema/comments';
import { found, Refusal } from '../http/refusal';

/** The app holds the whole list, to apply it to chat as it arrives. */
export const MOST_BLOCKS = 2000;

/** A condition that leaves out the authors whom a reader has blocked. A guest has blocked nobody. */
export function notBlockedBy(readerId: string | undefined, authorId: Column): SQL | undefined {
  if (readerId === undefined) return undefined;
  const blocked = and(eq(blocks.blockerId, readerId), eq(blocks.blockedId, authorId));
  return sql`not exists (select from ${blocks} where ${blocked})`;
}

/** Which of these authors the reader has blocked. */
export const blockedAmong = batched<{ readerId: string; authorIds: string[] }, string[]>(
  async ({ db }, pages) => {
    const { blockerId, blockedId } = blocks;
    const readerIds = pages.map(({ readerId }) => readerId);
    const authorIds = [...new Set(pages.flatMap((page) => page.authorIds))];
    const rows = await db
      .select({ blockerId, blockedId })
      .from(blocks)
      .where(and(among(blockerId, readerIds), among(blockedId, authorIds)));
    return readerIds.map((id) =>
      rows.filter((row) => row.blockerId === id).map((row) => row.blockedId),
    );
  },
);

export async function listBlocks(db: Database, blockerId: string, only?: string): Promise<Block[]> {
  const rows = await db
    .select({ block: blocks, nickname: users.nickname, teamId: users.teamId })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), only ? eq(blocks.blockedId, only) : undefined))
    .orderBy(desc(blocks.createdAt));
  return rows.map(({ block, nickname, teamId }) => ({
    ...block,
    nickname: nickname!,
    teamId,
    createdAt: block.createdAt.toISOString(),
  }));
}

export async function addBlock(
  { db, clock }: Context,
  blockerId: string,
  blockedId: string,
): Promise<Block> {
  if (blockerId === blockedId) throw new Refusal('cannot_block_self');
  return inTransaction(db, async (tx) => {
    // One member's blocks are added in turn, so that the limit holds.
    const [blocker] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, blockerId))
      .for('no key update');
    if (!blocker) throw new Refusal('sign_in_required');
    const [blocked] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, blockedId), isNotNull(users.nickname)))
      .for('key share');
    await tx
      .insert(blocks)
      .values({ blockerId, blockedId: found(blocked).id, createdAt: clock() })
      .onConflictDoNothing();
    if ((await tx.$count(blocks, eq(blocks.blockerId, blockerId))) > MOST_BLOCKS) {
      throw new Refusal('too_many_blocks');
    }
    return (await listBlocks(tx, blockerId, blockedId))[0]!;
  });
}

export async function removeBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}
