import type { NewsItem } from '@/contract/schemas/news';

/** A person, a club or a poster: anything that has a page, and can be followed. */
export interface Follow {
  kind: 'person' | 'club' | 'poster';
  id: string;
  name: string;
}

export const isSameFollow = (a: Follow, b: Follow): boolean => a.kind === b.kind && a.id === b.id;

/** A reporter's news includes what others relay of it. */
export function isFollowedItem(follows: Follow[], { people, clubs, byline }: NewsItem): boolean {
  const about = {
    person: people,
    club: clubs,
    poster: [...byline.authors, byline.outlet, byline.cited],
  };
  return follows.some(({ kind, id }) => about[kind].some((each) => each?.id === id));
}
