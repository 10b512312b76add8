import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RADIUS, SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { themedStyles } from '@/hooks/usePalette';

const CARDS = [0, 1, 2];
const LINE_WIDTHS = ['40%', '85%', '100%', '60%'] as const;

/** The outline of cards that are on their way. */
export function CardSkeletons(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={COMMON.loading} style={styles.stack}>
      {CARDS.map((card) => (
        <Card key={card} style={styles.stack}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { gap: SPACE.md },
  line: { height: SPACE.lg, borderRadius: RADIUS.small, backgroundColor: palette.sunken },
}));
