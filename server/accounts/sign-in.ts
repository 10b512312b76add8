import { sql } from 'drizzle-orm';
import type { SignedIn, SocialProof } from '@/contract/schemas/accounts';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { type AppleGrant, type UserRow, users } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';
import { messageOf } from '../operator-error';
import { type Identity, isSample } from './identity';
import { redeemNonce } from './nonces';
import { presentProfile } from './profiles';
import { exchangeAppleCode } from './providers/apple';
import { describeProvider } from './providers/catalogue';
import { exchangeKakaoCode } from './providers/kakao';
import type { TokenVerifier } from './providers/signed-tokens';
import { takeHeldSanction } from './sanctions';
import { openSession } from './sessions';
import { cancelUnlink } from './unlinks';

type Proven = Identity & { appleGrant?: AppleGrant };

async function prove(context: Context, verify: TokenVerifier, proof: SocialProof): Promise<Proven> {
  const { config, log } = context;
  const { provider, token, redirectUri, authorizationCode: code } = proof;
  if (config.mode === 'sample' && isSample(token)) return { provider, subject: token };

  const isCode = provider === 'kakao' && redirectUri !== undefined;
  const idToken = isCode ? await exchangeKakaoCode(config, token, redirectUri) : token;
  const { sub, nonce, clientId } = await verify(provider, idToken, ['exp', 'sub']);
  if (!sub) throw new Error('The token names nobody');
  await redeemNonce(context, nonce, describeProvider(config, provider).requiresNonce);

  const identity = { provider, subject: String(sub) };
  if (provider !== 'apple' || !code || !config.settings.APPLE_KEY_FILE) return identity;
  try {
    const exchange = { code, subject: identity.subject, clientId, redirectUri };
    return { ...identity, appleGrant: await exchangeAppleCode(context, exchange) };
  } catch (error) {
    log.warn(`An Apple sign-in went ahead without its refresh token: ${messageOf(error)}`);
    return identity;
  }
}

/** The session opens in the transaction that locks the row, so a deletion comes before or after. */
function admit(context: Context, proven: Proven): Promise<{ user: UserRow; token: string }> {
  const { db, clock } = context;
  return inTransaction(db, async (tx) => {
    // First, so that a deletion under way has left its sanction and its unlink by the next step.
    const [user] = await tx
      .insert(users)
      .values({ ...proven, createdAt: clock() })
      .onConflictDoUpdate({
        target: [users.provider, users.subject],
        set: { appleGrant: sql`coalesce(excluded.apple_grant, ${users.appleGrant})` },
      })
      .returning();
    await cancelUnlink(tx, proven);
    const token = await openSession({ ...context, db: tx }, user!.id);
    return { user: await takeHeldSanction(tx, user!), token };
  });
}

export async function signIn(
  context: Context,
  verify: TokenVerifier,
  proof: SocialProof,
): Promise<SignedIn> {
  const proven = await prove(context, verify, proof).catch((error: unknown) => {
    context.log.info(`A ${proof.provider} sign-in was refused: ${messageOf(error)}`);
    throw new Refusal('sign_in_failed');
  });
  const { user, token } = await admit(context, proven);
  return {
    token,
    needsOnboarding: user.nickname === null,
    profile: presentProfile(user, context.clock()),
  };
}
