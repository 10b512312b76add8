import type { ReactElement } from 'react';
import { BlockedUsers } from '@/components/account/BlockedUsers';
import { MenuPage } from '@/components/account/MenuPage';
import { SignInPrompt } from '@/components/account/ProfileCard';
import { BLOCKS } from '@/constants/strings/comments';
import { useMember } from '@/hooks/stores/session';

export default function BlockListPage(): ReactElement {
  const member = useMember();
  return <MenuPage title={BLOCKS.title}>{member ? <BlockedUsers /> : <SignInPrompt />}</MenuPage>;
}
