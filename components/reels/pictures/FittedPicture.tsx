import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { NewsItem } from '@/contract/schemas/news';
import { fitPicture } from '@/lib/reels/fitPicture';
import { wordsOf } from '@/lib/reels/words';
import { ReelPicture } from './ReelPicture';

interface Props {
  item: NewsItem;
  width: number;
  height: number;
}

/** An item's picture outside a reel. It never holds the publisher's photograph. */
export function FittedPicture({ item, width, height }: Props): ReactElement {
  const { picture, title } = wordsOf(item);
  const fit = fitPicture(picture, { width, height, fontScale: 1 });
  if (!fit) return <AppText variant="heading">{title}</AppText>;
  return (
    <View style={{ width, height }}>
      <ReelPicture item={item} picture={picture} fit={fit} tracked={false} />
    </View>
  );
}
