import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useServerImage } from '@/hooks/useServerImage';
import { BADGE_SIZE, ClubBadgeStandIn, type ClubBadgeProps } from './ClubBadgeStandIn';

export function ClubBadge(props: ClubBadgeProps): ReactElement {
  const { club, size = BADGE_SIZE, decorative } = props;
  const { address, onError } = useServerImage(club.badgeUrl);
  if (!address) return <ClubBadgeStandIn {...props} />;
  return (
    <Image
      source={address}
      recyclingKey={address}
      accessible={!decorative}
      accessibilityLabel={decorative ? '' : club.nameKo}
      contentFit="contain"
      onError={onError}
      style={{ width: size, height: size }}
    />
  );
}
