import { millisecondsInDay } from 'date-fns/constants';
import { DomUtils, parseDocument } from 'htmlparser2';
import { handleIn, handleNamed } from './accounts';
import { type Entry, type Feed, html } from './entry';
import { canonicalLink } from './links';

type Element = NonNullable<ReturnType<typeof DomUtils.findOne>>;
type Parent = Pick<Element, 'children'>;

/** The classes of Telegram's public pages. */
export const TELEGRAM_PAGE = /class="[^"]*\btgme_(?:page|channel|widget)/;
const MESSAGE_ID = /^(\w{1,64})\/\d+$/;
const PICTURE = /background-image:\s*url\(['"]?([^'")]+)/;
/** A link that is shown as its address or as "Source" is no part of the post's words. */
const LINK_LABEL = /^\s*(?:\S+\s*){0,3}$/;
/** The high bits of a post's id on X count milliseconds from this time. */
const X_EPOCH_MS = 1_288_834_974_657n;
const X_TIME_SHIFT = 22n;
const LONGEST_DELAY_MS = millisecondsInDay;

const hasClass =
  (name: string) =>
  ({ attribs }: Element): boolean =>
    attribs.class?.split(/\s+/).includes(name) ?? false;

const find = (name: string, { children }: Parent): Element | null =>
  DomUtils.findOne(hasClass(name), children);

interface PostLink {
  anchor: Element;
  href: string;
  handle: string;
  id: bigint;
}

/** A message's links to posts on X, the latest post first: one that it quotes is always older. */
function postLinksIn(message: Element): PostLink[] {
  return DomUtils.getElementsByTagName('a', message)
    .flatMap((anchor) => {
      const link = canonicalLink(anchor.attribs.href);
      const handle = link?.hostname === 'x.com' && handleIn(link);
      const id = /\/(\d{1,20})$/.exec(link?.pathname ?? '')?.[1];
      return link && handle && id ? { anchor, href: link.href, handle, id: BigInt(id) } : [];
    })
    .sort((a, b) => Number(b.id - a.id));
}

/** When the post itself was made, where its id agrees with the message's time. */
function postedAt({ id }: PostLink, relayedAt: string | undefined): string | undefined {
  const madeAt = Number((id >> X_TIME_SHIFT) + X_EPOCH_MS);
  const delay = Date.parse(relayedAt ?? '') - madeAt;
  return delay >= 0 && delay <= LONGEST_DELAY_MS ? new Date(madeAt).toISOString() : relayedAt;
}

function entryOf(message: Element, links: PostLink[], author: string | undefined): Entry {
  const own = links.find(({ handle }) => handle.toLowerCase() === author?.toLowerCase());
  const text = find('js-message_text', message);
  const [id, channel] = MESSAGE_ID.exec(message.attribs['data-post'] ?? '') ?? [];
  if (!own || !text || !channel) return { link: undefined, bodies: [], authors: [], dates: [] };
  for (const { anchor } of links) {
    if (LINK_LABEL.test(DomUtils.textContent(anchor).slice(0, 200))) DomUtils.removeElement(anchor);
  }
  const date = find('tgme_widget_message_date', message);
  const relayedAt = date && DomUtils.getElementsByTagName('time', date)[0]?.attribs.datetime;
  const picture = find('tgme_widget_message_photo_wrap', message)?.attribs.style;
  return {
    link: own.href,
    bodies: [html(DomUtils.getInnerHTML(text))],
    authors: [own.handle],
    dates: [postedAt(own, relayedAt ?? undefined)],
    imageUrl: PICTURE.exec(picture ?? '')?.[1],
    via: { platform: 'telegram', channel, url: `https://t.me/${id}` },
  };
}

/**
 * A channel's public preview, t.me/s/NAME. Nobody knows who runs a channel, so a message has a link
 * only where it carries one to a post on X by the person that the source, or else the channel, is
 * named after.
 */
export function telegramFeed(page: string, listedName: string | undefined): Feed {
  const document = parseDocument(page);
  const messages = DomUtils.findAll(hasClass('tgme_widget_message'), document.children);
  if (messages.length === 0 && !find('tgme_channel_history', document)) {
    throw new Error('it is not the preview of a public Telegram channel');
  }
  const own = messages
    .filter((message) => !find('tgme_widget_message_forwarded_from', message))
    .map((message) => {
      // What a message replies to is another message's text, and that one's link.
      const replied = find('tgme_widget_message_reply', message);
      if (replied) DomUtils.removeElement(replied);
      return { message, links: postLinksIn(message) };
    });
  const handles = own.flatMap(({ links }) => links.map(({ handle }) => handle));
  const heading = find('tgme_channel_info_header_title', document);
  const channels = messages.map(({ attribs }) => attribs['data-post']?.toLowerCase() ?? '');
  const author = listedName
    ? handleNamed(listedName, handles)
    : (handleNamed(heading ? DomUtils.textContent(heading) : '', handles) ??
      handles.find((handle) => channels[0]?.startsWith(handle.toLowerCase())));

  // The page runs from old to new, and a later message with the same link only points back.
  const linked = new Set<string | undefined>();
  const entries = own
    .map(({ message, links }) => entryOf(message, links, author))
    .filter(({ link }) => !link || (!linked.has(link) && linked.add(link)));
  return { entries, linksOnlyTo: listedName ?? 'the person that the channel is named after' };
}
