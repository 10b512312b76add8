import type { NewsItem } from '@/contract/schemas/news';

type Report = Pick<NewsItem, 'summaryKo' | 'transferStage' | 'category'>;

const MOST_STEPS = 3;

const sameStep = (a: Report, b: Report): boolean =>
  a.category === b.category && a.transferStage === b.transferStage;

/**
 * A story read once: where it stands, then the newest report of each earlier step. Reports of one
 * step repeat each other, and may disagree on a fee, so only the newest of them speaks.
 */
export function mergeSummaries(newestFirst: Report[]): string {
  return newestFirst
    .filter((report, index) => newestFirst.findIndex((other) => sameStep(other, report)) === index)
    .slice(0, MOST_STEPS)
    .map(({ summaryKo }, index) => (index === 0 ? summaryKo : `앞선 보도: ${summaryKo}`))
    .join('\n');
}
