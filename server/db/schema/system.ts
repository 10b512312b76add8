import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** Values that a database is given once and keeps, such as its mode. */
export const constants = pgTable('constants', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const rateLimits = pgTable(
  'rate_limits',
  {
    subject: text().notNull(),
    action: text().notNull(),
    hits: instant().array().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.action] })],
);
