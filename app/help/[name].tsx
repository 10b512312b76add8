import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuPage } from '@/components/account/MenuPage';
import { OperatorText } from '@/components/account/OperatorText';
import { PAGE_TITLES } from '@/constants/strings/account';
import type { PageName } from '@/contract/schemas/notices';
import MissingPage from '../+not-found';

export default function LegalPage(): ReactElement {
  const { name } = useLocalSearchParams<{ name: PageName }>();
  if (!Object.hasOwn(PAGE_TITLES, name)) return <MissingPage />;
  return (
    <MenuPage title={PAGE_TITLES[name]}>
      <OperatorText name={name} />
    </MenuPage>
  );
}
