import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACE } from '@/constants/metrics';
import { PITCH } from '@/constants/pitch';
import { EVENT_NAMES, MATCH_DETAIL } from '@/constants/strings/matches';
import type { Match, MatchEvent } from '@/contract/schemas/matches';
import { themedStyles } from '@/hooks/usePalette';
import { dotted } from '@/lib/byline';
import { minuteLabel } from '@/lib/matches';

const MARKS: Record<MatchEvent['type'], { name: IconName; color?: string }> = {
  goal: { name: 'futbol-o' },
  penalty_goal: { name: 'futbol-o' },
  own_goal: { name: 'futbol-o' },
  missed_penalty: { name: 'times' },
  goal_disallowed: { name: 'ban' },
  yellow_card: { name: 'square', color: PITCH.yellowCard },
  red_card: { name: 'square', color: PITCH.redCard },
  substitution: { name: 'exchange' },
};
const GOALS: MatchEvent['type'][] = ['goal', 'penalty_goal', 'own_goal'];

/** A substitution leads with who comes on. */
function wordsFor({ type, player, secondPlayer }: MatchEvent): [string, string] {
  const kind = EVENT_NAMES[type];
  if (type === 'substitution') {
    const cameOff = player && MATCH_DETAIL.cameOff(player);
    return [secondPlayer ?? kind, dotted(secondPlayer && kind, cameOff)];
  }
  const assist = type === 'goal' && secondPlayer && MATCH_DETAIL.assist(secondPlayer);
  return player ? [player, dotted(kind, assist)] : [kind, ''];
}

/** Newest first. */
export function Timeline({ match }: { match: Match }): ReactElement {
  const styles = useStyles();
  const rows = match.events.map((event, index) => {
    const [who, what] = wordsFor(event);
    const goal = GOALS.includes(event.type);
    const club = match[event.side];
    return (
      <View key={index} role="listitem" accessible style={[styles.row, goal && styles.goal]}>
        <AppText variant="figureSmall" tone={goal ? 'ink' : 'secondary'} style={styles.minute}>
          {minuteLabel(event.minute, event.addedMinute)}
        </AppText>
        <View style={styles.mark}>
          <Icon {...MARKS[event.type]} tone={goal ? 'action' : 'secondary'} />
        </View>
        <View style={styles.words}>
          <AppText variant={goal ? 'strong' : 'body'}>{who}</AppText>
          <AppText variant="caption" tone="secondary">
            {dotted(!club.badgeUrl && club.shortKo, what)}
          </AppText>
        </View>
        {club.badgeUrl ? <ClubBadge club={club} /> : null}
      </View>
    );
  });
  return (
    <Card flush role="list">
      {rows.reverse()}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  goal: { backgroundColor: palette.actionTint },
  minute: { minWidth: SPACE.xxl },
  mark: { width: SPACE.xl, alignItems: 'center' },
  words: { flex: 1 },
}));
