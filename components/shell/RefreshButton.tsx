import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { COMMON } from '@/constants/strings/common';

interface Props {
  refreshing: boolean;
  onRefresh: () => void;
}

export function RefreshButton({ refreshing, onRefresh }: Props): ReactElement {
  return (
    <IconButton
      icon="refresh"
      label={COMMON.refresh}
      tone={refreshing ? 'action' : 'secondary'}
      aria-busy={refreshing}
      onPress={() => onRefresh()}
    />
  );
}
