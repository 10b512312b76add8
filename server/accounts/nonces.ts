import { randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { signInNonces } from '../db/schema/accounts';

/** Long enough to recover a password on the provider's page. */
const NONCE_MINUTES = 30;
/** Tells ours from the nonce that Google's iOS library makes up by itself. */
const PREFIX = 'issued-';

export async function issueNonce({ db, clock }: Context): Promise<string> {
  const nonce = PREFIX + randomBytes(24).toString('hex');
  await db.insert(signInNonces).values({ nonce, expiresAt: addMinutes(clock(), NONCE_MINUTES) });
  return nonce;
}

/** Uses up an ID token's nonce. Throws if it is spent or stale, or if one is required and missing. */
export async function redeemNonce(
  { db, clock }: Context,
  nonce: unknown,
  required: boolean,
): Promise<void> {
  if (typeof nonce !== 'string' || !nonce.startsWith(PREFIX)) {
    if (required) throw new Error('The token has no nonce of ours');
    return;
  }
  const redeemed = await db
    .delete(signInNonces)
    .where(and(eq(signInNonces.nonce, nonce), gt(signInNonces.expiresAt, clock())))
    .returning();
  if (redeemed.length === 0) throw new Error('The nonce is used or too old');
}
