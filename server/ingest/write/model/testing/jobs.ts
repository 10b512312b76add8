import { loadGlossary } from '@/server/ingest/glossary';
import type { CollectedPost } from '@/server/ingest/post';
import { makePost } from '@/server/ingest/understand/testing/posts';
import { understand } from '@/server/ingest/understand/understand';
import type { Translation, TranslationJob } from '@/server/ingest/write/translator';

const glossary = loadGlossary();

export function jobFor(fields: Partial<CollectedPost>, attempt = 0): TranslationJob {
  return { understanding: understand(makePost(fields), glossary), glossary, attempt };
}

export function outcomeOf(translation: Translation): string {
  return translation.outcome === 'written'
    ? 'written'
    : `${translation.outcome}: ${translation.reason}`;
}
