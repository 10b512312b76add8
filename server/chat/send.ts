import type { ChatMessage } from '@/contract/schemas/chat';
import type { ActiveMember } from '../accounts/guards';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';

export async function sendChat(
  _context: Context,
  _member: ActiveMember,
  _input: { matchId: string; body: string },
): Promise<ChatMessage> {
  throw new Refusal('chat_closed');
}
