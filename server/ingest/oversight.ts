import { and, asc, desc, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { type SourceRow, sources, unknownNames } from '../db/schema/ingest';
import { newsItems } from '../db/schema/news';
import { findPerson } from './glossary';
import { changeNews } from './publish/change';
import { enqueue, WAITING_FOR_MODEL } from './publish/queue';

const MOST_NAMES = 200;
const RETRY_BATCH = 200;

export type SourceHealth = Omit<SourceRow, 'etag' | 'lastModified' | 'leaseUntil'>;
export type UnknownName = typeof unknownNames.$inferSelect;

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

/** Gives one pending or failed item, or all of them, three new attempts. Returns how many. */
export async function retryItems(context: Context, itemId?: string): Promise<number> {
  const isStuck = inArray(newsItems.status, ['pending', 'failed']);
  const stuck = await context.db
    .select({ id: newsItems.id })
    .from(newsItems)
    .where(and(isStuck, itemId === undefined ? undefined : eq(newsItems.id, itemId)))
    .orderBy(desc(newsItems.sortAt));
  for (let from = 0; from < stuck.length; from += RETRY_BATCH) {
    const ids = stuck.slice(from, from + RETRY_BATCH).map(({ id }) => id);
    await changeNews(context, async (change) => {
      const items = await change.tx
        .update(newsItems)
        .set({ status: 'pending', statusReason: WAITING_FOR_MODEL, attempts: 0 })
        .where(and(isStuck, inArray(newsItems.id, ids)))
        .returning();
      await enqueue(
        change,
        items.map((item) => ({ ...item, lengthen: false })),
      );
    });
  }
  return stuck.length;
}

/** Subjects of recent news that the glossary still lacks, the latest first. */
export async function namesToAdd({ db, glossary }: Context): Promise<UnknownName[]> {
  const seen = await db
    .select()
    .from(unknownNames)
    .orderBy(desc(unknownNames.seenAt), desc(unknownNames.postCount))
    .limit(MOST_NAMES);
  return seen.filter(({ name }) => !findPerson(glossary(), name));
}
