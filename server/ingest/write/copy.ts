import type { Highlight } from '@/contract/schemas/highlight';

/** The Korean of one item. */
export interface KoreanCopy {
  titleKo: string;
  summaryKo: string;
  /** The summary, and a few sentences more where the post has them. */
  detailKo: string;
  highlight: Highlight | null;
  /** The original sentences that the Korean came from. */
  originalSentences: string[];
}
