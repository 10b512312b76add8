import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { among } from '../db/database';
import { sourcePosts } from '../db/schema/ingest';
import { moderationLog } from '../db/schema/moderation';
import { ITEM_FORMAT, newsItems } from '../db/schema/news';
import { repeat, type Stop } from '../jobs';
import { addStories } from './publish/add-items';
import { type Change, changeNews } from './publish/change';
import { type Draft, readStored } from './publish/draft';
import { isStillTrue } from './publish/edits';
import { postFacts } from './publish/item-facts';
import { keptFacts } from './publish/kept-facts';
import { place, takeDownKorean, withdrawPost } from './publish/place';
import {
  hasKorean,
  isWithdrawn,
  lockItems,
  NO_COPY,
  saveItem,
  type StoredItem,
} from './publish/stored-items';

const BATCH = 20;
/** A pass that failed goes on from where it was. */
const AGAIN_AFTER_MS = 60_000;

const isOld = isNull(newsItems.format);

/** 1.0.0 marked a correction only in the log. This runs before anything could overwrite one. */
async function markCorrections({ db }: Context): Promise<void> {
  const corrections = db
    .select({ id: moderationLog.subjectId, at: sql<Date>`max(${moderationLog.at})`.as('last_at') })
    .from(moderationLog)
    .where(eq(moderationLog.action, 'item_corrected'))
    .groupBy(moderationLog.subjectId)
    .as('corrections');
  await db
    .update(newsItems)
    .set({ engine: 'moderator', detailEngine: 'moderator', correctedAt: sql`${corrections.at}` })
    .from(corrections)
    .where(
      and(
        isOld,
        eq(newsItems.id, corrections.id),
        isNull(newsItems.correctedAt),
        among(newsItems.status, ['published', 'hidden']),
      ),
    );
}

/** It has never been shown, or 1.0.0 left it Korean that an edit had made untrue. */
async function renewUnwritten(change: Change, old: StoredItem, draft: Draft): Promise<void> {
  const { understanding, stories } = draft;
  const [main, ...others] = stories;
  const stored = await saveItem(change, old, NO_COPY);
  if (understanding.skipReason !== null) {
    await saveItem(change, stored, postFacts(understanding));
    return withdrawPost(change, old.post.id, `Not league news: ${understanding.skipReason}`);
  }
  const staysFailed = old.item.status === 'failed' && !main!.copy && !understanding.holdReason;
  if (staysFailed) await saveItem(change, stored, postFacts(understanding));
  else await place(change, stored, main!);
  await addStories(change, [{ post: old.post, stories: others }]);
}

/** Readers know this item. It keeps its Korean and its tags, unless the model had a hand in it. */
async function renewWritten(change: Change, old: StoredItem, draft: Draft): Promise<void> {
  const { understanding, stories } = draft;
  const main = stories[0]!;
  const { item } = old;
  const { happening } = understanding;
  const isSameStory =
    happening !== null &&
    (!('person' in happening) || !happening.person || item.people.includes(happening.person));
  const facts = { highlight: null, happening: isSameStory ? happening : null };
  const asWritten = main.copy && { ...understanding, ...main.copy, ...facts };
  const corrected = asWritten && keptFacts(asWritten, item, change.reader.glossary());
  let stored = await saveItem(change, old, {
    ...postFacts(understanding),
    released: understanding.holdReason !== null,
    happening: item.engine === 'moderator' ? (corrected?.happening ?? null) : facts.happening,
  });

  // 1.0.0 stored the edits of a hidden item's post, and left its Korean as it was.
  const { sentences } = understanding.reading;
  const edit = { before: sentences, after: sentences };
  if (item.status === 'hidden' && !isStillTrue(item.originalSentences, edit)) {
    stored = await takeDownKorean(change, stored, null);
  }
  if (stored.item.detailEngine === 'model' && !isWithdrawn(item)) {
    await place(change, stored, main, { anyAge: true });
  }
}

function tryReading(context: Context, { post }: Pick<StoredItem, 'post'>): Draft | null {
  try {
    return readStored(context, post);
  } catch (err) {
    context.log.error({ err, url: post.originalUrl }, 'A stored post could not be read again');
    return null;
  }
}

/** How many it brought forward. Each batch commits by itself, so a stop loses nothing. */
async function bringBatch(context: Context): Promise<number> {
  const batch = await context.db
    .select({ id: newsItems.id, post: sourcePosts })
    .from(newsItems)
    .innerJoin(sourcePosts, eq(sourcePosts.id, newsItems.sourcePostId))
    .where(isOld)
    .orderBy(desc(newsItems.sortAt))
    .limit(BATCH);
  if (batch.length === 0) return 0;
  const drafts = new Map<string, Draft | null>();
  for (const row of batch) {
    await yieldToOthers();
    drafts.set(row.id, tryReading(context, row));
  }

  await changeNews(context, async (change) => {
    change.isQuiet = true;
    // An edit or another process may have brought some forward meanwhile.
    const which = and(isOld, among(newsItems.id, [...drafts.keys()]));
    for (const stored of await lockItems(change, which)) {
      const { id, status } = stored.item;
      const draft = drafts.get(id);
      const isWritten = status === 'published' || (status === 'hidden' && hasKorean(stored.item));
      if (draft && isWritten) await renewWritten(change, stored, draft);
      else if (draft && status !== 'hidden') await renewUnwritten(change, stored, draft);
      change.touch(id, status);
    }
    await change.tx.update(newsItems).set({ format: ITEM_FORMAT }).where(which);
  });
  return batch.length;
}

/** Reads the posts of 1.0.0's items again, the newest first, beside the server's other work. */
export async function startBringingForward(context: Context): Promise<Stop> {
  const { db, log } = context;
  const left = await db.$count(newsItems, isOld);
  if (left === 0) return async () => {};
  await markCorrections(context);
  log.info(`Bringing ${left} stored items forward from an earlier release`);
  return repeat(log, 'Bringing items forward', AGAIN_AFTER_MS, async (stopping) => {
    let brought = 0;
    for (let last = BATCH; last > 0 && !stopping.aborted; brought += last) {
      last = await bringBatch(context);
    }
    if (brought > 0) log.info(`Brought ${brought} stored items forward`);
  });
}
