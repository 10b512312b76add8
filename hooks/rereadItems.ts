import { spreadWait } from '@/contract/follow-changes';
import { MOST_COPIES } from '@/contract/steps';
import type { NewsItem } from '@/contract/schemas/news';
import { fetchItemsById } from '@/lib/api/news';
import { bookmarkOf, correctBookmarks } from './stores/bookmarks';
import { isShown, noteReread } from './stores/itemCopies';
import { correctSavedItems, isSaved } from './stores/savedContent';

const MOST_DOUBTS = 1000;
const RETRY_MS = 5000;

/** Items that may differ from the app's copies. Each is read once some screen or store holds it. */
const doubted = new Set<string>();
/** Set from the wait until the answer, so that answers come in order. */
let timer: ReturnType<typeof setTimeout> | undefined;

const dueIds = (): string[] =>
  [...doubted].filter((id) => isShown(id) || isSaved(id) || bookmarkOf(id));

async function readDue(): Promise<void> {
  // In one order, so that apps which hold the same items share the server's cached reply.
  const ids = dueIds().sort().slice(0, MOST_COPIES);
  for (const id of ids) doubted.delete(id);
  let wait = 0;
  try {
    if (ids.length > 0) settleItems(ids, await fetchItemsById(ids));
  } catch {
    for (const id of ids) doubted.add(id);
    wait = RETRY_MS;
  }
  timer = undefined;
  rereadDoubted(wait);
}

/** Applies what the server holds of `asked` to every screen and to the saved copy. */
export function settleItems(asked: string[], found: NewsItem[]): void {
  const answer = new Map(asked.map((id) => [id, found.find((item) => item.id === id) ?? null]));
  noteReread(answer);
  correctSavedItems(answer);
  correctBookmarks(answer);
}

/** Call it when more items come to be held: one may have changed while its list was on its way. */
export function rereadDoubted(wait = 0): void {
  if (!timer && dueIds().length > 0) timer = setTimeout(readDue, wait + spreadWait());
}

export function doubtItems(ids: string[]): void {
  for (const id of ids) doubted.add(id);
  for (const id of doubted) if (doubted.size > MOST_DOUBTS && !isShown(id)) doubted.delete(id);
  rereadDoubted();
}
