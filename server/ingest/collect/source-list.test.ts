import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { packagePath } from '@/server/paths';
import { scratchFolder } from '@/server/testing/database';
import { loadGlossary } from '../glossary';
import { readSourceList } from './source-list';

const folder = scratchFolder();
after(() => rmSync(folder, { recursive: true }));

function list(...lines) {
  writeFileSync(join(folder, 'sources.csv'), lines.join('\r\n'));
  return readSourceList(join(folder, 'sources.csv'));
}

test('the shipped list allows no pictures and no private addresses', () => {
  const sources = readSourceList(packagePath('data', 'sources.tsv'));
  assert.ok(sources.length > 30);
  assert.ok(sources.every((source) => !source.imagesAllowed && !source.privateAllowed));
});

test('a name and an address are enough, and journalists are polled more often', () => {
  const [outlet, account] = list(
    'Name,Address',
    'Touchline Post,https://touchline.example/rss',
    'Ana Reyes,https://bsky.app/profile/ana.example',
  );
  assert.deepEqual([outlet.kind, outlet.intervalMs], ['outlet', 120_000]);
  assert.deepEqual([account.kind, account.intervalMs], ['account', 60_000]);
  assert.match(account.address, /getAuthorFeed\?actor=ana\.example/);
});

test("a Telegram channel's address stands for its preview, which is polled as an account is", () => {
  for (const given of ['https://t.me/AnaReyesTG', 'http://telegram.me/s/anareyestg/']) {
    const [channel] = list('name,address', `Ana Reyes,${given}`);
    assert.deepEqual([channel.address, channel.intervalMs], ['https://t.me/s/anareyestg', 60_000]);
  }
});

test('every shipped source has a name that the glossary knows, and Romano is among them', () => {
  const known = new Set(loadGlossary().reporters.map(({ name }) => name));
  const names = readSourceList(packagePath('data', 'sources.tsv')).map(({ name }) => name);
  assert.deepEqual(
    names.filter((name) => !known.has(name)),
    [],
  );
  assert.ok(names.includes('Fabrizio Romano'));
});

test('the optional columns are read in any letter case', () => {
  const [source] = list(
    'name;address;KIND;Time Zone;images;private',
    'Ana;http://bridge.example/ana;Journalist;Europe/London;YES;True',
  );
  const { kind, timeZone, imagesAllowed, privateAllowed } = source;
  assert.deepEqual(
    [kind, timeZone, imagesAllowed, privateAllowed],
    ['account', 'Europe/London', true, true],
  );
});

test('a wrong cell is named by its line and column', () => {
  for (const [row, fault] of [
    ['A,touchline.example/rss', /line 2, column address.*http or https/],
    ['A,ftp://a.example/rss', /column address/],
    ['A,https://a.example,blog', /column kind/],
    ['A,https://a.example,,BST', /column time_zone.*Europe\/London/],
    ['A,https://a.example,,,maybe', /column images.*yes or no/],
    ['A,https://a.example\nB,https://A.example/', /line 3.*already on line 2/],
  ]) {
    assert.throws(() => list('name,address,kind,time_zone,images', row), fault);
  }
});
