import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { COMMON } from '@/constants/strings/common';

export default function MissingPage(): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon="map-signs"
        title={COMMON.pageMissing}
        hint={COMMON.pageMissingHint}
        action={{ label: COMMON.goHome, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
