import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import { NOTIFICATIONS } from '@/constants/strings/device';
import type { PushMessage } from '@/contract/schemas/push';

let openPath: ((path: string) => void) | undefined;

function handle({ type, detail }: Event): void {
  const path = detail.notification?.data?.path;
  if (type === EventType.PRESS && typeof path === 'string') openPath?.(path);
}

notifee.onBackgroundEvent(async (event) => handle(event));

export async function showNotification(message: PushMessage): Promise<void> {
  const { id, kind, title, body, path } = message;
  const channel = { id: kind, name: NOTIFICATIONS[kind], importance: AndroidImportance.HIGH };
  const android = {
    channelId: await notifee.createChannel(channel),
    pressAction: { id: 'default' },
  };
  await notifee.displayNotification({ id, title, body, data: { path }, android });
}

/** Returns a function that stops listening. */
export function onNotificationTap(open: (path: string) => void): () => void {
  openPath = open;
  // The tap that started the app came before anything listened.
  void notifee.getInitialNotification().then((detail) => {
    if (detail) handle({ type: EventType.PRESS, detail });
  });
  const stopListening = notifee.onForegroundEvent(handle);
  return () => {
    openPath = undefined;
    stopListening();
  };
}
