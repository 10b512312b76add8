import type { ReactElement } from 'react';
import { DeleteAccount } from '@/components/account/DeleteAccount';
import { MenuPage } from '@/components/account/MenuPage';
import { SignInPrompt, SuspensionNote } from '@/components/account/ProfileCard';
import { ProfileForm } from '@/components/account/ProfileForm';
import { PROFILE } from '@/constants/strings/account';
import { useMember } from '@/hooks/stores/session';
import { showToast } from '@/hooks/stores/toast';
import { useGoBack } from '@/hooks/useGoBack';

export default function EditProfilePage(): ReactElement {
  const member = useMember();
  const goBack = useGoBack();

  function onSaved(): void {
    showToast(PROFILE.saved);
    goBack();
  }

  return (
    <MenuPage title={PROFILE.edit}>
      {!member && <SignInPrompt />}
      {member?.status === 'active' && <ProfileForm submitLabel={PROFILE.save} onSaved={onSaved} />}
      {member && <SuspensionNote member={member} />}
      {member && <DeleteAccount member={member} />}
    </MenuPage>
  );
}
