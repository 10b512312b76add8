import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordLine } from '@/components/lookup/RecordLine';
import { SubjectLinks } from '@/components/lookup/SubjectLinks';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { FeeInWon } from '@/components/won/FeeInWon';
import { SPACE } from '@/constants/metrics';
import { DETAIL, NEWS } from '@/constants/strings/news';
import type { ReadableItem } from '@/hooks/useNewsDetail';
import { creditOf } from '@/lib/byline';
import { splitSummaries } from '@/lib/summary';
import { NewsHeading } from './NewsHeading';
import { NewsImage } from './NewsImage';
import { OriginalSentences } from './OriginalSentences';
import { PosterCredit } from './PosterCredit';
import { StageTrack } from './StageTrack';
import { TranslationReport } from './TranslationReport';

function Korean({ item }: { item: ReadableItem }): ReactElement {
  const { lead, more } = splitSummaries(item);
  const onlyMoreIsTranslated = item.detailEngine === 'model' && item.engine !== 'model';
  return (
    <>
      <AppText variant="lead" selectable>
        {lead}
      </AppText>
      {more !== '' && (
        <AppText variant="reading" selectable>
          {more}
        </AppText>
      )}
      {item.fee && <FeeInWon fee={item.fee} />}
      <StageTrack item={item} />
      <SubjectLinks {...item} />
      <NewsImage item={item} />
      <View>
        <AppText variant="small" tone="secondary">
          {more !== '' && onlyMoreIsTranslated && `${DETAIL.moreMachineTranslated} `}
          {NEWS.disclaimer}
        </AppText>
        <OriginalSentences
          sentences={item.originalSentences ?? []}
          trailing={<TranslationReport itemId={item.id} />}
        />
      </View>
    </>
  );
}

/** An item to read: its title, who posted it, and what it says. */
export function NewsArticle({ item }: { item: ReadableItem }): ReactElement {
  const { rewriting, titleKo, originalTitle = '' } = item;
  const { poster } = creditOf(item);
  return (
    <View role="article" style={styles.article}>
      <NewsHeading title={rewriting ? originalTitle : titleKo} item={item} />
      <PosterCredit item={item}>{poster && <RecordLine posterId={poster.id} />}</PosterCredit>
      {rewriting ? (
        <Notice icon="hourglass-half" title={DETAIL.rewriting} detail={DETAIL.rewritingHint} />
      ) : (
        <Korean item={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ article: { gap: SPACE.md } });
