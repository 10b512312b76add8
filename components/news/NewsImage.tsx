import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { RADIUS } from '@/constants/metrics';
import { DETAIL } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { themedStyles } from '@/hooks/usePalette';
import { serverUrl } from '@/lib/api/address';

/** The post's picture, through our server. One that cannot be loaded leaves no gap. */
export function NewsImage({ item }: { item: NewsItem }): ReactElement | null {
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  if (!item.imageUrl || failed) return null;
  return (
    <Image
      source={serverUrl(item.imageUrl)}
      accessible
      accessibilityLabel={DETAIL.image(item.sourceName)}
      onError={() => setFailed(true)}
      style={styles.image}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  image: { aspectRatio: 16 / 9, borderRadius: RADIUS.card, backgroundColor: palette.sunken },
}));
