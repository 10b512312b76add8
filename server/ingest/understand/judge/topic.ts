import { TRANSFER_STAGES, type Category, type TransferStage } from '@/contract/kinds';
import type { Club } from '@/server/ingest/glossary/entries';
import type { NewsEvent } from '../events/event';
import { isNegative } from '../events/kinds';
import { eventFacts } from '../events/event-facts';
import { categoryOf, isRoundUp } from './category';
import { clubsOf } from './clubs';
import type { Gist } from './gist';
import { subjectsNamed, subjectsOf, type Subject } from './people';
import { isHearsay, stageOf } from './stage';

/** What a post is about. */
export interface Topic {
  hasEvent: boolean;
  roundUp: boolean;
  category: Category;
  subjects: Subject[];
  clubs: Club[];
  stage: TransferStage;
}

const namesOf = (subjects: Subject[]): string[] => subjects.map(({ person }) => person.name);

/** The phrase rules see steps in clauses that the parser skipped, but only its record makes a move official. */
function furtherStage(
  event: NewsEvent,
  parsed: TransferStage,
  spotted: TransferStage,
): TransferStage {
  const { step, past } = event.main;
  // A feature that recalls "he joined on loan" announces nothing.
  if (past && parsed === 'official') return spotted;
  const isHalted =
    isNegative(event.main) ||
    step === 'collapsed' ||
    step === 'withdrew' ||
    step === 'medicalFailed';
  if (isHalted || (spotted === 'official' && event.main.kind === 'move')) return parsed;
  return TRANSFER_STAGES.indexOf(spotted) > TRANSFER_STAGES.indexOf(parsed) ? spotted : parsed;
}

/** An event's record settles whatever it holds. The phrase rules answer the rest. */
export function topicOf(gist: Gist, event: NewsEvent | null): Topic {
  const roundUp = isRoundUp(gist) || event?.main.gossip === true;
  const ofEvent = event && eventFacts(event);
  const facts = roundUp ? null : ofEvent;
  const recorded = subjectsNamed(gist, facts?.people ?? []);
  const category =
    (recorded[0]?.role === 'staff' ? undefined : facts?.category) ?? categoryOf(gist);
  const subjects = recorded.length > 0 || roundUp ? recorded : subjectsOf(gist, category);
  const people = namesOf(subjects);
  const { postingClub } = gist.reading;
  // A column's lead item is what gets written, so its clubs lead too.
  const named = [...(ofEvent?.clubs ?? []), ...clubsOf(gist, { category, people, roundUp })];
  const clubs = [...new Set(postingClub ? [postingClub, ...named] : named)];
  const spotted = category === 'transfer' && !roundUp ? stageOf(gist, people) : 'none';
  const furthest = event && facts ? furtherStage(event, facts.transferStage, spotted) : spotted;
  const stage = furthest === 'official' && isHearsay(gist) ? 'offer' : furthest;
  return { hasEvent: event !== null, roundUp, category, subjects, clubs, stage };
}
