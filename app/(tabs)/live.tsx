import { useState, type ReactElement } from 'react';
import { FixtureList } from '@/components/match/FixtureList';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { MATCHES } from '@/constants/strings/matches';
import { useMatches } from '@/hooks/useMatches';
import type { FixtureView } from '@/lib/matches';

const VIEWS: FixtureView[] = ['current', 'past'];

export default function LiveTab(): ReactElement {
  const [shown, show] = useState<FixtureView>('current');
  const matches = useMatches();
  return (
    <Screen inTabs>
      <TabHeader
        accent={MATCHES.accent}
        title={MATCHES.title}
        trailing={<RefreshButton refreshing={matches.refreshing} onRefresh={matches.refresh} />}
      />
      <ChipRow label={MATCHES.views}>
        {VIEWS.map((view) => (
          <Chip
            key={view}
            label={MATCHES[view]}
            selected={view === shown}
            onPress={() => show(view)}
          />
        ))}
      </ChipRow>
      <FixtureList key={shown} matches={matches} view={shown} />
    </Screen>
  );
}
