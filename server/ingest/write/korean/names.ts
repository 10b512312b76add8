import type { Club, Glossary, Named, Person } from '@/server/ingest/glossary/entries';
import { indexBy, perGlossary } from '@/server/ingest/glossary/per-glossary';

/** One way of writing an entry's name in Korean. */
export type Spelling = {
  written: string;
  /** What `written` becomes; itself when it is already a house spelling. */
  house: string;
} & (
  | { kind: 'club'; entry: Club }
  | { kind: 'person'; entry: Person }
  | { kind: 'other'; entry: Named }
);

export interface KoreanName {
  start: number;
  end: number;
  /** Every entry that is spelt this way. */
  spellings: Spelling[];
}

const NOUN_SUFFIX = '전|행|발|측|팬|팬들|들|식|출신|소속|선수|감독|구단';
const PARTICLE =
  '이|가|은|는|을|를|과|와|의|에|에게|한테|서|도|만|으로|로|부터|까지|보다|처럼|마저|조차|랑|나|라|며|고|인|다|뿐|밖|만큼|마다|대로|끼리|께|야말로|든지|에겐|에선|으론|엔|일지|인지|인데|임';
/** Where these start, the rest of the word is the copula's ending. */
const COPULA = '(?:입니|였|이었|이[기니므자]|같[은이았다])[가-힣]*';
/** A name is whole when only particles stand between it and the end of the word. */
const WORD_ENDS = new RegExp(
  `(?:${NOUN_SUFFIX})?(?:${PARTICLE}){0,4}(?:${COPULA})?(?![가-힣A-Za-z])`,
  'y',
);
const WORD_START = /(?<![가-힣A-Za-z])[가-힣A-Za-z]/g;

const syllables = (text: string): number => text.replace(/[ -]/g, '').length;

/** A rival spelling stands for whichever house form is nearer to it in length. */
function formsOf({ nameKo, shortKo, rivalsKo }: Named): Pick<Spelling, 'written' | 'house'>[] {
  const givenName = nameKo.includes(' ') ? nameKo.split(' ')[0] : null;
  const rivals = rivalsKo.flatMap((written) => {
    const gap = (house: string): number => Math.abs(syllables(house) - syllables(written));
    const alone = { written, house: gap(shortKo) <= gap(nameKo) ? shortKo : nameKo };
    return givenName ? [alone, { written: `${givenName} ${written}`, house: nameKo }] : [alone];
  });
  return [...[nameKo, shortKo].map((house) => ({ written: house, house })), ...rivals];
}

const spellingsOf = perGlossary(({ clubs, people, reporters, countries, competitions }) => {
  const spellings: Spelling[] = [
    ...clubs.flatMap((entry) =>
      formsOf(entry).map((form) => ({ ...form, kind: 'club' as const, entry })),
    ),
    ...people.flatMap((entry) =>
      formsOf(entry).map((form) => ({ ...form, kind: 'person' as const, entry })),
    ),
    ...[...reporters, ...countries, ...competitions].flatMap((entry) =>
      formsOf(entry).map((form) => ({ ...form, kind: 'other' as const, entry })),
    ),
  ];
  return {
    byText: indexBy(spellings, ({ written }) => [written]),
    longest: spellings.reduce((most, { written }) => Math.max(most, written.length), 0),
  };
});

/** The glossary's names in a Korean text, longest first and whole: 로마 is not found in 로마노. */
export function findKoreanNames(korean: string, glossary: Glossary): KoreanName[] {
  const { byText, longest } = spellingsOf(glossary);
  const names: KoreanName[] = [];
  for (const { index: start } of korean.matchAll(WORD_START)) {
    if (start < (names.at(-1)?.end ?? 0)) continue;
    for (let end = Math.min(start + longest, korean.length); end > start; end -= 1) {
      const spellings = byText.get(korean.slice(start, end));
      WORD_ENDS.lastIndex = end;
      if (!spellings || !WORD_ENDS.test(korean)) continue;
      names.push({ start, end, spellings });
      break;
    }
  }
  return names;
}
