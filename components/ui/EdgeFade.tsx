import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/usePalette';

/** Fades the right edge of a row that scrolls on beneath its neighbour. */
export function EdgeFade(): ReactElement {
  const { ground } = usePalette();
  return (
    <LinearGradient
      colors={[`${ground}00`, ground]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.edge}
    />
  );
}

const styles = StyleSheet.create({
  edge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SPACE.lg,
    pointerEvents: 'none',
  },
});
