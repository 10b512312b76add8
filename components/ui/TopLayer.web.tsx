import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Sheets and dialogs are drawn outside the app's root, so what must cover them goes there too. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return createPortal(children, document.body);
}
