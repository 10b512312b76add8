import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Length as a reader counts it. Hermes has no Intl.Segmenter. */
export function visibleLength(text: string): number {
  return countGraphemes(text);
}
