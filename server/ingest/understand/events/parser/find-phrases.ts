import { GRAMMAR } from '../phrases';
import { best, Parser, type Parse } from './parser';
import type { Token } from './tokens';

/** A phrase found inside a sentence, with the words on either side of it. */
export interface Found extends Parse {
  start: number;
  words: Token[];
  before: Token[];
  after: Token[];
}

/** Each longest reading of the phrase, from left to right. The caller answers for the words around it. */
export function findPhrases(name: string, tokens: Token[]): Found[] {
  const parser = new Parser(GRAMMAR, tokens);
  const found: Found[] = [];
  for (let start = 0; start < tokens.length;) {
    const parse = best(parser.phrase(name, start));
    if (parse)
      found.push({
        ...parse,
        start,
        words: tokens.slice(start, parse.end),
        before: tokens.slice(0, start),
        after: tokens.slice(parse.end),
      });
    start = parse?.end ?? start + 1;
  }
  return found;
}
