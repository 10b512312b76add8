import { inArray } from 'drizzle-orm';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { NameDraft } from '@/contract/schemas/moderation';
import { addedNames } from '../db/schema/ingest';
import { foldName } from '../ingest/glossary/fold-name';
import { surnameOf } from '../ingest/glossary/people';
import type { Action } from './action-log';
import { FieldFault, optionalLine, requiredLine } from './fields';

const LATIN_NAME = /^\p{Script=Latin}[\p{Script=Latin}\p{M} .'’-]+$/u;
const HANGUL_NAME = /^[가-힣][가-힣 ·-]*$/;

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
