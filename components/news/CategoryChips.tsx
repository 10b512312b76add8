import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { CATEGORY_NAMES, FEED } from '@/constants/strings/news';
import { CATEGORIES, type Category } from '@/contract/kinds';

interface Props {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  return (
    <ChipRow quiet label={FEED.categoryFilter}>
      {[undefined, ...CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          quiet
          label={category ? CATEGORY_NAMES[category] : FEED.allCategories}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
