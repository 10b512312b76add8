import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { heldSanctions, sessions, signInNonces } from '../db/schema/accounts';
import { repeat, type Stop, stopAll } from '../jobs';
import { sendDueUnlinks } from './unlinks';

const UNLINK_EVERY_MS = 5000;
const FORGET_EVERY_MS = 60_000;

export async function forgetExpired({ db, clock }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock()));
  await db.delete(signInNonces).where(lte(signInNonces.expiresAt, clock()));
  await db.delete(heldSanctions).where(lte(heldSanctions.suspendedUntil, clock()));
}

export async function startAccountUpkeep(context: Context): Promise<Stop> {
  const { log } = context;
  return stopAll(
    repeat(log, 'Unlinking', UNLINK_EVERY_MS, (stopping) => sendDueUnlinks(context, stopping)),
    repeat(log, 'Account upkeep', FORGET_EVERY_MS, () => forgetExpired(context)),
  );
}
