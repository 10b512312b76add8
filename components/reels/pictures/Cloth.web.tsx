import type { ReactElement } from 'react';
import { clothUrl } from '@/lib/api/reels';

/** Plain CSS, which costs less than expo-image and shows nothing when it fails. */
export function Cloth({ clubId }: { clubId: string }): ReactElement {
  const background = `url("${clothUrl(clubId)}") 0 0 / 100% 100% no-repeat`;
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}
