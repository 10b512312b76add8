import { readFileSync } from 'node:fs';
import type { Glossary } from '@/server/ingest/glossary/entries';
import type { CollectedPost } from '@/server/ingest/post';
import { readPost } from '@/server/ingest/understand/read-post';
import { packagePath } from '@/server/paths';
import { type Source, sourceOf } from '../source';

const BARE_POST: Omit<CollectedPost, 'title' | 'text'> = {
  sourceName: 'Model check',
  sourceKind: 'outlet',
  authors: [],
  guid: null,
  originalUrl: 'https://model-check.invalid/',
  postedAt: null,
  postedDateOnly: false,
  language: 'en',
  imageUrl: null,
};

/** Invented football news, a sentence to a line. A line with no full stop is a headline. */
export function trialSources(glossary: Glossary): Source[] {
  const lines = readFileSync(packagePath('data', 'model-check.txt'), 'utf8').trim().split(/\r?\n/);
  return lines.flatMap((line) => {
    const words = /\."?$/.test(line) ? { title: null, text: line } : { title: line, text: '' };
    const { sentences } = readPost({ ...BARE_POST, ...words }, glossary);
    return sentences.map((sentence) => sourceOf(sentence, glossary));
  });
}
