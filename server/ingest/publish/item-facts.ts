import type { NewsRow } from '@/server/db/schema/news';
import type { Reading } from '../understand/reading';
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
  | 'originalTitle'
  | 'via'
>;

const HEADLINE_LENGTH = 200;

/** A post with no headline gives its first sentence, cut between words. */
function headlineOf({ sentences, cleanedText }: Reading): string {
  const headline = sentences.filter(({ role }) => role === 'headline').map(({ text }) => text);
  const whole = headline.join(' ') || (sentences[0]?.text ?? cleanedText);
  if (whole.length <= HEADLINE_LENGTH) return whole;
  return `${whole.slice(0, HEADLINE_LENGTH).replace(/\s+\S*$/, '')}…`;
}

/** All that an item shows besides its Korean. */
export function itemFacts(understanding: Understanding): ItemFacts {
  const { byline, sourceKey, paywalled, category, transferStage, hereWeGo } = understanding;
  const { announced, teamIds, clubIds, people, roundUp } = understanding;
  const { storyKey, gossip, holdReason, happening, reading } = understanding;
  const { sourceName, authors, postedAt, postedDateOnly, originalUrl } = understanding.reading.post;
  const posters = byline.outlet ? [...byline.authors, byline.outlet] : byline.authors;
  return {
    sourceName: posters.find(({ id }) => id === sourceKey)?.name ?? sourceName,
    authorHandle: authors.join(', ') || null,
    originalTitle: headlineOf(reading),
    via: reading.post.via ?? null,
    ...{ storyKey, gossip, holdReason, happening },
    posterIds: posters.map(({ id }) => id),
    ...{ byline, sourceKey, paywalled, postedAt, postedDateOnly, originalUrl },
    ...{ category, transferStage, announced, hereWeGo, teamIds, clubIds, people, roundUp },
  };
}
