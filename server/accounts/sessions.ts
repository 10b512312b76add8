import { createHash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt } from 'drizzle-orm';
import type { TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { sessions, users } from '../db/schema/accounts';
import { isSuspended } from './sanctions';

const SESSION_DAYS = 180;

/** Whoever a session token stands for. */
export interface Viewer {
  userId: string;
  nickname: string | null;
  teamId: TeamId | null;
  suspended: boolean;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(clock(), SESSION_DAYS);
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function viewerForToken(
  { db, clock }: Context,
  token: string,
): Promise<Viewer | null> {
  const now = clock();
  const [row] = await db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, now)));
  if (!row) return null;
  const { id, nickname, teamId } = row.user;
  return { userId: id, nickname, teamId, suspended: isSuspended(row.user, now) };
}
