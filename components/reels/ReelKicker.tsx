import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewsMarks } from '@/components/news/NewsMarks';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { REELS } from '@/constants/strings/reels';
import { topicLabel } from '@/lib/byline';
import type { Reel } from '@/lib/reels/catchUp';

const ROW_HEIGHT = 24;

interface Props {
  reel: Reel;
  /** Leaves out what the card can do without. */
  narrow: boolean;
  sample: boolean;
  onMore: () => void;
}

/** Above the title: how the story has moved or what it is about, and the way to more of it. */
export function ReelKicker({ reel: { item, moved }, narrow, sample, onMore }: Props): ReactElement {
  const lead = narrow ? moved : moved ? REELS.since(moved) : topicLabel(item);
  const more = item.sourceCount > 1 ? NEWS.sources(item.sourceCount) : REELS.more;
  return (
    <View style={styles.row}>
      <View style={styles.marks}>
        {lead && (
          <AppText variant="accent" tone="action" style={styles.shrinks}>
            {lead}
          </AppText>
        )}
        <NewsMarks item={narrow ? { ...item, hereWeGo: false } : item} />
        {sample && <Tag label={REELS.sample} />}
      </View>
      <Touchable onPress={onMore} style={styles.more}>
        <AppText variant="accent" tone="secondary">
          {more}
        </AppText>
        <Icon name="angle-right" tone="secondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  marks: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.xs,
  },
  shrinks: { flexShrink: 1 },
  // A full-size target that takes only a line's height from the card.
  more: {
    minHeight: SIZE.touch,
    marginVertical: (ROW_HEIGHT - SIZE.touch) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
