import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/metrics';
import type { TeamId } from '@/contract/teams';
import { themedStyles } from '@/hooks/usePalette';
import { useTeams } from '@/hooks/useTeams';

/** A member's picture: their team's badge, or a plain figure. */
export function MemberBadge({
  teamId,
  size,
}: {
  teamId: TeamId | null;
  size: number;
}): ReactElement {
  const styles = useStyles();
  const team = useTeams().find(({ id }) => id === teamId);
  if (team) return <ClubBadge club={team} size={size} />;
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name="user" size={size / 2} tone="secondary" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.sunken,
  },
}));
