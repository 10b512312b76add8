import { desc, inArray } from 'drizzle-orm';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { ClubChoice, NameDraft, UnknownName } from '@/contract/schemas/desk';
import type { Context } from '../context';
import { addedNames, unknownNames } from '../db/schema/ingest';
import { findPerson, foldName } from '../ingest/glossary';
import { surnameOf } from '../ingest/glossary/people';
import type { Action } from '../moderation/action-log';
import { FieldFault, optionalLine, requiredLine } from '../moderation/fields';

const LATIN_NAME = /^\p{Script=Latin}[\p{Script=Latin}\p{M} .'’-]+$/u;
const HANGUL_NAME = /^[가-힣][가-힣 ·-]*$/;
const MOST_NAMES = 200;

/** In Korean order. */
export function clubChoices({ glossary }: Context): ClubChoice[] {
  const { clubs } = glossary();
  const season = Math.max(...clubs.flatMap(({ leagueSeasons }) => leagueSeasons));
  return clubs
    .map(({ id, nameKo, leagueSeasons }) => ({
      id,
      nameKo,
      inLeague: leagueSeasons.includes(season),
    }))
    .sort((a, b) => a.nameKo.localeCompare(b.nameKo, 'ko'));
}

/** Subjects of recent news that the glossary still lacks, the latest first. */
export async function namesToAdd({ db, glossary }: Context): Promise<UnknownName[]> {
  const seen = await db
    .select()
    .from(unknownNames)
    .orderBy(desc(unknownNames.seenAt), desc(unknownNames.postCount))
    .limit(MOST_NAMES);
  return seen
    .filter(({ name }) => !findPerson(glossary(), name))
    .map((name) => ({ ...name, seenAt: name.seenAt.toISOString() }));
}

/** Adding a name again corrects its Korean. */
export function addName(draft: NameDraft): Action {
  return async ({ db, events }) => {
    const name = requiredLine('name', draft.name, CONSOLE_LENGTHS.name);
    if (!LATIN_NAME.test(name)) throw new FieldFault('not_latin', 'name');
    const nameKo = requiredLine('nameKo', draft.nameKo, CONSOLE_LENGTHS.name);
    if (!HANGUL_NAME.test(nameKo)) throw new FieldFault('not_hangul', 'nameKo');
    const shortKo =
      optionalLine('shortKo', draft.shortKo, CONSOLE_LENGTHS.name) || surnameOf(nameKo);
    if (!HANGUL_NAME.test(shortKo)) throw new FieldFault('not_hangul', 'shortKo');

    const otherSpellings = (await db.select().from(addedNames))
      .map((added) => added.name)
      .filter((added) => added !== name && foldName(added) === foldName(name));
    await db.delete(addedNames).where(inArray(addedNames.name, otherSpellings));
    await db
      .insert(addedNames)
      .values({ name, nameKo, shortKo })
      .onConflictDoUpdate({ target: addedNames.name, set: { nameKo, shortKo } });
    events.emit('glossary.changed', null);
    return { action: 'name_added', detail: `${name} → ${nameKo}` };
  };
}
