import type { Category } from '@/contract/kinds';
import type { Club } from '@/server/ingest/glossary/entries';
import {
  LEGEND_AFTER,
  OPENS_WITH_SPEAKER,
  OPPONENT_AFTER,
  OPPONENT_BEFORE,
  PAST_CLUB_AFTER,
  PAST_CLUB_BEFORE,
  RIVAL_BEFORE,
  RIVAL_AFTER,
} from '../lexicon/subjects';
import { MATCH } from '../lexicon/topics';
import type { Outline, Slot } from '../text/outline';
import { about, says, type Gist } from './gist';

type ClubSlot = Slot & { mention: { club: Club } };

const clubSlots = (outlines: Outline[]): ClubSlot[] =>
  outlines.flatMap(({ slots }) =>
    slots.filter((slot): slot is ClubSlot => slot.mention.kind === 'club'),
  );

const isPast = ({ before, after }: Slot): boolean =>
  PAST_CLUB_BEFORE.test(before) || PAST_CLUB_AFTER.test(after) || LEGEND_AFTER.test(after);

const isOpponent = ({ before, after }: Slot): boolean =>
  OPPONENT_BEFORE.test(before) || OPPONENT_AFTER.test(after);

const clubIn = ({ mention }: ClubSlot): Club => mention.club;

const isRival = ({ before, after }: Slot): boolean =>
  RIVAL_BEFORE.test(before) || RIVAL_AFTER.test(after);

interface Angle {
  category: Category;
  people: string[];
  roundUp: boolean;
}

/** The sentences below the top that may still add a club. Most of what they name is background. */
function furtherSources(
  gist: Gist,
  { category, people, roundUp }: Angle,
  found: Club[],
): Outline[] {
  const hasLeagueClub = found.some(({ id }) => gist.league.clubIds.has(id));
  if (roundUp) return hasLeagueClub ? [] : gist.lead;
  const hasTwoSides = category === 'transfer' || (category === 'team' && says(gist.top, MATCH));
  if (hasLeagueClub && (!hasTwoSides || new Set(found).size >= 2)) return [];
  if (category !== 'transfer') return gist.lead;
  return about(gist.reading.post.title ? gist.lead : gist.all, people);
}

/** A manager's words are his club's news, though he seldom needs to name it. */
function speakersClub({ top, managersClub }: Gist): Club | null {
  return says(top, OPENS_WITH_SPEAKER) ? managersClub : null;
}

/** The clubs that a post is about, in the order that it names them. A player's club is never inferred. */
export function clubsOf(gist: Gist, angle: Angle): Club[] {
  const { postingClub, taggedClubs } = gist.reading;
  const inLeague = (club: Club): boolean => gist.league.clubIds.has(club.id);
  const formerClubs = new Set(clubSlots(gist.top).filter(isPast).map(clubIn));
  const isCurrent = (club: Club): boolean => !formerClubs.has(club);
  const subjectsIn = (outlines: Outline[], withOpponents: boolean): Club[] =>
    clubSlots(outlines)
      .filter((slot) => !isPast(slot) && !isRival(slot) && (withOpponents || !isOpponent(slot)))
      .map(clubIn)
      .filter(isCurrent);

  const isTeamNews = angle.category === 'team';
  const ownClub = postingClub ?? speakersClub(gist);
  const clubs = [...(ownClub ? [ownClub] : []), ...subjectsIn(gist.top, isTeamNews)];
  for (const sentence of furtherSources(gist, angle, clubs)) {
    clubs.push(...subjectsIn([sentence], isTeamNews && says(gist.top, MATCH)));
    if (new Set(clubs).size >= 2 && clubs.some(inLeague)) break;
  }
  if (!clubs.some(inLeague)) {
    const rest = angle.people.length > 0 ? about(gist.all, angle.people) : gist.all;
    const later = [
      ...subjectsIn(rest, false),
      ...taggedClubs.filter(isCurrent),
      ...subjectsIn(gist.lead, isTeamNews),
    ];
    const unnamed = clubs.length === 0 && formerClubs.size === 0 ? gist.managersClub : null;
    const fallback = later.find(inLeague) ?? later[0] ?? unnamed;
    if (fallback) clubs.push(fallback);
  }
  // A club's legend is its news, as long as he has not gone to another.
  const legends = clubSlots(gist.top).filter(({ after }) => LEGEND_AFTER.test(after));
  return [...new Set(clubs.length > 0 ? clubs : legends.map(clubIn))];
}
