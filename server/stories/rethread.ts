import { isDeepStrictEqual } from 'node:util';
import { and, eq, or, sql } from 'drizzle-orm';
import { among, type Database } from '../db/database';
import { newsItems } from '../db/schema/news';
import { type DevelopmentRow, developments } from '../db/schema/stories';
import { identify, type Stored } from './identity';
import { threadListings, waitingListings } from './listings';
import { relist } from './lists';
import { MEMBER, type Member } from './members';
import { outlineThreads } from './outline';
import { subjectOf } from './threads/threads';

/** Keeps a statement under PostgreSQL's 65,535 parameters. */
const ROWS_PER_INSERT = 1000;

/** The developments that the items were in or could join, and all others of the same subjects. */
async function developmentsAround(tx: Database, items: Member[]): Promise<Stored> {
  const ids = items.flatMap(({ id, developmentId }) => [id, developmentId]);
  const subjects = items.map(({ happening }) => subjectOf(happening));
  const formerSubjects = tx
    .select({ subject: developments.subject })
    .from(developments)
    .where(among(developments.id, ids));
  const rows = await tx
    .select()
    .from(developments)
    .where(
      or(
        among(developments.id, ids),
        among(developments.subject, subjects),
        sql`${developments.subject} = any(array(${formerSubjects}))`,
      ),
    );
  return new Map(rows.map((row) => [row.id, row]));
}

/** As the database would give it back: JSON keeps no undefined field. */
const asStored = (row: DevelopmentRow): DevelopmentRow => ({
  ...row,
  facts: JSON.parse(JSON.stringify(row.facts)) as DevelopmentRow['facts'],
});

async function save(tx: Database, rows: DevelopmentRow[], stored: Stored): Promise<void> {
  const changed = rows.filter((row) => !isDeepStrictEqual(asStored(row), stored.get(row.id)));
  const outdated = new Set(stored.keys());
  for (const { id } of rows) outdated.delete(id);
  for (const { id } of changed) if (stored.has(id)) outdated.add(id);
  if (outdated.size > 0) await tx.delete(developments).where(among(developments.id, [...outdated]));
  for (let from = 0; from < changed.length; from += ROWS_PER_INSERT) {
    await tx.insert(developments).values(changed.slice(from, from + ROWS_PER_INSERT));
  }
}

/**
 * Computes the threads of these items again, with the lists that they are on. An item that is no
 * longer published keeps its `developmentId`, and so has a claim on it when it returns.
 * Returns the items whose development is another now.
 */
export async function rethread(tx: Database, itemIds: string[]): Promise<string[]> {
  const items = await tx.select(MEMBER).from(newsItems).where(among(newsItems.id, itemIds));
  const stored = await developmentsAround(tx, items);
  const others =
    stored.size === 0
      ? []
      : await tx
          .select(MEMBER)
          .from(newsItems)
          .where(
            and(
              among(newsItems.developmentId, [...stored.keys()]),
              eq(newsItems.status, 'published'),
            ),
          );
  const members = [...new Map([...items, ...others].map((item) => [item.id, item])).values()];
  const threads = outlineThreads(members.filter(({ status }) => status === 'published'));
  const rows = identify(threads, stored);
  await save(tx, [...rows.values()], stored);

  const moves = Object.fromEntries(
    [...rows].flatMap(([outline, { id }]) =>
      outline.items.flatMap((item) => (item.developmentId === id ? [] : [[item.id, id] as const])),
    ),
  );
  const moved = Object.keys(moves);
  if (moved.length > 0) {
    await tx
      .update(newsItems)
      .set({ developmentId: sql`${JSON.stringify(moves)}::text::jsonb ->> ${newsItems.id}` })
      .where(among(newsItems.id, moved));
  }
  await relist(
    tx,
    members.map(({ id }) => id),
    [
      ...threads.flatMap((thread) => threadListings(thread, rows)),
      ...members.filter(({ status }) => status === 'pending').flatMap(waitingListings),
    ],
  );
  return moved;
}
