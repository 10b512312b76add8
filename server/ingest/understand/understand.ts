import { isTeamId } from '@/contract/teams';
import type { Glossary } from '../glossary/entries';
import type { CollectedPost } from '../post';
import { writeCopy } from '../write/writer/write-copy';
import type { NewsEvent } from './events/event';
import { readEvents } from './events/read-events';
import { creditOf } from './judge/byline';
import { gistOf, type Gist } from './judge/gist';
import { quoteOf } from './judge/quote';
import { relevanceOf } from './judge/relevance';
import { topicOf } from './judge/topic';
import { SKIP } from './lexicon/off-topic';
import { readPost } from './read-post';
import type { Understanding } from './understanding';

const MOST_STORIES = 5;

function storyOf(
  gist: Gist,
  event: NewsEvent | null,
  gossip: boolean,
  glossary: Glossary,
): Understanding {
  const { reading } = gist;
  const topic = topicOf(gist, event);
  const clubIds = topic.clubs.map(({ id }) => id);
  const people = topic.subjects.map(({ person }) => person);
  return {
    reading,
    originalText: reading.cleanedText,
    ...relevanceOf(gist, topic, glossary),
    ...creditOf(gist, glossary),
    clubIds,
    teamIds: clubIds.filter(isTeamId),
    people: people.map(({ name }) => name),
    unknownNames: people.flatMap(({ name, entry }) => (entry ? [] : name)),
    roundUp: topic.roundUp,
    gossip,
    storyKey: 'main',
    others: [],
    category: topic.category,
    transferStage: topic.stage,
    announced: topic.announced,
    hereWeGo: topic.hereWeGo,
    event,
    happening: topic.happening,
    quote: quoteOf(gist.all.map(({ sentence }) => sentence)),
  };
}

/** The model translates whole posts, so a story is an item of its own only if the writer can write it. */
const standsAlone = (story: Understanding): boolean =>
  story.skipReason === null && writeCopy(story) !== null;

const lacksAngle = ({ skipReason }: Understanding): boolean =>
  skipReason === SKIP.otherLeague || skipReason === SKIP.international;

export function understand(post: CollectedPost, glossary: Glossary): Understanding {
  const reading = readPost(post, glossary);
  const { stories, isColumn, isDoubted } = readEvents(reading, glossary);
  const gist = gistOf(reading, glossary, isDoubted);
  const understood = stories.map((event) => storyOf(gist, event, isColumn, glossary));
  const [main, ...others] =
    isColumn || understood.length > 1 ? understood.filter(standsAlone) : understood;
  // The league's part may lie outside the event, as in "X renews as Arsenal keep watch". The model tells it whole.
  if (understood.length > 0 && understood.every(lacksAngle)) {
    const whole = storyOf(gist, null, isColumn, glossary);
    if (whole.skipReason === null) return whole;
  }
  // Outside a column, a first story that is league news and cannot be written goes to the model with the rest.
  const [first] = understood;
  if (!isColumn && first && main !== first && (!main || first.skipReason === null)) return first;
  if (!main) return storyOf(gist, null, isColumn, glossary);
  const keyed = others.map((story) => ({ ...story, storyKey: story.people[0] ?? '' }));
  return { ...main, others: keyed.slice(0, MOST_STORIES - 1) };
}
