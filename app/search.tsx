import type { ReactElement } from 'react';
import { SearchPanel } from '@/components/lookup/SearchPanel';
import { Screen } from '@/components/ui/Screen';

export default function SearchPage(): ReactElement {
  return (
    <Screen>
      <SearchPanel />
    </Screen>
  );
}
