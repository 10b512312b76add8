import type { Glossary } from '@/server/ingest/glossary/entries';
import { findCues, type CueKind } from '@/server/ingest/understand/cues';
import type { Sentence } from '@/server/ingest/understand/reading';
import { isNegative } from '../kinds';
import { GRAMMAR } from '../phrases';
import { CONDITION_WORDS, LOOSE_END, SPEECH_WORDS } from '../phrases/surroundings';
import { setOf } from '../phrases/vocabulary';
import type { Facts } from './facts';
import { foldNames } from './fold';
import { best, Parser, type Parse } from './parser';
import { isCapitalised } from './places';
import { withAsideLast, withNounsFirst, withoutRemarks } from './tidy';
import { anyOf, END, tokenize, type Token } from './tokens';

/** A clause, or the unread words up to where the next one could start. Every token is in one. */
export interface Passage {
  sentence: Sentence;
  /** Where `tokens` start among the sentence's. */
  start: number;
  tokens: Token[];
  /** The word or mark that opens it, and '' for the sentence's first. */
  link: string;
  /** It tells what came before the news: "after…", "despite…", "who…". */
  background: boolean;
  /** Null where no rule covers every word. */
  facts: Facts | null;
}

export interface ParsedSentence {
  sentence: Sentence;
  tokens: Token[];
  /** What a label before the news says. A sentence that is only a label has no passages. */
  label: Facts;
  passages: Passage[];
}

/** Real news sentences are well under these. A longer one is one unread passage. */
const MOST_CHARACTERS = 600;
const MOST_TOKENS = 90;

export function cuesIn(tokens: Token[]): Set<CueKind> {
  const text = tokens.map(({ type, key }) => (type === 'NUMBER' ? '1' : key)).join(' ');
  return new Set(findCues(text).map(({ kind }) => kind));
}

const linkAt = (parser: Parser, at: number): Parse | undefined => best(parser.phrase('link', at));

function nextLink(parser: Parser, from: number): number {
  let at = from;
  while (at < parser.tokens.length - 1 && !linkAt(parser, at)) at += 1;
  return at;
}

/** A plain statement may end before a phrase that no rule reads: "Leeds bid for X in late twist". */
function endsLoosely(parser: Parser, start: number, { end, facts }: Parse): boolean {
  const { tokens } = parser;
  const { kind, step, mood, fee, from, to, club, partner, person } = facts;
  if (!kind || !LOOSE_END.openers.has(tokens[end]?.key ?? '')) return false;
  // A bare "Leeds sign X" says too much to rest on a guess about what follows.
  if (kind === 'move' && step === 'done' && !(mood ?? fee ?? from ?? person?.club)) return false;
  const clause = tokens.slice(start, end);
  const proven = clause.some(({ key, type }) => type === 'MONEY' || LOOSE_END.proofs.has(key));
  const rest = tokens.slice(end, nextLink(parser, end + 1));
  const sides = [club, to, from, partner, person?.club, ...(facts.otherClubs ?? [])];
  const isHarmless = (token: Token): boolean => {
    if (kind === 'notice') return true;
    if (token.type === 'CLUB')
      return (
        (kind !== 'move' && kind !== 'contract') ||
        sides.some((side) => side?.name === token.value.name)
      );
    if (token.type === 'MONEY' || token.type === 'CEILING') return !fee;
    return !LOOSE_END.hazards.has(token.key);
  };
  return (proven || !!facts.harm || !!facts.unit) && rest.length > 1 && rest.every(isHarmless);
}

const describesJob = (tokens: readonly Token[]): boolean =>
  tokens.some((token) => token.type === 'ROLE' && !!token.value.job);

/** Whether the "as" or "with" after a clause goes on with it, in words that no rule knows. */
function isCutShort(tokens: readonly Token[], { end, facts }: Parse): boolean {
  const { kind, role, mood, person } = facts;
  const next = tokens[end]?.key;
  // "Appoint X as academy chief" and "to remain as coach for two more games"
  if (next === 'as')
    return (
      (kind === 'appointment' && !role) ||
      (kind === 'stay' && describesJob(tokens.slice(end, end + 4)))
    );
  if (next !== 'with') return false;
  // "The agreement with Leeds is…", "a new deal with Nike" and "leaves Leeds with a problem"
  if (!kind) return ['agreement', 'medical'].includes(tokens[end - 1]?.key ?? '');
  if (kind === 'contract') return isCapitalised(tokens[end + 1]);
  return kind === 'exit' && !mood && !person?.job;
}

function clauseAt(parser: Parser, phrase: string, start: number): Parse | undefined {
  if (parser.phrase('trap', start).length > 0) return undefined;
  const mayEnd = (parse: Parse): boolean =>
    !isCutShort(parser.tokens, parse) &&
    (parser.tokens[parse.end]?.key === END ||
      !!linkAt(parser, parse.end) ||
      endsLoosely(parser, start, parse));
  return best(parser.phrase(phrase, start).filter((parse) => parse.end > start && mayEnd(parse)));
}

const sharesSubject = anyOf('and|but|after|having');

/** "X passes medical and signs for Leeds": the second verb takes the first one's subject. */
function elidedAt(parser: Parser, at: number, opener: Passage | undefined): Parse | undefined {
  const [first, link] = [opener?.tokens[0], parser.tokens[at - 1]];
  if (!opener?.facts || !first || !link || !sharesSubject(link)) return undefined;
  // In "Leeds fear X is out after suffering…" it is X who suffered.
  const isClub = first.type === 'CLUB' && opener.facts.kind !== 'absence';
  const subject = isClub ? first.value : opener.facts.person;
  if (!subject || (subject !== first.value && opener.facts.kind !== 'absence')) return undefined;
  const parse = clauseAt(parser, isClub ? 'clubPart' : 'ownPart', at);
  if (!parse) return undefined;
  const { mood, ongoing, past } = parse.facts;
  // "Will not sign and leave" may or may not deny both.
  if (!mood && isNegative(opener.facts)) return undefined;
  const tense =
    link.key === 'and'
      ? { mood: mood ?? opener.facts.mood }
      : { ongoing: undefined, past: past ?? ongoing };
  return { ...parse, facts: { ...parse.facts, ...tense, [isClub ? 'club' : 'person']: subject } };
}

/** Leeds 'agree' deal passes the act on as a report. A 'long-term' deal only quotes a word. */
function quotesTheAct(tokens: Token[], facts: Facts): boolean {
  if (!tokens.some(({ quoted }) => quoted)) return false;
  const unquoted = tokens.filter(({ quoted }) => !quoted);
  return !new Parser(GRAMMAR, unquoted)
    .phrase('statement', 0)
    .some((parse) => parse.facts.step === facts.step && parse.facts.mood === facts.mood);
}

function factsOf(tokens: Token[], { facts }: Parse): Facts {
  const day = tokens.find((token) => token.day)?.day;
  const passedOn: Facts = quotesTheAct(tokens, facts) ? { hedged: true, relayed: true } : {};
  return { ...facts, ...(day && { day }), ...passedOn };
}

const LONG_AGO = setOf('YEAR|last|before');
const asks = ({ tokens }: Passage): boolean => tokens.some(({ key }) => key === '?');
const startsAfresh = anyOf('but|while|-|:|;|!|however|although|though');

function split(sentence: Sentence, parser: Parser, from: number, isList: boolean): Passage[] {
  const { tokens } = parser;
  const passages: Passage[] = [];
  let opener: Passage | undefined;
  for (let start = from; start < tokens.length - 1;) {
    const last = passages.at(-1);
    const link = linkAt(parser, start);
    const at = link?.end ?? start;
    const opening = tokens.slice(start, at);
    // After a loose end, or a "to" of purpose, the words are no new clause.
    const parse = (link ? opening[0]?.key !== 'to' : !last)
      ? best(
          [clauseAt(parser, 'statement', at), elidedAt(parser, at, opener)].flatMap(
            (one) => one ?? [],
          ),
        )
      : undefined;
    const end = parse?.end ?? nextLink(parser, Math.max(at, start + 1));
    const closesLeadIn =
      opening[0]?.key === ',' && (isList || passages.every((one) => one.background));
    const goesOn = !!last?.background && !closesLeadIn && !opening.some(startsAfresh);
    const words = tokens.slice(parse ? at : start, end);
    passages.push({
      sentence,
      start: parse ? at : start,
      tokens: words,
      link: opening.at(-1)?.key ?? (last ? (tokens[start]?.key ?? '') : ''),
      background: !!link?.facts.past || goesOn,
      facts: parse ? factsOf(words, parse) : null,
    });
    if (tokens[at]?.type !== 'word') opener = passages.at(-1);
    start = end;
  }
  return passages;
}

/** Unreads the clauses that a condition, a question or somebody's opinion hangs over. */
function withoutSuppositions(passages: Passage[], isList: boolean): Passage[] {
  const unread = (passage: Passage, words: ReadonlySet<string>): boolean =>
    !passage.facts && passage.tokens.some(({ key }) => words.has(key));
  const speech = new Set([...SPEECH_WORDS, '"']);
  return passages.map((passage, at) => {
    const [before, after] = [passages.slice(0, at), passages.slice(at + 1)];
    const upTo = (marks: string[]): Passage[] => {
      const stop = after.findIndex(({ link }) => marks.includes(link));
      return stop < 0 ? after : after.slice(0, stop);
    };
    const supposed = isList
      ? upTo([',', 'while', 'plus', 'and']).some((one) => unread(one, CONDITION_WORDS)) ||
        upTo([',']).some(asks)
      : passages.some((one) => unread(one, CONDITION_WORDS)) ||
        before.some((one) => unread(one, speech)) ||
        upTo(['as', 'after', 'and', 'but', ':']).some((one) => unread(one, SPEECH_WORDS)) ||
        after.some(
          ({ facts, tokens }) =>
            !facts && tokens[0]?.key === ',' && SPEECH_WORDS.has(tokens[1]?.key ?? ''),
        ) ||
        upTo(['-', ':']).some(asks);
    const isDated =
      (passage.facts?.past ?? passage.facts?.step === 'talksHeld') &&
      !passage.facts?.perfect &&
      upTo(['but', '-']).some((one) => !one.background && unread(one, LONG_AGO));
    return supposed || isDated ? { ...passage, facts: null } : passage;
  });
}

/** Where the news starts in "'A high ceiling': Leeds sign X". Otherwise 0. */
function afterQuotedLabel(tokens: readonly Token[]): number {
  const colon = tokens.findIndex(({ key }) => key === ':');
  return tokens[0]?.key === "'" && tokens[colon - 1]?.key === "'" ? colon + 1 : 0;
}

/** `isList` is for a gossip column, where a comma starts another story. */
export function parseSentence(
  sentence: Sentence,
  glossary: Glossary,
  isList: boolean,
): ParsedSentence {
  const plain = tokenize(sentence);
  if (sentence.text.length > MOST_CHARACTERS || plain.length > MOST_TOKENS) {
    const whole = { sentence, start: 0, tokens: plain, link: '', background: false, facts: null };
    return { sentence, tokens: plain.slice(0, MOST_TOKENS), label: {}, passages: [whole] };
  }
  const tokens = withNounsFirst(withAsideLast(withoutRemarks(foldNames(plain, glossary))));
  const parser = new Parser(GRAMMAR, tokens);
  const openings = [{ end: afterQuotedLabel(tokens), facts: {} }, ...parser.phrase('opening', 0)];
  const longest = best(openings) as Parse;
  const readable = openings.filter(({ end }) => clauseAt(parser, 'statement', end)?.facts.kind);
  const { end, facts: label } =
    longest.end >= tokens.length - 1 ? longest : (best(readable) ?? longest);
  const listed = isList || !!label.gossip || parser.phrase('andMore', tokens.length - 3).length > 0;
  const passages = withoutSuppositions(split(sentence, parser, end, listed), listed);
  // A hedge at the end of a sentence covers all of it, even past words that were not read.
  const { hedged, relayed, gossip } = passages.at(-1)?.facts?.kind
    ? {}
    : (passages.at(-1)?.facts ?? {});
  const closing = passages.at(-1)?.facts?.step ? {} : { hedged, relayed, gossip };
  const marks = Object.entries(closing).filter(([, value]) => value);
  return { sentence, tokens, label: { ...label, ...Object.fromEntries(marks) }, passages };
}
