import type { Facts } from './facts';

/**
 * The parts of a pattern:
 *
 *   word          that word            sign~          any form of the verb
 *   CLUB          a token of the type  CLUB:from      the same, kept as the fact `from`
 *   <fee>         another phrase       (a b|c)        either sequence
 *   x?  x*        optional, repeated   \+             a literal mark
 */
export type Node =
  | { op: 'token'; key: string; field?: keyof Facts }
  | { op: 'verb'; forms: ReadonlyMap<string, VerbForm> }
  | { op: 'phrase'; name: string }
  | { op: 'either'; options: Node[][] }
  | { op: 'optional' | 'repeat'; node: Node };

type VerbForm = 'present' | 'past' | 'ing';

const IRREGULAR_PASTS = new Map(
  `beat beaten, become became, begin began begun, break broke broken, bring brought, buy bought,
  choose chose chosen, come came, draw drew, fall fell fallen, fight fought, get got, give gave given,
  hold held, keep kept, leave left, lose lost, make made, meet met, pay paid, say said, see saw seen,
  sell sold, send sent, sink sank sunk, speak spoke spoken, stand stood, strike struck, sweep swept,
  take took taken, tear tore torn, tell told, undergo underwent undergone, win won,
  withdraw withdrew withdrawn`
    .split(/,\s+/)
    .map((forms) => forms.split(' '))
    .map(([verb, ...pasts]) => [verb, pasts]),
);

/** Spellings that English does not use, such as "signned", match nothing and do no harm. */
function inflect(verb: string): Map<string, VerbForm> {
  const stems = [verb, verb.replace(/e$/, ''), verb + verb.slice(-1), verb.replace(/y$/, 'i')];
  const pasts = IRREGULAR_PASTS.get(verb) ?? stems.map((stem) => `${stem}ed`);
  return new Map<string, VerbForm>([
    ...pasts.map((past) => [past, 'past'] as const),
    ...stems.map((stem) => [`${stem}ing`, 'ing'] as const),
    ...[verb, `${verb}s`, ...stems.map((stem) => `${stem}es`)].map(
      (form) => [form, 'present'] as const,
    ),
  ]);
}

function atom(piece: string): Node {
  if (piece.startsWith('\\')) return { op: 'token', key: piece.slice(1) };
  if (piece.startsWith('<')) return { op: 'phrase', name: piece.slice(1, -1) };
  if (piece.endsWith('~')) return { op: 'verb', forms: inflect(piece.slice(0, -1)) };
  const [, key = piece, field] = /^([A-Z]+):(\w+)$/.exec(piece) ?? [];
  return { op: 'token', key, field: field as keyof Facts | undefined };
}

export function compilePattern(pattern: string): Node[] {
  const pieces: string[] = pattern.match(/\\.|[()|?*]|[^\s()|?*]+/g) ?? [];

  function sequence(): Node[] {
    const nodes: Node[] = [];
    while (pieces[0] !== undefined && pieces[0] !== '|' && pieces[0] !== ')') {
      const piece = pieces.shift() as string;
      if (piece === '(') nodes.push(group());
      else if (piece === '?' || piece === '*') {
        nodes.push({ op: piece === '?' ? 'optional' : 'repeat', node: nodes.pop() as Node });
      } else nodes.push(atom(piece));
    }
    return nodes;
  }

  function group(): Node {
    const options = [sequence()];
    for (let mark = pieces.shift(); mark !== ')'; mark = pieces.shift()) {
      if (mark === undefined) throw new Error(`A bracket is not closed in "${pattern}"`);
      options.push(sequence());
    }
    return { op: 'either', options };
  }

  pieces.push(')');
  const whole = group();
  if (pieces.length > 0) throw new Error(`A bracket is not opened in "${pattern}"`);
  return whole.op === 'either' && whole.options.length === 1 ? whole.options.flat() : [whole];
}
