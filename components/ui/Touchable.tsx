import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_SCALE } from '@/constants/metrics';
import { useStyleTransition } from '@/hooks/useStyleTransition';
import { MotionPressable } from './Motion';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped. It is a button unless `role` says otherwise. */
export function Touchable({ style, ...pressable }: TouchableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const transition = useStyleTransition(['transform', 'opacity'], 'quick');
  return (
    <MotionPressable
      role="button"
      {...pressable}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, transition, pressed && styles.pressed, pressable.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: 0.45 },
});
