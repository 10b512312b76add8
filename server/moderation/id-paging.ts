import { type Column, lt, type SQL } from 'drizzle-orm';
import { id } from '@/contract/schemas/common';
import { Refusal } from '../http/refusal';

/** Ids rise with time, so a whole table pages newest first along its primary key. */
export function beforeId(column: Column, cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  if (!id.safeParse(cursor).success) throw new Refusal('bad_cursor');
  return lt(column, cursor);
}
