import type { SentenceMemory } from '@/server/ingest/write/translator';

export function memoryOf(sentences: Record<string, string> = {}): SentenceMemory {
  const known = new Map(Object.entries(sentences));
  return {
    recall: async (original) => known.get(original) ?? null,
    remember: async (original, korean) => void known.set(original, korean),
  };
}
