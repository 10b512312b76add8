import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { WASH_ENDS, type ReelLook } from '@/lib/reels/look';

const STOPS = [0, WASH_ENDS] as const;

/** The club's colour, fading to the plain ground behind the words. It fills its parent. */
export function ReelGround({ look }: { look: ReelLook }): ReactElement {
  const { ground } = usePalette();
  return (
    <LinearGradient
      colors={[look.wash, ground]}
      locations={STOPS}
      style={StyleSheet.absoluteFill}
    />
  );
}
