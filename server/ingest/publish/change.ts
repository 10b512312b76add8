import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import type { ChangeName } from '@/contract/changes';
import type { Context } from '@/server/context';
import { type Database, inTransaction } from '@/server/db/database';
import type { NewsRow } from '@/server/db/schema/news';
import { cursorAt } from '@/server/http/paging';
import { regroupAround } from '@/server/issues/regroup';
import { announceChanges } from '@/server/live/changes';
import { numberArrivals } from '@/server/news/arrivals';

/** An older post still publishes, in its place, but readers are not told of it. */
const ANNOUNCE_WITHIN_MS = 6 * millisecondsInHour;

type Published = Pick<NewsRow, 'id' | 'sortAt' | 'postedAt' | 'category' | 'teamIds'>;

/** What reading a post needs. It leaves out the database, which a transaction must not use. */
export type Reader = Pick<Context, 'glossary' | 'config'>;

/** One transaction of the pipeline, and what must follow from it. */
export class Change {
  readonly regrouped = new Set<string>();
  readonly changed = new Set<ChangeName>();
  readonly arrivals: Published[] = [];
  hasQueued = false;
  /** Nothing that it publishes is news: the items are being brought forward from an older release. */
  isQuiet = false;

  constructor(
    readonly tx: Database,
    readonly now: Date,
    readonly reader: Reader,
  ) {}

  /** What readers see of the item differs. `statuses` are the ones that it had and has. */
  touch(itemId: string, ...statuses: NewsRow['status'][]): void {
    this.changed.add('console:items');
    if (!statuses.includes('published') && !statuses.includes('pending')) return;
    this.regrouped.add(itemId);
    this.changed.add(`item:${itemId}`);
    if (statuses.includes('pending')) this.changed.add('waiting');
  }

  /** The item is published for the first time. */
  debut(item: Published, backlog: boolean): void {
    const isRecent = this.now.getTime() - item.sortAt.getTime() <= ANNOUNCE_WITHIN_MS;
    if (isRecent && (item.postedAt || !backlog) && !this.isQuiet) this.arrivals.push(item);
  }
}

type Work = (change: Change) => Promise<unknown>;

async function commit(context: Context, work: Work): Promise<Change> {
  return inTransaction(context.db, async (tx) => {
    // Two workers that meet one post in two feeds must not each make an item of it.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('posts'))`);
    const change = new Change(tx, context.clock(), context);
    await work(change);
    const alsoChanged =
      change.regrouped.size > 0 ? await regroupAround(tx, ...change.regrouped) : [];
    for (const id of alsoChanged) change.changed.add(`item:${id}`);
    await numberArrivals(
      tx,
      change.arrivals.map(({ id }) => id),
    );
    return change;
  });
}

/**
 * A process's changes queue here, with a breath between them. Queued at the database's lock they
 * would hold every connection, and readers would wait behind them all.
 */
const lastChanges = new WeakMap<Database, Promise<unknown>>();

/** Runs `work` and the regrouping that it calls for in one transaction, then tells the readers. */
export async function changeNews(context: Context, work: Work): Promise<void> {
  const { db, events } = context;
  const committing = Promise.resolve(lastChanges.get(db)).then(() => commit(context, work));
  const breathe = (): Promise<void> => yieldToOthers();
  lastChanges.set(db, committing.then(breathe, breathe));
  const { changed, arrivals, hasQueued } = await committing;
  announceChanges(events, ...changed);
  for (const { id, sortAt, category, teamIds } of arrivals) {
    events.emit('news.arrived', { id, position: cursorAt(sortAt, id), category, teamIds });
  }
  if (hasQueued) events.emit('news.queued', null);
}
