import { handleIn, statedOwner } from './accounts';
import type { Entry, Feed } from './entry';
import { canonicalLink, linkKeyOf } from './links';
import { oneLine, opening, plainText } from './text';

/** How RSS-Bridge titles the entry that it sends in place of a feed. */
const BRIDGE_ERROR = /^Bridge returned error\b/;
const MAX_QUOTED_LENGTH = 120;

export interface LinkedEntry {
  entry: Entry;
  link: URL;
}

/**
 * A bridge that refuses us, or has failed, still answers 200, with an entry that says so. It links
 * to the feed itself, or on a timeline to anything but a post. With nothing else there, this throws.
 */
export function withoutNotices(linked: LinkedEntry[], feed: Feed, url?: string): LinkedEntry[] {
  const isTimeline = statedOwner(feed) !== undefined;
  const ownKeys = [feed.self, url].flatMap((address) => {
    const link = canonicalLink(address);
    return link ? linkKeyOf(link.href) : [];
  });
  const isNotice = ({ entry, link }: LinkedEntry): boolean =>
    BRIDGE_ERROR.test(entry.title?.value ?? '') ||
    (isTimeline ? handleIn(link) === undefined : ownKeys.includes(linkKeyOf(link.href)));
  const posts = linked.filter((each) => !isNotice(each));
  if (posts.length > 0 || linked.length === 0) return posts;
  const { title, bodies } = linked[0]!.entry;
  const words = oneLine(plainText(title) || plainText(bodies[0]));
  throw new Error(`it holds only a notice: ${opening(words, MAX_QUOTED_LENGTH)}`);
}
