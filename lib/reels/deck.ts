import { uniqueBy, type Reel } from './reel';

/** A page of the reels. Its key is its place in the round, whatever it comes to show. */
export type Page =
  | { key: string; kind: 'reel'; reel: Reel }
  | { key: string; kind: 'opening' | 'end' | 'olderEnd'; reel?: undefined };

export const OPENING: Page = { key: ':opening', kind: 'opening' };
export const END: Page = { key: ':end', kind: 'end' };
export const OLDER_END: Page = { key: ':olderEnd', kind: 'olderEnd' };

export function pageOf(planned: Reel, shown: Reel = planned): Page {
  return { key: planned.id, kind: 'reel', reel: shown };
}

interface Ahead {
  catchUp: Page[];
  /** Null until the reader asks for older news. */
  older: Page[] | null;
}

/**
 * The pages that the reader has reached never move, so neither does the one on the screen. Those
 * ahead may be reordered, replaced or dropped at any time. No development comes twice.
 */
export function dealPages(reached: Page[], { catchUp, older }: Ahead): Page[] {
  const ahead = [
    ...(reached.includes(END) ? [] : [...catchUp, END]),
    ...(older ? [...older, OLDER_END] : []),
  ];
  const placed = uniqueBy([...reached, ...ahead], ({ key }) => key);
  return uniqueBy(placed, ({ key, reel }) => reel?.id ?? key);
}

/** `reached` once the reader is on this page. The last page of all gives way when more loads. */
export function reachedAt(index: number, pages: Page[], reached: Page[]): Page[] {
  if (index < reached.length) return reached;
  return pages.slice(0, index + 1).filter((page) => page !== OLDER_END);
}
