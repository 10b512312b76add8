import { sql } from 'drizzle-orm';
import { type Database, rowsOf } from '../database';

/**
 * A backup is gzipped JSON Lines: this header, then a `Batch` on each line. It is the same from
 * either engine, which is how a database moves from one to the other.
 */
export interface Header {
  backupOf: typeof PRODUCT;
  /** How many migrations the database had been through. */
  migrations: number;
}

export interface Batch {
  table: string;
  rows: object[];
}

export const PRODUCT = 'football-news';

export async function migrationsApplied(db: Database): Promise<number> {
  const [row] = await rowsOf<{ applied: number }>(
    db,
    sql`select count(*)::int as applied from drizzle.__drizzle_migrations`,
  );
  return row!.applied;
}

export interface Table {
  name: string;
  /** The columns that can be written: all but the generated ones. */
  columns: string[];
  parents: string[];
}

/** Every table, each after those that it refers to. */
export async function tablesInOrder(db: Database): Promise<Table[]> {
  const tables = await rowsOf<Table>(
    db,
    sql`select relname::text as name,
      array(select attname::text from pg_attribute
        where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = pg_class.oid and contype = 'f' and confrelid <> conrelid) as parents
    from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by relname`,
  );
  const withParents = (table: Table): Table[] => [
    ...tables.filter(({ name }) => table.parents.includes(name)).flatMap(withParents),
    table,
  ];
  return [...new Set(tables.flatMap(withParents))];
}
