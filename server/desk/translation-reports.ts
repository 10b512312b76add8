import { and, eq, sql } from 'drizzle-orm';
import { REPORT_NOTE_MAX_LENGTH } from '@/contract/limits';
import { idParams } from '@/contract/schemas/common';
import { type NewTranslationReport, newTranslationReport } from '@/contract/schemas/desk';
import { requireActiveMember } from '../accounts/guards';
import { holdAccount } from '../accounts/profiles';
import { tidyText } from '../comments/text-check';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { translationReports } from '../db/schema/desk';
import { newsItems } from '../db/schema/news';
import { type Api, MEMBERS_ONLY } from '../http/api';
import { type RateLimit, spend } from '../http/rate-limit';
import { found } from '../http/refusal';
import { announceChanges } from '../live/changes';

const REPORTING: RateLimit = {
  action: 'translation-report',
  most: 10,
  perSeconds: 60,
  refusal: 'rate_limited',
};

async function reportTranslation(
  { db, clock, events }: Context,
  reporterId: string,
  itemId: string,
  { reason, note: typed }: NewTranslationReport,
): Promise<void> {
  const note = tidyText(typed ?? '', REPORT_NOTE_MAX_LENGTH) || null;
  await inTransaction(db, async (tx) => {
    await holdAccount(tx, reporterId);
    const [item] = await tx
      .select({ id: newsItems.id })
      .from(newsItems)
      .where(and(eq(newsItems.id, itemId), eq(newsItems.status, 'published')));
    found(item);
    await spend(tx, REPORTING, reporterId, clock());
    await tx
      .insert(translationReports)
      .values({ itemId, reporterId, reason, note, createdAt: clock() })
      .onConflictDoUpdate({
        target: [translationReports.itemId, translationReports.reporterId],
        set: { reason, note: sql`coalesce(excluded.note, ${translationReports.note})` },
      });
  });
  announceChanges(events, 'console:items');
}

export function translationReportRoutes(api: Api, context: Context): void {
  api.post(
    '/news/:id/translation-reports',
    {
      schema: {
        summary: "Tells the desk that an item's Korean is wrong. A member's report counts once",
        security: MEMBERS_ONLY,
        params: idParams,
        body: newTranslationReport,
      },
    },
    async (request, reply) => {
      const { userId } = await requireActiveMember(context, request);
      await reportTranslation(context, userId, request.params.id, request.body);
      return reply.status(204).send();
    },
  );
}
