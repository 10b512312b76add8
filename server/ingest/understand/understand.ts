import { isTeamId } from '@/contract/teams';
import type { Glossary } from '../glossary/entries';
import type { CollectedPost } from '../post';
import { eventFacts } from './events/event-facts';
import { readEvent } from './events/read-event';
import { happeningOf } from './events/to-happening';
import { creditOf } from './judge/byline';
import { gistOf } from './judge/gist';
import { quoteOf } from './judge/quote';
import { relevanceOf } from './judge/relevance';
import { saysHereWeGo } from './judge/stage';
import { topicOf } from './judge/topic';
import { readPost } from './read-post';
import type { Understanding } from './understanding';

export function understand(post: CollectedPost, glossary: Glossary): Understanding {
  const reading = readPost(post, glossary);
  const gist = gistOf(reading, glossary);
  const event = readEvent(reading, glossary);
  const topic = topicOf(gist, event);
  const clubIds = topic.clubs.map(({ id }) => id);
  const people = topic.subjects.map(({ person }) => person);
  const isClubsOwn = reading.postingClub !== null && topic.stage === 'official';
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
    gossip: event?.main.gossip === true,
    storyKey: 'main',
    others: [],
    category: topic.category,
    transferStage: topic.stage,
    announced: isClubsOwn || (event !== null && eventFacts(event).announced),
    hereWeGo: !topic.roundUp && saysHereWeGo(gist),
    event,
    happening: event && happeningOf(event),
    quote: quoteOf(gist.all.map(({ sentence }) => sentence)),
  };
}
