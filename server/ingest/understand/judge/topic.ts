import type { Club } from '@/server/ingest/glossary/entries';
import type { Figure, NewsEvent } from '../events/event';
import { tagsOf, type Tags } from '../events/tags';
import { categoryOf, isRoundUp } from './category';
import { clubsOf } from './clubs';
import type { Gist } from './gist';
import { subjectsOf, type Subject } from './people';
import { saysHereWeGo, stageOf } from './stage';

/** What a story is about. */
export interface Topic extends Omit<Tags, 'people'> {
  hasEvent: boolean;
  roundUp: boolean;
  subjects: Subject[];
  clubs: Club[];
}

const subjectOf = ({ name, entry, job, position }: Figure): Subject => ({
  person: { kind: 'person', name: name ?? '', entry: entry ?? null },
  role: job ? 'staff' : (position ?? entry?.role === 'player') ? 'player' : 'unknown',
});

/** Where there is an event, its record alone answers. The phrase lists are for posts with none. */
export function topicOf(gist: Gist, event: NewsEvent | null): Topic {
  if (event) {
    const { people, ...tags } = tagsOf(event);
    const { postingClub } = gist.reading;
    const clubs = [...new Set([postingClub ?? [], tags.clubs].flat())];
    return { ...tags, clubs, subjects: people.map(subjectOf), hasEvent: true, roundUp: false };
  }
  const roundUp = isRoundUp(gist);
  const category = categoryOf(gist);
  const subjects = roundUp ? [] : subjectsOf(gist, category);
  const people = subjects.map(({ person }) => person.name);
  const stage = category === 'transfer' && !roundUp ? stageOf(gist, people) : 'none';
  return {
    hasEvent: false,
    roundUp,
    category,
    subjects,
    clubs: clubsOf(gist, { category, people, roundUp }),
    stage,
    announced: gist.reading.postingClub !== null && stage === 'official',
    hereWeGo: stage !== 'none' && saysHereWeGo(gist),
    happening: null,
  };
}
