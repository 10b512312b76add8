import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NewsMarks } from '@/components/news/NewsMarks';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { CATEGORY_NAMES, NEWS } from '@/constants/strings/news';
import { REELS, STEPS } from '@/constants/strings/reels';
import type { NewsItem } from '@/contract/schemas/news';
import { dotted } from '@/lib/byline';

const ROW_HEIGHT = 24;

function Way({
  text,
  icon,
  ...button
}: TouchableProps & { text: string; icon: IconName }): ReactElement {
  return (
    <Touchable {...button} style={styles.way}>
      <AppText variant="accent" tone="secondary">
        {text}
      </AppText>
      <Icon name={icon} tone="secondary" />
    </Touchable>
  );
}

interface Props {
  item: NewsItem;
  change: string | null;
  /** The picture already says HERE WE GO. */
  drawn: boolean;
  /** Leaves out what the card can do without. */
  narrow: boolean;
  sample: boolean;
  /** The way to the earlier steps, on a card with no room for a row of its own. */
  steps: { count: number; onSteps: () => void } | undefined;
  onMore: () => void;
}

/** Above the summary: what has changed or what it is about, its marks, and the ways to more. */
export function ReelKicker(props: Props): ReactElement {
  const { item, change, drawn, narrow, sample, steps, onMore } = props;
  const { sourceCount } = item.development;
  return (
    <View style={styles.row}>
      <View style={styles.marks}>
        {(change || !narrow) && (
          <AppText variant="accent" tone="action" style={styles.shrinks}>
            {change || CATEGORY_NAMES[item.category]}
          </AppText>
        )}
        <NewsMarks item={narrow || drawn ? { ...item, hereWeGo: false } : item} />
        {sample && <Tag label={REELS.sample} />}
      </View>
      {steps && (
        <Way
          text={STEPS.brief(steps.count)}
          icon="history"
          aria-label={dotted(STEPS.brief(steps.count), STEPS.show)}
          onPress={steps.onSteps}
        />
      )}
      <Way
        text={sourceCount > 1 ? NEWS.sources(sourceCount) : REELS.more}
        icon="angle-right"
        onPress={onMore}
      />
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
    columnGap: SPACE.xs + 2,
    rowGap: 2,
  },
  shrinks: { flexShrink: 1 },
  // A full-size target that takes only a line's height from the card.
  way: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    marginVertical: (ROW_HEIGHT - SIZE.touch) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
