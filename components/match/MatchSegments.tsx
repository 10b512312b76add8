import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/metrics';
import { MATCH_DETAIL, SEGMENTS } from '@/constants/strings/matches';
import type { Match } from '@/contract/schemas/matches';
import { themedStyles } from '@/hooks/usePalette';
import { Chat } from './Chat';
import { Lineups } from './Lineups';
import { Note } from './Note';
import { StatBars } from './StatBars';
import { Timeline } from './Timeline';

type Segment = keyof typeof SEGMENTS;

function SegmentBody({ segment, match }: { segment: Segment; match: Match }): ReactElement {
  const toCome = match.status === 'scheduled' && !match.resultPending;
  switch (segment) {
    case 'score':
      if (match.events.length > 0) return <Timeline match={match} />;
      return <Note>{toCome ? MATCH_DETAIL.eventsToCome : MATCH_DETAIL.noEvents}</Note>;
    case 'lineups':
      if (match.lineups.length > 0) return <Lineups match={match} />;
      return <Note>{toCome ? MATCH_DETAIL.lineupsToCome : MATCH_DETAIL.noLineups}</Note>;
    case 'stats':
      if (match.stats.length > 0) return <StatBars match={match} />;
      return <Note>{toCome ? MATCH_DETAIL.statsToCome : MATCH_DETAIL.noStats}</Note>;
    case 'chat':
      return <Chat match={match} />;
  }
}

export function MatchSegments({ match }: { match: Match }): ReactElement {
  const styles = useStyles();
  const [shown, show] = useState<Segment>('score');
  return (
    <>
      <View role="tablist" aria-label={MATCH_DETAIL.segments} style={styles.tabs}>
        {(Object.keys(SEGMENTS) as Segment[]).map((segment) => (
          <Touchable
            key={segment}
            role="tab"
            aria-selected={segment === shown}
            onPress={() => show(segment)}
            style={[styles.tab, segment === shown && styles.shown]}>
            <AppText variant="strong" tone={segment === shown ? 'action' : 'secondary'}>
              {SEGMENTS[segment]}
            </AppText>
          </Touchable>
        ))}
      </View>
      <SegmentBody segment={shown} match={match} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: palette.border,
  },
  shown: { borderBottomColor: palette.action },
}));
