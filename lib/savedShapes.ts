import { arrayOf, isCount, isInstant, isText, objectWith, orNull } from './shape';

// Each lists the fields without which a screen could not draw the saved copy.

const isNamed = objectWith({ id: isText, name: isText, nameKo: orNull(isText) });

export const isClub = objectWith({ id: isText, shortKo: isText, color: isText, badgeUrl: isText });

export const isNewsItem = objectWith({
  id: isText,
  position: isText,
  titleKo: isText,
  summaryKo: isText,
  detailKo: isText,
  category: isText,
  transferStage: isText,
  teamIds: arrayOf(isText),
  clubs: arrayOf(isClub),
  sourceName: isText,
  byline: objectWith({
    authors: arrayOf(isNamed),
    outlet: orNull(isNamed),
    cited: orNull(isNamed),
  }),
  people: arrayOf(isNamed),
  developmentId: isText,
  development: objectWith({ sourceCount: isCount }),
  correctedAt: orNull(isInstant),
  postedAt: orNull(isInstant),
  originalUrl: isText,
  reactionCounts: objectWith({ like: isCount, fire: isCount, doubt: isCount }),
});

export const isIssue = objectWith({
  id: isText,
  titleKo: isText,
  itemIds: arrayOf(isText),
  teamIds: arrayOf(isText),
  sourceCount: isCount,
  latestAt: orNull(isInstant),
  latest: isNewsItem,
  deciding: objectWith({ item: isNewsItem, sourceCount: isCount }),
  waitingCount: isCount,
});

export const isPoll = objectWith({
  id: isText,
  question: isText,
  options: arrayOf(objectWith({ id: isText, label: isText, votes: isCount })),
  opensAt: isInstant,
  closesAt: isInstant,
});
