import { PAGE_SIZE } from '@/contract/limits';
import type { SearchResults } from '@/contract/schemas/lookup';
import type { Context } from '../context';
import { indexBy } from '../ingest/glossary/per-glossary';
import { clubRefsOf, findNews } from '../news/present';
import { listedPeople, personRefOf } from '../people/ids';
import { type ListName, sizesOf } from '../stories/lists';
import { markOf, type NameKind, newestMatching } from './entries';
import { archivedNamesFor, FIT, type Found, listedNames, namedBy } from './names';
import { typedWords, wordsOf } from './words';

const MOST_SHOWN: Record<NameKind, number> = { person: 10, club: 5, poster: 5 };
/** While a name is still being typed, items are those of the likeliest of each kind. */
const MOST_GUESSED = 2;
const MOST_WORDS = 8;

function listsOf({ kind, id }: Found): ListName[] {
  if (kind === 'club') return [];
  return kind === 'person' ? [`person:${id}`, `awaited:${id}`] : [`reports:${id}`, `firsts:${id}`];
}

function firstOfEach(names: Found[], most: (kind: NameKind) => number): Found[] {
  const byKind = indexBy(names, ({ kind }) => [kind]);
  return [...byKind.values()].flatMap((own) => own.slice(0, most(own[0]!.kind)));
}

/** The best fit first, and then whoever is most in the news. */
async function findNames({ db, glossary }: Context, typed: string): Promise<Found[]> {
  const all = [...listedNames(glossary(), typed), ...(await archivedNamesFor(db, typed))];
  const byName = indexBy(all, ({ kind, id }) => [markOf(kind, id)]);
  const weighed = [...byName.values()].map((hits) => ({
    ...hits[0]!,
    fit: Math.min(...hits.map(({ fit }) => fit)),
  }));
  const sizes = await sizesOf(db, weighed.flatMap(listsOf));
  const ranked = weighed
    .map((found) => ({
      ...found,
      news: listsOf(found).reduce((sum, list) => sum + sizes(list), 0),
    }))
    // A name that only hidden items brought is not ours to show.
    .filter(({ isListed, news }) => isListed || news > 0)
    .sort((a, b) => a.fit - b.fit || b.news - a.news);
  return firstOfEach(ranked, (kind) => MOST_SHOWN[kind]);
}

export async function search(context: Context, query: string): Promise<SearchResults> {
  const glossary = context.glossary();
  const typed = typedWords(query).join('');
  if (typed === '') return { people: [], clubs: [], posters: [], items: [] };
  const names = await findNames(context, typed);

  const marksOf = (found: Pick<Found, 'kind' | 'id'>[]): string[] =>
    found.map(({ kind, id }) => markOf(kind, id));
  const whole = names.filter(({ fit }) => fit === FIT.whole);
  const words = wordsOf(query).slice(0, MOST_WORDS);
  const matching = newestMatching(
    [
      [marksOf(whole.length > 0 ? whole : firstOfEach(names, () => MOST_GUESSED))],
      words.map((word) => [
        word,
        ...marksOf(words.length > 1 ? namedBy(glossary, word).slice(0, MOST_SHOWN.person) : []),
      ]),
    ],
    context.clock(),
    PAGE_SIZE,
  );

  const ofKind = (kind: NameKind): Found[] => names.filter((found) => found.kind === kind);
  return {
    people: ofKind('person').map(({ id, name }) => {
      const clubId = listedPeople(glossary).get(id)?.clubId;
      return {
        ...personRefOf(name, glossary),
        club: clubRefsOf(clubId ? [clubId] : [], glossary)[0] ?? null,
      };
    }),
    clubs: ofKind('club').map(({ id, name }) => ({ ...clubRefsOf([id], glossary)[0]!, name })),
    posters: ofKind('poster').map(({ id, name, nameKo }) => ({ id, name, nameKo })),
    items: matching ? await findNews(context, matching, PAGE_SIZE) : [],
  };
}
