import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchServerInfo } from '@/lib/api/news';
import { saving, useSavedContent } from './stores/savedContent';

export const modeQuery = queryOptions({
  queryKey: ['serverMode'],
  queryFn: async () => saving('mode')((await fetchServerInfo()).mode),
  staleTime: Infinity,
});

/** Whether the server's news, polls and matches are samples. */
export function useSampleMode(): boolean {
  useQuery(modeQuery);
  return useSavedContent((saved) => saved.mode === 'sample');
}
