import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 3500;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let hiding: ReturnType<typeof setTimeout> | undefined;

/** A passing line over the screen. A new one replaces the last. */
export function showToast(message: string): void {
  clearTimeout(hiding);
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  hiding = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}
