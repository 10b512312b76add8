import type { ReactElement } from 'react';
import { FollowList } from '@/components/lookup/FollowList';
import { MenuPage } from '@/components/account/MenuPage';
import { LOOKUP } from '@/constants/strings/lookup';

export default function FollowsPage(): ReactElement {
  return (
    <MenuPage title={LOOKUP.follows}>
      <FollowList />
    </MenuPage>
  );
}
