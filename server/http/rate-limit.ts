import { sql } from 'drizzle-orm';
import type { ErrorCode } from '@/contract/errors';
import { type Database, rowsOf } from '../db/database';
import { rateLimits } from '../db/schema/system';
import { Refusal } from './refusal';

export interface RateLimit {
  action: string;
  most: number;
  perSeconds: number;
  refusal: ErrorCode;
}

/**
 * Counts one use by each of these distinct subjects (members' ids or addresses) in a sliding window,
 * and returns those that were within the limit. It is one statement, so racing requests and other
 * processes cannot slip past.
 */
export async function spendEach(
  db: Database,
  { action, most, perSeconds }: RateLimit,
  subjects: string[],
  now: Date,
): Promise<Set<string>> {
  const [since, at, until] = [-1, 0, 1].map((windows) =>
    new Date(now.getTime() + windows * perSeconds * 1000).toISOString(),
  );
  // A use beyond the window's far side was dated by a clock that has since been set back.
  const recent = sql`array(
    select hit from unnest(rate_limits.hits) hit where hit > ${since} and hit < ${until})`;
  const counted = await rowsOf<{ subject: string }>(
    db,
    sql`insert into ${rateLimits} (subject, action, hits, expires_at)
      select subject, ${action}, array[${at}::timestamptz], ${until}
      from unnest(${sql.param(subjects)}::text[]) subject order by subject
      on conflict (subject, action) do update
        set hits = ${recent} || excluded.hits, expires_at = excluded.expires_at
        where cardinality(${recent}) < ${most}
      returning subject`,
  );
  return new Set(counted.map(({ subject }) => subject));
}

/** Counts one use by `subject`, or refuses it. */
export async function spend(
  db: Database,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<void> {
  if ((await spendEach(db, limit, [subject], now)).size === 0) throw new Refusal(limit.refusal);
}
