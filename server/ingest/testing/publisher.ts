import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { escapeUTF8 } from 'entities';
import type { Source } from '../collect/source-list';

/** Each field becomes an element of that name, and each of a list's values one of its own. */
export type FeedItem = Record<string, string | string[] | undefined>;

export function rss(items: (FeedItem | string)[], channel = '<title>Touchline Post</title>') {
  const elements = (item: FeedItem) =>
    Object.entries(item).flatMap(([name, values]) =>
      [values ?? []].flat().map((value) => `<${name}>${escapeUTF8(String(value))}</${name}>`),
    );
  const body = items.map(
    (item) => `<item>${typeof item === 'string' ? item : elements(item).join('')}</item>`,
  );
  return `<?xml version="1.0"?><rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel>${channel}${body.join('')}</channel></rss>`;
}

/** An item of a Bluesky author feed. */
export function blueskyItem(key: string, text: string, at: Date, handle = 'ana.example') {
  return {
    post: {
      uri: `at://did:web:${handle}/app.bsky.feed.post/${key}`,
      author: { did: `did:web:${handle}`, handle, displayName: 'Ana Reyes' },
      record: { text, createdAt: at.toISOString() },
      indexedAt: at.toISOString(),
    },
  };
}

/** A publisher on loopback. `serve` sets what a path answers: a body, or a handler. */
export async function startPublisher() {
  const answers = new Map<string, string | Buffer | RequestListener>();
  const requests: { url: string; headers: IncomingHttpHeaders }[] = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url!, headers: request.headers });
    const answer = answers.get(request.url!.split('?')[0]!);
    if (typeof answer === 'function') answer(request, response);
    else response.writeHead(answer === undefined ? 404 : 200).end(answer);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    requests,
    serve(path: string, answer: string | Buffer | RequestListener) {
      answers.set(path, answer);
      return url + path;
    },
    /** The row of a source list for one of its paths. */
    source: (path: string, fields: Partial<Source> = {}): Source => ({
      ...{ id: url + path, address: url + path, name: 'Touchline Post', intervalMs: 120_000 },
      ...{ imagesAllowed: false, privateAllowed: true, ...fields },
    }),
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

interface TelegramMessage {
  /** Markup, as Telegram sends it. */
  text: string;
  at: Date;
  /** What stands in the bubble before the text: a reply, a forward's line or a picture. */
  above?: string;
}

/** A channel's public preview, with the elements and classes that t.me/s/NAME has. */
export function telegramPage(channel: string, title: string, messages: TelegramMessage[]): string {
  const wrapped = messages.map(
    ({ text, at, above = '' }, n) => `<div class="tgme_widget_message_wrap js-widget_message_wrap">
      <div class="tgme_widget_message text_not_supported_wrap js-widget_message" data-post="${channel}/${n + 1}">
      <div class="tgme_widget_message_bubble">${above}
      <div class="tgme_widget_message_text js-message_text" dir="auto">${text}</div>
      <div class="tgme_widget_message_footer"><span class="tgme_widget_message_views">1.2K</span>
      <span class="tgme_widget_message_meta"><a class="tgme_widget_message_date" href="https://t.me/${channel}/${n + 1}">
      <time datetime="${at.toISOString().replace(/\.\d+Z/, '+00:00')}" class="time">12:00</time></a></span>
      </div></div></div></div>`,
  );
  return `<!DOCTYPE html><html><head><meta charset="utf-8"></head><body>
    <div class="tgme_channel_info_header_title"><span dir="auto">${title}</span></div>
    <section class="tgme_channel_history js-message_history">${wrapped.join('')}</section></body></html>`;
}
