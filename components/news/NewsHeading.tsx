import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/metrics';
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

/** The top of an item's page, or an issue's. */
export function NewsHeading({ title, item, children }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.topic}>
        <ClubBadges clubs={item.clubs} />
        <AppText variant="accent" tone="action">
          {topicLabel(item)}
        </AppText>
        <NewsMarks item={item} />
      </View>
      <AppText role="heading" aria-level={1} variant="display" selectable>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
  topic: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
