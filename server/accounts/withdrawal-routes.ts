import formBody from '@fastify/formbody';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { honourWithdrawal } from './deletion';
import { readAppleNotice } from './providers/apple';
import { isFromKakao } from './providers/kakao';
import type { TokenVerifier } from './providers/signed-tokens';

const kakaoNotice = z.object({ user_id: z.string().max(100) });

/** What providers call when someone unlinks on their side. Both expect a 200 for a stranger too. */
export async function withdrawalRoutes(
  api: Api,
  context: Context,
  verify: TokenVerifier,
): Promise<void> {
  await api.register(formBody);

  async function fromKakao(authorization: string | undefined, subject: string): Promise<object> {
    if (!isFromKakao(context.config, authorization)) throw new Refusal('sign_in_failed');
    await honourWithdrawal(context, { provider: 'kakao', subject }, context.clock());
    return {};
  }

  const summary = "Kakao's unlink webhook, which carries the admin key";
  api.get(
    '/auth/kakao/withdrawal',
    { schema: { summary, querystring: kakaoNotice } },
    ({ headers, query }) => fromKakao(headers.authorization, query.user_id),
  );
  api.post(
    '/auth/kakao/withdrawal',
    { schema: { summary, body: kakaoNotice } },
    ({ headers, body }) => fromKakao(headers.authorization, body.user_id),
  );

  api.post(
    '/auth/apple/withdrawal',
    {
      schema: {
        summary: "Apple's server-to-server notification, which Apple signs",
        body: z.object({ payload: z.string() }),
      },
    },
    async ({ body }) => {
      const withdrawal = await readAppleNotice(verify, body.payload).catch(() => {
        throw new Refusal('sign_in_failed');
      });
      if (withdrawal) {
        const { subject, sentAt } = withdrawal;
        await honourWithdrawal(context, { provider: 'apple', subject }, sentAt);
      }
      return {};
    },
  );
}
