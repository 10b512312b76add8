import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import { NEWS } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';

/** The HERE WE GO and 기계 번역 tags that apply, for a row of tags. */
export function NewsMarks({ item }: { item: Pick<NewsItem, 'hereWeGo' | 'engine'> }): ReactElement {
  return (
    <>
      {item.hereWeGo && <Tag label={NEWS.hereWeGo} tone="hot" />}
      {item.engine === 'model' && <Tag label={NEWS.machineTranslated} />}
    </>
  );
}
