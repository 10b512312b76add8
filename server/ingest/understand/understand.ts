import { isTeamId } from '@/contract/teams';
import type { Glossary } from '../glossary/entries';
import type { CollectedPost } from '../post';
import { creditOf } from './judge/byline';
import { categoryOf, isRoundUp } from './judge/category';
import { clubsOf } from './judge/clubs';
import { gistOf } from './judge/gist';
import { subjectsOf } from './judge/people';
import { quoteOf } from './judge/quote';
import { skipReasonOf } from './judge/relevance';
import { saysHereWeGo, stageOf } from './judge/stage';
import { readPost } from './read-post';
import type { Understanding } from './understanding';

export function understand(post: CollectedPost, glossary: Glossary): Understanding {
  const reading = readPost(post, glossary);
  const gist = gistOf(reading, glossary);
  const roundUp = isRoundUp(gist);
  const category = categoryOf(gist);

  const subjects = roundUp ? [] : subjectsOf(gist, category);

  const people = subjects.map(({ person }) => person.name);
  const clubs = clubsOf(gist, { category, people, roundUp });
  const clubIds = clubs.map(({ id }) => id);
  const isOneMove = category === 'transfer' && !roundUp;
  return {
    reading,
    originalText: reading.cleanedText,
    skipReason: skipReasonOf(gist, { category, clubs, subjects }),
    ...creditOf(gist, glossary),
    clubIds,
    teamIds: clubIds.filter(isTeamId),
    people,
    unknownNames: subjects.flatMap(({ person }) => (person.entry ? [] : person.name)),
    roundUp,
    category,
    transferStage: isOneMove ? stageOf(gist, people) : 'none',
    hereWeGo: !roundUp && saysHereWeGo(gist),
    event: null,
    quote: quoteOf(gist.all.map(({ sentence }) => sentence)),
  };
}
