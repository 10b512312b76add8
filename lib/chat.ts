import type { ChatMessage } from '@/contract/schemas/chat';
import { ApiError } from './api/client';
import { live } from './live';

const CONFIRM_MS = 10_000;
let sent = 0;

/** Resolves once the server has stored the message, and rejects with an `ApiError` otherwise. */
export function sendChatMessage(matchId: string, body: string, draftId: string): Promise<void> {
  const ref = `chat-${++sent}`;
  return new Promise((resolve, reject) => {
    if (!live.send({ type: 'chat.send', matchId, body, ref, draftId }))
      throw new ApiError('offline');
    const timer = setTimeout(() => settle(new ApiError('offline')), CONFIRM_MS);
    const stopListening = live.listen((message) => {
      if (!('ref' in message) || message.ref !== ref) return;
      settle(message.type === 'error' ? new ApiError(message.code) : undefined);
    });
    function settle(failure?: ApiError): void {
      clearTimeout(timer);
      stopListening();
      if (failure) reject(failure);
      else resolve();
    }
  });
}

/** Each message once, newest first. Where both lists hold one, the history's copy is kept. */
export function mergeChat(heard: ChatMessage[], history: ChatMessage[]): ChatMessage[] {
  const byId = new Map([...heard, ...history].map((message) => [message.id, message]));
  const place = ({ sentAt, id }: ChatMessage): string => sentAt + id;
  return [...byId.values()].sort((first, second) => (place(first) < place(second) ? 1 : -1));
}
