import { decodeBuffer } from 'encoding-sniffer';
import { DetectError } from 'feedsmith';
import type { CollectedPost } from '@/server/ingest/post';
import { handleIn, isSecondHand } from './accounts';
import { authorNames } from './authors';
import { blueskyEntries } from './bluesky';
import { postingTime } from './dates';
import { type Entry, plain } from './entry';
import { jsonLinesEntries } from './json-lines';
import { canonicalLink, linkKeyOf, webLink } from './links';
import { siteOf } from './sites';
import { syndicationEntries } from './syndication';
import { oneLine, opening, plainText } from './text';

/** The pipeline reads only the first few sentences, and no more of an article is kept. */
const MAX_TEXT_LENGTH = 1500;
const MAX_TITLE_LENGTH = 300;
const MAX_NAME_LENGTH = 100;
const MAX_GUID_LENGTH = 500;
const ONE_DOCUMENT = /^\s*\{(?:\s*"(?:feed|version|items)"|[\r\n])/;
const EXCERPT_END = /(?:…|\.{3})\]?(?:\n|$)/;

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
  /** How many entries were dropped for want of an http or https link. */
  unlinked: number;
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

function entriesOf({ body, charset, url }: FeedDocument, { postSite }: Listing): Entry[] {
  const encodings = { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' };
  const text = decodeBuffer(body, encodings);
  const start = text.trimStart();
  if (!start) throw new Error('it is empty');
  if (/^<(?:!doctype html|html)/i.test(start)) throw new Error('it is a web page, not a feed');
  try {
    if (!start.startsWith('{')) return syndicationEntries(start, url);
    const json = wholeJson(text) as Record<string, unknown> | null;
    if (Array.isArray(json?.feed)) return blueskyEntries(json.feed, postSite);
    return json?.items || json?.version ? syndicationEntries(json, url) : jsonLinesEntries(text);
  } catch (error) {
    if (!(error instanceof DetectError)) throw error;
    throw new Error('it is not RSS, Atom, JSON Feed, a Bluesky author feed or JSON Lines');
  }
}

function bodyOf({ bodies }: Entry, isAccount: boolean): string {
  const texts = bodies.map((body) => plainText(body, isAccount)).filter(Boolean);
  return texts.find((text) => !EXCERPT_END.test(text)) ?? texts.at(-1) ?? '';
}

function toPost(entry: Entry, link: URL, listing: Listing, now: Date): CollectedPost | null {
  const handle = handleIn(link);
  const onTimeline = handle !== undefined || entry.isAccount === true;
  const body = bodyOf(entry, onTimeline);
  const title = oneLine(plainText(entry.title));
  if ((!body && !title) || (onTimeline && isSecondHand(entry, body))) return null;
  const publisher =
    oneLine(plainText(plain(entry.publisher))) || (handle ?? siteOf(link).hosts[0]!);
  const guid = plainText(plain(entry.guid)).replace(/#\d+$/, '');
  return {
    sourceName: listing.name ?? opening(publisher, MAX_NAME_LENGTH),
    sourceKind: onTimeline ? 'account' : (listing.kind ?? 'outlet'),
    authors: handle && !entry.isAccount ? [handle] : authorNames(entry.authors),
    guid: guid && guid.length <= MAX_GUID_LENGTH ? guid : null,
    originalUrl: link.href,
    ...postingTime(entry.dates, now, listing.timeZone ?? siteOf(link).timeZone),
    // A bridge makes a title out of the start of the post.
    title: onTimeline || !title ? null : opening(title, MAX_TITLE_LENGTH),
    text: opening(onTimeline ? body || title : body, MAX_TEXT_LENGTH),
    language: /^[a-z]{2,3}\b/i.exec(entry.language ?? '')?.[0].toLowerCase() ?? 'en',
    imageUrl: webLink(entry.imageUrl)?.href ?? null,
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

/** A bridge can merge timelines, and then the feed's name is no one poster's. */
function creditEachAccount(posts: CollectedPost[]): CollectedPost[] {
  const handles = posts.map(({ originalUrl }) => handleIn(new URL(originalUrl)));
  const owners = new Set(handles.flatMap((handle) => handle?.toLowerCase() ?? []));
  if (owners.size < 2) return posts;
  return posts.map((post, at) => ({ ...post, sourceName: handles[at] ?? post.sourceName }));
}

/** Reads a feed in any of the formats. A document that is none throws, naming the cause. */
export function readPosts(document: FeedDocument, listing: Listing, now: Date): ReadPosts {
  const entries = entriesOf(document, listing);
  const linked = entries.flatMap((entry) => {
    const link = canonicalLink(entry.link);
    return link ? { entry, link } : [];
  });
  const posts = linked.flatMap(({ entry, link }) => toPost(entry, link, listing, now) ?? []);
  return { posts: creditEachAccount(distinct(posts)), unlinked: entries.length - linked.length };
}
