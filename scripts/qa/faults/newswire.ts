import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rss, startPublisher } from '@/server/ingest/testing/publisher';
import { readAll } from './ledger';

/** An outlet on loopback, whose feeds all carry the same posts. */
export async function startNewswire(folder) {
  const publisher = await startPublisher();
  const SOURCES = join(folder, 'sources.csv');
  const posts = [];
  let feeds = 0;

  return {
    SOURCES,
    links: () => posts.map(({ link }) => link).sort(),
    post(title = `Arsenal make £${posts.length + 1}m bid for Everton defender Owen Tarrant`) {
      posts.push({
        title,
        link: `https://wire.example/${posts.length}`,
        pubDate: new Date().toUTCString(),
      });
    },
    /** Lists feeds that were never polled, so that the next start polls them at once. */
    listNewFeeds(count) {
      const rows = Array.from(
        { length: count },
        () => `Wire,${publisher.serve(`/feed-${(feeds += 1)}`, rss(posts))},yes`,
      );
      writeFileSync(SOURCES, ['name,address,private', ...rows].join('\n'));
    },
    published: async (server) =>
      (await readAll(server.guest, '/news?poster=wire'))
        .map(({ originalUrl }) => originalUrl)
        .sort(),
    close: () => publisher.close(),
  };
}
