import * as Haptics from 'expo-haptics';

const withoutMotor = (): void => undefined;

/** A reaction, or another small choice. */
export function hapticTick(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(withoutMotor);
}

/** A vote that was counted. */
export function hapticSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(withoutMotor);
}
