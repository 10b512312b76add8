import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { sightings } from '@/server/db/schema/ingest';
import { newId } from '@/server/ids';
import { linkKeyOf } from '../collect/parse/links';
import { digestOf } from '../digest';
import type { CollectedPost } from '../post';
import { addItems, type NewItem, type Origin } from './add-items';
import { type Change, changeNews } from './change';
import { type Draft, draftOf } from './draft';
import { revise } from './revise';

/** The first batch is small, so that the newest posts are out at once. Larger ones cost less a post. */
const FIRST_BATCH = 5;
const LATER_BATCHES = 40;

type Sighting = typeof sightings.$inferSelect;
type Seen = Pick<Sighting, 'link' | 'guid' | 'words' | 'details'> & {
  post: CollectedPost;
  fetchedAt: Date;
};
type Drafted = Seen & { draft: Draft | null };

/** Unlike IN, one parameter carries any number of values. */
const among = (column: unknown, values: (string | null)[]): SQL =>
  sql`${column} = any(${sql.param(values)}::text[])`;

function seenAs(post: CollectedPost, fetchedAt: Date): Seen {
  return {
    post,
    fetchedAt,
    link: digestOf(linkKeyOf(post.originalUrl)),
    guid: post.guid && digestOf(post.guid),
    words: digestOf(post.title, post.text),
    details: digestOf(post.originalUrl, post.authors, post.guid, post.imageUrl),
  };
}

async function withoutUnchanged({ db }: Context, sourceId: string, all: Seen[]): Promise<Seen[]> {
  const links = all.map(({ link }) => link);
  const known = await db
    .select({
      version: sql<string>`${sightings.link} || ${sightings.words} || ${sightings.details}`,
    })
    .from(sightings)
    .where(and(eq(sightings.sourceId, sourceId), among(sightings.link, links)));
  const versions = new Set(known.map(({ version }) => version));
  return all.filter(({ link, words, details }) => !versions.has(link + words + details));
}

/** A post that the language code cannot handle must not keep the rest of its feed out. */
function tryDraft(context: Context, post: CollectedPost): Draft | null {
  try {
    return draftOf(context, post);
  } catch (err) {
    context.log.error({ err, url: post.originalUrl }, 'A post could not be read, and is left out');
    return null;
  }
}

/** The item that a post already has, and what this feed last showed of it. */
function identify(
  seen: Seen,
  earlier: Sighting[],
  sourceId: string,
  linksInFeed: Set<string>,
): { postId: string | null; previous: Sighting | undefined } {
  const sameLink = earlier.filter(({ link }) => link === seen.link);
  const sameGuid = earlier.filter(
    (each) => each.sourceId === sourceId && each.guid !== null && each.guid === seen.guid,
  );
  // If the guid's old link is still in the feed, the feed reuses its guids.
  const retitled = sameGuid.some(({ link }) => linksInFeed.has(link)) ? [] : sameGuid;
  const matches = [...sameLink, ...retitled];
  const postId = matches.find((each) => each.postId !== null)?.postId ?? null;
  const previous = matches.find(
    (each) => each.sourceId === sourceId && (each.postId ?? postId) === postId,
  );
  return { postId, previous };
}

async function store(
  change: Change,
  origin: Origin,
  batch: Drafted[],
  linksInFeed: Set<string>,
): Promise<void> {
  const { tx, now } = change;
  const { sourceId } = origin;
  const [links, guids] = [batch.map(({ link }) => link), batch.map(({ guid }) => guid)];
  const earlier = await tx
    .select()
    .from(sightings)
    .where(or(among(sightings.link, links), among(sightings.guid, guids)));

  const added: NewItem[] = [];
  const noted: Sighting[] = [];
  for (const seen of batch) {
    const { link, guid, words, details, draft, fetchedAt } = seen;
    const { postId, previous } = identify(seen, earlier, sourceId, linksInFeed);
    const isNews = postId === null && draft?.understanding.skipReason === null;
    const id = isNews ? newId() : postId;
    if (isNews) added.push({ ...draft, id: id!, fetchedAt });
    // Two feeds may word one post differently, so only a change within one feed is an edit.
    else if (postId && previous && draft)
      await revise(change, postId, draft, previous.words !== words);
    noted.push({ link, sourceId, guid, words, details, postId: id, seenAt: now });
  }
  await addItems(change, origin, added);
  await tx
    .insert(sightings)
    .values(noted)
    .onConflictDoUpdate({
      target: [sightings.link, sightings.sourceId],
      set: {
        ...{ guid: sql`excluded.guid`, words: sql`excluded.words`, details: sql`excluded.details` },
        ...{ postId: sql`excluded.post_id`, seenAt: now },
      },
    });
}

/**
 * Takes the distinct posts of one feed through the pipeline, the newest first. It is safe to
 * repeat, and to run for many feeds at once.
 */
export async function takeIn(
  context: Context,
  origin: Origin,
  posts: CollectedPost[],
  stopping?: AbortSignal,
): Promise<void> {
  const now = context.clock().getTime();
  // Posts without a date are placed by their fetch time. A millisecond each keeps their order.
  const all = posts.map((post, at) => seenAs(post, new Date(now - at)));
  const linksInFeed = new Set(all.map(({ link }) => link));
  const timeOf = ({ post, fetchedAt }: Seen): number => (post.postedAt ?? fetchedAt).getTime();
  const waiting = await withoutUnchanged(context, origin.sourceId, all);
  waiting.sort((a, b) => timeOf(b) - timeOf(a));

  for (let size = FIRST_BATCH; waiting.length > 0; size = LATER_BATCHES) {
    const batch: Drafted[] = [];
    for (const seen of waiting.splice(0, size)) {
      // Neither this code nor the embedded database would let a reader's request in otherwise.
      await yieldToOthers();
      stopping?.throwIfAborted();
      batch.push({ ...seen, draft: tryDraft(context, seen.post) });
    }
    await changeNews(context, (change) => store(change, origin, batch, linksInFeed));
  }
}
