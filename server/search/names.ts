import { combineCharacter, disassemble } from 'es-hangul';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { archivedNames } from '../db/schema/stories';
import type { Glossary, Named } from '../ingest/glossary/entries';
import { indexBy, perGlossary } from '../ingest/glossary/per-glossary';
import { slugOf } from '../slug';
import type { NameKind } from './entries';
import { tailsOf, typedWords } from './words';

/** How well a name answers a query. */
export const FIT = { whole: 0, opening: 1, within: 2 } as const;

export interface Found {
  kind: NameKind;
  id: string;
  name: string;
  nameKo: string | null;
  fit: number;
  isListed: boolean;
}

interface Key {
  entry: Omit<Found, 'fit'>;
  typed: string;
  spelled: string;
}

const MOST_ARCHIVED = 30;
const CONSONANT = /[ㄱ-ㅎ]/g;
const INITIAL = /[ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ]/g;
/** A Korean given name is written without a space before it, as in 손흥민. */
const KOREAN_NAME = /^[가-힣]{3}$/;

function keysOf(kind: NameKind, id: string, named: Named, more: string[]): Key[] {
  const { name, nameKo, shortKo, aliases, rivalsKo } = named;
  const entry = { kind, id, name, nameKo, isListed: true };
  const spellings = [name, nameKo, shortKo, ...aliases, ...rivalsKo, ...more];
  const tails = new Set(spellings.flatMap((spelling) => tailsOf(typedWords(spelling))));
  return [...tails].map((typed) => ({ entry, typed, spelled: disassemble(typed) }));
}

const indexOf = perGlossary(({ clubs, people, reporters }) => {
  const keys = [
    ...clubs.flatMap((club) => keysOf('club', club.id, club, [...club.weakAliases, club.code])),
    ...people.flatMap((person) =>
      keysOf('person', slugOf(person.name), person, [person.shortName]),
    ),
    ...reporters.flatMap((poster) => keysOf('poster', slugOf(poster.name), poster, poster.handles)),
  ];
  return {
    byFirstLetter: indexBy(keys, ({ spelled }) => [spelled.charAt(0)]),
    bySpelling: indexBy(keys, ({ spelled }) => [spelled]),
    koreanNames: keys.filter(
      ({ entry, typed }) =>
        entry.kind === 'person' && typed === entry.nameKo && KOREAN_NAME.test(typed),
    ),
  };
});

/** Lets a lone consonant stand for any syllable that begins with it, as in ㅅㅎㅁ or 손ㅎㅁ. */
function initialsPattern(typed: string): RegExp | null {
  if (!/^[가-힣ㄱ-ㅎ]+$/.test(typed) || typed.search(CONSONANT) < 0) return null;
  // A keyboard joins the ㄹ and ㅂ of ㄹㅂㅍ into ㄼ.
  const syllables = typed
    .replace(CONSONANT, disassemble)
    .replace(
      INITIAL,
      (first) => `[${combineCharacter(first, 'ㅏ')}-${combineCharacter(first, 'ㅣ', 'ㅎ')}]`,
    );
  return new RegExp(`^${syllables}(.*)`);
}

/** The glossary's names that a query opens. `typed` has no spaces. An entry may come twice. */
export function listedNames(glossary: Glossary, typed: string): Found[] {
  const { byFirstLetter, koreanNames } = indexOf(glossary);
  const spelled = disassemble(typed);
  const initials = initialsPattern(typed);
  const opened = (byFirstLetter.get(spelled.charAt(0)) ?? []).flatMap((key) => {
    const rest =
      initials?.exec(key.typed)?.[1] ??
      (key.spelled.startsWith(spelled) ? key.spelled.slice(spelled.length) : null);
    return rest === null
      ? []
      : { ...key.entry, fit: rest === '' && spelled.length > 1 ? FIT.whole : FIT.opening };
  });
  const givenNames = koreanNames.filter((key) => key.typed.slice(1) === typed);
  return [...opened, ...givenNames.map(({ entry }) => ({ ...entry, fit: FIT.within }))];
}

/** The glossary's entries of which this word is a whole name. */
export function namedBy(glossary: Glossary, spelled: string): Key['entry'][] {
  return (indexOf(glossary).bySpelling.get(spelled) ?? []).map(({ entry }) => entry);
}

/** The archive's people and posters that a query opens, whether or not the glossary has them. */
export async function archivedNamesFor(db: Database, typed: string): Promise<Found[]> {
  const { key } = archivedNames;
  const spelled = disassemble(typed);
  const rows = await db
    .select()
    .from(archivedNames)
    .where(sql`${key} ~>=~ ${spelled} and ${key} ~<~ ${`${spelled}\u{10FFFF}`}`)
    .orderBy(sql`${key} using ~<~`)
    .limit(MOST_ARCHIVED);
  return rows.map(({ key: found, ...row }) => ({
    ...row,
    fit: found === spelled ? FIT.whole : FIT.opening,
    isListed: false,
  }));
}

export async function archivedName(
  db: Database,
  kind: 'person' | 'poster',
  id: string,
): Promise<Pick<Found, 'id' | 'name' | 'nameKo'> | undefined> {
  const [row] = await db
    .select({ id: archivedNames.id, name: archivedNames.name, nameKo: archivedNames.nameKo })
    .from(archivedNames)
    .where(and(eq(archivedNames.kind, kind), eq(archivedNames.id, id)))
    .limit(1);
  return row;
}
