import { SUMMARY_MAX_LENGTH, SUMMARY_MAX_SENTENCES } from '@/contract/limits';
import { visibleLength } from '@/contract/text';

/** A quotation, which is never split, or the stop that ends a Korean sentence. */
const QUOTATION_OR_STOP = /("[^"]*"|“[^“”]*”)|(?<=[가-힣)])[.!?]+(?=\s)/g;

export function splitKoreanSentences(korean: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of korean.matchAll(QUOTATION_OR_STOP)) {
    if (match[1]) continue;
    const end = match.index + match[0].length;
    sentences.push(korean.slice(start, end));
    start = end;
  }
  return [...sentences, korean.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}

/**
 * The leading sentences that fit a summary, or null when the first alone is too long.
 * Korean puts "not" last, so a sentence is never cut.
 */
export function trimToSummary(sentences: readonly string[]): string | null {
  const leading = sentences.flatMap(splitKoreanSentences).slice(0, SUMMARY_MAX_SENTENCES);
  while (visibleLength(leading.join(' ')) > SUMMARY_MAX_LENGTH) leading.pop();
  return leading.join(' ') || null;
}
