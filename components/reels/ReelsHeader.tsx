import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SavedBanner } from '@/components/shell/SavedBanner';
import { SIZE, SPACE } from '@/constants/metrics';

/** Without the status bar or a banner. */
export const HEADER_HEIGHT = 68;

interface Props extends Pick<ViewProps, 'onLayout'> {
  filter: ReactNode;
  stepper?: ReactNode;
  /** The line under them. */
  children?: ReactNode;
}

/** It lies over the pages and stays still while they move. Swipes pass between its controls. */
export function ReelsHeader({ filter, stepper, children, onLayout }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      testID="reels-header"
      onLayout={onLayout}
      style={[styles.header, { paddingTop: top + SPACE.sm }]}>
      <View style={styles.row}>
        {filter}
        {stepper}
      </View>
      <View style={styles.line}>{children}</View>
      <SavedBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  line: { height: SPACE.md, marginTop: SPACE.xs, marginHorizontal: SPACE.lg, zIndex: 1 },
});
