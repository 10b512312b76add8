import { setBackgroundColorAsync } from 'expo-system-ui';

/** Colours what lies behind the app, which shows between screens. */
export function paintBackdrop(color: string, _scheme: 'light' | 'dark'): void {
  void setBackgroundColorAsync(color);
}
