import type { Club, Person } from '@/server/ingest/glossary/entries';
import { PLAIN_WORDS } from '../lexicon/english';
import {
  CLUB_PREPOSITIONS,
  CLUB_VERBS,
  NAME_PARTICLES,
  PERSON_VERBS,
  REPORTING_WORDS,
  ROLE_WORDS,
  YOUTH_WORDS,
} from '../lexicon/names';
import type { Entity, PersonEntity } from '../reading';
import { splitWords } from '../text/words';
import type { NameIndex } from './name-index';
import type { Candidate } from './scan';

/** What the rest of the post says, for the names that cannot stand alone. */
export interface Context {
  index: NameIndex;
  /** Clubs that the post names, tags, or is posted by. */
  clubIds: Set<string>;
  /** The clubs of the people that it names beyond doubt. */
  squadIds: Set<string>;
  bySurname: Map<string, PersonEntity[]>;
  byGivenName: Map<string, PersonEntity[]>;
}

/** A word that this many people have as a given name, such as Gabriel or James, needs a club. */
const COMMON_GIVEN_NAME = 4;

const keyOf = (candidate: Candidate): string => candidate.words.map((word) => word.key).join(' ');
const only = <T>(items: T[]): T | null => (items.length === 1 ? (items[0] as T) : null);
const asEntity = (entry: Person): PersonEntity => ({ kind: 'person', name: entry.name, entry });

function unlistedPerson({ words }: Candidate): PersonEntity {
  const parts = words.map((word, at) => {
    const joiner = word.gap === 'hyphen' ? '-' : ' ';
    return at === 0 ? word.text : joiner + word.text;
  });
  return { kind: 'person', name: parts.join(''), entry: null };
}

const isOneWord = ({ words }: Candidate): boolean =>
  words.every((word, at) => at === 0 || word.gap === 'hyphen');

function sureEntity(candidate: Candidate): Entity | null {
  const entities = candidate.senses.flatMap((sense) => (sense.type === 'sure' ? sense.entity : []));
  if (candidate.senses.length === 0 && !isOneWord(candidate)) return unlistedPerson(candidate);
  return entities[0] ?? null;
}

const hasPersonCue = ({ before, after }: Candidate): boolean =>
  ROLE_WORDS.has(before?.key ?? '') || PERSON_VERBS.has(after?.key ?? '');

/** One unlisted word that its sentence shows to be a person: "right-back Juanlu". */
const isCuedMononym = (candidate: Candidate): boolean =>
  candidate.senses.length === 0 &&
  isOneWord(candidate) &&
  !PLAIN_WORDS.has(keyOf(candidate)) &&
  hasPersonCue(candidate);

function remember(people: Map<string, PersonEntity[]>, key: string, person: PersonEntity): void {
  const known = people.get(key) ?? [];
  // Two namesakes already make a word ambiguous, so more need not be kept.
  if (known.length < 2 && known.every(({ name }) => name !== person.name)) {
    people.set(key, [...known, person]);
  }
}

export function contextOf(candidates: Candidate[], clubIds: string[], index: NameIndex): Context {
  const context: Context = {
    index,
    clubIds: new Set(clubIds),
    squadIds: new Set(),
    bySurname: new Map(),
    byGivenName: new Map(),
  };
  for (const candidate of candidates) {
    const entity = sureEntity(candidate);
    const [sense] = candidate.senses;
    if (sense?.type === 'ground') context.clubIds.add(sense.club.id);
    if (entity?.kind === 'club') context.clubIds.add(entity.club.id);
    const key = keyOf(candidate);
    const isDistinct =
      candidate.senses.length === 1 && !PLAIN_WORDS.has(key) && !index.givenNames.has(key);
    if (sense?.type === 'surname' && isDistinct && sense.person.clubId)
      context.squadIds.add(sense.person.clubId);
    if (isCuedMononym(candidate)) remember(context.byGivenName, key, unlistedPerson(candidate));
    if (entity?.kind !== 'person') continue;
    if (entity.entry?.clubId) context.squadIds.add(entity.entry.clubId);
    const [given = '', ...rest] = splitWords(entity.name).map((word) => word.key);
    remember(context.byGivenName, given, entity);
    if (NAME_PARTICLES.has(given) && !index.givenNames.has(given)) continue;
    rest.forEach((_, at) => remember(context.bySurname, rest.slice(at).join(' '), entity));
  }
  return context;
}

/** With no club of that nickname in the post, only these can still be read. */
function standsAlone(club: Club, { words, before, after }: Candidate): boolean {
  if (words[0]?.text.startsWith('#')) return !after?.capitalised;
  const next = after?.key ?? '';
  const cued =
    CLUB_VERBS.has(next) || ROLE_WORDS.has(next) || CLUB_PREPOSITIONS.has(before?.key ?? '');
  return cued && club.country !== 'England';
}

function nicknamedClub(candidate: Candidate, context: Context): Club | null {
  const clubs = candidate.senses.flatMap((sense) => (sense.type === 'nickname' ? sense.club : []));
  const named = clubs.filter(({ id }) => context.clubIds.has(id));
  if (named.length > 0) return only(named);
  const bySquad = clubs.filter(({ id }) => context.squadIds.has(id));
  if (bySquad.length > 0) return only(bySquad);
  const club = only(clubs);
  return club && standsAlone(club, candidate) ? club : null;
}

function citedReporter({ senses, words, before, after }: Candidate): Entity | null {
  const sense = only(senses);
  if (sense?.type !== 'reporterSurname' || PLAIN_WORDS.has(words[0]?.key ?? '')) return null;
  const isLabel = words[0]?.opening && !after;
  const cued = isLabel || [before, after].some((word) => REPORTING_WORDS.has(word?.key ?? ''));
  return cued ? { kind: 'reporter', reporter: sense.reporter } : null;
}

function listedPerson(candidate: Candidate, people: Person[], context: Context): Person | null {
  const key = keyOf(candidate);
  const at = (clubIds: Set<string>): Person[] => people.filter((p) => clubIds.has(p.clubId ?? ''));
  const atNamedClub = at(context.clubIds);
  const local = only(atNamedClub.length > 0 ? atNamedClub : at(context.squadIds));
  if (!PLAIN_WORDS.has(key)) {
    const mayBeGivenName = (context.index.givenNames.get(key) ?? 0) >= COMMON_GIVEN_NAME;
    // Of several, one may be known by this word alone.
    const mononym = only(people.filter(({ name }) => !name.includes(' ')));
    return local ?? (mayBeGivenName ? null : (only(people) ?? mononym));
  }
  if (hasPersonCue(candidate)) return local ?? only(people);
  if (candidate.titleCase || candidate.after?.key === 'of') return null;
  const capitalCounts = !candidate.words[0]?.opening && context.clubIds.size > 0;
  return local ?? (capitalCounts ? only(people) : null);
}

/**
 * The glossary knows no ages or nations, so it cannot vouch for "teenager Wharton", nor for "Brazil
 * striker Rice" where the surname is a common word. The post must name that player's club.
 */
function isNamesake(candidate: Candidate, { clubId }: Person, context: Context): boolean {
  const { before, describer } = candidate;
  if (!clubId || context.clubIds.has(clubId) || !ROLE_WORDS.has(before?.key ?? '')) return false;
  const isFromElsewhere = !!describer?.capitalised && !describer.key.startsWith('engl');
  return (
    YOUTH_WORDS.has(before?.key ?? '') || (isFromElsewhere && PLAIN_WORDS.has(keyOf(candidate)))
  );
}

const preferFullNames = (people: PersonEntity[]): PersonEntity[] =>
  people.length > 1 ? people.filter(({ name }) => name.includes(' ')) : people;

function shortNamedPerson(candidate: Candidate, context: Context): Entity | null {
  const key = keyOf(candidate);
  const namesakes = (name: string): PersonEntity[] | undefined => context.bySurname.get(name);
  const fuller = namesakes(key) ?? (candidate.lostApostrophe ? namesakes(key.slice(0, -1)) : null);
  if (fuller) return only(fuller);
  const people = [
    ...new Set(candidate.senses.flatMap((sense) => (sense.type === 'surname' ? sense.person : []))),
  ];
  const mayBeClub = candidate.senses.some(({ type }) => type === 'nickname');
  if (people.length > 0) {
    if (mayBeClub && !people.some(({ clubId }) => context.clubIds.has(clubId ?? ''))) return null;
    const person = listedPerson(candidate, people, context);
    if (person)
      return isNamesake(candidate, person, context) ? unlistedPerson(candidate) : asEntity(person);
    // Two players go by Ederson. Which one is unknown, but the name is whole as it stands.
    const isMononym =
      people.length > 1 && people.every(({ name }) => splitWords(name)[0]?.key === key);
    return isMononym ? unlistedPerson(candidate) : null;
  }
  if (candidate.senses.length > 0) return citedReporter(candidate);
  const known = context.byGivenName.get(key) ?? [];
  return only(preferFullNames(known));
}

/** What a candidate names, or null when the post does not settle it. */
export function resolve(candidate: Candidate, context: Context): Entity | null {
  const sure = sureEntity(candidate);
  const isShort =
    sure?.kind === 'person'
      ? !sure.entry && NAME_PARTICLES.has(candidate.words[0]?.key ?? '')
      : candidate.words.length === 1;
  if (sure && isShort) {
    // After "Jordan Chad" or "Tavi van der Brekel", the surname alone is that person again.
    const namesake = only(context.bySurname.get(keyOf(candidate)) ?? []);
    if (namesake && !(sure.kind === 'club' && namesake.entry === null)) return namesake;
  }
  if (sure) return sure;
  const club = nicknamedClub(candidate, context);
  return club ? { kind: 'club', club } : shortNamedPerson(candidate, context);
}
