import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { useToast } from '@/hooks/stores/toast';
import { themedStyles } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { TopLayer } from './TopLayer';

/** Draws a passing message near the top, where no keyboard or sheet covers it. */
export function AboveScreens({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <TopLayer>
      <View style={[styles.place, { top: top + SPACE.md }]}>{children}</View>
    </TopLayer>
  );
}

/** Draws `showToast`'s message. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const message = useToast((toast) => toast.message);
  if (!message) return null;
  return (
    <AboveScreens>
      <View role="alert" style={styles.toast}>
        <AppText variant="label" tone="onFill" centered>
          {message}
        </AppText>
      </View>
    </AboveScreens>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
    // Above react-native-web's modals, which sit at 9999.
    zIndex: 10_000,
  },
  toast: {
    pointerEvents: 'none',
    maxWidth: SIZE.column,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.ink,
  },
}));
