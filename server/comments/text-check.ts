import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Refusal } from '../http/refusal';
import type { AbuseCheck } from './abuse';
import { holdsPhoneNumber } from './phone-numbers';

/** The longest emoji takes 15 code units. */
const MOST_UNITS_PER_CHARACTER = 16;
/** More than any language puts on one letter. */
const TOWER_OF_MARKS = /(?:\p{M}\P{M}*){5}/u;
const MOST_LINES = 12;
/** Control codes but for tab and newline, half surrogates, and overrides of writing direction. */
const UNPRINTABLE = /[^\P{Cc}\t\n]|\p{Cs}|[\u202A-\u202E\u2066-\u2069]/gu;
const NOTHING_TO_SEE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** One blank line at a time, and what is past the last line runs on in it. */
function foldLines(text: string): string {
  const lines = text.replace(/\n\s*\n/g, '\n\n').split('\n');
  const rest = lines.splice(MOST_LINES - 1).filter(Boolean);
  return [...lines, rest.join(' ')].join('\n').trimEnd();
}

/** Typed text as it is stored, which is empty if none of it would show. Refuses what is too long. */
export function tidyText(typed: string, maxLength: number): string {
  if (typed.length > maxLength * MOST_UNITS_PER_CHARACTER) throw new Refusal('body_too_long');
  const text = typed
    .replace(UNPRINTABLE, '')
    .replace(/[\u2028\u2029]/g, '\n')
    .replaceAll('\t', ' ')
    .normalize('NFC')
    .trim();
  const characters = [...splitGraphemes(text)];
  if (characters.length > maxLength) throw new Refusal('body_too_long');
  if (characters.some((one) => one.length > MOST_UNITS_PER_CHARACTER || TOWER_OF_MARKS.test(one))) {
    throw new Refusal('stacked_marks');
  }
  return NOTHING_TO_SEE.test(text) ? '' : text;
}

/** Why words that other members would read may not be shown: in a comment, in chat, as a nickname. */
export function wordingFault(
  text: string,
  isAbusive: AbuseCheck,
): 'personal_data' | 'abusive_text' | null {
  if (holdsPhoneNumber(text)) return 'personal_data';
  return isAbusive(text) ? 'abusive_text' : null;
}

/** The text to store for a comment or a chat message, or a refusal that says what is wrong. */
export function postableText(typed: string, maxLength: number, isAbusive: AbuseCheck): string {
  const text = foldLines(tidyText(typed, maxLength));
  const fault = text === '' ? 'body_empty' : wordingFault(text, isAbusive);
  if (fault) throw new Refusal(fault);
  return text;
}
