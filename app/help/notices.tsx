import type { ReactElement } from 'react';
import { MenuPage } from '@/components/account/MenuPage';
import { NoticeList } from '@/components/account/NoticeList';
import { NOTICES } from '@/constants/strings/help';

export default function NoticesPage(): ReactElement {
  return (
    <MenuPage title={NOTICES.title}>
      <NoticeList />
    </MenuPage>
  );
}
