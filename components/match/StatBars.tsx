import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RADIUS, SPACE } from '@/constants/metrics';
import { STAT_NAMES } from '@/constants/strings/matches';
import type { Match, MatchStat, Side } from '@/contract/schemas/matches';
import { themedStyles } from '@/hooks/usePalette';

const PERCENTAGES: MatchStat['key'][] = ['possession', 'pass_accuracy'];
const SIDES: Side[] = ['home', 'away'];

function StatRow({ stat, match }: { stat: MatchStat; match: Match }): ReactElement {
  const styles = useStyles();
  const percentage = PERCENTAGES.includes(stat.key);
  const whole = percentage ? 100 : Math.max(1, stat.home + stat.away);
  const figure = (side: Side): string => `${stat[side]}${percentage ? '%' : ''}`;
  const spoken = SIDES.map((side) => `${match[side].shortKo} ${figure(side)}`).join(', ');
  return (
    <View accessible role="img" aria-label={`${STAT_NAMES[stat.key]}: ${spoken}`}>
      <View style={styles.row}>
        <AppText variant="figure" style={styles.fill}>
          {figure('home')}
        </AppText>
        <AppText variant="label" tone="secondary">
          {STAT_NAMES[stat.key]}
        </AppText>
        <AppText variant="figure" style={[styles.fill, styles.right]}>
          {figure('away')}
        </AppText>
      </View>
      <View style={styles.row}>
        {SIDES.map((side) => (
          <View key={side} style={[styles.track, side === 'home' && styles.towardsCentre]}>
            <View
              style={[
                styles.bar,
                stat[side] === Math.max(stat.home, stat.away) && styles.leading,
                { width: `${(stat[side] / whole) * 100}%` },
              ]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

/** The home side is on the left, as on the scoreboard. Green marks the side that has more. */
export function StatBars({ match }: { match: Match }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {match.stats.map((stat) => (
        <StatRow key={stat.key} stat={stat} match={match} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
  right: { textAlign: 'right' },
  track: {
    flex: 1,
    marginTop: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.sunken,
  },
  towardsCentre: { alignItems: 'flex-end' },
  bar: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: palette.secondary },
  leading: { backgroundColor: palette.action },
}));
