import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { TONES, type Tone } from '@/constants/palettes';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** Also for a button with colours or content of its own. */
export const BUTTON_SHAPE = {
  minHeight: SIZE.mainButton,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: SPACE.sm,
  paddingHorizontal: SPACE.lg,
  borderRadius: RADIUS.card,
} as const;

const LABEL_TONES = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'ink',
  quiet: 'action',
} satisfies Record<string, Tone>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof LABEL_TONES;
  icon?: IconName;
  /** 44 pt high in place of 56. */
  compact?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...touchable
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...touchable}
      style={[styles.button, styles[kind], compact && styles.compact, style]}>
      {busy && <ActivityIndicator aria-hidden color={palette[TONES[tone]]} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <AppText variant={compact ? 'label' : 'strong'} tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: BUTTON_SHAPE,
  compact: { minHeight: SIZE.touch },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.action },
  danger: { backgroundColor: palette.danger },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.track },
  quiet: {},
}));
