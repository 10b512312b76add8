import { and, eq, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { NewsDetail } from '@/contract/schemas/news';
import type { Context } from '../context';
import { among, type Database } from '../db/database';
import { newsItems } from '../db/schema/news';
import { type DevelopmentRow, developments } from '../db/schema/stories';
import { isPublished, itemColumns, NEWEST_FIRST } from '../news/present';
import { findWaiting } from '../news/waiting';
import { developmentsOf, heaviestFirst, newestFirst } from '../stories/present';

export const MOST_STORY_ITEMS = 50;

const standing = alias(developments, 'standing');

/** A published item, with the development that now stands in the place of its own. */
export interface Placed {
  id: string;
  clusterId: string | null;
  developmentId: string | null;
  standing: Pick<
    DevelopmentRow,
    'id' | 'threadId' | 'leadItemId' | 'weight' | 'at' | 'turn'
  > | null;
}

/** Newest first. */
export function placeItems(db: Database, condition: SQL | undefined): Promise<Placed[]> {
  const { id, threadId, leadItemId, weight, at, turn } = standing;
  return db
    .select({
      ...itemColumns('id', 'clusterId', 'developmentId'),
      standing: { id, threadId, leadItemId, weight, at, turn },
    })
    .from(newsItems)
    .leftJoin(developments, eq(developments.id, newsItems.developmentId))
    .leftJoin(standing, eq(standing.id, developments.standsAs))
    .where(and(isPublished, condition))
    .orderBy(...NEWEST_FIRST);
}

/** The heaviest of the standings of an issue's threads. */
export function decidingOf(items: Placed[]): Placed['standing'] {
  return items.flatMap((item) => item.standing ?? []).sort(heaviestFirst)[0] ?? null;
}

/** The developments of an issue and of its threads, and the reports that it waits for. */
export async function storySoFar(
  context: Context,
  clusterId: string | null,
  itemId: string | null,
): Promise<Pick<NewsDetail, 'developments' | 'waiting'>> {
  const { db } = context;
  const inIssue = clusterId ? eq(newsItems.clusterId, clusterId) : among(newsItems.id, [itemId]);
  const items = await placeItems(db, inIssue);
  const rows = await db
    .select()
    .from(developments)
    .where(
      or(
        among(
          developments.id,
          items.map(({ developmentId }) => developmentId),
        ),
        among(
          developments.threadId,
          items.map((item) => item.standing?.threadId ?? null),
        ),
      ),
    );
  const decidingId = decidingOf(items)?.id;
  const needed = [decidingId, items.find(({ id }) => id === itemId)?.developmentId];
  const importance = ({ id, step }: DevelopmentRow): number =>
    needed.includes(id) ? 2 : Number(step !== null);
  const shown = rows
    .sort((a, b) => importance(b) - importance(a) || newestFirst(a, b))
    .slice(0, MOST_STORY_ITEMS);
  const waiting = clusterId ? await findWaiting(context, inIssue, MOST_STORY_ITEMS) : [];
  return {
    developments: await developmentsOf(context, shown, decidingId ? [decidingId] : [], itemId),
    waiting: waiting.filter(({ id }) => id !== itemId),
  };
}
