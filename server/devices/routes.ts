import { eq } from 'drizzle-orm';
import { deviceRegistration, deviceToken } from '@/contract/schemas/push';
import { bearerToken, requireViewer } from '../accounts/guards';
import { hashToken, holdSession } from '../accounts/sessions';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { deviceTokens } from '../db/schema/devices';
import { type Api, MEMBERS_ONLY } from '../http/api';

export function deviceRoutes(api: Api, context: Context): void {
  api.put(
    '/devices',
    {
      schema: {
        summary: "Register this session's device, and what it wants to be told of",
        security: MEMBERS_ONLY,
        body: deviceRegistration,
        response: { 200: deviceToken },
      },
    },
    async (request) => {
      const { userId } = await requireViewer(context, request);
      const { token, platform, optIn } = request.body;
      const sessionHash = hashToken(bearerToken(request)!);
      const row = { token, userId, sessionHash, platform, ...optIn };
      await inTransaction(context.db, async (tx) => {
        await holdSession(tx, userId, sessionHash);
        await tx.delete(deviceTokens).where(eq(deviceTokens.sessionHash, sessionHash));
        await tx
          .insert(deviceTokens)
          .values(row)
          .onConflictDoUpdate({ target: deviceTokens.token, set: row });
      });
      return { ...request.body, userId };
    },
  );
}
