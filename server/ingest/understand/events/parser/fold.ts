import type { Glossary } from '@/server/ingest/glossary/entries';
import type { Figure, Side, Sum } from '../event';
import {
  BOUNDS,
  CLUB_WORDS,
  DESCRIPTIONS,
  FINITE_VERBS,
  ROLES,
  wordsOf,
} from '../phrases/vocabulary';
import { foldPlace, foldUnlistedClub, isCapitalised } from './places';
import { phraseAt, typed, word, type Folder, type Token } from './tokens';

const LONGEST_DESCRIPTION = 16;

const keysAt = (tokens: readonly Token[], at: number, count: number): string =>
  tokens
    .slice(at, at + count)
    .map((token) => token.key)
    .join(' ');

/** "Over" is a bound in "a fee over £9m", and not in "talks over £9m move". */
const BEFORE_OVER = new Set(['fee', 'worth', 'for', 'of', 'package', 'be', 'earn', 'pay']);

/** "Up to €70m (£60m)" is one sum. */
const foldSum: Folder = (tokens, at) => {
  if (tokens[at]?.key === 'over' && !BEFORE_OVER.has(tokens[at - 1]?.key ?? '')) return null;
  const lead = phraseAt(tokens, at, BOUNDS);
  const money = tokens[at + (lead?.length ?? 0)];
  if (money?.type !== 'MONEY') return null;
  let length = (lead?.length ?? 0) + 1;
  if (keysAt(tokens, at + length, 3) === '( MONEY )') length += 3;
  else if (keysAt(tokens, at + length, 2) === '/ MONEY') length += 2;
  const bound = lead?.entry ?? 'exact';
  const sum: Sum = { amount: money.value.amount, bound: bound === 'ceiling' ? 'upTo' : bound };
  return { token: typed(bound === 'ceiling' ? 'CEILING' : 'MONEY', sum), length };
};

/** "Premier League Coventry sign", but not "in the Premier League Coventry lost". */
const beforeClub = (tokens: readonly Token[], at: number): boolean =>
  tokens[at + 1]?.type === 'CLUB' && tokens[at - 1]?.key !== 'in';

/** "Turkish giants Galatasaray" is one club. The words before it also mark an unlisted name as one. */
const foldClub: Folder = (tokens, at) => {
  let end = at;
  let described = false;
  for (; end < at + LONGEST_DESCRIPTION; end += 1) {
    const token = tokens[end];
    const kind = token && CLUB_WORDS.get(token.key);
    if (token?.type === 'CLUB' && described) return { token, length: end - at + 1 };
    const unlisted = token?.type === 'PERSON' && !token.value.entry && token.value.name;
    if (unlisted && described && end - at > 1) {
      return { token: typed('CLUB', { name: unlisted, entry: null }), length: end - at + 1 };
    }
    if (!kind || (end === at && token.key === 'club' && tokens[at + 1]?.type !== 'CLUB'))
      return null;
    described =
      kind === 'last' || (token.type === 'COMPETITION' && end === at && beforeClub(tokens, at));
  }
  return null;
};

function ageAt(tokens: readonly Token[], at: number): { age: number; length: number } | null {
  const token = tokens[at];
  if (token?.type !== 'NUMBER') return null;
  if (['yo', 'y/o'].includes(keysAt(tokens, at + 1, 1))) return { age: token.value, length: 2 };
  const spelled = ['year old', 'years old'].includes(keysAt(tokens, at + 1, 2));
  return spelled ? { age: token.value, length: 3 } : null;
}

function withClub(figure: Figure, clubs: Side[]): Figure {
  if (clubs.length === 1) return { ...figure, club: clubs[0] };
  // The Scotland captain is not his club's captain.
  return figure.position === 'captain' ? { ...figure, position: undefined } : { ...figure };
}

function namePerson(named: Figure, figure: Figure, former: boolean): Figure {
  // "Former Leeds midfielder X" tells nothing new of a manager.
  if (named.job && former && !figure.job) return named;
  const job = figure.job ?? (figure.position ? undefined : named.job);
  return { ...named, ...figure, name: named.name, job, anybody: undefined };
}

const DEAL_NOUNS = new Set(
  wordsOf(
    'move|deal|transfer|signing|pursuit|interest|bid|offer|talks|chase|hunt|swoop|approach|hopes|plan',
  ),
);
/** "International break" and "player ratings" describe nobody. */
const AFTER_FALSE_ROLES = new Set(
  wordsOf('break|clearance|duty|ratings|football|retirement|career'),
);
const JUNIOR = /\b(academy|youth|b|(u|under) NUMBER)$/;
const JOINED_BY_AND = new Set(['CLUB', 'COUNTRY', 'former', 'ex']);

/** A name that the glossary lacks, before a role, may be a club, a town or a nickname. It is passed over. */
function isUnknownTeam(tokens: readonly Token[], at: number): boolean {
  const next = isCapitalised(tokens[at + 1]) ? at + 2 : at + 1;
  return (
    at > 0 &&
    isCapitalised(tokens[at]) &&
    !isCapitalised(tokens[next]) &&
    !!phraseAt(tokens, next, ROLES)
  );
}

/** "Former Leeds and Wales goalkeeper X" is one person, and "the Wales goalkeeper" one role. */
const foldPerson: Folder = (tokens, at) => {
  const figure: Figure = { name: null, ...(tokens[at]?.indefinite && { anybody: true }) };
  const clubs: Side[] = [];
  let former = false;
  /** A club or country describes a person only through a possessive or a role after it. */
  let dangling = false;
  let best: ReturnType<Folder> = null;

  for (let end = at; end < at + LONGEST_DESCRIPTION;) {
    const token = tokens[end];
    if (!token) break;
    const before = end > at ? tokens[end - 1]?.key : undefined;
    if (token.type === 'PERSON') {
      // In "Leeds' Bloggs move" it is the move that is Leeds'.
      if (dangling || (before === "'s" && DEAL_NOUNS.has(keysAt(tokens, end + 1, 1)))) break;
      // In "new Bloggs contract" it is the contract that is new.
      if (before === 'new' && keysAt(tokens, end + 1, 1) === 'contract') break;
      const person = namePerson(token.value, withClub(figure, clubs), former);
      const aged = [', NUMBER ,', '( NUMBER )'].includes(keysAt(tokens, end + 1, 3));
      return { token: typed('PERSON', person), length: end - at + (aged ? 4 : 1) };
    }
    const idiom = AFTER_FALSE_ROLES.has(keysAt(tokens, end + 1, 1));
    const role = idiom ? null : phraseAt(tokens, end, ROLES);
    // An academy's manager is not the club's.
    if (role?.entry.job && JUNIOR.test(keysAt(tokens, at, end - at))) return null;
    const age = ageAt(tokens, end);
    let length = 1;
    if (role ?? age) {
      Object.assign(figure, role?.entry ?? { age: age?.age });
      length = role?.length ?? age?.length ?? 1;
      dangling = false;
      const aged = keysAt(tokens, end + length, 3) === ', NUMBER ,';
      // Alone, "a loanee" is a cue for a loan, and must stay in sight.
      if (token.key !== 'loanee')
        best = {
          token: typed('ROLE', withClub(figure, clubs)),
          length: end + length - at + (aged ? 3 : 0),
        };
    } else if (token.type === 'CLUB') {
      if (before === 'CLUB' || (best && before !== 'and' && !former && !figure.age)) break;
      if (former) figure.formerClub ??= token.value;
      else clubs.push(token.value);
      dangling = true;
    } else if (token.type === 'MONEY' && tokens[end + 1]?.key === 'rated') length = 2;
    else if (token.type === 'COUNTRY') figure.country ??= token.value;
    else if (token.type === 'COMPETITION' && (before === 'COUNTRY' || before === "'s")) length = 1;
    else if (token.key === 'former' || token.key === 'ex') former = true;
    else if (token.key === "'s" && (before === 'CLUB' || before === 'COUNTRY')) dangling = false;
    else if (token.key === ',' && former && JOINED_BY_AND.has(before ?? '')) {
      if (!JOINED_BY_AND.has(tokens[end + 1]?.key ?? '')) break;
    } else if (token.key === ',' && figure.job && keysAt(tokens, end + 1, 2) === 'PERSON ,')
      length = 1;
    else if (token.key === 'and') {
      const joins =
        JOINED_BY_AND.has(tokens[end + 1]?.key ?? '') ||
        (former && !!phraseAt(tokens, end + 1, ROLES));
      if (!joins || (before !== 'CLUB' && before !== 'COUNTRY' && !former)) break;
      // "Leeds and Hull striker X" may be a club, and then another club's striker.
      if (!former && before === 'CLUB' && tokens[end + 1]?.type === 'CLUB') break;
    } else {
      length = phraseAt(tokens, end, DESCRIPTIONS)?.length ?? Number(isUnknownTeam(tokens, end));
      if (length === 0) break;
    }
    end += length;
  }
  return best;
};

const AFTER_NATIONAL = new Set([...FINITE_VERBS, ...wordsOf("as|to|'s|.|,|was|had|on|from")]);

/** "The Italian has signed" describes a person. */
const foldNational: Folder = (tokens, at) => {
  const token = tokens[at];
  return token?.type === 'COUNTRY' && token.demonym && AFTER_NATIONAL.has(keysAt(tokens, at + 1, 1))
    ? { token: typed('ROLE', { name: null, country: token.value }), length: 1 }
    : null;
};

/** "Four and a half" is one number. */
const foldHalf: Folder = (tokens, at) => {
  const token = tokens[at];
  if (token?.type !== 'NUMBER' || keysAt(tokens, at + 1, 2) !== 'and half') return null;
  return { token: typed('NUMBER', token.value + 0.5), length: 3 };
};

/** "He's agreed" is "has", and "he's keen" is "is". */
const foldContraction: Folder = (tokens, at) => {
  if (keysAt(tokens, at - 1, 2) !== "he 's") return null;
  const key = /ed$|^been$/.test(keysAt(tokens, at + 1, 1)) ? 'has' : 'is';
  return { token: word(key), length: 1 };
};

const foldPronoun: Folder = (tokens, at) =>
  ['he', 'him'].includes(keysAt(tokens, at, 1))
    ? { token: typed('ROLE', { name: null }), length: 1 }
    : null;

function foldWith(tokens: readonly Token[], folder: Folder): Token[] {
  const folded: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const fold = folder(tokens, at);
    folded.push(fold?.token ?? (tokens[at] as Token));
    at += fold?.length ?? 1;
  }
  return folded;
}

/** Makes one token of each sum, club and person, with the words that describe it. */
export function foldNames(tokens: Token[], glossary: Glossary): Token[] {
  const folders = [
    foldHalf,
    foldSum,
    foldPlace(glossary),
    foldUnlistedClub,
    foldClub,
    foldPerson,
    foldNational,
    foldContraction,
    foldPronoun,
  ];
  return folders.reduce(foldWith, tokens);
}
