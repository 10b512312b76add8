import { useLocalSearchParams, useRouter } from 'expo-router';
import { isTeamId, type TeamId } from '@/contract/teams';

/** A page's team filter, kept in its address. Undefined is all teams. */
export function useTeamParam(): [TeamId | undefined, (team: TeamId | undefined) => void] {
  const router = useRouter();
  const { team = '' } = useLocalSearchParams<{ team?: string }>();
  return [isTeamId(team) ? team : undefined, (next) => router.setParams({ team: next })];
}
