import type { Glossary } from '@/server/ingest/glossary/entries';
import { perGlossary } from '@/server/ingest/glossary/per-glossary';
import { MONTHS, WEEKDAYS } from '../kinds';
import { wordsOf } from '../phrases/vocabulary';
import { phraseAt, plainTokens, typed, type Folder, type Token } from './tokens';

const keyOf = (name: string): string =>
  plainTokens(name.replace(/’/g, "'").replace(/^the /i, ''))
    .map(({ key }) => key)
    .join(' ');

const placesOf = perGlossary(({ countries, clubs }: Glossary) => {
  const grounds = clubs.flatMap((club) => club.grounds.map((name) => ({ key: keyOf(name), club })));
  const unshared = grounds.filter(
    (one) => !grounds.some((two) => two.key === one.key && two.club !== one.club),
  );
  return new Map<string, Token>([
    ...countries.flatMap((country) =>
      country.demonyms.map(
        (word) => [keyOf(word), { ...typed('COUNTRY', country), demonym: true }] as const,
      ),
    ),
    ...unshared.map(
      ({ key, club }) => [key, typed('GROUND', { name: club.name, entry: club })] as const,
    ),
  ]);
});

export const isCapitalised = (token?: Token): boolean =>
  token?.type === 'word' && /^\p{Lu}/u.test(token.value);

/** "Brazilian" is a country, and "Elland Road" its club's ground. */
export const foldPlace =
  (glossary: Glossary): Folder =>
  (tokens, at) => {
    const place = isCapitalised(tokens[at]) ? phraseAt(tokens, at, placesOf(glossary)) : null;
    return place && { token: place.entry, length: place.length };
  };

const BEFORE_A_CLUB = new Set(
  wordsOf(
    'from|join|joins|joined|joining|signs for|signed for|PAIR|win over|victory over|win against|draw against|draw with',
  ),
);
const NOT_CLUBS = new Set([
  ...WEEKDAYS,
  ...MONTHS,
  ...wordsOf('fa|uefa|fifa|europe|london|saudi|africa|asia|america'),
]);
const LONGEST_NAME = 4;

/** Capitalised words where only a club can stand are a club that the glossary lacks. */
export const foldUnlistedClub: Folder = (tokens, at) => {
  let end = at;
  while (
    end < at + LONGEST_NAME &&
    isCapitalised(tokens[end]) &&
    !NOT_CLUBS.has(tokens[end]?.key ?? '')
  )
    end += 1;
  if (end === at) return null;
  const [second, first] = [tokens[at - 2]?.key, tokens[at - 1]?.key ?? ''];
  const opensScore = at === 0 && tokens[end]?.type === 'PAIR' && tokens[end + 1]?.type === 'CLUB';
  if (!opensScore && !BEFORE_A_CLUB.has(first) && !BEFORE_A_CLUB.has(`${second} ${first}`))
    return null;
  if (first === 'PAIR' && second !== 'CLUB') return null;
  const name = tokens
    .slice(at, end)
    .map(({ value }) => value)
    .join(' ');
  return { token: typed('CLUB', { name, entry: null }), length: end - at };
};
