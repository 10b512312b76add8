import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/constants/metrics';
import { PITCH } from '@/constants/pitch';
import type { LineupPlayer } from '@/contract/schemas/matches';
import { contrastRatio } from '@/contract/colors';

// The drawing is in metres, a little shorter than a real pitch so that it fits a phone.
const [WIDTH, LENGTH] = [72, 96];
const STRIPES = [0, 2, 4, 6].map((band) => (band * LENGTH) / 8);
const TOUCHLINES = 'M2 2h68v92H2zM2 48h68';
const GOAL_AREAS = 'M16 2v15h40V2M27 2v5h18V2M16 94V79h40v15M27 94v-5h18v5';
const SHIRT = 32;
/** A second line of a name hangs below this, so that a row's shirts stay level. */
const SHIRT_AND_NAME = 50;
const WIDEST = 420;

function Player({ player, color }: { player: LineupPlayer; color: string }): ReactElement {
  const ink = contrastRatio(color, PITCH.chalk) >= 4.5 ? PITCH.chalk : PITCH.soot;
  return (
    <View style={styles.player}>
      <View style={[styles.shirt, { backgroundColor: color }]}>
        <AppText variant="figureSmall" allowFontScaling={false} style={{ color: ink }}>
          {player.number}
        </AppText>
      </View>
      <AppText
        variant="tag"
        allowFontScaling={false}
        numberOfLines={2}
        centered
        style={styles.name}>
        {player.shortName}
      </AppText>
    </View>
  );
}

interface Props {
  /** From the keeper forwards. The team attacks upwards, so its left is the reader's. */
  rows: LineupPlayer[][];
  color: string;
  label: string;
}

export function Pitch({ rows, color, label }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.pitch}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${LENGTH}`} style={styles.drawing}>
        {STRIPES.map((top) => (
          <Rect key={top} y={top} width={WIDTH} height={LENGTH / 8} fill={PITCH.stripe} />
        ))}
        <Path d={TOUCHLINES + GOAL_AREAS} {...CHALK} />
        <Circle cx={WIDTH / 2} cy={LENGTH / 2} r={9} {...CHALK} />
      </Svg>
      {rows.map((row, depth) => (
        <View key={depth} style={styles.row}>
          {row.map((player, place) => (
            <Player key={place} player={player} color={color} />
          ))}
        </View>
      ))}
    </View>
  );
}

const CHALK = { fill: 'none', stroke: PITCH.line, strokeWidth: 0.3 };

const styles = StyleSheet.create({
  pitch: {
    width: '100%',
    maxWidth: WIDEST,
    aspectRatio: WIDTH / LENGTH,
    alignSelf: 'center',
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PITCH.grass,
  },
  drawing: { position: 'absolute' },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  player: { flex: 1, maxWidth: '28%', height: SHIRT_AND_NAME, alignItems: 'center' },
  shirt: {
    width: SHIRT,
    height: SHIRT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PITCH.chalk,
  },
  name: { flexShrink: 0, maxWidth: '100%', color: PITCH.chalk },
});
