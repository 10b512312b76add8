import { foldName } from '@/server/ingest/glossary';
import { findKoreanNames } from '@/server/ingest/write/korean/names';
import { entryOf, without, type Source } from '../source';

const OTHER_SCRIPT = /(?![\p{Script=Latin}가-힣])\p{L}|\uFFFD|[<>{}*`\\]/u;
const REPEATED = /(\D{2,20}?)\1{2}|([가-힣])\2{3}|(\S+ \S+ \S+ ).*\3/u;
const ABOUT_THE_TASK = /번역|한국어/;
const POLITE_ENDING = /(?:[어아에예세해네]요|니까|십시오)[.!?]?$/;
const SENTENCE_ENDING = /(?:[다까가라자][.!?]?|["”’')]\.?)$/;
/** Korean takes about half the characters of its English, and a condensed headline fewer. */
const LENGTH_RATIO = { headline: 0.2, body: 0.28, most: 1.1 };
const SLACK = 10;

/** The 2,350 syllables of KS X 1001, which are rows B0 to C8 of EUC-KR. News needs no others. */
const EVERYDAY_SYLLABLES = new Set(
  new TextDecoder('euc-kr').decode(
    Uint8Array.from(
      Array.from({ length: 2350 }, (_, at) => [
        0xb0 + Math.floor(at / 94),
        0xa1 + (at % 94),
      ]).flat(),
    ),
  ),
);

const isAcronym = (word: string): boolean => /^[A-Z]{1,5}$/.test(word);

/** A short line such as "Medical tomorrow." may have no verb in either language. */
const isFullSentence = ({ role, text }: Source): boolean =>
  role === 'body' && text.endsWith('.') && text.split(' ').length >= 8;

function letterFault({ text, mentions, glossary }: Source, korean: string): string | null {
  const original = foldName(text);
  const names = foldName(mentions.map(({ start, end }) => text.slice(start, end)).join(' '));
  const rest = without(korean, findKoreanNames(korean, glossary));
  const known = mentions
    .filter(({ kind }) => kind !== 'reporter' && kind !== 'amount')
    .filter(entryOf);
  const unspelt = known
    .map(({ start, end }) => text.slice(start, end))
    .find((name) => rest.includes(name) && !isAcronym(name));
  if (unspelt) return `"${unspelt}" is left in English`;
  const rare = [...(rest.match(/[가-힣]/g) ?? [])].find(
    (syllable) => !EVERYDAY_SYLLABLES.has(syllable),
  );
  if (rare) return `the Korean holds a stray "${rare}"`;
  for (const [word] of rest.matchAll(/\p{Script=Latin}{3,}/gu)) {
    const folded = foldName(word);
    const isName = /^\p{Lu}/u.test(word) && original.includes(folded);
    if (!isAcronym(word) && !isName && !names.includes(folded))
      return `"${word}" is left in English`;
  }
  const count = (letters: RegExp): number => rest.match(letters)?.length ?? 0;
  const latin = count(/\p{Script=Latin}/gu) - names.length;
  return count(/[가-힣]/g) <= Math.max(latin, 1) ? 'the reply is not in Korean' : null;
}

/** Whether the reply is one plain piece of Korean of a believable length. */
export function formFault(source: Source, korean: string): string | null {
  const stray = OTHER_SCRIPT.exec(korean)?.[0];
  if (stray && !source.text.includes(stray)) return `the Korean holds a stray "${stray}"`;
  if (korean.length > source.text.length * LENGTH_RATIO.most + SLACK) {
    return 'the reply is too long for its original';
  }
  if (korean.length < source.text.length * LENGTH_RATIO[source.role]) {
    return 'the reply is too short for its original';
  }
  if (korean.includes('\n')) return 'the reply has several lines';
  if (REPEATED.test(korean)) return 'the Korean repeats itself';
  if (ABOUT_THE_TASK.test(korean) && !/translat|korean/i.test(source.text)) {
    return 'the reply talks about translating';
  }
  if (POLITE_ENDING.test(korean)) return 'the Korean has a conversational ending';
  if (isFullSentence(source) && !SENTENCE_ENDING.test(korean))
    return 'the Korean is not a sentence';
  return letterFault(source, korean);
}
