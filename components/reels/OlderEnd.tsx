import type { ReactElement } from 'react';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { FEED } from '@/constants/strings/news';
import type { OlderReels } from '@/hooks/useOlderReels';

/** The page after the last older reel. A reel takes its place when more have loaded. */
export function OlderEnd({ older }: { older: OlderReels }): ReactElement {
  if (older.more === 'loading') return <LoadingState />;
  if (older.more === 'failed') return <ErrorState error={older.error} onRetry={older.retry} />;
  return <EmptyState icon="flag-checkered" title={FEED.end} hint={FEED.emptyHint} />;
}
