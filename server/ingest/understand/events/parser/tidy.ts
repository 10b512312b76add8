import { GRAMMAR } from '../phrases';
import { FINITE_VERBS, wordsOf } from '../phrases/vocabulary';
import { best, Parser } from './parser';
import { word, type Token } from './tokens';

/** Takes out the remarks that change no fact, and hangs each day on the word before it. */
export function withoutRemarks(tokens: readonly Token[]): Token[] {
  const parser = new Parser(GRAMMAR, tokens);
  const kept: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const certain = tokens[at]?.value === 100 && tokens[at + 1]?.key === '%';
    const remark = tokens[at - 1]?.key === 'last' ? undefined : best(parser.phrase('remark', at));
    const day = remark?.facts.day;
    if (day && kept.length > 0) kept.push({ ...(kept.pop() as Token), day });
    if (!remark && !certain) kept.push(tokens[at] as Token);
    at = remark?.end ?? at + (certain ? 2 : 1);
  }
  return kept;
}

const LONGEST_ASIDE = 24;
const NAMES = new Set(['PERSON', 'ROLE', 'CLUB']);

/** "X, who left in May, joins Leeds" is read as "X joins Leeds (X who left in May". */
export function withAsideLast(tokens: Token[]): Token[] {
  const at = tokens.findIndex(({ key }) => key === ',' || key === '-');
  const [head, mark, first] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!head || !first || !NAMES.has(head.key)) return tokens;
  const length = tokens.slice(at + 1, at + LONGEST_ASIDE).findIndex(({ key }) => key === mark?.key);
  const aside = tokens.slice(at + 1, at + 1 + length);
  // In a list of stories, what stands between two commas is another story.
  const resumes = FINITE_VERBS.has(tokens[at + length + 2]?.key ?? '');
  if (length < 1 || !resumes || first.type === 'PERSON') return tokens;
  return tokens.toSpliced(-1, 0, word('('), head, ...aside).toSpliced(at, length + 2);
}

/** Nouns that a headline puts after a player, with the word that links them to him in full. */
const NOUN_LINKS = new Map(
  Object.entries({
    for: 'bid|offer|offers|proposal|race|battle|chase|approach|enquiry|agreement|swoop|raid|price|valuation',
    of: 'pursuit|availability|signing|appointment|capture|arrival',
    in: 'interest',
  }).flatMap(([link, nouns]) => wordsOf(nouns).map((noun) => [noun, link] as const)),
);

/** A headline's "Leeds make X bid" is read as "Leeds make bid for X". */
export function withNounsFirst(tokens: Token[]): Token[] {
  const turned = [...tokens];
  const club = tokens.findIndex(({ type }) => type === 'CLUB');
  for (let at = tokens.length - 2; club >= 0 && at > club; at -= 1) {
    const [person, noun, next] = tokens.slice(at, at + 3) as [Token, Token, Token?];
    const link = NOUN_LINKS.get(noun.key);
    if (person.type === 'PERSON' && link && next?.key !== 'for' && next?.key !== 'tag')
      turned.splice(at, 2, noun, word(link), person);
  }
  return turned;
}
