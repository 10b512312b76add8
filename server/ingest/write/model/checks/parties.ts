import type { Named } from '@/server/ingest/glossary/entries';
import { findKoreanNames } from '@/server/ingest/write/korean/names';
import { entryOf, type Source } from '../source';
import { isOf, isSubject } from './names';

/** A club or a known person of the original, with the words around it in each language. */
export interface Party {
  entry: Named;
  kind: 'club' | 'person';
  start: number;
  end: number;
  /** The English since the party before. */
  before: string;
  /** The English up to the next party. */
  after: string;
  /** For each time that the Korean names it, the Korean up to the next name. */
  afterKo: string[];
  /** Its first place among the Korean's names, or -1. */
  placeKo: number;
}

export function partiesOf({ text, mentions, glossary }: Source, korean: string): Party[] {
  const names = findKoreanNames(korean, glossary).filter(({ spellings }) =>
    spellings.some(({ kind }) => kind !== 'other'),
  );
  const named = mentions.filter(isSubject);
  return named.flatMap((mention, at) => {
    const { kind, start, end } = mention;
    const entry = entryOf(mention);
    if (!entry) return [];
    return {
      entry,
      kind: kind === 'club' ? kind : 'person',
      start,
      end,
      before: text.slice(named[at - 1]?.end ?? 0, start),
      after: text.slice(end, named[at + 1]?.start),
      placeKo: names.findIndex((name) => isOf(name, entry)),
      afterKo: names.flatMap((name, place) =>
        isOf(name, entry) ? korean.slice(name.end, names[place + 1]?.start) : [],
      ),
    };
  });
}

export const TITLE_KO = /^ (?:감독|선수|구단)(?=[가-힣,])/;

/** Whether what follows the party's Korean name, past a title such as 감독, ever fits the mark. */
export function isMarked({ afterKo }: Party, mark: RegExp): boolean {
  return afterKo.some((words) => mark.test(words.replace(TITLE_KO, '')));
}

export const SUBJECT = /^(?:[이가은는] |, )/;
