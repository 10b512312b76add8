import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { arrivals } from '../db/schema/stories';

/** Far more than the banner counts, even under a filter. */
const ARRIVALS_KEPT = 2000;

export const latestArrival = sql<number>`(select coalesce(max(${arrivals.number}), 0) from ${arrivals})`;

/** Call it in the transaction that first publishes the items, if readers are to be told of them. */
export async function numberArrivals(tx: Database, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  // Held until commit, so a reader who has seen a number has seen every lower one.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('clusters'))`);
  await tx.execute(sql`
    with forgotten as (delete from arrivals where number <= ${latestArrival} - ${ARRIVALS_KEPT}::int)
    insert into arrivals (number, item_id)
    select ${latestArrival} + place, id
    from unnest(${sql.param(itemIds)}::text[]) with ordinality as arrived(id, place)`);
}
