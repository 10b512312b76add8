import { type Column, type SQL, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import { Refusal } from './refusal';

const CURSOR = /^(\d{13})-([\w-]{1,64})$/;

/** A place in a list that is ordered by time, then id. Cursors compare as text in that order. */
export function cursorAt(time: Date, id: string): string {
  return `${String(Math.max(0, time.getTime())).padStart(13, '0')}-${id}`;
}

/** The rows on one side of a cursor, as a comparison that an index on (time, id) can seek to. */
export function beyondCursor(
  [time, id]: [Column, Column],
  side: 'older' | 'newer',
  cursor: string | undefined,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const parts = CURSOR.exec(cursor);
  if (!parts) throw new Refusal('bad_cursor');
  const at = new Date(Number(parts[1])).toISOString();
  return sql`(${time}, ${id}) ${sql.raw(side === 'older' ? '<' : '>')} (${at}, ${parts[2]})`;
}

/** `rows` was read with a limit of one more than `size`; the extra row shows that more follow. */
export function pageOf<Item>(
  rows: Item[],
  cursorOf: (item: Item) => string,
  size: number = PAGE_SIZE,
): List<Item> {
  const items = rows.slice(0, size);
  return { items, nextCursor: rows.length > size ? cursorOf(items[size - 1]!) : null };
}

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}
