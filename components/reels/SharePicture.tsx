import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { NewsMarks } from '@/components/news/NewsMarks';
import { SampleNote } from '@/components/shell/SampleNote';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/metrics';
import { CANVAS } from '@/constants/reelPicture';
import { COMMON } from '@/constants/strings/common';
import { NEWS } from '@/constants/strings/news';
import { TIME } from '@/constants/strings/time';
import type { NewsItem } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { useReelLook } from '@/hooks/useReelLook';
import { creditOf, dotted, kindLabel } from '@/lib/byline';
import { koreanDateTime, postedExactly } from '@/lib/time';
import { ReelPicture } from './pictures/ReelPicture';
import { ReelGround } from './ReelGround';

const PICTURE_HEIGHT = CANVAS.height * 0.7;
/** An address longer than this is mostly tracking; the copied text still links to it. */
const ADDRESS_LINES = 3;

interface Props {
  ref: Ref<View>;
  item: NewsItem;
  width: number;
}

/** A reel as it is passed on. It outlives the moment, so its time is a date, and it names its source. */
export function SharePicture({ ref, item, width }: Props): ReactElement {
  const styles = useStyles();
  const look = useReelLook(item);
  const { name, outlet, cited } = creditOf(item);
  const now = useNow();
  return (
    <View ref={ref} collapsable={false} testID="share-picture" style={[styles.card, { width }]}>
      <ReelGround look={look} />
      <View style={styles.marks}>
        <AppText variant="accent" style={styles.fill}>
          {COMMON.appName}
        </AppText>
        <NewsMarks item={item} />
        <AppText variant="accent" tone="action">
          {kindLabel(item)}
        </AppText>
      </View>
      <View style={styles.picture}>
        <ReelPicture
          item={item}
          look={look}
          width={width - 2 * SPACE.lg}
          height={PICTURE_HEIGHT}
          ownArtOnly
        />
      </View>
      <AppText variant="heading">{item.titleKo}</AppText>
      <AppText variant="caption" tone="secondary">
        {item.summaryKo}
      </AppText>
      <View style={styles.credit}>
        <AppText variant="label">{dotted(name, outlet, cited)}</AppText>
        <AppText variant="small" tone="secondary">
          {item.postedAt && !item.postedDateOnly
            ? TIME.postedAt(koreanDateTime(item.postedAt, now))
            : postedExactly(item, now)}
        </AppText>
        <AppText variant="small" tone="action" numberOfLines={ADDRESS_LINES}>
          {`${NEWS.original}\u00A0${item.originalUrl.replace(/^https?:\/\/(www\.)?/, '')}`}
        </AppText>
      </View>
      <SampleNote />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.xs, padding: SPACE.lg, backgroundColor: palette.ground },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  fill: { flexGrow: 1 },
  picture: { alignItems: 'center', marginVertical: SPACE.sm },
  credit: {
    marginTop: SPACE.sm,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.track,
  },
}));
