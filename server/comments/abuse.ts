import { z } from 'zod';
import { packagePath } from '../paths';
import { readTable } from '../tables/read-table';

/** Whether a text holds a listed word. */
export type AbuseCheck = (text: string) => boolean;

/** Lone consonants and vowels, as in ㅋㅋ, belong to no word. */
const LETTER = String.raw`(?:(?![\u1100-\u11FF])\p{L})`;
const WORD_START = String.raw`(?<!${LETTER}|\d)`;
const WORD_END = `(?!${LETTER})`;
/** What is slipped between a word's letters to disguise it. */
const FILLER = String.raw`[^\p{L}\s]{0,3}`;
const FILLER_OR_SPACE = String.raw`\P{L}{0,3}`;

/** Without case, width, accents and what cannot be seen. */
function plain(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .normalize('NFC')
    .toLowerCase();
}

const lettersOf = (text: string): string[] => plain(text).match(/[\p{L}\p{N}]/gu) ?? [];

const phrase = z
  .string()
  .regex(/^[\p{L}\p{M}\p{N} ]+$/u, 'must hold only letters, digits and spaces');

const listedWord = z.object({
  word: phrase.refine((word) => /\p{L}/u.test(word), 'must hold a letter'),
  match: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['start', 'whole', 'anywhere'], 'must be start, whole or anywhere'))
    .default('start'),
  except: z
    .string()
    .transform((list) => list.split(/[|,;]/).flatMap((one) => one.trim() || []))
    .pipe(z.array(phrase))
    .default([]),
});

/**
 * A gap may be a real one between two innocent words (다시 발로, 역시.발롱도르), so the wider the gap,
 * the more of a word the letters must be.
 */
function patternOf({ word, match }: z.output<typeof listedWord>): string {
  const letters = lettersOf(word);
  const end = match === 'whole' ? WORD_END : '';
  return [
    ...(match === 'anywhere' ? [letters.join('')] : []),
    WORD_START + letters.join(FILLER) + end,
    WORD_START + letters.join(FILLER_OR_SPACE) + WORD_END,
  ].join('|');
}

/** Reads the operator's list, or else the one that ships. A list with no rows refuses nothing. */
export function loadAbuseCheck(file: string = packagePath('data', 'abuse-words.tsv')): AbuseCheck {
  const rules = readTable(file, listedWord).map((row) => ({
    pattern: new RegExp(patternOf(row), 'u'),
    innocent: row.except.map(plain),
  }));
  return (typed) => {
    const text = plain(typed);
    return rules.some(({ pattern, innocent }) =>
      pattern.test(innocent.reduce((rest, word) => rest.replaceAll(word, 'x'), text)),
    );
  };
}
