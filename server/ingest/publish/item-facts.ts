import type { NewsRow } from '@/server/db/schema/news';
import type { Understanding } from '../understand/understanding';

/** After this many refused translations an item is failed. */
export const MAX_ATTEMPTS = 3;

export type ItemFacts = Pick<
  NewsRow,
  | Extract<keyof NewsRow, keyof Understanding>
  | 'sourceName'
  | 'authorHandle'
  | 'posterIds'
  | 'postedAt'
  | 'postedDateOnly'
  | 'originalUrl'
>;

/** All that an item shows besides its Korean. */
export function itemFacts(understanding: Understanding): ItemFacts {
  const { byline, sourceKey, paywalled, category, transferStage, hereWeGo } = understanding;
  const { announced, teamIds, clubIds, people, roundUp } = understanding;
  const { sourceName, authors, postedAt, postedDateOnly, originalUrl } = understanding.reading.post;
  const posters = byline.outlet ? [...byline.authors, byline.outlet] : byline.authors;
  return {
    sourceName: posters.find(({ id }) => id === sourceKey)?.name ?? sourceName,
    authorHandle: authors.join(', ') || null,
    posterIds: posters.map(({ id }) => id),
    ...{ byline, sourceKey, paywalled, postedAt, postedDateOnly, originalUrl },
    ...{ category, transferStage, announced, hereWeGo, teamIds, clubIds, people, roundUp },
  };
}
