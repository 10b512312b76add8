import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACE } from '@/constants/metrics';
import type { Tone } from '@/constants/palettes';
import { FEED } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { useCounts } from '@/hooks/stores/counts';

interface CountProps {
  icon: IconName;
  tone: Tone;
  count: number;
  spoken: (count: number) => string;
}

function Count({ icon, tone, count, spoken }: CountProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={spoken(count)} style={styles.count}>
      <Icon name={icon} size="small" tone={tone} />
      <AppText variant="caption" tone="secondary">
        {count}
      </AppText>
    </View>
  );
}

/** All reactions together, and the comments. A zero is left out. */
export function CardCounts({ item }: { item: NewsItem }): ReactElement {
  const { reactionCounts, commentCount } = useCounts(item);
  const reactions = reactionCounts.like + reactionCounts.fire + reactionCounts.doubt;
  return (
    <View style={styles.counts}>
      <Count icon="fire" tone="hot" count={reactions} spoken={FEED.reactions} />
      <Count icon="comment-o" tone="secondary" count={commentCount} spoken={FEED.comments} />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: SPACE.sm, paddingBottom: 2 },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
