import { getGender } from 'gender-detection-from-name';
import type { Glossary } from '@/server/ingest/glossary/entries';
import { foldName } from '@/server/ingest/glossary/fold-name';
import { perGlossary } from '@/server/ingest/glossary/per-glossary';
import {
  BOTH_TEAMS,
  FEMININE,
  MASCULINE,
  OFF_THE_PITCH,
  WOMEN,
  WOMEN_IN_FOOTBALL,
  WOMENS_CLUBS,
} from '@/server/ingest/understand/lexicon/women';
import type { PersonEntity } from '@/server/ingest/understand/reading';
import { outlineText } from '@/server/ingest/understand/text/outline';
import { says, type Gist } from '../gist';
import type { Subject } from '../people';
import type { Topic } from '../topic';

/** Twice the highest fee paid for a woman by 2026, in any of the currencies. */
const ONLY_MEN_COST = 4_000_000;

const LANGUAGES = ['en', 'de', 'es', 'fr', 'it'] as const;

export type Game = { of: 'men' | 'women' } | { of: 'either'; person: string };

const givenNameOf = (name: string): string => foldName(name).split(/[ -]/)[0]!;

const mensGivenNames = perGlossary(
  ({ people }) =>
    new Set(people.flatMap(({ name, role }) => (role === 'other' ? [] : givenNameOf(name)))),
);

/** What a name alone says. The glossary's players show which "women's names" men bear too. */
function gameByName({ name, entry }: PersonEntity, glossary: Glossary): Game['of'] {
  // A surname alone says nothing, and is how headlines name most men.
  if (entry || !name.includes(' ')) return 'men';
  const given = givenNameOf(name);
  if (mensGivenNames(glossary).has(given)) return getGender(given) === 'female' ? 'either' : 'men';
  const isAlways = (gender: string): boolean =>
    LANGUAGES.every((language) => getGender(given, language) === gender);
  return isAlways('female') ? 'women' : isAlways('male') ? 'men' : 'either';
}

function gameByWords({ top, all, reading }: Gist, path: string): Game | null {
  const scope = says(top, WOMEN) || WOMEN.test(` ${outlineText(path)}`) ? top : all;
  if (scope === top || says(all, WOMEN)) return { of: says(scope, BOTH_TEAMS) ? 'men' : 'women' };
  return WOMENS_CLUBS.test(reading.cleanedText) ? { of: 'women' } : null;
}

function pointsToMen({ all }: Gist): boolean {
  const mentions = all.flatMap(({ sentence }) => sentence.mentions);
  return (
    says(all, MASCULINE) ||
    mentions.some((mention) =>
      mention.kind === 'amount'
        ? mention.amount.value >= ONLY_MEN_COST
        : mention.kind === 'person' && mention.entry !== null && mention.entry.role !== 'other',
    )
  );
}

/**
 * Whose football a post is about. A report on a club's women's side often never says so, and then
 * the subject's given name, the pronouns and the fee decide. `path` is the post's link's.
 */
export function gameOf(gist: Gist, topic: Topic, path: string, glossary: Glossary): Game {
  const stated = gameByWords(gist, path);
  if (stated) return stated;
  if (topic.subjects.some(({ person }) => WOMEN_IN_FOOTBALL.has(foldName(person.name))))
    return { of: 'women' };
  const isOffPitch = says(gist.all, OFF_THE_PITCH);
  const subjects = topic.subjects.filter(({ role }) => role === 'player' || !isOffPitch);
  const named = (game: Game['of']): Subject | undefined =>
    subjects.find(({ person }) => gameByName(person, glossary) === game);
  const woman = named('women');
  const isMens = pointsToMen(gist);
  if (says(gist.all, FEMININE) && (woman || !(isOffPitch || isMens))) return { of: 'women' };
  if (woman && !isMens) return { of: 'women' };
  const doubted = woman ?? (isMens ? undefined : named('either'));
  const plays = doubted?.role === 'player' || topic.hasEvent;
  return doubted && plays ? { of: 'either', person: doubted.person.name } : { of: 'men' };
}
