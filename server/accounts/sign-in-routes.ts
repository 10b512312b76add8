import { z } from 'zod';
import { offeredProvider, provider, signedIn, socialProof } from '@/contract/schemas/accounts';
import { listOf } from '@/contract/schemas/common';
import type { Context } from '../context';
import { type Api, MEMBERS_ONLY } from '../http/api';
import { wholeList } from '../http/paging';
import { type RateLimit, spend } from '../http/rate-limit';
import { found } from '../http/refusal';
import { bearerToken, requireViewer } from './guards';
import { issueNonce } from './nonces';
import { describeProvider, offeredProviders } from './providers/catalogue';
import type { TokenVerifier } from './providers/signed-tokens';
import { closeSession } from './sessions';
import { signIn } from './sign-in';

/** By address, so it is generous: a mobile carrier puts thousands of readers behind one. */
const SIGN_IN_CALLS: RateLimit = {
  action: 'sign-in',
  most: 1200,
  perSeconds: 60,
  refusal: 'rate_limited',
};

export function signInRoutes(api: Api, context: Context, verify: TokenVerifier): void {
  const { config, db, clock } = context;
  const preHandler = ({ ip }: { ip: string }): Promise<void> =>
    spend(db, SIGN_IN_CALLS, ip, clock());

  api.get(
    '/auth/providers',
    {
      schema: {
        summary: 'The ways to sign in that this server is set up for',
        response: { 200: listOf(offeredProvider) },
      },
    },
    () => wholeList(offeredProviders(config)),
  );

  api.post(
    '/auth/nonce',
    {
      preHandler,
      schema: {
        summary: 'A nonce for one ID token',
        response: { 200: z.object({ nonce: z.string() }) },
      },
    },
    async () => ({ nonce: await issueNonce(context) }),
  );

  api.get(
    '/auth/:provider/start',
    {
      preHandler,
      schema: {
        summary: "Sends a browser to the provider's sign-in page, with a fresh nonce",
        params: z.object({ provider }),
        querystring: z.object({
          state: z.string().max(200),
          redirectUri: z.url().max(2000).describe('The provider accepts only those registered'),
        }),
      },
    },
    async ({ params, query }, reply) => {
      const { authorize, browserClientId } = describeProvider(config, params.provider);
      const asked = new URLSearchParams({
        ...authorize.query,
        client_id: found(browserClientId),
        redirect_uri: query.redirectUri,
        state: query.state,
        nonce: await issueNonce(context),
      });
      // Apple asks for spaces as %20.
      return reply.redirect(`${authorize.url}?${String(asked).replaceAll('+', '%20')}`);
    },
  );

  api.post(
    '/auth/social',
    {
      preHandler,
      schema: {
        summary: "Verifies a provider's token and opens a session",
        body: socialProof,
        response: { 200: signedIn },
      },
    },
    ({ body }) => signIn(context, verify, body),
  );

  api.delete(
    '/auth/session',
    { schema: { summary: 'Signs this device out', security: MEMBERS_ONLY } },
    async (request, reply) => {
      await requireViewer(context, request);
      await closeSession(context, bearerToken(request)!);
      return reply.status(204).send();
    },
  );
}
