import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/metrics';
import { NEWS, STAGE_NAMES } from '@/constants/strings/news';
import type { IssueCluster } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/byline';
import { postedAgo } from '@/lib/time';

/** How many sources tell the story, how far it has come, and its newest time. */
export function IssueFacts({ issue }: { issue: IssueCluster }): ReactElement {
  const { latest, latestAt, sourceCount } = issue;
  const postedDateOnly = latest.postedDateOnly && latest.postedAt === latestAt;
  const time = postedAgo({ postedAt: latestAt, postedDateOnly }, useNow());
  return (
    <View style={styles.facts}>
      <Tag label={NEWS.sources(sourceCount)} tone={sourceCount > 1 ? 'hot' : 'secondary'} />
      <AppText variant="caption" tone="secondary">
        {dotted(latest.transferStage !== 'none' && STAGE_NAMES[latest.transferStage], time)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
