import { useState, type ReactElement } from 'react';
import { TeamChips } from '@/components/news/TeamChips';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TABS } from '@/constants/strings/common';
import type { TeamId } from '@/contract/teams';
import { useNow } from '@/hooks/useNow';
import { koreanDay } from '@/lib/time';

export default function FeedTab(): ReactElement {
  const [team, setTeam] = useState<TeamId>();
  return (
    <Screen inTabs>
      <TabHeader accent={koreanDay(useNow())} title={TABS.feed} />
      <TeamChips value={team} onChange={setTeam} />
    </Screen>
  );
}
