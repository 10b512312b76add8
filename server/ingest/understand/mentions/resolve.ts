import type { Club, Person } from '@/server/ingest/glossary/entries';
import { PLAIN_WORDS } from '../lexicon/english';
import { PERSON_VERBS, ROLE_WORDS } from '../lexicon/names';
import type { Entity, PersonEntity } from '../reading';
import { splitWords } from '../text/words';
import type { NameIndex } from './name-index';
import type { Candidate } from './scan';

/** What the rest of the post says, for the names that cannot stand alone. */
export interface Context {
  index: NameIndex;
  /** Clubs that the post names, tags, or is posted by. */
  clubIds: Set<string>;
  /** The clubs of the people that it names in full. */
  squadIds: Set<string>;
  bySurname: Map<string, PersonEntity[]>;
  byGivenName: Map<string, PersonEntity[]>;
}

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
    if (entity?.kind !== 'person') continue;
    if (entity.entry?.clubId) context.squadIds.add(entity.entry.clubId);
    const [given = '', ...rest] = splitWords(entity.name).map((word) => word.key);
    remember(context.byGivenName, given, entity);
    rest.forEach((_, at) => remember(context.bySurname, rest.slice(at).join(' '), entity));
  }
  return context;
}

function nicknamedClub(candidate: Candidate, context: Context): Club | null {
  const clubs = candidate.senses.flatMap((sense) => (sense.type === 'nickname' ? sense.club : []));
  const named = clubs.filter(({ id }) => context.clubIds.has(id));
  if (named.length > 0) return only(named);
  return only(clubs.filter(({ id }) => context.squadIds.has(id)));
}

const hasPersonCue = ({ before, after }: Candidate): boolean =>
  ROLE_WORDS.has(before?.key ?? '') || PERSON_VERBS.has(after?.key ?? '');

function listedPerson(candidate: Candidate, people: Person[], context: Context): Person | null {
  const key = keyOf(candidate);
  const at = (clubIds: Set<string>): Person[] => people.filter((p) => clubIds.has(p.clubId ?? ''));
  const atNamedClub = at(context.clubIds);
  const local = only(atNamedClub.length > 0 ? atNamedClub : at(context.squadIds));
  if (!PLAIN_WORDS.has(key)) {
    const mayBeGivenName = context.index.givenNames.has(key) && context.byGivenName.has(key);
    // Of several, one may be known by this word alone.
    const mononym = only(people.filter(({ name }) => !name.includes(' ')));
    return local ?? (mayBeGivenName ? null : (only(people) ?? mononym));
  }
  if (hasPersonCue(candidate)) return local ?? only(people);
  if (candidate.titleCase || candidate.after?.key === 'of') return null;
  const capitalCounts = !candidate.words[0]?.opening && context.clubIds.size > 0;
  return local ?? (capitalCounts ? only(people) : null);
}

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
    return person && asEntity(person);
  }
  if (candidate.senses.length > 0) return null;
  const byGivenName = only(context.byGivenName.get(key) ?? []);
  if (byGivenName) return byGivenName;
  return !PLAIN_WORDS.has(key) && hasPersonCue(candidate) ? unlistedPerson(candidate) : null;
}

/** What a candidate names, or null when the post does not settle it. */
export function resolve(candidate: Candidate, context: Context): Entity | null {
  const sure = sureEntity(candidate);
  if (sure && sure.kind !== 'person' && candidate.words.length === 1) {
    // After "David Villa" or "Kerolin Romano", the bare word is that person again.
    const namesake = only(context.bySurname.get(keyOf(candidate)) ?? []);
    if (namesake && !(sure.kind === 'club' && namesake.entry === null)) return namesake;
  }
  if (sure) return sure;
  const club = nicknamedClub(candidate, context);
  return club ? { kind: 'club', club } : shortNamedPerson(candidate, context);
}
