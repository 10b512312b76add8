import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StageTrack } from '@/components/news/StageTrack';
import { SPACE } from '@/constants/metrics';
import { PICTURE } from '@/constants/reelPicture';
import { paintOfPicture, type Picture } from '@/contract/picture';
import type { NewsItem } from '@/contract/schemas/news';
import type { PictureFit } from '@/lib/reels/fitPicture';
import { Caption } from './Caption';
import { Emblem } from './Emblem';
import { Panel } from './Panel';

interface Props {
  item: NewsItem;
  picture: Picture;
  fit: PictureFit;
  tracked: boolean;
  photo?: ReactNode;
  /** The picture's words, where they hold links. */
  words?: ReactNode;
}

/** It stands for the title, and a screen reader hears the title in its place. */
export function ReelPicture({ item, picture, fit, tracked, photo, words }: Props): ReactElement {
  const paint = paintOfPicture(picture);
  return (
    <Panel
      testID={`picture-${picture.kind}`}
      club={picture.club}
      halted={picture.halted}
      style={styles.grows}>
      {photo}
      <View style={[styles.grows, { padding: fit.padding }]}>
        <View
          accessible
          role="heading"
          aria-level={2}
          aria-label={item.titleKo}
          style={[
            styles.grows,
            fit.emblemHeight > 0 ? styles.apart : styles.centred,
            { gap: PICTURE.gap * fit.scale },
          ]}>
          {fit.emblemHeight > 0 && <Emblem emblem={picture.emblem} fit={fit} ink={paint.ink} />}
          <Caption picture={picture} fit={fit} paint={paint} words={words} />
        </View>
        {tracked && (
          <View style={styles.track}>
            <StageTrack item={item} ink={paint.ink} />
          </View>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1, flexShrink: 1 },
  apart: { justifyContent: 'space-between' },
  centred: { justifyContent: 'center' },
  track: { marginTop: SPACE.md, marginBottom: -2 },
});
