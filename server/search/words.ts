import { disassemble } from 'es-hangul';
import { foldName } from '../ingest/glossary/fold-name';

const WORD = /[가-힣ㄱ-ㅣ]+|\p{N}+|[^\P{L}가-힣ㄱ-ㅣ]+|[%_£€$]/gu;
const JAMO = /^[ㄱ-ㅣ]/;
const VOWEL = /[ㅏ-ㅣ]/g;
const SYLLABLES_INDEXED = 4;
const LETTERS_INDEXED = [3, 5];
/** An index cannot hold a word of any length. */
const MOST_WORD_LENGTH = 60;

/** Without case or accents, as they were typed. `%` and `_` are words like any other. */
export function typedWords(text: string): string[] {
  return (foldName(text).match(WORD) ?? []).map((word) =>
    [...word].slice(0, MOST_WORD_LENGTH).join(''),
  );
}

/** Hangul is taken apart into keystrokes, so that 손흐 and 손흥ㅁ are both openings of 손흥민. */
export const wordsOf = (text: string): string[] => typedWords(text).map(disassemble);

/**
 * The openings under which the index holds a word, shortest first: Hangul up to each vowel, which
 * also finds it under a particle, and other words by their first letters.
 */
export function openingsOf(word: string): string[] {
  if (JAMO.test(word)) {
    return [...word.matchAll(VOWEL)]
      .slice(0, SYLLABLES_INDEXED)
      .map(({ index }) => word.slice(0, index + 1));
  }
  const letters = [...word];
  const cuts = LETTERS_INDEXED.filter((length) => length <= letters.length);
  return cuts.length > 0 ? cuts.map((length) => letters.slice(0, length).join('')) : [word];
}

/** A name from each of its words onwards, without spaces: 반다이크 and 다이크 both find 반 다이크. */
export function tailsOf(words: string[]): string[] {
  return words.flatMap((word, from) =>
    /^\p{L}/u.test(word) || from === 0 ? words.slice(from).join('') : [],
  );
}
