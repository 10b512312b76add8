import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';
import type { Markup } from './entry';

/** Far more than the opening of an article needs. */
const MAX_MARKUP_LENGTH = 50_000;
const BLOCKS = new Set(
  'p div br hr li ul ol tr table h1 h2 h3 h4 h5 h6 blockquote section article pre dd dt'.split(' '),
);
const NOT_PROSE = new Set(
  'script style noscript template head iframe svg figure figcaption video audio aside'.split(' '),
);
/** Publishers leave markup in fields that are meant to be plain. */
const TAG = /<\/[a-z]\w*>|<br ?\/?>/i;
/** Marks a break between blocks while the markup's own line ends are still in the text. */
const BREAK = '\u2029';
/** Control characters, and halves of a surrogate pair, which PostgreSQL cannot store. */
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;

function stripMarkup(markup: string, isAccountPost: boolean): string {
  let text = '';
  let hiddenDepth = 0;
  const isQuoted = (tag: string, className = ''): boolean =>
    /rsshub-quote|twitter-tweet/.test(className) || (isAccountPost && tag === 'blockquote');
  const parser = new Parser({
    onopentag(tag, attributes) {
      // Bridges put quoted posts and link cards below a rule, which then hides all that follows.
      if (tag === 'hr' && isAccountPost) hiddenDepth = Infinity;
      if (hiddenDepth > 0 || NOT_PROSE.has(tag) || isQuoted(tag, attributes.class))
        hiddenDepth += 1;
      if (BLOCKS.has(tag)) text += BREAK;
    },
    ontext(words) {
      if (hiddenDepth === 0) text += words;
    },
    onclosetag(tag) {
      if (hiddenDepth > 0) hiddenDepth -= 1;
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
