import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/metrics';
import { PICTURE } from '@/constants/strings/reels';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { Figure, Line, Side, Stamp, type PictureProps } from './parts';

const SIDE_WIDTH = 148;
const NAME_HEIGHT = 30;
const BADGES = { withFee: { from: 68, to: 88 }, alone: { from: 96, to: 128 } };

interface Props extends PictureProps<'move'> {
  /** No offer has been reported. */
  rumour: boolean;
}

/** A solid arrow says that the move is under way, so a rumour gets dots and a halted move a cross. */
export function MovePicture({ fact, look, rumour }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { person, from, to, fee, loan, state, halted } = fact;
  const badge = fee ? BADGES.withFee : BADGES.alone;
  const link = halted ? 'times' : rumour ? 'ellipsis-h' : 'long-arrow-right';
  const stamp = loan && !state.includes(PICTURE.loan) ? `${PICTURE.loan} ${state}` : state;

  return (
    <>
      <View style={styles.route}>
        {from ? (
          <Side club={from} size={badge.from} width={SIDE_WIDTH} />
        ) : (
          <View style={styles.unknownSide}>
            <View style={[styles.player, { width: badge.from, height: badge.from }]}>
              <Icon name="user" size={badge.from / 2} color={look.accent} />
            </View>
          </View>
        )}
        <View style={[styles.link, { height: badge.from + NAME_HEIGHT }]}>
          <Icon name={link} size="huge" tone={halted ? 'danger' : 'secondary'} />
          {link === 'ellipsis-h' && <Icon name="angle-right" size="huge" tone="secondary" />}
        </View>
        <Side club={to} size={badge.to} width={SIDE_WIDTH} faded={halted} />
      </View>
      <View style={styles.subject}>
        <Line size={fee ? 'strong' : 'name'} color={fee || halted ? undefined : look.accent}>
          {person}
        </Line>
        {fee && (
          <Figure
            text={`${fee.qualifier ?? ''} ${fee.figure}${fee.unit}`}
            color={halted ? palette.secondary : look.accent}
          />
        )}
      </View>
      <Stamp label={stamp} fill={halted ? palette.secondary : look.accent} color={palette.onFill} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  route: { flexDirection: 'row', alignItems: 'flex-end' },
  unknownSide: { width: SIDE_WIDTH, alignItems: 'center', paddingBottom: NAME_HEIGHT },
  player: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingBottom: NAME_HEIGHT },
  subject: { alignItems: 'center', marginTop: SPACE.sm, marginBottom: 2 },
}));
