import type { Category } from '@/contract/kinds';
import { LEAGUE } from '../lexicon/off-topic';
import {
  CHANGE_OF_CLUB,
  LEAGUE_AFFAIRS,
  MATCH,
  MORE_STORIES,
  PLAYER_NEWS,
  RENEWAL,
  ROUND_UP,
  STAFF,
  TRANSFER,
} from '../lexicon/topics';
import type { Outline } from '../text/outline';
import { says, type Gist } from './gist';
import { subjectsOf } from './people';

export function isRoundUp(gist: Gist): boolean {
  return says(gist.top, ROUND_UP) || says(gist.top, MORE_STORIES);
}

function categoryIn(scope: Outline[], gist: Gist): Category | null {
  const subjects = subjectsOf(gist);
  const players = subjects.filter(({ staff }) => !staff);
  const namesClub = scope.some(({ slots }) => slots.some(({ mention }) => mention.kind === 'club'));
  if (says(scope, STAFF) && (players.length === 0 || !says(scope, TRANSFER))) return 'team';
  if (says(scope, RENEWAL) && !says(gist.lead, CHANGE_OF_CLUB))
    return players.length > 0 ? 'player' : 'team';
  if (!namesClub && players.length === 0 && says(scope, LEAGUE_AFFAIRS)) return 'league';
  if (says(scope, TRANSFER)) return 'transfer';
  if (players.length === 1 && says(scope, PLAYER_NEWS)) return 'player';
  return namesClub && says(scope, MATCH) ? 'team' : null;
}

/** The headline decides where it can, then the lead, then the kind of subject. */
export function categoryOf(gist: Gist): Category {
  const stated = categoryIn(gist.top, gist) ?? categoryIn(gist.lead, gist);
  if (stated) return stated;
  if (isRoundUp(gist) && says(gist.all, TRANSFER)) return 'transfer';
  const subjects = subjectsOf(gist);
  if (subjects.length === 1 && !subjects[0]?.staff) return 'player';
  const namesClub = gist.top.some(({ text }) => text.includes(' CLUB '));
  return !namesClub && subjects.length === 0 && says(gist.lead, LEAGUE) ? 'league' : 'team';
}
