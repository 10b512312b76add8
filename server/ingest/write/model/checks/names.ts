import { getChoseong } from 'es-hangul';
import type { Club, Named } from '@/server/ingest/glossary/entries';
import {
  findKoreanNames,
  type KoreanName,
  type Spelling,
} from '@/server/ingest/write/korean/names';
import type { Mention } from '@/server/ingest/understand/reading';
import { entryOf, type Source } from '../source';

/** A shorter surname, such as 포로 or 번, is often a plain word. */
const DISTINCT_SYLLABLES = 3;
const PRONOUNS = /\b(?:he|his|him|they|their|them|its|who|whose|which|the club|and|but)\b/gi;
const SUBJECT_MARK = /^(?:[이가은는] |, )/;
const OBJECT_MARK = /^(?:[을를의]|에게?|에서|으?로(?:부터)?) /;
const DESCRIBES = /^(?:['’]s?| (?:boss|manager|star|captain|legend|\w+er|forward)) $/;
/** As in "Leeds latest: …", where the club only files the headline. */
const FILES_UNDER = /^ (?:latest|news|transfer news|injury news):/;
const COMES_FROM = /^(?:에서|으?로부터) /;
const GOES_TO = /^(?:으?로 |행)/;

function isSurelyAName(spelling: Spelling): boolean {
  if (spelling.kind !== 'person') return spelling.kind === 'club';
  const { written, house, entry } = spelling;
  const isFamiliar = entry.clubId !== null || entry.role === 'manager';
  return written === house && written.length >= DISTINCT_SYLLABLES - (isFamiliar ? 1 : 0);
}

const isOf = (name: KoreanName, entry: Named): boolean =>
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
    return names.some((name) => isOf(name, entry));
  };
  const subjects = mentions.filter(({ kind }) => kind === 'club' || kind === 'person');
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
  const entries = mentions.flatMap((mention) => entryOf(mention) ?? []);
  const pronouns = text.match(PRONOUNS)?.length ?? 0;
  const parts = entries.flatMap(({ nameKo, shortKo }) => [...nameKo.split(' '), shortKo]);
  const isRepeated = (part: string): boolean => {
    const holders = entries.filter(({ nameKo, shortKo }) => `${nameKo} ${shortKo}`.includes(part));
    return korean.split(part).length - 1 > holders.length + pronouns;
  };
  return parts.find((part) => part.length > 1 && isRepeated(part)) ?? null;
}

/** Who does what to whom, as far as the particles after two clubs show it. */
function swapFault({ text, mentions }: Source, korean: string, names: KoreanName[]): string | null {
  const clubs = mentions.filter((mention) => mention.kind === 'club');
  const isMarked = (club: Club, mark: RegExp): boolean =>
    names.some((name) => isOf(name, club) && mark.test(korean.slice(name.end)));

  for (const { club, start } of clubs) {
    const before = text.slice(0, start);
    const isSeller = /\b(?:from|leaves?|leaving|left) $/.test(before);
    const isBuyer = /\b(?:joins?|joined|joining|(?:move|moves|moved|switch|transfer) to) $/.test(
      before,
    );
    const [right, wrong] = isSeller ? [COMES_FROM, GOES_TO] : [GOES_TO, COMES_FROM];
    if ((isSeller || isBuyer) && isMarked(club, wrong) && !isMarked(club, right)) {
      return `the move to or from ${club.name} is reversed`;
    }
  }

  const [first, ...others] = clubs;
  if (first?.start !== 0 || /^['’]/.test(text.slice(first.end))) return null;
  if (isMarked(first.club, SUBJECT_MARK)) return null;
  const usurper = others.find(
    ({ club, start }) =>
      !/\b(?:by|as|but|and|after|while|vs?) $/.test(text.slice(0, start)) &&
      isMarked(club, SUBJECT_MARK) &&
      (isMarked(first.club, OBJECT_MARK) ||
        /^ (?:have|has|are|want|will)\b/.test(text.slice(first.end))),
  );
  return usurper ? `${first.club.name} and ${usurper.club.name} changed places` : null;
}

/** No club or person is added, the subject is there, and two clubs keep their parts. */
export function nameFault(source: Source, korean: string): string | null {
  const names = findKoreanNames(korean, source.glossary);
  const nameParts = source.mentions.flatMap((mention) =>
    mention.kind === 'person' ? (mention.entry?.nameKo.split(' ') ?? []) : [],
  );
  const added = names.find(
    ({ spellings, start, end }) =>
      spellings.some(isSurelyAName) &&
      !spellings.some(({ entry }) => source.mayName(entry)) &&
      // 윌슨 is one player's short name, and a part of several others' names.
      !nameParts.includes(korean.slice(start, end)),
  );
  if (added) return `${korean.slice(added.start, added.end)} is not in the original`;
  const repeated = repeatedName(source, korean);
  if (repeated) return `${repeated} is named more often than in the original`;
  const lost = lostName(source, korean, names);
  return lost ? `${lost} is missing from the Korean` : swapFault(source, korean, names);
}
