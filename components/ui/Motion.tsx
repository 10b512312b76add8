import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

/** Views that animate the style of `useStyleTransition`. Browsers do that without Reanimated. */
export const MotionView = Animated.View;
export const MotionPressable = Animated.createAnimatedComponent(Pressable);
