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
  SQUAD_BUILDING,
  TRANSFER,
  TRANSFER_HINT,
  GOSSIP,
  UNNAMED_PLAYER,
} from '../lexicon/topics';
import type { Outline } from '../text/outline';
import { says, type Gist } from './gist';
import { subjectsOf, type Subject } from './people';

export function isRoundUp(gist: Gist): boolean {
  return says(gist.top, ROUND_UP) || says(gist.lead, MORE_STORIES);
}

const namesClub = (scope: Outline[]): boolean => scope.some(({ text }) => text.includes(' CLUB '));

function categoryIn(scope: Outline[], gist: Gist, subjects: Subject[]): Category | null {
  const players = subjects.filter(({ role }) => role !== 'staff');
  const isOwnJob =
    subjects.length > 0 &&
    players.length === 0 &&
    !says(gist.top, SQUAD_BUILDING) &&
    subjectsOf(gist, 'transfer').every(({ role }) => role !== 'player');
  const namesTeam =
    namesClub(scope) ||
    players.length > 0 ||
    subjects.some(({ person }) => person.entry?.role === 'manager');
  if (!namesTeam && says(scope, LEAGUE_AFFAIRS)) return 'league';
  if (says(scope, STAFF) && (players.length === 0 || !says(scope, TRANSFER))) return 'team';
  if (says(scope, RENEWAL) && !says(gist.lead, CHANGE_OF_CLUB))
    return players.length > 0 ? 'player' : 'team';

  if (says(scope, TRANSFER)) return isOwnJob ? 'team' : 'transfer';
  const isOnePlayer =
    players.length === 1 || (subjects.length === 0 && says(scope, UNNAMED_PLAYER));
  if (isOnePlayer && says(scope, PLAYER_NEWS)) return 'player';
  return namesClub(scope) && says(scope, MATCH) ? 'team' : null;
}

/** The headline decides where it can, then the lead, then the kind of subject. */
export function categoryOf(gist: Gist): Category {
  if (isRoundUp(gist) && (says(gist.top, GOSSIP) || says(gist.lead, MORE_STORIES)))
    return 'transfer';
  const subjects = isRoundUp(gist) ? [] : subjectsOf(gist);
  const stated = categoryIn(gist.top, gist, subjects) ?? categoryIn(gist.lead, gist, subjects);
  if (stated) return stated;
  const isArticle = gist.reading.post.title !== null;
  const mayMove = subjects.some(({ role }) => role !== 'staff');
  if (mayMove && says(isArticle ? gist.top : gist.lead, TRANSFER_HINT)) return 'transfer';
  if (mayMove && !isArticle && says(gist.all, TRANSFER)) return 'transfer';
  if (subjects.length === 1 && subjects[0]?.role === 'player') return 'player';
  return !namesClub(gist.top) && subjects.length === 0 && says(gist.lead, LEAGUE)
    ? 'league'
    : 'team';
}
