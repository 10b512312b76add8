import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { PROFILE } from '@/constants/strings/account';
import type { TeamId } from '@/contract/teams';
import { themedStyles } from '@/hooks/usePalette';
import { useTeams } from '@/hooks/useTeams';

interface Props {
  value: TeamId | null;
  /** Tapping the chosen team again gives null: many fans follow a club outside the six. */
  onChange: (teamId: TeamId | null) => void;
}

export function TeamPicker({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const teams = useTeams();
  return (
    <View style={styles.picker}>
      <AppText variant="label">{PROFILE.team}</AppText>
      <View role="radiogroup" aria-label={PROFILE.team} style={styles.grid}>
        {teams.map((team) => {
          const chosen = team.id === value;
          return (
            <Touchable
              key={team.id}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(chosen ? null : team.id)}
              style={[styles.team, chosen && styles.chosen]}>
              <ClubBadge club={team} size={SPACE.xxl} decorative />
              <AppText variant="label" tone={chosen ? 'action' : 'ink'} centered>
                {team.shortKo}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" tone="secondary">
        {PROFILE.teamHint}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: { gap: SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  team: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.card,
  },
  chosen: {
    borderColor: palette.action,
    backgroundColor: palette.actionTint,
    boxShadow: `inset 0 0 0 1px ${palette.action}`,
  },
}));
