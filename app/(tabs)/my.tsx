import type { ReactElement } from 'react';
import { MyMenu } from '@/components/account/MyMenu';
import { ProfileCard, SignInPrompt } from '@/components/account/ProfileCard';
import { TabHeader } from '@/components/ui/Header';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { MY } from '@/constants/strings/account';
import { useMember } from '@/hooks/stores/session';

export default function MyTab(): ReactElement {
  const member = useMember();
  return (
    <Screen inTabs>
      <TabHeader accent={MY.accent} title={MY.title} />
      <ScreenBody>
        {member ? <ProfileCard member={member} /> : <SignInPrompt />}
        <MyMenu />
      </ScreenBody>
    </Screen>
  );
}
