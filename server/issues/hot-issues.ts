import { and, arrayContains, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { ClusterDetail, IssueCluster } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { clusters, newsItems } from '../db/schema/news';
import { found } from '../http/refusal';
import { MOST_STORY_ITEMS } from '../news/detail';
import { findNews } from '../news/present';
import { mergeSummaries } from './merge-summaries';

const HALF_LIFE_MS = 12 * 60 * 60 * 1000;

async function findClusters(
  context: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<IssueCluster[]> {
  const rows = await context.db
    .select({
      cluster: clusters,
      itemIds: sql<string[]>`array(
        select id from news_items where cluster_id = clusters.id order by sort_at desc, id desc)`,
    })
    .from(clusters)
    .where(condition)
    .orderBy(desc(clusters.heat))
    .limit(limit);
  const latestIds = rows.map(({ cluster }) => cluster.latestItemId);
  const latestItems = await findNews(context, inArray(newsItems.id, latestIds), limit);
  const halvings = context.clock().getTime() / HALF_LIFE_MS;

  return rows.flatMap(({ cluster: { id, heat, sourceCount, teamIds, latestItemId }, itemIds }) => {
    const latest = latestItems.find((item) => item.id === latestItemId);
    if (!latest) return [];
    const score = 2 ** (heat - halvings);
    return {
      id,
      titleKo: latest.titleKo,
      itemIds,
      sourceCount,
      latestAt: latest.postedAt,
      score,
      teamIds,
      latest,
    };
  });
}

export function hotIssues(
  context: Context,
  { limit, team }: { limit: number; team?: TeamId },
): Promise<IssueCluster[]> {
  return findClusters(context, and(team && arrayContains(clusters.teamIds, [team])), limit);
}

export async function clusterDetailOf(context: Context, id: string): Promise<ClusterDetail> {
  const [cluster] = await findClusters(context, eq(clusters.id, id), 1);
  const items = await findNews(context, eq(newsItems.clusterId, id), MOST_STORY_ITEMS);
  return { ...found(cluster), summaryKo: mergeSummaries(items), items };
}
