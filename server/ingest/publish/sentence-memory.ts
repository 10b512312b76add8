import { eq, sql } from 'drizzle-orm';
import type { Database } from '@/server/db/database';
import { sentences } from '@/server/db/schema/ingest';
import { digestOf } from '../digest';
import type { SentenceMemory } from '../write/translator';

/** Takes pairs of an original sentence and its Korean. */
export async function rememberAll(db: Database, pairs: Map<string, string>): Promise<void> {
  await db
    .insert(sentences)
    .values([...pairs].map(([original, korean]) => ({ digest: digestOf(original), korean })))
    .onConflictDoUpdate({ target: sentences.digest, set: { korean: sql`excluded.korean` } });
}

export function storedMemory(db: Database): SentenceMemory {
  return {
    async recall(original) {
      const [row] = await db
        .select()
        .from(sentences)
        .where(eq(sentences.digest, digestOf(original)));
      return row?.korean ?? null;
    },
    remember: (original, korean) => rememberAll(db, new Map([[original, korean]])),
  };
}
