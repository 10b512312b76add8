import { ABBREVIATIONS, PLAIN_WORDS } from '../lexicon/english';

const SENTENCE_END = /[.!?…]["”’')]{0,2}\.?$/;
const SENTENCE_START = /^["“‘'(#@£€$]?[\p{Lu}\p{N}]/u;
const INITIALS = /^(?:\p{Lu}\.){1,3}$/u;
/** An opening mark with no partner this many words on is a stray, and holds nothing together. */
const LONGEST_QUOTE = 120;

function endsSentence(word: string, next: string): boolean {
  if (word.endsWith(';')) return true;
  if (word === '1.' && next === 'FC') return false;
  if (!SENTENCE_END.test(word) || !SENTENCE_START.test(next) || INITIALS.test(word)) return false;
  const stem = word.slice(0, -1).toLowerCase();
  if (!word.endsWith('.') || !ABBREVIATIONS.has(stem)) return true;
  if (stem === 'no') return !/^\d/.test(next);
  // "…signs for Man Utd. The fee…" ends; "Neymar Jr. Santos return" does not.
  return stem === 'utd' || (stem === 'jr' && PLAIN_WORDS.has(next.toLowerCase()));
}

/** The index of the word that closes a quotation opened by the word at `at`; otherwise `at`. */
function quotationEnd(words: string[], at: number): number {
  if (!/^\(?["“]/.test(words[at] ?? '')) return at;
  const length = words.slice(at, at + LONGEST_QUOTE).findIndex((word) => /.["”]/.test(word));
  return at + Math.max(length, 0);
}

/**
 * Splits a line at full stops, and at the semicolons and bars that join the points of a lead.
 * A quotation stays whole, with its speaker.
 */
export function splitSentences(line: string): string[] {
  const words = line.split(' ').filter(Boolean);
  const sentences: string[] = [];
  let start = 0;
  for (let at = 0; at < words.length; at += 1) {
    at = quotationEnd(words, at);
    const word = words[at] ?? '';
    const next = words[at + 1];
    if (next !== undefined && word !== '|' && !endsSentence(word, next)) continue;
    const sentence = words.slice(start, at + 1).join(' ');
    sentences.push(sentence.replace(/ ?[;|]$/, ''));
    start = at + 1;
  }
  return sentences.filter(Boolean);
}
