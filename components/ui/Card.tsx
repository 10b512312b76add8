import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/metrics';
import { themedStyles } from '@/hooks/usePalette';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...view }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable {...view} onPress={onPress} style={look} />
  ) : (
    <View {...view} style={look} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  padded: { padding: SPACE.lg },
  flush: { overflow: 'hidden' },
}));
