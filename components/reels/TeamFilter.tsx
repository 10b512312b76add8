import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { REELS } from '@/constants/strings/reels';
import type { TeamId } from '@/contract/teams';
import { useMyTeam } from '@/hooks/stores/session';
import { themedStyles } from '@/hooks/usePalette';
import { useTeams } from '@/hooks/useTeams';

const BADGE = 32;

interface Props {
  /** Undefined is all teams. */
  team: TeamId | undefined;
  onChange: (team: TeamId | undefined) => void;
}

export const TeamFilter = memo(function TeamFilter({ team, onChange }: Props): ReactElement {
  const styles = useStyles();
  const myTeam = useMyTeam();
  const teams = useTeams();
  const [open, setOpen] = useState(false);
  const [choice, setChoice] = useState(team);
  const everything = myTeam ? REELS.myTeamFirst : REELS.allTeams;
  const label = teams.find(({ id }) => id === team)?.shortKo ?? everything;

  function choose(id: TeamId | undefined): void {
    setChoice(id);
    setOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${NEWS.teamFilter}: ${label}`}
        onPress={() => setOpen(true)}
        style={styles.target}>
        <View style={styles.chip}>
          <AppText
            variant="label"
            tone="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.shrinks}>
            {label}
          </AppText>
          <Icon name="caret-down" size="small" tone="onFill" />
        </View>
      </Touchable>
      {/* The choice replaces this whole screen, so it waits until the sheet has gone. */}
      <Sheet
        visible={open}
        title={NEWS.teamFilter}
        onClose={() => setOpen(false)}
        onClosed={() => onChange(choice)}>
        <View role="radiogroup" aria-label={NEWS.teamFilter}>
          {[undefined, ...teams].map((club) => (
            <Touchable
              key={club?.id ?? 'all'}
              role="radio"
              aria-checked={club?.id === team}
              aria-label={club && club.id === myTeam ? NEWS.myTeam(club.shortKo) : undefined}
              onPress={() => choose(club?.id)}
              style={[styles.row, club?.id === team && styles.chosen]}>
              <View style={styles.badge}>
                {club ? (
                  <ClubBadge club={club} size={BADGE} decorative />
                ) : (
                  <Icon name="futbol-o" size="large" />
                )}
              </View>
              <AppText variant="strong">{club?.shortKo ?? everything}</AppText>
              {club?.id === myTeam && <Icon name="star" tone="hot" />}
              <View style={styles.gap} />
              {club?.id === team && <Icon name="check" tone="action" />}
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  target: { flexShrink: 1, minHeight: SIZE.touch, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.ink,
  },
  shrinks: { flexShrink: 1 },
  row: {
    minHeight: SPACE.huge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: palette.actionTint },
  badge: { width: BADGE, alignItems: 'center' },
  gap: { flex: 1 },
}));
