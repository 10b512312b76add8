import { and, arrayOverlaps, between, eq, inArray, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { clusters, newsItems, type NewsRow } from '../db/schema/news';
import { newId } from '../ids';
import {
  groupStories,
  STORY_WINDOW_MS,
  type StoryCandidate,
} from '../ingest/stories/group-stories';
import { isPublished } from '../news/present';

const { id, status, people, clubIds, roundUp, sortAt, clusterId, teamIds, sourceKey } = newsItems;
const CANDIDATE = { id, people, clubIds, roundUp, at: sortAt, clusterId };
const MEMBER = {
  ...CANDIDATE,
  status,
  teamIds,
  sourceKey,
  commentCount: newsItems.commentCount,
  reactionCount: sql<number>`${newsItems.likeCount} + ${newsItems.fireCount} + ${newsItems.doubtCount}`,
};

type Candidate = StoryCandidate & Pick<NewsRow, 'clusterId'>;
type Member = Candidate &
  Pick<NewsRow, 'status' | 'teamIds' | 'sourceKey' | 'commentCount'> & { reactionCount: number };

const canJoin = (item: Member): boolean =>
  item.status === 'published' && !item.roundUp && item.people.length > 0 && item.clubIds.length > 0;

/** The clusters that the item leaves or could join. */
async function clustersAround(tx: Database, item: Candidate): Promise<string[]> {
  const window = [-STORY_WINDOW_MS, STORY_WINDOW_MS].map((ms) => new Date(item.at.getTime() + ms));
  const near =
    item.clubIds.length === 0
      ? []
      : await tx
          .select(CANDIDATE)
          .from(newsItems)
          .where(
            and(
              isPublished,
              between(sortAt, window[0]!, window[1]!),
              arrayOverlaps(clubIds, item.clubIds),
            ),
          );
  const linked = new Set(groupStories(near).find((group) => group.includes(item.id)));
  const touched = [item, ...near.filter((other) => linked.has(other.id))];
  return [...new Set(touched.flatMap((other) => other.clusterId ?? []))];
}

async function saveCluster(tx: Database, storyId: string, oldestFirst: Member[]): Promise<void> {
  const latest = oldestFirst.at(-1)!;
  const totals = {
    latestItemId: latest.id,
    latestAt: latest.at,
    teamIds: [...new Set(oldestFirst.flatMap((item) => item.teamIds))],
    sourceCount: new Set(oldestFirst.map((item) => item.sourceKey)).size,
    itemCount: oldestFirst.length,
    commentCount: oldestFirst.reduce((sum, item) => sum + item.commentCount, 0),
    reactionCount: oldestFirst.reduce((sum, item) => sum + item.reactionCount, 0),
  };
  await tx
    .insert(clusters)
    .values({ id: storyId, ...totals })
    .onConflictDoUpdate({ target: clusters.id, set: totals });
  const moving = oldestFirst.filter((item) => item.clusterId !== storyId).map((item) => item.id);
  if (moving.length > 0)
    await tx.update(newsItems).set({ clusterId: storyId }).where(inArray(id, moving));
}

/**
 * Brings the stories around an item up to date, in the transaction that published, rewrote or hid
 * it. The item may join a cluster, merge two, or split one by leaving.
 */
export async function regroupAround(tx: Database, itemId: string): Promise<void> {
  // Two workers with reports of one story must not each start a cluster.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('clusters'))`);
  const [item] = await tx.select(CANDIDATE).from(newsItems).where(eq(id, itemId));
  const around = await clustersAround(tx, item!);
  const members: Member[] = await tx
    .select(MEMBER)
    .from(newsItems)
    .where(or(eq(id, itemId), inArray(clusterId, around)))
    .for('no key update');
  const byId = new Map(members.map((member) => [member.id, member]));

  const unclaimed = new Set(around);
  for (const group of groupStories(members.filter(canJoin))) {
    const story = group.map((memberId) => byId.get(memberId)!);
    // A story keeps its oldest id, so that links to it and readers' "seen" marks still hold.
    const [kept] = story
      .flatMap((each) => each.clusterId ?? [])
      .filter((each) => unclaimed.has(each))
      .sort();
    if (kept) unclaimed.delete(kept);
    await saveCluster(tx, kept ?? newId(), story);
  }
  const leaving = members
    .filter((each) => each.clusterId !== null && !canJoin(each))
    .map((each) => each.id);
  if (leaving.length > 0)
    await tx.update(newsItems).set({ clusterId: null }).where(inArray(id, leaving));
  if (unclaimed.size > 0) await tx.delete(clusters).where(inArray(clusters.id, [...unclaimed]));
}
