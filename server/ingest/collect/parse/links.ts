import { siteOf } from './sites';

const MAX_LINK_LENGTH = 2000;
const TRACKING =
  /^(?:(?:utm|at|ns|mc|pk|mtm)_.*|fbclid|gclid|dclid|msclkid|igshid|cmp|cmpid|dcmp|ocid|ito|icid|xtor|ref_src|ref_url|int_source|ex_cid|smid|(?:ref|source|src|from)=(?:rss|feed|twitter).*)$/i;
export const X_HOST =
  /^(?:(?:www|mobile)\.)?(?:x|twitter|fxtwitter|vxtwitter|xcancel)\.com$|nitter/;
/** Fragments that track a reader, count a feed's versions, or lead to a part that any page has. */
const NO_PLACE =
  /^#(?![!/])(?:.*[=:].*|\d{0,2}|\..*|[ai]xzz.*|m|rss|feed|top|main|content|article|comments?|respond|disqus_thread|more(?:-\d+)?|read-?more)$/i;
const X_POST = /^\/(\w{1,30})\/status\/(\d+)/;

/** `link` made absolute by a chain of bases, the outermost first. */
export function resolveLink(
  link: string | undefined,
  bases: (string | undefined)[],
): string | undefined {
  if (!link) return undefined;
  const resolve = (base: string | undefined, part: string | undefined): string | undefined =>
    part && URL.canParse(part, base) ? new URL(part, base).href : undefined;
  return resolve(
    bases.reduce((base, part) => resolve(base, part) ?? base, undefined),
    link,
  );
}

/** Null unless it is an http or https address. */
export function webLink(link: string | undefined): URL | null {
  if (!link || !URL.canParse(link)) return null;
  const url = new URL(link);
  if (!/^https?:$/.test(url.protocol) || url.href.length > MAX_LINK_LENGTH) return null;
  return Object.assign(url, { username: '', password: '' });
}

/** The post's own address: on x.com rather than a bridge, and with no tracking. */
export function canonicalLink(link: string | undefined): URL | null {
  const url = webLink(link);
  if (!url) return null;
  const [, handle, id] = X_POST.exec(url.pathname) ?? [];
  // Nitter runs under any name, and ends its links in #m.
  if (id && (X_HOST.test(url.hostname) || url.hash === '#m')) {
    return new URL(`https://x.com/${handle}/status/${id}`);
  }
  // Filtering the text leaves the other parameters spelt as the publisher spelt them.
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((pair) => pair && !TRACKING.test(pair) && !TRACKING.test(pair.split('=')[0]!))
    .join('&');
  if (NO_PLACE.test(url.hash || '#')) url.hash = '';
  return url;
}

/** A link's anchor. One that starts `#/` or `#!` is not that, but a page of an app. */
export const anchorOf = ({ hash }: URL): string => (/^#[!/]/.test(hash) ? '' : hash);

/**
 * Keys that are the same for every spelling of the page that a canonical link leads to, the surest
 * first. Stored sightings hold them, so a new kind of key is added and none is ever changed.
 */
export function pageKeysOf(link: string): string[] {
  const url = new URL(link);
  const { hosts, articleId } = siteOf(url);
  const id = articleId?.exec(url.pathname)?.[1];
  url.searchParams.sort();
  const route = anchorOf(url) ? '' : url.hash;
  const spelt = hosts[0] + url.pathname.replace(/\/$/, '') + url.search + route;
  return id ? [`${hosts[0]} ${id}`, spelt] : [spelt];
}

/** The same for every spelling of one post's canonical link. A live page has a post at each anchor. */
export const linkKeyOf = (link: string): string => pageKeysOf(link)[0] + anchorOf(new URL(link));
