import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { topicOf, type ServerMessage, type Subject } from '@/contract/live';
import { live } from '@/lib/live';
import type { LiveStatus } from '@/lib/live/socket';

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

export function useLiveStatus(): LiveStatus {
  return useSyncExternalStore(live.status.subscribe, live.status.get);
}

/** Calls the latest `handler` with every message of one type, whatever its subject. */
export function useLiveMessage<Type extends ServerMessage['type']>(
  type: Type,
  handler: (message: MessageOf<Type>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(
    () =>
      live.listen((message) => {
        if (message.type === type) handle(message as MessageOf<Type>);
      }),
    [type],
  );
}

/**
 * Follows a subject while mounted. `catchUp` runs when the server confirms, and again after each
 * reconnect: the moment to fetch what was missed.
 */
export function useSubscription(subject: Subject | null, catchUp?: () => void): void {
  const topic = subject && topicOf(subject);
  const subscribe = useEffectEvent(() => (subject ? live.subscribe(subject) : undefined));
  useEffect(() => subscribe(), [topic]);
  useLiveMessage('subscribed', (message) => {
    if (topicOf(message) === topic) catchUp?.();
  });
}
