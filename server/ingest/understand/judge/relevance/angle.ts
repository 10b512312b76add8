import {
  INTERNATIONAL,
  LEAGUE,
  LEAGUE_MEMBERS,
  SKIP,
} from '@/server/ingest/understand/lexicon/off-topic';
import { INJURY } from '@/server/ingest/understand/lexicon/topics';
import type { Entity } from '@/server/ingest/understand/reading';
import { says, type Gist } from '../gist';
import type { League } from '../league';
import type { Topic } from '../topic';

function isInLeague(entity: Entity, { clubIds, season }: League): boolean {
  if (entity.kind === 'club') return clubIds.has(entity.club.id);
  return entity.kind === 'person' && !!entity.entry?.leagueSeasons.some((year) => year === season);
}

const [JUNE, AUGUST] = [5, 7];

/** In the summer window, last season's players are still the league's to a fan. */
function isSummer({ reading }: Gist): boolean {
  const month = reading.post.postedAt?.getUTCMonth() ?? NaN;
  return month >= JUNE && month <= AUGUST;
}

/** Why a post about men's football has no Premier League angle, or null when it has one. */
export function angleReason(gist: Gist, { category, clubs, subjects }: Topic): string | null {
  const { league } = gist;
  const inTop = gist.top
    .flatMap(({ sentence }) => sentence.mentions)
    .filter((mention) => isInLeague(mention, league));
  const hasClub = clubs.some(({ id }) => league.clubIds.has(id));
  const hasSubject = subjects.some(({ person }) => isInLeague(person, league));

  if (category !== 'transfer' && says(clubs.length > 0 ? gist.top : gist.lead, INTERNATIONAL)) {
    const namesClub = hasClub && inTop.some(({ kind }) => kind === 'club');
    const injured = category === 'player' && says(gist.lead, INJURY) && (hasClub || hasSubject);
    return namesClub || injured || says(gist.top, LEAGUE) ? null : SKIP.international;
  }
  if (hasClub || says(gist.top, LEAGUE_MEMBERS)) return null;
  if (clubs.length > 0) {
    // With only clubs from elsewhere named, a league player's move is still league news.
    const justLeft = subjects.some(({ person }) =>
      isInLeague(person, { ...league, season: league.season && league.season - 1 }),
    );
    const isLeagueNews =
      category === 'transfer'
        ? hasSubject || (justLeft && isSummer(gist))
        : category === 'league' && says(gist.top, LEAGUE);
    return isLeagueNews ? null : SKIP.otherLeague;
  }
  const inSquad = subjects.some(({ person }) => league.clubIds.has(person.entry?.clubId ?? ''));
  const namesPerson = hasSubject || inSquad || inTop.some(({ kind }) => kind === 'person');
  return namesPerson || says(gist.lead, LEAGUE) ? null : SKIP.otherLeague;
}
