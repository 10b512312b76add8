import { and, arrayOverlaps, between, inArray, or, sql } from 'drizzle-orm';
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

/** The stretches of time within a story's reach of any of the items. */
function windowsAround(items: Candidate[]): [Date, Date][] {
  const windows: [Date, Date][] = [];
  for (const time of items.map(({ at }) => at.getTime()).sort((a, b) => a - b)) {
    const [from, to] = [new Date(time - STORY_WINDOW_MS), new Date(time + STORY_WINDOW_MS)];
    const last = windows.at(-1);
    if (last && last[1] >= from) last[1] = to;
    else windows.push([from, to]);
  }
  return windows;
}

/** The clusters that the items leave or could join. */
async function clustersAround(tx: Database, items: Candidate[]): Promise<string[]> {
  const seeking = items.filter((item) => item.clubIds.length > 0 && item.people.length > 0);
  const near =
    seeking.length === 0
      ? []
      : await tx
          .select(CANDIDATE)
          .from(newsItems)
          .where(
            and(
              isPublished,
              or(...windowsAround(seeking).map(([from, to]) => between(sortAt, from, to))),
              arrayOverlaps(clubIds, [...new Set(seeking.flatMap((item) => item.clubIds))]),
            ),
          );
  const itemIds = new Set(items.map((item) => item.id));
  const groups = groupStories(near).filter((group) => group.some((each) => itemIds.has(each)));
  const linked = new Set(groups.flat());
  const touched = [...items, ...near.filter((other) => linked.has(other.id))];
  return [...new Set(touched.flatMap((other) => other.clusterId ?? []))];
}

function totalsOf(oldestFirst: Member[]) {
  const latest = oldestFirst.at(-1)!;
  return {
    latestItemId: latest.id,
    latestAt: latest.at,
    teamIds: [...new Set(oldestFirst.flatMap((item) => item.teamIds))],
    sourceCount: new Set(oldestFirst.map((item) => item.sourceKey)).size,
    itemCount: oldestFirst.length,
    commentCount: oldestFirst.reduce((sum, item) => sum + item.commentCount, 0),
    reactionCount: oldestFirst.reduce((sum, item) => sum + item.reactionCount, 0),
  };
}

/** Takes each story's members by its id. */
async function saveClusters(tx: Database, stories: Map<string, Member[]>): Promise<void> {
  await tx
    .insert(clusters)
    .values([...stories].map(([storyId, story]) => ({ id: storyId, ...totalsOf(story) })))
    .onConflictDoUpdate({
      target: clusters.id,
      set: {
        latestItemId: sql`excluded.latest_item_id`,
        latestAt: sql`excluded.latest_at`,
        teamIds: sql`excluded.team_ids`,
        sourceCount: sql`excluded.source_count`,
        itemCount: sql`excluded.item_count`,
        commentCount: sql`excluded.comment_count`,
        reactionCount: sql`excluded.reaction_count`,
      },
    });
  const moves = [...stories].flatMap(([storyId, story]) =>
    story.flatMap((item) => (item.clusterId === storyId ? [] : [[item.id, storyId] as const])),
  );
  if (moves.length === 0) return;
  const destinations = Object.fromEntries(moves);
  await tx
    .update(newsItems)
    .set({ clusterId: sql`${JSON.stringify(destinations)}::text::jsonb ->> ${id}` })
    .where(inArray(id, Object.keys(destinations)));
}

/**
 * Brings the stories around items up to date, in the transaction that published, rewrote or hid
 * them. An item may join a cluster, merge two, or split one by leaving.
 */
export async function regroupAround(tx: Database, ...itemIds: string[]): Promise<void> {
  // Two workers with reports of one story must not each start a cluster.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('clusters'))`);
  const items = await tx.select(CANDIDATE).from(newsItems).where(inArray(id, itemIds));
  const around = await clustersAround(tx, items);
  const members: Member[] = await tx
    .select(MEMBER)
    .from(newsItems)
    .where(or(inArray(id, itemIds), inArray(clusterId, around)))
    .for('no key update');
  const byId = new Map(members.map((member) => [member.id, member]));

  const unclaimed = new Set(around);
  const stories = new Map<string, Member[]>();
  for (const group of groupStories(members.filter(canJoin))) {
    const story = group.map((memberId) => byId.get(memberId)!);
    // A story keeps its oldest id, so that links to it and readers' "seen" marks still hold.
    const [kept] = story
      .flatMap((each) => each.clusterId ?? [])
      .filter((each) => unclaimed.has(each))
      .sort();
    if (kept) unclaimed.delete(kept);
    stories.set(kept ?? newId(), story);
  }
  if (stories.size > 0) await saveClusters(tx, stories);
  const leaving = members
    .filter((each) => each.clusterId !== null && !canJoin(each))
    .map((each) => each.id);
  if (leaving.length > 0)
    await tx.update(newsItems).set({ clusterId: null }).where(inArray(id, leaving));
  if (unclaimed.size > 0) await tx.delete(clusters).where(inArray(clusters.id, [...unclaimed]));
}
