import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { useToast } from '@/hooks/stores/toast';
import { themedStyles } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { TopLayer } from './TopLayer';

/** Draws `showToast`'s message near the top, where no keyboard or sheet covers it. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const message = useToast((toast) => toast.message);
  if (!message) return null;
  return (
    <TopLayer>
      <View style={[styles.place, { top: top + SPACE.md }]}>
        <View role="alert" style={styles.toast}>
          <AppText variant="label" tone="onFill" centered>
            {message}
          </AppText>
        </View>
      </View>
    </TopLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
    // Above react-native-web's modals, which sit at 9999.
    zIndex: 10_000,
  },
  toast: {
    maxWidth: SIZE.column,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.ink,
  },
}));
