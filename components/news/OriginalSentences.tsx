import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { DETAIL } from '@/constants/strings/news';
import { themedStyles } from '@/hooks/usePalette';

/** The sentences that the Korean came from, so that a reader can check it. */
export function OriginalSentences({ sentences }: { sentences: string[] }): ReactElement | null {
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  if (sentences.length === 0) return null;
  return (
    <View>
      <Touchable aria-expanded={shown} onPress={() => setShown(!shown)} style={styles.toggle}>
        <AppText variant="accent" tone="action">
          {shown ? DETAIL.hideSentences : DETAIL.showSentences}
        </AppText>
        <Icon name={shown ? 'angle-up' : 'angle-down'} tone="action" />
      </Touchable>
      {shown && (
        <View style={styles.quote}>
          {sentences.map((sentence, index) => (
            <AppText key={index} selectable>
              {sentence}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toggle: {
    minHeight: SIZE.touch,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  quote: {
    gap: SPACE.sm,
    marginBottom: SPACE.md,
    paddingLeft: SPACE.md,
    borderLeftWidth: 3,
    borderLeftColor: palette.track,
  },
}));
