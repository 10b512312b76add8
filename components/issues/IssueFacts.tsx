import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import type { IssueCluster } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { dotted, stageLabel } from '@/lib/byline';
import { postedAgo } from '@/lib/time';

interface Props {
  issue: IssueCluster;
  /** Further tags. */
  children?: ReactNode;
}

/** How many sources tell the story, how far it has come, and its newest time. */
export function IssueFacts({ issue, children }: Props): ReactElement {
  const { latest, latestAt, sourceCount } = issue;
  const postedDateOnly = latest.postedDateOnly && latest.postedAt === latestAt;
  const time = postedAgo({ postedAt: latestAt, postedDateOnly }, useNow());
  return (
    <View style={styles.facts}>
      <Tag label={NEWS.sources(sourceCount)} tone={sourceCount > 1 ? 'hot' : 'secondary'} />
      {children}
      <AppText variant="caption" tone="secondary">
        {dotted(stageLabel(latest), time)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
