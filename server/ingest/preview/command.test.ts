import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { packagePath } from '@/server/paths';
import { scratchFolder } from '@/server/testing/database';
import { rss, startPublisher } from '../testing/publisher';
import { startChatServer } from '../write/model/testing/chat-server';

const folder = scratchFolder();
const site = await startPublisher();
const model = await startChatServer(() => '첼시가 훈련장에 2,000만 파운드를 투자한다.');
after(() => Promise.all([site.close(), model.close(), rmSync(folder, { recursive: true })]));

const preview = (...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/main.ts', 'preview', ...args], {
    cwd: packagePath(),
    env: { DATA_DIR: folder, TRANSLATOR_URL: model.url },
  });

test('each distinct post of files and addresses is printed once, and nothing is stored', async () => {
  const title = 'Arsenal make £30m bid for Lille midfielder Ivo Brandt';
  const [url, postedAt] = ['https://touchline.example/bid', '2025-01-14T12:00:00.000Z'];
  const line = (fields) => JSON.stringify({ source: 'Touchline Post', postedAt, ...fields });
  const file = join(folder, 'posts.jsonl');
  writeFileSync(
    file,
    [
      line({ url: `${url}?utm_source=a`, title }),
      line({ url: 'https://x.com/ana/status/1', source: 'X', author: 'ana', text: `${title}.` }),
      line({ url: `${url}2`, title: 'Chelsea will spend £20m on their training ground' }),
      line({ url: `${url}3`, title: 'Chelsea will spend £90m on their training ground' }),
      line({ url: `${url}4`, title: 'County cricket: rain stops play' }),
    ].join('\n'),
  );
  const feed = site.serve(
    '/feed',
    rss([{ title, link: url, pubDate: postedAt, 'dc:creator': ['A B', 'C D'] }]),
  );
  const { stdout, stderr } = await preview(file, feed);

  const posts = stdout
    .trim()
    .split('\n')
    .map((text) => JSON.parse(text));
  assert.deepEqual(
    posts.map(({ status, engine, clusterId }) => [status, engine, clusterId]),
    [
      ['published', 'writer', 'story-1'],
      ['published', 'writer', 'story-1'],
      ['published', 'model', null],
      ['failed', null, null],
      ['skipped', null, null],
    ],
  );
  const { originalUrl, sourceName, authorHandle, teamIds, people, transferStage } = posts[0];
  assert.deepEqual(
    [originalUrl, sourceName, authorHandle, posts[0].postedAt, teamIds, people, transferStage],
    [url, 'Touchline Post', 'A B, C D', postedAt, ['arsenal'], ['Ivo Brandt'], 'offer'],
  );
  assert.match(
    stderr,
    /5 posts, [\d.]+ s a post\n.*published 3, pending 0, held 0, failed 1, skipped 1\n.*writer 2, model 1/,
  );
  assert.deepEqual(readdirSync(folder), ['posts.jsonl']);
});

test('a file that cannot be read ends the command with one line', async () => {
  await assert.rejects(preview('--no-translate', join(folder, 'absent.xml')), {
    code: 1,
    stderr: /^Cannot read .*absent\.xml: ENOENT.*\n$/,
  });
});
