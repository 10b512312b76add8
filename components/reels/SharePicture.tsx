import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { NewsMarks } from '@/components/news/NewsMarks';
import { SampleNote } from '@/components/shell/SampleNote';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { NEWS } from '@/constants/strings/news';
import { TIME } from '@/constants/strings/time';
import { paintOfPicture } from '@/contract/picture';
import type { NewsItem } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf, dotted } from '@/lib/byline';
import { wordsOf } from '@/lib/reels/words';
import { koreanDateTime, postedExactly } from '@/lib/time';
import { FittedPicture } from './pictures/FittedPicture';
import { ReelGround } from './ReelGround';

const PICTURE_HEIGHT = 280;

interface Props {
  ref: Ref<View>;
  item: NewsItem;
  /** Of the issue, when that is what is shared. */
  sourceCount: number | undefined;
  width: number;
}

/** A reel as it is passed on. It outlives the moment, so its time is a date, and it names its source. */
export function SharePicture({ ref, item, sourceCount = 0, width }: Props): ReactElement {
  const styles = useStyles();
  const { name, outlet, cited, via } = creditOf(item);
  const { picture, summary } = wordsOf(item);
  const now = useNow();
  return (
    <View ref={ref} collapsable={false} testID="share-picture" style={[styles.card, { width }]}>
      <ReelGround color={paintOfPicture(picture).fill} />
      <View style={styles.marks}>
        <AppText variant="accent" style={styles.fill}>
          {COMMON.appName}
        </AppText>
        <NewsMarks item={{ ...item, hereWeGo: item.hereWeGo && !picture.banner }} />
        {sourceCount > 1 && <Tag label={NEWS.sources(sourceCount)} />}
      </View>
      <FittedPicture item={item} width={width - 2 * SPACE.lg} height={PICTURE_HEIGHT} />
      {summary && <AppText>{summary}</AppText>}
      <View style={styles.credit}>
        <AppText variant="label">{dotted(name, outlet, cited, via)}</AppText>
        <AppText variant="small" tone="secondary">
          {item.postedAt && !item.postedDateOnly
            ? TIME.postedAt(koreanDateTime(item.postedAt, now))
            : postedExactly(item, now)}
        </AppText>
        {/* Whole, however long: a picture has no other way to its original. */}
        <AppText testID="share-address" variant="small" tone="action">
          {`${NEWS.original}\u00A0${item.originalUrl.replace(/^https?:\/\/(www\.)?/, '')}`}
        </AppText>
      </View>
      <SampleNote />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.sm, padding: SPACE.lg, backgroundColor: palette.ground },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  fill: { flexGrow: 1 },
  credit: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: palette.track },
}));
