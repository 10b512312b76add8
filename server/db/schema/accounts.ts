import { index, jsonb, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { PROVIDERS } from '@/contract/kinds';
import { TEAM_IDS } from '@/contract/teams';
import { counter, instant, primaryId } from '../columns';

export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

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
    /** What Apple takes to revoke the sign-in when the account is deleted. */
    appleGrant: jsonb().$type<AppleGrant>(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.provider, table.subject)],
);

export type UserRow = typeof users.$inferSelect;

/** A column whose rows go when their member's account does. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- inferred, as in columns.ts
export const memberId = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: memberId(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Each is accepted in one ID token, once. */
export const signInNonces = pgTable('sign_in_nonces', {
  nonce: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** Deleted accounts whose provider has yet to be told. */
export const pendingUnlinks = pgTable(
  'pending_unlinks',
  {
    provider: text({ enum: PROVIDERS }).notNull(),
    subject: text().notNull(),
    appleGrant: jsonb().$type<AppleGrant>(),
    attempts: counter(),
    dueAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] })],
);

/** Suspensions that outlive their deleted accounts, under a keyed hash of the provider's id. */
export const heldSanctions = pgTable('held_sanctions', {
  identityHash: text().primaryKey(),
  suspendedUntil: instant().notNull(),
});
