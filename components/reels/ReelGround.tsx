import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { WASH_ENDS, washOf } from '@/lib/reels/look';

const STOPS = [0, WASH_ENDS] as const;

/** A club's colour, or the app's green, fading to the plain ground. It fills its parent. */
export function ReelGround({ color }: { color?: string }): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[washOf(color ?? palette.action, palette), palette.ground]}
      locations={STOPS}
      style={StyleSheet.absoluteFill}
    />
  );
}
