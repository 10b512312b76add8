import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IssueRanking } from '@/components/issues/IssueRanking';
import { TeamChips } from '@/components/news/TeamChips';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ISSUES } from '@/constants/strings/news';
import { ALL_ISSUES } from '@/contract/limits';
import { isTeamId } from '@/contract/teams';
import { useIssues } from '@/hooks/useIssues';

export default function AllIssuesPage(): ReactElement {
  const router = useRouter();
  const { team: asked = '' } = useLocalSearchParams<{ team?: string }>();
  const team = isTeamId(asked) ? asked : undefined;
  const issues = useIssues(team);
  return (
    <Screen>
      <BackHeader title={ISSUES.all} />
      <TeamChips value={team} onChange={(next) => router.setParams({ team: next })} />
      <IssueRanking key={team} issues={issues} limit={ALL_ISSUES} filtered={Boolean(team)} />
    </Screen>
  );
}
