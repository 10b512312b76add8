import { REPORT_NOTE_MAX_LENGTH, REPORTS_TO_HIDE } from '@/contract/limits';
import type { NewReport, Report } from '@/contract/schemas/comments';
import { holdAccount } from '../accounts/profiles';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { reports } from '../db/schema/comments';
import { type RateLimit, spend } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { announceChanges } from '../live/changes';
import { about, lockPost, type PostRef } from './posts';
import { countOpenReports, ruleOn } from './review';
import { tidyText } from './text-check';

const REPORTING: RateLimit = {
  action: 'report',
  most: 30,
  perSeconds: 60,
  refusal: 'rate_limited',
};

export async function fileReport(
  { db, events, clock }: Context,
  reporterId: string,
  { commentId, chatMessageId, reason, note: typed }: NewReport,
): Promise<Report> {
  const note = tidyText(typed ?? '', REPORT_NOTE_MAX_LENGTH) || null;
  const which: PostRef = commentId
    ? { kind: 'comment', id: commentId }
    : { kind: 'chat', id: chatMessageId! };
  const { report, changes } = await inTransaction(db, async (tx) => {
    await holdAccount(tx, reporterId);
    // The lock lets each of several racing reports count those before it.
    const post = await lockPost(tx, which);
    if (post.status === 'deleted') throw new Refusal('not_found');
    if (post.authorId === reporterId) throw new Refusal('cannot_report_self');
    const [report] = await tx
      .insert(reports)
      .values({ ...about(post), reporterId, reason, note, createdAt: clock() })
      .onConflictDoNothing()
      .returning();
    if (!report) throw new Refusal('already_reported');
    await spend(tx, REPORTING, reporterId, report.createdAt);
    const hides =
      post.status === 'visible' && (await countOpenReports(tx, post)) >= REPORTS_TO_HIDE;
    return { report, changes: hides ? await ruleOn(tx, post, 'reported') : [] };
  });
  announceChanges(events, 'console:reports', ...changes);
  return { ...report, createdAt: report.createdAt.toISOString() };
}
