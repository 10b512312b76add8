import type { ReactElement } from 'react';
import { DeleteAccount } from '@/components/account/DeleteAccount';
import { MenuPage } from '@/components/account/MenuPage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DELETION, SIGN_IN } from '@/constants/strings/account';
import { useMember } from '@/hooks/stores/session';
import { openGate } from '@/hooks/stores/signInGate';

/** The address that the stores are given, for someone who no longer has the app. */
export default function DeleteAccountPage(): ReactElement {
  const member = useMember();
  return (
    <MenuPage title={DELETION.action}>
      <AppText>{DELETION.warning}</AppText>
      <AppText tone="secondary">
        {member ? DELETION.whose(member.nickname) : DELETION.signInFirst}
      </AppText>
      {member ? (
        <DeleteAccount member={member} />
      ) : (
        <Button label={SIGN_IN.title} onPress={() => openGate()} />
      )}
    </MenuPage>
  );
}
