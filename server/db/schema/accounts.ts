import { index, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { PROVIDERS } from '@/contract/kinds';
import { TEAM_IDS } from '@/contract/teams';
import { instant, primaryId } from '../columns';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    provider: text({ enum: PROVIDERS }).notNull(),
    subject: text().notNull(),
    /** Null until onboarding. */
    nickname: text(),
    /** The nickname with case and Unicode form folded away. */
    nicknameKey: text().unique(),
    teamId: text({ enum: TEAM_IDS }),
    suspendedUntil: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.provider, table.subject)],
);

/** A column whose rows go when their member's account does. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred, as in columns.ts
export const memberId = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: memberId(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
