import { eq } from 'drizzle-orm';
import type { NicknameVerdict, Profile, ProfileChange } from '@/contract/schemas/accounts';
import type { Context } from '../context';
import { type Database, sqlState } from '../db/database';
import { type UserRow, users } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';
import { nicknameFault, nicknameKey, tidyNickname } from './nicknames';
import { isSuspended } from './sanctions';
import type { Viewer } from './sessions';

const UNIQUE_VIOLATION = '23505';

export function presentProfile(user: UserRow, now: Date): Profile {
  const suspended = isSuspended(user, now);
  return {
    userId: user.id,
    nickname: user.nickname,
    teamId: user.teamId,
    createdAt: user.createdAt.toISOString(),
    status: suspended ? 'suspended' : 'active',
    suspendedUntil: suspended ? user.suspendedUntil!.toISOString() : null,
    provider: user.provider,
  };
}

function stillThere(user: UserRow | undefined): UserRow {
  if (!user) throw new Refusal('sign_in_required');
  return user;
}

/** The caller's row. Inside a transaction, it also holds off the account's deletion until the end. */
export async function holdAccount(db: Database, userId: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('key share');
  return stillThere(user);
}

export async function readProfile({ db, clock }: Context, userId: string): Promise<Profile> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return presentProfile(stillThere(user), clock());
}

/** A member's own nickname is available to them. */
export async function judgeNickname(
  { db }: Context,
  typed: string,
  viewer: Viewer | null,
): Promise<NicknameVerdict> {
  const nickname = tidyNickname(typed);
  const fault = nicknameFault(nickname);
  if (fault) return { available: false, code: fault };
  const [holder] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.nicknameKey, nicknameKey(nickname)));
  const available = !holder || holder.id === viewer?.userId;
  return { available, code: available ? null : 'nickname_taken' };
}

export async function changeProfile(
  { db, clock }: Context,
  viewer: Viewer,
  change: ProfileChange,
): Promise<Profile> {
  // Someone who returns under a held suspension still needs a first nickname.
  if (viewer.suspended && viewer.nickname !== null) throw new Refusal('suspended');
  const nickname = tidyNickname(change.nickname ?? viewer.nickname ?? '');
  const fault = nicknameFault(nickname);
  if (fault) throw new Refusal(fault);
  try {
    const [user] = await db
      .update(users)
      .set({ nickname, nicknameKey: nicknameKey(nickname), teamId: change.teamId })
      .where(eq(users.id, viewer.userId))
      .returning();
    return presentProfile(stillThere(user), clock());
  } catch (error) {
    throw sqlState(error) === UNIQUE_VIOLATION ? new Refusal('nickname_taken') : error;
  }
}
