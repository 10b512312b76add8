import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { COMMON } from '@/constants/strings/common';
import { CRASH } from '@/constants/strings/device';
import { reportCrash } from '@/lib/device/crashReports';

/** What the root's error boundary shows in place of a screen that threw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  const action = { label: COMMON.retry, onPress: () => void retry() };
  return (
    <Screen>
      <EmptyState icon="exclamation" {...CRASH} action={action} />
    </Screen>
  );
}
