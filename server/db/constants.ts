import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { constants } from './schema/system';

/** The value that this database holds under `name`; the first caller's `initial` is kept. */
export async function keptValue(db: Database, name: string, initial: string): Promise<string> {
  const [row] = await db
    .insert(constants)
    .values({ name, value: initial })
    .onConflictDoUpdate({ target: constants.name, set: { value: sql`${constants.value}` } })
    .returning();
  return row!.value;
}
