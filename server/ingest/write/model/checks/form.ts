import { foldName } from '@/server/ingest/glossary';
import { PLAIN_WORDS } from '@/server/ingest/understand/lexicon/english';
import { findKoreanNames } from '@/server/ingest/write/korean/names';
import { outsideQuotations } from '@/server/ingest/write/korean/quotations';
import { splitKoreanSentences } from '@/server/ingest/write/korean/sentences';
import { entryOf, without, type Source } from '../source';

const OTHER_SCRIPT = /(?![\p{Script=Latin}가-힣])\p{L}|\uFFFD|[<>{}*`\\]/u;
const TITLE_IN_BRACKETS = /<[가-힣 ]+>/g;
/** Parallel clauses share a few words, so a loop says them thrice or at once. */
const LOOP =
  /(\D{2,20}?)\1{2}|([가-힣])\2{3}|(?<!\S)(\S+ \S+ (?:\S+ )*?)\3|(?<!\S)(\S+ \S+ \S+ )(?:.*?\4){2}|(?<!\S)((?:\S+ ){6}).*\5/u;
const ABOUT_THE_TASK = /번역|한국어/;
const CHATTY_ENDING = /[어아에예해네]요[.!]?$/;
const FIRST_PERSON = /\b(?:I|[Ww]e|[Mm][ey]|[Oo]ur|[Yy]ou)\b/;
const SENTENCE_ENDING = /(?:[다까가나라자요오][.!?…]*|["”’')]\.?)$/;
const LATIN_RUN = /\p{Script=Latin}+(?:[-.'’ ]+\p{Script=Latin}+)*/gu;
/** Korean takes about half the characters of its English, and a condensed headline fewer. */
const LENGTH_RATIO = { headline: 0.2, body: 0.24, most: 1.1 };
const SLACK = 10;
/** Names that the glossary lacks keep their Latin letters, which may outnumber the Hangul. */
const LATIN_PER_SYLLABLE = 3;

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
const isCapitalised = (word: string): boolean => /\p{Lu}/u.test(word);
const countOf = (letters: RegExp, text: string): number => text.match(letters)?.length ?? 0;

function lengthFault({ text, role }: Source, korean: string): string | null {
  const longest = text.length * LENGTH_RATIO.most + SLACK;
  if (korean.length > longest) return 'the reply is too long for its original';
  const shortest = text.length * LENGTH_RATIO[role];
  return korean.length < shortest ? 'the reply is too short for its original' : null;
}

/** Whether the reply is no translation at all, which is the model's fault and not the sentence's. */
export function junkFault(source: Source, korean: string): string | null {
  const { text, glossary } = source;
  const stray = OTHER_SCRIPT.exec(korean.replace(TITLE_IN_BRACKETS, ''))?.[0];
  if (stray && !text.includes(stray)) return `the Korean holds a stray "${stray}"`;
  const syllables = countOf(/[가-힣]/g, korean);
  const latin = countOf(/\p{Script=Latin}/gu, korean);
  if (syllables < 2 || latin > syllables * LATIN_PER_SYLLABLE) return 'the reply is not in Korean';
  const length = lengthFault(source, korean);
  if (length) return length;
  if (korean.includes('\n')) return 'the reply has several lines';
  if (LOOP.test(`${korean} `)) return 'the Korean repeats itself';
  if (ABOUT_THE_TASK.test(korean) && !/translat|interpret|korea/i.test(text)) {
    return 'the reply talks about translating';
  }
  const words = without(korean, findKoreanNames(korean, glossary)).match(/[가-힣]/g) ?? [];
  const rare = [...words].find((syllable) => !EVERYDAY_SYLLABLES.has(syllable));
  return rare ? `the Korean holds a stray "${rare}"` : null;
}

/** A name or a foreign word of the original may stay in its letters, and plain English may not. */
function leftoverEnglish({ text, mentions, glossary }: Source, korean: string): string | undefined {
  const rest = without(korean, findKoreanNames(korean, glossary));
  const runs = [...rest.matchAll(LATIN_RUN)].map(([run]) => run);
  const unspelt = mentions
    .filter((mention) => mention.kind !== 'reporter' && entryOf(mention))
    .map(({ start, end }) => text.slice(start, end))
    .find((name) => !isAcronym(name) && runs.some((run) => ` ${run} `.includes(` ${name} `)));
  if (unspelt) return unspelt;

  const original = foldName(text);
  const wordsOf = (run: string): string[] => run.split(/\P{L}+/u);
  // As "Match of the Day" is.
  const isTitle = (run: string): boolean =>
    text.includes(run) &&
    [wordsOf(run)[0], wordsOf(run).at(-1)].every((end) => isCapitalised(end!));
  return runs
    .filter((run) => !isTitle(run))
    .flatMap(wordsOf)
    .filter((word) => word.length > 2 && !isAcronym(word))
    .find((word) => !original.includes(foldName(word)) || PLAIN_WORDS.has(word));
}

/** A short line may have no verb in either language, and neither need a list after a colon. */
function isUnfinished({ role, text }: Source, korean: string): boolean {
  if (role !== 'body' || !text.endsWith('.') || text.split(' ').length < 8) return false;
  const ends = splitKoreanSentences(korean).map((sentence) => SENTENCE_ENDING.test(sentence));
  return /[:;–—]|[.!?] /.test(text) ? !ends.includes(true) : !ends.at(-1);
}

/** Whether a real translation reads as a finished piece of Korean news. */
export function styleFault(source: Source, korean: string): string | null {
  const english = leftoverEnglish(source, korean);
  if (english) return `"${english}" is left in English`;
  if (CHATTY_ENDING.test(outsideQuotations(korean)) && !FIRST_PERSON.test(source.text)) {
    return 'the Korean has a conversational ending';
  }
  return isUnfinished(source, korean) ? 'the Korean is not a sentence' : null;
}
