import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blueskyItem, rss } from '@/server/ingest/testing/publisher';
import { linkKeyOf } from './links';
import { readPosts } from './read-posts';

const NOW = new Date('2026-12-01T12:00:00Z');
const LINK = 'https://touchline.example/news/1';
const read = (body, more = {}) => readPosts({ body: Buffer.from(body), ...more }, {}, NOW).posts;
const one = (item) => read(rss([{ title: 'A headline', link: LINK, ...item }]))[0];
const atom = (entry, attributes = '') =>
  `<feed xmlns="http://www.w3.org/2005/Atom" ${attributes}><title>Touchline Post</title><link href="https://touchline.example/"/><entry>${entry}</entry></feed>`;

test('RSS, Atom, JSON Feed and JSON Lines give the same post', () => {
  const [title, text, at] = ['Bid & counter-bid', 'Talks go on.', '2026-07-14T17:30:00Z'];
  const documents = [
    rss([
      { title, description: `<p>${text}</p>`, link: LINK, pubDate: at, 'dc:creator': 'Ana Reyes' },
    ]),
    atom(
      `<title>Bid &amp; counter-bid</title><link rel="edit" href="/x"/><link href="${LINK}"/><summary>${text}</summary>` +
        `<published>${at}</published><updated>2026-08-01T00:00:00Z</updated><author><name>Ana Reyes</name></author>`,
    ),
    JSON.stringify({
      ...{ version: 'https://jsonfeed.org/version/1.1', title: 'Touchline Post' },
      items: [
        {
          url: LINK,
          title,
          content_html: `<p>${text}</p>`,
          date_published: at,
          authors: [{ name: 'Ana Reyes' }],
        },
      ],
    }),
    `\uFEFF${JSON.stringify({ source: 'Touchline Post', author: 'Ana Reyes', url: LINK, postedAt: at, title, text })}\r\n\r\n`,
  ];
  for (const document of documents) {
    assert.deepEqual(read(document), [
      {
        ...{
          sourceName: 'Touchline Post',
          sourceKind: 'outlet',
          authors: ['Ana Reyes'],
          guid: null,
        },
        ...{ originalUrl: LINK, postedAt: new Date(at), postedDateOnly: false, title, text },
        ...{ language: 'en', imageUrl: null },
      },
    ]);
  }
});

test('a date may be only in dc:date, and a bad one harms no other item', () => {
  const dates = [{ 'dc:date': '2026-08-01T00:30:00+02:00' }, { pubDate: 'soon' }, {}];
  const posts = read(rss(dates.map((date, n) => ({ title: 'News', link: LINK + n, ...date }))));
  assert.deepEqual(
    posts.map(({ postedAt }) => postedAt),
    [new Date('2026-07-31T22:30:00Z'), null, null],
  );
});

test("ESPN's EST is New York's time, also in summer", () => {
  const post = one({
    link: 'https://www.espn.com/soccer/story/_/id/1/a',
    pubDate: '9 Sep 2026 15:01 EST',
  });
  assert.deepEqual(post.postedAt, new Date('2026-09-09T19:01:00Z'));
});

test('authors are named without addresses or datelines', () => {
  for (const [item, names] of [
    [{ 'dc:creator': ['Ana Reyes', 'Tom Vale'] }, ['Ana Reyes', 'Tom Vale']],
    [{ author: 'newsdesk@example.com (Ana Reyes, Tom Vale)' }, ['Ana Reyes', 'Tom Vale']],
    [{ 'dc:creator': 'By Ana Reyes at Anfield and Tom Vale in Lyon' }, ['Ana Reyes', 'Tom Vale']],
    [{ 'dc:creator': 'Ana Reyes at the Park, Leeds' }, ['Ana Reyes']],
    [{ 'dc:creator': 'Tom Vale, Jr.' }, ['Tom Vale, Jr.']],
    [{ 'dc:creator': 'Ana Reyes Chief football writer' }, ['Ana Reyes']],
    [{ 'dc:creator': 'Ana Reyes, Senior Football Writer' }, ['Ana Reyes']],
    [{ 'dc:creator': '' }, []],
    [{ author: 'newsdesk@example.com' }, []],
  ]) {
    assert.deepEqual(one(item).authors, names);
  }
});

test('a relative link leads to the publisher, wherever the feed was fetched', () => {
  const entry = '<title>News</title><link href="/news/1"/>';
  const from = { url: 'https://feeds.example/all' };
  const channel = '<link>https://touchline.example</link>';
  assert.equal(read(atom(entry), from)[0].originalUrl, LINK);
  assert.equal(read(rss([{ title: 'News', link: '/news/1' }], channel), from)[0].originalUrl, LINK);
  assert.equal(
    read(atom(entry, 'xml:base="https://based.example/a/"'), from)[0].originalUrl,
    'https://based.example/news/1',
  );
});

test('a link loses its tracking and keeps what names the article', () => {
  const link = `${LINK}?at_medium=RSS&id=7&utm_source=x&CMP=share&q=a%20b#comments`;
  assert.equal(one({ link }).originalUrl, `${LINK}?id=7&q=a%20b`);
});

test('a link that is not http or https is never kept', () => {
  const links = ['javascript:alert(1)', 'file:///tmp/a', 'data:text/html,a', 'ftp://a.example/a'];
  const body = Buffer.from(rss(links.map((link) => ({ title: 'News', link }))));
  const { posts, unlinked } = readPosts({ body }, {}, NOW);
  assert.deepEqual([posts, unlinked], [[], 4]);
});

test('the spellings of one link share a key, and other articles do not', () => {
  for (const [a, b] of [
    ['http://www.touchline.example/a/?x=1&y=2', 'https://touchline.example/a?y=2&x=1'],
    ['https://www.bbc.com/sport/a', 'https://www.bbc.co.uk/sport/a'],
    [
      'https://skysports.com/football/news/11661/10000001/bid',
      'https://skysports.com/football/news/11095/10000001/no',
    ],
  ]) {
    assert.equal(linkKeyOf(a), linkKeyOf(b));
  }
  assert.notEqual(linkKeyOf(`${LINK}?p=1`), linkKeyOf(`${LINK}?p=2`));
});

test('one link under two guids is one post, and ten links under one guid are ten', () => {
  const twice = [`${LINK}?at_medium=RSS`, LINK.replace('https', 'http')];
  assert.equal(
    read(rss(twice.map((link, n) => ({ title: 'News', link, guid: `a#${n}` })))).length,
    1,
  );
  const ten = read(
    rss(Array.from({ length: 10 }, (_, n) => ({ title: 'News', link: LINK + n, guid: 'a' }))),
  );
  assert.deepEqual(
    ten.map(({ guid }) => guid),
    Array(10).fill(null),
  );
});

test("a bridge's post links to x.com, without its quote, and reposts are left out", () => {
  const description =
    '<p>Talks open.<br>\nMore soon.</p><hr/><blockquote>Not mine</blockquote>Card';
  const posts = read(
    rss([
      { title: 'Talks open.', link: 'https://bridge.example/ana/status/1#m', description },
      { title: 'RT by @ana: Done', link: 'https://bridge.example/tom/status/2#m', description },
      { title: 'RT Tom Vale: Done', link: 'https://x.com/ana/status/3', description },
      { title: 'R to @tom: Yes', link: 'https://bridge.example/ana/status/4#m', description },
      { description: '<p>Forwarded From Tom</p><p>Done</p>', link: 'https://t.me/ana/5' },
    ]),
  );
  assert.deepEqual(
    posts.map((post) => [post.originalUrl, post.sourceKind, post.authors, post.title, post.text]),
    [['https://x.com/ana/status/1', 'account', ['ana'], null, 'Talks open.\nMore soon.']],
  );
});

test('in JSON Lines X is the platform, and the author is the source', () => {
  const line = {
    source: 'X',
    author: 'AnaReyes',
    url: 'https://twitter.com/AnaReyes/status/9?s=20',
  };
  const [post] = read(JSON.stringify({ ...line, title: null, text: 'Fee &amp; terms agreed' }));
  assert.deepEqual(
    [post.sourceName, post.originalUrl, post.text],
    ['AnaReyes', 'https://x.com/AnaReyes/status/9', 'Fee & terms agreed'],
  );
});

test("a Bluesky feed gives the account's own posts, at the earlier of their two times", () => {
  const at = new Date('2026-11-30T10:00:00Z');
  const own = blueskyItem('k1', '🚨 £5m bid made. site.zz/a...', at);
  own.post.record.createdAt = '2026-11-30T11:00:00Z';
  const features = [{ $type: 'app.bsky.richtext.facet#link' }];
  own.post.record.facets = [{ index: { byteStart: 20, byteEnd: 32 }, features }];
  own.post.embed = { $type: 'some.future#view', images: 7 };
  const reason = { $type: 'app.bsky.feed.defs#reasonRepost' };
  const reply = blueskyItem('k3', 'Yes', at);
  reply.post.record.reply = {};
  const feed = [{ ...blueskyItem('k2', 'Done', at, 'tom.example'), reason }, own, reply, {}];
  assert.deepEqual(
    read(JSON.stringify({ feed })).map((post) => [post.originalUrl, post.postedAt, post.text]),
    [['https://bsky.app/profile/ana.example/post/k1', at, '🚨 £5m bid made.']],
  );
  own.post.author.labels = [{ val: '!no-unauthenticated' }];
  assert.throws(() => read(JSON.stringify({ feed })), /only to people who are signed in/);
});

test('the charset may be only in the XML declaration, or only in the header', () => {
  const bytes = (declaration) =>
    Buffer.from(
      `<?xml version="1.0"${declaration}?><rss><channel><item><title>\xa360m \xd8degaard\x92s</title><link>${LINK}</link></item></channel></rss>`,
      'latin1',
    );
  assert.equal(read(bytes(' encoding="windows-1252"'))[0].title, '£60m Ødegaard’s');
  assert.equal(read(bytes(''), { charset: 'windows-1252' })[0].title, '£60m Ødegaard’s');
  assert.equal(one({ title: '£60m Ødegaard’s' }).title, '£60m Ødegaard’s');
});

test('markup, entities and a description of null leave only the words', () => {
  const [post] = read(rss([`<title><![CDATA[&#163;60m &amp; more]]></title><link>${LINK}</link>`]));
  assert.equal(post.title, '£60m & more');
  assert.equal(one({ description: 'null' }).text, '');
  assert.equal(read(JSON.stringify({ url: LINK, text: '<b>No</b> bid' }))[0].text, 'No bid');
  assert.deepEqual(read(JSON.stringify({ url: LINK, title: null, text: null })), []);
  const description =
    '<figure><img src="a"><figcaption>A photo</figcaption></figure><p>No bid\n<b>yet</b>.</p><script>x()</script><p>Fee < £5m.</p>';
  assert.equal(one({ description }).text, 'No bid yet.\nFee < £5m.');
});

test('only the opening of an article is kept, in whole sentences', () => {
  const { text } = one({ description: 'The club will not sell him. '.repeat(500) });
  assert.ok(text.length > 1000 && text.length <= 1500);
  assert.match(text, /not sell him\.$/);
});

test('entities that a feed declares are not expanded', () => {
  const doctype = '<!DOCTYPE rss [<!ENTITY a "grown"><!ENTITY b "&a;&a;">]><rss';
  const feed = rss([`<title>Fee &b;</title><link>${LINK}</link>`]).replace('<rss', doctype);
  assert.equal(read(feed)[0].title, 'Fee &b;');
});

test('what is not a feed is refused with the cause', () => {
  for (const [body, cause] of [
    [' \n', /empty/],
    ['<!DOCTYPE html><html><body>Error</body></html>', /web page/],
    ['Service unavailable', /not RSS, Atom/],
    [rss([{ title: 'He will not', link: LINK }]).replace('</channel></rss>', ''), /cut off/],
    ['{"text":"a"}\n{"text":', /line 2/],
    ['{"error":"InvalidRequest"}', /no "url", "title" or "text"/],
    ['{"feed":[{"post":', /JSON is broken/],
  ]) {
    assert.throws(() => read(body), cause);
  }
});

test('any words survive a feed', () => {
  const word = fc.stringMatching(/^[a-zA-Z0-9£€é한’"'&>%]{1,8}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => {
      const title = `Fee ${words.join(' ')}`
        .replace(/&(?! )/g, '& ')
        .replace(/ +/g, ' ')
        .trim();
      assert.equal(one({ title }).title, title);
    }),
    { seed: 13, numRuns: 200 },
  );
});

test('a damaged feed gives storable posts or an error, never a fault of the reader', () => {
  const item = {
    title: 'Bid',
    link: LINK,
    guid: 'g',
    pubDate: '2026-07-14',
    description: '<p>A</p>',
  };
  const documents = fc.constantFrom(
    rss([item]),
    atom(`<title>Bid</title><link href="/a"/><content type="html">A</content>`),
    JSON.stringify({ feed: [blueskyItem('k', 'Bid', NOW)] }),
    JSON.stringify({
      version: 'https://jsonfeed.org/version/1',
      items: [{ url: LINK, title: 'Bid' }],
    }),
  );
  const damage = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('\0', '&#0;', '&#xD800;', '\\ud800', '\\u0000', '<a>', '"', '<![CDATA[', ']]>'),
  );
  fc.assert(
    fc.property(documents, fc.nat(), fc.nat(8), damage, (document, at, cut, inserted) => {
      const place = at % document.length;
      let posts = [];
      try {
        posts = read(document.slice(0, place) + inserted + document.slice(place + cut));
      } catch (error) {
        assert.ok(!(error instanceof TypeError || error instanceof RangeError), error);
      }
      for (const post of posts) {
        assert.match(post.originalUrl, /^https?:\/\//);
        assert.doesNotMatch(Object.values(post).flat().join(), /[\0\p{Cs}]/u);
      }
    }),
    { seed: 14, numRuns: 2000 },
  );
});
