import { foldName } from '@/server/ingest/glossary/fold-name';
import { PLAIN_WORDS } from '../lexicon/english';
import { SMALL_WORDS } from '../lexicon/names';

export interface Word {
  /** As written, without a possessive ending. A tag keeps its # or @. */
  text: string;
  /** Lower case, without accents or apostrophes. */
  key: string;
  start: number;
  end: number;
  capitalised: boolean;
  /** What parts it from the word before. A possessive or a full stop is `other`. */
  gap: 'space' | 'hyphen' | 'other';
  /** It opens the sentence, or follows a colon, dash or quotation mark, so its capital is free. */
  opening: boolean;
}

const WORD = /[#@]?[\p{L}\p{N}][\p{L}\p{M}\p{N}_]*(?:['’](?![sS]\b)\p{L}+)*|&/gu;
const ASCII_WORD = /^[#@]?\w+$/;
const POSSESSIVE = /^['’]$/;

function keyOf(text: string): string {
  if (text === '&') return 'and';
  return ASCII_WORD.test(text) ? text.toLowerCase() : foldName(text).replace(/['’ ]/g, '');
}

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let previousEnd = 0;
  for (const { 0: written, index: start } of text.matchAll(WORD)) {
    const between = text.slice(previousEnd, start);
    const first = words.length === 0;
    if (!first && written.toLowerCase() === 's' && POSSESSIVE.test(between)) continue;
    const abbreviated = between === '. ' && (words.at(-1)?.text.length ?? 0) <= 2;
    const spaced = between === ' ' || abbreviated;
    previousEnd = start + written.length;
    words.push({
      text: written,
      key: keyOf(written),
      start,
      end: previousEnd,
      capitalised: /^\p{Lu}/u.test(written),
      gap: first ? 'other' : spaced ? 'space' : between === '-' ? 'hyphen' : 'other',
      opening: first || (!spaced && /[:.!?|“"‘–—]| [-']/.test(between)),
    });
  }
  return words;
}

/** In A Headline Like This, or in capitals throughout, a capital says nothing about a word. */
export function isTitleCase(words: Word[]): boolean {
  const long = words.filter((word) => word.text.length > 3);
  const plain = long.filter((word) => !word.opening && PLAIN_WORDS.has(word.key));
  const hasSmallCapital = words.some(
    (word) => word.capitalised && !word.opening && SMALL_WORDS.has(word.key),
  );
  const isMostlyPlain = plain.length >= Math.max(3, long.length / 3);
  return (hasSmallCapital || isMostlyPlain) && long.every((word) => word.capitalised);
}
