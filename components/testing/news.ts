import type { IssueCluster, NewsItem } from '@/contract/schemas/news';

const team = (id, nameKo, color) => ({
  id,
  nameKo,
  shortKo: nameKo,
  color,
  badgeUrl: `/badges/${id}.svg`,
  externalId: id,
});

export const ARSENAL = team('arsenal', '아스날', '#DB0007');
export const CHELSEA = team('chelsea', '첼시', '#034694');

export function aNewsItem(changes: Partial<NewsItem> = {}): NewsItem {
  const { id = 'item-1' } = changes;
  const postedAt = new Date(Date.now() - 12.5 * 60_000).toISOString();
  return {
    id,
    sourcePostId: 'post-1',
    titleKo: '첼시, 홍길동 영입 합의',
    summaryKo: '첼시가 홍길동 영입에 합의했다.',
    detailKo: '첼시가 홍길동 영입에 합의했다. 메디컬은 목요일로 잡혔다.',
    engine: 'writer',
    detailEngine: 'writer',
    category: 'transfer',
    transferStage: 'medical',
    announced: false,
    hereWeGo: false,
    gossip: false,
    people: [],
    teamIds: ['chelsea'],
    clubIds: ['chelsea'],
    clubs: [CHELSEA],
    highlight: null,
    imageUrl: null,
    sourceName: 'Touchline Post',
    authorHandle: 'Mara Quill',
    byline: {
      authors: [{ id: 'mara-quill', name: 'Mara Quill', nameKo: '마라 퀼' }],
      outlet: { id: 'touchline-post', name: 'Touchline Post', nameKo: '터치라인 포스트' },
      cited: null,
    },
    postedAt,
    postedDateOnly: false,
    originalUrl: 'https://www.touchline.example/news/1',
    via: null,
    paywalled: false,
    developmentId: `development-${id}`,
    development: {
      ...{ matter: null, step: null, label: null, track: null },
      ...{ sourceCount: 1, leadItemId: id, firstItemId: null },
    },
    clusterId: null,
    sourceCount: 1,
    itemCount: 1,
    position: postedAt,
    publishedAt: postedAt,
    correctedAt: null,
    rewriting: false,
    reactionCounts: { like: 0, fire: 0, doubt: 0 },
    commentCount: 0,
    status: 'published',
    ...changes,
  };
}

export function anIssue(item: NewsItem, changes: Partial<IssueCluster> = {}): IssueCluster {
  return {
    ...{ id: 'issue-1', titleKo: item.titleKo, itemIds: [item.id], teamIds: item.teamIds },
    ...{ sourceCount: 1, score: 2, latestAt: item.postedAt, latest: item },
    ...{ deciding: { item, sourceCount: 1 }, waitingCount: 0, newerWaiting: false },
    ...changes,
  };
}
