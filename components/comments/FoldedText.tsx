import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/metrics';
import { COMMENTS } from '@/constants/strings/comments';
import { TYPE_SCALE } from '@/constants/typeScale';

const SHOWN_LINES = 8;
/** A text is first drawn with room for one line more. Filling it shows that there is too much. */
const MOST_LINES = { untried: SHOWN_LINES + 1, folded: SHOWN_LINES, unfolded: undefined };

/** A member's text, which takes no more than its share of the screen until the reader asks. */
export function FoldedText({ children }: { children: string }): ReactElement {
  const [state, setState] = useState<keyof typeof MOST_LINES>('untried');
  const tooHigh = (SHOWN_LINES + 0.5) * TYPE_SCALE.body.lineHeight! * PixelRatio.getFontScale();
  return (
    <>
      <AppText
        numberOfLines={MOST_LINES[state]}
        onLayout={({ nativeEvent }) => {
          if (state === 'untried' && nativeEvent.layout.height > tooHigh) setState('folded');
        }}>
        {children}
      </AppText>
      {state === 'folded' && (
        <Touchable onPress={() => setState('unfolded')} style={styles.unfold}>
          <AppText variant="label" tone="action">
            {COMMENTS.unfold}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({ unfold: { minHeight: SIZE.touch, justifyContent: 'center' } });
