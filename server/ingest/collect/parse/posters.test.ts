import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blueskyItem, type FeedItem, rss, telegramPage } from '@/server/ingest/testing/publisher';
import { type Listing, readPosts } from './read-posts';

const NOW = new Date('2026-12-01T12:00:00Z');
const LINK = 'https://touchline.example/news/1';
const BID = 'Arsenal bid for Ivo Brandt';
const read = (body: string | Buffer, listing: Listing = { name: 'Ana Reyes' }) =>
  readPosts({ body: Buffer.from(body) }, listing, NOW).posts;
const credits = (body: string, listing?: Listing) =>
  read(body, listing).map(({ sourceName, originalUrl }) => `${sourceName} ${originalUrl}`);
const status = (handle: string, id: number, title = BID): FeedItem => ({
  ...{ title, link: `https://bridge.example/${handle}/status/${id}#m` },
});

test("a stranger's post in a reporter's timeline is dropped, however the feed names its owner", () => {
  const [fan, reply] = [status('a_fan', 1), status('areyes', 2, 'R to @a_fan: No.')];
  for (const channel of ['<title>Ana / @AReyes</title>', '<link>https://x.com/AReyes</link>']) {
    assert.deepEqual(credits(rss([fan], channel)), []);
    assert.deepEqual(credits(rss([fan, reply, status('areyes', 3)], channel)), [
      'Ana Reyes https://x.com/areyes/status/3',
    ]);
  }
  assert.deepEqual(credits(rss([fan, status('Ana_Reyes', 3)])), [
    'Ana Reyes https://x.com/Ana_Reyes/status/3',
  ]);
});

test("a list, a search or an outlet's feed lends its name to no account", () => {
  const feed = rss([status('tom', 1), status('sam', 2)], '<link>https://x.com/search</link>');
  assert.deepEqual(credits(feed), [
    'tom https://x.com/tom/status/1',
    'sam https://x.com/sam/status/2',
  ]);
  assert.deepEqual(credits(rss([status('tom', 1), { title: BID, link: LINK }]), { name: 'Post' }), [
    'tom https://x.com/tom/status/1',
    `Post ${LINK}`,
  ]);
});

test("an aggregator's entry is its publisher's, and an outlet's own section is not another", () => {
  const entry = (url: string) =>
    `<title>${BID} - Corner Flag</title><link>${LINK}</link><source url="${url}">Corner Flag</source>` +
    `<description>&lt;a href="/"&gt;${BID}&lt;/a&gt;&amp;nbsp;Corner Flag</description>`;
  const page = '<link>https://touchline.example/all</link>';
  const [post] = read(rss([entry('https://flag.example')], page), { name: 'Wire' });
  assert.deepEqual([post!.sourceName, post!.title, post!.text], ['Corner Flag', BID, '']);
  assert.deepEqual(credits(rss([entry('https://feeds.touchline.example/a')], page)), [
    `Ana Reyes ${LINK}`,
  ]);
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Planet</title><entry><title>${BID}</title><link href="${LINK}"/><source><title>Corner Flag</title></source></entry></feed>`;
  assert.deepEqual(credits(atom), [`Corner Flag ${LINK}`]);
});

test('an anchor stays on its link, and a fragment that is no place goes', () => {
  const linksOf = (...fragments: string[]) =>
    read(rss(fragments.map((each) => ({ title: BID, link: LINK + each, guid: LINK + each })))).map(
      ({ originalUrl, guid }) => [originalUrl.slice(LINK.length), guid !== null],
    );
  assert.deepEqual(linksOf('#post-1', '#post-2', '#1041', '#1042'), [
    ...[
      ['#post-1', true],
      ['#post-2', true],
      ['#1041', true],
      ['#1042', true],
    ],
  ]);
  assert.deepEqual(linksOf('#0', '#comments', '#xtor=RSS-1', '#more-12', '#:~:text=a'), [
    ['', true],
  ]);
});

test('a link card is read where the post only points at it', () => {
  const wordsOf = (text: string, uri = LINK) => {
    const item = blueskyItem('k', text, NOW);
    const external = { uri, title: `${BID} | Touchline Post`, description: 'It is for £9m.' };
    const feed = [{ post: { ...item.post, embed: { external } } }];
    return read(JSON.stringify({ feed })).map((post) => [post.title, post.text]);
  };
  for (const teaser of ['', 'New story from me 👇', 'My piece on Arsenal and Lille:', 'Big one.']) {
    assert.deepEqual(wordsOf(teaser), [[BID, 'It is for £9m.']], teaser);
  }
  for (const own of ['Chelsea have also asked Lille. Story here', 'Not true.', 'Really?']) {
    assert.deepEqual(wordsOf(own), [[null, own]]);
  }
  assert.deepEqual(wordsOf('', 'https://media.tenor.com/a.gif'), []);
});

test("an author's quotation is read, and a bridge's quote, preview or poll is not", () => {
  const textOf = (description: string) =>
    read(rss([{ link: 'https://t.me/ana/1', description }]))[0]?.text;
  assert.equal(
    textOf('<p>Arteta on Saka:</p><blockquote>He is out.<br>For weeks.</blockquote>'),
    'Arteta on Saka: “He is out. For weeks.”',
  );
  assert.equal(textOf('<blockquote><p><b>Saka</b> is out</p></blockquote>'), 'Saka is out');
  for (const block of [
    '<b>Corner Flag</b><br><b><a href="/">Done deal</a></b><br><p>It is done.</p>',
    '<a href="/"><img src="/a"></a><br>Done deal',
    '<p><b>Who wins?</b></p><p><small>Poll</small></p>',
    'Tom<br>Done deal <a href="https://t.me/tom/4">https://t.me/tom/4</a>',
  ]) {
    assert.equal(textOf(`<p>Talks go on.</p><blockquote>${block}</blockquote>`), 'Talks go on.');
  }
});

test("a picture's caption or credit is not the article", () => {
  for (const caption of [
    '<div class="wp-caption alignnone"><img src="a"><p class="wp-caption-text">He left</p></div>',
    '<span class="article__image-credit">He left</span>',
    '<blockquote class="instagram-media"><p>He left</p></blockquote>',
  ]) {
    const description = `<div class="has-caption">${caption}<blockquote>He stays.</blockquote></div>`;
    assert.equal(read(rss([{ title: BID, link: LINK, description }]))[0]!.text, 'He stays.');
  }
});

test('blank space before the declaration does not hide its charset', () => {
  const feed = rss([`<title>\xa360m \xd8</title><link>${LINK}</link>`]);
  const declared = feed.replace('?>', ' encoding="windows-1252"?>');
  for (const blank of ['\n', '\r\n\r\n', ' \t']) {
    assert.equal(read(Buffer.from(blank + declared, 'latin1'))[0]!.title, '£60m Ø');
  }
});

test("a bridge's notice is an error alone, and is dropped among posts", () => {
  const timeline = '<title>Ana / @ana</title>';
  const notice = { title: 'Ask to be let in', link: 'https://bridge.example/ana/rss' };
  assert.throws(() => read(rss([notice], timeline)), /only a notice: Ask to be let in/);
  assert.throws(() => read(rss([{ title: 'Bridge returned error 500!', link: LINK }])), /notice/);
  assert.equal(read(rss([notice, status('ana', 1)], timeline)).length, 1);
});

const at = new Date('2026-12-01T11:00:00Z');
const to = (handle: string, id: number | bigint, label = 'Source') =>
  `<a href="https://twitter.com/${handle}/status/${id}?s=46&amp;t=a" target="_blank">${label}</a>`;
const channel = (...messages: { text: string; above?: string }[]) =>
  telegramPage(
    'AnaReyesTG',
    'Transfers',
    messages.map((message) => ({ ...message, at })),
  );

test("a channel's message is taken only with a link to the named author's own post", () => {
  const replied = `<a class="tgme_widget_message_reply" href="https://t.me/AnaReyesTG/1"><div class="tgme_widget_message_text js-message_reply_text">Old words</div></a>`;
  const picture = `<a class="tgme_widget_message_photo_wrap" style="width:9px;background-image:url('https://cdn.example/a.jpg')"></a>`;
  const page = channel(
    {
      text: `<i class="emoji"><b>🚨</b></i> Bid &amp; talks.<br/><br/>Fee is &#163;9m. ${to('AnaReyes', 10)}`,
      above: picture,
    },
    { text: 'Join our betting group' },
    { text: `Deal done. ${to('a_fan', 11)}` },
    {
      text: `Deal done. ${to('AnaReyes', 12)}`,
      above: '<div class="tgme_widget_message_forwarded_from">Forwarded from Tom</div>',
    },
    { text: `Medical next. ${to('AnaReyes', 10)} ${to('anareyes', 13)}`, above: replied },
    { text: `As I said. ${to('AnaReyes', 10)}` },
  );
  for (const listing of [{ name: 'Ana Reyes' }, { name: '@AnaReyes' }, {}]) {
    assert.deepEqual(
      read(page, listing).map((post) => [
        post.originalUrl,
        post.text,
        post.via?.url,
        post.imageUrl,
      ]),
      [
        [
          'https://x.com/AnaReyes/status/10',
          '🚨 Bid & talks.\nFee is £9m.',
          'https://t.me/AnaReyesTG/1',
          'https://cdn.example/a.jpg',
        ],
        ['https://x.com/anareyes/status/13', 'Medical next.', 'https://t.me/AnaReyesTG/5', null],
      ],
    );
  }
  assert.deepEqual(read(page, { name: 'Tom Vale' }), []);
});

test("a copy has its original's time where the link's id gives one, and else the message's", () => {
  const madeAt = new Date('2026-12-01T10:52:07Z');
  const id = BigInt(madeAt.getTime() - 1_288_834_974_657) << 22n;
  const page = channel(
    { text: `Bid. ${to('AnaReyes', id)}` },
    { text: `Bid. ${to('AnaReyes', 5)}` },
  );
  assert.deepEqual(
    read(page).map(({ postedAt }) => postedAt),
    [madeAt, at],
  );
});

test('a channel with no public preview is an error, and an empty one is not', () => {
  const closed = '<!DOCTYPE html><div class="tgme_page"><div class="tgme_page_title">A</div></div>';
  assert.throws(() => read(closed), /not the preview of a public Telegram channel/);
  assert.deepEqual(read(channel()), []);
});

test("a damaged page never credits the author with another's link", () => {
  const page = channel({ text: `Bid. ${to('AnaReyes', 1)}` }, { text: `Done. ${to('a_fan', 2)}` });
  const damage = fc.constantFrom('', '<div>', '<a href="', '"', '\0', '<!--', '</a>');
  fc.assert(
    fc.property(fc.nat(page.length), fc.nat(30), damage, (place, cut, inserted) => {
      try {
        for (const post of read(page.slice(0, place) + inserted + page.slice(place + cut))) {
          assert.match(post.originalUrl, /^https:\/\/x\.com\/AnaReyes\/status\/\d+$/);
          assert.doesNotMatch(post.text, /Done/);
        }
      } catch (error) {
        assert.equal((error as Error).name, 'Error', String(error));
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});
