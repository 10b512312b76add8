import type { ReactElement } from 'react';
import { IssueRanking } from '@/components/issues/IssueRanking';
import { TeamChips } from '@/components/news/TeamChips';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ISSUES } from '@/constants/strings/news';
import { ALL_ISSUES } from '@/contract/limits';
import { useIssues } from '@/hooks/useIssues';
import { useTeamParam } from '@/hooks/useTeamParam';

export default function AllIssuesPage(): ReactElement {
  const [team, setTeam] = useTeamParam();
  const issues = useIssues(team);
  return (
    <Screen>
      <BackHeader title={ISSUES.all} />
      <TeamChips value={team} onChange={setTeam} />
      <IssueRanking key={team} issues={issues} limit={ALL_ISSUES} filtered={Boolean(team)} />
    </Screen>
  );
}
