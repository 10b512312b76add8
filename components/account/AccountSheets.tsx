import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { PROFILE, SIGN_IN } from '@/constants/strings/account';
import { useMember, useSession } from '@/hooks/stores/session';
import { closeGate, resumeAfterGate, useSignInGate } from '@/hooks/stores/signInGate';
import { useSessionUpkeep } from '@/hooks/useSessionUpkeep';
import { ProfileForm } from './ProfileForm';
import { SignInChoices } from './SignInChoices';

/** Sign-in and then onboarding, in one sheet over whatever the guest was doing. Mount it once. */
export function AccountSheets(): ReactElement {
  useSessionUpkeep();
  const open = useSignInGate((gate) => gate.open);
  const signedIn = useSession(({ profile }) => profile !== null);
  const isMember = useMember() !== null;
  // The sheet keeps its last step while it slides away.
  const [onboarding, setOnboarding] = useState(false);
  if (!isMember && onboarding !== signedIn) setOnboarding(signedIn);

  useEffect(() => {
    if (open && isMember) closeGate();
  }, [open, isMember]);

  return (
    <Sheet
      visible={open}
      title={onboarding ? PROFILE.onboarding : SIGN_IN.title}
      onClose={closeGate}
      onClosed={resumeAfterGate}>
      {onboarding ? (
        <>
          <AppText tone="secondary">{PROFILE.onboardingReason}</AppText>
          <ProfileForm submitLabel={PROFILE.start} />
        </>
      ) : (
        <SignInChoices />
      )}
    </Sheet>
  );
}
