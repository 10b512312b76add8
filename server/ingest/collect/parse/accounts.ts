import type { Entry, Feed } from './entry';
import { webLink, X_HOST } from './links';
import { lettersOf, plainText } from './text';

const ACCOUNT_POST =
  /^https?:\/\/(?:x\.com\/(\w+)\/status|bsky\.app\/profile\/([^/]+)\/post|t\.me\/(?:s\/)?(\w+))\/[^/]+$/;
/** How Nitter and RSSHub title a repost, a reply and a forwarded message. */
const SECOND_HAND_TITLE = /^(?:RT by @\w+:|RT [^:]{1,80}:|R to @\w+:|Re |🔁|↩)/u;
const FORWARDED = /^Forwarded From /i;
/** Nitter runs under any name, and titles a timeline "Ana Reyes / @ana". */
const TIMELINE_TITLE = / \/ @(\w+)$/;
const PROFILE_PATH =
  /^\/(?:s\/)?(?!(?:search|home|explore)\b)(\w+)(?:\/(?:media|with_replies))?\/?$/;

/** Whose timeline a link is on, when it is a post on X, Bluesky or Telegram. */
export function handleIn(link: URL): string | undefined {
  return ACCOUNT_POST.exec(link.origin + link.pathname)
    ?.slice(1)
    .find(Boolean);
}

/** A bridge may date, sign or link a repost as the reposter's own, so none is collected. */
export function isSecondHand({ title }: Entry, text: string): boolean {
  return SECOND_HAND_TITLE.test(plainText(title)) || /^RT @\w+:/.test(text) || FORWARDED.test(text);
}

/** The account whose timeline a bridge's feed says that it is. */
export function statedOwner({ title, page }: Feed): string | undefined {
  const profile = webLink(page);
  const isProfile = profile && (X_HOST.test(profile.hostname) || profile.hostname === 't.me');
  const inPath = isProfile ? PROFILE_PATH.exec(profile.pathname)?.[1] : undefined;
  return inPath ?? TIMELINE_TITLE.exec(title ?? '')?.[1];
}

/** The handle that spells a name, if one does. */
export function handleNamed(name: string | undefined, handles: string[]): string | undefined {
  const letters = lettersOf(name ?? '');
  return handles.find((handle) => lettersOf(handle) === letters);
}

/**
 * The account that a feed is the timeline of, in lower case, given each entry's handle. A list, a
 * search or an outlet's feed has none.
 */
export function ownerOf(
  feed: Feed,
  handles: (string | undefined)[],
  listedName: string | undefined,
): string | undefined {
  const distinct = [...new Set(handles.map((handle) => handle?.toLowerCase() ?? ''))];
  const named = listedName && handleNamed(listedName, distinct.filter(Boolean));
  const only = distinct.length === 1 ? distinct[0] : undefined;
  return statedOwner(feed)?.toLowerCase() || named || only || undefined;
}
