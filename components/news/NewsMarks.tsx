import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import { NEWS } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';

export type Marked = Partial<Pick<NewsItem, 'hereWeGo' | 'gossip' | 'correctedAt' | 'engine'>>;

/** What a reader should know before trusting an item, for a row of tags. */
export function NewsMarks({ item }: { item: Marked }): ReactElement {
  return (
    <>
      {item.hereWeGo && <Tag label={NEWS.hereWeGo} tone="hot" />}
      {item.gossip && <Tag label={NEWS.gossip} tone="outline" />}
      {item.correctedAt && <Tag label={NEWS.corrected} tone="outline" />}
      {item.engine === 'model' && <Tag label={NEWS.machineTranslated} tone="outline" />}
    </>
  );
}
