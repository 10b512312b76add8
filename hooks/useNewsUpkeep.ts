import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchNewsTop } from '@/lib/api/news';
import { keepPageForOffline } from '@/lib/device/offlinePage';
import { itemsOfPages } from '@/lib/feed';
import { doubtItems } from './rereadItems';
import { setCommentCount } from './stores/counts';
import { copyOf, heldIds, noteItems } from './stores/itemCopies';
import { saveFeedTop } from './stores/savedContent';
import { useLiveMessage } from './useLive';

/** The first screen gets the network and the processor to itself. */
const QUIET_START_MS = 3000;
const FRESH_MS = 15 * 60_000;
const ITEM = 'item:';

/**
 * Reads the top of the feed, which every app asks for alike and the server has cached. Only the
 * items that it leaves unaccounted for are then asked for by id.
 */
async function catchUp(): Promise<null> {
  const held = new Set(heldIds());
  const pages = await fetchNewsTop({});
  saveFeedTop(pages);
  const top = itemsOfPages(pages);
  noteItems(top);
  for (const item of top) if (copyOf(item.id) === item) held.delete(item.id);
  doubtItems([...held]);
  return null;
}

/**
 * Keeps every copy of an item true, shown or saved, and keeps the app and its last 100 items on the
 * device, however few the reader scrolled to.
 */
export function useNewsUpkeep(): void {
  useLiveMessage('changed', ({ names }) =>
    doubtItems(names.flatMap((name) => (name.startsWith(ITEM) ? name.slice(ITEM.length) : []))),
  );
  useLiveMessage('comment.counts', ({ counts }) => {
    for (const [id, count] of Object.entries(counts)) setCommentCount(id, count);
  });

  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      keepPageForOffline();
      setSettled(true);
    }, QUIET_START_MS);
    return () => clearTimeout(timer);
  }, []);
  useQuery({
    queryKey: ['feedTop'],
    queryFn: catchUp,
    staleTime: FRESH_MS,
    enabled: settled,
    refetchOnReconnect: false,
    meta: { follows: [] },
  });
}
