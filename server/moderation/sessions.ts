import { randomBytes } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Credentials } from '@/contract/schemas/moderation';
import { hashToken } from '../accounts/sessions';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { moderators, moderatorSessions } from '../db/schema/moderation';
import { type RateLimit, spend } from '../http/rate-limit';
import { Refusal } from '../http/refusal';
import { foldModeratorName } from './accounts';
import { matchesHash } from './passwords';

export const SESSION_SECONDS = 12 * 60 * 60;

/** By address and not by name, so that a stranger's guesses lock no moderator out. */
const SIGN_INS: RateLimit = {
  action: 'moderator sign-in',
  most: 10,
  perSeconds: 60,
  refusal: 'rate_limited',
};

export async function signInModerator(
  { db, clock }: Context,
  { name: typedName, password }: Credentials,
  address: string,
): Promise<{ name: string; token: string }> {
  const now = clock();
  await spend(db, SIGN_INS, address, now);
  const name = foldModeratorName(typedName);
  const [account] = await db.select().from(moderators).where(eq(moderators.name, name));
  const isRight = await matchesHash(password.trim(), account?.passwordHash);
  if (!account || !isRight) throw new Refusal('sign_in_failed');

  const token = randomBytes(32).toString('base64url');
  await inTransaction(db, async (tx) => {
    // A reset during the check must not leave a session that the old password opened.
    const unchanged = await tx
      .select()
      .from(moderators)
      .where(eq(moderators.passwordHash, account.passwordHash))
      .for('share');
    if (unchanged.length === 0) throw new Refusal('sign_in_failed');
    await tx.delete(moderatorSessions).where(lte(moderatorSessions.expiresAt, now));
    await tx.insert(moderatorSessions).values({
      tokenHash: hashToken(token),
      moderator: name,
      expiresAt: addSeconds(now, SESSION_SECONDS),
    });
  });
  return { name, token };
}

export async function moderatorForToken({ db, clock }: Context, token: string): Promise<string> {
  const { tokenHash, expiresAt } = moderatorSessions;
  const [session] = await db
    .select()
    .from(moderatorSessions)
    .where(and(eq(tokenHash, hashToken(token)), gt(expiresAt, clock())));
  if (!session) throw new Refusal('sign_in_required', 'Sign in as a moderator to do this');
  return session.moderator;
}

export async function signOutModerator({ db }: Context, token: string): Promise<void> {
  await db.delete(moderatorSessions).where(eq(moderatorSessions.tokenHash, hashToken(token)));
}
