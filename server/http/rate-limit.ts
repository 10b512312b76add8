import { sql } from 'drizzle-orm';
import type { ErrorCode } from '@/contract/errors';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema/system';
import { Refusal } from './refusal';

export interface RateLimit {
  action: string;
  most: number;
  perSeconds: number;
  refusal: ErrorCode;
}

/**
 * Counts one use by `subject` (a member's id or an address) in a sliding window, or refuses it.
 * It is one statement on one row, so racing requests and other processes cannot slip past.
 */
export async function spend(
  db: Database,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<void> {
  const windowMs = limit.perSeconds * 1000;
  const since = new Date(now.getTime() - windowMs).toISOString();
  const expiresAt = new Date(now.getTime() + windowMs);
  const recent = sql`array(select hit from unnest(${rateLimits.hits}) hit where hit > ${since})`;
  const counted = await db
    .insert(rateLimits)
    .values({ subject, action: limit.action, hits: [now], expiresAt })
    .onConflictDoUpdate({
      target: [rateLimits.subject, rateLimits.action],
      set: { hits: sql`${recent} || excluded.hits`, expiresAt },
      setWhere: sql`cardinality(${recent}) < ${limit.most}`,
    })
    .returning({ subject: rateLimits.subject });
  if (counted.length === 0) throw new Refusal(limit.refusal);
}
