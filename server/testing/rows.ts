import { sql } from 'drizzle-orm';
import { tablesInOrder } from '../db/backup/format';
import { type Database, rowsOf } from '../db/database';

/** Each table's rows as sorted JSON text, the same from either engine. */
export async function everyRow(db: Database) {
  const tables: Record<string, string[]> = {};
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local time zone 'UTC'`);
    for (const { name } of await tablesInOrder(tx)) {
      const rows = await rowsOf<{ json: string }>(
        tx,
        sql`select to_jsonb(t)::text as json from ${sql.identifier(name)} t`,
      );
      tables[name] = rows.map(({ json }) => json).sort();
    }
  });
  return tables;
}
