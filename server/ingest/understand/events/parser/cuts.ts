import type { Facts } from '../event';
import { GRAMMAR } from '../phrases';
import { LEAD_IN_WORDS, LOOSE_END, NOUN_LINKS } from '../phrases/asides';
import { UNSETTLING_WORDS } from '../phrases/surroundings';
import { Parser, type Parse } from './parser';
import { END, type Token } from './tokens';

const sidesOf = ({ club, to, from, partner, person, otherClubs = [] }: Facts): Facts['club'][] => [
  club,
  to,
  from,
  partner,
  person?.club,
  ...otherClubs,
];

/**
 * Whether a clause that is plainly about a transfer may end before a phrase that no rule reads:
 * "Leeds make bid for X in late twist". The phrase must hold nothing that could change the clause.
 */
export function endsLoosely(parser: Parser, start: number, { end, facts }: Parse): boolean {
  const { tokens } = parser;
  if (facts.kind !== 'move' && facts.kind !== 'contract') return false;
  if (!LOOSE_END.openers.has(tokens[end]?.key ?? '')) return false;
  // A bare "Leeds sign X" says too much to rest on a guess about what follows.
  if (facts.step === 'done' && !(facts.mood ?? facts.fee ?? facts.from ?? facts.person?.club))
    return false;
  const clause = tokens.slice(start, end);
  if (!clause.some(({ key, type }) => type === 'MONEY' || LOOSE_END.proofs.has(key))) return false;
  const stop = tokens.findIndex(
    ({ key }, at) => at > end && (key === END || LOOSE_END.closers.has(key)),
  );
  return (
    stop > end + 1 &&
    tokens.slice(end, stop).every((token) => {
      if (token.type === 'CLUB')
        return sidesOf(facts).some((side) => side?.name === token.value.name);
      if (token.type === 'MONEY' || token.type === 'CEILING') return !facts.fee;
      return !LOOSE_END.hazards.has(token.key);
    })
  );
}

/** The sentence without the remarks inside it that change no fact. */
export function withoutAsides(tokens: readonly Token[]): Token[] {
  const parser = new Parser(GRAMMAR, tokens);
  // Without such a verb, "signs today" is a plan that would read as a fact.
  const hasTense = tokens.some(({ key }) => ['has', 'have', 'will', 'are', 'is'].includes(key));
  const kept: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const asides = [...parser.phrase('aside', at), ...(hasTense ? parser.phrase('day', at) : [])];
    const certain = tokens[at]?.value === 100 && tokens[at + 1]?.key === '%';
    const end = Math.max(certain ? at + 2 : at, ...asides.map((aside) => aside.end));
    if (end === at) kept.push(tokens[at] as Token);
    at = Math.max(end, at + 1);
  }
  return kept;
}

/** `X signs for Leeds: "…"` is read up to the quotation, which is somebody's own words. */
export function beforeQuotation(tokens: readonly Token[]): Token[] {
  const colon = tokens.findIndex(({ key }, at) => key === ':' && tokens[at + 1]?.key === '"');
  return colon > 2 ? [...tokens.slice(0, colon), ...tokens.slice(-1)] : [...tokens];
}

/** Where the news starts in "Despite talk of Hull, X joins Leeds". Otherwise 0. */
export function afterLeadIn(tokens: readonly Token[]): number {
  const comma = tokens.findIndex(({ key }) => key === ',');
  const leadIn = tokens.slice(0, Math.max(comma, 0));
  const unsettled = leadIn.some(({ key }) => UNSETTLING_WORDS.has(key) || key === 'YEAR');
  return LEAD_IN_WORDS.has(leadIn[0]?.key ?? '') && !unsettled ? comma + 1 : 0;
}

/** The first story of a gossip column's list: "Leeds want X, Hull eye Y, and is Z leaving?" */
export function firstStory(tokens: readonly Token[]): Token[] {
  const person = tokens.findIndex(({ type }) => type === 'PERSON');
  const comma = tokens.findIndex(({ key }, at) => at > person && key === ',');
  const next = tokens[comma + 1]?.key ?? '';
  const isNewStory = ['CLUB', 'PERSON', 'while', 'and', 'plus'].includes(next);
  return person >= 0 && comma > person + Number(person === 0) && isNewStory
    ? [...tokens.slice(0, comma), ...tokens.slice(-1)]
    : [...tokens];
}

/** A headline's "Leeds make X bid" is read as "Leeds make bid for X". */
export function withNounsFirst(tokens: readonly Token[]): Token[] {
  const at = tokens.findIndex(
    ({ type }, index) => type === 'PERSON' && NOUN_LINKS.has(tokens[index + 1]?.key ?? ''),
  );
  const [person, noun] = tokens.slice(at, at + 2);
  const link = NOUN_LINKS.get(noun?.key ?? '');
  const hasActor = tokens.slice(0, at).some(({ type }) => type === 'CLUB');
  if (at < 0 || !person || !noun || !link || !hasActor) return [...tokens];
  return tokens.toSpliced(at, 2, noun, { type: 'word', key: link, value: link }, person);
}
