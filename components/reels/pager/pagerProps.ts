import type { ReactNode, Ref } from 'react';

/** Pages are drawn this far either side of the current one. */
export const DRAWN_AROUND = 2;

export interface PagerHandle {
  /** Moves one page on (1) or back (-1). */
  step: (by: number) => void;
}

export interface PagerProps {
  ref?: Ref<PagerHandle>;
  /** Pages after the current one may come and go at any time. */
  count: number;
  /** The page that `onIndexChange` last named. It starts at 0. */
  index: number;
  onIndexChange: (index: number) => void;
  /** A browser reuses a page's components for another, so key what holds one page's state. */
  renderPage: (index: number) => ReactNode;
  /** False while another screen has the keyboard. */
  focused: boolean;
}
