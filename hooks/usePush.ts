import { useRouter, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { OptIn, PushMessage } from '@/contract/schemas/push';
import { failureText } from '@/lib/api/client';
import { notificationPermission } from '@/lib/device/notificationPermission';
import { onNotificationTap, showNotification } from '@/lib/device/notifications';
import { localPush } from '@/lib/push/localPush';
import type { PushPermission } from '@/lib/push/service';
import { usePushSettings } from './stores/pushSettings';
import { useSession } from './stores/session';
import { showToast } from './stores/toast';
import { useOnline } from './useOnline';

async function present(message: PushMessage): Promise<void> {
  // The server writes to all of a member's sockets, and another device may be the one that asked.
  if (!usePushSettings.getState().optIn[message.kind]) return;
  if ((await notificationPermission()) !== 'granted') return;
  await showNotification(message).catch(() => showToast(message.title));
}

/** Shows pushes, opens the one that is tapped, and registers the device for each new session. */
export function usePushDelivery(): void {
  const router = useRouter();
  const session = useSession(({ token }) => token);
  const online = useOnline();
  const wanted = usePushSettings(({ optIn }) => optIn.myTeamNews || optIn.matchStart);

  useEffect(() => localPush.onMessage((message) => void present(message)), []);
  useEffect(() => onNotificationTap((path) => router.navigate(path as Href)), [router]);
  useEffect(() => {
    if (!session || !online || !wanted) return;
    // A failure is tried again at the next start or reconnect.
    localPush.setOptIn(usePushSettings.getState().optIn).catch(() => undefined);
  }, [session, online, wanted]);
}

interface PushChoices {
  optIn: OptIn;
  permission: PushPermission;
  saving: boolean;
  choose: (kind: keyof OptIn, wanted: boolean) => Promise<void>;
}

export function usePushChoices(): PushChoices {
  const optIn = usePushSettings((settings) => settings.optIn);
  const [permission, setPermission] = useState<PushPermission>('undetermined');
  const [unsaved, setUnsaved] = useState<OptIn>();

  useEffect(() => {
    const look = (): void => void notificationPermission().then(setPermission);
    look();
    // The member may be coming back from the system's settings.
    const returning = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => returning.remove();
  }, []);

  async function choose(kind: keyof OptIn, wanted: boolean): Promise<void> {
    if (wanted && permission !== 'granted') {
      const answer = await localPush.requestPermission().catch(() => permission);
      setPermission(answer);
      if (answer !== 'granted') return;
    }
    const next = { ...optIn, [kind]: wanted };
    setUnsaved(next);
    try {
      await localPush.setOptIn(next);
      usePushSettings.setState({ optIn: next });
    } catch (error) {
      showToast(failureText(error));
    }
    setUnsaved(undefined);
  }

  return { optIn: unsaved ?? optIn, permission, saving: unsaved !== undefined, choose };
}
