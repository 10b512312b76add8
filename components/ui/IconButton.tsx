import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '@/constants/metrics';
import type { Tone } from '@/constants/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...touchable }: Props): ReactElement {
  return (
    <Touchable aria-label={label} {...touchable} style={[styles.target, style]}>
      <Icon name={icon} size="large" tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
});
