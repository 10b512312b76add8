import type { ReactElement } from 'react';
import { useServerImage } from '@/hooks/useServerImage';
import { BADGE_SIZE, ClubBadgeStandIn, type ClubBadgeProps } from './ClubBadgeStandIn';

/** A bare image: expo-image draws each one several times and measures it, and lists hold many. */
export function ClubBadge(props: ClubBadgeProps): ReactElement {
  const { club, size = BADGE_SIZE, decorative } = props;
  const { address, onError } = useServerImage(club.badgeUrl);
  if (!address) return <ClubBadgeStandIn {...props} />;
  return (
    <img
      src={address}
      alt={decorative ? '' : club.nameKo}
      width={size}
      height={size}
      onError={onError}
      style={BADGE}
    />
  );
}

// Positioned, as every View is, or the Views before it would be painted over it.
const BADGE = { position: 'relative', flexShrink: 0 } as const;
