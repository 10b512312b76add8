import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { PAGE_SIZE, SAVED_FEED_ITEMS } from '@/contract/limits';
import type { List } from '@/contract/schemas/common';
import type { NewsItem } from '@/contract/schemas/news';
import { fetchNews } from '@/lib/api/news';
import { keepPageForOffline } from '@/lib/device/offlinePage';
import { saveFeedTop } from './stores/savedContent';

/** The first screen gets the network and the processor to itself. */
const QUIET_START_MS = 3000;
const FRESH_MS = 15 * 60_000;

async function saveWholeTop(): Promise<null> {
  const pages: List<NewsItem>[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchNews({}, cursor);
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && pages.length < SAVED_FEED_ITEMS / PAGE_SIZE);
  saveFeedTop(pages);
  return null;
}

/** Keeps the app and its last 100 items on the device, however few the reader scrolled to. */
export function useOfflineUpkeep(): void {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      keepPageForOffline();
      setSettled(true);
    }, QUIET_START_MS);
    return () => clearTimeout(timer);
  }, []);
  useQuery({
    queryKey: ['savedFeed'],
    queryFn: saveWholeTop,
    staleTime: FRESH_MS,
    enabled: settled,
  });
}
