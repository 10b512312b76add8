import type { PushMessage } from '@/contract/schemas/push';

let openPath: ((path: string) => void) | undefined;

/** Rejects on phones' browsers, where a page may not show a notification itself. */
export async function showNotification({ id, title, body, path }: PushMessage): Promise<void> {
  // With the tag, several open tabs show it once.
  const notification = new Notification(title, { body, tag: id, lang: 'ko' });
  notification.onclick = () => {
    window.focus();
    notification.close();
    openPath?.(path);
  };
}

export function onNotificationTap(open: (path: string) => void): () => void {
  openPath = open;
  return () => (openPath = undefined);
}
