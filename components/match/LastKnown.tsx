import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { MATCHES } from '@/constants/strings/matches';
import type { Match } from '@/contract/schemas/matches';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { lastKnownAt } from '@/lib/matches';
import { koreanDateTime } from '@/lib/time';

interface Props {
  matches: Match[];
  fetchFailed: boolean;
}

/** Says how old the data is, when our server or its fixture source has stopped answering. */
export function LastKnown({ matches, fetchFailed }: Props): ReactElement | null {
  const now = useNow();
  const online = useOnline();
  const at = lastKnownAt(matches, fetchFailed || !online);
  if (at === null) return null;
  return (
    <AppText role="status" variant="accent" tone="hot">
      {MATCHES.lastKnown(koreanDateTime(at, now))}
    </AppText>
  );
}
