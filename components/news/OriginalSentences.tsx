import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { SPACE } from '@/constants/metrics';
import { DETAIL } from '@/constants/strings/news';
import { themedStyles } from '@/hooks/usePalette';

interface Props {
  sentences: string[];
  /** At the other end of the toggle's line. */
  trailing: ReactNode;
}

/** The sentences that the Korean came from, so that a reader can check it. */
export function OriginalSentences({ sentences, trailing }: Props): ReactElement {
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  return (
    <View>
      <View style={styles.line}>
        <View>
          {sentences.length > 0 && (
            <TextButton
              label={shown ? DETAIL.hideSentences : DETAIL.showSentences}
              icon={shown ? 'angle-up' : 'angle-down'}
              aria-expanded={shown}
              onPress={() => setShown(!shown)}
            />
          )}
        </View>
        {trailing}
      </View>
      {shown && (
        <View style={styles.quote}>
          {sentences.map((sentence, index) => (
            <AppText key={index} english selectable>
              {sentence}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  quote: {
    gap: SPACE.sm,
    marginBottom: SPACE.md,
    paddingLeft: SPACE.md,
    borderLeftWidth: 3,
    borderLeftColor: palette.track,
  },
}));
