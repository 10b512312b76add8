import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ChangeName } from '@/contract/changes';
import type { ClubPage, PersonPage, PosterPage, SearchResults } from '@/contract/schemas/lookup';
import { fetchClub, fetchPerson, fetchPoster, fetchSearch } from '@/lib/api/lookup';
import { noteItems } from './stores/itemCopies';
import { useLoaded, type Loaded } from './useLoaded';
import { useSettled } from './useSettled';

/** Shorter than the pause between two words, and longer than that between two letters. */
const TYPING_MS = 120;

function usePage<Page>(
  kind: string,
  id: string,
  fetch: (id: string) => Promise<Page>,
  follows: ChangeName[],
): Loaded<Page> {
  return useLoaded(
    useQuery({ queryKey: [kind, id], queryFn: () => fetch(id), gcTime: 0, meta: { follows } }),
  );
}

export function usePerson(id: string): Loaded<PersonPage | null> {
  return usePage('person', id, fetchPerson, ['news', 'waiting']);
}

export function useClub(id: string): Loaded<ClubPage | null> {
  return usePage('club', id, fetchClub, ['news', 'matches']);
}

export function usePoster(id: string): Loaded<PosterPage | null> {
  return usePage('poster', id, fetchPoster, ['news']);
}

/** The last results stay on the screen while the next are on their way. */
export function useSearch(words: string): Loaded<SearchResults> {
  const settled = useSettled(words, TYPING_MS);
  return useLoaded(
    useQuery({
      queryKey: ['search', words],
      async queryFn() {
        const results = await fetchSearch(words);
        noteItems(results.items);
        return results;
      },
      enabled: Boolean(settled),
      placeholderData: keepPreviousData,
      gcTime: 0,
    }),
  );
}
