import type { ReactElement } from 'react';
import { PushChoices } from '@/components/device/PushChoices';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { NOTIFICATIONS } from '@/constants/strings/device';
import { useMember } from '@/hooks/stores/session';
import { openGate } from '@/hooks/stores/signInGate';

const SIGN_IN = { label: NOTIFICATIONS.signIn, onPress: () => openGate() };

export default function NotificationSettingsPage(): ReactElement {
  const member = useMember();
  return (
    <Screen>
      <BackHeader title={NOTIFICATIONS.title} />
      {member ? (
        <PushChoices />
      ) : (
        <EmptyState icon="bell-o" title={NOTIFICATIONS.membersOnly} action={SIGN_IN} />
      )}
    </Screen>
  );
}
