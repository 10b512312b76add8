import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '@/server/context';
import { type Database, inTransaction } from '@/server/db/database';
import type { NewsRow } from '@/server/db/schema/news';
import { cursorAt } from '@/server/http/paging';
import { regroupAround } from '@/server/issues/regroup';
import { announceChanges } from '@/server/live/changes';

/** An older post still publishes, in its place, but readers are not told of it. */
const ANNOUNCE_WITHIN_MS = 6 * 60 * 60 * 1000;

type Published = Pick<NewsRow, 'id' | 'sortAt' | 'postedAt' | 'category' | 'teamIds'>;

/** One transaction of the pipeline, and what must follow from it. */
export class Change {
  readonly regrouped = new Set<string>();
  readonly arrivals: Published[] = [];
  isVisible = false;
  hasQueued = false;

  constructor(
    readonly tx: Database,
    readonly now: Date,
  ) {}

  /** The item was published, rewritten or taken down. */
  touch(itemId: string): void {
    this.regrouped.add(itemId);
    this.isVisible = true;
  }

  /** The item is published for the first time. */
  debut(item: Published, backlog: boolean): void {
    const isRecent = this.now.getTime() - item.sortAt.getTime() <= ANNOUNCE_WITHIN_MS;
    if (isRecent && (item.postedAt || !backlog)) this.arrivals.push(item);
  }
}

type Work = (change: Change) => Promise<unknown>;

async function commit({ db, clock }: Context, work: Work): Promise<Change> {
  return inTransaction(db, async (tx) => {
    // Two workers that meet one post in two feeds must not each make an item of it.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('posts'))`);
    const change = new Change(tx, clock());
    await work(change);
    if (change.regrouped.size > 0) await regroupAround(tx, ...change.regrouped);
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
  const { isVisible, regrouped, arrivals, hasQueued } = await committing;
  if (isVisible)
    announceChanges(events, 'news', ...[...regrouped].map((id) => `item:${id}` as const));
  for (const { id, sortAt, category, teamIds } of arrivals) {
    events.emit('news.arrived', { id, position: cursorAt(sortAt, id), category, teamIds });
  }
  if (hasQueued) events.emit('news.queued', null);
}
