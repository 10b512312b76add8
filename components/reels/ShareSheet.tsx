import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { RADIUS, SPACE } from '@/constants/metrics';
import { SHARED_WIDTH } from '@/constants/reelPicture';
import { DETAIL } from '@/constants/strings/news';
import { SHARE } from '@/constants/strings/reactions';
import { SHARE_PICTURE } from '@/constants/strings/reels';
import type { NewsItem } from '@/contract/schemas/news';
import { shareItem } from '@/hooks/shareItem';
import { showToast } from '@/hooks/stores/toast';
import { themedStyles } from '@/hooks/usePalette';
import { useTrueItem } from '@/hooks/useTrueItems';
import { offerPicture } from '@/lib/device/sharePicture';
import { shareText, type SharedIssue } from '@/lib/shareText';
import { SharePicture } from './SharePicture';

interface Shared {
  item: NewsItem;
  /** Shares this issue's page, under the picture of `item`, its deciding report. */
  issue?: SharedIssue;
}

function ShareChoices({ item, issue }: Shared): ReactElement {
  const styles = useStyles();
  const picture = useRef<View>(null);
  const [drawing, setDrawing] = useState(false);
  const width = Math.min(useWindowDimensions().width - 2 * SPACE.lg, SHARED_WIDTH);

  async function sharePicture(): Promise<void> {
    if (!picture.current) return;
    setDrawing(true);
    try {
      const outcome = await offerPicture(picture.current, shareText(item, issue));
      if (outcome === 'saved') showToast(SHARE_PICTURE.saved);
    } catch {
      showToast(SHARE.failed);
    } finally {
      setDrawing(false);
    }
  }

  return (
    <>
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
          onPress={() => shareItem(item, issue)}
          style={styles.button}
        />
      </View>
      <View style={styles.preview}>
        <SharePicture ref={picture} item={item} sourceCount={issue?.sourceCount} width={width} />
      </View>
    </>
  );
}

interface Props extends Shared {
  visible: boolean;
  onClose: () => void;
}

/** Shows the picture before it is sent, and offers the link alone as well. Both follow corrections. */
export function ShareSheet({ item, issue, ...sheet }: Props): ReactElement {
  const current = useTrueItem(item);
  return (
    <Sheet title={issue ? SHARE_PICTURE.issueTitle : SHARE_PICTURE.title} {...sheet}>
      {current ? (
        <ShareChoices item={current} issue={issue} />
      ) : (
        <EmptyState icon="eye-slash" title={DETAIL.withdrawn} />
      )}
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
