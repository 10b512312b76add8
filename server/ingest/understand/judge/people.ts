import type { Category } from '@/contract/kinds';
import {
  JOINED_BEFORE,
  SIDE_PERSON_AFTER,
  SIDE_PERSON_BEFORE,
  SPEAKER_AFTER,
  SPEAKER_BEFORE,
  STAFF_AFTER,
  STAFF_BEFORE,
  PLAYER_AFTER,
  PLAYER_BEFORE,
} from '../lexicon/subjects';
import { MATCH } from '../lexicon/topics';
import type { PersonEntity } from '../reading';
import type { Outline, Slot } from '../text/outline';
import { says, type Gist } from './gist';

type PersonSlot = Slot & { mention: PersonEntity };

export interface Subject {
  person: PersonEntity;
  /** `staff` is a manager, owner or director. The post may not say what an unlisted person is. */
  role: 'player' | 'staff' | 'unknown';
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

const isPundit = (slot: PersonSlot): boolean =>
  slot.mention.entry?.role === 'other' && isSpeaker(slot);

function rolesIn(gist: Gist): (slot: PersonSlot) => Subject['role'] {
  const isStaff = ({ mention: { entry }, before, after }: PersonSlot): boolean =>
    STAFF_BEFORE.test(before) || (entry ? entry.role !== 'player' : STAFF_AFTER.test(after));
  const isPlayer = ({ mention, before, after }: PersonSlot): boolean =>
    mention.entry !== null || PLAYER_BEFORE.test(before) || PLAYER_AFTER.test(after);
  const slots = personSlots(gist.all);
  const namesWhere = (test: (slot: PersonSlot) => boolean): Set<string> =>
    new Set(slots.filter(test).map(({ mention }) => mention.name));
  const staff = namesWhere(isStaff);
  const players = namesWhere(isPlayer);
  return ({ mention: { name } }) =>
    staff.has(name) ? 'staff' : players.has(name) ? 'player' : 'unknown';
}

function preferring(slots: PersonSlot[], test: (slot: PersonSlot) => boolean): PersonSlot[] {
  return slots.some(test) ? slots.filter(test) : slots;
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
  const roleOf = rolesIn(gist);
  const scopes =
    category === 'transfer' || category === 'player'
      ? [gist.top, gist.lead, gist.all]
      : [gist.top, gist.lead];
  // Reports of one match agree on its scorer more often than on which manager they name.
  const wantsScorer = category === 'team' && says(gist.top, MATCH);
  for (const scope of scopes) {
    let slots = personSlots(scope).filter((slot) => !isAside(slot) && !isPundit(slot));
    if (wantsScorer) slots = preferring(slots, (slot) => roleOf(slot) === 'player');
    if (scope === gist.all) slots = slots.filter((slot) => roleOf(slot) === 'player');
    if (category === 'transfer') slots = slots.filter((slot) => roleOf(slot) !== 'staff');
    slots = preferring(slots, (slot) => !isSpeaker(slot));
    slots = preferring(slots, ({ mention }) => mention.entry?.role !== 'other');
    const byName = new Map(firstWithPartners(slots).map((slot) => [slot.mention.name, slot]));
    if (byName.size > 0) {
      return [...byName.values()].map((slot) => ({ person: slot.mention, role: roleOf(slot) }));
    }
  }
  return [];
}
