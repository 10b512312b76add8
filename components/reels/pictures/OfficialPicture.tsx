import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { RADIUS, SPACE } from '@/constants/metrics';
import { PALETTES } from '@/constants/palettes';
import { CANVAS } from '@/constants/reelPicture';
import { PICTURE } from '@/constants/strings/reels';
import { dotted } from '@/lib/byline';
import { Line, type PictureProps } from './parts';

const DISC = 104;
const BADGE = 68;
const RING = 260;
const INSIDE = CANVAS.width - 2 * SPACE.lg;

/** The club's own announcement, and so the only picture in its full colour. */
export function OfficialPicture({ fact, look }: PictureProps<'official'>): ReactElement {
  const text = { color: look.onFill, width: INSIDE };
  const ring = { borderColor: look.onFill };
  return (
    <View style={[styles.poster, { backgroundColor: look.fill }]}>
      <View style={[styles.ring, styles.topRing, ring]} />
      <View style={[styles.ring, styles.bottomRing, ring]} />
      <Line banner size="banner" {...text}>
        {PICTURE.official}
      </Line>
      <View style={styles.disc}>
        <ClubBadge club={fact.club} size={BADGE} decorative />
      </View>
      <Line size="name" {...text}>
        {fact.person}
      </Line>
      <Line {...text}>{dotted(`${fact.club.shortKo} ${fact.action}`, fact.terms)}</Line>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    ...CANVAS,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.lead,
  },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: SPACE.xxl,
    opacity: 0.08,
  },
  topRing: { top: -RING / 2, right: -RING / 2.4 },
  bottomRing: { bottom: -RING / 2, left: -RING / 2.4 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACE.xs,
    paddingTop: SPACE.xs,
    borderRadius: DISC / 2,
    backgroundColor: PALETTES.light.card,
  },
});
