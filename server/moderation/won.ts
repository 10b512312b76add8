import { WON_RATE } from '@/contract/limits';
import type { WonRateDraft } from '@/contract/schemas/won';
import { wonRates } from '../db/schema/won';
import { announceChanges } from '../live/changes';
import type { Action } from './action-log';
import { FieldFault } from './fields';

export function setWonRate({ currency, won: typed }: WonRateDraft): Action {
  return async ({ db, clock, events }) => {
    const won = Number(typed.normalize('NFKC').replace(/[\s,₩원]/g, ''));
    if (!(won >= WON_RATE.least && won <= WON_RATE.most)) throw new FieldFault('not_a_rate', 'won');
    const set = { won, setAt: clock() };
    await db
      .insert(wonRates)
      .values({ currency, ...set })
      .onConflictDoUpdate({ target: wonRates.currency, set });
    announceChanges(events, 'won');
    return { action: 'won_rate_set', detail: `${currency} ${won}` };
  };
}
