import type { Facts } from '../event';
import { compilePattern, type Node, type Phrases } from './pattern';
import type { Token } from './tokens';

/** One way to read the tokens up to `end`. */
export interface Parse {
  end: number;
  facts: Facts;
}

interface CompiledRule {
  nodes: Node[];
  facts: Facts;
}

/** Each phrase's rules, by the tokens that can begin them. ANYWHERE holds those that can be empty. */
export type Grammar = ReadonlyMap<string, ReadonlyMap<string, CompiledRule[]>>;
const ANYWHERE = '';

/** Bounds the work on a sentence that can be read in very many ways. */
const MOST_PARSES = 48;
const LIST_FACTS = new Set<keyof Facts>(['otherClubs', 'otherPeople', 'scorers']);
const TENSES = { present: {}, past: { past: true }, ing: { ongoing: true } } as const;
const FORMS_OF_BE = new Set(['is', 'are', 'was', 'were', 'be', 'been', 'being']);

/** Joins phrase files. Several may add rules to one phrase. */
export function compileGrammar(files: Phrases[]): Grammar {
  const rules = new Map<string, CompiledRule[]>();
  for (const [name, list] of files.flatMap((file) => Object.entries(file))) {
    const compiled = list.map((rule) => {
      const [pattern, facts] = typeof rule === 'string' ? [rule, {}] : rule;
      return { nodes: compilePattern(pattern), facts };
    });
    rules.set(name, [...(rules.get(name) ?? []), ...compiled]);
  }

  const grammar = new Map<string, Map<string, CompiledRule[]>>();
  function indexed(name: string): Map<string, CompiledRule[]> {
    const known = grammar.get(name);
    if (known) return known;
    const index = new Map<string, CompiledRule[]>();
    const list = rules.get(name);
    if (!list) throw new Error(`No rule defines <${name}>`);
    for (const rule of list) {
      for (const key of firstKeys(rule.nodes)) index.set(key, [...(index.get(key) ?? []), rule]);
    }
    grammar.set(name, index);
    return index;
  }
  function startsOf(node: Node): string[] {
    if (node.op === 'token') return [node.key];
    if (node.op === 'verb') return [...node.forms.keys()];
    if (node.op === 'phrase') return [...indexed(node.name).keys()];
    if (node.op === 'either') return node.options.flatMap((option) => [...firstKeys(option)]);
    return [...startsOf(node.node), ANYWHERE];
  }
  function firstKeys(nodes: Node[]): Set<string> {
    const keys = new Set([ANYWHERE]);
    for (const node of nodes) {
      if (!keys.delete(ANYWHERE)) break;
      for (const key of startsOf(node)) keys.add(key);
    }
    return keys;
  }
  for (const name of rules.keys()) indexed(name);
  // Reading every node once finds a misspelt phrase at start-up, not on the post that reaches it.
  for (const rule of [...rules.values()].flat()) rule.nodes.forEach(startsOf);
  return grammar;
}

const nameOf = (value: unknown): unknown =>
  typeof value === 'object' && value !== null && 'name' in value ? (value.name ?? value) : value;

/** Both sets of facts, or null where they disagree. */
function unify(first: Facts, second: Facts): Facts | null {
  let both: Record<string, unknown> | null = null;
  for (const key in second) {
    const field = key as keyof Facts;
    const [mine, theirs] = [first[field], second[field]];
    both ??= { ...first };
    if (mine === undefined) both[field] = theirs;
    else if (LIST_FACTS.has(field)) both[field] = [mine, theirs].flat();
    else if (nameOf(mine) !== nameOf(theirs)) return null;
  }
  return both ?? first;
}

/** Gives every reading of a phrase at a position, remembering each. */
export function parserOf(
  grammar: Grammar,
  tokens: readonly Token[],
): (phrase: string, at: number) => Parse[] {
  const memory = new Map<string, Parse[][]>();

  function phrase(name: string, at: number): Parse[] {
    const index = grammar.get(name);
    const starting = index?.get(tokens[at]?.key ?? ANYWHERE);
    const rules = starting ?? index?.get(ANYWHERE);
    if (!rules) return [];
    const byPosition = memory.get(name) ?? [];
    memory.set(name, byPosition);
    return (byPosition[at] ??= longest(
      [...new Set([...rules, ...(index?.get(ANYWHERE) ?? [])])].flatMap((rule) =>
        sequence(rule.nodes, { end: at, facts: rule.facts }),
      ),
    ));
  }

  function sequence(nodes: Node[], start: Parse): Parse[] {
    let parses = [start];
    for (const node of nodes) {
      const next: Parse[] = [];
      for (const parse of parses) advance(node, parse, next);
      if (next.length === 0) return next;
      parses = longest(next);
    }
    return parses;
  }

  function advance(node: Node, parse: Parse, into: Parse[]): void {
    const token = tokens[parse.end];
    const reach = (end: number, added: Facts): void => {
      const facts = unify(parse.facts, added);
      if (facts) into.push({ end, facts });
    };
    switch (node.op) {
      case 'token': {
        if (token?.key !== node.key) return;
        const value = node.field && LIST_FACTS.has(node.field) ? [token.value] : token.value;
        return reach(parse.end + 1, node.field ? { [node.field]: value } : {});
      }
      case 'verb': {
        const form = token && node.forms.get(token.key);
        // "Are approached" is passive. Rules spell their passives out.
        if (!form || (form === 'past' && FORMS_OF_BE.has(tokens[parse.end - 1]?.key ?? ''))) return;
        return reach(parse.end + 1, TENSES[form]);
      }
      case 'phrase':
        return phrase(node.name, parse.end).forEach((found) => reach(found.end, found.facts));
      case 'either':
        return node.options.forEach((option) => into.push(...sequence(option, parse)));
      case 'optional':
        into.push(parse);
        return advance(node.node, parse, into);
      case 'repeat':
        for (let round = [parse]; round.length > 0;) {
          into.push(...round);
          round = longest(
            round.flatMap((from) =>
              sequence([node.node], from).filter(({ end }) => end > from.end),
            ),
          );
        }
    }
  }

  return phrase;
}

function longest(parses: Parse[]): Parse[] {
  if (parses.length <= MOST_PARSES) return parses;
  return parses.sort((a, b) => b.end - a.end).slice(0, MOST_PARSES);
}
