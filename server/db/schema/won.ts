import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { CURRENCIES } from '@/contract/kinds';
import { instant } from '../columns';

/** What one unit of a currency is worth, as a moderator last set it. */
export const wonRates = pgTable('won_rates', {
  currency: text({ enum: CURRENCIES }).primaryKey(),
  won: doublePrecision().notNull(),
  setAt: instant().notNull(),
});
