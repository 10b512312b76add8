import { and } from 'drizzle-orm';
import type { ChangeName } from '@/contract/changes';
import type { ModerationAction } from '@/contract/kinds';
import { about, isAbout, lockPost, type Post, type PostRef } from '../comments/posts';
import { eraseIfDeleted, isOpen, ruleOn, wasHiddenByReports } from '../comments/review';
import type { Database } from '../db/database';
import { reports } from '../db/schema/comments';
import { Refusal } from '../http/refusal';
import { announceChanges } from '../live/changes';
import type { Action } from './action-log';

function onPost(
  which: PostRef,
  action: ModerationAction,
  work: (tx: Database, post: Post) => Promise<ChangeName[]>,
): Action {
  return async ({ db, events }) => {
    const post = await lockPost(db, which);
    announceChanges(events, ...(await work(db, post)));
    return { action, ...about(post), memberId: post.authorId };
  };
}

/** Returns whether any report was open. */
async function closeReports(
  tx: Database,
  post: Post,
  state: 'upheld' | 'dismissed',
): Promise<boolean> {
  const closed = await tx
    .update(reports)
    .set({ state })
    .where(and(isAbout(reports, post), isOpen))
    .returning({ id: reports.id });
  if (post.status === 'deleted') await eraseIfDeleted(tx, post.id);
  return closed.length > 0;
}

export function upholdReports(which: PostRef): Action {
  return onPost(which, 'reports_upheld', async (tx, post) => {
    const wasInReview =
      (await closeReports(tx, post, 'upheld')) || (await wasHiddenByReports(tx, post));
    if (!wasInReview) throw new Refusal('conflict');
    return ruleOn(tx, post, 'hidden');
  });
}

export function dismissReports(which: PostRef): Action {
  return onPost(which, 'reports_dismissed', async (tx, post) => {
    const wasReported = await closeReports(tx, post, 'dismissed');
    if (await wasHiddenByReports(tx, post)) return ruleOn(tx, post, null);
    if (!wasReported) throw new Refusal('conflict');
    return [];
  });
}

export function hidePost(which: PostRef): Action {
  return onPost(which, `${which.kind}_hidden`, async (tx, post) => {
    if (post.status === 'deleted') throw new Refusal('conflict');
    return ruleOn(tx, post, 'hidden');
  });
}

/** Its open reports are dismissed, or one more would hide it again. */
export function restorePost(which: PostRef): Action {
  return onPost(which, `${which.kind}_restored`, async (tx, post) => {
    if (post.status !== 'hidden_by_mod') throw new Refusal('conflict');
    await closeReports(tx, post, 'dismissed');
    return ruleOn(tx, post, null);
  });
}
