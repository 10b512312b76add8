import { readFile } from 'node:fs/promises';
import { addMinutes } from 'date-fns/addMinutes';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '@/server/config';
import type { Context } from '@/server/context';
import type { AppleGrant } from '@/server/db/schema/accounts';
import { messageOf, OperatorError } from '@/server/operator-error';
import { postForm } from './post-form';
import type { TokenVerifier } from './signed-tokens';

const SECRET_MINUTES = 5;
/** Apple's own pages spell the last one both ways. */
const WITHDRAWALS = ['consent-revoked', 'account-deleted', 'account-delete'];

const noticeEvent = z.object({ type: z.string(), sub: z.string() });

interface SigningKey {
  teamId: string;
  keyId: string;
  key: Awaited<ReturnType<typeof importPKCS8>>;
}

/** Null when none is set up. */
export async function readAppleKey({ settings }: Config): Promise<SigningKey | null> {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_KEY_FILE: file } = settings;
  if (!teamId && !keyId && !file) return null;
  if (!teamId || !keyId || !file) {
    throw new OperatorError('Set APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_KEY_FILE together');
  }
  try {
    return { teamId, keyId, key: await importPKCS8(await readFile(file, 'utf8'), 'ES256') };
  } catch (error) {
    throw new OperatorError(`APPLE_KEY_FILE is not a .p8 key from Apple: ${messageOf(error)}`);
  }
}

async function callApple(
  { config, clock }: Context,
  path: string,
  clientId: string,
  fields: Record<string, string | undefined>,
): Promise<Record<string, unknown>> {
  const signing = await readAppleKey(config);
  if (!signing) throw new Error('APPLE_KEY_FILE is not set');
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: signing.keyId })
    .setIssuer(signing.teamId)
    .setSubject(clientId)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt(clock())
    .setExpirationTime(addMinutes(clock(), SECRET_MINUTES))
    .sign(signing.key);
  return postForm(config.settings.APPLE_AUTH_URL + path, {
    ...fields,
    client_id: clientId,
    client_secret: secret,
  });
}

interface AppleCode {
  code: string;
  subject: string;
  clientId: string;
  redirectUri: string | undefined;
}

/** Apple revokes by refresh token, which only the five-minute code of a sign-in can get. */
export async function exchangeAppleCode(
  context: Context,
  { code, subject, clientId, redirectUri }: AppleCode,
): Promise<AppleGrant> {
  const reply = await callApple(context, '/auth/token', clientId, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: redirectUri,
  });
  const tokens = z.object({ id_token: z.string(), refresh_token: z.string() }).parse(reply);
  if (decodeJwt(tokens.id_token).sub !== subject) throw new Error("The code is someone else's");
  return { clientId, refreshToken: tokens.refresh_token };
}

export async function revokeApple(context: Context, grant: AppleGrant): Promise<void> {
  await callApple(context, '/auth/revoke', grant.clientId, {
    token: grant.refreshToken,
    token_type_hint: 'refresh_token',
  });
}

/** Who withdrew, and when; null for a notice of anything else. Throws if Apple did not sign it. */
export async function readAppleNotice(
  verify: TokenVerifier,
  payload: string,
): Promise<{ subject: string; sentAt: Date } | null> {
  const { events, iat } = await verify('apple', payload, ['events', 'iat']);
  const { type, sub } = noticeEvent.parse(typeof events === 'string' ? JSON.parse(events) : events);
  // `iat` is rounded down to the second.
  return WITHDRAWALS.includes(type) ? { subject: sub, sentAt: new Date((iat! + 1) * 1000) } : null;
}
