import { foldName } from './ingest/glossary/fold-name';

const MOST_SLUG_LENGTH = 150;

/** The id of a poster or a person: the same for every spelling that `foldName` equates. */
export function slugOf(name: string): string {
  const words = foldName(name).match(/[\p{L}\p{N}]+/gu) ?? ['unnamed'];
  return [...words.join('-')].slice(0, MOST_SLUG_LENGTH).join('');
}
