import type { Facts } from './event';
import type { Clause } from './parser/clauses';
import { Parser } from './parser/parser';
import type { Token } from './parser/tokens';
import { GRAMMAR } from './phrases';

/** A phrase found inside a sentence, with the words on either side of it. */
export interface Found extends Clause {
  before: Token[];
  after: Token[];
}

const factCount = (facts: Facts): number => Object.keys(facts).length;

/** Each longest reading of the phrase, from left to right. The caller answers for the words around it. */
export function findPhrases(name: string, tokens: Token[]): Found[] {
  const parser = new Parser(GRAMMAR, tokens);
  const found: Found[] = [];
  for (let start = 0; start < tokens.length;) {
    const [best] = parser
      .phrase(name, start)
      .toSorted((a, b) => b.end - a.end || factCount(b.facts) - factCount(a.facts));
    if (best)
      found.push({ ...best, start, before: tokens.slice(0, start), after: tokens.slice(best.end) });
    start = best?.end ?? start + 1;
  }
  return found;
}
