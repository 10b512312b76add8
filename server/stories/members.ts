import { newsItems, type NewsRow } from '../db/schema/news';

const { id, status, sortAt, postedAt, postedDateOnly, publishedAt, originalUrl } = newsItems;
const { sourceKey, posterIds, byline, gossip, people, clubIds, teamIds } = newsItems;
const { happening, clusterId, developmentId } = newsItems;

export const MEMBER = {
  ...{ id, status, sortAt, postedAt, postedDateOnly, publishedAt, originalUrl },
  ...{ sourceKey, posterIds, byline, gossip, people, clubIds, teamIds },
  ...{ happening, clusterId, developmentId },
};

/** An item, as developments are made of it. */
export type Member = Pick<NewsRow, keyof typeof MEMBER>;
