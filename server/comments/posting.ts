import { and, eq } from 'drizzle-orm';
import { COMMENT_TARGETS } from '@/contract/kinds';
import { COMMENT_MAX_LENGTH, COMMENTS_PER_MINUTE } from '@/contract/limits';
import type { Comment, NewComment } from '@/contract/schemas/comments';
import { changeOfThread } from '@/contract/threads';
import type { ActiveMember } from '../accounts/guards';
import { holdAccounts } from '../accounts/profiles';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { among, type Database, inTransaction } from '../db/database';
import { type CommentRow, comments } from '../db/schema/comments';
import { type RateLimit, spendEach } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { newId } from '../ids';
import { announceChanges } from '../live/changes';
import { countComments } from './posts';
import { postableText } from './text-check';
import { presentComment, shownTargets } from './threads';

const COMMENTING: RateLimit = {
  action: 'comment',
  most: COMMENTS_PER_MINUTE,
  perSeconds: 60,
  refusal: 'comment_rate',
};

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
const authorsOf = (rows: CommentRow[]): string[] => rows.map(({ authorId }) => authorId);

async function onShownTargets(tx: Database, rows: CommentRow[], now: Date): Promise<CommentRow[]> {
  const kept: CommentRow[] = [];
  for (const type of COMMENT_TARGETS) {
    const ofType = rows.filter(({ targetType }) => targetType === type);
    if (ofType.length === 0) continue;
    const targetIds = ofType.map(({ targetId }) => targetId);
    const shown = idsOf(await shownTargets(tx, type, targetIds, now));
    kept.push(...ofType.filter(({ targetId }) => shown.includes(targetId)));
  }
  return kept;
}

/** Inserting comes first, so that a comment sent again uses none of its author's allowance. */
async function insertWithinLimit(
  tx: Database,
  rows: CommentRow[],
  now: Date,
): Promise<CommentRow[]> {
  if (rows.length === 0) return [];
  const inserted = idsOf(
    await tx.insert(comments).values(rows).onConflictDoNothing().returning({ id: comments.id }),
  );
  const fresh = rows.filter(({ id }) => inserted.includes(id));
  const allowed = await spendEach(tx, COMMENTING, authorsOf(fresh), now);
  const excess = fresh.filter(({ authorId }) => !allowed.has(authorId));
  if (excess.length > 0) await tx.delete(comments).where(among(comments.id, idsOf(excess)));
  return fresh.filter(({ authorId }) => allowed.has(authorId));
}

async function sentBefore(
  tx: Database,
  { authorId, ref }: CommentRow,
): Promise<CommentRow | undefined> {
  if (ref === null) return undefined;
  const sameSending = and(eq(comments.authorId, authorId), eq(comments.ref, ref));
  return (await tx.select().from(comments).where(sameSending))[0];
}

const storeComment = batched<CommentRow, CommentRow>(
  async ({ db, events, clock }, rows) => {
    const { stored, results } = await inTransaction(db, async (tx) => {
      const held = await holdAccounts(tx, authorsOf(rows));
      const byMembers = rows.filter(({ authorId }) => held.includes(authorId));
      const placed = await onShownTargets(tx, byMembers, clock());
      const stored = await insertWithinLimit(tx, placed, clock());

      const results: (CommentRow | Refusal)[] = [];
      for (const row of rows) {
        if (stored.includes(row)) results.push(row);
        else if (!byMembers.includes(row)) results.push(new Refusal('sign_in_required'));
        else {
          const refusal = placed.includes(row) ? COMMENTING.refusal : 'not_found';
          results.push((await sentBefore(tx, row)) ?? new Refusal(refusal));
        }
      }
      await countComments(tx, stored, 1);
      return { stored, results };
    });
    announceChanges(events, ...stored.map(changeOfThread));
    return results;
  },
  { keyOf: ({ authorId }) => authorId },
);

export async function postComment(
  context: Context,
  author: ActiveMember,
  { targetType, targetId, body: typed, ref }: NewComment,
): Promise<Comment> {
  const row = await storeComment(context, {
    ...{ id: newId(), targetType, targetId, authorId: author.userId, ref: ref ?? null },
    body: postableText(typed, COMMENT_MAX_LENGTH, context.isAbusive),
    status: 'visible',
    createdAt: context.clock(),
  });
  return presentComment(row, author);
}
