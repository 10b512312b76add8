import type { Claim, Facts, Figure } from './event';
import type { ParsedSentence } from './parser/clauses';
import type { Token } from './parser/tokens';
import { differ, sameSide } from './settle';

export const peopleIn = (tokens: readonly Token[]): Figure[] =>
  tokens.flatMap((token) => (token.type === 'PERSON' ? token.value : []));

/** Whether "the Brazil winger" or "he" can be this person. */
export function canBe(role: Figure, person: Figure): boolean {
  if (role.name !== null) return role.name === person.name;
  if (role.several ?? differ(role.club, person.club)) return false;
  if (role.positionKo && person.jobKo) return false;
  if (role.jobKo && person.positionKo) return false;
  return !role.countryKo || !person.countryKo || role.countryKo === person.countryKo;
}

/** The person with everything that the post says of them. Two clubs for them cancel out. */
export function describe(person: Figure, sentences: ParsedSentence[], roles: Figure[]): Figure {
  const named = sentences.flatMap(({ tokens }) => peopleIn(tokens));
  const figures = [person, ...roles, ...named.filter(({ name }) => name === person.name)];
  const whole = Object.fromEntries(
    figures
      .toReversed()
      .flatMap((figure) => Object.entries(figure).filter(([, value]) => value !== undefined)),
  ) as unknown as Figure;
  const club = figures.some((figure) => differ(figure.club, whole.club)) ? undefined : whole.club;
  return { ...whole, name: person.name, club, jobKo: whole.positionKo ? undefined : whole.jobKo };
}

/** Whom the clause is about, where it names or describes somebody. */
export function personOf(facts: Facts, topic: Figure | undefined): Figure | undefined {
  const { person } = facts;
  if (!person || person.name !== null) return person;
  return topic && canBe(person, topic) ? { ...topic, ...person, name: topic.name } : undefined;
}

export function isAboutOthers(tokens: Token[], main: Claim): boolean {
  const players = peopleIn(tokens).filter(({ jobKo }) => !jobKo);
  return players.length > 0 && players.every(({ name }) => name !== main.person?.name);
}

/** A club that is no party to the claim. */
export const isStranger = (token: Token, { to, from, club, partner }: Claim): boolean =>
  token.type === 'CLUB' && ![to, from, club, partner].some((side) => sameSide(side, token.value));
