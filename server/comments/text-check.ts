import { visibleLength } from '@/contract/text';
import { Refusal } from '../http/refusal';
import { holdsPhoneNumber } from './phone-numbers';

/** A family emoji takes 11 code units. A letter under a tower of accents may take any number. */
const MOST_UNITS_PER_CHARACTER = 16;
/** Control codes but for tab and newline, half surrogates, and overrides of writing direction. */
const UNPRINTABLE = /[^\P{Cc}\t\n]|\p{Cs}|[\u202A-\u202E\u2066-\u2069]/gu;
const NOTHING_TO_SEE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Typed text as it is stored, which is empty if none of it would show. Refuses what is too long. */
export function tidyText(typed: string, maxLength: number): string {
  if (typed.length > maxLength * MOST_UNITS_PER_CHARACTER) throw new Refusal('body_too_long');
  const text = typed
    .replace(UNPRINTABLE, '')
    .replace(/\n\s*\n/g, '\n\n')
    .normalize('NFC')
    .trim();
  if (visibleLength(text) > maxLength) throw new Refusal('body_too_long');
  return NOTHING_TO_SEE.test(text) ? '' : text;
}

/** The text to store for a comment or a chat message, or a refusal that says what is wrong. */
export function postableText(typed: string, maxLength: number): string {
  const text = tidyText(typed, maxLength);
  if (text === '') throw new Refusal('body_empty');
  if (holdsPhoneNumber(text)) throw new Refusal('personal_data');
  return text;
}
