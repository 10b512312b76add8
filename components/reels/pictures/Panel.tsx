import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { NEAR_BLACK } from '@/contract/colors';
import { paintOfPicture, type Picture } from '@/contract/picture';
import { Cloth } from './Cloth';

const CHALK = 4;

type Props = ViewProps & Pick<Picture, 'club' | 'halted'>;

/** In place of a kit, for news of no club. */
function CentreCircle(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.pitch]}>
      <View style={styles.circle} />
      <View style={styles.halfway} />
    </View>
  );
}

/** The ground of a picture: a club's colour, shaded with its kit. */
export function Panel({ club, halted, style, children, ...view }: Props): ReactElement {
  const backgroundColor = paintOfPicture({ club, halted }).fill;
  return (
    <View {...view} style={[styles.panel, { backgroundColor }, style]}>
      {!club && <CentreCircle />}
      {club && !halted && <Cloth clubId={club.id} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: RADIUS.lead },
  pitch: { alignItems: 'center', justifyContent: 'center', opacity: 0.14 },
  circle: {
    height: '62%',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    borderWidth: CHALK,
    borderColor: NEAR_BLACK,
  },
  halfway: { position: 'absolute', width: '100%', height: CHALK, backgroundColor: NEAR_BLACK },
});
