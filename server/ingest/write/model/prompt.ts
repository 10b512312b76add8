import type { Mention } from '@/server/ingest/understand/reading';
import { amountInKorean } from '../korean';
import type { Completion } from './engines/engine';
import { entryOf, type Source } from './source';

function koreanFor(mention: Mention, written: string): string {
  if (mention.kind === 'amount') return amountInKorean(mention.amount);
  const entry = entryOf(mention);
  if (!entry) return written;
  const isFull = mention.kind === 'person' ? written.includes(' ') : written === entry.name;
  return isFull ? entry.nameKo : entry.shortKo;
}

/**
 * Hy-MT2's "Terminology" prompt, or its default one where there is no pair to give.
 * Each attempt has its own seed, and the second leaves the terms out in case one misled the model.
 */
export function completionFor(source: Source, attempt: number): Completion {
  const pairs = new Map<string, string>();
  for (const mention of source.mentions) {
    const written = source.text.slice(mention.start, mention.end);
    pairs.set(written, koreanFor(mention, written));
  }
  if (attempt % 2 === 0)
    for (const { phrase, term } of source.terms) pairs.set(phrase, term.korean);

  const references = [...pairs].map(([english, korean]) => `${english} translates to ${korean}`);
  const instruction =
    references.length > 0
      ? `Reference the following translations:\n${references.join('\n')}\n\nTranslate the following text into Korean. Note that you must ONLY output the translated result without any additional explanation:`
      : 'Translate the following text into Korean. Note that you should only output the translated result without any additional explanation:';
  return {
    prompt: `${instruction}\n\n${source.text}`,
    seed: attempt + 1,
    // Korean takes fewer tokens than its English has letters, so only a loop gets this far.
    maxTokens: source.text.length + 40,
  };
}
