import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import type { Match } from '@/contract/schemas/matches';
import { useScoresOffline } from '@/hooks/useMatches';
import { stateLabel } from '@/lib/matches';

const TONES = {
  scheduled: 'action',
  live: 'danger',
  finished: 'secondary',
  postponed: 'hot',
} as const;

export function StateBadge({ match }: { match: Match }): ReactElement {
  const offline = useScoresOffline();
  const unknown = match.resultPending || (offline && match.status === 'live');
  return <Tag label={stateLabel(match, offline)} tone={unknown ? 'hot' : TONES[match.status]} />;
}
