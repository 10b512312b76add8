import { createHash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt } from 'drizzle-orm';
import type { TeamId } from '@/contract/teams';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { among, type Database } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';
import { holdAccount } from './profiles';
import { isSuspended } from './sanctions';

const SESSION_DAYS = 180;
const MOST_TOKENS_AT_ONCE = 200;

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

/** For a row that goes with its session: holds off a sign-out, as well as the account's deletion. */
export async function holdSession(tx: Database, userId: string, tokenHash: string): Promise<void> {
  await holdAccount(tx, userId);
  const held = await tx
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, tokenHash))
    .for('key share');
  if (held.length === 0) throw new Refusal('sign_in_required');
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

/** Null for a token that has ended, or never was. */
export const viewerForToken = batched<string, Viewer | null>(
  async ({ db, clock }, tokens) => {
    const now = clock();
    const hashes = tokens.map(hashToken);
    const { id: userId, nickname, teamId, suspendedUntil } = users;
    const rows = await db
      .select({ hash: sessions.tokenHash, user: { userId, nickname, teamId, suspendedUntil } })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(among(sessions.tokenHash, hashes), gt(sessions.expiresAt, now)));
    const viewers = new Map(
      rows.map(({ hash, user: { suspendedUntil, ...who } }) => [
        hash,
        { ...who, suspended: isSuspended({ suspendedUntil }, now) },
      ]),
    );
    return hashes.map((hash) => viewers.get(hash) ?? null);
  },
  { most: MOST_TOKENS_AT_ONCE },
);
