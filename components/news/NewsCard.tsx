import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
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
}

/** An item in a list. It leads with who posted it, when, and the link to the original. */
export const NewsCard = memo(function NewsCard({ item, brief }: Props): ReactElement {
  const open = useOpen('/news/[id]');
  return (
    <Card role="article" style={styles.card}>
      <Byline item={item} />
      <Touchable onPress={() => open(item.id)} style={styles.story}>
        <AppText variant="heading">{item.titleKo}</AppText>
        {!brief && <AppText tone="secondary">{item.summaryKo}</AppText>}
        <View style={styles.foot}>
          <View style={styles.tags}>
            <ClubBadges clubs={item.clubs} />
            <Tag
              label={kindLabel(item)}
              tone={item.category === 'transfer' ? 'action' : 'secondary'}
            />
            <NewsMarks item={item} />
            {!brief && item.sourceCount > 1 && <Tag label={NEWS.sources(item.sourceCount)} />}
          </View>
          <CardCounts item={item} />
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  story: { gap: SPACE.xs },
  foot: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, marginTop: SPACE.xs },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
});
