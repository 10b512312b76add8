import { differ, sameSide, type Claim, type Figure, type Side } from './event';
import type { ParsedPost } from './parse-post';
import type { Facts } from './parser/facts';
import type { Passage } from './parser/passages';
import { anyOf, type Token } from './parser/tokens';

export const peopleIn = (tokens: readonly Token[]): Figure[] =>
  tokens.flatMap((token) => (token.type === 'PERSON' ? token.value : []));

export const clubsIn = (tokens: readonly Token[]): Side[] =>
  tokens.flatMap((token) => (token.type === 'CLUB' ? token.value : []));

/** Whether the club has a part in the claim. */
export const isParty = (
  side: Side,
  { club, to, from, partner, person, otherClubs = [] }: Facts,
): boolean =>
  [club, to, from, partner, person?.club, person?.formerClub, ...otherClubs].some((party) =>
    sameSide(party, side),
  );

const lineOf = ({ position }: Figure): string | undefined =>
  position === 'goalkeeper'
    ? position
    : position?.match(/Back|defender/)
      ? 'defence'
      : position?.match(/forward|winger/)
        ? 'attack'
        : undefined;

/** Whether "the Brazil winger" or "he" can be this person. */
export function canBe(role: Figure, person: Figure): boolean {
  if (role.name !== null) return role.name === person.name;
  const clashes = <T>(a?: T, b?: T): boolean => !!a && !!b && a !== b;
  if (role.anybody ?? differ(role.club, person.club)) return false;
  if ((role.position && person.job) ?? (role.job && person.position)) return false;
  if (role.job && person.entry?.role === 'player') return false;
  return !clashes(role.country, person.country) && !clashes(lineOf(role), lineOf(person));
}

/** The person with everything that the post says of them. Two clubs for them cancel out. */
export function describe(person: Figure, others: Figure[]): Figure {
  const figures = [person, ...others.filter((other) => canBe(other, person))];
  const known = figures.toReversed().flatMap((figure) => Object.entries(figure));
  const whole = Object.fromEntries(
    known.filter(([, value]) => value !== undefined),
  ) as Partial<Figure>;
  const club = figures.some((figure) => differ(figure.club, whole.club)) ? undefined : whole.club;
  return { ...whole, name: person.name, club, job: whole.position ? undefined : whole.job };
}

/** The passages that may bear on a story. Only those that surely do can add to it. */
export interface Scope {
  sure: Passage[];
  possible: Passage[];
}

const isDealWord = anyOf('deal|move|transfer|talks|agreement|it|that|this|they');
const startsListItem = new Set(['', ',', 'while', 'plus', 'and']);

/** Whether the passage turns to somebody else: it is read as theirs, or names them before anything of ours. */
function isAnothers({ tokens, facts, sentence }: Passage, main: Facts, person: Figure): boolean {
  const isOther = (figure: Figure): boolean =>
    !canBe(figure, person) &&
    (figure.job
      ? !!person.job && figure.name !== null
      : !!(figure.entry?.role === 'player' || figure.position || figure.club));
  // "Leeds eye striker after X joins" wants any striker but X.
  const isNamedApart =
    facts?.lead === 'buyer' &&
    sentence.role === 'headline' &&
    main.lead === 'person' &&
    !facts.person?.club;
  if (facts?.person) return isNamedApart || !canBe(facts.person, person);
  const first = tokens.find((token) =>
    token.type === 'CLUB'
      ? isParty(token.value, main)
      : token.type === 'PERSON' || token.type === 'ROLE' || isDealWord(token),
  );
  return (first?.type === 'PERSON' || first?.type === 'ROLE') && isOther(first.value);
}

/** A passage that names nobody goes on about the last person named. In a column each item starts afresh. */
export function scopeOf(
  { passages, isColumn, lead }: ParsedPost,
  main: Facts | Claim,
  source: Passage,
): Scope {
  const { person } = main;
  if (!person) return { sure: passages, possible: passages };
  const scope: Scope = { sure: [], possible: [] };
  // Under a headline with two players' injuries, "the midfielder" may be either.
  const isShared =
    main.kind === 'absence' &&
    passages.some(
      ({ sentence, facts }) =>
        sentence.role === 'headline' &&
        facts?.kind === 'absence' &&
        !!facts.person &&
        !canBe(facts.person, person),
    );
  let [focused, wasTheirs] = [!isColumn, false];
  for (const passage of passages) {
    // An article starts again from its headline's first story.
    if (!isColumn && passage === lead?.passages[0] && source.sentence.role === 'headline')
      focused = (source === passages[0] && !isShared) || (focused && !passages[0]?.facts?.person);
    const named = peopleIn(passage.tokens).filter(({ job }) => !job || person.job);
    const names = passage === source || named.some(({ name }) => name === person.name);
    const isNewItem = isColumn && (startsListItem.has(passage.link) || !focused);
    const theirs: boolean =
      !names &&
      (isNewItem || isAnothers(passage, main, person) || (wasTheirs && passage.background));
    const predecessor = passage.facts?.predecessor?.name;
    const sure: boolean =
      names || (focused && !theirs && named.every(({ name }) => name === predecessor));
    if (sure) scope.sure.push(passage);
    if (!theirs) scope.possible.push(passage);
    if (!passage.background) focused = sure;
    wasTheirs = theirs;
  }
  return scope;
}
