import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetScrollView } from './sheetParts';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** The reader dismissed it. Set `visible` to false. */
  onClose: () => void;
  /** It has left the screen, for whatever reason: the moment to focus a field or open another. */
  onClosed?: () => void;
  /**
   * Takes most of the screen, and leaves padding and scrolling (`SheetScrollView`) to its children.
   * Otherwise it is as high as its children, and pads and scrolls them.
   */
  tall?: boolean;
  children: ReactNode;
}

export const TALL_SHEET = '80%';

/** What a sheet holds, on every platform. */
export function SheetContent({ title, onClose, tall, children }: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const heading = (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.fill}>
        {title}
      </AppText>
      <IconButton icon="close" label={COMMON.close} tone="secondary" onPress={() => onClose()} />
    </View>
  );
  if (tall) {
    return (
      <View style={[styles.fill, { paddingBottom: bottom }]}>
        {heading}
        {children}
      </View>
    );
  }
  return (
    <SheetScrollView keyboardShouldPersistTaps="handled">
      {heading}
      <View style={[styles.body, { paddingBottom: bottom + SPACE.xl }]}>{children}</View>
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
