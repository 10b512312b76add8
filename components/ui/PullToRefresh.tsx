import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** For a list's `refreshControl`. A browser has no such gesture, so offer a button as well. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { action, card } = usePalette();
  return (
    <RefreshControl
      tintColor={action}
      colors={[action]}
      progressBackgroundColor={card}
      {...props}
    />
  );
}
