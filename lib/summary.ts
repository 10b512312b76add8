import type { NewsItem } from '@/contract/schemas/news';

/** A Korean sentence ends in Hangul, so the stops in "Jr." and "2.5" do not split it. */
const SENTENCE_END = /(?<=[가-힣)][.!?][”’"']?)\s+/;

/** The summary to lead with, and what the longer one adds to it. Nothing is said twice. */
export function splitSummaries({ summaryKo, detailKo }: Pick<NewsItem, 'summaryKo' | 'detailKo'>): {
  lead: string;
  more: string;
} {
  if (detailKo.startsWith(summaryKo)) {
    return { lead: summaryKo, more: detailKo.slice(summaryKo.length).trim() };
  }
  const sentences = detailKo.split(SENTENCE_END);
  // A summary that was cut short gives way to the whole sentence.
  const stem = summaryKo.replace(/\s*…$/, '');
  const lead = (stem !== summaryKo && sentences.find((one) => one.startsWith(stem))) || summaryKo;
  return { lead, more: sentences.filter((one) => !lead.includes(one)).join(' ') };
}
