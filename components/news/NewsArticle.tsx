import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/metrics';
import { DETAIL, NEWS } from '@/constants/strings/news';
import type { ReadableItem } from '@/hooks/useNewsDetail';
import { splitSummaries } from '@/lib/summary';
import { NewsHeading } from './NewsHeading';
import { NewsImage } from './NewsImage';
import { OriginalSentences } from './OriginalSentences';
import { PosterCard } from './PosterCard';
import { StageTrack } from './StageTrack';

/** An item to read: its title, who posted it, and what it says. */
export function NewsArticle({ item }: { item: ReadableItem }): ReactElement {
  const { lead, more } = splitSummaries(item);
  const onlyMoreIsTranslated = item.detailEngine === 'model' && item.engine !== 'model';
  return (
    <View role="article" style={styles.article}>
      <NewsHeading title={item.titleKo} item={item} />
      <PosterCard item={item} />
      <StageTrack stage={item.transferStage} announced={item.announced} />
      <View style={styles.words}>
        <AppText variant="lead" selectable>
          {lead}
        </AppText>
        {more !== '' && (
          <AppText variant="reading" selectable>
            {more}
          </AppText>
        )}
        <View>
          <AppText variant="small" tone="secondary">
            {more !== '' && onlyMoreIsTranslated && `${DETAIL.moreMachineTranslated} `}
            {NEWS.disclaimer}
          </AppText>
          <OriginalSentences sentences={item.originalSentences ?? []} />
        </View>
      </View>
      <NewsImage item={item} />
    </View>
  );
}

const styles = StyleSheet.create({ article: { gap: SPACE.lg }, words: { gap: SPACE.sm } });
