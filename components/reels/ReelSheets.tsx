import type { ReactElement } from 'react';
import { CommentSheet } from '@/components/comments/CommentSheet';
import type { NewsItem } from '@/contract/schemas/news';
import { ShareSheet } from './ShareSheet';
import { SourcesSheet } from './SourcesSheet';

export interface SheetRequest {
  kind: 'comments' | 'share' | 'sources';
  item: NewsItem;
  /** The item stays after it closes, since a sheet is still drawn while it slides away. */
  open: boolean;
}

interface Props {
  request: SheetRequest;
  /** A sheet steps aside for a page opened from it, and is there again on the way back. */
  focused: boolean;
  onClose: () => void;
}

export function ReelSheets({ request, focused, onClose }: Props): ReactElement {
  const { kind, item, open } = request;
  const sheet = { visible: open && focused, onClose };
  if (kind === 'share') return <ShareSheet item={item} {...sheet} />;
  if (kind === 'sources') return <SourcesSheet item={item} {...sheet} />;
  return <CommentSheet thread={{ targetType: 'news', targetId: item.id }} {...sheet} />;
}
