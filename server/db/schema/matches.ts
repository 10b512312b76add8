import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { MATCH_STATUSES } from '@/contract/kinds';
import type { Lineup, LineupPlayer, MatchEvent, MatchStat } from '@/contract/schemas/matches';
import { instant } from '../columns';

// Names are stored as the source spells them, so that a new glossary entry applies to old matches.
export type StoredPlayer = Omit<LineupPlayer, 'shortName'>;
export type StoredEvent = Omit<MatchEvent, 'team'>;
export type StoredLineup = Pick<Lineup, 'side' | 'formation'> &
  Record<'players' | 'substitutes', StoredPlayer[]>;

export const matches = pgTable(
  'matches',
  {
    /** The season and the two clubs, which every source agrees on. */
    id: text().primaryKey(),
    externalId: text(),
    /** The fixture source that last told of the match, at `updatedAt`. */
    source: text().notNull(),
    updatedAt: instant().notNull(),

    homeId: text().notNull(),
    awayId: text().notNull(),
    homeName: text().notNull(),
    awayName: text().notNull(),
    kickoffAt: instant().notNull(),
    kickoffDateOnly: boolean().notNull(),

    status: text({ enum: MATCH_STATUSES }).notNull(),
    minute: integer(),
    addedMinute: integer(),
    pause: text({ enum: ['half_time', 'stopped'] }),
    homeScore: integer(),
    awayScore: integer(),
    /** The final whistle; until then, the latest that it could be. Null if never seen live. */
    liveUntil: instant(),

    lineups: jsonb().$type<StoredLineup[]>().notNull(),
    stats: jsonb().$type<MatchStat[]>().notNull(),
    events: jsonb().$type<StoredEvent[]>().notNull(),
    /** The details were read after the final whistle, so nothing is left to ask for. */
    complete: boolean().notNull(),
  },
  (table) => [index().on(table.kickoffAt)],
);

export type MatchRow = typeof matches.$inferSelect;

/** When each call to a fixture source may next be made, by any process. */
export const fixtureCalls = pgTable('fixture_calls', {
  name: text().primaryKey(),
  source: text().notNull(),
  dueAt: instant().notNull(),
  failing: boolean().notNull().default(false),
});
