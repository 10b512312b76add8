import { queryOptions, useQuery } from '@tanstack/react-query';
import type { Team } from '@/contract/schemas/common';
import { fetchTeams } from '@/lib/api/news';
import { saving, useSavedContent } from './stores/savedContent';

export const teamsQuery = queryOptions({
  queryKey: ['teams'],
  queryFn: () => fetchTeams().then(saving('teams')),
  staleTime: Infinity,
});

/** The six clubs, from the saved copy until the server answers. Empty on a first start. */
export function useTeams(): Team[] {
  useQuery(teamsQuery);
  return useSavedContent((saved) => saved.teams);
}
