import { LINKING_WORDS } from '../lexicon/english';

/** Bridges append a link card, a clip or a quoted post under a line of one of these shapes. */
const ATTACHMENT_LINE = /^(?:Link|Video|GIF|Image|.{1,60} \(@\w{1,30}\))$/;
const FOOTER =
  /(?:\bContinue reading\b|\bRead (?:more|the full (?:story|article))\W{0,4}$|\bThe post .{1,300} (?:appeared first|first appeared) on )/i;
const LINK =
  /https?:\/\/\S+|(?<![\w.@-])(?:[a-z\d-]{1,40}\.){1,4}(?:[a-z]{2,12}\/\S*|(?:com|co\.uk)\b)/g;
const EMOJI =
  /(?:[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\u{E0020}-\u{E007F}•▪►]|\u200D|\uFE0F|\u20E3)+/u;
/** Keycap digits are a number where words follow them, and decoration anywhere else. */
const KEYCAPS = /(?:\d\uFE0F?\u20E3){1,6}(?<beforeWord> \p{Ll})?/gu;
/** Posts get bold type from mathematical letters, often for a "not". */
const STYLED_LETTERS = /[\u{1D400}-\u{1D7FF}]/gu;
const INVISIBLE = /[\u200B\u200E\u200F\u2060-\u2069\uFEFF]/g;
const MARKER =
  /^(?:(?:EXCL|EXCLUSIVE|BREAKING(?: NEWS)?|JUST IN|UPDATED?|CORRECTION|CORRECTED|NEW|NEWS|LATEST|REVEALED)(?: ?[:|!.]+| [-–—]) ?)+/i;
const BARE_MARKER = /^(?:EXCL|EXCLUSIVE|BREAKING)\b ?/;
/** A line that only points at a link or credits a colleague. */
const POINTER =
  /^\(?(?:null|undefined|gossip|(?:full |more )?(?:story|details?|report|info)(?: here| below)?|more(?: here| below| on)?|read(?: more| here)?|free to read|with|w\/|via)?[\s):.…]*$/i;
const TAG = /^[#@][\p{L}\p{N}_]+[,.]?$/u;
const TAG_JOINER = /^(?:&|and|\+|\/|with|w\/|via|after|post)$/i;

export interface CleanText {
  lines: string[];
  /** The hashtags and handles that trailed the lines. */
  tags: string[];
}

const endsInLinkingWord = (words: string[]): boolean =>
  LINKING_WORDS.has(words.at(-1)?.toLowerCase() ?? '');

/** An emoji ends a sentence where a new one starts after it; elsewhere it is decoration. */
function splitAtEmoji(line: string): string[] {
  const pieces: string[][] = [];
  for (const piece of line.split(EMOJI)) {
    const words = piece.split(/\s+/).filter(Boolean);
    const open = pieces.at(-1);
    const startsSentence = /^[\p{Lu}“"]/u.test(words[0] ?? '');
    if (open && (!startsSentence || endsInLinkingWord(open))) open.push(...words);
    else if (words.length > 0) pieces.push(words);
  }
  return pieces.map((words) => words.join(' '));
}

/** Where the run of tags that closes a line starts. "…his time at #LFC" keeps its tag. */
function trailingTagsStart(words: string[]): number {
  const isTag = (at: number): boolean => TAG.test(words[at] ?? '');
  let start = words.length;
  while (isTag(start - 1)) {
    const endsSentence = words[start - 1]?.endsWith('.') && words[start - 1]?.startsWith('#');
    if (endsSentence && start > 1) return start;
    start -= 1;
    const credit = words[start]?.startsWith('@') && TAG_JOINER.test(words[start - 1] ?? '');
    const afterSentence = start === 1 || /[.!?”]$/.test(words[start - 2] ?? '');
    if (credit && (isTag(start - 2) || afterSentence)) start -= 1;
  }
  return start < words.length && endsInLinkingWord(words.slice(0, start)) ? start + 1 : start;
}

function ownWords(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  const attachment = lines.findIndex((line) => ATTACHMENT_LINE.test(line));
  return lines.slice(0, attachment < 0 ? undefined : attachment).map((line) => {
    const footer = line.search(FOOTER);
    return footer < 0 ? line : line.slice(0, footer);
  });
}

function plainLetters(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(STYLED_LETTERS, (letter) => letter.normalize('NFKC'))
    .replace(KEYCAPS, (keys, beforeWord) =>
      beforeWord ? keys.replace(/\uFE0F|\u20E3/g, '') : ' ',
    );
}

/** A post's own prose, a line at a time, without links, emoji, markers or boilerplate. */
export function cleanText(text: string): CleanText {
  const lines: string[] = [];
  const tags: string[] = [];
  const pieces = ownWords(plainLetters(text))
    .map((line) => line.replace(LINK, ' ').replace(/\[(?:…|\.{3})\]/g, '…'))
    .flatMap(splitAtEmoji);
  for (const piece of pieces) {
    const words = piece.split(' ');
    const trailing = words.splice(trailingTagsStart(words));
    tags.push(...trailing.filter((word) => TAG.test(word)).map((tag) => tag.replace(/[,.]$/, '')));
    const line = words
      .join(' ')
      .replace(/^[-–—|:*] /, '')
      .replace(MARKER, '')
      .replace(BARE_MARKER, '')
      .replace(/ ([.,!?])(?= |$)/g, '$1')
      .replace(/(?: [-–—|]| ->|[:,])$/, '');
    if (!/\p{L}/u.test(line) || POINTER.test(line)) continue;
    // A sentence may run on over a break: "Starts tonight…" and then "…while talks continue".
    const runsOn = line.startsWith('…') && lines.at(-1)?.endsWith('…');
    lines.push(runsOn ? `${lines.pop()?.slice(0, -1)} ${line.slice(1).trim()}` : line);
  }
  return { lines, tags };
}
