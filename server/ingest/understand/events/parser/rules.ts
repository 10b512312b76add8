import type { Facts } from './facts';

export type Rule = [pattern: string, facts: Facts];
export type Phrases = Record<string, Rule[]>;

/** One rule for each word of a closed list, which states that word as the fact. */
export const each = <F extends keyof Facts>(field: F, words: (Facts[F] & string)[]): Rule[] =>
  words.map((word) => [word, { [field]: word }]);

const SLOT = '\0';

/**
 * Reads a table of phrases. `name:` opens a phrase, and each line under it is a rule: the facts that
 * it states, if any, and then its pattern. A line indented further goes on, and `#` starts a comment.
 */
export function rules(text: TemplateStringsArray, ...values: (Facts | Rule[])[]): Phrases {
  const phrases: Phrases = {};
  let open: Rule[] = [];
  for (const line of text.raw
    .join(SLOT)
    .replace(/\n {8}/g, ' ')
    .split('\n')) {
    const [, name, slot, pattern = ''] = /^(?: {2}(\w+):)? *(\0)? *(.*)$/.exec(line) ?? [];
    if (name) open = phrases[name] = [];
    const value = slot ? (values.shift() ?? {}) : {};
    if (Array.isArray(value)) open.push(...value);
    else if (pattern && !pattern.startsWith('#')) open.push([pattern, value]);
  }
  return phrases;
}
