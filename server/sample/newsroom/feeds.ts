import { escapeUTF8 } from 'entities';
import { generateAtomFeed, generateJsonFeed } from 'feedsmith';
import type { SamplePost, SamplePoster } from './newsroom';

export interface Sites {
  /** Where a reader opens an article. */
  pages: string;
  /** Where the collector fetches a picture. */
  pictures: string;
}

interface Feed {
  type: string;
  body: string;
}

type Render = (poster: SamplePoster, posts: SamplePost[], sites: Sites) => Feed;

const DESCRIPTION = 'Invented news, for trying the app';
const DATE_LENGTH = 'Tue, 14 Jul 2026'.length;

const element = (name: string, text: string): string => `<${name}>${escapeUTF8(text)}</${name}>`;
const handleOf = ({ id }: SamplePoster): string => `${id}.example`;
const linkOf = ({ key }: SamplePost, { pages }: Sites): string => `${pages}/articles/${key}`;
const guidOf = ({ key }: SamplePost): string => `tag:newsroom.example,2026:${key}`;
const pictureOf = ({ picture }: SamplePost, { pictures }: Sites): string | undefined =>
  picture && `${pictures}/pictures/${picture}`;

function rssItem(post: SamplePost, sites: Sites): string {
  const picture = pictureOf(post, sites);
  return [
    element('title', post.title ?? ''),
    element('description', post.text),
    element('link', `${linkOf(post, sites)}?utm_source=rss`),
    `<guid isPermaLink="false">${guidOf(post)}</guid>`,
    element('pubDate', post.at.toUTCString().slice(0, post.dateOnly ? DATE_LENGTH : undefined)),
    ...post.authors.map((author) => element('dc:creator', author)),
    picture ? `<media:content medium="image" url="${escapeUTF8(picture)}"/>` : '',
  ].join('');
}

/** Written out here, since a generator would give a bare date a time of day. */
const rss: Render = ({ name }, posts, sites) => ({
  type: 'application/rss+xml',
  body: [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:media="http://search.yahoo.com/mrss/"><channel>',
    element('title', name) + element('link', sites.pages) + element('description', DESCRIPTION),
    ...posts.map((post) => `<item>${rssItem(post, sites)}</item>`),
    '</channel></rss>',
  ].join('\n'),
});

const atom: Render = ({ id, name }, posts, sites) => ({
  type: 'application/atom+xml',
  body: generateAtomFeed({
    ...{ id: `tag:newsroom.example,2026:${id}`, title: { value: name }, updated: posts[0]?.at },
    entries: posts.map((post) => ({
      ...{ id: guidOf(post), published: post.at, updated: post.at },
      title: { value: post.title ?? '' },
      summary: { value: post.text },
      authors: post.authors.map((author) => ({ name: author })),
      links: [
        { href: linkOf(post, sites) },
        ...(post.picture ? [{ href: pictureOf(post, sites), rel: 'enclosure' }] : []),
      ],
    })),
  }),
});

const json: Render = ({ name }, posts, sites) => ({
  type: 'application/feed+json',
  body: JSON.stringify(
    generateJsonFeed({
      title: name,
      items: posts.map((post) => ({
        ...{ id: guidOf(post), url: linkOf(post, sites), image: pictureOf(post, sites) },
        ...{ title: post.title, content_text: post.text || post.title, date_published: post.at },
        authors: post.authors.map((author) => ({ name: author })),
      })),
    }),
  ),
});

const bluesky: Render = (poster, posts) => {
  const author = { did: `did:web:${handleOf(poster)}`, handle: handleOf(poster) };
  const feed = posts.map(({ key, text, at }) => ({
    post: {
      uri: `at://${author.did}/app.bsky.feed.post/${key}`,
      author: { ...author, displayName: poster.name },
      record: { $type: 'app.bsky.feed.post', text, createdAt: at, langs: ['en'] },
      indexedAt: at,
    },
  }));
  return { type: 'application/json', body: JSON.stringify({ feed }) };
};

export const RENDERERS: Record<NonNullable<SamplePoster['format']>, Render> = {
  rss,
  atom,
  json,
  bluesky,
};
