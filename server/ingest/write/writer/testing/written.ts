import assert from 'node:assert/strict';
import { loadGlossary } from '@/server/ingest/glossary';
import type { CollectedPost } from '@/server/ingest/post';
import { makePost } from '@/server/ingest/understand/testing/posts';
import { understand } from '@/server/ingest/understand/understand';
import { writeCopy } from '../write-copy';

const glossary = loadGlossary();

/** A string is an account's post. */
type Input = string | Partial<CollectedPost>;

export function understood(input: Input) {
  return understand(makePost(typeof input === 'string' ? { text: input } : input), glossary);
}

export const copyOf = (input: Input) => writeCopy(understood(input));

/** The Korean of a post that the writer must write. */
export function written(input: Input) {
  const copy = copyOf(input);
  assert.ok(copy, `Nothing was written for ${JSON.stringify(input)}`);
  return copy;
}
