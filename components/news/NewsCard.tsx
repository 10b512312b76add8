import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import { DETAIL, FEED, NEWS } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { useOpen } from '@/hooks/useOpen';
import { kindLabel } from '@/lib/byline';
import { Byline } from './Byline';
import { CardCounts } from './CardCounts';
import { ClubBadges } from './ClubBadges';
import { NewsMarks } from './NewsMarks';

interface Props {
  item: NewsItem;
  /** Under an issue's own summary: the title alone, and no count of sources. */
  brief?: boolean;
  /** It came with the reader's latest tap on the pill. */
  arrived?: boolean;
  /** The item's repeats, which then stand for its count of sources. */
  children?: ReactNode;
}

/** An item in a list. It leads with who posted it, when, and the link to the original. */
export const NewsCard = memo(function NewsCard(props: Props): ReactElement {
  const { item, brief, arrived, children } = props;
  const open = useOpen('/news/[id]');
  const { sourceCount, firstItemId } = item.development;
  return (
    <Card role="article" style={REPORT_CARD.card}>
      <Byline item={item} dense />
      <Touchable onPress={() => open(item.id)} style={REPORT_CARD.story}>
        <AppText variant={brief ? 'strong' : 'heading'}>{item.titleKo}</AppText>
        {!brief && (
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {item.summaryKo}
          </AppText>
        )}
        <View style={styles.foot}>
          <View style={[REPORT_CARD.tags, styles.fill]}>
            <ClubBadges clubs={item.clubs} size={22} />
            {arrived && <Tag label={FEED.arrived} tone="hot" />}
            <Tag
              label={kindLabel(item)}
              tone={item.category === 'transfer' ? 'action' : 'secondary'}
            />
            {firstItemId === item.id && <Tag label={DETAIL.firstReport} tone="action" />}
            <NewsMarks item={item} />
            {!brief && !children && sourceCount > 1 && <Tag label={NEWS.sources(sourceCount)} />}
          </View>
          <CardCounts item={item} />
        </View>
      </Touchable>
      {children}
    </Card>
  );
});

/** Also the shape of a report that waits for its Korean. */
export const REPORT_CARD = StyleSheet.create({
  card: { paddingHorizontal: SPACE.md + 2, paddingTop: 0, paddingBottom: 0 },
  story: { gap: 2, marginTop: -SPACE.xs, paddingBottom: SPACE.sm + 2 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  fill: { flex: 1 },
});
