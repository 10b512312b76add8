import { setTimeout as pause } from 'node:timers/promises';
import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { newsItems } from '../db/schema/news';
import type { Broadcaster } from './broadcaster';
import { EVERYONE } from './changes';

const NEWS_THREAD = 'comments:news:';
const BETWEEN_READS_MS = 500;

/**
 * Any card on any screen shows a comment count, so the count itself goes to everyone: one read
 * here, in place of one from each app. Returns a function that stops it.
 */
export function relayCommentCounts({ db, events }: Context, broadcaster: Broadcaster): () => void {
  const due = new Set<string>();
  let isRelaying = false;

  async function relayDue(): Promise<void> {
    const ids = [...due];
    due.clear();
    const rows = await db
      .select({ id: newsItems.id, count: newsItems.commentCount })
      .from(newsItems)
      .where(inArray(newsItems.id, ids));
    const counts = Object.fromEntries(rows.map(({ id, count }) => [id, count]));
    broadcaster.send(EVERYONE, { type: 'comment.counts', counts });
  }

  const stopListening = events.on('changed', async (names) => {
    for (const name of names) {
      if (name.startsWith(NEWS_THREAD)) due.add(name.slice(NEWS_THREAD.length));
    }
    if (isRelaying) return;
    isRelaying = true;
    try {
      while (due.size > 0) {
        await relayDue();
        await pause(BETWEEN_READS_MS, undefined, { ref: false });
      }
    } finally {
      isRelaying = false;
    }
  });

  return () => {
    stopListening();
    due.clear();
  };
}
