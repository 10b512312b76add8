import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/constants/metrics';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { timeOutLabel } from '@/lib/reels/highlight';
import { Figure, Line, Stamp, type PictureProps } from './parts';

const BADGE = 104;
const CROSS = 48;

export function InjuryPicture({ fact, look }: PictureProps<'injury'>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { club, person, injury, timeOut } = fact;
  return (
    <>
      <View style={styles.emblem}>
        {club ? (
          <ClubBadge club={club} size={BADGE} decorative />
        ) : (
          <Icon name="user" size={BADGE} color={look.accent} />
        )}
        <View style={styles.cross}>
          <Icon name="plus" size={CROSS / 2} tone="danger" />
        </View>
      </View>
      <Line size="strong">{person}</Line>
      <Figure text={timeOutLabel(timeOut)} color={look.accent} />
      {injury && <Stamp label={injury} fill={palette.card} color={palette.ink} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  emblem: { marginBottom: SPACE.md },
  cross: {
    position: 'absolute',
    right: -SPACE.lg,
    bottom: -SPACE.sm,
    width: CROSS,
    height: CROSS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
