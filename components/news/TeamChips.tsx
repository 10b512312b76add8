import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { NEWS } from '@/constants/strings/news';
import type { TeamId } from '@/contract/teams';
import { useMyTeam } from '@/hooks/stores/session';
import { useTeams } from '@/hooks/useTeams';

interface Props {
  /** Undefined is all teams. */
  value: TeamId | undefined;
  onChange: (team: TeamId | undefined) => void;
}

export function TeamChips({ value, onChange }: Props): ReactElement {
  const myTeam = useMyTeam();
  const teams = [...useTeams()].sort((a, b) => Number(b.id === myTeam) - Number(a.id === myTeam));
  return (
    <ChipRow label={NEWS.teamFilter}>
      <Chip label={NEWS.allTeams} selected={!value} onPress={() => onChange(undefined)} />
      {teams.map(({ id, shortKo }) => (
        <Chip
          key={id}
          label={shortKo}
          aria-label={id === myTeam ? NEWS.myTeam(shortKo) : undefined}
          icon={id === myTeam ? 'star' : undefined}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
