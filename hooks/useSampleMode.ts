import { useQuery } from '@tanstack/react-query';
import { fetchServerInfo } from '@/lib/api/news';
import { saving, useSavedContent } from './stores/savedContent';

/** Whether the server's news, polls and matches are samples. */
export function useSampleMode(): boolean {
  useQuery({
    queryKey: ['serverMode'],
    queryFn: async () => saving('mode')((await fetchServerInfo()).mode),
    staleTime: Infinity,
  });
  return useSavedContent((saved) => saved.mode === 'sample');
}
