import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { SPACE } from '@/constants/metrics';
import { OPENING } from '@/constants/strings/reels';
import type { Match } from '@/contract/schemas/matches';
import { useOpen } from '@/hooks/useOpen';
import { dotted } from '@/lib/byline';
import { kickoffClock, scoreLabel } from '@/lib/matches';
import { koreanDay } from '@/lib/time';

/** With the gap under it. */
export const FIXTURE_HEIGHT = 80;
const BADGE = 30;

/** A result, or a match to come, that opens its page. */
export function FixtureCard({ match }: { match: Match }): ReactElement {
  const open = useOpen('/match/[id]');
  const { home, away, status } = match;
  const score = scoreLabel(match);
  const kind = status === 'live' ? OPENING.inPlay : score ? OPENING.lastResult : OPENING.nextMatch;
  return (
    <Card onPress={() => open(match.id)} flush style={styles.card}>
      <AppText variant="tag" tone={status === 'live' ? 'danger' : 'secondary'} centered>
        {dotted(kind, koreanDay(match.kickoffAt))}
      </AppText>
      <View style={styles.sides}>
        <AppText variant="strong" numberOfLines={1} style={styles.home}>
          {home.shortKo}
        </AppText>
        <ClubBadge club={home} size={BADGE} decorative />
        <AppText
          variant={score || !match.kickoffDateOnly ? 'figure' : 'tag'}
          centered
          style={styles.middle}>
          {score ?? kickoffClock(match)}
        </AppText>
        <ClubBadge club={away} size={BADGE} decorative />
        <AppText variant="strong" numberOfLines={1} style={styles.away}>
          {away.shortKo}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.sm + 1, paddingHorizontal: SPACE.sm },
  sides: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  middle: { minWidth: SPACE.huge + SPACE.sm },
  home: { flex: 1, textAlign: 'right' },
  away: { flex: 1 },
});
