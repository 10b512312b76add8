import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

/** In place of a part of the match page that has nothing to show. */
export function Note({ children }: { children: string }): ReactElement {
  return (
    <Card>
      <AppText tone="secondary" centered>
        {children}
      </AppText>
    </Card>
  );
}
