import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/States';
import { FEED } from '@/constants/strings/news';
import type { NewsFilter } from '@/contract/schemas/news';

interface Props {
  filter: NewsFilter;
  onClear: () => void;
}

export function EmptyFeed({ filter: { team, category }, onClear }: Props): ReactElement {
  const filtered = (category && FEED.emptyForCategory) ?? (team && FEED.emptyForTeam);
  return (
    <EmptyState
      icon="newspaper-o"
      title={filtered ?? FEED.empty}
      hint={FEED.emptyHint}
      action={filtered && { label: FEED.showAll, onPress: onClear }}
    />
  );
}
