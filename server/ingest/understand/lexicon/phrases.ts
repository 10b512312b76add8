const ROLE =
  '(?:goalkeeper|keeper|defender|(?:centre|center|full|left|right|wing) back|midfielder|playmaker|winger|forward|striker|attacker|star|ace|talent|youngster|teenager|international|captain|skipper|player|duo|trio|pair)';
const BOSS = '(?:boss|manager|head coach|coach)';

/**
 * Phrases are parted by semicolons or lines, and match whole words of an outline. `(a|b)` is a choice,
 * `?` makes optional what it follows, `*` ends a stem, `..` skips up to four words of the same
 * clause, and ROLE and BOSS stand for any word for a player or a manager.
 */
function compile(list: string): string {
  const sources = list
    .split(/[;\n]/)
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .map((phrase) =>
      phrase
        .replace(/\((?!\?)/g, '(?:')
        .replaceAll('*', '[a-z]*')
        .replaceAll('.. ', '(?:[^ ,:;?]+ ){0,4}')
        .replaceAll('ROLE', ROLE)
        .replaceAll('BOSS', BOSS),
    );
  return `(?:${sources.join('|')})`;
}

/** Matches anywhere in an outline. */
export const phrases = (list: string): RegExp => new RegExp(` ${compile(list)}(?= )`);

/** Matches at the end of the words before a mention. */
export const preceding = (list: string): RegExp => new RegExp(` ${compile(list)} $`);

/** Matches at the start of an outline, or of the words after a mention. */
export const following = (list: string): RegExp => new RegExp(`^ ${compile(list)}(?= )`);
