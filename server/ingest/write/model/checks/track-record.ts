import type { Glossary } from '@/server/ingest/glossary/entries';
import { findKoreanNames } from '@/server/ingest/write/korean/names';
import { without } from '../source';

const RECENT_REPLIES = 20;
const ERRATIC_SHARE = 1 / 3;
const ALIKE_SHARE = 0.4;

/**
 * No rule tells gibberish with the right names from Korean. But a model that writes it also writes
 * many malformed replies, and does not write the same gibberish twice.
 */
interface TrackRecord {
  add(reply: { wellFormed: boolean }): void;
  isErratic(): boolean;
}

export function createTrackRecord(): TrackRecord {
  let recent: boolean[] = [];
  return {
    add({ wellFormed }) {
      recent = [...recent, wellFormed].slice(-RECENT_REPLIES);
    },
    isErratic: () =>
      recent.filter((wellFormed) => !wellFormed).length > recent.length * ERRATIC_SHARE,
  };
}

function syllablePairs(korean: string, glossary: Glossary): Set<string> {
  const words = without(korean, findKoreanNames(korean, glossary));
  return new Set([...words.matchAll(/(?=([가-힣]{2}))/g)].map(([, pair = '']) => pair));
}

/** Whether two translations share their words, beyond the names that the prompt gave them. */
export function readAlike(one: string, other: string, glossary: Glossary): boolean {
  const [first, second] = [syllablePairs(one, glossary), syllablePairs(other, glossary)];
  const shared = [...first].filter((pair) => second.has(pair)).length;
  return 2 * shared >= (first.size + second.size) * ALIKE_SHARE;
}
