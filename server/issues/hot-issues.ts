import { millisecondsInHour } from 'date-fns/constants';
import { and, arrayContains, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { ClusterDetail, IssueCluster } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { among } from '../db/database';
import { clusters, newsItems } from '../db/schema/news';
import { found } from '../http/refusal';
import { indexBy } from '../ingest/glossary/per-glossary';
import { findNews, newsById } from '../news/present';
import { mergeSummaries } from './merge-summaries';
import { decidingOf, MOST_STORY_ITEMS, type Placed, placeItems, storySoFar } from './story-so-far';

const HALF_LIFE_MS = 12 * millisecondsInHour;

/** The deciding development's lead, but an issue that has its own report of it shows that. */
function decidingItemOf(newestFirst: Placed[]): string | undefined {
  const deciding = decidingOf(newestFirst);
  if (!deciding) return newestFirst[0]?.id;
  const own = newestFirst.filter(({ developmentId }) => developmentId === deciding.id);
  const hasLead = own.length === 0 || own.some(({ id }) => id === deciding.leadItemId);
  return hasLead ? deciding.leadItemId : own.at(-1)!.id;
}

async function findClusters(
  context: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<IssueCluster[]> {
  const { db, clock } = context;
  const rows = await db
    .select()
    .from(clusters)
    .where(and(gt(clusters.itemCount, 0), condition))
    .orderBy(desc(clusters.heat))
    .limit(limit);
  const placed = await placeItems(
    db,
    among(
      newsItems.clusterId,
      rows.map(({ id }) => id),
    ),
  );
  const members = indexBy(placed, ({ clusterId }) => [clusterId!]);
  const decidingIds = rows.map(({ id }) => decidingItemOf(members.get(id) ?? []) ?? '');
  const shown = await newsById(context, [...decidingIds, ...rows.map((row) => row.latestItemId)]);
  const halvings = clock().getTime() / HALF_LIFE_MS;

  return rows.flatMap(
    ({ id, heat, sourceCount, teamIds, waitingCount, newerWaiting, latestItemId }, at) => {
      const [item, latest] = [shown.get(decidingIds[at]!), shown.get(latestItemId)];
      if (!item || !latest) return [];
      return {
        ...{ id, sourceCount, teamIds, waitingCount, newerWaiting, latest },
        titleKo: item.titleKo,
        itemIds: members.get(id)!.map((member) => member.id),
        latestAt: latest.postedAt,
        score: 2 ** (heat - halvings),
        deciding: { item, sourceCount: item.development.sourceCount },
      };
    },
  );
}

export function hotIssues(
  context: Context,
  { limit, team }: { limit: number; team?: TeamId },
): Promise<IssueCluster[]> {
  return findClusters(context, and(team && arrayContains(clusters.teamIds, [team])), limit);
}

export async function findIssue(context: Context, id: string): Promise<IssueCluster | undefined> {
  const [issue] = await findClusters(context, eq(clusters.id, id), 1);
  return issue;
}

export async function clusterDetailOf(context: Context, id: string): Promise<ClusterDetail> {
  const issue = found(await findIssue(context, id));
  const items = await findNews(context, eq(newsItems.clusterId, id), MOST_STORY_ITEMS);
  const story = await storySoFar(context, id, null);
  const summaryKo = mergeSummaries(issue.deciding.item, items, story.developments);
  return { ...issue, summaryKo, items, ...story };
}
