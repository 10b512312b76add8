import { isTeamId, type TeamId } from '@/contract/teams';
import { createSavedStore } from './savedStore';

const useChosen = createSavedStore<{ team?: TeamId }>(
  {
    name: 'teamChip',
    version: 1,
    fields: { team: (saved) => typeof saved === 'string' && isTeamId(saved) },
  },
  () => ({}),
);

const choose = (team: TeamId | undefined): void => void useChosen.setState({ team });

/** The club chosen on Home and Feed. It outlives the app, as a guest has no other "my team". */
export function useTeamChip(): [TeamId | undefined, typeof choose] {
  return [useChosen(({ team }) => team), choose];
}
