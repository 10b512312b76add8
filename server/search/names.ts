import { combineCharacter, disassemble } from 'es-hangul';
import { and, eq, sql } from 'drizzle-orm';
import { isTeamId } from '@/contract/teams';
import type { Database } from '../db/database';
import { archivedNames } from '../db/schema/stories';
import type { Club, Glossary, Named } from '../ingest/glossary/entries';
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

/** One keystroke opens hundreds of names. Of each kind, the nearest are taken. */
const MOST_OPENED: Record<NameKind, number> = { person: 30, club: 5, poster: 10 };
const MOST_ARCHIVED = 20;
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

/** The six clubs and their people come first, then the league's by their latest season in it. */
function nearestFirst<Entry>(
  entries: Entry[],
  clubOf: (entry: Entry) => Club | undefined,
): Entry[] {
  const nearness = (club?: Club): number =>
    club ? (club.leagueSeasons.at(-1) ?? 0) + Number(isTeamId(club.id)) : 0;
  return entries.toSorted((a, b) => nearness(clubOf(b)) - nearness(clubOf(a)));
}

const indexOf = perGlossary(({ clubs, clubsById, people, reporters }) => {
  const keys = [
    ...nearestFirst(clubs, (club) => club).flatMap((club) =>
      keysOf('club', club.id, club, [...club.weakAliases, club.code]),
    ),
    ...nearestFirst(people, ({ clubId }) => clubsById.get(clubId ?? '')).flatMap((person) =>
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
  return new RegExp(`^${syllables}`);
}

/** The glossary's names that a query opens, the nearest first. `typed` has no spaces. An entry may come twice. */
export function listedNames(glossary: Glossary, typed: string): Found[] {
  const { byFirstLetter, koreanNames } = indexOf(glossary);
  const spelled = disassemble(typed);
  const initials = initialsPattern(typed);
  const found: Found[] = [];
  const opened = { person: new Set(), club: new Set(), poster: new Set() };
  for (const key of byFirstLetter.get(spelled.charAt(0)) ?? []) {
    const { entry } = key;
    const byInitials = initials?.exec(key.typed)?.[0];
    if (!byInitials && !key.spelled.startsWith(spelled)) continue;
    const isWhole = spelled.length > 1 && (byInitials === key.typed || spelled === key.spelled);
    if (!isWhole && opened[entry.kind].size === MOST_OPENED[entry.kind]) continue;
    if (!isWhole) opened[entry.kind].add(entry);
    found.push({ ...entry, fit: isWhole ? FIT.whole : FIT.opening });
  }
  const givenNames = koreanNames.filter((key) => key.typed.slice(1) === typed);
  return [...found, ...givenNames.map(({ entry }) => ({ ...entry, fit: FIT.within }))];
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
