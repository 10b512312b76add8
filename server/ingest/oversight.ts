import { asc, desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { type SourceRow, sources } from '../db/schema/ingest';

export type SourceHealth = Omit<SourceRow, 'etag' | 'lastModified' | 'leaseUntil'>;

/** Every listed source, the failing ones first. */
export async function sourceHealth({ db }: Context): Promise<SourceHealth[]> {
  const rows = await db.select().from(sources).orderBy(desc(sources.failures), asc(sources.name));
  return rows.map(({ etag, lastModified, leaseUntil, ...health }) => health);
}

/** Makes a source due at once, even one that answered 410. False if there is no such source. */
export async function pollSourceNow({ db, clock }: Context, id: string): Promise<boolean> {
  const due = await db
    .update(sources)
    .set({ nextPollAt: clock() })
    .where(eq(sources.id, id))
    .returning({ id: sources.id });
  return due.length > 0;
}
