import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { SPACE } from '@/constants/metrics';
import { MATCHES } from '@/constants/strings/matches';
import type { ClubRef } from '@/contract/schemas/common';
import type { Match } from '@/contract/schemas/matches';
import { dotted } from '@/lib/byline';
import { kickoffClock, scoreLabel } from '@/lib/matches';
import { koreanDay } from '@/lib/time';
import { StateBadge } from './StateBadge';

function Team({ club }: { club: ClubRef }): ReactElement {
  return (
    <View style={styles.team}>
      {club.badgeUrl ? <ClubBadge club={club} size={SPACE.huge} decorative /> : null}
      <AppText variant="strong" centered>
        {club.shortKo}
      </AppText>
    </View>
  );
}

export function Scoreboard({ match }: { match: Match }): ReactElement {
  const score = scoreLabel(match);
  return (
    <Card style={styles.card}>
      <AppText variant="caption" tone="secondary" centered>
        {dotted(koreanDay(match.kickoffAt), kickoffClock(match))}
      </AppText>
      <View accessible role="heading" aria-level={1} style={styles.row}>
        <Team club={match.home} />
        <View style={styles.middle}>
          <AppText
            aria-live="polite"
            variant="figureLarge"
            maxFontSizeMultiplier={1.2}
            tone={score ? 'ink' : 'secondary'}>
            {score ?? MATCHES.versus}
          </AppText>
          <StateBadge match={match} />
        </View>
        <Team club={match.away} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.xs },
  team: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  middle: { alignItems: 'center' },
});
