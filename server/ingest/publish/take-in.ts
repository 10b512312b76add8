import type { Context } from '@/server/context';
import { isRefusedValue } from '@/server/db/database';
import { newId } from '@/server/ids';
import { messageOf } from '@/server/operator-error';
import { identify, type Listed, type Seen, type Sighting } from '../collect/identity';
import { changedIn, noteSightings, sightingsOf } from '../collect/sightings';
import { nextTurn } from '../collect/turns';
import type { CollectedPost } from '../post';
import { addItems, type NewItem, type Origin } from './add-items';
import { type Change, changeNews } from './change';
import { type Draft, draftOf } from './draft';
import { revise } from './revise';

/** The first batch is small, so that the newest posts are out at once. Larger ones cost less a post. */
const FIRST_BATCH = 5;
const LATER_BATCHES = 40;

interface Arrival {
  seen: Seen;
  fetchedAt: Date;
  /** Null for a post that is left out. It is still noted, so as not to be tried at every poll. */
  draft: Draft | null;
}

/** A post that the language code cannot handle must not keep the rest of its feed out. */
function tryDraft(context: Context, { post, sourceId }: Seen): Draft | null {
  try {
    return draftOf(context, post, sourceId);
  } catch (err) {
    context.log.error({ err, url: post.originalUrl }, 'A post could not be read, and is left out');
    return null;
  }
}

async function store(
  change: Change,
  origin: Origin,
  feed: Listed,
  batch: Arrival[],
): Promise<void> {
  const earlier = await sightingsOf(
    change.tx,
    batch.map(({ seen }) => seen),
  );
  const added: NewItem[] = [];
  const noted: Sighting[] = [];
  for (const { seen, draft, fetchedAt } of batch) {
    const { postId, previous } = identify(seen, earlier, feed);
    const isNews = postId === null && draft?.understanding.skipReason === null;
    const id = isNews ? newId() : postId;
    if (isNews) added.push({ ...draft, id: id!, fetchedAt });
    // Two feeds may word one post differently, so only a change within one feed is an edit.
    else if (postId && previous && draft)
      await revise(change, postId, draft, previous.words !== seen.words);
    noted.push({ ...seen, postId: id });
  }
  await addItems(change, origin, added);
  await noteSightings(change.tx, noted, change.now);
}

/** Nor must a post that the database refuses. Its batch is halved until it stands alone. */
async function storeAllButRefused(
  context: Context,
  origin: Origin,
  feed: Listed,
  batch: Arrival[],
): Promise<void> {
  try {
    await changeNews(context, (change) => store(change, origin, feed, batch));
  } catch (error) {
    if (!isRefusedValue(error)) throw error;
    if (batch.length > 1) {
      const half = Math.ceil(batch.length / 2);
      await storeAllButRefused(context, origin, feed, batch.slice(0, half));
      return storeAllButRefused(context, origin, feed, batch.slice(half));
    }
    const refused = batch[0]!;
    context.log.warn(
      { url: refused.seen.post.originalUrl },
      `The database refused a post, which is left out: ${messageOf(error)}`,
    );
    await changeNews(context, (change) =>
      store(change, origin, feed, [{ ...refused, draft: null }]),
    );
  }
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
  const { changed, feed } = await changedIn(context, origin.sourceId, posts);
  // Posts without a date are placed by their fetch time. A millisecond each keeps their order.
  const waiting = changed.map((seen, at) => ({ seen, fetchedAt: new Date(now - at) }));
  const timeOf = ({ seen, fetchedAt }: (typeof waiting)[number]): number =>
    (seen.postedAt ?? fetchedAt).getTime();
  waiting.sort((a, b) => timeOf(b) - timeOf(a));

  async function draftNext(size: number): Promise<Arrival[]> {
    const batch: Arrival[] = [];
    for (const each of waiting.splice(0, size)) {
      await nextTurn();
      if (stopping?.aborted) break;
      batch.push({ ...each, draft: tryDraft(context, each.seen) });
    }
    return batch;
  }

  let batch = await draftNext(FIRST_BATCH);
  for (stopping?.throwIfAborted(); batch.length > 0; stopping?.throwIfAborted()) {
    // The next posts are read while the database stores these.
    const storing = storeAllButRefused(context, origin, feed, batch);
    [, batch] = await Promise.all([storing, draftNext(LATER_BATCHES)]);
  }
}
