import { loadGlossary } from '@/server/ingest/glossary';
import type { CollectedPost } from '@/server/ingest/post';
import { understand } from '../understand';
import { makePost } from './posts';

const glossary = loadGlossary();

/** Understands a post with the shipped glossary. A string is an article's headline. */
export function understood(post: string | Partial<CollectedPost>) {
  return understand(makePost(typeof post === 'string' ? { title: post } : post), glossary);
}

/** What a post's mentions of one kind stand for: a club's id, or an English name. */
export function mentioned(kind: string, post: string | Partial<CollectedPost>): string[] {
  return understood(post)
    .reading.sentences.flatMap(({ mentions }) => mentions)
    .filter((mention) => mention.kind === kind)
    .map((mention) => {
      if (mention.kind === 'club') return mention.club.id;
      if (mention.kind === 'reporter') return mention.reporter.name;
      return mention.kind === 'person' ? mention.name : mention.kind;
    });
}
