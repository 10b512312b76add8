import { deviceStorage } from './storage';

export function paintBackdrop(color: string, scheme: 'light' | 'dark'): void {
  const style = { background: color, colorScheme: scheme };
  Object.assign(document.documentElement.style, style);
  // index.html applies it before the app loads, so that a night reader gets no flash of white.
  void deviceStorage.write('backdrop', style);
}
