import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/metrics';
import { ISSUES, NEWS } from '@/constants/strings/news';
import type { IssueCluster } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { dotted, standingLabel } from '@/lib/byline';
import { newestAgo } from '@/lib/time';

interface Props {
  issue: IssueCluster;
  /** Further tags. */
  children?: ReactNode;
}

export function NewerWaiting(): ReactElement {
  return (
    <View style={styles.waiting}>
      <Icon name="hourglass-half" size="small" tone="hot" />
      <AppText variant="tag" tone="hot">
        {ISSUES.newerWaiting}
      </AppText>
    </View>
  );
}

/** How many sources tell the story, where it stands and on whose word, and its newest time. */
export function IssueFacts({ issue, children }: Props): ReactElement {
  const { sourceCount } = issue;
  const time = newestAgo(issue, useNow());
  return (
    <View style={styles.facts}>
      <Tag label={NEWS.sources(sourceCount)} tone={sourceCount > 1 ? 'hot' : 'secondary'} />
      <AppText variant="caption" tone="secondary">
        {dotted(standingLabel(issue), time)}
      </AppText>
      {children}
      {issue.newerWaiting && <NewerWaiting />}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});
