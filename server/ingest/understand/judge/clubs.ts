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

const clubIn = ({ mention }: ClubSlot): Club => mention.club;

/** The clubs that a post is about, in the order that it names them. None is ever inferred. */
export function clubsOf(gist: Gist, category: Category, roundUp: boolean): Club[] {
  const { postingClub, taggedClubs } = gist.reading;
  const inLeague = (club: Club): boolean => gist.league.clubIds.has(club.id);
  const formerClubs = new Set(clubSlots(gist.top).filter(isPast).map(clubIn));
  const isCurrent = (club: Club): boolean => !formerClubs.has(club);
  const subjectsIn = (outlines: Outline[], withOpponents: boolean): Club[] =>
    clubSlots(outlines)
      .filter((slot) => !isPast(slot) && !RIVAL_BEFORE.test(slot.before))
      .filter((slot) => withOpponents || !isOpponent(slot))
      .map(clubIn)
      .filter(isCurrent);

  const isTeamNews = category === 'team';
  const reportsMatch = isTeamNews && says(gist.top, MATCH);
  const clubs = [...(postingClub ? [postingClub] : []), ...subjectsIn(gist.top, isTeamNews)];
  // A move's other club is often left to the lead. Elsewhere the lead's new clubs are background.
  const leadAddsClubs =
    category === 'transfer' ? !(roundUp && clubs.some(inLeague)) : !clubs.some(inLeague);
  if (leadAddsClubs || (reportsMatch && new Set(clubs).size < 2))
    clubs.push(...subjectsIn(gist.lead, reportsMatch));
  if (!clubs.some(inLeague)) {
    const later = [
      ...subjectsIn(gist.all, false),
      ...taggedClubs.filter(isCurrent),
      ...subjectsIn(gist.lead, isTeamNews),
    ];
    const fallback = later.find(inLeague) ?? later[0];
    if (fallback) clubs.push(fallback);
  }
  return [...new Set(clubs)];
}
