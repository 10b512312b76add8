import { type AnyFeed, type AtomFeed, type MediaNs, parseFeed, type RssFeed } from 'feedsmith';
import { type Entry, type Feed, html, type Markup, plain } from './entry';
import { resolveLink, webLink } from './links';
import { isSameSite } from './sites';

type FeedOf<Format> = Extract<AnyFeed<string>, { format: Format }>['feed'];
type Picture = { url?: string; width?: number; type?: string; medium?: string };

const OPENING_TAG = /<(?:\w+:)?(?:rss|feed|rdf)[\s>]/i;
const CLOSING_TAG = /<\/(?:\w+:)?(?:rss|feed|rdf)\s*>/i;

function widestImage(media: MediaNs.ItemOrFeed | undefined, enclosures: Picture[] = []) {
  const groups = [media, ...(media?.groups ?? [])];
  const pictures: Picture[] = [
    ...groups.flatMap((group) => group?.contents ?? []),
    ...enclosures,
    ...groups.flatMap((group) => group?.thumbnails ?? []),
  ];
  // An enclosure states no width, and is the full picture rather than a thumbnail.
  const widthOf = ({ width = 600 }: Picture): number => width;
  return pictures
    .filter(({ url, type, medium }) => url && (medium ?? type ?? 'image').startsWith('image'))
    .sort((a, b) => widthOf(b) - widthOf(a))[0]?.url;
}

const pageLink = (links: AtomFeed.Link<string>[] = []): string | undefined =>
  links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;

const atomText = (text: AtomFeed.Content | undefined): Markup => ({
  value: text?.value,
  isHtml: /html/.test(text?.type ?? ''),
});

const selfLink = (links: AtomFeed.Link<string>[] = []): string | undefined =>
  links.find(({ rel }) => rel === 'self')?.href;

/** An outlet also uses `<source>` to name its own feed or section, which credits no one else. */
function originOf(
  name: string | undefined,
  link: string | undefined,
  page: string | undefined,
): string | undefined {
  const [from, own] = [webLink(link), webLink(page)];
  if (from && own && isSameSite(from, own)) return undefined;
  return name || from?.hostname;
}

function rssFeed(feed: RssFeed.Feed<string>, address: string | undefined): Feed {
  const entries = (feed.items ?? []).map((item): Entry => {
    const bases = [address, feed.link, feed.xml?.base, item.xml?.base];
    const permalink = item.guid?.isPermaLink === false ? null : webLink(item.guid?.value);
    const link = item.feedburner?.origLink ?? item.link ?? pageLink(item.atom?.links);
    const people = [...(item.authors ?? []), ...(item.atom?.authors ?? [])];
    return {
      link: resolveLink(link ?? permalink?.href, bases),
      guid: item.guid?.value,
      title: html(item.title),
      bodies: [html(item.description), html(item.content?.encoded)],
      authors: [...(item.dc?.creators ?? []), ...people.map(({ name }) => name)],
      dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
      imageUrl: resolveLink(widestImage(item.media, item.enclosures), bases),
      language: feed.language ?? feed.dc?.languages?.[0],
      publisher: feed.title,
      origin: originOf(item.source?.title, item.source?.url, feed.link ?? address),
    };
  });
  return { entries, title: feed.title, page: feed.link, self: selfLink(feed.atom?.links) };
}

function atomFeed(feed: FeedOf<'atom'>, address: string | undefined): Feed {
  const [self, page] = [selfLink(feed.links), pageLink(feed.links)];
  const entries = (feed.entries ?? []).map((entry): Entry => {
    const bases = [address, self, feed.xml?.base ?? page, entry.xml?.base];
    const people = entry.authors ?? entry.source?.authors ?? feed.authors ?? [];
    const enclosures = (entry.links ?? []).flatMap(({ rel, href, type }) =>
      rel === 'enclosure' ? { url: href, type } : [],
    );
    const link = entry.feedburner?.origLink ?? pageLink(entry.links) ?? webLink(entry.id)?.href;
    return {
      link: resolveLink(link, bases),
      guid: entry.id,
      title: atomText(entry.title),
      bodies: [
        atomText(entry.summary),
        atomText(entry.content),
        plain(entry.media?.groups?.[0]?.description?.value),
      ],
      authors: entry.dc?.creators ?? people.map(({ name }) => name),
      dates: [entry.published, entry.dc?.dates?.[0], entry.updated],
      imageUrl: resolveLink(widestImage(entry.media, enclosures), bases),
      language: entry.xml?.lang ?? feed.xml?.lang,
      publisher: feed.title?.value,
      origin: originOf(entry.source?.title?.value, entry.source?.links?.[0]?.href, page ?? address),
    };
  });
  return { entries, title: feed.title?.value, page, self };
}

function jsonFeed(feed: FeedOf<'json'>, address: string | undefined): Feed {
  const bases = [address, feed.home_page_url];
  const entries = (feed.items ?? []).map((item): Entry => ({
    link: resolveLink(item.url ?? webLink(item.id)?.href ?? item.external_url, bases),
    guid: item.id,
    title: plain(item.title),
    bodies: [plain(item.summary), plain(item.content_text), html(item.content_html)],
    authors: (item.authors ?? feed.authors ?? []).map(({ name }) => name),
    dates: [item.date_published, item.date_modified],
    imageUrl: resolveLink(item.image ?? item.banner_image, bases),
    language: item.language ?? feed.language,
    publisher: feed.title,
  }));
  return { entries, title: feed.title, page: feed.home_page_url, self: feed.feed_url };
}

/** Reads RSS, Atom or JSON Feed. `address` is where the document was fetched from. */
export function syndicatedFeed(document: unknown, address: string | undefined): Feed {
  // The parser may accept a document that stops short, and half a sentence can say the opposite.
  if (typeof document === 'string' && OPENING_TAG.test(document) && !CLOSING_TAG.test(document)) {
    throw new Error('it is cut off before its closing tag');
  }
  const { format, feed } = parseFeed(document);
  if (format === 'json') return jsonFeed(feed, address);
  return format === 'atom' ? atomFeed(feed, address) : rssFeed(feed, address);
}
