import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS, SPACE } from '@/constants/metrics';
import { CANVAS } from '@/constants/reelPicture';
import { SHARE } from '@/constants/strings/reactions';
import { SHARE_PICTURE } from '@/constants/strings/reels';
import type { NewsItem } from '@/contract/schemas/news';
import { shareItem } from '@/hooks/shareItem';
import { showToast } from '@/hooks/stores/toast';
import { themedStyles } from '@/hooks/usePalette';
import { offerPicture } from '@/lib/device/sharePicture';
import { shareText } from '@/lib/shareText';
import { SharePicture } from './SharePicture';

interface Props {
  item: NewsItem;
  visible: boolean;
  onClose: () => void;
}

/** Shows the picture before it is sent, and offers the link alone as well. */
export function ShareSheet({ item, ...sheet }: Props): ReactElement {
  const styles = useStyles();
  const picture = useRef<View>(null);
  const [drawing, setDrawing] = useState(false);
  const width = Math.min(useWindowDimensions().width - 2 * SPACE.lg, CANVAS.width);

  async function sharePicture(): Promise<void> {
    if (!picture.current) return;
    setDrawing(true);
    try {
      const outcome = await offerPicture(picture.current, shareText(item));
      if (outcome === 'saved') showToast(SHARE_PICTURE.saved);
    } catch {
      showToast(SHARE.failed);
    } finally {
      setDrawing(false);
    }
  }

  return (
    <Sheet title={SHARE_PICTURE.title} {...sheet}>
      <View style={styles.buttons}>
        <Button
          label={SHARE_PICTURE.picture}
          icon="picture-o"
          compact
          busy={drawing}
          onPress={sharePicture}
          style={styles.button}
        />
        <Button
          label={SHARE_PICTURE.link}
          icon="link"
          kind="secondary"
          compact
          onPress={() => shareItem(item)}
          style={styles.button}
        />
      </View>
      <View style={styles.preview}>
        <SharePicture ref={picture} item={item} width={width} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));
