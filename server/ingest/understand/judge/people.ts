import type { Category } from '@/contract/kinds';
import {
  JOINED_BEFORE,
  SIDE_PERSON_AFTER,
  SIDE_PERSON_BEFORE,
  SPEAKER_AFTER,
  SPEAKER_BEFORE,
  STAFF_BEFORE,
} from '../lexicon/subjects';
import type { PersonEntity } from '../reading';
import type { Outline, Slot } from '../text/outline';
import type { Gist } from './gist';

type PersonSlot = Slot & { mention: PersonEntity };

export interface Subject {
  person: PersonEntity;
  /** A manager, owner or director. */
  staff: boolean;
}

const MOST_SUBJECTS = 3;

const personSlots = (outlines: Outline[]): PersonSlot[] =>
  outlines.flatMap(({ slots }) =>
    slots.filter((slot): slot is PersonSlot => slot.mention.kind === 'person'),
  );

const isAside = ({ before, after }: Slot): boolean =>
  SIDE_PERSON_BEFORE.test(before) || SIDE_PERSON_AFTER.test(after);

const isSpeaker = ({ before, after }: Slot): boolean =>
  SPEAKER_AFTER.test(after) || SPEAKER_BEFORE.test(before);

function staffNames(gist: Gist): Set<string> {
  const isStaff = ({ mention: { entry }, before }: PersonSlot): boolean =>
    (entry !== null && entry.role !== 'player') || STAFF_BEFORE.test(before);
  return new Set(
    personSlots(gist.all)
      .filter(isStaff)
      .map(({ mention }) => mention.name),
  );
}

/** The first of the slots, and those listed with it: "X and Y". */
function firstWithPartners(slots: PersonSlot[]): PersonSlot[] {
  const end = slots.findIndex((slot, at) => at > 0 && !JOINED_BEFORE.test(slot.before));
  return slots.slice(0, end < 0 ? MOST_SUBJECTS : Math.min(end, MOST_SUBJECTS));
}

/**
 * Who a post is about. Every extra name can chain two stories into one, so this is the first person
 * named in their own right, and a speaker gives way to the person spoken of.
 */
export function subjectsOf(gist: Gist, category?: Category): Subject[] {
  const staff = staffNames(gist);
  const isStaff = ({ mention }: PersonSlot): boolean => staff.has(mention.name);
  const scopes =
    category === 'transfer' || category === 'player'
      ? [gist.top, gist.lead, gist.all]
      : [gist.top, gist.lead];
  for (const scope of scopes) {
    const named = personSlots(scope).filter((slot) => !isAside(slot));
    const eligible = category === 'transfer' ? named.filter((slot) => !isStaff(slot)) : named;
    const spokenOf = eligible.filter((slot) => !isSpeaker(slot));
    const chosen = firstWithPartners(spokenOf.length > 0 ? spokenOf : eligible);
    const byName = new Map(chosen.map((slot) => [slot.mention.name, slot]));
    if (byName.size > 0) {
      return [...byName.values()].map((slot) => ({ person: slot.mention, staff: isStaff(slot) }));
    }
  }
  return [];
}
