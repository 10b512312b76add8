import type { Facts } from './facts';
import { compilePattern, type Node } from './pattern';
import type { Phrases } from './rules';

interface CompiledRule {
  nodes: Node[];
  facts: Facts;
}

/** Each phrase's rules, by the tokens that can begin them. ANYWHERE holds those that can be empty. */
export type Grammar = ReadonlyMap<string, ReadonlyMap<string, CompiledRule[]>>;
export const ANYWHERE = '';

/** Joins phrase files. Several may add rules to one phrase. */
export function compileGrammar(files: Phrases[]): Grammar {
  const rules = new Map<string, CompiledRule[]>();
  for (const [name, list] of files.flatMap((file) => Object.entries(file))) {
    const compiled = list.map(([pattern, facts]) => ({ nodes: compilePattern(pattern), facts }));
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
    const empty = index.get(ANYWHERE) ?? [];
    for (const [key, starting] of index) index.set(key, [...new Set([...starting, ...empty])]);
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
