import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { moderators, moderatorSessions } from '../db/schema/moderation';
import { OperatorError } from '../operator-error';
import { perform } from './action-log';
import { hashPassword, newPassword } from './passwords';

const NAME = /^[\p{L}\p{N}][\p{L}\p{N}._-]{1,31}$/u;
const SAMPLE_NAME = 'sample';

export function foldModeratorName(typed: string): string {
  return typed.normalize('NFKC').trim().toLowerCase();
}

function noSuchModerator(name: string): OperatorError {
  return new OperatorError(
    `There is no moderator named ${name}. For the live database, add --live.`,
  );
}

/** Returns the password, which is kept only as a hash. */
export async function addModerator(context: Context, typedName: string): Promise<string> {
  const name = foldModeratorName(typedName);
  if (!NAME.test(name)) {
    throw new OperatorError(
      "A moderator's name has 2 to 32 letters, digits, dots, hyphens or underscores.",
    );
  }
  const password = newPassword();
  const passwordHash = await hashPassword(password);
  await perform(context, null, async ({ db }) => {
    const added = await db
      .insert(moderators)
      .values({ name, passwordHash })
      .onConflictDoNothing()
      .returning();
    if (added.length === 0) {
      throw new OperatorError(`${name} is a moderator already. For a new password, use reset.`);
    }
    return { action: 'moderator_added', detail: name };
  });
  return password;
}

/** Returns a new password, and ends the moderator's sessions. */
export async function resetModerator(context: Context, typedName: string): Promise<string> {
  const name = foldModeratorName(typedName);
  const password = newPassword();
  const passwordHash = await hashPassword(password);
  await perform(context, null, async ({ db }) => {
    const changed = await db
      .update(moderators)
      .set({ passwordHash })
      .where(eq(moderators.name, name))
      .returning();
    if (changed.length === 0) throw noSuchModerator(name);
    await db.delete(moderatorSessions).where(eq(moderatorSessions.moderator, name));
    return { action: 'moderator_reset', detail: name };
  });
  return password;
}

export async function removeModerator(context: Context, typedName: string): Promise<void> {
  const name = foldModeratorName(typedName);
  await perform(context, null, async ({ db }) => {
    const removed = await db.delete(moderators).where(eq(moderators.name, name)).returning();
    if (removed.length === 0) throw noSuchModerator(name);
    return { action: 'moderator_removed', detail: name };
  });
}

/** What a start prints beside the console's address. Sample mode's password is new each time. */
export async function consoleAdvice({ db, config }: Context): Promise<string> {
  if (config.mode === 'live') {
    const hasAccounts = (await db.$count(moderators)) > 0;
    return hasAccounts ? '' : 'no account yet: football-news moderator add NAME --live';
  }
  const password = newPassword();
  const account = { name: SAMPLE_NAME, passwordHash: await hashPassword(password) };
  await db
    .insert(moderators)
    .values(account)
    .onConflictDoUpdate({ target: moderators.name, set: account });
  return `name: ${SAMPLE_NAME}  password: ${password}`;
}
