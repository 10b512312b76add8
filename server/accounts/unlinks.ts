import { addMinutes } from 'date-fns/addMinutes';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import { pendingUnlinks, type UserRow } from '../db/schema/accounts';
import { messageOf } from '../operator-error';
import { hasIdentity, type Identity, isSample } from './identity';
import { revokeApple } from './providers/apple';
import { unlinkKakao } from './providers/kakao';

type Unlink = typeof pendingUnlinks.$inferSelect;

const LONGEST_PAUSE_MINUTES = 24 * 60;
/** About a month. The provider's id is personal data, so it is not kept for ever. */
const MOST_ATTEMPTS = 40;

/** Queues the call that ends a deleted member's link. False if it is needed and cannot be made. */
export async function queueUnlink(
  tx: Database,
  { config, clock }: Context,
  { provider, subject, appleGrant }: UserRow,
): Promise<boolean> {
  if (provider === 'google' || isSample(subject)) return true;
  if (!(provider === 'kakao' ? config.settings.KAKAO_ADMIN_KEY : appleGrant)) return false;
  await tx.insert(pendingUnlinks).values({ provider, subject, appleGrant, dueAt: clock() });
  return true;
}

/** For an unlink that is done, or whose member has signed in again. */
export async function cancelUnlink(db: Database, identity: Identity): Promise<void> {
  await db.delete(pendingUnlinks).where(hasIdentity(pendingUnlinks, identity));
}

/** Booking the next attempt before this one is made keeps other workers off it, and survives a crash. */
function claimUnlink({ db, clock }: Context): Promise<Unlink | undefined> {
  return inTransaction(db, async (tx) => {
    const [due] = await tx
      .select()
      .from(pendingUnlinks)
      .where(lte(pendingUnlinks.dueAt, clock()))
      .orderBy(pendingUnlinks.dueAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!due) return undefined;
    const dueAt = addMinutes(clock(), Math.min(2 ** due.attempts, LONGEST_PAUSE_MINUTES));
    const [claimed] = await tx
      .update(pendingUnlinks)
      .set({ attempts: due.attempts + 1, dueAt })
      .where(hasIdentity(pendingUnlinks, due))
      .returning();
    return claimed;
  });
}

async function attempt(context: Context, unlink: Unlink): Promise<void> {
  const { config, db, log } = context;
  try {
    if (unlink.appleGrant) await revokeApple(context, unlink.appleGrant);
    else await unlinkKakao(config, unlink.subject);
  } catch (error) {
    const failure = `Unlinking a deleted ${unlink.provider} account failed: ${messageOf(error)}`;
    if (unlink.attempts < MOST_ATTEMPTS) return log.warn(failure);
    log.error(`${failure}. That was the last attempt.`);
  }
  await cancelUnlink(db, unlink);
}

export async function sendDueUnlinks(context: Context, stopping?: AbortSignal): Promise<void> {
  while (!stopping?.aborted) {
    const unlink = await claimUnlink(context);
    if (!unlink) return;
    await attempt(context, unlink);
  }
}
