import { getChoseong } from 'es-hangul';
import { foldName } from '@/server/ingest/glossary';
import type { Named } from '@/server/ingest/glossary/entries';
import {
  findKoreanNames,
  type KoreanName,
  type Spelling,
} from '@/server/ingest/write/korean/names';
import type { Mention } from '@/server/ingest/understand/reading';
import { splitKoreanSentences } from '@/server/ingest/write/korean/sentences';
import { entryOf, without, type Source } from '../source';

/** A shorter surname, such as 포로 or 번, is often a plain word. */
const DISTINCT_SYLLABLES = 3;
const PRONOUNS = /\b(?:he|his|him|they|their|them|its|who|whose|which|where|the club|and|but)\b/gi;
const SHARED_BY_CLUBS = new Set(['united', 'city', 'town', 'county', 'rovers', 'athletic']);
export const DESCRIBES = /^(?:['’]s?| (?:boss|manager|star|captain|legend|\w+er|forward)) $/;
/** As in "Leeds latest: …", where the club only files the headline. */
const FILES_UNDER = /^ (?:latest|news|transfer news|injury news):/;

function isSurelyAName(spelling: Spelling): boolean {
  if (spelling.kind !== 'person') return spelling.kind === 'club';
  const { written, house, entry } = spelling;
  const isFamiliar = entry.clubId !== null || entry.role === 'manager';
  return written === house && written.length >= DISTINCT_SYLLABLES - (isFamiliar ? 1 : 0);
}

export const isSubject = ({ kind }: Mention): boolean => kind === 'club' || kind === 'person';

export const isOf = (name: KoreanName, entry: Named): boolean =>
  name.spellings.some((spelling) => spelling.entry === entry);

/** Any part of the name will do, and so will a spelling that differs only in its vowels. */
function personAppears(entry: Named, korean: string): boolean {
  const consonants = getChoseong(korean);
  return [entry.shortKo, ...entry.nameKo.split(' ')].some(
    (part) =>
      korean.includes(part) ||
      (part.length > DISTINCT_SYLLABLES && consonants.includes(getChoseong(part))),
  );
}

/** Whatever follows it, unless that makes it another name, as 로마노 does of 로마. */
function startsAWord({ nameKo, shortKo }: Named, korean: string, names: KoreanName[]): boolean {
  const rest = ` ${without(korean, names).replace(/[^가-힣A-Za-z]/g, ' ')}`;
  return [nameKo, shortKo].some((form) => form.length > 1 && rest.includes(` ${form}`));
}

function lostName(
  { text, role, mentions }: Source,
  korean: string,
  names: KoreanName[],
): string | null {
  const written = ({ start, end }: Mention): string => text.slice(start, end);
  const appears = (mention: Mention): boolean => {
    const entry = entryOf(mention);
    if (!entry || korean.includes(written(mention))) return true;
    if (mention.kind === 'person') return personAppears(entry, korean);
    return names.some((name) => isOf(name, entry)) || startsAWord(entry, korean, names);
  };
  const subjects = mentions.filter(isSubject);
  const [first, next] = subjects;
  if (!first) return null;
  // In "Arsenal winger Saka", the club only describes the subject.
  const describesNext =
    next?.kind === 'person' && DESCRIBES.test(text.slice(first.end, next.start));
  const subject = describesNext || FILES_UNDER.test(text.slice(first.end)) ? next : first;
  // A headline may be condensed to its subject; a sentence keeps everyone.
  const needed = role === 'body' ? subjects : [subject ?? first];
  const lost = needed.find((mention) => !appears(mention));
  return lost ? written(lost) : null;
}

/** A pronoun or a second clause may bring its name back; beyond that, a name said again replaced another. */
function repeatedName({ text, mentions }: Source, korean: string): string | null {
  const entries = mentions.filter(isSubject).flatMap((mention) => entryOf(mention) ?? []);
  const splits = splitKoreanSentences(korean).length - 1;
  const pronouns = (text.match(PRONOUNS)?.length ?? 0) + splits;
  const parts = entries.flatMap(({ nameKo, shortKo }) => [...nameKo.split(' '), shortKo]);
  const isRepeated = (part: string): boolean => {
    const holders = entries.filter(({ nameKo, shortKo }) => `${nameKo} ${shortKo}`.includes(part));
    return korean.split(part).length - 1 > holders.length + pronouns;
  };
  return parts.find((part) => part.length > 1 && isRepeated(part)) ?? null;
}

/** The capitalised words that the reader could not place, as Miller and Munich may be. */
function strangersIn({ text, mentions }: Source): string[] {
  const words = without(text, mentions.filter(entryOf)).match(/\p{Lu}\p{Ll}{3,}/gu) ?? [];
  return words.map(foldName);
}

/** Gimenez and Jimenez differ by a letter, and Korean spells them alike. */
function differByALetter(one: string, other: string): boolean {
  let same = 0;
  while (same < one.length && one[same] === other[same]) same += 1;
  const [rest, otherRest] = [one.slice(same), other.slice(same)];
  const swapped = rest.charAt(1) + rest.charAt(0) + rest.slice(2);
  return (
    [rest.slice(1), swapped].includes(otherRest) ||
    [rest, rest.slice(1)].includes(otherRest.slice(1))
  );
}

/** A longer word's Korean may read as a name and a particle, as 코모로 does. */
function isSpeltLike({ name, aliases }: Named, stranger: string): boolean {
  const lastWords = [name, ...aliases].map((form) => foldName(form).split(' ').at(-1) ?? '');
  return lastWords
    .filter((word) => word.length > 3 && !SHARED_BY_CLUBS.has(word))
    .some((word) => stranger.startsWith(word) || differByALetter(word, stranger));
}

function addedName(source: Source, korean: string, names: KoreanName[]): string | undefined {
  const ownWords = [
    // 윌슨 is one player's short name, and a part of several others' names.
    ...source.mentions.flatMap((mention) =>
      mention.kind === 'person' ? (mention.entry?.nameKo.split(' ') ?? []) : [],
    ),
    ...source.terms.map(({ term }) => term.korean),
  ];
  const strangers = strangersIn(source);
  const isMeant = ({ entry }: Spelling): boolean =>
    source.mayName(entry) || strangers.some((stranger) => isSpeltLike(entry, stranger));
  return names
    .filter(({ spellings }) => spellings.some(isSurelyAName) && !spellings.some(isMeant))
    .map(({ start, end }) => korean.slice(start, end))
    .find((name) => !ownWords.includes(name));
}

/** No club or person is added or put in another's place, and the subject is there. */
export function nameFault(source: Source, korean: string): string | null {
  const names = findKoreanNames(korean, source.glossary);
  const added = addedName(source, korean, names);
  if (added) return `${added} is not in the original`;
  const repeated = repeatedName(source, korean);
  if (repeated) return `${repeated} is named more often than in the original`;
  const lost = lostName(source, korean, names);
  return lost && `${lost} is missing from the Korean`;
}
