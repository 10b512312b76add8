import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import type { ClubRef } from '@/contract/schemas/common';
import type { Match } from '@/contract/schemas/matches';
import { useSubscription } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { kickoffClock, mayChangeSoon, scoreLabel } from '@/lib/matches';
import { StateBadge } from './StateBadge';

function TeamLine({ club, goals }: { club: ClubRef; goals: number | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.team}>
      {club.badgeUrl ? <ClubBadge club={club} decorative /> : null}
      <AppText variant="strong" style={styles.fill}>
        {club.shortKo}
      </AppText>
      {goals !== null && <AppText variant="figure">{goals}</AppText>}
    </View>
  );
}

export function MatchRow({ match, divided }: { match: Match; divided: boolean }): ReactElement {
  const styles = useStyles();
  const open = useOpen('/match/[id]');
  useSubscription(mayChangeSoon(match, useNow()) ? { matchId: match.id } : null);
  const scored = scoreLabel(match) !== null;
  return (
    <Touchable onPress={() => open(match.id)} style={[styles.row, divided && styles.divided]}>
      <View style={styles.teams}>
        <TeamLine club={match.home} goals={scored ? match.homeScore : null} />
        <TeamLine club={match.away} goals={scored ? match.awayScore : null} />
      </View>
      <View style={styles.state}>
        <AppText variant="label" tone="secondary">
          {kickoffClock(match)}
        </AppText>
        <StateBadge match={match} />
      </View>
    </Touchable>
  );
}

const STATE_WIDTH = 104;

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: SPACE.lg, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  teams: { flex: 1, gap: SPACE.xs },
  team: {
    minHeight: SPACE.xl + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  fill: { flex: 1 },
  state: {
    minWidth: STATE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderLeftWidth: 1,
    borderLeftColor: palette.border,
  },
}));
