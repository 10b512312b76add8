import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/metrics';
import { CANVAS, SMALLEST_SCALE } from '@/constants/reelPicture';
import { DETAIL } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { serverUrl } from '@/lib/api/address';
import { leadClub } from '@/lib/reels/highlight';
import type { ReelLook } from '@/lib/reels/look';
import { InjuryPicture } from './InjuryPicture';
import { MovePicture } from './MovePicture';
import { OfficialPicture } from './OfficialPicture';
import { PlainPicture } from './PlainPicture';
import { QuotePicture } from './QuotePicture';
import { ResultPicture } from './ResultPicture';

const LEAST_PHOTO_HEIGHT = 110;
const EMBLEM = { least: 32, most: 120 };
/** Press photographs are wide, and a taller frame would cut people out. */
const TALLEST_PHOTO = 3 / 4;

interface FactProps {
  item: NewsItem;
  look: ReelLook;
}

function Fact({ item, look }: FactProps): ReactElement {
  const fact = item.highlight;
  switch (fact?.kind) {
    case 'move':
      return <MovePicture fact={fact} look={look} rumour={item.transferStage === 'none'} />;
    case 'official':
      return <OfficialPicture fact={fact} look={look} />;
    case 'quote':
      return <QuotePicture fact={fact} look={look} />;
    case 'injury':
      return <InjuryPicture fact={fact} look={look} />;
    case 'result':
      return <ResultPicture fact={fact} look={look} />;
    default:
      return <PlainPicture item={item} look={look} />;
  }
}

/** All that there is room for when the words are long or the screen is small. */
function Emblem({ item, look, size }: FactProps & { size: number }): ReactElement {
  const club = leadClub(item);
  return club ? (
    <ClubBadge club={club} size={size} decorative />
  ) : (
    <Icon name="futbol-o" size={size} color={look.accent} />
  );
}

interface Props extends FactProps {
  width: number;
  height: number;
  /** Draws no photograph: that is the publisher's, and not ours to pass on. */
  ownArtOnly?: boolean;
}

/** The post's fact if it has one, or else its photograph, or else its clubs. */
export function ReelPicture({ item, look, width, height, ownArtOnly }: Props): ReactElement | null {
  const [photoFailed, setPhotoFailed] = useState(false);
  const photo = !item.highlight && !photoFailed && !ownArtOnly && item.imageUrl;
  if (photo && height >= LEAST_PHOTO_HEIGHT) {
    return (
      <Image
        testID="picture-image"
        source={serverUrl(photo)}
        accessible
        accessibilityLabel={DETAIL.image(item.sourceName)}
        onError={() => setPhotoFailed(true)}
        style={[
          styles.photo,
          { width, height: Math.min(height, width * TALLEST_PHOTO), backgroundColor: look.halo },
        ]}
      />
    );
  }

  const scale = Math.min(height / CANVAS.height, width / CANVAS.width, 1);
  if (scale < SMALLEST_SCALE) {
    const size = Math.min(height - SPACE.sm, EMBLEM.most);
    return size < EMBLEM.least ? null : <Emblem item={item} look={look} size={size} />;
  }
  return (
    <View
      aria-hidden
      testID={`picture-${item.highlight?.kind ?? 'plain'}`}
      style={[styles.centred, { width: CANVAS.width * scale, height: CANVAS.height * scale }]}>
      <View style={[styles.centred, CANVAS, { transform: [{ scale }] }]}>
        <Fact item={item} look={look} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  photo: { borderRadius: RADIUS.lead },
});
