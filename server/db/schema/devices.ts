import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { TEAM_IDS } from '@/contract/teams';
import { instant } from '../columns';
import { memberId, sessions } from './accounts';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: memberId(),
    /** A device that signs out is told nothing more. */
    sessionHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    platform: text().notNull(),
    myTeamNews: boolean().notNull(),
    matchStart: boolean().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionHash)],
);

/** The news items and kick-offs that a team's fans have been told of. */
export const announcements = pgTable(
  'announcements',
  {
    subject: text().notNull(),
    teamId: text({ enum: TEAM_IDS }).notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.teamId] })],
);
