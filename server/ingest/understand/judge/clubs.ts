import type { Category } from '@/contract/kinds';
import type { Club } from '@/server/ingest/glossary/entries';
import {
  OPPONENT_AFTER,
  OPPONENT_BEFORE,
  PAST_CLUB_AFTER,
  PAST_CLUB_BEFORE,
  RIVAL_BEFORE,
} from '../lexicon/subjects';
import { MATCH } from '../lexicon/topics';
import type { Outline, Slot } from '../text/outline';
import { says, type Gist } from './gist';

type ClubSlot = Slot & { mention: { club: Club } };

const clubSlots = (outlines: Outline[]): ClubSlot[] =>
  outlines.flatMap(({ slots }) =>
    slots.filter((slot): slot is ClubSlot => slot.mention.kind === 'club'),
  );

const isPast = ({ before, after }: Slot): boolean =>
  PAST_CLUB_BEFORE.test(before) || PAST_CLUB_AFTER.test(after);

const isOpponent = ({ before, after }: Slot): boolean =>
  OPPONENT_BEFORE.test(before) || OPPONENT_AFTER.test(after);

/** The clubs that a post is about, in the order that it names them. None is ever inferred. */
export function clubsOf(gist: Gist, category: Category): Club[] {
  const { postingClub, taggedClubs } = gist.reading;
  const reportsMatch = category === 'team' && says(gist.lead, MATCH);
  const formerClubs = new Set(
    clubSlots(gist.top)
      .filter(isPast)
      .map(({ mention }) => mention.club),
  );
  const subjectsIn = (outlines: Outline[]): Club[] =>
    clubSlots(outlines)
      .filter((slot) => !isPast(slot) && !formerClubs.has(slot.mention.club))
      .filter((slot) => reportsMatch || !(isOpponent(slot) || RIVAL_BEFORE.test(slot.before)))
      .map(({ mention }) => mention.club);

  const clubs = [...(postingClub ? [postingClub] : []), ...subjectsIn(gist.lead)];
  if (clubs.some((club) => gist.league.has(club.id))) return [...new Set(clubs)];
  const later = [...subjectsIn(gist.all), ...taggedClubs.filter((club) => !formerClubs.has(club))];
  const fallback = later.find((club) => gist.league.has(club.id)) ?? later[0];
  return [...new Set(fallback ? [...clubs, fallback] : clubs)];
}
