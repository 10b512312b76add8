import { useQuery } from '@tanstack/react-query';
import type { ChangeName } from '@/contract/changes';
import type { List } from '@/contract/schemas/common';
import type { ClubChoice } from '@/contract/schemas/desk';
import { API, call } from '../lib/api';
import { LISTS } from '../lib/queries';

export const DESK_CHANGES: ChangeName[] = ['console:items'];

/** A reply that is read again after a moderator's action, and after the changes that it follows. */
export function useReply<Reply>(path: string, follows = DESK_CHANGES): Reply | undefined {
  return useQuery({
    queryKey: [...LISTS, API + path],
    queryFn: () => call<Reply>('GET', API + path),
    meta: { follows: ['console:log', ...follows] },
    // An item's copy from an earlier edit must not pass for its latest.
    gcTime: 0,
    placeholderData: (last) => last,
  }).data;
}

export function useClubs(): ClubChoice[] {
  const { data } = useQuery({
    queryKey: ['clubs'],
    queryFn: () => call<List<ClubChoice>>('GET', `${API}/names/clubs`),
    staleTime: Infinity,
  });
  return data?.items ?? [];
}

export function clubName(clubs: ClubChoice[], id: string): string {
  return clubs.find((club) => club.id === id)?.nameKo ?? id;
}
