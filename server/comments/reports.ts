import { REPORT_NOTE_MAX_LENGTH, REPORTS_TO_HIDE } from '@/contract/limits';
import type { NewReport, Report } from '@/contract/schemas/comments';
import { holdAccount } from '../accounts/profiles';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { reports } from '../db/schema/comments';
import { type RateLimit, spend } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { countOpenReports, lockComment, setCommentStatus } from './status';
import { tidyText } from './text-check';

const REPORTING: RateLimit = {
  action: 'report',
  most: 30,
  perSeconds: 60,
  refusal: 'rate_limited',
};

export async function fileReport(
  { db, clock }: Context,
  reporterId: string,
  { commentId, reason, note: typed }: NewReport,
): Promise<Report> {
  const note = tidyText(typed ?? '', REPORT_NOTE_MAX_LENGTH) || null;
  return inTransaction(db, async (tx) => {
    await holdAccount(tx, reporterId);
    // The lock lets each of several racing reports count those before it.
    const comment = await lockComment(tx, commentId);
    if (comment.status === 'deleted') throw new Refusal('not_found');
    if (comment.authorId === reporterId) throw new Refusal('cannot_report_self');
    const [report] = await tx
      .insert(reports)
      .values({ commentId, reporterId, reason, note, createdAt: clock() })
      .onConflictDoNothing()
      .returning();
    if (!report) throw new Refusal('already_reported');
    await spend(tx, REPORTING, reporterId, report.createdAt);
    if ((await countOpenReports(tx, commentId)) >= REPORTS_TO_HIDE) {
      await setCommentStatus(tx, commentId, 'hidden_by_mod');
    }
    return { ...report, createdAt: report.createdAt.toISOString() };
  });
}
