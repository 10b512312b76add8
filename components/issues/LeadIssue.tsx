import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Byline } from '@/components/news/Byline';
import { ClubBadges } from '@/components/news/ClubBadges';
import { NewsMarks } from '@/components/news/NewsMarks';
import { StageTrack } from '@/components/news/StageTrack';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { ISSUES, NEWS } from '@/constants/strings/news';
import type { IssueCluster } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { dotted, standingLabel } from '@/lib/byline';
import { newestAgo } from '@/lib/time';
import { NewerWaiting } from './IssueFacts';

/** The top issue, told by the report of its deciding development. */
export function LeadIssue({ issue }: { issue: IssueCluster }): ReactElement {
  const styles = useStyles();
  const { hotTint, card } = usePalette();
  const open = useOpen('/clusters/[id]');
  const { item, sourceCount } = issue.deciding;
  const now = useNow();
  const standing = dotted(
    sourceCount < issue.sourceCount && standingLabel(issue),
    issue.latest.id !== item.id && ISSUES.latest(newestAgo(issue, now)),
  );
  return (
    <Card role="article" flush style={styles.card}>
      <LinearGradient
        colors={[hotTint, card]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.55, y: 0.55 }}
        style={StyleSheet.absoluteFill}
      />
      <Touchable onPress={() => open(issue.id)} style={styles.story}>
        <View style={styles.top}>
          <AppText variant="figureLarge" tone="hot">
            1
          </AppText>
          <View style={styles.tags}>
            <Tag label={NEWS.sources(issue.sourceCount)} tone="hot" icon="fire" />
            <NewsMarks item={item} />
          </View>
          <ClubBadges clubs={item.clubs} size={40} />
        </View>
        {standing !== '' && (
          <AppText variant="accent" tone="hot" style={styles.standing}>
            {standing}
          </AppText>
        )}
        <AppText variant="title">{issue.titleKo}</AppText>
        <AppText tone="secondary" style={styles.summary}>
          {item.summaryKo}
        </AppText>
        <StageTrack item={item} />
        {issue.newerWaiting && <NewerWaiting />}
      </Touchable>
      <View style={styles.byline}>
        <Byline item={item} otherSources={sourceCount - 1} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: RADIUS.lead, borderColor: palette.hotBorder },
  story: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  standing: { marginBottom: -SPACE.sm },
  summary: { marginBottom: SPACE.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  byline: {
    marginHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
