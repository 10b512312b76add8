import { addHours } from 'date-fns/addHours';
import { and, desc, gt, isNotNull, sql } from 'drizzle-orm';
import { PAGE_SIZE } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { MemberRecord, MembersQuery } from '@/contract/schemas/moderation';
import { replaceAlert } from '../accounts/alerts';
import { nicknameKey } from '../accounts/nicknames';
import { presentProfile } from '../accounts/profiles';
import { setSuspension } from '../accounts/sanctions';
import type { Context } from '../context';
import { type UserRow, users } from '../db/schema/accounts';
import { pageOf } from '../http/paging';
import { announceChanges } from '../live/changes';
import type { Action } from './action-log';
import { beforeId } from './id-paging';

export function presentMember(user: UserRow, now: Date): MemberRecord {
  const { userId, nickname, createdAt, suspendedUntil } = presentProfile(user, now);
  return { userId, nickname, createdAt, suspendedUntil };
}

export async function findMembers(
  { db, clock }: Context,
  { q = '', status, cursor }: MembersQuery,
): Promise<List<MemberRecord>> {
  const now = clock();
  const rows = await db
    .select()
    .from(users)
    .where(
      and(
        isNotNull(users.nickname),
        sql`strpos(${users.nicknameKey}, ${nicknameKey(q)}) > 0`,
        status && gt(users.suspendedUntil, now),
        beforeId(users.id, cursor),
      ),
    )
    .orderBy(desc(users.id))
    .limit(PAGE_SIZE + 1);
  return pageOf(
    rows.map((user) => presentMember(user, now)),
    (member) => member.userId,
  );
}

async function sanction(
  { db, events }: Context,
  memberId: string,
  until: Date | null,
): Promise<void> {
  await setSuspension(db, memberId, until);
  await replaceAlert(db, memberId, null, until && 'suspended');
  announceChanges(events, `member:${memberId}`);
}

/** The term runs from now, and replaces any that is running. */
export function suspend(memberId: string, days: number): Action {
  return async (context) => {
    await sanction(context, memberId, addHours(context.clock(), days * 24));
    return { action: 'member_suspended', memberId, detail: String(days) };
  };
}

export function reinstate(memberId: string): Action {
  return async (context) => {
    await sanction(context, memberId, null);
    return { action: 'member_reinstated', memberId };
  };
}
