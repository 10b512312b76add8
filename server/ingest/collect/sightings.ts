import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, not, or, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { among, type Database } from '@/server/db/database';
import { sightings, sourcePosts } from '@/server/db/schema/ingest';
import type { CollectedPost } from '../post';
import {
  type Departed,
  findMoved,
  type Listed,
  type Seen,
  seenAs,
  type Sighting,
} from './identity';
import { nextTurn } from './turns';

/** As many as are digested and looked up in a few milliseconds. */
const SLICE = 200;
const MOST_DEPARTED = 200;
const REFRESH_AFTER_MS = millisecondsInDay;

/** Every feed's sightings that may be of these posts. */
export function sightingsOf(tx: Database, batch: Seen[]): Promise<Sighting[]> {
  const links = batch.flatMap(({ links, pages }) => [...links, ...pages]);
  const guids = batch.map(({ guid }) => guid);
  return tx
    .select()
    .from(sightings)
    .where(or(among(sightings.link, links), among(sightings.guid, guids)));
}

export async function noteSightings(db: Database, noted: Sighting[], seenAt: Date): Promise<void> {
  if (noted.length === 0) return;
  const rows = noted.map(({ link, sourceId, guid, words, details, postId, postedAt }) => ({
    ...{ link, sourceId, guid, words, details, postId, postedAt, seenAt },
  }));
  await db
    .insert(sightings)
    .values(rows)
    .onConflictDoUpdate({
      target: [sightings.link, sightings.sourceId],
      set: {
        ...{ guid: sql`excluded.guid`, words: sql`excluded.words`, details: sql`excluded.details` },
        ...{ postId: sql`excluded.post_id`, postedAt: sql`excluded.posted_at`, seenAt },
      },
    });
}

/** The posts that a feed once listed with one of these times, and now lists under no link. */
async function departedAt(db: Database, arrived: Seen[], listedIds: string[]): Promise<Departed[]> {
  const times = new Set(arrived.flatMap(({ postedAt }) => postedAt?.toISOString() ?? []));
  if (times.size === 0) return [];
  const rows = await db
    .select({ seen: sightings, originalUrl: sourcePosts.originalUrl, title: sourcePosts.title })
    .from(sightings)
    .innerJoin(sourcePosts, eq(sourcePosts.id, sightings.postId))
    .where(
      and(
        eq(sightings.sourceId, arrived[0]!.sourceId),
        sql`${sightings.postedAt} = any(${sql.param([...times])}::timestamptz[])`,
        not(among(sightings.postId, listedIds)),
      ),
    )
    .orderBy(desc(sightings.seenAt))
    .limit(MOST_DEPARTED);
  return rows.map(({ seen, ...post }) => ({ ...seen, ...post }));
}

/** Compares a feed with what it last showed, and gives the posts that are new to it or changed. */
export async function changedIn(
  { db, clock }: Context,
  sourceId: string,
  posts: CollectedPost[],
): Promise<{ changed: Seen[]; feed: Listed }> {
  const now = clock();
  const [all, changed, arrived]: [Seen[], Seen[], Seen[]] = [[], [], []];
  const listedIds: string[] = [];
  for (let from = 0; from < posts.length; from += SLICE) {
    await nextTurn();
    const slice = posts.slice(from, from + SLICE).map((post) => seenAs(post, sourceId));
    const sliceLinks = slice.map(({ link }) => link);
    const rows = await db
      .select()
      .from(sightings)
      .where(and(eq(sightings.sourceId, sourceId), among(sightings.link, sliceLinks)));
    const known = new Map(rows.map((row) => [row.link, row]));
    const aged: Sighting[] = [];
    for (const seen of slice) {
      const last = known.get(seen.link);
      all.push(seen);
      if (!last) arrived.push(seen);
      else if (last.postId) listedIds.push(last.postId);
      if (last?.words !== seen.words || last.details !== seen.details) changed.push(seen);
      else if (
        last.postedAt?.getTime() !== seen.postedAt?.getTime() ||
        now.getTime() - last.seenAt.getTime() > REFRESH_AFTER_MS
      )
        aged.push({ ...last, postedAt: seen.postedAt });
    }
    await noteSightings(db, aged, now);
  }
  const moved = findMoved(await departedAt(db, arrived, listedIds), all, new Set(arrived));
  return { changed, feed: { links: new Set(all.map(({ link }) => link)), moved } };
}
