import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/metrics';
import { CATEGORY_BANNERS, PICTURE } from '@/constants/strings/reels';
import type { NewsItem } from '@/contract/schemas/news';
import { dotted } from '@/lib/byline';
import type { ReelLook } from '@/lib/reels/look';
import { Line } from './parts';

const HALO = { outer: 192, inner: 150 };
const BADGE = { main: 104, other: 60 };
const MOST_CLUBS = 3;

/** Only whom the post is about. The other clubs stand aside, so it reads as no move or match. */
export function PlainPicture({ item, look }: { item: NewsItem; look: ReelLook }): ReactElement {
  const clubs = item.clubs.slice(0, MOST_CLUBS);
  const [main, ...others] = clubs;
  const halo = (size: number): object => ({
    width: size,
    height: size,
    backgroundColor: look.halo,
  });
  return (
    <>
      <View style={[styles.halo, halo(HALO.outer)]}>
        <View style={[styles.halo, halo(HALO.inner)]}>
          {main ? (
            <ClubBadge club={main} size={BADGE.main} decorative />
          ) : (
            <Icon name="futbol-o" size={BADGE.main} color={look.accent} />
          )}
        </View>
        {others.map((club, at) => (
          <View key={club.id} style={[styles.other, at === 0 ? styles.right : styles.left]}>
            <ClubBadge club={club} size={BADGE.other} decorative />
          </View>
        ))}
      </View>
      <Line banner size="banner" color={look.accent}>
        {CATEGORY_BANNERS[item.category]}
      </Line>
      <Line>{main ? dotted(...clubs.map((club) => club.shortKo)) : PICTURE.league}</Line>
    </>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  other: { position: 'absolute', bottom: SPACE.md },
  right: { right: -SPACE.md },
  left: { left: -SPACE.md },
});
