import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueRanking } from '@/components/issues/IssueRanking';
import { SearchButton } from '@/components/lookup/SearchButton';
import { TeamChips } from '@/components/news/TeamChips';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ISSUES } from '@/constants/strings/news';
import { HOME_ISSUES } from '@/contract/limits';
import { useTeamChip } from '@/hooks/stores/teamChip';
import { useIssues } from '@/hooks/useIssues';
import { useNow } from '@/hooks/useNow';
import { koreanDay } from '@/lib/time';

export default function HomeTab(): ReactElement {
  const router = useRouter();
  const [team, setTeam] = useTeamChip();
  const issues = useIssues(team);
  const openAll = (): void => router.navigate({ pathname: '/issues', params: team && { team } });
  return (
    <Screen inTabs>
      <TabHeader
        accent={koreanDay(useNow())}
        title={ISSUES.title}
        trailing={
          <>
            <Button label={ISSUES.all} kind="quiet" compact onPress={openAll} />
            <SearchButton />
            <RefreshButton refreshing={issues.refreshing} onRefresh={issues.refresh} />
          </>
        }
      />
      <TeamChips value={team} onChange={setTeam} />
      <IssueRanking key={team} issues={issues} limit={HOME_ISSUES} filtered={Boolean(team)}>
        {(issues.value?.length ?? 0) > HOME_ISSUES && (
          <Button label={ISSUES.more} kind="secondary" compact onPress={openAll} />
        )}
      </IssueRanking>
    </Screen>
  );
}
