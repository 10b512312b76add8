import type { ReactElement } from 'react';
import { serverUrl } from '@/lib/api/address';
import type { ClubBadgeProps } from './ClubBadge';

/** A bare image: expo-image draws each one several times and measures it, and lists hold many. */
export function ClubBadge({ club, size = 24, decorative }: ClubBadgeProps): ReactElement {
  return (
    <img
      src={serverUrl(club.badgeUrl)}
      alt={decorative ? '' : club.nameKo}
      width={size}
      height={size}
      style={BADGE}
    />
  );
}

// Positioned, as every View is, or the Views before it would be painted over it.
const BADGE = { position: 'relative', flexShrink: 0, objectFit: 'contain' } as const;
