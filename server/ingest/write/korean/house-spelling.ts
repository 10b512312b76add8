import type { Glossary, Named, Term } from '@/server/ingest/glossary/entries';
import { findKoreanNames } from './names';
import { replaceWords, type Replacement } from './particles';

/** A term may take a verb's ending, as in 해고됐다, or any particle. */
const TERM_ENDS = /^(?![가-힣])|^[하한할해했되된될돼됐당이가은는을를과와의에도만으로들]/;

/**
 * Turns rival spellings into the house spelling and mends the particle that follows.
 * Only entries that `isMeant` accepts are touched, since a rival spelling can be a plain word.
 */
export function applyHouseSpelling(
  korean: string,
  glossary: Glossary,
  isMeant: (entry: Named) => boolean,
): string {
  const replacements: (Replacement & { entry: Named })[] = [];
  for (const { start, end, spellings } of findKoreanNames(korean, glossary)) {
    const meant = spellings.filter(({ entry }) => isMeant(entry));
    const spelling = meant.find(({ written, house }) => written === house) ?? meant[0];
    if (!spelling) continue;
    const { entry, house } = spelling;
    const last = replacements.at(-1);
    // 바이언 뮌헨 is one name, found in two halves.
    if (last?.entry === entry && korean.slice(last.end, start) === ' ') {
      Object.assign(last, { end, word: entry.nameKo });
    } else {
      replacements.push({ start, end, word: house, entry });
    }
  }
  return replaceWords(korean, replacements);
}

/** Puts football's word in place of a dictionary's: 임대 for 대출, 경질 for 해고. */
export function applyHouseTerms(korean: string, terms: readonly Term[]): string {
  let text = korean;
  for (const { korean: word, rivalsKo } of terms) {
    for (const rival of rivalsKo) {
      const replacements: Replacement[] = [];
      for (let start = text.indexOf(rival); start >= 0;) {
        const end = start + rival.length;
        const isWhole = !/[가-힣]/.test(text.charAt(start - 1)) && TERM_ENDS.test(text.slice(end));
        if (isWhole && !text.startsWith(word, start)) replacements.push({ start, end, word });
        start = text.indexOf(rival, end);
      }
      text = replaceWords(text, replacements);
    }
  }
  return text;
}
