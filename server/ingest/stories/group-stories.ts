import { millisecondsInHour } from 'date-fns/constants';
import { foldName } from '../glossary/fold-name';

/** Two posts further apart than this are linked only through posts between them. */
export const STORY_WINDOW_MS = 72 * millisecondsInHour;

export interface StoryCandidate {
  id: string;
  /** The main subject first. */
  people: string[];
  clubIds: string[];
  roundUp: boolean;
  at: Date;
}

function subjectsOf({ people, clubIds, roundUp }: StoryCandidate): string[] {
  // A post on two players joins the first one's story, since joining both would fuse them.
  const [person] = people;
  if (roundUp || person === undefined) return [];
  // One outlet writes Gyökeres and another Gyokeres.
  return clubIds.map((clubId) => `${foldName(person)}\n${clubId}`);
}

function byTime(a: StoryCandidate, b: StoryCandidate): number {
  return a.at.getTime() - b.at.getTime() || Number(a.id > b.id) - Number(a.id < b.id);
}

/**
 * Groups posts into stories. Two posts are linked when they share their main subject and a club and lie within
 * 72 hours of each other; a story is everything joined by links, so order of arrival plays no part.
 * Every post is in exactly one group. Groups, and the ids in each, are oldest first.
 */
export function groupStories(posts: StoryCandidate[]): string[][] {
  const ordered = posts.toSorted(byTime);
  const parents = ordered.map((_, index) => index);
  const rootOf = (index: number): number => {
    let at = index;
    while (parents[at] !== at) {
      const grandparent = parents[parents[at] as number] as number;
      parents[at] = grandparent;
      at = grandparent;
    }
    return at;
  };

  // Linking each post to the latest one on the same subject gives the same groups as all pairs do.
  const latest = new Map<string, { index: number; time: number }>();
  ordered.forEach((post, index) => {
    const time = post.at.getTime();
    for (const subject of subjectsOf(post)) {
      const previous = latest.get(subject);
      if (previous && time - previous.time <= STORY_WINDOW_MS) {
        parents[rootOf(index)] = rootOf(previous.index);
      }
      latest.set(subject, { index, time });
    }
  });

  const groups = new Map<number, string[]>();
  ordered.forEach(({ id }, index) => {
    const group = groups.get(rootOf(index)) ?? [];
    group.push(id);
    groups.set(rootOf(index), group);
  });
  return [...groups.values()];
}
