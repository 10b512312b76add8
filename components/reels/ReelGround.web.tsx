import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { WASH_ENDS, washOf } from '@/lib/reels/look';

/** Plain CSS: expo-linear-gradient measures itself in a browser, and then draws again. */
export function ReelGround({ color }: { color?: string }): ReactElement {
  const palette = usePalette();
  const wash = washOf(color ?? palette.action, palette);
  const backgroundImage = `linear-gradient(${wash}, ${palette.ground} ${WASH_ENDS * 100}%)`;
  return <div style={{ position: 'absolute', inset: 0, backgroundImage }} />;
}
