import type { Competition, Country } from '@/server/ingest/glossary/entries';
import type { Mention, Sentence } from '@/server/ingest/understand/reading';
import type { Figure, Side, Sum } from '../event';
import type { Day } from '../kinds';
import { NUMBER_WORDS, SILENT_WORDS, TIME_UNITS, wordsOf } from '../phrases/vocabulary';

interface TokenValues {
  CLUB: Side;
  /** The club whose ground it is. */
  GROUND: Side;
  PERSON: Figure;
  /** A person described but not named. */
  ROLE: Figure;
  COUNTRY: Country;
  COMPETITION: Competition;
  OUTLET: null;
  MONEY: Sum;
  /** "Could rise to £60m". */
  CEILING: Sum;
  NUMBER: number;
  ORDINAL: number;
  YEAR: number;
  /** Two small numbers around a dash: a score or a range. */
  PAIR: [number, number];
  SEASON: null;
}
type TokenType = keyof TokenValues;

interface Marks {
  quoted?: boolean;
  /** "A" or "an" stood before it. */
  indefinite?: boolean;
  /** A country's adjective: "Italian". */
  demonym?: boolean;
  /** The day that was named after it. Days may stand anywhere, so no rule has to expect them. */
  day?: Day;
}

export type Token = Marks &
  (
    | { [T in TokenType]: { type: T; key: T; value: TokenValues[T] } }[TokenType]
    /** `key` is the word in lower case, or the punctuation mark. */
    | { type: 'word'; key: string; value: string }
  );

/** Gives one token for the `length` tokens at `at`, or null to leave them. */
export type Folder = (
  tokens: readonly Token[],
  at: number,
) => { token: Token; length: number } | null;

export function typed<T extends TokenType>(type: T, value: TokenValues[T]): Token {
  return { type, key: type, value } as Token;
}

export const word = (key: string, value = key): Token => ({ type: 'word', key, value });

/** The last token of every sentence. */
export const END = '.';

const LONGEST_PHRASE = 6;

const PIECE =
  /(?<season>20\d\d[-/–]\d\d(?:\d\d)?\b)|(?<pair>\b\d\d?[-–]\d\d?\b)|\d+(?:[.,]\d+)*(?:(?:st|nd|rd|th)\b)?|[@#]\w+|n't|'(?:s|ve|re|ll)\b|y\/o|\p{L}{1,6}(?=n't)|[\p{L}\p{M}]+|(?<=\s)[-–—](?=\s)|[–—]|\.{2,}|[,;:!?…|()"'%+&~/]/gu;

const SPELLINGS = new Map([
  ...Object.entries({
    "n't": 'not',
    "'ve": 'have',
    "'re": 'are',
    "'ll": 'will',
    wo: 'will',
    '&': 'and',
  }),
  ...['–', '—', '|', '…', '...', '..'].map((mark) => [mark, '-'] as const),
]);

function pieceToken({ 0: text, groups }: RegExpExecArray): Token {
  const lower = text.toLowerCase();
  if (groups?.season) return typed('SEASON', null);
  if (groups?.pair) return typed('PAIR', text.split(/[-–]/).map(Number) as [number, number]);
  if (/^(19|20)\d\d$/.test(text)) return typed('YEAR', Number(text));
  if (/^\d+(\.\d+)?$/.test(text)) return typed('NUMBER', Number(text));
  if (/^\d+(st|nd|rd|th)$/.test(text)) return typed('ORDINAL', parseInt(text));
  if (NUMBER_WORDS.includes(lower)) return typed('NUMBER', NUMBER_WORDS.indexOf(lower) + 1);
  if (text.startsWith('@')) return typed('OUTLET', null);
  return word(SPELLINGS.get(lower) ?? lower, text);
}

export function plainTokens(text: string, afterName = false): Token[] {
  // After a name, a lone apostrophe is a possessive: Wolves'.
  const marked = afterName ? text.replace(/^'(?=\s)/, "'s") : text;
  return [...marked.matchAll(PIECE)].map(pieceToken);
}

function mentionTokens(mention: Mention, text: string): Token[] {
  const possessive = /'s?$/.test(text) ? [word("'s")] : [];
  switch (mention.kind) {
    case 'club': {
      const { club } = mention;
      return [typed('CLUB', { name: club.name, entry: club }), ...possessive];
    }
    case 'person': {
      const { name, entry } = mention;
      const job = entry?.role === 'manager' ? 'manager' : undefined;
      return [typed('PERSON', { name, entry: entry ?? undefined, job }), ...possessive];
    }
    case 'country':
      return [typed('COUNTRY', mention.country), ...possessive];
    case 'competition':
      return [typed('COMPETITION', mention.competition)];
    case 'reporter':
      return [typed('OUTLET', null)];
    case 'amount':
      return [typed('MONEY', { amount: mention.amount, bound: 'exact' })];
  }
}

/** "A month" is one month. Other articles, and words that change no fact, go. */
function withoutSilentWords(tokens: Token[]): Token[] {
  let indefinite = false;
  return tokens.flatMap((token, index) => {
    const article = token.key === 'a' || token.key === 'an';
    if (article && TIME_UNITS.has(tokens[index + 1]?.key ?? '')) return [typed('NUMBER', 1)];
    indefinite ||= article;
    if (SILENT_WORDS.has(token.key) || (token.key === 'once' && tokens[index + 1]?.key === 'again'))
      return [];
    const kept = indefinite ? { ...token, indefinite } : token;
    indefinite = false;
    return [kept];
  });
}

const LONGEST_SCARE_QUOTE = 6;

/** A headline quotes a few words that it only passes on: Leeds 'agree' deal. They are read, and marked. */
function withoutScareQuotes(tokens: Token[]): Token[] {
  const open = tokens.findIndex(({ key }, at) => at > 0 && (key === "'" || key === '"'));
  const inside = tokens.slice(open + 1, open + 2 + LONGEST_SCARE_QUOTE);
  const length = inside.findIndex(({ key }) => key === tokens[open]?.key);
  if (
    open < 0 ||
    length < 1 ||
    tokens[0]?.key === tokens[open]?.key ||
    tokens[open - 1]?.key === ':'
  )
    return tokens;
  const quoted = inside.slice(0, length).map((token) => ({ ...token, quoted: true }));
  return tokens.toSpliced(open, length + 2, ...quoted);
}

/** The sentence as words, marks, numbers and names. Hyphens inside a word split it. */
export function tokenize({ text: original, mentions }: Sentence): Token[] {
  const text = original.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
  const tokens: Token[] = [];
  let position = 0;
  for (const mention of mentions) {
    tokens.push(...plainTokens(text.slice(position, mention.start), position > 0));
    tokens.push(...mentionTokens(mention, text.slice(mention.start, mention.end)));
    position = mention.end;
  }
  tokens.push(...plainTokens(text.slice(position), position > 0));
  return [...withoutSilentWords(withoutScareQuotes(tokens)), word(END)];
}

/** How many tokens the longest of these phrases covers at `at`, with its entry. */
export function phraseAt<T>(
  tokens: readonly Token[],
  at: number,
  phrases: ReadonlyMap<string, T>,
): { length: number; entry: T } | null {
  let found = null;
  let text = '';
  for (const [index, token] of tokens.slice(at, at + LONGEST_PHRASE).entries()) {
    text = index === 0 ? token.key : `${text} ${token.key}`;
    const entry = phrases.get(text);
    if (entry !== undefined) found = { length: index + 1, entry };
  }
  return found;
}

/** A test for any of the words in a list such as 'ban|banned'. */
export function anyOf(list: string): (token: Token) => boolean {
  const words = new Set(wordsOf(list));
  return ({ key }) => words.has(key);
}
