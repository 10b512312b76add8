import type { NewsRow } from '@/server/db/schema/news';
import type { Reading } from '../understand/reading';
import type { Understanding } from '../understand/understanding';

const HEADLINE_LENGTH = 200;

type Credit = Pick<
  NewsRow,
  | 'sourceName'
  | 'sourceKey'
  | 'authorHandle'
  | 'byline'
  | 'posterIds'
  | 'originalUrl'
  | 'paywalled'
  | 'via'
>;
type PostFacts = Credit & Pick<NewsRow, 'originalTitle' | 'storyKey' | 'gossip'>;
export type ItemFacts = PostFacts &
  Pick<NewsRow, Extract<keyof NewsRow, keyof Understanding> | 'postedAt' | 'postedDateOnly'>;

/** A post with no headline gives its first sentence, cut between words. */
function headlineOf({ sentences, cleanedText }: Reading): string {
  const whole = [...(sentences[0]?.text ?? cleanedText)];
  if (whole.length <= HEADLINE_LENGTH) return whole.join('');
  const opening = whole.slice(0, HEADLINE_LENGTH).join('');
  return `${opening.replace(/\s+\S*$/, '')}…`;
}

/** Who posted it, and where. */
export function creditFacts({ byline, sourceKey, paywalled, reading }: Understanding): Credit {
  const { sourceName, authors, originalUrl, via = null } = reading.post;
  const posters = byline.outlet ? [...byline.authors, byline.outlet] : byline.authors;
  return {
    sourceName: posters.find(({ id }) => id === sourceKey)?.name ?? sourceName,
    authorHandle: authors.join(', ') || null,
    posterIds: posters.map(({ id }) => id),
    ...{ byline, sourceKey, paywalled, originalUrl, via },
  };
}

/** What no moderator's correction changes. */
export function postFacts(understanding: Understanding): PostFacts {
  const { storyKey, gossip, reading } = understanding;
  const originalTitle = headlineOf(reading);
  return { ...creditFacts(understanding), originalTitle, storyKey, gossip };
}

/** All that an item shows besides its Korean. */
export function itemFacts(understanding: Understanding): ItemFacts {
  const { category, transferStage, announced, hereWeGo, happening } = understanding;
  const { teamIds, clubIds, people, roundUp } = understanding;
  const { postedAt, postedDateOnly } = understanding.reading.post;
  return {
    ...postFacts(understanding),
    ...{ category, transferStage, announced, hereWeGo, happening },
    ...{ teamIds, clubIds, people, roundUp, postedAt, postedDateOnly },
  };
}
