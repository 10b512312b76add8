import { z } from 'zod';
import { type Entry, plain } from './entry';

const POST_URI = /^at:\/\/([^/]+)\/app\.bsky\.feed\.post\/([\w.~:-]+)$/;
const LINK_FACET = 'app.bsky.richtext.facet#link';
const REPOST = 'app.bsky.feed.defs#reasonRepost';
/** The account asks not to be shown to people who are not signed in to Bluesky. */
const MEMBERS_ONLY = '!no-unauthenticated';

/** An animation is attached as a link card too. */
const ANIMATION = /^https:\/\/[^/]*\b(?:tenor|giphy|klipy)\.com\//;

const facet = z.object({
  index: z.object({ byteStart: z.int().min(0), byteEnd: z.int().min(0) }),
  features: z.array(z.object({ $type: z.string() })),
});
const attachment = z.object({
  images: z.array(z.object({ fullsize: z.string() })).optional(),
  external: z
    .object({ uri: z.string(), title: z.string(), description: z.string().default('') })
    .optional(),
});

const feedItem = z.object({
  reason: z.object({ $type: z.string() }).optional(),
  post: z.object({
    uri: z.string().regex(POST_URI),
    indexedAt: z.string().optional(),
    author: z.object({
      handle: z.string(),
      displayName: z.string().optional(),
      labels: z.array(z.object({ val: z.string() })).default([]),
    }),
    record: z.object({
      text: z.string(),
      createdAt: z.string().optional(),
      langs: z.array(z.string()).optional(),
      facets: z.array(facet).catch([]),
      reply: z.unknown().optional(),
    }),
    embed: attachment.extend({ media: attachment.optional() }).catch({}),
  }),
});

type Post = z.infer<typeof feedItem>['post'];

/** A link's text is a shortened address. Facets count UTF-8 bytes, not characters. */
function withoutLinks({ text, facets }: Post['record']): string {
  const bytes = Buffer.from(text);
  for (const { index, features } of facets) {
    const span = bytes.subarray(index.byteStart, index.byteEnd);
    const isAddress = /^\S+\.\S+$/.test(span.toString());
    if (isAddress && features.some(({ $type }) => $type === LINK_FACET)) span.fill(' ');
  }
  return bytes.toString();
}

function entryOf({ uri, author, record, embed, indexedAt }: Post, site: string): Entry {
  const [, did, key] = POST_URI.exec(uri)!;
  const profile = author.handle === 'handle.invalid' ? did : author.handle;
  // createdAt is whatever the poster's app said, so it cannot be later than Bluesky's own stamp.
  const isPostdated = Date.parse(record.createdAt ?? '') > Date.parse(indexedAt ?? '');
  const card = embed.external ?? embed.media?.external;
  return {
    link: `${site}/profile/${profile}/post/${key}`,
    guid: uri,
    bodies: [plain(withoutLinks(record))],
    authors: [author.handle],
    isAccount: true,
    card: card && !ANIMATION.test(card.uri) ? { ...card, link: card.uri } : undefined,
    dates: isPostdated ? [indexedAt] : [record.createdAt, indexedAt],
    imageUrl: (embed.images ?? embed.media?.images)?.[0]?.fullsize,
    language: record.langs?.[0],
    publisher: author.displayName || author.handle,
  };
}

/** An account's own posts in a reply of getAuthorFeed. Reposts and replies are left out. */
export function blueskyEntries(feed: unknown[], site: string = 'https://bsky.app'): Entry[] {
  const items = feed.flatMap((item) => feedItem.safeParse(item).data ?? []);
  if (feed.length > 0 && items.length === 0) throw new Error('its "feed" holds no Bluesky posts');
  const own = items.filter(({ reason, post }) => reason?.$type !== REPOST && !post.record.reply);
  if (own.some(({ post }) => post.author.labels.some(({ val }) => val === MEMBERS_ONLY))) {
    throw new Error('the account shows its posts only to people who are signed in to Bluesky');
  }
  return own.map(({ post }) => entryOf(post, site));
}
