import { FEED } from '@/constants/strings/news';
import { CAUGHT_UP } from '@/constants/strings/reels';
import { SPAN_MS } from './catchUp';
import type { Reel } from './reel';

interface Ending {
  read: Reel[];
  /** Milliseconds from the start of the catch-up to its newest story. */
  span: number;
  unseen: number;
  /** Reports that have no Korean yet. Undefined until the server has said. */
  waiting: number | undefined;
  /** The server cannot say what else there is. */
  offline: boolean;
}

/** What the end card says. It claims that all was seen only when it knows that nothing is left. */
export function endingOf({ read, span, unseen, waiting, offline }: Ending): {
  title: string;
  note: string;
  complete: boolean;
} {
  const complete = unseen === 0 && !offline && waiting === 0;
  const reports = read.reduce((sum, { item }) => sum + item.development.sourceCount, 0);
  const days = Math.max(Math.floor(span / SPAN_MS.least), 1);
  const tally = CAUGHT_UP.tally(CAUGHT_UP.span(days), reports, read.length);
  const title = offline ? FEED.savedEnd : complete ? CAUGHT_UP.title : CAUGHT_UP.translatedOnly;
  return {
    title: unseen > 0 ? CAUGHT_UP.unseen(unseen) : title,
    note: read.length > 0 ? tally : CAUGHT_UP.nothingNew,
    complete,
  };
}
