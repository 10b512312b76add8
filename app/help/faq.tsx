import type { ReactElement } from 'react';
import { FaqEntry } from '@/components/account/FaqEntry';
import { MenuPage } from '@/components/account/MenuPage';
import { Card } from '@/components/ui/Card';
import { FAQ } from '@/constants/strings/help';

export default function FaqPage(): ReactElement {
  return (
    <MenuPage title={FAQ.title}>
      <Card flush>
        {FAQ.entries.map((entry, index) => (
          <FaqEntry key={entry.title} {...entry} divided={index > 0} />
        ))}
      </Card>
    </MenuPage>
  );
}
