import type { Glossary, Person } from './entries';
import { foldName } from './fold-name';

/** A name that a moderator added. */
export type PersonAddition = Pick<Person, 'name' | 'nameKo'> & Partial<Person>;

/** Everything after the given name, so that "van Dijk" and 반 다이크 stay whole. */
export function surnameOf(fullName: string): string {
  return fullName.slice(fullName.indexOf(' ') + 1);
}

/** A new glossary in which the additions win over the files. */
export function withPeople(glossary: Glossary, additions: readonly PersonAddition[]): Glossary {
  const people = new Map(glossary.people.map((person) => [foldName(person.name), person]));
  for (const addition of additions) {
    const key = foldName(addition.name);
    const known = people.get(key);
    const shortKo = addition.shortKo ?? surnameOf(addition.nameKo);
    const replaced = known ? [known.nameKo, known.shortKo, ...known.rivalsKo] : [];
    people.set(key, {
      name: known?.name ?? addition.name,
      nameKo: addition.nameKo,
      shortKo,
      shortName: addition.shortName ?? known?.shortName ?? surnameOf(addition.name),
      aliases: addition.aliases ?? known?.aliases ?? [],
      rivalsKo: [...new Set([...(addition.rivalsKo ?? []), ...replaced])].filter(
        (spelling) => spelling !== addition.nameKo && spelling !== shortKo,
      ),
      role: addition.role ?? known?.role ?? 'player',
      clubId: addition.clubId ?? known?.clubId ?? null,
      leagueSeasons: addition.leagueSeasons ?? known?.leagueSeasons ?? [],
      spells: addition.spells ?? known?.spells ?? [],
    });
  }
  return { ...glossary, people: [...people.values()] };
}
