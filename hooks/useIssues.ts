import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ALL_ISSUES } from '@/contract/limits';
import type { ClusterDetail, IssueCluster } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { fetchIssue, fetchIssues } from '@/lib/api/news';
import { queryClient } from '@/lib/api/queryClient';
import { noteItems } from './stores/itemCopies';
import { saving, useSavedContent } from './stores/savedContent';
import { useLoaded, type Loaded } from './useLoaded';

export const ISSUE_KEY = 'issue';
const RANKING_KEY = 'issues';

export function rankingQuery(team?: TeamId): UseQueryOptions<IssueCluster[]> {
  return {
    queryKey: [RANKING_KEY, team],
    queryFn: async () => {
      const issues = await fetchIssues(ALL_ISSUES, team);
      return team ? issues : saving('issues')(issues);
    },
    meta: { follows: ['news', 'waiting'] },
  };
}

/** The hot issues, highest score first. Home shows the head of the same list as "All issues". */
export function useIssues(team: TeamId | undefined): Loaded<IssueCluster[]> {
  const query = useQuery(rankingQuery(team));
  const saved = useSavedContent((content) => content.issues).filter(
    (issue) => !team || issue.teamIds.includes(team),
  );
  return useLoaded(query, saved.length > 0 ? saved : undefined);
}

/** As much of an issue as the rankings and the saved feed hold. */
function pieceTogether(id: string): ClusterDetail | undefined {
  const saved = useSavedContent.getState();
  const rankings = queryClient.getQueriesData<IssueCluster[]>({ queryKey: [RANKING_KEY] });
  const known = [...rankings.flatMap(([, issues]) => issues ?? []), ...saved.issues];
  const issue = known.find((one) => one.id === id);
  if (!issue) return undefined;
  const { latest, deciding, itemIds } = issue;
  const held = [latest, deciding.item, ...saved.items];
  const items = itemIds.flatMap((itemId) => held.find((item) => item.id === itemId) ?? []);
  return { ...issue, summaryKo: deciding.item.summaryKo, items, developments: [], waiting: [] };
}

export function useIssue(id: string): Loaded<ClusterDetail | null> {
  const query = useQuery({
    queryKey: [ISSUE_KEY, id],
    queryFn: async () => {
      const issue = await fetchIssue(id);
      noteItems(issue?.items ?? []);
      return issue;
    },
    gcTime: 0,
    meta: { follows: ['news', 'waiting'] },
  });
  return useLoaded(
    query,
    useMemo(() => pieceTogether(id), [id]),
  );
}
