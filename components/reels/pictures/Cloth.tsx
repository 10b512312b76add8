import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clothUrl } from '@/lib/api/reels';

/** A club's kit pattern as a shading over its parent. Offline the plain colour is left. */
export function Cloth({ clubId }: { clubId: string }): ReactElement {
  return <Image source={clothUrl(clubId)} contentFit="fill" style={StyleSheet.absoluteFill} />;
}
