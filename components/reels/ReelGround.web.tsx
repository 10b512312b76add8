import type { ReactElement } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { WASH_ENDS, type ReelLook } from '@/lib/reels/look';

/** Plain CSS: expo-linear-gradient measures itself in a browser, and then draws again. */
export function ReelGround({ look }: { look: ReelLook }): ReactElement {
  const { ground } = usePalette();
  const backgroundImage = `linear-gradient(${look.wash}, ${ground} ${WASH_ENDS * 100}%)`;
  return <div style={{ position: 'absolute', inset: 0, backgroundImage }} />;
}
