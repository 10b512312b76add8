import { createHmac, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { keptValue } from '../db/constants';
import type { Database } from '../db/database';
import { heldSanctions, type UserRow, users } from '../db/schema/accounts';
import { found } from '../http/refusal';
import type { Identity } from './identity';

export function isSuspended(
  { suspendedUntil }: Pick<UserRow, 'suspendedUntil'>,
  now: Date,
): boolean {
  return suspendedUntil !== null && suspendedUntil > now;
}

/** Suspends a member until a time, or reinstates them with null. It applies to their next call. */
export async function setSuspension(
  db: Database,
  userId: string,
  suspendedUntil: Date | null,
): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set({ suspendedUntil })
    .where(eq(users.id, userId))
    .returning();
  return found(user);
}

async function hashIdentity(db: Database, { provider, subject }: Identity): Promise<string> {
  const key = await keptValue(db, 'sanction key', randomBytes(32).toString('base64url'));
  return createHmac('sha256', key).update(`${provider}:${subject}`).digest('base64url');
}

/** Keeps what is left of a suspension, so that deleting the account does not lift it. */
export async function holdSanction(tx: Database, user: UserRow, now: Date): Promise<void> {
  if (!isSuspended(user, now)) return;
  const identityHash = await hashIdentity(tx, user);
  await tx.insert(heldSanctions).values({ identityHash, suspendedUntil: user.suspendedUntil! });
}

/** Moves a held suspension onto the same person's new account. */
export async function takeHeldSanction(tx: Database, user: UserRow): Promise<UserRow> {
  if (user.nickname !== null) return user;
  const [held] = await tx
    .delete(heldSanctions)
    .where(eq(heldSanctions.identityHash, await hashIdentity(tx, user)))
    .returning();
  return held ? setSuspension(tx, user.id, held.suspendedUntil) : user;
}
