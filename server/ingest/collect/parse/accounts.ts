import type { Entry } from './entry';
import { plainText } from './text';

const ACCOUNT_POST =
  /^https?:\/\/(?:x\.com\/(\w+)\/status|bsky\.app\/profile\/([^/]+)\/post|t\.me\/(?:s\/)?(\w+))\/[^/]+$/;
/** How Nitter and RSSHub title a repost, a reply and a forwarded message. */
const SECOND_HAND_TITLE = /^(?:RT by @\w+:|RT [^:]{1,80}:|R to @\w+:|Re |🔁|↩)/u;
const FORWARDED = /^Forwarded From /i;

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
