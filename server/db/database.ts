import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database, or a transaction on it. */
export type Database = PgDatabase<PgQueryResultHKT>;

/** Carries text to the other processes that share the database. */
export interface Relay {
  send(payload: string): void;
  /** `onGap` is called when payloads may have been missed. */
  listen(onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
}

export interface Connection {
  db: Database;
  /** Null for the embedded database, which has one process. */
  relay: Relay | null;
  /** Why writes are failing or about to; null when all is well. */
  writeTrouble: () => string | null;
  close: () => Promise<void>;
}

/** The rows of a query that the builder cannot express. */
export async function rowsOf<Row>(db: Database, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** Unlike IN, one parameter carries any number of values. */
export function among(column: SQLWrapper, values: (string | null)[]): SQL {
  return sql`${column} = any(${sql.param(values)}::text[])`;
}

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

/** PostgreSQL's five-character code for a failed query. */
export function sqlState(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'severity' in error && 'code' in error ? String(error.code) : sqlState(error.cause);
}

/** The database refused a value: bad data, a broken constraint, or a size past its limits. */
export function isRefusedValue(error: unknown): boolean {
  return /^(22|23|54)/.test(sqlState(error) ?? '');
}

/**
 * Runs `work` in a transaction, again if it deadlocked. Use only `tx` inside: the embedded
 * database has one connection, so the outer handle would wait for ever.
 */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  for (let retries = 0; ; retries += 1) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (sqlState(error) !== DEADLOCK || retries === DEADLOCK_RETRIES) throw error;
    }
  }
}
