import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '@/server/db/database';
import { sentences } from '@/server/db/schema/ingest';
import { digestOf } from '../digest';
import type { SentenceMemory } from '../write/translator';

/** Takes pairs of an original sentence and the model's own words for it. */
export async function rememberAll(db: Database, pairs: Map<string, string>): Promise<void> {
  const rememberedAt = sql`now()`;
  await db
    .insert(sentences)
    .values(
      [...pairs].map(([original, korean]) => ({
        digest: digestOf(original),
        korean,
        rememberedAt,
      })),
    )
    .onConflictDoUpdate({
      target: sentences.digest,
      set: { korean: sql`excluded.korean`, rememberedAt },
    });
}

export function storedMemory(db: Database): SentenceMemory {
  return {
    async recall(original) {
      const [row] = await db
        .select()
        .from(sentences)
        .where(and(eq(sentences.digest, digestOf(original)), isNotNull(sentences.rememberedAt)));
      return row?.korean ?? null;
    },
    remember: (original, korean) => rememberAll(db, new Map([[original, korean]])),
  };
}
