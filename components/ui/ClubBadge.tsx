import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ClubRef } from '@/contract/schemas/common';
import { serverUrl } from '@/lib/api/address';

export interface ClubBadgeProps {
  club: Pick<ClubRef, 'nameKo' | 'badgeUrl'>;
  size?: number;
  /** Set it when the club's name is written beside the badge, so that it is not read twice. */
  decorative?: boolean;
}

export function ClubBadge({ club, size = 24, decorative }: ClubBadgeProps): ReactElement {
  return (
    <Image
      source={serverUrl(club.badgeUrl)}
      recyclingKey={club.badgeUrl}
      accessible={!decorative}
      accessibilityLabel={decorative ? '' : club.nameKo}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
