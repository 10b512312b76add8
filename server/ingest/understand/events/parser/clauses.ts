import type { Glossary } from '@/server/ingest/glossary/entries';
import type { Sentence } from '@/server/ingest/understand/reading';
import type { Facts } from '../event';
import { isNegative } from '../kinds';
import { GRAMMAR } from '../phrases';
import { REVERSING_WORDS, UNSETTLING_WORDS } from '../phrases/surroundings';
import { MONTHS } from '../phrases/vocabulary';
import {
  afterLeadIn,
  beforeQuotation,
  endsLoosely,
  firstStory,
  withNounsFirst,
  withoutAsides,
} from './cuts';
import { foldNames } from './fold';
import { Parser, type Parse } from './parser';
import { END, tokenize, type Token } from './tokens';

export interface Clause extends Parse {
  start: number;
}

export interface ParsedSentence {
  sentence: Sentence;
  tokens: Token[];
  /** What a label before the news says, or the whole sentence where it is only a label. */
  label: Facts;
  onlyLabel: boolean;
  /** The first one opens the sentence. Reading stops at the first words that no rule covers. */
  clauses: Clause[];
  /** The unread rest may take back what the clauses say. */
  contested: boolean;
}

/** Real news sentences are well under these. Longer ones are left to the model. */
const MOST_CHARACTERS = 500;
const MOST_TOKENS = 90;

const LONG_PERIODS = new Set(['year', 'summer', 'season', 'winter']);

const factCount = ({ facts }: Parse): number => Object.keys(facts).length;

/** The longest reading that ends where a clause may end; of equals, the one that says most. */
function statementAt(parser: Parser, start: number): Clause | undefined {
  if (parser.phrase('trap', start).length > 0) return undefined;
  const mayEnd = ({ end, facts }: Parse): boolean =>
    parser.tokens[end]?.key === END ||
    parser
      .phrase('background', end)
      .some((cut) => !cut.facts.kind || cut.facts.kind === facts.kind) ||
    parser.phrase('joint', end).some((joint) => parser.phrase('statement', joint.end).length > 0);
  // "Appoint X as academy chief": a job that no rule knows is not background.
  const losesJob = ({ end, facts }: Parse): boolean =>
    facts.kind === 'appointment' && !facts.role && parser.tokens[end]?.key === 'as';
  const best = parser
    .phrase('statement', start)
    .toSorted((a, b) => b.end - a.end || factCount(b) - factCount(a))
    .find((parse) => (mayEnd(parse) || endsLoosely(parser, start, parse)) && !losesJob(parse));
  return best && { ...best, start };
}

/** "X passes medical and signs for Leeds": the second verb takes the first one's subject and mood. */
function withSharedSubject(
  tokens: readonly Token[],
  first: Clause,
  at: number,
): Clause | undefined {
  const subject = tokens[first.start];
  if (!subject || tokens[at - 1]?.key !== 'and' || tokens[at]?.type !== 'word') return undefined;
  const joined = [subject, ...tokens.slice(at)];
  const clause = statementAt(new Parser(GRAMMAR, joined), 0);
  if (!clause) return undefined;
  const facts = { ...clause.facts, mood: clause.facts.mood ?? first.facts.mood };
  return { start: at, end: clause.end + at - 1, facts };
}

function clausesFrom(parser: Parser, first: Clause): Clause[] {
  const clauses = [first];
  for (let last: Clause | undefined = first; last;) {
    last = parser
      .phrase('joint', last.end)
      .map(({ end }) => statementAt(parser, end) ?? withSharedSubject(parser.tokens, first, end))
      .find(Boolean);
    if (last) clauses.push(last);
  }
  return clauses;
}

/** In "…after Y deal, but no bid yet", the "no" goes on from before the background. */
function denialAfter(parser: Parser, from: number): Clause | undefined {
  const but = parser.tokens.findIndex(({ key }, at) => at > from && key === 'but');
  const clause = but < 0 ? undefined : statementAt(parser, but + 1);
  return clause && isNegative(clause.facts) && !clause.facts.kind
    ? { ...clause, start: from }
    : undefined;
}

/** A hedge at the end of a sentence covers all of it, even past words that were cut. */
function hedgesAfter(parser: Parser, from: number): Facts {
  const found = parser.tokens.flatMap((_, at) => (at < from ? [] : parser.phrase('source', at)));
  return {
    ...(found.some(({ facts }) => facts.hedged) && { hedged: true }),
    ...(found.some(({ facts }) => facts.gossip) && { gossip: true }),
  };
}

/** What follows the clauses. In a list that ends "plus more", the later stories are no part of it. */
function restOfStory(tokens: readonly Token[], clauses: Clause[]): Token[] {
  const isList =
    tokens.at(-2)?.key === 'more' && ['plus', 'and'].includes(tokens.at(-3)?.key ?? '');
  const comma = tokens.findIndex(({ key }, at) => key === ',' && at >= (clauses[0]?.end ?? 0));
  return tokens.slice(clauses.at(-1)?.end, isList && comma >= 0 ? comma : undefined);
}

function isDatedLongAgo({ past, perfect }: Facts, rest: Token[]): boolean {
  const dated = (token: Token, at: number): boolean =>
    token.type === 'YEAR' ||
    (token.key === 'in' && Object.hasOwn(MONTHS, rest[at + 1]?.key ?? '')) ||
    (token.key === 'last' && LONG_PERIODS.has(rest[at + 1]?.key ?? ''));
  return !!past && !perfect && rest.some(dated);
}

/** Where the news starts in "'A high ceiling': Leeds sign X". Otherwise 0. */
function afterQuotedLabel(tokens: readonly Token[]): number {
  const colon = tokens.findIndex(({ key }) => key === ':');
  return tokens[0]?.key === "'" && tokens[colon - 1]?.key === "'" ? colon + 1 : 0;
}

function parseTokens(sentence: Sentence, tokens: Token[]): ParsedSentence {
  const unread = { sentence, tokens, label: {}, onlyLabel: false, clauses: [], contested: false };
  if (tokens.length > MOST_TOKENS) return unread;

  const parser = new Parser(GRAMMAR, tokens);
  const openings = [
    { end: afterQuotedLabel(tokens), facts: {} },
    ...parser.phrase('opening', 0),
  ].sort((a, b) => b.end - a.end);
  const [longest] = openings as [Parse];
  if (longest.end >= tokens.length - 1) return { ...unread, label: longest.facts, onlyLabel: true };
  const labelled = { ...unread, label: longest.facts };
  if (tokens.some(({ key }) => key === '?')) return labelled;

  const starts = [...openings, { end: afterLeadIn(tokens), facts: {} }];
  const readings = starts.flatMap((opening) => {
    const first = statementAt(parser, opening.end);
    return first ? [{ opening, first }] : [];
  });
  const reading = readings.find(({ first }) => first.facts.kind) ?? readings[0];
  if (!reading) return labelled;
  const { opening, first } = reading;
  const clauses = clausesFrom(parser, first);
  const rest = restOfStory(tokens, clauses);
  if (rest.some(({ key }) => UNSETTLING_WORDS.has(key)) || isDatedLongAgo(first.facts, rest))
    return labelled;
  const passedOn = tokens.slice(first.start, first.end).some(({ quoted }) => quoted);
  const label: Facts = {
    ...opening.facts,
    ...hedgesAfter(parser, first.end),
    ...(passedOn && { hedged: true, relayed: true }),
  };
  const contested = rest.some(({ key }) => REVERSING_WORDS.has(key));
  const denial = contested ? denialAfter(parser, clauses.at(-1)?.end ?? 0) : undefined;
  return { ...unread, label, clauses: denial ? [...clauses, denial] : clauses, contested };
}

export function parseSentence(
  sentence: Sentence,
  glossary: Glossary,
  { isList = false, retries = true } = {},
): ParsedSentence {
  const tooLong = sentence.text.length > MOST_CHARACTERS;
  const tokens = tooLong ? [] : foldNames(tokenize(sentence), glossary);
  const whole = parseTokens(sentence, tokens);
  if (!retries || whole.clauses.length > 0 || whole.onlyLabel || tokens.length > MOST_TOKENS)
    return whole;
  const plain = withoutAsides(isList ? firstStory(tokens) : beforeQuotation(tokens));
  const wordings = [tokens, plain, withNounsFirst(plain)];
  for (const [at, wording] of wordings.entries()) {
    const isNew = at > 0 && wording.length !== wordings[at - 1]?.length;
    const retried = isNew ? parseTokens(sentence, wording) : whole;
    if (retried.clauses.length > 0) return retried;
  }
  return whole;
}
