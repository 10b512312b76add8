import { foldName } from '@/server/ingest/glossary';
import type { Glossary, Term } from '@/server/ingest/glossary/entries';
import { perGlossary } from '@/server/ingest/glossary/per-glossary';

export interface UsedTerm {
  phrase: string;
  term: Term;
}

interface Wording extends UsedTerm {
  pattern: RegExp;
  /** Written with a `!`: here the term's words mean something else. */
  isOtherSense: boolean;
}

/** Stands for any sum of money, in a text and in a wording's brackets. */
export const ANY_AMOUNT = '£';

const WORDING = /^(!)?(?:\[(.+?)\] )?(.+?)(?: \[(.+)\])?$/;

/** Lower-case words between single spaces. A mark that parts two phrases stays, as a dot. */
export const wordsOf = (text: string): string =>
  foldName(text.replace(/['’]s\b/g, '').replace(/[,:;!?]|\.(?= )/g, ' · '))
    .replace(/[^\p{L}\d£·]+/gu, ' ')
    .trim();

const eitherOf = (phrases: string): string => phrases.split('|').map(wordsOf).join('|');

function wordingOf(written: string, term: Term): Wording {
  const [, other, before, phrase = written, after] = WORDING.exec(written) ?? [];
  const lead = before ? `(?<= (?:${eitherOf(before)}) )` : '(?<= )';
  const tail = after ? `(?= (?:${eitherOf(after)}) )` : '(?= )';
  const pattern = new RegExp(lead + wordsOf(phrase) + tail, 'g');
  return { phrase, term, pattern, isOtherSense: Boolean(other) };
}

const wordingsOf = perGlossary(({ terms }) =>
  terms.flatMap((term) => term.english.map((written) => wordingOf(written, term))),
);

/**
 * The terms that a text uses in their football sense. A wording such as `[in|contract] talks`
 * needs one of its bracketed neighbours, and a longer wording hides any inside it. A pair holds for
 * the whole sentence, so a word that also appears there in an unknown sense is left out.
 */
export function termsIn(text: string, glossary: Glossary): UsedTerm[] {
  const words = ` ${wordsOf(text)} `;
  const found = wordingsOf(glossary).flatMap((wording) =>
    [...words.matchAll(wording.pattern)].map(({ 0: matched, index: start }) => ({
      ...wording,
      matched,
      start,
      end: start + matched.length,
    })),
  );
  const sure = found.filter(
    (one) =>
      !one.isOtherSense &&
      !found.some(
        (other) =>
          other.start <= one.start &&
          one.end <= other.end &&
          (other.isOtherSense || other.matched.length > one.matched.length),
      ),
  );
  const isAlwaysSure = (matched: string): boolean =>
    [...words.matchAll(new RegExp(`(?<= )${matched}(?= )`, 'g'))].every(({ index }) =>
      sure.some(({ start, end }) => start <= index && index < end),
    );
  const used = sure.filter(({ matched }) => isAlwaysSure(matched));
  return [...new Map(used.map(({ phrase, term }) => [phrase, { phrase, term }])).values()];
}
