export { Pressable as MotionPressable, View as MotionView } from 'react-native';
