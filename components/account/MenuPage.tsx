import type { ReactElement, ReactNode } from 'react';
import { BackHeader } from '@/components/ui/Header';
import { Screen, ScreenBody } from '@/components/ui/Screen';

/** A page that MY leads to. It takes the focus, so that a keyboard can scroll plain text. */
export function MenuPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <BackHeader title={title} />
      <ScreenBody tabIndex={0}>{children}</ScreenBody>
    </Screen>
  );
}
