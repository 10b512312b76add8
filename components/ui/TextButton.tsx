import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '@/constants/metrics';
import type { Tone } from '@/constants/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** After the words. */
  icon?: IconName;
  tone?: Tone;
}

/** A lesser action that lines up with the text around it. */
export function TextButton({ label, icon, tone = 'action', style, ...rest }: Props): ReactElement {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <AppText variant="accent" tone={tone} style={styles.words}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size="small" tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  words: { flexShrink: 1 },
});
