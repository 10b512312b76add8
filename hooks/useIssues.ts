import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ALL_ISSUES } from '@/contract/limits';
import type { ClusterDetail, IssueCluster } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import { fetchIssue, fetchIssues } from '@/lib/api/news';
import { queryClient } from '@/lib/api/queryClient';
import { noteCounts } from './stores/counts';
import { saving, useSavedContent } from './stores/savedContent';
import { useLoaded, type Loaded } from './useLoaded';

export const ISSUE_KEY = 'issue';
const RANKING_KEY = 'issues';
const RERANK_MS = 60_000;

export function rankingQuery(team?: TeamId): UseQueryOptions<IssueCluster[]> {
  return {
    queryKey: [RANKING_KEY, team],
    queryFn: async () => {
      const issues = await fetchIssues(ALL_ISSUES, team);
      return team ? issues : saving('issues')(issues);
    },
    refetchInterval: RERANK_MS,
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
  const { latest, itemIds } = issue;
  const earlier = saved.items.filter((item) => item.id !== latest.id && itemIds.includes(item.id));
  return { ...issue, summaryKo: latest.summaryKo, items: [latest, ...earlier] };
}

export function useIssue(id: string): Loaded<ClusterDetail | null> {
  const query = useQuery({
    queryKey: [ISSUE_KEY, id],
    queryFn: async () => {
      const issue = await fetchIssue(id);
      noteCounts(issue?.items ?? []);
      return issue;
    },
  });
  return useLoaded(
    query,
    useMemo(() => pieceTogether(id), [id]),
  );
}
