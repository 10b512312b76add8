import type { Category } from '@/contract/kinds';
import { LEAGUE } from '../lexicon/off-topic';
import {
  APPEARANCE,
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
  CLUB_THEN_PERSON,
  INJURY,
  SANCTION,
  TWO_CLUBS,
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

const mayPlay = (subjects: Subject[]): Subject[] => subjects.filter(({ role }) => role !== 'staff');

/** A manager's own move is team news; his talk of signings is not. */
function isOwnJob(gist: Gist, subjects: Subject[]): boolean {
  if (subjects.length === 0 || mayPlay(subjects).length > 0 || says(gist.top, SQUAD_BUILDING))
    return false;
  return subjectsOf(gist, 'transfer').every(({ role }) => role !== 'player');
}

/** "X ruled out, but will it affect transfer plans?" is about whichever it says first. */
function playerNewsComesFirst(scope: Outline[]): boolean {
  const text = scope.map((outline) => outline.text).join('');
  const transfer = text.search(TRANSFER);
  return [INJURY, APPEARANCE].some(
    (news) => text.search(news) >= 0 && text.search(news) < transfer,
  );
}

function categoryIn(scope: Outline[], gist: Gist, subjects: Subject[]): Category | null {
  const players = mayPlay(subjects);
  const hasPlayer = players.length > 0;
  const namesTeam =
    namesClub(scope) ||
    hasPlayer ||
    subjects.some(({ person }) => person.entry?.role === 'manager');
  const isOnePlayer =
    players.length === 1 || (subjects.length === 0 && says(scope, UNNAMED_PLAYER));
  if (!namesTeam && says(scope, LEAGUE_AFFAIRS)) return 'league';
  if (!hasPlayer && says(scope, SANCTION)) return 'team';
  if (says(scope, STAFF) && !(hasPlayer && says(scope, TRANSFER))) return 'team';
  if (says(scope, RENEWAL) && !says(gist.lead, CHANGE_OF_CLUB))
    return hasPlayer ? 'player' : 'team';
  if (says(scope, TRANSFER) && !(isOnePlayer && playerNewsComesFirst(scope))) {
    return isOwnJob(gist, subjects) ? 'team' : 'transfer';
  }
  if (isOnePlayer && (says(scope, PLAYER_NEWS) || says(scope, APPEARANCE))) return 'player';
  return namesClub(scope) && says(scope, MATCH) ? 'team' : null;
}

/** For a post with none of the words of a category: whoever its top puts first. */
function categoryBySubject(gist: Gist, subjects: Subject[]): Category {
  const [first, second] = subjects;
  const isPlayer = first?.role === 'player' && !second;
  const isInTop =
    gist.top.some(({ text }) => text.includes(' PERSON ')) && !says(gist.top, CLUB_THEN_PERSON);
  if (isPlayer && (isInTop || !namesClub(gist.top))) return 'player';
  return !namesClub(gist.top) && !first && says(gist.lead, LEAGUE) ? 'league' : 'team';
}

/** The headline decides where it can, then the lead, then the kind of subject. */
export function categoryOf(gist: Gist): Category {
  const roundUp = isRoundUp(gist);
  const listsMoves = says(gist.lead, MORE_STORIES) && says(gist.all, TRANSFER);
  if (roundUp && (says(gist.top, GOSSIP) || listsMoves)) return 'transfer';
  const subjects = roundUp ? [] : subjectsOf(gist);
  const stated = categoryIn(gist.top, gist, subjects);
  if (stated) return stated;

  const isArticle = gist.reading.post.title !== null;
  const mayMove = mayPlay(subjects).length > 0;
  const bySubject = categoryBySubject(gist, subjects);
  const inLead = categoryIn(gist.lead, gist, subjects);
  // An article's lead recalls the summer's spending or the last match, whatever its subject.
  const isProfile = bySubject === 'player' && !says(gist.top, TWO_CLUBS) && !says(gist.lead, STAFF);
  const isBackground = inLead === 'transfer' ? !mayMove : inLead === 'team' && isProfile;
  if (inLead && !(isArticle && isBackground)) return inLead;
  const hintsAtMove = isArticle
    ? says(gist.top, TRANSFER_HINT)
    : says(gist.lead, TRANSFER_HINT) || says(gist.all, TRANSFER);
  return mayMove && hintsAtMove ? 'transfer' : bySubject;
}
