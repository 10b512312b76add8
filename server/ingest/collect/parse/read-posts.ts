import { decodeBuffer } from 'encoding-sniffer';
import { DetectError } from 'feedsmith';
import type { CollectedPost } from '@/server/ingest/post';
import { handleIn, isSecondHand, ownerOf } from './accounts';
import { authorNames } from './authors';
import { blueskyEntries } from './bluesky';
import { postingTime } from './dates';
import { type Entry, type Feed, plain } from './entry';
import { jsonLinesEntries } from './json-lines';
import { canonicalLink, linkKeyOf, webLink } from './links';
import { type LinkedEntry, withoutNotices } from './notices';
import { siteOf } from './sites';
import { syndicatedFeed } from './syndication';
import { TELEGRAM_PAGE, telegramFeed } from './telegram';
import { oneLine, opening, plainText } from './text';
import { wordsOf } from './words';

/** The pipeline reads only the first few sentences, and no more of an article is kept. */
const MAX_TEXT_LENGTH = 1500;
const MAX_TITLE_LENGTH = 300;
const MAX_NAME_LENGTH = 100;
const MAX_GUID_LENGTH = 500;
const ONE_DOCUMENT = /^\s*\{(?:\s*"(?:feed|version|items)"|[\r\n])/;
const WEB_PAGE = /^<(?:!doctype html|html|div|section|main)/i;

export interface FeedDocument {
  body: Buffer;
  charset?: string;
  /** Where it was fetched from. */
  url?: string;
}

/** What the operator's list says of the source. It overrules the document. */
export interface Listing {
  name?: string;
  kind?: CollectedPost['sourceKind'];
  timeZone?: string;
  /** The site that shows a Bluesky feed's posts, where that is not bsky.app. */
  postSite?: string;
}

export interface ReadPosts {
  /** Each distinct post once. */
  posts: CollectedPost[];
  /** How many entries were dropped for want of a link, and what that link must be. */
  unlinked: number;
  wantedLink: string;
}

/** Null for JSON Lines, which is several documents. */
function wholeJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (ONE_DOCUMENT.test(text)) throw new Error('its JSON is broken', { cause: error });
    return null;
  }
}

function decoded({ body, charset }: FeedDocument): string {
  // The declaration of a charset counts only at the very start, where many sites print a blank line.
  const blank = /^[\t\n\r ]*(?=<\?xml)/.exec(body.toString('latin1', 0, 1024))?.[0] ?? '';
  const encodings = { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' };
  return decodeBuffer(body.subarray(blank.length), encodings);
}

function feedOf(document: FeedDocument, { name, postSite }: Listing): Feed {
  const text = decoded(document);
  const start = text.trimStart();
  if (!start) throw new Error('it is empty');
  if (WEB_PAGE.test(start)) {
    if (TELEGRAM_PAGE.test(start)) return telegramFeed(start, name);
    throw new Error('it is a web page, not a feed');
  }
  try {
    if (!start.startsWith('{')) return syndicatedFeed(start, document.url);
    const json = wholeJson(text) as Record<string, unknown> | null;
    if (Array.isArray(json?.feed)) return { entries: blueskyEntries(json.feed, postSite) };
    if (json?.items || json?.version) return syndicatedFeed(json, document.url);
    return { entries: jsonLinesEntries(text), creditsEach: true };
  } catch (error) {
    if (!(error instanceof DetectError)) throw error;
    throw new Error('it is not RSS, Atom, JSON Feed, a Bluesky author feed or JSON Lines');
  }
}

const nameIn = (text: string | undefined): string =>
  opening(oneLine(plainText(plain(text))), MAX_NAME_LENGTH);

/** BBC counts an article's versions after a #. A live page's entry has its anchor there. */
function guidOf(entry: Entry, link: URL): string | null {
  const guid = plainText(plain(entry.guid)).replace(/#\d+$/, (mark) =>
    mark === link.hash ? mark : '',
  );
  return guid && guid.length <= MAX_GUID_LENGTH ? guid : null;
}

function toPost({ entry, link }: LinkedEntry, listing: Listing, now: Date): CollectedPost | null {
  const handle = handleIn(link);
  const onTimeline = handle !== undefined || entry.isAccount === true;
  const { title, text } = wordsOf(entry, onTimeline);
  if ((!title && !text) || (onTimeline && isSecondHand(entry, text))) return null;
  const origin = onTimeline ? '' : nameIn(entry.origin);
  const site = siteOf(link);
  return {
    sourceName: origin || listing.name || nameIn(entry.publisher) || handle || site.hosts[0]!,
    sourceKind: onTimeline ? 'account' : origin ? 'outlet' : (listing.kind ?? 'outlet'),
    authors: handle && !entry.isAccount ? [handle] : authorNames(entry.authors),
    guid: guidOf(entry, link),
    originalUrl: link.href,
    ...postingTime(entry.dates, now, listing.timeZone ?? site.timeZone),
    title: title ? opening(title, MAX_TITLE_LENGTH) : null,
    text: opening(text, MAX_TEXT_LENGTH),
    language: /^[a-z]{2,3}\b/i.exec(entry.language ?? '')?.[0].toLowerCase() ?? 'en',
    imageUrl: webLink(entry.imageUrl)?.href ?? null,
    ...(entry.via && { via: entry.via }),
  };
}

/** One post for each link, the latest. A guid that several of them share identifies none. */
function distinct(posts: CollectedPost[]): CollectedPost[] {
  const byLink = new Map<string, CollectedPost>();
  for (const post of posts) {
    const key = linkKeyOf(post.originalUrl);
    const kept = byLink.get(key);
    if (!kept || (post.postedAt ?? 0) > (kept.postedAt ?? 0)) byLink.set(key, post);
  }
  const uses = new Map<string | null, number>();
  for (const { guid } of byLink.values()) uses.set(guid, (uses.get(guid) ?? 0) + 1);
  return [...byLink.values()].map((post) =>
    uses.get(post.guid) === 1 ? post : { ...post, guid: null },
  );
}

/**
 * A feed's name is given only to its owner's posts. Another's post on a timeline is dropped, and in
 * a feed that has no owner each account is credited with its own.
 */
function postsOf(feed: Feed, linked: LinkedEntry[], listing: Listing, now: Date): CollectedPost[] {
  const handles = linked.map(({ link }) => (feed.creditsEach ? undefined : handleIn(link)));
  const owner = ownerOf(feed, handles, listing.name);
  return linked.flatMap((each, at) => {
    const handle = handles[at];
    if (!handle || handle.toLowerCase() === owner) return toPost(each, listing, now) ?? [];
    return owner ? [] : (toPost(each, { ...listing, name: handle }, now) ?? []);
  });
}

/** Reads a feed in any of the formats. A document that is none throws, naming the cause. */
export function readPosts(document: FeedDocument, listing: Listing, now: Date): ReadPosts {
  const feed = feedOf(document, listing);
  const linked = feed.entries.flatMap((entry) => {
    const link = canonicalLink(entry.link);
    return link ? { entry, link } : [];
  });
  const posts = postsOf(feed, withoutNotices(linked, feed, document.url), listing, now);
  return {
    posts: distinct(posts),
    unlinked: feed.entries.length - linked.length,
    wantedLink: feed.linksOnlyTo
      ? `a link to a post on X by ${feed.linksOnlyTo}`
      : 'an http or https link',
  };
}
