import { subDays } from 'date-fns/subDays';
import { gte } from 'drizzle-orm';
import { WON_RATE } from '@/contract/limits';
import { listOf } from '@/contract/schemas/common';
import { type WonRate, wonRate } from '@/contract/schemas/won';
import type { Context } from '../context';
import { wonRates } from '../db/schema/won';
import type { Api } from '../http/api';
import { wholeList } from '../http/paging';
import type { ReplyCache } from '../http/reply-cache';

async function currentRates({ db, clock }: Context): Promise<WonRate[]> {
  const isCurrent = gte(wonRates.setAt, subDays(clock(), WON_RATE.keptDays));
  const rows = await db.select().from(wonRates).where(isCurrent).orderBy(wonRates.currency);
  return rows.map((row) => ({ ...row, setAt: row.setAt.toISOString() }));
}

export function wonRoutes(api: Api, context: Context, cache: ReplyCache): void {
  api.get(
    '/won-rates',
    {
      schema: {
        summary: `The rates in won that a moderator set in the last ${WON_RATE.keptDays} days`,
        response: { 200: listOf(wonRate) },
      },
    },
    (request, reply) =>
      cache.answer(request, reply, () => currentRates(context).then(wholeList), ['won']),
  );
}
