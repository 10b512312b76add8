import { and, arrayOverlaps, asc, between, or, sql } from 'drizzle-orm';
import { among, type Database } from '../db/database';
import { clusters, newsItems, type NewsRow } from '../db/schema/news';
import { newId } from '../ids';
import {
  groupStories,
  STORY_WINDOW_MS,
  type StoryCandidate,
} from '../ingest/stories/group-stories';
import { indexForSearch } from '../search/entries';
import { rethread } from '../stories/rethread';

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
/** Published, or waiting for its Korean. */
const REPORTED = ['published', 'pending'];
/** Of a story that changed, open screens are told of this many reports. */
const MOST_RECOUNTED = 10;

type Candidate = StoryCandidate & Pick<NewsRow, 'clusterId'>;
type Member = Candidate &
  Pick<NewsRow, 'status' | 'teamIds' | 'sourceKey' | 'commentCount'> & { reactionCount: number };

const isShown = (item: Member): boolean => item.status === 'published';
const canJoin = (item: Member): boolean =>
  REPORTED.includes(item.status) &&
  !item.roundUp &&
  item.people.length > 0 &&
  item.clubIds.length > 0;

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
              among(status, REPORTED),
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
  const shown = oldestFirst.filter(isShown);
  const latest = shown.at(-1) ?? oldestFirst.at(-1)!;
  return {
    latestItemId: latest.id,
    latestAt: latest.at,
    teamIds: [...new Set(shown.flatMap((item) => item.teamIds))],
    sourceCount: new Set(oldestFirst.map((item) => item.sourceKey)).size,
    itemCount: shown.length,
    waitingCount: oldestFirst.length - shown.length,
    newerWaiting: oldestFirst.at(-1)!.at > latest.at,
    commentCount: shown.reduce((sum, item) => sum + item.commentCount, 0),
    reactionCount: shown.reduce((sum, item) => sum + item.reactionCount, 0),
  };
}

/** Takes each story's members by its id, and returns those that came from elsewhere. */
async function saveClusters(tx: Database, stories: Map<string, Member[]>): Promise<string[]> {
  if (stories.size === 0) return [];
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
        waitingCount: sql`excluded.waiting_count`,
        newerWaiting: sql`excluded.newer_waiting`,
        commentCount: sql`excluded.comment_count`,
        reactionCount: sql`excluded.reaction_count`,
      },
    });
  const moves = [...stories].flatMap(([storyId, story]) =>
    story.flatMap((item) => (item.clusterId === storyId ? [] : [[item.id, storyId] as const])),
  );
  if (moves.length === 0) return [];
  const destinations = Object.fromEntries(moves);
  await tx
    .update(newsItems)
    .set({ clusterId: sql`${JSON.stringify(destinations)}::text::jsonb ->> ${id}` })
    .where(among(id, Object.keys(destinations)));
  return Object.keys(destinations);
}

/**
 * Brings the clusters, threads and lists around items up to date, in the transaction that stored,
 * rewrote or hid them. An item may join a cluster, merge two, or split one by leaving.
 * Returns the other items whose cards may now read differently.
 */
export async function regroupAround(tx: Database, ...itemIds: string[]): Promise<string[]> {
  // Two workers with reports of one story must not each start a cluster.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('clusters'))`);
  const items = await tx.select(CANDIDATE).from(newsItems).where(among(id, itemIds));
  const around = await clustersAround(tx, items);
  const members: Member[] = await tx
    .select(MEMBER)
    .from(newsItems)
    .where(or(among(id, itemIds), among(clusterId, around)))
    .orderBy(asc(id))
    .for('no key update');
  const byId = new Map(members.map((member) => [member.id, member]));

  const unclaimed = new Set(around);
  const stories = new Map<string, Member[]>();
  for (const group of groupStories(members.filter(canJoin))) {
    const story = group.map((memberId) => byId.get(memberId)!);
    // A story keeps its oldest id, so that links to it still hold.
    const [kept] = story
      .flatMap((each) => each.clusterId ?? [])
      .filter((each) => unclaimed.has(each))
      .sort();
    if (kept) unclaimed.delete(kept);
    stories.set(kept ?? newId(), story);
  }
  const moved = await saveClusters(tx, stories);
  const leaving = members
    .filter((each) => each.clusterId !== null && !canJoin(each))
    .map((each) => each.id);
  if (leaving.length > 0)
    await tx.update(newsItems).set({ clusterId: null }).where(among(id, leaving));
  if (unclaimed.size > 0) await tx.delete(clusters).where(among(clusters.id, [...unclaimed]));

  await indexForSearch(tx, itemIds);
  const rethreaded = await rethread(tx, [...itemIds, ...moved]);
  const recounted = [...stories.values()].flatMap((story) =>
    story.filter(isShown).slice(-MOST_RECOUNTED),
  );
  const others = new Set([...rethreaded, ...recounted.map((each) => each.id)]);
  for (const itemId of itemIds) others.delete(itemId);
  return [...others];
}
