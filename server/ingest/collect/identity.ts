import type { sightings } from '@/server/db/schema/ingest';
import { digestOf } from '../digest';
import { indexBy } from '../glossary/per-glossary';
import type { CollectedPost } from '../post';
import { anchorOf, pageKeysOf } from './parse/links';

/** What a feed last showed of a post. */
export type Sighting = Omit<typeof sightings.$inferSelect, 'seenAt'>;

/** A post in a feed, with the digests by which it is known. */
export interface Seen extends Omit<Sighting, 'postId'> {
  post: CollectedPost;
  /** `link`, and any other key that the same link may be stored under. */
  links: string[];
  /** The keys of its page, where its link has an anchor. */
  pages: string[];
}

/** The sighting of a post that its feed no longer lists. */
export type Departed = Sighting & Pick<CollectedPost, 'originalUrl' | 'title'>;

/** Three digits or more that stand alone, and are no year or date. */
const ARTICLE_NUMBER =
  /(?<![a-z\d])(?:article|id)?(?!(?:19|20)\d\d(?:[01]\d[0-3]\d)?\b)(\d{3,})(?![a-z\d])/gi;

/** The last part of a path, where that is words, and not a script's name. */
const SLUG = /(?<=\/)[^/.]*\p{L}{2}[-_]\p{L}[^/.]*(?=(?:\.html?)?\/?$)/u;

export function seenAs(post: CollectedPost, sourceId: string): Seen {
  const anchor = anchorOf(new URL(post.originalUrl));
  const keys = pageKeysOf(post.originalUrl);
  const links = keys.map((key) => digestOf(key + anchor));
  return {
    ...{ post, sourceId, links, link: links[0]!, postedAt: post.postedAt },
    pages: anchor ? keys.map((key) => digestOf(key)) : [],
    guid: post.guid && digestOf(post.guid),
    words: digestOf(post.title, post.text),
    details: digestOf(post.originalUrl, post.authors, post.guid, post.imageUrl),
  };
}

/** The parts of an address that outlive a change of it. On a live page, only the anchor does. */
function tracesOf({ originalUrl, title, postedAt, words }: Omit<Departed, 'postId'>): string[] {
  if (!postedAt) return [];
  const url = new URL(originalUrl);
  const anchor = anchorOf(url);
  const numbers = [...(url.pathname + url.search).matchAll(ARTICLE_NUMBER)].map(([, n]) => n!);
  // A section has a number too, and a shorter one.
  const number = numbers.sort((a, b) => a.length - b.length).at(-1);
  const slug = SLUG.exec(url.pathname.slice(-200))?.[0];
  const inAddress = [number, slug, url.pathname + url.search].flatMap((trace) =>
    trace ? trace + anchor : [],
  );
  return [...inAddress, title ?? words, words].map((trace) => `${postedAt.getTime()} ${trace}`);
}

/**
 * Pairs each entry that has gone from a feed with the one that took its place under a new link: of
 * the same time, and with the same article number, path or words. A trace that two posts share on
 * either side pairs nothing.
 */
export function findMoved(
  departed: Departed[],
  listed: Seen[],
  arrived: ReadonlySet<Seen>,
): Map<Seen, Sighting> {
  const times = new Set(departed.map(({ postedAt }) => postedAt?.getTime()));
  const sameTime = listed.filter(({ postedAt }) => times.has(postedAt?.getTime()));
  const before = indexBy(departed, tracesOf);
  const after = indexBy(sameTime, (seen) => tracesOf({ ...seen.post, ...seen }));
  const moved = new Map<Seen, Sighting>();
  const taken = new Set<string | null>();
  for (const [trace, [seen, rival]] of after) {
    const [old, ...others] = before.get(trace) ?? [];
    if (!seen || !old || rival || others.some(({ postId }) => postId !== old.postId)) continue;
    if (!arrived.has(seen) || moved.has(seen) || taken.has(old.postId)) continue;
    moved.set(seen, old);
    taken.add(old.postId);
  }
  return moved;
}

/** One reading of a feed. */
export interface Listed {
  links: ReadonlySet<string>;
  moved: ReadonlyMap<Seen, Sighting>;
}

/**
 * The stored post that an entry is, and what its feed last showed of it. `earlier` holds at least
 * the sightings of its links, pages and guid.
 */
export function identify(
  seen: Seen,
  earlier: Sighting[],
  feed: Listed,
): { postId: string | null; previous: Sighting | undefined } {
  const isOwn = ({ sourceId }: Sighting): boolean => sourceId === seen.sourceId;
  const hasGuid = ({ guid }: Sighting): boolean => guid !== null && guid === seen.guid;
  const sameLink = seen.links.flatMap((key) => earlier.filter(({ link }) => link === key));
  // One feed may give an article an anchor that another leaves off, as 1.0.0 did with all of them.
  const samePage = earlier.filter(
    (each) => seen.pages.includes(each.link) && (hasGuid(each) || each.words === seen.words),
  );
  const sameGuid = earlier.filter((each) => isOwn(each) && hasGuid(each));
  // If the guid's old link is still in the feed, the feed reuses its guids.
  const retitled = sameGuid.some(({ link }) => feed.links.has(link)) ? [] : sameGuid;
  const moved = feed.moved.get(seen) ?? [];
  const matches = [...sameLink, ...samePage, ...retitled].concat(moved);
  const postId = matches.find((each) => each.postId !== null)?.postId ?? null;
  const previous = matches.find((each) => isOwn(each) && (each.postId ?? postId) === postId);
  return { postId, previous };
}
