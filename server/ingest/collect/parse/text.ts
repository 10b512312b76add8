import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';
import type { Markup } from './entry';

/** Far more than the opening of an article needs. */
const MAX_MARKUP_LENGTH = 50_000;
const BLOCKS = new Set(
  'p div br hr li ul ol tr table h1 h2 h3 h4 h5 h6 blockquote section article pre dd dt'.split(' '),
);
const NOT_PROSE = new Set(
  'script style noscript template head iframe svg figure figcaption caption video audio aside'.split(
    ' ',
  ),
);
/** Classes of a picture's caption or credit, and of somebody else's embedded post. */
const NOT_OWN_CLASS =
  /(?:^|\s)(?!has-|no-|with-)\S*(?:caption(?:-text|-dd)?|(?:image|photo|media)[-_]+credit|rsshub-quote|twitter-tweet|instagram-media|(?:bluesky|tiktok)-embed)(?:\s|$)/i;
/** A bridge opens a quoted post, a link preview, a poll or a notice so. An author's quotation is plain. */
const BRIDGES_BLOCK =
  /^(?:\s|<p>)*(?:<(?:a|img)\b|<b>\s*<a\b|<b>[^<]*<\/b>:?\s*(?:<br|<\/p>)|Please open Telegram|[^<]*<br[^]*?href="https:\/\/t\.me\/\w+\/\d+"[^>]*>[^<]*<\/a><\/blockquote>)/i;
/** Publishers leave markup in fields that are meant to be plain. */
const TAG = /<\/[a-z]\w*>|<br ?\/?>/i;
/** Marks a break between blocks while the markup's own line ends are still in the text. */
const BREAK = '\u2029';
/** Control characters, and halves of a surrogate pair, which PostgreSQL cannot store. */
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;

/** After "Arteta on Saka:", the block is his words, and must not read as the reporter's own. */
function withQuotation(before: string, block: string): string {
  const [introduction, words] = [before.trimEnd(), block.replace(/\s+/g, ' ').trim()];
  if (!introduction.endsWith(':') || !words) return before + block;
  return `${introduction} ${/^["“]/.test(words) ? words : `“${words}”`}`;
}

function stripMarkup(markup: string, isAccountPost: boolean): string {
  let text = '';
  let hiddenDepth = 0;
  let quotation: number | null = null;
  const isAccountsQuote = (tag: string): boolean => isAccountPost && tag === 'blockquote';
  const isForeign = (tag: string, className = ''): boolean =>
    NOT_PROSE.has(tag) ||
    NOT_OWN_CLASS.test(className.slice(0, 300)) ||
    (isAccountsQuote(tag) && BRIDGES_BLOCK.test(markup.substr(parser.endIndex + 1, 1000)));
  const parser = new Parser({
    onopentag(tag, attributes) {
      // Bridges put quoted posts and link cards below a rule, which then hides all that follows.
      if (tag === 'hr' && isAccountPost) hiddenDepth = Infinity;
      if (hiddenDepth > 0 || isForeign(tag, attributes.class)) hiddenDepth += 1;
      else if (isAccountsQuote(tag)) quotation ??= text.length;
      if (BLOCKS.has(tag)) text += BREAK;
    },
    ontext(words) {
      if (hiddenDepth === 0) text += words;
    },
    onclosetag(tag) {
      if (hiddenDepth > 0) hiddenDepth -= 1;
      else if (isAccountsQuote(tag) && quotation !== null) {
        text = withQuotation(text.slice(0, quotation), text.slice(quotation));
        quotation = null;
      }
      if (BLOCKS.has(tag)) text += BREAK;
      else if (tag === 'td' || tag === 'th') text += ' ';
    },
  });
  parser.end(markup);
  // An account's line ends are its author's. In an article's markup they are only wrapping.
  const unwrapped = isAccountPost
    ? text
    : text.replace(/\n\r?\n/g, BREAK).replace(/\s/g, keepBreak);
  return unwrapped.replaceAll(BREAK, '\n');
}

const keepBreak = (space: string): string => (space === BREAK ? BREAK : ' ');

/** Free of markup and entities, with each paragraph on a line of its own. */
export function plainText(markup: Markup | undefined, isAccountPost = false): string {
  const source = markup?.value?.slice(0, MAX_MARKUP_LENGTH) ?? '';
  const text = decodeHTMLStrict(
    markup?.isHtml || TAG.test(source) ? stripMarkup(source, isAccountPost) : source,
  )
    .replace(UNSTORABLE, '')
    .normalize('NFC')
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
  return /^(?:null|undefined)$/.test(text) ? '' : text;
}

/** The whole sentences that fit. If not even one does, its start, marked as cut off. */
export function opening(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const start = text.slice(0, maxLength).replace(UNSTORABLE, '');
  const sentences = /^.*(?:[.!?]["”’]?(?= \p{Lu})|(?=\n))/su.exec(start)?.[0];
  return sentences || `${start.slice(0, -1).replace(UNSTORABLE, '')}…`;
}

export const oneLine = (text: string): string => text.replaceAll('\n', ' ');

/** "David Ornstein" and "David_Ornstein" are the same letters. */
export const lettersOf = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
