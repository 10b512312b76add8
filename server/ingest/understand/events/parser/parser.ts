import type { Facts } from './facts';
import { ANYWHERE, type Grammar } from './grammar';
import type { Node } from './pattern';
import type { Token } from './tokens';

/** One way to read the tokens up to `end`. */
export interface Parse {
  end: number;
  facts: Facts;
}

/** Bounds the work on a sentence that can be read in very many ways. */
const MOST_PARSES = 48;
const NO_PARSES: readonly Parse[] = [];
const LIST_FACTS = new Set<keyof Facts>(['otherClubs', 'otherPeople', 'scorers', 'rivals']);
const TENSES = { present: {}, past: { past: true }, ing: { ongoing: true } } as const;
const FORMS_OF_BE = new Set(['is', 'are', 'was', 'were', 'be', 'been', 'being']);

const nameOf = (value: unknown): unknown =>
  typeof value === 'object' && value !== null && 'name' in value ? (value.name ?? value) : value;

/** Adds the parse with both sets of facts, unless they disagree. */
function extend({ facts }: Parse, end: number, added: Facts, into: Parse[]): void {
  let both: Record<string, unknown> | null = null;
  for (const key in added) {
    const field = key as keyof Facts;
    const mine = facts[field];
    if (mine !== undefined && !LIST_FACTS.has(field)) {
      if (nameOf(mine) !== nameOf(added[field])) return;
      continue;
    }
    both ??= { ...facts };
    both[field] = mine === undefined ? added[field] : [mine, added[field]].flat();
  }
  into.push({ end, facts: both ?? facts });
}

function longest(parses: Parse[]): Parse[] {
  if (parses.length <= MOST_PARSES) return parses;
  return parses.sort((a, b) => b.end - a.end).slice(0, MOST_PARSES);
}

const factCount = ({ facts }: Parse): number => Object.keys(facts).length;

/** The longest reading; of equals, the one that says most. */
export const best = (parses: readonly Parse[]): Parse | undefined =>
  parses.toSorted((a, b) => b.end - a.end || factCount(b) - factCount(a))[0];

/** Finds every reading of a phrase at a position in one sentence, and remembers each. */
export class Parser {
  private readonly memory = new Map<string, Parse[][]>();

  constructor(
    private readonly grammar: Grammar,
    readonly tokens: readonly Token[],
  ) {}

  phrase(name: string, at: number): readonly Parse[] {
    const index = this.grammar.get(name);
    const rules = index?.get(this.tokens[at]?.key ?? ANYWHERE) ?? index?.get(ANYWHERE);
    if (!rules) return NO_PARSES;
    const byPosition = this.memory.get(name) ?? [];
    if (byPosition[at]) return byPosition[at];
    const parses: Parse[] = [];
    this.memory.set(name, byPosition);
    for (const { nodes, facts } of rules) this.sequence(nodes, { end: at, facts }, parses);
    return (byPosition[at] = longest(parses));
  }

  private sequence(nodes: Node[], start: Parse, into: Parse[]): void {
    let parses = [start];
    for (const node of nodes) {
      const next: Parse[] = [];
      for (const parse of parses) this.advance(node, parse, next);
      if (next.length === 0) return;
      parses = longest(next);
    }
    into.push(...parses);
  }

  private advance(node: Node, parse: Parse, into: Parse[]): void {
    const token = this.tokens[parse.end];
    switch (node.op) {
      case 'token': {
        if (token?.key !== node.key) return;
        const value = node.field && LIST_FACTS.has(node.field) ? [token.value] : token.value;
        return extend(parse, parse.end + 1, node.field ? { [node.field]: value } : {}, into);
      }
      case 'verb': {
        const form = token && node.forms.get(token.key);
        // "Are approached" is passive. Rules spell their passives out.
        const passive = form === 'past' && FORMS_OF_BE.has(this.tokens[parse.end - 1]?.key ?? '');
        if (form && !passive) extend(parse, parse.end + 1, TENSES[form], into);
        return;
      }
      case 'phrase':
        for (const { end, facts } of this.phrase(node.name, parse.end))
          extend(parse, end, facts, into);
        return;
      case 'either':
        for (const option of node.options) this.sequence(option, parse, into);
        return;
      case 'optional':
        into.push(parse);
        return this.advance(node.node, parse, into);
      case 'repeat':
        return this.repeat(node.node, parse, into);
    }
  }

  private repeat(node: Node, start: Parse, into: Parse[]): void {
    for (let round = [start]; round.length > 0;) {
      into.push(...round);
      const next: Parse[] = [];
      for (const parse of round) {
        const reached: Parse[] = [];
        this.advance(node, parse, reached);
        next.push(...reached.filter(({ end }) => end > parse.end));
      }
      round = longest(next);
    }
  }
}
