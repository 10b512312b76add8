import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { MODEL_STATES } from '@/contract/schemas/desk';
import type { KoreanCopy } from '@/server/ingest/write/copy';
import { instant } from '../columns';
import { newsItems } from './news';

/** Work for the model, at most one piece for an item. */
export const modelJobs = pgTable(
  'model_jobs',
  {
    itemId: text()
      .primaryKey()
      .references(() => newsItems.id, { onDelete: 'cascade' }),
    /** True where the writer's item is published, and only its detail is to grow. */
    lengthen: boolean().notNull(),
    /** The time of the news, which gives the job its age and its place. */
    sortAt: instant().notNull(),
    /** The model is asked however old the news is. */
    anyAge: boolean().notNull().default(false),
    /** The item's Korean when this was queued. If it differs later, a moderator corrected it. */
    shown: jsonb().$type<KoreanCopy>().notNull(),
    /** It found the model unavailable. */
    parked: boolean().notNull().default(false),
    triedAt: instant(),
    lease: text(),
    leaseUntil: instant(),
  },
  (table) => [
    index('jobs_in_order').on(table.lengthen, table.sortAt.desc().nullsFirst()),
    index('jobs_untried')
      .on(table.lengthen, table.sortAt.desc().nullsFirst())
      .where(sql`not parked`),
  ],
);

export type ModelJob = typeof modelJobs.$inferSelect;

/** What the workers last learned of the model, for the other processes. It has at most one row. */
export const modelState = pgTable('model_state', {
  only: boolean().primaryKey().default(true),
  state: text({ enum: MODEL_STATES }).notNull(),
  /** Why it cannot be asked. */
  obstacle: text(),
  /** When it entered this state. */
  since: instant().notNull(),
});
