import { z } from 'zod';
import type { ClientMessage } from '@/contract/live';
import { id } from '@/contract/schemas/common';

const type = z.enum(['subscribe', 'unsubscribe']);

const clientMessage = z.union([
  z.object({ type: z.literal('auth'), token: z.string().max(200).nullable() }),
  z.object({ type, matchId: id }),
  z.object({ type, pollId: id }),
  z.object({ type, newsItemId: id }),
  z.object({
    type: z.literal('chat.send'),
    matchId: id,
    body: z.string(),
    ref: id.optional(),
    draftId: id.optional(),
  }),
]);

/** Null for anything that is not a message of the protocol. */
export function parseClientMessage(frame: string): ClientMessage | null {
  try {
    return clientMessage.parse(JSON.parse(frame));
  } catch {
    return null;
  }
}
