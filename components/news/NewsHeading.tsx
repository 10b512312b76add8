import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/metrics';
import { WAITING } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { topicLabel } from '@/lib/byline';
import { ClubBadges } from './ClubBadges';
import { NewsMarks } from './NewsMarks';

interface Props {
  title: string;
  /** Gives the clubs, the category and the marks above the title. */
  item: NewsItem;
  children?: ReactNode;
}

/** On a phone this narrow, the largest title would push the summary out of view. */
const NARROW = 360;

/** The top of an item's page, or an issue's. */
export function NewsHeading({ title, item, children }: Props): ReactElement {
  const narrow = useWindowDimensions().width < NARROW;
  const variant = item.rewriting ? 'heading' : narrow ? 'title' : 'display';
  return (
    <View style={styles.heading}>
      <View style={styles.topic}>
        <ClubBadges clubs={item.clubs} />
        <AppText variant="accent" tone="action">
          {topicLabel(item)}
        </AppText>
        {item.rewriting ? <Tag label={WAITING.mark} /> : <NewsMarks item={item} />}
      </View>
      <AppText role="heading" aria-level={1} variant={variant} english={item.rewriting} selectable>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs + 2 },
  topic: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
