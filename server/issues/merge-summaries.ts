import type { Development, NewsItem } from '@/contract/schemas/news';

const MOST_OTHER_STEPS = 2;

/**
 * A story read once: where it stands, then its latest other events. Reports of one development
 * repeat each other, and may disagree on a fee, so only its lead speaks.
 */
export function mergeSummaries(
  deciding: NewsItem,
  items: NewsItem[],
  newestFirst: Development[],
): string {
  const decidingAt = newestFirst.findIndex(({ id }) => id === deciding.developmentId);
  const others = newestFirst.flatMap(({ step, late, lead }, at) => {
    const told = step && !late && at !== decidingAt && items.find(({ id }) => id === lead.id);
    return told ? `${at < decidingAt ? '이어진' : '앞선'} 보도: ${told.summaryKo}` : [];
  });
  return [deciding.summaryKo, ...others.slice(0, MOST_OTHER_STEPS)].join('\n');
}
