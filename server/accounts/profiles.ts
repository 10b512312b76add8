import { eq } from 'drizzle-orm';
import type { NicknameVerdict, Profile, ProfileChange } from '@/contract/schemas/accounts';
import type { Context } from '../context';
import { among, type Database, sqlState } from '../db/database';
import { type UserRow, users } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';
import { announceChanges } from '../live/changes';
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

/**
 * Begin with it any transaction that writes a row of a member's. It holds off the accounts' deletion
 * until the end, and gives the ids of those that are still there.
 */
export async function holdAccounts(tx: Database, userIds: string[]): Promise<string[]> {
  const { id } = users;
  const held = await tx.select({ id }).from(users).where(among(id, userIds)).for('key share');
  return held.map((user) => user.id);
}

/** As `holdAccounts`, for the caller alone. */
export async function holdAccount(tx: Database, userId: string): Promise<void> {
  if ((await holdAccounts(tx, [userId])).length === 0) throw new Refusal('sign_in_required');
}

export async function readProfile({ db, clock }: Context, userId: string): Promise<Profile> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return presentProfile(stillThere(user), clock());
}

/** A member's own nickname is available to them. */
export async function judgeNickname(
  { db, isAbusive }: Context,
  typed: string,
  viewer: Viewer | null,
): Promise<NicknameVerdict> {
  const nickname = tidyNickname(typed);
  const fault = nicknameFault(nickname, isAbusive);
  if (fault) return { available: false, code: fault };
  const [holder] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.nicknameKey, nicknameKey(nickname)));
  const available = !holder || holder.id === viewer?.userId;
  return { available, code: available ? null : 'nickname_taken' };
}

/** Empty unless the nickname changes: one that was allowed when it was chosen may be kept. */
function renaming(
  { isAbusive }: Context,
  viewer: Viewer,
  typed: string | undefined,
): Partial<UserRow> {
  if (typed === undefined && viewer.nickname !== null) return {};
  const nickname = tidyNickname(typed ?? '');
  if (nickname === viewer.nickname) return {};
  const fault = nicknameFault(nickname, isAbusive);
  if (fault) throw new Refusal(fault);
  return { nickname, nicknameKey: nicknameKey(nickname) };
}

export async function changeProfile(
  context: Context,
  viewer: Viewer,
  { nickname, teamId }: ProfileChange,
): Promise<Profile> {
  const { db, events, clock } = context;
  // Someone who returns under a held suspension still needs a first nickname.
  if (viewer.suspended && viewer.nickname !== null) throw new Refusal('suspended');
  try {
    const [user] = await db
      .update(users)
      .set({
        ...renaming(context, viewer, nickname),
        teamId: teamId === undefined ? users.teamId : teamId,
      })
      .where(eq(users.id, viewer.userId))
      .returning();
    announceChanges(events, `member:${viewer.userId}`);
    return presentProfile(stillThere(user), clock());
  } catch (error) {
    throw sqlState(error) === UNIQUE_VIOLATION ? new Refusal('nickname_taken') : error;
  }
}
